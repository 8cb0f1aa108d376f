from datetime import datetime
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, StringConstraints

from erstatto.core.file_checks import MAX_FILE_BYTES, Mime
from erstatto.models.messages import MessageKind, Side
from erstatto.notice.models import CheckedNotice
from erstatto.schemas.documents import DocumentName
from erstatto.tax.camel_model import CamelModel

MAX_MESSAGE_LENGTH = 5000
MESSAGE_PAGE_SIZE = 30

MessageBody = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_MESSAGE_LENGTH)]
SequenceNumber = Annotated[int, Field(ge=0, lt=2**31 - 1)]


class MessageDraft(CamelModel):
    id: UUID = Field(description="Made by the client, so that a repeated request stores the message once.")
    body: MessageBody = ""
    return_id: UUID | None = Field(None, description="The return that a filer's message to support is about.")


class SendMessageRequest(MessageDraft):
    body: Annotated[MessageBody, Field(min_length=1)]


class SendAttachmentRequest(MessageDraft):
    file: UploadFile = Field(json_schema_extra={"maxLength": MAX_FILE_BYTES})
    name: DocumentName | None = Field(None, description="Defaults to the name of the file without its extension.")


class MessageQuery(CamelModel):
    before: Annotated[SequenceNumber, Field(ge=1)] | None = None
    after: SequenceNumber = 0


class AttachmentResponse(CamelModel):
    name: str
    mime: Mime
    size_bytes: int
    page_count: int


class MessageResponse(CamelModel):
    id: UUID
    thread_id: UUID
    sequence_number: int
    sender_id: UUID
    sender_name: str | None = Field(description="Set for staff only.")
    side: Side
    kind: MessageKind
    body: str
    answer_path: str | None
    notice: CheckedNotice | None = Field(description="Set for the kind notice, which has no body.")
    return_id: UUID | None
    return_year: int | None
    attachment: AttachmentResponse | None
    sent_at: datetime
