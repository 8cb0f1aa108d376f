from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import PastDate
from sqlalchemy import ForeignKey, String, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Base, Entity
from erstatto.core.mail import Language
from erstatto.tax.answers.value_types import Text
from erstatto.tax.camel_model import CamelModel
from erstatto.tax.identifiers import Iban, TaxId

Role = Literal["filer", "advisor", "agent"]


class Profile(CamelModel):
    """What a filer enters once for all returns."""

    first_name: Text | None = None
    last_name: Text | None = None
    birth_date: PastDate | None = None
    tax_id: TaxId | None = None
    iban: Iban | None = None


class User(Entity):
    __tablename__ = "users"

    role: Mapped[Role] = mapped_column(String(32), index=True)
    email: Mapped[str] = mapped_column(Encrypted(str))
    email_hmac: Mapped[str] = mapped_column(String(64), unique=True)
    password_hash: Mapped[str]
    # Set for staff only. Everyone in a thread sees it, so a filer's name is in profile instead.
    name: Mapped[str | None] = mapped_column(Encrypted(str))
    # Read it with get_profile. It is deferred because every request loads its user.
    profile: Mapped[Profile | None] = mapped_column(Encrypted(Profile), deferred=True)
    is_disabled: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The language of mails. The app keeps it equal to its own.
    language: Mapped[Language] = mapped_column(String(8), default="de", server_default="de")
    deletion_requested_at: Mapped[datetime | None] = mapped_column(UtcDateTime, index=True)
    # Both are None for staff and for accounts from before migration 0016.
    terms_accepted_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    # The date of the terms that the app showed. None if the app did not send it.
    terms_version: Mapped[date | None]


class LoginSession(Entity):
    __tablename__ = "login_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(String(64), unique=True)
    expires_at: Mapped[datetime] = mapped_column(UtcDateTime, index=True)
    device_name: Mapped[str | None] = mapped_column(Encrypted(str))
    last_used_at: Mapped[datetime | None] = mapped_column(UtcDateTime)

    user: Mapped[User] = relationship(lazy="joined")


class SessionSocket(Base):
    """A connected socket, so that any process can disconnect it when its session ends."""

    __tablename__ = "session_sockets"

    id: Mapped[str] = mapped_column(String(64), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("login_sessions.id", ondelete="CASCADE"), index=True)
