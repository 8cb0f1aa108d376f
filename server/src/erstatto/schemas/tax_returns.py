from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import PlainSerializer, RootModel, StrictBool, StrictInt

from erstatto.models.submissions import SubmissionState
from erstatto.models.tax_returns import AnswersSummary, ReturnStatus, TimelineEventKind
from erstatto.pricing.plans import FilerType, PlanId
from erstatto.schemas.payments import PaymentResponse
from erstatto.tax.answers import Answers, dump_answers
from erstatto.tax.answers.household import Circumstance, IncomeType
from erstatto.tax.answers.value_types import Options
from erstatto.tax.camel_model import CamelModel

NextAction = Literal[
    "answerQuestions",
    "review",
    "choosePlan",
    "pay",
    "awaitPayment",
    "submit",
    "awaitFiling",
    "fixRejection",
    "awaitNotice",
]


class CreateReturnRequest(CamelModel):
    year: StrictInt
    income_types: Options[IncomeType]
    circumstances: Options[Circumstance] | None = None


class SaveAnswersRequest(CamelModel):
    revision: StrictInt
    answers: Answers


class SubmitRequest(CamelModel):
    filing_hash: str
    has_consent: Literal[True]
    has_spouse_consent: StrictBool = False


class TaxReturnResponse(AnswersSummary):
    id: UUID
    user_id: UUID
    year: int
    filer_type: FilerType
    status: ReturnStatus
    next_action: NextAction
    revision: int
    answers: Annotated[Answers, PlainSerializer(dump_answers)]
    plan_id: PlanId | None
    is_past_deadline: bool
    prepay_required: bool
    balance_cents: int
    payments: list[PaymentResponse]
    submission_state: SubmissionState | None
    filing_receipt: str | None
    # With individual assessment, filing_receipt is that of the taxpayer's return.
    spouse_filing_receipt: str | None
    rejection_text: str | None
    updated_at: datetime


class TimelineEventResponse(CamelModel):
    kind: TimelineEventKind
    amount_cents: int | None
    occurred_at: datetime


class TaxReturnList(RootModel[list[TaxReturnResponse]]):
    pass


class TimelineEventList(RootModel[list[TimelineEventResponse]]):
    pass
