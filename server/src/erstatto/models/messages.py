from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint, select
from sqlalchemy.orm import Mapped, attribute_keyed_dict, column_property, mapped_column, relationship

from erstatto.core.column_types import Encrypted, EncryptedBytes, UtcDateTime
from erstatto.core.database import Base, Entity
from erstatto.core.dependencies import get_current_time
from erstatto.core.file_checks import Mime
from erstatto.models.accounts import User
from erstatto.models.tax_returns import TaxReturn
from erstatto.notice.models import CheckedNotice

ThreadKind = Literal["support", "advisor"]
SupportState = Literal["open", "waiting", "resolved"]
# The staff side is the return's current advisor, or all agents together.
Side = Literal["filer", "staff"]
MessageKind = Literal["text", "comment", "documentRequest", "proposal", "approval", "decline", "notice"]


class Attachment(Base):
    __tablename__ = "attachments"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True)
    name: Mapped[str] = mapped_column(Encrypted(str))
    storage_key: Mapped[str] = mapped_column(String(128), unique=True)
    mime: Mapped[Mime] = mapped_column(String(32))
    size_bytes: Mapped[int]
    page_count: Mapped[int]
    thumbnail: Mapped[bytes] = mapped_column(EncryptedBytes, deferred=True)


class Message(Entity):
    """It never changes after it is stored."""

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("thread_id", "sequence_number"),)

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # Counts from 1 without gaps, in the order of the commits.
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    side: Mapped[Side] = mapped_column(String(32))
    kind: Mapped[MessageKind] = mapped_column(String(32))
    body: Mapped[str] = mapped_column(Encrypted(str))
    answer_path: Mapped[str | None] = mapped_column(Encrypted(str))
    notice: Mapped[CheckedNotice | None] = mapped_column(Encrypted(CheckedNotice))
    tax_return_id: Mapped[UUID | None] = mapped_column(ForeignKey("tax_returns.id", ondelete="SET NULL"), index=True)

    return_year: Mapped[int | None] = column_property(
        select(TaxReturn.year).where(TaxReturn.id == tax_return_id).correlate_except(TaxReturn).scalar_subquery()
    )
    sender: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    attachment: Mapped[Attachment | None] = relationship(lazy="joined")


class ReadState(Base):
    """What one side of a thread has read. It changes only under the thread's lock."""

    __tablename__ = "read_states"

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True)
    side: Mapped[Side] = mapped_column(String(32), primary_key=True)
    read_sequence_number: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)
    # Set by the first unread message. Reading all messages or sending the mail clears it.
    mail_due_at: Mapped[datetime | None] = mapped_column(UtcDateTime, index=True)


class Thread(Entity):
    """A support thread has the id of its filer, and an advisor thread that of its return."""

    __tablename__ = "threads"
    __table_args__ = (Index(None, "state", "state_changed_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    tax_return_id: Mapped[UUID | None] = mapped_column(ForeignKey("tax_returns.id", ondelete="CASCADE"), unique=True)
    message_count: Mapped[int] = mapped_column(default=0)
    # The time of the last message, or of the thread's creation.
    updated_at: Mapped[datetime] = mapped_column(UtcDateTime, default=get_current_time)
    # NULL in an advisor thread, and in a support thread until its first message.
    state: Mapped[SupportState | None] = mapped_column(String(32))
    state_changed_at: Mapped[datetime | None] = mapped_column(UtcDateTime)

    user: Mapped[User] = relationship()
    tax_return: Mapped[TaxReturn | None] = relationship()
    read_states: Mapped[dict[Side, ReadState]] = relationship(
        collection_class=attribute_keyed_dict("side"), lazy="selectin"
    )
    last_message: Mapped[Message | None] = relationship(
        primaryjoin="and_(Thread.id == foreign(Message.thread_id), "
        "Thread.message_count == foreign(Message.sequence_number))",
        viewonly=True,
    )

    @property
    def kind(self) -> ThreadKind:
        return "advisor" if self.tax_return_id else "support"
