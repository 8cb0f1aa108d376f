from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from erstatto.core.column_types import Encrypted, EncryptedBytes, UtcDateTime
from erstatto.core.database import Entity
from erstatto.core.file_checks import Mime
from erstatto.wage_statement.models import RecognizedStatement

DocumentType = Literal["wageStatement", "invoice", "receipt", "bankStatement", "other"]
RecognitionState = Literal[
    "queued",
    "running",
    "recognized",
    "wrongYear",
    "notAStatement",
    "multipleStatements",
    "ocrUnavailable",
    "interrupted",
]


class Document(Entity):
    """A stored file. The upload states before that exist on the phone only."""

    __tablename__ = "documents"

    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id"), index=True)
    type: Mapped[DocumentType] = mapped_column(String(32))
    name: Mapped[str] = mapped_column(Encrypted(str))
    linked_answer: Mapped[str | None] = mapped_column(Encrypted(str))
    # The advisor's request that this document answers.
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("advisor_notes.id"), index=True)
    storage_key: Mapped[str] = mapped_column(String(128), unique=True)
    mime: Mapped[Mime] = mapped_column(String(32))
    size_bytes: Mapped[int]
    page_count: Mapped[int]
    thumbnail: Mapped[bytes] = mapped_column(EncryptedBytes, deferred=True)
    # NULL until the filer asks to have the file read as a wage statement.
    recognition_state: Mapped[RecognitionState | None] = mapped_column(String(32), index=True)
    recognition_started_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    statement: Mapped[RecognizedStatement | None] = mapped_column(Encrypted(RecognizedStatement))
