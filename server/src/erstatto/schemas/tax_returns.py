from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainSerializer, RootModel, StrictBool, StrictInt

from erstatto.models.submissions import SubmissionState
from erstatto.models.tax_returns import AnswersSummary, PlanNotice, QueueState, ReturnStatus, TimelineEventKind
from erstatto.notice.models import CheckedNotice
from erstatto.pricing.fees import Fee
from erstatto.pricing.plans import FilerType, PlanId
from erstatto.schemas.advisor_notes import NoteResponse
from erstatto.schemas.filings import FilingStatus
from erstatto.schemas.payments import PaymentResponse
from erstatto.tax.answers import Answers, dump_answers
from erstatto.tax.answers.household import Circumstance, IncomeType
from erstatto.tax.answers.value_types import Options
from erstatto.tax.camel_model import CamelModel

MAX_SAFE_INTEGER = 2**53 - 1

NextAction = Literal[
    "answerQuestions",
    "review",
    "choosePlan",
    "acceptQuote",
    "answerAdvisor",
    "awaitApproval",
    "pay",
    "awaitPayment",
    "submit",
    "awaitAdvisorFiling",
    "awaitFiling",
    "fixRejection",
    "awaitNotice",
    "awaitNoticeCheck",
    "awaitRefund",
    "none",
]


class CreateReturnRequest(CamelModel):
    year: StrictInt
    income_types: Options[IncomeType]
    # Only earlier releases of the app send this.
    circumstances: Options[Circumstance] | None = None


class LastEdit(CamelModel):
    """The newest of the client's edits that the answers include."""

    client_id: UUID
    sequence_number: StrictInt = Field(ge=0, le=MAX_SAFE_INTEGER)


class SaveAnswersRequest(CamelModel):
    revision: StrictInt
    answers: Answers
    last_edit: LastEdit | None = None


class SubmitRequest(CamelModel):
    filing_hash: str
    has_consent: Literal[True]
    has_spouse_consent: StrictBool = False


class AdvisorReview(CamelModel):
    """The state of a return on an advisor plan."""

    advisor_name: str | None = Field(description="Null while the return waits for an advisor.")
    queue_state: QueueState
    queue_state_since: datetime
    due_date: date
    power_of_attorney_at: datetime
    is_approved: bool
    has_consent: bool
    is_notice_confirmed: bool
    notes: list[NoteResponse]


class TaxReturnResponse(AnswersSummary):
    id: UUID
    user_id: UUID
    year: int
    filer_type: FilerType
    status: ReturnStatus
    next_action: NextAction
    revision: int
    last_edit_numbers: dict[str, int] = Field(description="The sequenceNumber of the last saved lastEdit, by clientId.")
    answers: Annotated[Answers, PlainSerializer(dump_answers)]
    plan_id: PlanId | None
    plan_notice: PlanNotice | None
    advisor_id: UUID | None
    advisor_review: AdvisorReview | None
    is_past_deadline: bool
    min_advisor_fee_cents: int = Field(description="The lowest price of an advisor plan for this filerType.")
    prepay_required: bool
    fee: Fee | None
    balance_cents: int
    payments: list[PaymentResponse]
    submission_state: SubmissionState | None
    filings: list[FilingStatus] = Field(description="The accepted filings and those of the last attempt.")
    filing_receipt: str | None
    # With individual assessment, filing_receipt is that of the taxpayer's return.
    spouse_filing_receipt: str | None
    rejection_text: str | None
    assessed_refund_cents: int | None
    notices: list[CheckedNotice]
    objection_due_date: date | None = Field(description="With two notices, the next of their dates.")
    updated_at: datetime


class TimelineEventResponse(CamelModel):
    kind: TimelineEventKind
    amount_cents: int | None
    advisor_name: str | None
    occurred_at: datetime


class TaxReturnList(RootModel[list[TaxReturnResponse]]):
    pass


class TimelineEventList(RootModel[list[TimelineEventResponse]]):
    pass
