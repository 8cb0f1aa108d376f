from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, String, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from erstatto.bookkeeping.sums import TransactionSums
from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Base, Entity
from erstatto.core.dependencies import get_current_time
from erstatto.elster.problems import FilingProblemCode
from erstatto.models.accounts import User
from erstatto.models.advisor_notes import AdvisorNote
from erstatto.models.payments import Payment
from erstatto.models.submissions import Submission
from erstatto.notice.models import CheckedNotice
from erstatto.pricing.fees import Fee, QuoteFactors
from erstatto.pricing.plans import PlanId
from erstatto.pricing.prepayment import PrepayReason
from erstatto.tax.answers import Answers
from erstatto.tax.camel_model import CamelModel
from erstatto.tax.explanation import Estimate
from erstatto.tax.filing_duty import FilingDutyReason

ReturnStatus = Literal[
    "draft", "ready", "inAdvisorReview", "awaitingPayment", "submitting", "submitted", "rejected", "assessed", "closed"
]
TimelineEventKind = Literal[
    ReturnStatus,
    "paid",
    "refunded",
    "debitReturned",
    "advisorAssigned",
    "advisorDeclined",
    "advisorPlanEnded",
    "approved",
    "consented",
    "noticeConfirmed",
]
QueueState = Literal["unassigned", "advisorTurn", "filerTurn", "readyToFile", "filed"]

EDITABLE_STATUSES: tuple[ReturnStatus, ...] = ("draft", "ready", "inAdvisorReview", "awaitingPayment", "rejected")
FILED_STATUSES: tuple[ReturnStatus, ...] = ("submitted", "assessed", "closed")


class SummaryProblem(CamelModel):
    """A FilingProblem as it is stored and served."""

    code: FilingProblemCode
    answer_path: str | None
    limit: int | None


class AnswersSummary(CamelModel):
    """Everything derived from the answers. It is rewritten on each change until the status is submitting."""

    estimate: Estimate | None
    missing_fields: list[str]
    block_reasons: list[str]
    filing_problems: list[SummaryProblem] = []
    prepay_reasons: list[PrepayReason]
    filing_duty_reasons: list[FilingDutyReason]
    filing_hash: str
    quote_factors: QuoteFactors = QuoteFactors()


class PlanNotice(CamelModel):
    """Why a chosen plan was cleared without the filer asking for it."""

    kind: Literal["noLongerAvailable", "declined"]
    plan_id: PlanId
    reason: str | None


class TaxReturn(Entity):
    __tablename__ = "tax_returns"
    __table_args__ = (
        UniqueConstraint("user_id", "year"),
        Index("ix_tax_returns_queue", "advisor_id", "queue_state", "due_date", "queue_state_since"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    year: Mapped[int]
    status: Mapped[ReturnStatus] = mapped_column(String(32))
    plan_id: Mapped[PlanId | None] = mapped_column(String(32))
    revision: Mapped[int]
    # By client id, in the order of their last saves.
    last_edit_numbers: Mapped[dict[str, int]] = mapped_column(JSON, default=dict, server_default="{}")
    answers: Mapped[Answers] = mapped_column(Encrypted(Answers))
    summary: Mapped[AnswersSummary] = mapped_column(Encrypted(AnswersSummary))
    filing_receipt: Mapped[str | None] = mapped_column(Encrypted(str))
    rejection_text: Mapped[str | None] = mapped_column(Encrypted(str))
    updated_at: Mapped[datetime] = mapped_column(UtcDateTime)
    # What the quote of bizPremium counts. Whoever adds or removes such a row updates the count.
    business_document_count: Mapped[int] = mapped_column(default=0, server_default="0")
    business_transaction_count: Mapped[int] = mapped_column(default=0, server_default="0")
    transaction_sums: Mapped[TransactionSums | None] = mapped_column(Encrypted(TransactionSums), deferred=True)

    plan_notice: Mapped[PlanNotice | None] = mapped_column(Encrypted(PlanNotice))
    # The fee that the filer saw when choosing the plan. A higher quote must be accepted again.
    accepted_fee_cents: Mapped[int | None]
    # Set by submitting, and cleared by a rejection.
    frozen_fee: Mapped[Fee | None] = mapped_column(Encrypted(Fee))
    filed_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    # Negative for a payment due.
    assessed_refund_cents: Mapped[int | None] = mapped_column(Encrypted(int))
    notices: Mapped[list[CheckedNotice] | None] = mapped_column(Encrypted(list[CheckedNotice]))
    is_notice_confirmed: Mapped[bool] = mapped_column(default=False, server_default=false())
    next_reminder_at: Mapped[datetime | None] = mapped_column(UtcDateTime, index=True)

    # The following columns are set on advisor plans only.
    power_of_attorney_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    advisor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The approval and the consent hold while their hash equals the summary's filing_hash.
    approval_hash: Mapped[str | None] = mapped_column(String(64))
    consent_hash: Mapped[str | None] = mapped_column(String(64))
    approved_answers: Mapped[Answers | None] = mapped_column(Encrypted(Answers), deferred=True)
    # Derived at each commit, so that the queue is filtered and sorted without decrypting answers.
    queue_state: Mapped[QueueState | None] = mapped_column(String(32))
    queue_state_since: Mapped[datetime | None] = mapped_column(UtcDateTime)
    due_date: Mapped[date | None]
    filer_name: Mapped[str | None] = mapped_column(Encrypted(str))

    user: Mapped[User] = relationship(foreign_keys=[user_id])
    advisor: Mapped[User | None] = relationship(foreign_keys=[advisor_id])
    payments: Mapped[list[Payment]] = relationship(
        order_by=Payment.sequence_number, lazy="selectin", cascade="save-update, delete, delete-orphan"
    )
    notes: Mapped[list[AdvisorNote]] = relationship(order_by=AdvisorNote.sequence_number)
    submissions: Mapped[list[Submission]] = relationship(order_by=Submission.sequence_number)

    @property
    def is_editable(self) -> bool:
        return self.status in EDITABLE_STATUSES

    @property
    def has_advisor_plan(self) -> bool:
        return self.power_of_attorney_at is not None


class TimelineEvent(Base):
    __tablename__ = "timeline_events"

    id: Mapped[int] = mapped_column(primary_key=True)
    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id", ondelete="CASCADE"), index=True)
    kind: Mapped[TimelineEventKind] = mapped_column(String(32))
    amount_cents: Mapped[int | None]
    advisor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    occurred_at: Mapped[datetime] = mapped_column(UtcDateTime, default=get_current_time)

    advisor: Mapped[User | None] = relationship(lazy="selectin")
