from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import BeforeValidator, Field, RootModel, StringConstraints

from erstatto.core.file_checks import MAX_FILE_BYTES, Mime
from erstatto.models.documents import DocumentType, RecognitionState
from erstatto.tax.camel_model import CamelModel
from erstatto.wage_statement.models import RecognizedStatement

MAX_DOCUMENT_COUNT = 200
MAX_NAME_LENGTH = 100

DocumentName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)]
# The path need not exist in the answers: the edit that creates it can arrive after the document.
AnswerPath = Annotated[str, StringConstraints(max_length=200, pattern=r"^[A-Za-z0-9_-]+(\.[A-Za-z0-9_-]+)*$")]


class UploadDocumentRequest(CamelModel):
    file: UploadFile = Field(json_schema_extra={"maxLength": MAX_FILE_BYTES})
    type: DocumentType
    # A form has no null, so an empty value stands for it.
    linked_answer: Annotated[AnswerPath | None, BeforeValidator(lambda value: value or None)] = None
    request_id: UUID | None = Field(None, description="The advisor's document request that the file completes.")
    name: DocumentName | None = Field(None, description="Defaults to the name of the file without its extension.")
    id: UUID | None = Field(None, description="Made by the client, so that a repeated request stores the file once.")


class UpdateDocumentRequest(CamelModel):
    """An omitted field keeps its value. A linkedAnswer of null removes the link."""

    type: DocumentType | None = None
    name: DocumentName | None = None
    linked_answer: AnswerPath | None = None


class DocumentResponse(CamelModel):
    id: UUID
    return_id: UUID
    type: DocumentType
    name: str
    linked_answer: str | None
    request_id: UUID | None
    mime: Mime
    size_bytes: int
    page_count: int
    upload_state: Literal["stored"]
    created_at: datetime


class DocumentList(RootModel[Annotated[list[DocumentResponse], Field(max_length=MAX_DOCUMENT_COUNT)]]):
    pass


class RecognitionResponse(CamelModel):
    state: RecognitionState
    statement: RecognizedStatement | None = Field(description="Set in the state recognized only.")
    statement_year: int | None
