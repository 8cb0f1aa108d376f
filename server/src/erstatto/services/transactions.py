"""Adding, changing and deleting one transaction."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from erstatto.bookkeeping.timing import can_belong_to_year, get_adjacent_year
from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import Document, TaxReturn, Transaction, User
from erstatto.models.transactions import TransactionDetails
from erstatto.schemas.transactions import CreateTransactionRequest, TransactionFields
from erstatto.services.bookkeeping import get_business
from erstatto.services.return_access import commit_tax_return
from erstatto.services.sum_tracking import track_sums
from erstatto.services.transaction_rows import (
    create_detail_values,
    create_sorting_values,
    lock_editable_return,
    require_capacity,
)


def find_transaction(tax_return: TaxReturn, transaction_id: UUID) -> Transaction | None:
    statement = select(Transaction).where(Transaction.id == transaction_id, Transaction.tax_return_id == tax_return.id)
    return db.session.scalar(statement)


def get_transaction(tax_return: TaxReturn, transaction_id: UUID) -> Transaction:
    transaction = find_transaction(tax_return, transaction_id)
    if transaction is None:
        raise ApiError(404, "notFound", "no such transaction")
    return transaction


def check_fields(tax_return: TaxReturn, fields: TransactionFields) -> None:
    get_business(tax_return, fields.business_id)
    if not can_belong_to_year(fields.booking_date, tax_return.year):
        message = f"bookingDate={fields.booking_date} is not in year={tax_return.year} or the ten days around it"
        raise ApiError(422, "dateOutsideYear", message)
    receipt = select(Document.id).where(Document.id == fields.receipt_id, Document.tax_return_id == tax_return.id)
    if fields.receipt_id and not db.session.scalar(receipt):
        raise ApiError(422, "receiptNotFound", f"receiptId={fields.receipt_id} is no document of this return")


def assign_fields(tax_return: TaxReturn, transaction: Transaction, fields: TransactionFields) -> None:
    details = TransactionDetails.model_validate(fields, from_attributes=True)
    values = {
        "business_id": fields.business_id,
        "booking_date": fields.booking_date,
        "is_for_adjacent_year": fields.is_for_adjacent_year and get_adjacent_year(fields.booking_date) is not None,
        "receipt_id": fields.receipt_id,
        **create_detail_values(tax_return.user_id, details),
        **create_sorting_values(fields.sorting),
    }
    for name, value in values.items():
        setattr(transaction, name, value)


def save_fields(tax_return: TaxReturn, transaction: Transaction, fields: TransactionFields) -> None:
    check_fields(tax_return, fields)
    with track_sums(tax_return, Transaction.id == transaction.id):
        assign_fields(tax_return, transaction, fields)
        db.session.add(transaction)
        try:
            db.session.flush()
        except IntegrityError as error:
            raise ApiError(409, "invalidInput", "id belongs to a transaction of another return") from error
    commit_tax_return(tax_return)


def create_transaction(
    tax_return_id: UUID, user: User, request: CreateTransactionRequest
) -> tuple[TaxReturn, Transaction]:
    """A repeated id updates the row, since the filer may have corrected the form after a lost response."""
    tax_return = lock_editable_return(tax_return_id, user)
    transaction = find_transaction(tax_return, request.id) if request.id else None
    if transaction is None:
        require_capacity(tax_return, 1)
        transaction = Transaction(id=request.id or uuid4(), tax_return_id=tax_return.id)
    save_fields(tax_return, transaction, request)
    return tax_return, transaction


def update_transaction(
    tax_return_id: UUID, user: User, transaction_id: UUID, fields: TransactionFields
) -> tuple[TaxReturn, Transaction]:
    tax_return = lock_editable_return(tax_return_id, user)
    transaction = get_transaction(tax_return, transaction_id)
    save_fields(tax_return, transaction, fields)
    return tax_return, transaction


def delete_transaction(tax_return_id: UUID, user: User, transaction_id: UUID) -> TaxReturn:
    tax_return = lock_editable_return(tax_return_id, user)
    if transaction := find_transaction(tax_return, transaction_id):
        with track_sums(tax_return, Transaction.id == transaction_id):
            db.session.delete(transaction)
    commit_tax_return(tax_return)
    return tax_return
