from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Entity

SubmissionState = Literal["queued", "sending", "accepted", "rejected", "unknown"]
# Spouses who are assessed individually file one income tax return each.
FilingForm = Literal["incomeTax", "taxpayerIncomeTax", "spouseIncomeTax"]


class Submission(Entity):
    """One attempt to file one form. consent_hash records to what the filer consented."""

    __tablename__ = "submissions"
    __table_args__ = (UniqueConstraint("tax_return_id", "sequence_number"),)

    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id"))
    sequence_number: Mapped[int]
    form: Mapped[FilingForm] = mapped_column(String(32))
    state: Mapped[SubmissionState] = mapped_column(String(32), index=True)
    payload: Mapped[str] = mapped_column(Encrypted(str), deferred=True)
    consent_hash: Mapped[str] = mapped_column(String(64))
    has_spouse_consent: Mapped[bool]
    receipt_number: Mapped[str | None] = mapped_column(Encrypted(str))
    rejection_code: Mapped[str | None]
    sent_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
