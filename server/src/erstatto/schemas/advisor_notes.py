from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, JsonValue, StrictBool, StringConstraints, model_validator

from erstatto.models.advisor_notes import NoteContent, NoteKind, NoteState
from erstatto.schemas.documents import AnswerPath
from erstatto.tax.camel_model import CamelModel

MAX_NOTE_LENGTH = 5000
MAX_NOTE_COUNT = 200

NoteText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NOTE_LENGTH)]


class CreateNoteRequest(CamelModel):
    id: UUID | None = Field(None, description="Made by the client, so that a repeated request adds one note.")
    kind: NoteKind
    text: NoteText
    answer_path: AnswerPath | None = Field(None, description="Omitted for a note on the whole return.")
    value: JsonValue = Field(None, description="The proposed answer at answerPath.")

    @model_validator(mode="after")
    def check_proposal(self) -> "CreateNoteRequest":
        if self.kind == "proposal" and (self.answer_path is None or self.value is None):
            raise ValueError("kind=proposal needs answerPath and value")
        return self


class AnswerNoteRequest(CamelModel):
    is_accepted: StrictBool = Field(description="A document request can only be declined; an upload completes it.")


class NoteResponse(NoteContent):
    id: UUID
    kind: NoteKind
    state: NoteState
    author_name: str | None
    created_at: datetime
