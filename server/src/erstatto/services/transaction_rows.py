"""What every write to transactions shares."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from erstatto.bookkeeping.bank_files.texts import create_text_key
from erstatto.core.database import db
from erstatto.core.dependencies import get_dependencies
from erstatto.core.errors import ApiError
from erstatto.models import TaxReturn, Transaction, User
from erstatto.models.transactions import MAX_TRANSACTION_COUNT, TransactionDetails
from erstatto.schemas.transactions import Sorting
from erstatto.services.bookkeeping import get_business
from erstatto.services.return_access import lock_tax_return
from erstatto.services.return_status import require_editable

# Rows of a larger batch outlive the garbage collector's young generations, which causes full collections.
READ_BATCH_SIZE = 200


def lock_editable_return(tax_return_id: UUID, user: User) -> TaxReturn:
    tax_return = lock_tax_return(tax_return_id, user)
    require_editable(tax_return)
    return tax_return


def create_business_condition(tax_return: TaxReturn, business_id: str) -> ColumnElement[bool]:
    """Raise a 404 unless the answers have the business."""
    get_business(tax_return, business_id)
    return and_(Transaction.tax_return_id == tax_return.id, Transaction.business_id == business_id)


def check_transaction_count(row_count: int) -> None:
    if row_count > MAX_TRANSACTION_COUNT:
        message = f"row_count={row_count} exceeds MAX_TRANSACTION_COUNT={MAX_TRANSACTION_COUNT} per return"
        raise ApiError(409, "tooManyTransactions", message)


def require_capacity(tax_return: TaxReturn, added_count: int) -> None:
    """tax_return must be locked."""
    row_count = db.session.scalars(select(func.count()).where(Transaction.tax_return_id == tax_return.id)).one()
    check_transaction_count(row_count + added_count)


def calculate_counterparty_hmac(user_id: UUID, counterparty: str) -> str:
    """The same in all of a filer's years and in no other account. Empty for a row without a name."""
    key = create_text_key(counterparty)
    return key and get_dependencies().cipher.calculate_hmac(f"counterparty|{user_id}|{key}")


def create_detail_values(user_id: UUID, details: TransactionDetails) -> dict[str, Any]:
    return {
        "details": details,
        "counterparty_hmac": calculate_counterparty_hmac(user_id, details.counterparty),
        "is_credit": details.gross_cents > 0,
    }


def create_sorting_values(sorting: Sorting | None) -> dict[str, Any]:
    return dict(sorting) if sorting else {"category": None, "vat_treatment": "none", "business_share_percent": 100}


def read_sorting(transaction: Transaction) -> Sorting | None:
    if transaction.category is None:
        return None
    return Sorting.model_construct(
        category=transaction.category,
        vat_treatment=transaction.vat_treatment,
        business_share_percent=transaction.business_share_percent,
    )
