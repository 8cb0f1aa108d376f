from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Entity
from erstatto.core.dependencies import get_current_time

CodePurpose = Literal["password_reset", "email_change"]
AccountMailTemplate = Literal[
    CodePurpose,
    "password_changed",
    "email_changed",
    "deletion_requested",
    "deletion_cancelled",
    "debit_received",
    "debit_failed",
    "filing_rejected",
]


class VerificationCode(Entity):
    """A single-use code that proves access to the mailbox of email."""

    __tablename__ = "verification_codes"
    __table_args__ = (UniqueConstraint("user_id", "purpose"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    purpose: Mapped[CodePurpose] = mapped_column(String(32))
    email: Mapped[str] = mapped_column(Encrypted(str))
    failure_count: Mapped[int] = mapped_column(default=0)
    # Both are set by the task that sends the mail, which is the only process that ever holds the digits.
    digits_hmac: Mapped[str | None] = mapped_column(String(64))
    expires_at: Mapped[datetime | None] = mapped_column(UtcDateTime)


class AccountMail(Entity):
    """A mail about the account that the mail server has not yet taken."""

    __tablename__ = "account_mails"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    template_name: Mapped[AccountMailTemplate] = mapped_column(String(32))
    email: Mapped[str] = mapped_column(Encrypted(str))
    code_id: Mapped[UUID | None] = mapped_column(ForeignKey("verification_codes.id", ondelete="CASCADE"), index=True)
    due_at: Mapped[datetime] = mapped_column(UtcDateTime, default=get_current_time, index=True)

    code: Mapped[VerificationCode | None] = relationship()
