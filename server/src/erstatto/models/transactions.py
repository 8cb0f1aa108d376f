from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import ForeignKey, Index, String, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.bookkeeping.categories import Category, VatTreatment
from erstatto.core.column_types import Encrypted
from erstatto.core.database import Entity
from erstatto.tax.answers.value_types import SignedCents
from erstatto.tax.camel_model import CamelModel

MAX_TRANSACTION_COUNT = 50_000
MAX_GIFT_RECIPIENT_COUNT = 10_000

GiftRecipientCount = Annotated[int, Field(strict=True, ge=1, le=MAX_GIFT_RECIPIENT_COUNT)]


class TransactionDetails(CamelModel):
    """The texts and the amount of a transaction. They share one column, so that reading a row decrypts once."""

    counterparty: str = ""
    purpose: str = ""
    # Including VAT. Positive is money received, so a positive amount in an expense category is a refund.
    gross_cents: SignedCents
    # For the limit per recipient, in the category gifts. Rows for one recipient with the same name are added up.
    # The amount of a row for several recipients is divided evenly between them.
    gift_recipient: str = ""
    gift_recipient_count: GiftRecipientCount = 1


class Transaction(Entity):
    """A payment of one business. Every write updates the stored sums: see services.bookkeeping."""

    __tablename__ = "transactions"
    __table_args__ = (
        Index(None, "tax_return_id", "business_id", "booking_date"),
        Index(None, "tax_return_id", "counterparty_hmac"),
        UniqueConstraint("tax_return_id", "fingerprint"),
    )

    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id", ondelete="CASCADE"))
    # See bookkeeping.businesses. Removing the business from the answers deletes its rows.
    business_id: Mapped[str] = mapped_column(String(64))
    # May lie within the ten days before or after the tax year: see bookkeeping.timing.
    booking_date: Mapped[date]
    details: Mapped[TransactionDetails] = mapped_column(Encrypted(TransactionDetails))
    # NULL while the row is unsorted.
    category: Mapped[Category | None] = mapped_column(String(32))
    # What the invoice shows, whatever the owner's VAT status. One of CATEGORIES[category].vat_treatments.
    vat_treatment: Mapped[VatTreatment] = mapped_column(String(16), default="none")
    business_share_percent: Mapped[int] = mapped_column(default=100)
    # The ten-day rule: a recurring payment, due and paid around New Year, for the year on the other side of it.
    is_for_adjacent_year: Mapped[bool] = mapped_column(default=False)
    receipt_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id", ondelete="SET NULL"), index=True)

    # These two follow from details and group the rows. services.transaction_rows writes all three together.
    counterparty_hmac: Mapped[str] = mapped_column(String(64), default="", server_default="")
    is_credit: Mapped[bool] = mapped_column(default=False, server_default=false())
    # NULL for a row that was typed. An edit keeps the fingerprint, so another import still recognizes the row.
    import_id: Mapped[UUID | None] = mapped_column(ForeignKey("transaction_imports.id", ondelete="CASCADE"), index=True)
    fingerprint: Mapped[str | None] = mapped_column(String(64))
