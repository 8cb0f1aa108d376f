from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.core.column_types import Encrypted
from erstatto.core.database import Base
from erstatto.tax.camel_model import CamelModel

InvoiceKind = Literal["invoice", "creditNote"]

NUMBER_PREFIXES: dict[InvoiceKind, str] = {"invoice": "RE", "creditNote": "RK"}


class InvoiceContent(CamelModel):
    """Everything that the PDF prints, fixed on the day of issue."""

    issuer_lines: list[str]
    issuer_vat_id: str
    recipient_lines: list[str]
    description: str
    service_period: str
    gross_cents: int
    vat_percent: int
    vat_cents: int
    payment_note: str


class InvoiceCounter(Base):
    """Its one row holds the last invoice's id. Unlike a sequence, it leaves no gap after a rollback."""

    __tablename__ = "invoice_counters"

    last_id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)


class Invoice(Base):
    __tablename__ = "invoices"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Both are NULL once the return is deleted.
    tax_return_id: Mapped[UUID | None] = mapped_column(ForeignKey("tax_returns.id"), index=True)
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), index=True)
    kind: Mapped[InvoiceKind] = mapped_column(String(32))
    issue_date: Mapped[date]
    content: Mapped[InvoiceContent] = mapped_column(Encrypted(InvoiceContent))

    @property
    def number(self) -> str:
        return f"{NUMBER_PREFIXES[self.kind]}-{self.issue_date.year}-{self.id:06d}"
