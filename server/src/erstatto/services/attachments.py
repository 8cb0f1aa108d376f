from uuid import UUID

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import Attachment, Message, User
from erstatto.schemas.messages import SendAttachmentRequest
from erstatto.services.messages import (
    create_message,
    find_earlier_message,
    log_message_access,
    require_attachment_capacity,
    require_writable,
)
from erstatto.services.stored_files import delete_orphans, discard_object, store_upload
from erstatto.services.thread_access import get_message, get_thread

STORAGE_NAMESPACE = "attachments"


def create_attachment_message(thread_id: UUID, sender: User, upload: SendAttachmentRequest) -> Message:
    thread = get_thread(thread_id, sender)
    if earlier_message := find_earlier_message(thread, sender, upload.id):
        return earlier_message
    require_writable(thread)
    require_attachment_capacity(thread)

    attachment = Attachment(**store_upload(STORAGE_NAMESPACE, upload))
    # After any other error the commit may have succeeded, so the object is left to delete_orphaned_objects.
    try:
        message = create_message(thread_id, sender, upload, attachment)
    except ApiError:
        db.session.rollback()
        discard_object(attachment.storage_key)
        raise
    if message.attachment is not attachment:
        discard_object(attachment.storage_key)
    return message


def get_attachment(message_id: UUID, user: User) -> Attachment:
    message = get_message(message_id, user)
    if message.attachment is None:
        raise ApiError(404, "notFound", "the message has no attachment")
    log_message_access([message], user)
    return message.attachment


def delete_orphaned_objects() -> None:
    delete_orphans(STORAGE_NAMESPACE, Attachment.storage_key)
