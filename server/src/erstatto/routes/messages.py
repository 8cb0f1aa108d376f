from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from erstatto.models import Attachment, Message
from erstatto.routes.authentication import get_current_session
from erstatto.routes.files import accept_upload, send_private_file
from erstatto.routes.rate_limits import get_user_key, limiter
from erstatto.routes.threads import serialize_thread
from erstatto.schemas.messages import (
    AttachmentResponse,
    MessageQuery,
    MessageResponse,
    SendAttachmentRequest,
    SendMessageRequest,
)
from erstatto.schemas.threads import MessagePageResponse
from erstatto.services import attachments, messages, stored_files
from erstatto.services.thread_access import get_thread

blueprint = APIBlueprint("messages", __name__)

limit_sending = limiter.shared_limit("60/minute", "messages", key_func=get_user_key)


def get_readable_attachment(message_id: UUID) -> Attachment:
    return attachments.get_attachment(message_id, get_current_session().user)


def serialize_message(message: Message) -> MessageResponse:
    attachment = message.attachment
    return MessageResponse(
        id=message.id,
        thread_id=message.thread_id,
        sequence_number=message.sequence_number,
        sender_id=message.sender_id,
        sender_name=message.sender.name,
        side=message.side,
        kind=message.kind,
        body=message.body,
        answer_path=message.answer_path,
        notice=message.notice,
        return_id=message.tax_return_id,
        return_year=message.return_year,
        attachment=AttachmentResponse.model_validate(attachment, from_attributes=True) if attachment else None,
        sent_at=message.created_at,
    )


@blueprint.get("/threads/<uuid:thread_id>/messages")
@blueprint.input(MessageQuery, location="query", arg_name="query")
@blueprint.output(MessagePageResponse)
def list_messages(thread_id: UUID, query: MessageQuery) -> MessagePageResponse:
    """Return the thread and its newest 30 messages between the sequence numbers after and before, newest first."""
    user = get_current_session().user
    thread = get_thread(thread_id, user)
    page = messages.list_messages(thread, user, query.before, query.after)
    return MessagePageResponse(thread=serialize_thread(thread, user), messages=list(map(serialize_message, page)))


@blueprint.post("/threads/<uuid:thread_id>/messages")
@limit_sending
@blueprint.input(SendMessageRequest, arg_name="body")
@blueprint.output(MessageResponse, status_code=201)
def send_message(thread_id: UUID, body: SendMessageRequest) -> MessageResponse:
    """Safe to repeat with the same id: the first message is returned unchanged."""
    return serialize_message(messages.create_message(thread_id, get_current_session().user, body))


@blueprint.post("/threads/<uuid:thread_id>/attachments")
@limit_sending
@accept_upload
@blueprint.input(SendAttachmentRequest, location="files", arg_name="body")
@blueprint.output(MessageResponse, status_code=201)
def send_attachment(thread_id: UUID, body: SendAttachmentRequest) -> MessageResponse:
    """Send a message with a PDF or a photo. Safe to repeat with the same id."""
    return serialize_message(attachments.create_attachment_message(thread_id, get_current_session().user, body))


@blueprint.get("/attachments/<uuid:message_id>")
@blueprint.output(FileSchema(), content_type="*/*")
def download_attachment(message_id: UUID) -> Response:
    """Return the file as it was uploaded."""
    attachment = get_readable_attachment(message_id)
    return send_private_file(stored_files.read_file(attachment), attachment.mime, attachment.name)


@blueprint.get("/attachments/<uuid:message_id>/thumbnail")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_attachment_thumbnail(message_id: UUID) -> Response:
    return send_private_file(get_readable_attachment(message_id).thumbnail, "image/jpeg", "thumbnail")


@blueprint.get("/attachments/<uuid:message_id>/pages/<int:page_number>")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_attachment_page(message_id: UUID, page_number: int) -> Response:
    """Draw one page, counted from 1, at a size that can be read."""
    image = stored_files.render_page(get_readable_attachment(message_id), page_number)
    return send_private_file(image, "image/jpeg", f"page-{page_number}")
