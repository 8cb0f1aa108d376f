"""An advisor's returns, by deadline and then by waiting time. No answers are decrypted."""

import unicodedata
from collections import Counter
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import Row, Select, case, func, select

from erstatto.core.database import db
from erstatto.models import TaxReturn, User
from erstatto.schemas.advisor_console import QUEUE_PAGE_SIZE, AssignedQueueState, QueueEntry, QueuePage, QueueQuery

ALL_STATES = get_args(AssignedQueueState)
ENTRY_COLUMN_NAMES = ("id", "filer_name", "year", "plan_id", "status", "due_date", "queue_state_since")


def fold_text(text: str) -> str:
    """Drop case and accents, so that "muller" finds "Müller"."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def select_entries(
    advisor_id: UUID, states: tuple[AssignedQueueState, ...], is_filed: bool
) -> Select[*tuple[Any, ...]]:
    """Filed returns have no deadline left, so the latest comes first."""
    columns = [getattr(TaxReturn, name) for name in (*ENTRY_COLUMN_NAMES, "queue_state")]
    columns.append(case((TaxReturn.queue_state != "filed", TaxReturn.notices)).label("open_notices"))
    order = [TaxReturn.queue_state_since.desc()] if is_filed else [TaxReturn.due_date, TaxReturn.queue_state_since]
    statement = select(*columns).where(TaxReturn.advisor_id == advisor_id, TaxReturn.queue_state.in_(states))
    return statement.order_by(*order, TaxReturn.id)


def create_entry(row: Row[*tuple[Any, ...]]) -> QueueEntry:
    return QueueEntry(
        **{name: getattr(row, name) for name in ENTRY_COLUMN_NAMES},
        has_objection_due_date=any(notice.objection_due_date for notice in row.open_notices or []),
    )


def count_by_state(advisor_id: UUID) -> Counter[str]:
    statement = select(TaxReturn.queue_state, func.count()).where(TaxReturn.advisor_id == advisor_id)
    return Counter(
        {str(state): count for state, count in db.session.execute(statement.group_by(TaxReturn.queue_state))}
    )


def load_queue_page(advisor: User, query: QueueQuery) -> QueuePage:
    words = fold_text(query.search).split()
    end_offset = query.offset + QUEUE_PAGE_SIZE
    is_filed = query.state == "filed"
    if words:
        # The names are encrypted, so a search reads those of all the advisor's returns.
        all_rows = db.session.execute(select_entries(advisor.id, ALL_STATES, is_filed))
        matches = [row for row in all_rows if all(w in fold_text(f"{row.filer_name} {row.year}") for w in words)]
        counts = Counter(row.queue_state for row in matches)
        rows = [row for row in matches if row.queue_state == query.state][query.offset : end_offset]
    else:
        counts = count_by_state(advisor.id)
        rows = list(
            db.session.execute(select_entries(advisor.id, (query.state,), is_filed).slice(query.offset, end_offset))
        )
    return QueuePage(
        entries=[create_entry(row) for row in rows],
        next_offset=end_offset if end_offset < counts[query.state] else None,
        counts_by_state={state: counts[state] for state in ALL_STATES},
    )
