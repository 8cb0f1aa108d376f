from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainSerializer, StringConstraints

from erstatto.models.tax_returns import ReturnStatus
from erstatto.pricing.plans import PlanId
from erstatto.schemas.advisor_notes import NoteText
from erstatto.schemas.tax_returns import TaxReturnResponse
from erstatto.tax.answers import Answers, dump_answers
from erstatto.tax.answers.value_types import SignedCents
from erstatto.tax.camel_model import CamelModel

QUEUE_PAGE_SIZE = 25

AssignedQueueState = Literal["advisorTurn", "filerTurn", "readyToFile", "filed"]


class QueueQuery(CamelModel):
    state: AssignedQueueState = "advisorTurn"
    search: Annotated[str, StringConstraints(max_length=100)] = Field("", description="Words of the name, or the year.")
    offset: Annotated[int, Field(ge=0, le=1_000_000)] = 0


class QueueEntry(CamelModel):
    id: UUID
    filer_name: str | None
    year: int
    plan_id: PlanId
    status: ReturnStatus
    due_date: date
    has_objection_due_date: bool = Field(description="dueDate is that of an objection. False in the list `filed`.")
    queue_state_since: datetime


class QueuePage(CamelModel):
    entries: list[QueueEntry]
    next_offset: int | None
    counts_by_state: dict[AssignedQueueState, int] = Field(description="Of the returns that match search.")


class AdvisorCase(CamelModel):
    tax_return: TaxReturnResponse
    approved_answers: Annotated[Answers, PlainSerializer(dump_answers)] | None = Field(
        description="The answers of the last approval, if it no longer holds."
    )


class FilingHashRequest(CamelModel):
    filing_hash: str


class DeclineRequest(CamelModel):
    reason: NoteText


class ConfirmNoticeRequest(CamelModel):
    assessed_refund_cents: SignedCents = Field(description="Negative for a payment due.")
