from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from erstatto.bookkeeping.sums import TransactionSums
from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Base, Entity
from erstatto.core.dependencies import get_current_time
from erstatto.models.accounts import User
from erstatto.models.payments import Payment
from erstatto.models.submissions import Submission
from erstatto.pricing.plans import PlanId
from erstatto.pricing.prepayment import PrepayReason
from erstatto.tax.answers import Answers
from erstatto.tax.camel_model import CamelModel
from erstatto.tax.explanation import Estimate
from erstatto.tax.filing_duty import FilingDutyReason

ReturnStatus = Literal[
    "draft", "ready", "inAdvisorReview", "awaitingPayment", "submitting", "submitted", "rejected", "assessed", "closed"
]
TimelineEventKind = Literal[ReturnStatus, "paid"]


class AnswersSummary(CamelModel):
    """Everything derived from the answers. It is rewritten on each change until the status is submitting."""

    estimate: Estimate | None
    missing_fields: list[str]
    block_reasons: list[str]
    prepay_reasons: list[PrepayReason]
    filing_duty_reasons: list[FilingDutyReason]
    filing_hash: str


class TaxReturn(Entity):
    __tablename__ = "tax_returns"
    __table_args__ = (UniqueConstraint("user_id", "year"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    year: Mapped[int]
    status: Mapped[ReturnStatus] = mapped_column(String(32))
    plan_id: Mapped[PlanId | None] = mapped_column(String(32))
    revision: Mapped[int]
    answers: Mapped[Answers] = mapped_column(Encrypted(Answers))
    summary: Mapped[AnswersSummary] = mapped_column(Encrypted(AnswersSummary))
    filing_receipt: Mapped[str | None] = mapped_column(Encrypted(str))
    rejection_text: Mapped[str | None] = mapped_column(Encrypted(str))
    updated_at: Mapped[datetime] = mapped_column(UtcDateTime)
    # What the quote of bizPremium counts. Whoever adds or removes such a row updates the count.
    business_document_count: Mapped[int] = mapped_column(default=0)
    business_transaction_count: Mapped[int] = mapped_column(default=0)
    transaction_sums: Mapped[TransactionSums | None] = mapped_column(Encrypted(TransactionSums), deferred=True)

    advisor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    advisor: Mapped[User | None] = relationship(foreign_keys=[advisor_id])
    payments: Mapped[list[Payment]] = relationship(order_by=Payment.sequence_number, lazy="selectin")
    submissions: Mapped[list[Submission]] = relationship(order_by=Submission.sequence_number)


class TimelineEvent(Base):
    __tablename__ = "timeline_events"

    id: Mapped[int] = mapped_column(primary_key=True)
    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id", ondelete="CASCADE"), index=True)
    kind: Mapped[TimelineEventKind] = mapped_column(String(32))
    amount_cents: Mapped[int | None]
    occurred_at: Mapped[datetime] = mapped_column(UtcDateTime, default=get_current_time)
