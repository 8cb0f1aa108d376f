"""Reading an uploaded bank file, and comparing it with the transactions of a return."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete, select

from erstatto.bookkeeping.bank_files.errors import BankFileError
from erstatto.bookkeeping.bank_files.import_plan import (
    OPTIONAL_REASONS,
    ExistingRow,
    ImportPlan,
    ImportRow,
    iterate_identities,
    list_import_rows,
    plan_import,
)
from erstatto.bookkeeping.bank_files.models import EURO, BankFile, TableDescription
from erstatto.bookkeeping.bank_files.reading import describe_columns, read_bank_file
from erstatto.bookkeeping.bank_files.texts import MAX_COUNTERPARTY_LENGTH
from erstatto.core.database import db
from erstatto.core.dependencies import get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.file_checks import check_size
from erstatto.models import TaxReturn, Transaction, TransactionImport, User
from erstatto.schemas.transaction_imports import (
    MAX_FILE_NAME_LENGTH,
    BankFileRequest,
    ImportPreviewResponse,
    PreviewImportRequest,
    PreviewRow,
    SkippedRowResponse,
)
from erstatto.services.return_access import get_tax_return
from erstatto.services.return_status import require_editable
from erstatto.services.transaction_rows import check_transaction_count, lock_editable_return

MAX_PREVIEW_COUNT = 5
SAMPLE_ROW_COUNT = 3


@contextmanager
def open_upload(tax_return_id: UUID, user: User, upload: BankFileRequest) -> Iterator[bytes]:
    """A BankFileError within the block becomes a 422 that quotes the line and the value."""
    require_editable(get_tax_return(tax_return_id, user))
    db.session.commit()  # Release the connection while the file is parsed.
    data = upload.file.read()
    check_size(data)
    try:
        yield data
    except BankFileError as error:
        details = {"line": str(error.line_number), "value": error.value} if error.line_number else None
        raise ApiError(422, error.code, str(error), details) from error


def describe_upload(tax_return_id: UUID, user: User, upload: BankFileRequest) -> TableDescription:
    with open_upload(tax_return_id, user, upload) as data:
        return describe_columns(data)


def calculate_fingerprints(tax_return: TaxReturn, rows: list[ImportRow]) -> list[str]:
    cipher = get_dependencies().cipher
    return [cipher.calculate_hmac(f"row|{tax_return.id}|{identity}") for identity in iterate_identities(rows)]


def compare_rows(tax_return: TaxReturn, rows: list[ImportRow], fingerprints: list[str]) -> ImportPlan:
    """All businesses of the return are compared, since a payment counts once."""
    indexes = {fingerprint: index for index, fingerprint in enumerate(fingerprints)}
    statement = select(Transaction.id, Transaction.fingerprint).where(Transaction.tax_return_id == tax_return.id)
    duplicate_ids = {indexes[key]: row_id for row_id, key in db.session.execute(statement) if key in indexes}

    new_dates = {row.booking_date for index, row in enumerate(rows) if index not in duplicate_ids}
    candidates = select(Transaction.id, Transaction.fingerprint, Transaction.booking_date, Transaction.details).where(
        Transaction.tax_return_id == tax_return.id, Transaction.booking_date.in_(new_dates)
    )
    other_rows = (
        ExistingRow(row.id, row.booking_date, row.details.gross_cents)
        for row in db.session.execute(candidates)
        if row.fingerprint not in indexes
    )
    return plan_import(rows, tax_return.year, duplicate_ids, other_rows)


def create_preview_row(row: ImportRow) -> PreviewRow:
    return PreviewRow(
        line_number=row.line_number,
        booking_date=row.booking_date,
        text=row.counterparty or row.purpose[:MAX_COUNTERPARTY_LENGTH],
        amount_cents=row.amount_cents,
        currency=EURO,
    )


def list_skipped_rows(bank_file: BankFile, rows: list[ImportRow], plan: ImportPlan) -> list[SkippedRowResponse]:
    unbooked_rows = [
        SkippedRowResponse(**asdict(row) | {"text": row.text[:MAX_COUNTERPARTY_LENGTH]}, row_index=None)
        for row in bank_file.skipped_rows
    ]
    booked_rows = [
        SkippedRowResponse(
            **dict(create_preview_row(rows[index])),
            reason=reason,
            row_index=index if reason in OPTIONAL_REASONS else None,
        )
        for index, reason in plan.skip_reasons.items()
    ]
    return sorted(unbooked_rows + booked_rows, key=lambda row: row.line_number)


def store_preview(tax_return_id: UUID, user: User, file_name: str, rows: list[ImportRow]) -> TransactionImport:
    """The oldest previews beyond MAX_PREVIEW_COUNT are deleted."""
    lock_editable_return(tax_return_id, user)
    surplus_ids = (
        select(TransactionImport.id)
        .where(TransactionImport.tax_return_id == tax_return_id, TransactionImport.confirmed_at.is_(None))
        .order_by(TransactionImport.created_at.desc())
        .offset(MAX_PREVIEW_COUNT - 1)
    )
    db.session.execute(delete(TransactionImport).where(TransactionImport.id.in_(surplus_ids)))
    preview = TransactionImport(tax_return_id=tax_return_id, file_name=file_name[:MAX_FILE_NAME_LENGTH], rows=rows)
    db.session.add(preview)
    db.session.commit()
    return preview


def create_preview(tax_return_id: UUID, user: User, upload: PreviewImportRequest) -> ImportPreviewResponse:
    with open_upload(tax_return_id, user, upload) as data:
        bank_file = read_bank_file(data, upload.mapping)
    tax_return = get_tax_return(tax_return_id, user)
    rows = list_import_rows(bank_file)
    check_transaction_count(sum(row.booking_date.year == tax_return.year for row in rows))
    plan = compare_rows(tax_return, rows, calculate_fingerprints(tax_return, rows))
    preview = store_preview(tax_return_id, user, upload.name or upload.file.filename or "", rows)

    new_rows = [row for index, row in enumerate(rows) if index not in plan.skip_reasons]
    booking_dates = [row.booking_date for row in bank_file.booked_rows]
    return ImportPreviewResponse(
        id=preview.id,
        layout_name=bank_file.layout_name,
        transaction_count=len(bank_file.booked_rows),
        sum_cents=sum(row.amount_cents for row in rows),
        first_booking_date=min(booking_dates, default=None),
        last_booking_date=max(booking_dates, default=None),
        new_count=len(new_rows),
        new_fee_count=sum(row.is_fee for row in new_rows),
        new_credit_cents=sum(row.amount_cents for row in new_rows if row.amount_cents > 0),
        new_debit_cents=sum(row.amount_cents for row in new_rows if row.amount_cents < 0),
        sample_rows=[create_preview_row(row) for row in new_rows[:SAMPLE_ROW_COUNT]],
        skipped_rows=list_skipped_rows(bank_file, rows, plan),
    )
