"""Sorting many rows at once. A row that already has a category is never overwritten."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update

from erstatto.core.database import db
from erstatto.models import CounterpartyRule, TaxReturn, Transaction, User
from erstatto.schemas.transactions import GroupSelection, SortGroupRequest, Sorting, UnsortRequest
from erstatto.services.bookkeeping import get_business
from erstatto.services.counterparty_groups import (
    GroupKey,
    create_group_condition,
    create_unsorted_condition,
    load_suggestions,
)
from erstatto.services.return_access import commit_tax_return
from erstatto.services.sum_tracking import track_sums
from erstatto.services.transaction_rows import create_sorting_values, lock_editable_return


def get_group_key(group: GroupSelection) -> GroupKey:
    return GroupKey(group.counterparty_key, group.is_credit)


def update_rows(condition: ColumnElement[bool], values: dict[str, Any]) -> list[UUID]:
    statement = update(Transaction).where(condition).values(values).returning(Transaction.id)
    return list(db.session.scalars(statement, execution_options={"synchronize_session": False}))


def remember_sorting(user: User, key: GroupKey, sorting: Sorting) -> None:
    # A rule spans the returns, so the lock on one of them does not serialize two inserts.
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    db.session.merge(CounterpartyRule(user_id=user.id, **key._asdict(), **dict(sorting)))


def delete_saved_sorting(user: User, key: GroupKey) -> None:
    db.session.execute(delete(CounterpartyRule).filter_by(user_id=user.id, **key._asdict()))


def sort_group(
    tax_return_id: UUID, user: User, business_id: str, request: SortGroupRequest
) -> tuple[TaxReturn, list[UUID]]:
    tax_return = lock_editable_return(tax_return_id, user)
    key, target_business_id = get_group_key(request.group), request.target_business_id or business_id
    get_business(tax_return, target_business_id)
    with track_sums(tax_return, create_group_condition([key])):
        sorted_ids = update_rows(
            and_(create_unsorted_condition(tax_return, business_id), create_group_condition([key])),
            {**create_sorting_values(request.sorting), "business_id": target_business_id},
        )
    # Rows without a name have nothing in common with later ones.
    if request.is_remembered and sorted_ids and key.counterparty_hmac:
        remember_sorting(user, key, request.sorting)
    commit_tax_return(tax_return)
    return tax_return, sorted_ids


def confirm_suggestions(
    tax_return_id: UUID, user: User, business_id: str, groups: list[GroupSelection]
) -> tuple[TaxReturn, list[UUID]]:
    tax_return = lock_editable_return(tax_return_id, user)
    is_unsorted = create_unsorted_condition(tax_return, business_id)
    suggestions = load_suggestions(tax_return)
    sorted_ids = []
    keys = suggestions.keys() & map(get_group_key, groups)
    with track_sums(tax_return, create_group_condition(keys)):
        for key in keys:
            condition = and_(is_unsorted, create_group_condition([key]))
            sorted_ids += update_rows(condition, create_sorting_values(suggestions[key]))
    commit_tax_return(tax_return)
    return tax_return, sorted_ids


def unsort_rows(tax_return_id: UUID, user: User, business_id: str, request: UnsortRequest) -> TaxReturn:
    """Undo a sorting: the rows become unsorted rows of business_id again."""
    tax_return = lock_editable_return(tax_return_id, user)
    get_business(tax_return, business_id)
    is_selected = and_(Transaction.tax_return_id == tax_return.id, Transaction.id.in_(request.transaction_ids))
    with track_sums(tax_return, is_selected):
        update_rows(is_selected, {**create_sorting_values(None), "business_id": business_id})
    if request.forgotten_group:
        delete_saved_sorting(user, get_group_key(request.forgotten_group))
    commit_tax_return(tax_return)
    return tax_return
