from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Base
from erstatto.core.dependencies import get_current_time
from erstatto.models.accounts import User

StaffAction = Literal[
    "viewReturn",
    "viewDocuments",
    "viewBookkeeping",
    "viewMessages",
    "viewStatus",
    "addNote",
    "withdrawNote",
    "approve",
    "decline",
    "file",
    "confirmNotice",
    "refund",
    "reassign",
    "resolveFiling",
    "allowCorrection",
]


class StaffAccess(Base):
    """One request of an advisor or an agent to a return. The filer can read these rows."""

    __tablename__ = "staff_accesses"

    id: Mapped[int] = mapped_column(primary_key=True)
    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    action: Mapped[StaffAction] = mapped_column(String(32))
    reason: Mapped[str | None] = mapped_column(Encrypted(str))
    occurred_at: Mapped[datetime] = mapped_column(UtcDateTime, default=get_current_time)

    user: Mapped[User] = relationship(lazy="selectin")
