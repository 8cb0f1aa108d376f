"""The records that are retained after a return or an account is deleted."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Entity
from erstatto.models.invoices import InvoiceContent
from erstatto.tax.camel_model import CamelModel


class RetainedClient(CamelModel):
    """Who gave the order to file, § 87d (2) AO. The XML has the address, but no place of birth or nationality."""

    first_name: str | None
    last_name: str | None
    birth_date: date | None
    birth_city: str | None
    nationality: str | None


class RetainedFiling(CamelModel):
    kind: Literal["filing"]
    submission_id: UUID
    tax_year: int
    form: str
    payload: str
    clients: list[RetainedClient]
    # The approval of payload, § 87d (3) AO, which the XML has no field for.
    consent_hash: str
    has_spouse_consent: bool
    # None without an advisor plan.
    power_of_attorney_at: datetime | None
    # None if the outcome was still unknown.
    receipt_number: str | None
    sent_at: datetime | None


class RetainedInvoice(CamelModel):
    kind: Literal["invoice"]
    number: str
    issue_date: date
    invoice: InvoiceContent


class RetainedBalance(CamelModel):
    kind: Literal["balance"]
    tax_year: int
    # Negative for an overpayment.
    balance_cents: int
    debtor_lines: list[str]
    # The idempotency key of a charge whose outcome was still unknown.
    open_payment_id: UUID | None


RetainedItem = RetainedFiling | RetainedInvoice | RetainedBalance


class RetainedContent(CamelModel):
    item: RetainedItem


class RetentionRecord(Entity):
    """It names no user, never changes, and is served by no route."""

    __tablename__ = "retention_records"

    kept_until: Mapped[date] = mapped_column(index=True)
    content: Mapped[RetainedContent] = mapped_column(Encrypted(RetainedContent))


class DetachedRefund(Entity):
    """An open refund of a deleted return. It keeps the refund's id, which is the gateway's idempotency key."""

    __tablename__ = "detached_refunds"

    # NULL once the account is erased too.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    charge_ref: Mapped[str]
    amount_cents: Mapped[int]
    credit_note: Mapped[InvoiceContent] = mapped_column(Encrypted(InvoiceContent))
    refused_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
