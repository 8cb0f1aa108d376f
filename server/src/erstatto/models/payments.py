from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Entity
from erstatto.tax.camel_model import CamelModel

PaymentState = Literal["pending", "paid", "failed", "refunded"]
PaymentTiming = Literal["before", "after"]
# A refused refund is still owed, and waits for an agent.
RefundState = Literal["pending", "refused", "done"]


class PaymentMethod(CamelModel):
    """What is kept of a card or an account. For SEPA, the payment's started_at is the date of the mandate."""

    type: Literal["card", "sepa"]
    brand: str
    last_four_digits: str
    mandate_reference: str | None = None


class Refund(Entity):
    """All or part of a payment. Its id is the gateway's idempotency key."""

    __tablename__ = "refunds"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    amount_cents: Mapped[int]
    # The part that was no overpayment. It lowers the fee, so that it is not billed again.
    waived_cents: Mapped[int] = mapped_column(default=0)
    state: Mapped[RefundState] = mapped_column(String(32), index=True)
    # None after a bank transfer.
    provider_ref: Mapped[str | None]
    refused_at: Mapped[datetime | None] = mapped_column(UtcDateTime)


class Payment(Entity):
    """Its id is the gateway's idempotency key.

    A fee that is billed after filing is pending without a method until the filer starts to pay it.
    """

    __tablename__ = "payments"
    __table_args__ = (UniqueConstraint("tax_return_id", "sequence_number"), UniqueConstraint("pending_tax_return_id"))

    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id"))
    sequence_number: Mapped[int]
    amount_cents: Mapped[int]
    timing: Mapped[PaymentTiming] = mapped_column(String(32))
    state: Mapped[PaymentState] = mapped_column(String(32), index=True)
    method: Mapped[PaymentMethod | None] = mapped_column(Encrypted(PaymentMethod))
    gateway_token: Mapped[str | None] = mapped_column(Encrypted(str))
    started_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    provider_ref: Mapped[str | None]
    # The last day on which the bank can return a paid direct debit.
    returnable_until: Mapped[date | None] = mapped_column(index=True)
    # NULL unless pending, so its unique constraint allows one pending payment per return.
    pending_tax_return_id: Mapped[UUID | None] = mapped_column(
        Computed("CASE WHEN state = 'pending' THEN tax_return_id END", persisted=True)
    )

    refunds: Mapped[list[Refund]] = relationship(
        order_by=Refund.created_at, lazy="joined", cascade="save-update, delete, delete-orphan"
    )

    @property
    def is_in_progress(self) -> bool:
        return self.state == "pending" and self.started_at is not None

    @property
    def is_collected(self) -> bool:
        """The gateway has charged the amount, whatever was refunded since."""
        return self.state in ("paid", "refunded")

    @property
    def retained_cents(self) -> int:
        """What was paid and is neither refunded nor being refunded. Negative if a refunded debit was returned too."""
        paid_cents = self.amount_cents if self.is_collected else 0
        return paid_cents - sum(refund.amount_cents for refund in self.refunds)
