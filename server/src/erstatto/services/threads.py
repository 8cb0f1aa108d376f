"""A thread's creation, read position and support state."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.core.errors import ApiError
from erstatto.core.realtime import AGENT_ROOM, queue_event, queue_room_event
from erstatto.models import Message, ReadState, TaxReturn, Thread, User
from erstatto.models.messages import Side, SupportState
from erstatto.services.access_log import add_access
from erstatto.services.thread_access import get_side, get_thread, lock_thread

UNREAD_MAIL_DELAY = timedelta(minutes=10)


def add_thread(user_id: UUID, tax_return_id: UUID | None = None) -> Thread:
    thread = Thread(id=tax_return_id or user_id, user_id=user_id, tax_return_id=tax_return_id)
    thread.read_states = {"filer": ReadState(side="filer"), "staff": ReadState(side="staff")}
    db.session.add(thread)
    db.session.flush()
    return thread


def get_partner_name(thread: Thread, side: Side) -> str | None:
    """Whom side writes to. An agent sees the filer's email, because the name is one of the answers."""
    tax_return = thread.tax_return
    if side == "filer":
        return tax_return.advisor.name if tax_return and tax_return.advisor else None
    return (tax_return.filer_name if tax_return else None) or thread.user.email


def is_writable(thread: Thread) -> bool:
    return thread.tax_return is None or thread.tax_return.advisor_id is not None


def queue_thread_event(thread: Thread) -> None:
    """Notify everyone who may read the thread."""
    queue_event(thread.user_id, "threadChanged", thread.id)
    if thread.state:
        queue_room_event(AGENT_ROOM, "threadChanged", thread.id)
    elif thread.tax_return and thread.tax_return.advisor_id:
        queue_event(thread.tax_return.advisor_id, "threadChanged", thread.id)


def schedule_unread_mail(read_state: ReadState) -> None:
    read_state.mail_due_at = get_current_time() + UNREAD_MAIL_DELAY


def set_state(thread: Thread, state: SupportState) -> None:
    if thread.state != state:
        thread.state = state
        thread.state_changed_at = get_current_time()


def mark_read(thread_id: UUID, user: User, sequence_number: int) -> None:
    """The position never moves back, and a message after sequence_number stays unread."""
    thread = lock_thread(thread_id, user)
    read_state = thread.read_states[get_side(user)]
    sequence_number = min(sequence_number, thread.message_count)
    if sequence_number > read_state.read_sequence_number:
        read_state.read_sequence_number = sequence_number
        read_state.unread_count = db.session.scalars(
            select(func.count()).where(
                Message.thread_id == thread.id,
                Message.sequence_number > sequence_number,
                Message.side != read_state.side,
            )
        ).one()
        if read_state.unread_count == 0:
            read_state.mail_due_at = None
        queue_thread_event(thread)
    db.session.commit()


def change_state(thread_id: UUID, agent: User, state: SupportState, message_count: int) -> None:
    """message_count is what the agent saw, so that no thread is resolved over a message that has just arrived."""
    thread = lock_thread(thread_id, agent)
    if message_count != thread.message_count:
        raise ApiError(409, "threadChanged", f"messageCount={message_count} is not the current {thread.message_count}")
    if thread.state is None:
        raise ApiError(409, "threadChanged", "a thread without messages has no state")
    set_state(thread, state)
    queue_thread_event(thread)
    db.session.commit()


def list_filer_returns(thread_id: UUID, agent: User) -> Sequence[TaxReturn]:
    statement = select(TaxReturn).where(TaxReturn.user_id == get_thread(thread_id, agent).user_id)
    tax_returns = db.session.scalars(statement.order_by(TaxReturn.year.desc())).all()
    for tax_return in tax_returns:
        add_access(tax_return.id, agent, "viewStatus")
    db.session.commit()
    return tax_returns
