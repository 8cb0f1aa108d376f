from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Entity

SubmissionState = Literal["queued", "sending", "accepted", "rejected", "unknown"]


class Submission(Entity):
    """One attempt to file. created_at and consent_hash record when and to what the filer consented."""

    __tablename__ = "submissions"
    __table_args__ = (UniqueConstraint("tax_return_id", "sequence_number"),)

    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id"))
    sequence_number: Mapped[int]
    state: Mapped[SubmissionState] = mapped_column(String(32), index=True)
    payload: Mapped[str] = mapped_column(Encrypted(str), deferred=True)
    consent_hash: Mapped[str] = mapped_column(String(64))
    sent_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
