from uuid import UUID

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.file_checks import check_file
from erstatto.models import Attachment, Message, User
from erstatto.schemas.messages import SendAttachmentRequest
from erstatto.services.messages import (
    create_message,
    find_earlier_message,
    log_message_access,
    require_attachment_capacity,
    require_writable,
)
from erstatto.services.stored_files import delete_orphans, discard_object, get_default_name
from erstatto.services.thread_access import get_message, get_thread

STORAGE_NAMESPACE = "attachments"


def create_attachment_message(thread_id: UUID, sender: User, upload: SendAttachmentRequest) -> Message:
    thread = get_thread(thread_id, sender)
    if earlier_message := find_earlier_message(thread, sender, upload.id):
        return earlier_message
    require_writable(thread)
    require_attachment_capacity(thread)
    db.session.commit()  # Release the connection while the file is decoded and stored.

    file = check_file(upload.file.read())
    attachment = Attachment(
        name=upload.name or get_default_name(upload.file.filename),
        storage_key=get_dependencies().storage.create_object(STORAGE_NAMESPACE, file.data, get_current_time()),
        mime=file.mime,
        size_bytes=len(file.data),
        page_count=file.page_count,
        thumbnail=file.thumbnail,
    )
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
