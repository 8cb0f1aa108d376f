"""The only way to load a thread or a message for a user."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import Message, TaxReturn, Thread, User
from erstatto.models.messages import Side


def get_side(user: User) -> Side:
    return "filer" if user.role == "filer" else "staff"


def get_other_side(side: Side) -> Side:
    return "staff" if side == "filer" else "filer"


def create_access_condition(user: User) -> ColumnElement[bool]:
    """Holds for a filer's own threads, those of an advisor's current returns, and for an agent every support thread."""
    if user.role == "agent":
        return Thread.tax_return_id.is_(None)
    if user.role == "advisor":
        return Thread.tax_return_id.in_(select(TaxReturn.id).where(TaxReturn.advisor_id == user.id))
    return Thread.user_id == user.id


def select_for_update(thread_id: UUID) -> Select[Thread]:
    return select(Thread).where(Thread.id == thread_id).with_for_update().execution_options(populate_existing=True)


def load_accessible_thread(statement: Select[Thread], user: User) -> Thread:
    """Another user's thread is indistinguishable from a missing one."""
    thread = db.session.scalar(statement.where(create_access_condition(user)))
    if thread is None:
        raise ApiError(404, "notFound", "no such thread")
    return thread


def get_thread(thread_id: UUID, user: User) -> Thread:
    return load_accessible_thread(select(Thread).where(Thread.id == thread_id), user)


def lock_thread(thread_id: UUID, user: User) -> Thread:
    """Start every write to a thread with this. Whoever needs the return's lock too takes that one first."""
    return load_accessible_thread(select_for_update(thread_id), user)


def get_message(message_id: UUID, user: User) -> Message:
    statement = select(Message).join(Thread).where(Message.id == message_id, create_access_condition(user))
    message = db.session.scalar(statement)
    if message is None:
        raise ApiError(404, "notFound", "no such message")
    return message
