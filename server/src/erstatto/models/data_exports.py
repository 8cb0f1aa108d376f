from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.core.column_types import EncryptedBytes, UtcDateTime
from erstatto.core.database import Entity

ExportState = Literal["queued", "running", "ready", "failed"]


class DataExport(Entity):
    """A filer's latest request for a ZIP archive of their data."""

    __tablename__ = "data_exports"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    state: Mapped[ExportState] = mapped_column(String(32))
    # The archive is a stream in the storage, encrypted with stream_secret.
    stream_key: Mapped[str] = mapped_column(String(128), unique=True)
    stream_secret: Mapped[bytes] = mapped_column(EncryptedBytes)
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    # A running export sets it after each file, so that a terminated worker is detected.
    updated_at: Mapped[datetime] = mapped_column(UtcDateTime)
