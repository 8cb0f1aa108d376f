from typing import Literal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.core.column_types import Encrypted
from erstatto.core.database import Entity
from erstatto.tax.camel_model import CamelModel

PaymentState = Literal["pending", "paid", "failed", "refunded"]
PaymentTiming = Literal["before", "after"]


class PaymentMethod(CamelModel):
    """What is kept of a card or an account. For SEPA, the payment's created_at is the date of the mandate."""

    type: Literal["card", "sepa"]
    brand: str
    last_four_digits: str
    mandate_reference: str | None = None


class Payment(Entity):
    """Its id is the gateway's idempotency key."""

    __tablename__ = "payments"
    __table_args__ = (UniqueConstraint("tax_return_id", "sequence_number"), UniqueConstraint("pending_tax_return_id"))

    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id"))
    sequence_number: Mapped[int]
    amount_cents: Mapped[int]
    timing: Mapped[PaymentTiming] = mapped_column(String(32))
    state: Mapped[PaymentState] = mapped_column(String(32), index=True)
    method: Mapped[PaymentMethod] = mapped_column(Encrypted(PaymentMethod))
    gateway_token: Mapped[str] = mapped_column(Encrypted(str))
    provider_ref: Mapped[str | None]
    # NULL unless pending, so its unique constraint allows one pending payment per return.
    pending_tax_return_id: Mapped[UUID | None] = mapped_column(
        Computed("CASE WHEN state = 'pending' THEN tax_return_id END", persisted=True)
    )
