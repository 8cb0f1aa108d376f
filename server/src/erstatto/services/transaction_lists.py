"""Reading transactions. Filters run in SQL. A search decrypts rows in order until its page is full."""

from collections.abc import Callable
from itertools import islice
from typing import Any

from sqlalchemy import ColumnElement, func, select, tuple_

from erstatto.bookkeeping.bank_files.amounts import parse_amount
from erstatto.bookkeeping.bank_files.texts import create_text_key
from erstatto.bookkeeping.categories import BUSINESS_CATEGORIES
from erstatto.core.database import db
from erstatto.models import TaxReturn, Transaction
from erstatto.models.transactions import TransactionDetails
from erstatto.schemas.transactions import TransactionCounts, TransactionCursor, TransactionQuery
from erstatto.services.transaction_rows import READ_BATCH_SIZE, create_business_condition

NEWEST_FIRST: tuple[ColumnElement[Any], ...] = (Transaction.booking_date.desc(), Transaction.id.desc())


def list_filter_conditions(query: TransactionQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.category:
        conditions.append(Transaction.category == (None if query.category == "unsorted" else query.category))
    if query.is_credit is not None:
        conditions.append(Transaction.is_credit == query.is_credit)
    if query.lacks_receipt:
        conditions += [Transaction.receipt_id.is_(None), Transaction.category.in_(BUSINESS_CATEGORIES)]
    if query.counterparty_key is not None:
        conditions.append(Transaction.counterparty_hmac == query.counterparty_key)
    if query.cursor:
        conditions.append(tuple_(Transaction.booking_date, Transaction.id) < tuple(query.cursor))
    return conditions


def create_matcher(search: str) -> Callable[[TransactionDetails], bool]:
    amount = parse_amount(search.strip())
    words = [create_text_key(word) for word in search.split()]

    def is_match(details: TransactionDetails) -> bool:
        text = create_text_key(details.counterparty + details.purpose)
        return all(word in text for word in words) or bool(amount and abs(amount.cents) == abs(details.gross_cents))

    return is_match


def create_search_condition(conditions: list[ColumnElement[bool]], search: str, limit: int) -> ColumnElement[bool]:
    is_match = create_matcher(search)
    statement = select(Transaction.id, Transaction.details).where(*conditions).order_by(*NEWEST_FIRST)
    with db.session.execute(statement.execution_options(yield_per=READ_BATCH_SIZE)) as rows:
        return Transaction.id.in_(list(islice((row_id for row_id, details in rows if is_match(details)), limit)))


def list_transactions(
    tax_return: TaxReturn, business_id: str, query: TransactionQuery
) -> tuple[list[Transaction], TransactionCursor | None]:
    """Return a page, newest first, and the cursor of the next one."""
    conditions = [create_business_condition(tax_return, business_id), *list_filter_conditions(query)]
    if query.search.strip():
        conditions = [create_search_condition(conditions, query.search, query.limit + 1)]
    rows = list(
        db.session.scalars(select(Transaction).where(*conditions).order_by(*NEWEST_FIRST).limit(query.limit + 1))
    )
    page = rows[: query.limit]
    return page, TransactionCursor(page[-1].booking_date, page[-1].id) if len(rows) > query.limit else None


def count_transactions(tax_return: TaxReturn) -> list[TransactionCounts]:
    """A business without rows is left out."""
    statement = (
        select(Transaction.business_id, func.count(), func.count(Transaction.category))
        .where(Transaction.tax_return_id == tax_return.id)
        .group_by(Transaction.business_id)
        .order_by(Transaction.business_id)
    )
    return [
        TransactionCounts(business_id=business_id, total_count=total_count, unsorted_count=total_count - sorted_count)
        for business_id, total_count, sorted_count in db.session.execute(statement)
    ]
