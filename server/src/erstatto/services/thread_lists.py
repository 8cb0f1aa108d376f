"""Pages of threads. Each takes the same number of queries, however many threads it holds."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, Select, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, joinedload, lazyload, load_only

from erstatto.core.database import db
from erstatto.models import ReadState, TaxReturn, Thread, User
from erstatto.models.messages import SupportState
from erstatto.schemas.threads import THREAD_PAGE_SIZE, StateCounts, ThreadCursor
from erstatto.services.thread_access import create_access_condition, get_side

SortColumn = InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]


@dataclass(frozen=True)
class ThreadPage:
    threads: Sequence[Thread]
    next_cursor: ThreadCursor | None


def select_threads(condition: ColumnElement[bool]) -> Select[Thread]:
    return (
        select(Thread)
        .where(condition)
        .options(
            joinedload(Thread.user),
            joinedload(Thread.last_message),
            joinedload(Thread.tax_return).options(
                load_only(TaxReturn.year, TaxReturn.advisor_id, TaxReturn.filer_name),
                joinedload(TaxReturn.advisor),
                lazyload("*"),
            ),
        )
    )


def load_page(
    condition: ColumnElement[bool], sort_column: SortColumn, cursor: ThreadCursor | None, *, is_descending: bool
) -> ThreadPage:
    """The cursor holds the sort key of the previous page's last thread, so threads that move do not shift a page."""
    statement = select_threads(condition)
    if cursor:
        sort_key, cursor_key = tuple_(sort_column, Thread.id), (cursor.time, cursor.thread_id)
        statement = statement.where(sort_key < cursor_key if is_descending else sort_key > cursor_key)
    order = [column.desc() if is_descending else column.asc() for column in (sort_column, Thread.id)]
    threads = db.session.scalars(statement.order_by(*order).limit(THREAD_PAGE_SIZE + 1)).all()
    if len(threads) <= THREAD_PAGE_SIZE:
        return ThreadPage(threads, None)
    last_thread = threads[THREAD_PAGE_SIZE - 1]
    return ThreadPage(threads[:THREAD_PAGE_SIZE], ThreadCursor(getattr(last_thread, sort_column.key), last_thread.id))


def list_threads(user: User, cursor: ThreadCursor | None) -> ThreadPage:
    """Latest activity first."""
    return load_page(create_access_condition(user), Thread.updated_at, cursor, is_descending=True)


def list_inbox(state: SupportState, cursor: ThreadCursor | None) -> ThreadPage:
    """Of the open threads, the one that has waited longest is first. Of the others, the latest is."""
    return load_page(Thread.state == state, Thread.state_changed_at, cursor, is_descending=state != "open")


def count_unread_messages(user: User) -> int:
    statement = select(func.sum(ReadState.unread_count)).join(Thread)
    return db.session.scalar(statement.where(create_access_condition(user), ReadState.side == get_side(user))) or 0


def count_threads_by_state() -> StateCounts:
    statement = select(Thread.state, func.count()).where(Thread.state.in_(("open", "waiting"))).group_by(Thread.state)
    counts = dict(db.session.execute(statement).all())
    return StateCounts(open=counts.get("open", 0), waiting=counts.get("waiting", 0))
