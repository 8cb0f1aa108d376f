from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints

from erstatto.notice.models import FigureKey
from erstatto.schemas.documents import MAX_DOCUMENT_COUNT
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.camel_model import CamelModel

MAX_LETTER_TEXT_LENGTH = 10_000
MAX_ADDRESS_LINE_COUNT = 6
MAX_ADDRESS_LINE_LENGTH = 210
MAX_TAX_NUMBER_LENGTH = 20

LetterKind = Literal["objection", "correction", "receipts"]
AddressLine = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_ADDRESS_LINE_LENGTH)]
AddressLines = Annotated[list[AddressLine], Field(min_length=1, max_length=MAX_ADDRESS_LINE_COUNT)]


class LetterQuery(CamelModel):
    role: PersonRole | None = Field(None, description="With individual assessment, the spouse who writes.")


class LetterDefaults(CamelModel):
    sender_lines: list[str]
    recipient_lines: list[str] = Field(description="Empty if the tax office is not in the directory.")
    tax_number: str = Field(description="Empty for a first-time filer.")


class LetterRequest(LetterQuery):
    kind: LetterKind
    sender_lines: AddressLines
    recipient_lines: AddressLines
    tax_number: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TAX_NUMBER_LENGTH)] = ""
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_LETTER_TEXT_LENGTH)] = Field(
        "", description="The filer's own words. A correction needs them."
    )
    document_ids: list[UUID] = Field([], max_length=MAX_DOCUMENT_COUNT, description="The enclosures.")
    accepted_keys: list[FigureKey] = Field([], description="Objection: the differences that it leaves out.")
    requests_suspension: StrictBool = Field(False, description="Objection: counts only if a payment is due.")
    raises_tax: StrictBool = Field(False, description="Correction: it is to the filer's disadvantage.")
    request_date: date | None = Field(None, description="Receipts: the date of the tax office's letter.")


class LetterText(CamelModel):
    subject: str
    body: str
    closing: str


class LetterReference(CamelModel):
    label: str
    english_label: str
    value: str


class Letter(CamelModel):
    """german is what the PDF prints. The filer's own text is the same in both languages."""

    sender_lines: list[str]
    recipient_lines: list[str]
    references: list[LetterReference]
    german: LetterText
    english: LetterText
    signer_names: list[str]
    enclosures: list[str]
