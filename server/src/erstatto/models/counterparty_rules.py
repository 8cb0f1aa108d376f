from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.bookkeeping.categories import Category, VatTreatment
from erstatto.core.database import Base


class CounterpartyRule(Base):
    """How a filer last sorted the payments to or from a counterparty. It is only ever suggested, in any year."""

    __tablename__ = "counterparty_rules"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    counterparty_hmac: Mapped[str] = mapped_column(String(64), primary_key=True)
    is_credit: Mapped[bool] = mapped_column(primary_key=True)
    category: Mapped[Category] = mapped_column(String(32))
    vat_treatment: Mapped[VatTreatment] = mapped_column(String(16))
    business_share_percent: Mapped[int]
