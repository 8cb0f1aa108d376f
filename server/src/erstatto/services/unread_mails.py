"""One mail for each run of unread messages, unless they are read before it is due."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.core.links import create_mail_link
from erstatto.core.mail import deliver_mail
from erstatto.models import ReadState, Thread, User
from erstatto.models.accounts import Role
from erstatto.models.messages import Side
from erstatto.services.thread_access import select_for_update
from erstatto.services.threads import schedule_unread_mail

# The routes of the app, as in mobile/lib/messages/routes.ts.
THREAD_ROUTES: dict[Role, str] = {"filer": "/threads", "advisor": "/client-threads", "agent": "/support-threads"}


def list_due_thread_ids() -> Sequence[UUID]:
    statement = select(ReadState.thread_id).where(ReadState.mail_due_at <= get_current_time()).distinct()
    return db.session.scalars(statement).all()


def list_recipients(thread: Thread, side: Side) -> Sequence[User]:
    if side == "filer":
        condition = User.id == thread.user_id
    elif thread.tax_return:
        condition = User.id == thread.tax_return.advisor_id
    else:
        condition = User.role == "agent"
    return db.session.scalars(select(User).where(condition, ~User.is_disabled)).all()


def get_sender_role(thread: Thread, recipient_side: Side) -> Role:
    if recipient_side == "staff":
        return "filer"
    return "advisor" if thread.kind == "advisor" else "agent"


def deliver_unread_mail(recipient: User, thread_id: UUID, sender_role: Role) -> bool:
    """Return False if a later attempt may succeed where this one failed."""
    link = create_mail_link(recipient.id, recipient.language, f"{THREAD_ROUTES[recipient.role]}/{thread_id}")
    return deliver_mail(recipient, "unread_message", sender_role=sender_role, link=link)


def send_due_mail(thread_id: UUID, side: Side) -> None:
    """The mail is marked as sent first, so that two workers cannot both send it."""
    thread = db.session.scalar(select_for_update(thread_id))
    due_at = thread and thread.read_states[side].mail_due_at
    if not thread or not due_at or due_at > get_current_time():
        db.session.commit()
        return
    thread.read_states[side].mail_due_at = None
    recipients = list_recipients(thread, side)
    db.session.commit()

    results = [deliver_unread_mail(recipient, thread_id, get_sender_role(thread, side)) for recipient in recipients]
    if results and not any(results):
        postpone_mail(thread_id, side)


def postpone_mail(thread_id: UUID, side: Side) -> None:
    thread = db.session.scalar(select_for_update(thread_id))
    if thread and thread.read_states[side].unread_count:
        schedule_unread_mail(thread.read_states[side])
    db.session.commit()
