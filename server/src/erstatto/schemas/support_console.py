"""What an agent sees of a return. No field holds an answer, a document or a tax result."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints

from erstatto.elster.filings import FilingForm
from erstatto.models.submissions import SubmissionState
from erstatto.models.tax_returns import QueueState, ReturnStatus
from erstatto.pricing.plans import PlanId
from erstatto.schemas.payments import PaymentResponse
from erstatto.schemas.tax_returns import NextAction, TimelineEventResponse
from erstatto.tax.answers.value_types import MAX_AMOUNT_CENTS, Text
from erstatto.tax.camel_model import CamelModel

OPEN_CASE_LIMIT = 100
MAX_REASON_LENGTH = 500

Reason = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_REASON_LENGTH)]
ReturnProblem = Literal["unknownOutcome", "filingDelayed", "noAdvisor"]


class SubmissionSummary(CamelModel):
    id: UUID
    form: FilingForm
    state: SubmissionState
    rejection_code: str | None
    sent_at: datetime | None
    is_replaceable: bool


class SupportCase(CamelModel):
    id: UUID
    filer_id: UUID
    filer_email: str
    year: int
    status: ReturnStatus
    next_action: NextAction
    problem: ReturnProblem | None = Field(description="Why the return is among the open cases.")
    plan_id: PlanId | None
    queue_state: QueueState | None
    advisor_id: UUID | None
    advisor_name: str | None
    payments: list[PaymentResponse]
    submissions: list[SubmissionSummary]
    timeline: list[TimelineEventResponse]


class OpenCase(CamelModel):
    id: UUID
    filer_email: str
    year: int
    problem: ReturnProblem
    since: datetime


class RefusedRefund(CamelModel):
    id: UUID
    filer_id: UUID | None
    filer_email: str | None = Field(description="Null once the account is erased.")
    amount_cents: int
    charge_ref: str
    problem: Literal["refundRefused"]
    since: datetime


class OpenCaseList(RootModel[list[OpenCase | RefusedRefund]]):
    pass


class AdvisorSummary(CamelModel):
    id: UUID
    name: str | None
    open_return_count: int


class AdvisorList(RootModel[list[AdvisorSummary]]):
    pass


class RefundRequest(CamelModel):
    payment_id: UUID
    amount_cents: Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_CENTS)]
    expected_retained_cents: Annotated[int, Field(strict=True)] = Field(
        description="The payment's retainedCents as the screen showed it, so that a repeated request refunds once."
    )
    reason: Reason


class TransferRequest(CamelModel):
    reference: Reason = Field(description="The bank transfer's reference, which the credit note prints.")


class CorrectionRequest(CamelModel):
    reason: Reason


class ReassignRequest(CamelModel):
    advisor_id: UUID
    reason: Reason


class AcceptedResolution(CamelModel):
    state: Literal["accepted"]
    receipt_number: Text


class RejectedResolution(CamelModel):
    state: Literal["rejected"]
    error_code: Text
    error_text: Reason


class UnsentResolution(CamelModel):
    """The tax administration has confirmed that nothing arrived, so the form is sent again."""

    state: Literal["queued"]


class ResolveFilingRequest(CamelModel):
    submission_id: UUID
    outcome: AcceptedResolution | RejectedResolution | UnsentResolution
    reason: Reason
