from typing import Literal
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from erstatto.core.column_types import Encrypted
from erstatto.core.database import Entity
from erstatto.models.accounts import User
from erstatto.tax.camel_model import CamelModel

NoteKind = Literal["comment", "documentRequest", "proposal"]
# A comment asks for nothing, so it is done from the start.
NoteState = Literal["open", "done", "declined", "withdrawn"]


class Proposal(CamelModel):
    previous_value: JsonValue
    value: JsonValue
    # The change of the result. None if it depends on further answers.
    effect_cents: int | None


class NoteContent(CamelModel):
    text: str
    answer_path: str | None
    proposal: Proposal | None


class AdvisorNote(Entity):
    """A comment of the advisor, or a task for the filer."""

    __tablename__ = "advisor_notes"
    __table_args__ = (UniqueConstraint("tax_return_id", "sequence_number"),)

    tax_return_id: Mapped[UUID] = mapped_column(ForeignKey("tax_returns.id"))
    sequence_number: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[NoteKind] = mapped_column(String(32))
    state: Mapped[NoteState] = mapped_column(String(32))
    content: Mapped[NoteContent] = mapped_column(Encrypted(NoteContent))

    author: Mapped[User] = relationship(lazy="joined")
