from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.core.errors import ApiError
from erstatto.models import Attachment, Message, TaxReturn, Thread, User
from erstatto.models.messages import MessageKind
from erstatto.notice.models import CheckedNotice
from erstatto.schemas.documents import MAX_DOCUMENT_COUNT
from erstatto.schemas.messages import MESSAGE_PAGE_SIZE, MessageDraft
from erstatto.services.access_log import add_access
from erstatto.services.return_access import commit_tax_return, get_tax_return, lock_tax_return
from erstatto.services.thread_access import get_other_side, get_side, get_thread, lock_thread, select_for_update
from erstatto.services.threads import add_thread, is_writable, queue_thread_event, schedule_unread_mail, set_state

ONE_YEAR = timedelta(days=365)


def append_message(thread: Thread, message: Message) -> None:
    """The caller holds the thread's lock and commits."""
    thread.message_count += 1
    thread.updated_at = get_current_time()
    message.thread_id = thread.id
    message.sequence_number = thread.message_count
    message.side = get_side(message.sender)
    db.session.add(message)

    recipient_state = thread.read_states[get_other_side(message.side)]
    if recipient_state.unread_count == 0:
        schedule_unread_mail(recipient_state)
    recipient_state.unread_count += 1
    if thread.kind == "support":
        set_state(thread, "open" if message.side == "filer" else "waiting")
    queue_thread_event(thread)


def lock_advisor_thread(tax_return: TaxReturn) -> Thread:
    """Create the thread if it is missing. The return's lock prevents that two requests do so."""
    return db.session.scalar(select_for_update(tax_return.id)) or add_thread(tax_return.user_id, tax_return.id)


def ensure_advisor_thread(tax_return: TaxReturn) -> None:
    """Call this under the return's lock after each assignment. The caller commits."""
    thread = lock_advisor_thread(tax_return)
    if thread.read_states["staff"].unread_count:
        schedule_unread_mail(thread.read_states["staff"])  # An earlier mail went to the former advisor.
    queue_thread_event(thread)


def add_advisor_thread_message(
    tax_return: TaxReturn,
    sender: User,
    kind: MessageKind,
    body: str,
    answer_path: str | None = None,
    notice: CheckedNotice | None = None,
) -> Message:
    """Call this under the return's lock. The caller has checked the sender's access, and commits."""
    thread = lock_advisor_thread(tax_return)
    message = Message(
        sender=sender, kind=kind, body=body, answer_path=answer_path, notice=notice, tax_return_id=tax_return.id
    )
    append_message(thread, message)
    return message


def find_earlier_message(thread: Thread, sender: User, message_id: UUID) -> Message | None:
    return db.session.scalar(
        select(Message).where(Message.id == message_id, Message.thread_id == thread.id, Message.sender_id == sender.id)
    )


def require_writable(thread: Thread) -> None:
    if not is_writable(thread):
        raise ApiError(409, "noAdvisor", "the return has no advisor who could read the message")


def require_attachment_capacity(thread: Thread) -> None:
    """A support thread lasts as long as its account, so the limit of a return's documents applies per year."""
    statement = select(func.count()).select_from(Attachment).join(Message).where(Message.thread_id == thread.id)
    attachment_count = db.session.scalars(statement.where(Message.created_at > get_current_time() - ONE_YEAR)).one()
    if attachment_count >= MAX_DOCUMENT_COUNT:
        raise ApiError(409, "tooManyAttachments", f"the thread got {MAX_DOCUMENT_COUNT} attachments within a year")


def get_subject_return_id(thread: Thread, sender: User, draft: MessageDraft) -> UUID | None:
    """Only the filer can say which return a message to support is about."""
    if thread.kind == "support" and sender.role == "filer" and draft.return_id:
        return get_tax_return(draft.return_id, sender).id
    return thread.tax_return_id


def create_message(thread_id: UUID, sender: User, draft: MessageDraft, attachment: Attachment | None = None) -> Message:
    """Return the new message, or the one that an earlier request has stored under the same id."""
    tax_return_id = get_thread(thread_id, sender).tax_return_id
    # The advisor cannot change until the message is stored.
    tax_return = lock_tax_return(tax_return_id, sender) if tax_return_id else None
    thread = lock_thread(thread_id, sender)
    if earlier_message := find_earlier_message(thread, sender, draft.id):
        db.session.commit()
        return earlier_message
    require_writable(thread)
    if attachment:
        require_attachment_capacity(thread)
    tax_return_id = get_subject_return_id(thread, sender, draft)
    message = Message(
        id=draft.id, sender=sender, kind="text", body=draft.body, tax_return_id=tax_return_id, attachment=attachment
    )
    try:
        append_message(thread, message)
        if tax_return and tax_return.notices and sender.role == "advisor":
            commit_tax_return(tax_return)  # The reply to a notice ends the advisor's turn.
        else:
            db.session.commit()
    except IntegrityError as error:
        raise ApiError(409, "invalidInput", f"id={draft.id} belongs to a message of another thread or user") from error
    return message


def log_message_access(messages: Sequence[Message], user: User) -> None:
    """Commit one entry for each return that the messages are about, before a staff member gets them."""
    if user.role != "filer":
        for tax_return_id in {message.tax_return_id for message in messages if message.tax_return_id}:
            add_access(tax_return_id, user, "viewMessages")
        db.session.commit()


def list_messages(thread: Thread, user: User, before: int | None, after: int) -> Sequence[Message]:
    """Return the newest page among the sequence numbers between after and before, newest first."""
    last_number = min(thread.message_count, before - 1) if before else thread.message_count
    statement = select(Message).where(
        Message.thread_id == thread.id, Message.sequence_number.between(after + 1, last_number)
    )
    messages = db.session.scalars(statement.order_by(Message.sequence_number.desc()).limit(MESSAGE_PAGE_SIZE)).all()
    log_message_access(messages, user)
    return messages
