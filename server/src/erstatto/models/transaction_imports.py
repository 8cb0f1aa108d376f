from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.bookkeeping.bank_files.import_plan import ImportRow
from erstatto.core.column_types import Encrypted, UtcDateTime
from erstatto.core.database import Entity


class TransactionImport(Entity):
    """A bank file that was read. It is a preview until confirmed_at is set. The file itself is not kept."""

    __tablename__ = "transaction_imports"

    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id", ondelete="CASCADE"), index=True)
    file_name: Mapped[str] = mapped_column(Encrypted(str))
    # Emptied on confirmation.
    rows: Mapped[list[ImportRow]] = mapped_column(Encrypted(list[ImportRow]), deferred=True)
    confirmed_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    added_count: Mapped[int] = mapped_column(default=0)
    # The transactions that the file held too and did not add again. They stay if their own import is undone.
    matched_ids: Mapped[list[UUID]] = mapped_column(Encrypted(list[UUID]), default=list, deferred=True)
