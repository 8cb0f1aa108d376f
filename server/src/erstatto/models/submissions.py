from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Entity
from erstatto.elster.contents import FilingContents
from erstatto.elster.filings import FilingForm, FilingKey
from erstatto.tax.camel_model import CamelModel

SubmissionState = Literal["queued", "sending", "accepted", "rejected", "unknown"]


class Rejection(CamelModel):
    text: str
    # The answers, items or collections behind the rejected fields.
    answer_paths: list[str]


class Submission(Entity):
    """One attempt to file one form. consent_hash records to what the filer consented."""

    __tablename__ = "submissions"
    __table_args__ = (UniqueConstraint("tax_return_id", "sequence_number"),)

    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id"))
    sequence_number: Mapped[int]
    form: Mapped[FilingForm] = mapped_column(String(32), server_default="incomeTax")
    business_id: Mapped[str | None] = mapped_column(String(64))
    state: Mapped[SubmissionState] = mapped_column(String(32), index=True)
    payload: Mapped[str] = mapped_column(Encrypted(str), deferred=True)
    # None for a payload from before the XML.
    contents: Mapped[FilingContents | None] = mapped_column(Encrypted(FilingContents), deferred=True)
    consent_hash: Mapped[str] = mapped_column(String(64))
    has_spouse_consent: Mapped[bool] = mapped_column(server_default=false())
    receipt_number: Mapped[str | None] = mapped_column(Encrypted(str))
    rejection_code: Mapped[str | None]
    rejection: Mapped[Rejection | None] = mapped_column(Encrypted(Rejection))
    sent_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    # An agent has allowed that a changed version of this accepted form is sent.
    is_replaceable: Mapped[bool] = mapped_column(default=False, server_default=false())

    @property
    def key(self) -> FilingKey:
        return FilingKey(self.form, self.business_id)
