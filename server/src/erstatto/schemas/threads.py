from datetime import UTC, datetime
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field, PlainValidator, RootModel

from erstatto.models.messages import MessageKind, Side, SupportState, ThreadKind
from erstatto.models.tax_returns import ReturnStatus
from erstatto.schemas.messages import MessageResponse, SequenceNumber
from erstatto.schemas.tax_returns import NextAction
from erstatto.tax.camel_model import CamelModel

THREAD_PAGE_SIZE = 30
EXCERPT_LENGTH = 120
CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S%f"


class ThreadCursor(NamedTuple):
    time: datetime
    thread_id: UUID


def format_cursor(cursor: ThreadCursor) -> str:
    return f"{cursor.time:{CURSOR_TIME_FORMAT}}_{cursor.thread_id}"


def parse_cursor(text: str) -> ThreadCursor:
    time_text, _, id_text = text.partition("_")
    return ThreadCursor(datetime.strptime(time_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC), UUID(id_text))


class ThreadQuery(CamelModel):
    cursor: Annotated[ThreadCursor, PlainValidator(parse_cursor, json_schema_input_type=str)] | None = Field(
        None, description="The nextCursor of the previous page."
    )


class InboxQuery(ThreadQuery):
    state: SupportState = "open"


class MarkReadRequest(CamelModel):
    sequence_number: SequenceNumber


class ChangeStateRequest(CamelModel):
    state: SupportState
    message_count: SequenceNumber = Field(description="The messageCount that the screen showed.")


class MessagePreview(CamelModel):
    side: Side
    kind: MessageKind
    excerpt: str
    has_attachment: bool


class ThreadResponse(CamelModel):
    id: UUID = Field(description="The filer's id for a support thread, and the return's id for an advisor thread.")
    kind: ThreadKind
    return_year: int | None
    partner_name: str | None = Field(description="Null if the other side is support, or an advisor who has left.")
    is_writable: bool
    message_count: int
    unread_count: int
    read_sequence_number: int
    partner_read_sequence_number: int
    last_message: MessagePreview | None
    state: SupportState | None
    state_changed_at: datetime | None
    updated_at: datetime


class ThreadPageResponse(CamelModel):
    threads: list[ThreadResponse]
    next_cursor: str | None


class ThreadListResponse(ThreadPageResponse):
    unread_count: int = Field(description="Of all pages.")


class StateCounts(CamelModel):
    """Resolved threads are not counted: their number grows with every filer who has ever written."""

    open: int
    waiting: int


class InboxResponse(ThreadPageResponse):
    counts: StateCounts


class MessagePageResponse(CamelModel):
    thread: ThreadResponse
    messages: list[MessageResponse]


class FilerReturnResponse(CamelModel):
    id: UUID
    year: int
    status: ReturnStatus
    next_action: NextAction


class FilerReturnList(RootModel[list[FilerReturnResponse]]):
    pass
