"""Confirming, listing and undoing imports."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, exists, func, insert, select, update

from erstatto.bookkeeping.bank_files.import_plan import OPTIONAL_REASONS, ImportRow
from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.core.errors import ApiError
from erstatto.models import TaxReturn, Transaction, TransactionImport, User
from erstatto.models.transactions import TransactionDetails
from erstatto.schemas.transaction_imports import ConfirmImportRequest, ImportResponse
from erstatto.services.bookkeeping import get_business
from erstatto.services.import_previews import calculate_fingerprints, compare_rows
from erstatto.services.return_access import commit_tax_return, lock_tax_return
from erstatto.services.return_status import require_editable
from erstatto.services.sum_tracking import track_sums
from erstatto.services.transaction_rows import create_detail_values, lock_editable_return, require_capacity

PREVIEW_LIFETIME = timedelta(days=1)
INSERT_BATCH_SIZE = 200


def find_import(tax_return: TaxReturn, import_id: UUID) -> TransactionImport | None:
    """The row lock blocks delete_unused_imports."""
    statement = select(TransactionImport).filter_by(id=import_id, tax_return_id=tax_return.id)
    return db.session.scalar(statement.with_for_update())


def create_row_values(tax_return: TaxReturn, row: ImportRow) -> dict[str, Any]:
    details = TransactionDetails(counterparty=row.counterparty, purpose=row.purpose, gross_cents=row.amount_cents)
    return {
        "booking_date": row.booking_date,
        "is_for_adjacent_year": row.booking_date.year != tax_return.year,
        **create_detail_values(tax_return.user_id, details),
    }


def add_rows(tax_return: TaxReturn, bank_import: TransactionImport, request: ConfirmImportRequest) -> None:
    """The rows are compared again, since the return may have changed after the preview."""
    rows = bank_import.rows
    fingerprints = calculate_fingerprints(tax_return, rows)
    plan = compare_rows(tax_return, rows, fingerprints)
    included = {index for index in request.included_row_indexes if plan.skip_reasons.get(index) in OPTIONAL_REASONS}
    indexes = [index for index in range(len(rows)) if index not in plan.skip_reasons or index in included]
    if not indexes:
        return
    require_capacity(tax_return, len(indexes))
    shared_values = {
        "tax_return_id": tax_return.id,
        "business_id": request.business_id,
        "import_id": bank_import.id,
        "created_at": get_current_time(),
    }
    for start in range(0, len(indexes), INSERT_BATCH_SIZE):
        values = [
            {**shared_values, **create_row_values(tax_return, rows[index]), "fingerprint": fingerprints[index]}
            for index in indexes[start : start + INSERT_BATCH_SIZE]
        ]
        db.session.connection().execute(insert(Transaction), values)
    bank_import.added_count = len(indexes)
    bank_import.matched_ids = [row_id for index, row_id in plan.matched_ids.items() if index not in included]


def confirm_import(
    tax_return_id: UUID, user: User, import_id: UUID, request: ConfirmImportRequest
) -> tuple[TaxReturn, TransactionImport]:
    tax_return = lock_tax_return(tax_return_id, user)
    bank_import = find_import(tax_return, import_id)
    if bank_import is None:
        raise ApiError(404, "importExpired", "no such import: upload the file again")
    if bank_import.confirmed_at is None:
        require_editable(tax_return)
        get_business(tax_return, request.business_id)
        with track_sums(tax_return, Transaction.import_id == import_id):
            add_rows(tax_return, bank_import, request)
        bank_import.rows, bank_import.confirmed_at = [], get_current_time()
    commit_tax_return(tax_return)
    return tax_return, bank_import


def list_imports(tax_return: TaxReturn) -> list[ImportResponse]:
    """Return the imports that still have rows, newest first."""
    totals = (
        select(
            Transaction.import_id,
            func.count().label("row_count"),
            func.count(Transaction.category).label("sorted_count"),
            func.min(Transaction.booking_date).label("first_booking_date"),
            func.max(Transaction.booking_date).label("last_booking_date"),
        )
        .where(Transaction.tax_return_id == tax_return.id)
        .group_by(Transaction.import_id)
        .subquery()
    )
    statement = (
        select(TransactionImport.id, TransactionImport.file_name, TransactionImport.confirmed_at, totals)
        .join(totals, totals.c.import_id == TransactionImport.id)
        .order_by(TransactionImport.confirmed_at.desc())
    )
    return [ImportResponse.model_validate(row, from_attributes=True) for row in db.session.execute(statement)]


def transfer_shared_rows(bank_import: TransactionImport) -> int:
    """Move the rows that another imported file holds too to that import, and return their count."""
    own_ids = set(db.session.scalars(select(Transaction.id).where(Transaction.import_id == bank_import.id)))
    other_imports = select(TransactionImport.id, TransactionImport.matched_ids).where(
        TransactionImport.tax_return_id == bank_import.tax_return_id,
        TransactionImport.id != bank_import.id,
        exists().where(Transaction.import_id == TransactionImport.id),
    )
    import_ids_by_row_id = {
        row_id: other_id
        for other_id, matched_ids in db.session.execute(other_imports)
        for row_id in own_ids.intersection(matched_ids)
    }
    if import_ids_by_row_id:
        values = [{"id": row_id, "import_id": import_id} for row_id, import_id in import_ids_by_row_id.items()]
        db.session.execute(update(Transaction), values)
    return len(import_ids_by_row_id)


def undo_import(tax_return_id: UUID, user: User, import_id: UUID) -> tuple[TaxReturn, int, int]:
    """Return the counts of removed and of kept rows, after the return. A preview is discarded."""
    tax_return = lock_editable_return(tax_return_id, user)
    removed_count = kept_count = 0
    if bank_import := find_import(tax_return, import_id):
        kept_count = transfer_shared_rows(bank_import)
        removed_count = db.session.scalars(select(func.count()).where(Transaction.import_id == import_id)).one()
        with track_sums(tax_return, Transaction.import_id == import_id):
            db.session.delete(bank_import)  # The foreign key deletes its rows.
    commit_tax_return(tax_return)
    return tax_return, removed_count, kept_count


def delete_unused_imports() -> None:
    """Delete abandoned previews, and imports whose rows are all deleted."""
    # A preview that is being confirmed gets a confirmed_at, which the delete sees once it has waited for the row.
    last_use_time = func.coalesce(TransactionImport.confirmed_at, TransactionImport.created_at)
    db.session.execute(
        delete(TransactionImport).where(
            last_use_time < get_current_time() - PREVIEW_LIFETIME,
            ~exists().where(Transaction.import_id == TransactionImport.id),
        )
    )
    db.session.commit()
