"""Unsorted rows by counterparty and direction, with the choice that was remembered for each."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, func, select, tuple_

from erstatto.bookkeeping.categories import CATEGORIES, Category
from erstatto.core.database import db
from erstatto.models import CounterpartyRule, TaxReturn, Transaction
from erstatto.models.transactions import TransactionDetails
from erstatto.schemas.transactions import CounterpartyGroup, CounterpartyPageResponse, Sorting
from erstatto.services.transaction_rows import create_business_condition

MAX_SUGGESTED_COUNT = 40
OPPOSITE_CATEGORIES: dict[Category, Category] = {"vatPayment": "vatRefund", "vatRefund": "vatPayment"}


class GroupKey(NamedTuple):
    counterparty_hmac: str
    is_credit: bool


def create_unsorted_condition(tax_return: TaxReturn, business_id: str) -> ColumnElement[bool]:
    return and_(create_business_condition(tax_return, business_id), Transaction.category.is_(None))


def create_group_condition(keys: Iterable[GroupKey]) -> ColumnElement[bool]:
    return tuple_(Transaction.counterparty_hmac, Transaction.is_credit).in_(list(keys))


def suggest_for_opposite_direction(sorting: Sorting, is_credit: bool) -> Sorting | None:
    """sorting was chosen for the direction is_credit. Money back from a supplier lowers the same expense.

    A payment to a client is more often a purchase than a refund, and a private payer may be a client too.
    """
    if sorting.category in OPPOSITE_CATEGORIES:
        return sorting.model_copy(update={"category": OPPOSITE_CATEGORIES[sorting.category]})
    return sorting if CATEGORIES[sorting.category].kind == "expense" and not is_credit else None


def load_suggestions(tax_return: TaxReturn) -> dict[GroupKey, Sorting]:
    rules = db.session.scalars(select(CounterpartyRule).where(CounterpartyRule.user_id == tax_return.user_id))
    remembered = {
        GroupKey(rule.counterparty_hmac, rule.is_credit): Sorting.model_validate(rule, from_attributes=True)
        for rule in rules
    }
    inferred = {
        key._replace(is_credit=not key.is_credit): suggestion
        for key, sorting in remembered.items()
        if (suggestion := suggest_for_opposite_direction(sorting, key.is_credit))
    }
    return inferred | remembered


def create_group(
    key: GroupKey, rows: list[tuple[date, TransactionDetails]], suggestion: Sorting | None
) -> CounterpartyGroup:
    """rows are in the order of their dates."""
    last_date, last_details = rows[-1]
    return CounterpartyGroup(
        counterparty_key=key.counterparty_hmac,
        is_credit=key.is_credit,
        counterparty=last_details.counterparty,
        latest_purpose=last_details.purpose,
        row_count=len(rows),
        sum_cents=sum(details.gross_cents for _, details in rows),
        first_booking_date=rows[0][0],
        last_booking_date=last_date,
        suggestion=suggestion,
    )


def list_groups(tax_return: TaxReturn, business_id: str, limit: int) -> CounterpartyPageResponse:
    """Sorting a group removes it, so the first page is the only one. Only its rows are decrypted."""
    is_unsorted = create_unsorted_condition(tax_return, business_id)
    key_columns = (Transaction.counterparty_hmac, Transaction.is_credit)
    counts = select(*key_columns, func.count()).where(is_unsorted).group_by(*key_columns)
    row_counts = {GroupKey(hmac, is_credit): count for hmac, is_credit, count in db.session.execute(counts)}
    suggestions = load_suggestions(tax_return)
    page_size = min(len(suggestions.keys() & row_counts.keys()), MAX_SUGGESTED_COUNT) + limit
    keys = sorted(row_counts, key=lambda key: (key not in suggestions, -row_counts[key], key))[:page_size]

    rows_by_key: dict[GroupKey, list[tuple[date, TransactionDetails]]] = defaultdict(list)
    rows = select(*key_columns, Transaction.booking_date, Transaction.details).order_by(Transaction.booking_date)
    for hmac, is_credit, booking_date, details in db.session.execute(
        rows.where(is_unsorted, create_group_condition(keys))
    ):
        rows_by_key[GroupKey(hmac, is_credit)].append((booking_date, details))
    groups = [create_group(key, rows_by_key[key], suggestions.get(key)) for key in keys if key in rows_by_key]
    return CounterpartyPageResponse(groups=groups, group_count=len(row_counts))
