from datetime import datetime
from typing import Annotated

from pydantic import Field, RootModel, StringConstraints

from erstatto.elster.changes import FieldChange
from erstatto.elster.contents import FilingContents
from erstatto.elster.filings import FilingForm
from erstatto.models.submissions import SubmissionState
from erstatto.tax.answers.household import FederalState
from erstatto.tax.camel_model import CamelModel


class FilingStatus(CamelModel):
    """The latest outcome of one filing."""

    form: FilingForm
    business_id: str | None
    state: SubmissionState
    sent_at: datetime | None
    receipt_number: str | None
    rejection_text: str | None
    rejected_answer_paths: list[str] = Field(description="Each names an answer, an item or a collection.")


class FilingPreview(CamelModel):
    form: FilingForm
    business_id: str | None
    is_accepted: bool
    contents: FilingContents | None = Field(description="Null for a filing that was not sent as XML.")
    is_changed: bool = Field(False, description="The answers no longer give the accepted filing, so nothing is sent.")
    changes: list[FieldChange] = []


class FilingPreviewList(CamelModel):
    filing_hash: str
    filings: list[FilingPreview]


class OfficeQuery(CamelModel):
    search: Annotated[str, StringConstraints(max_length=100)] = Field(
        "", description="Words of the name or the city, the office's number, or a resident's postcode."
    )


class OfficeResponse(CamelModel):
    number: str
    federal_state: FederalState
    name: str
    street: str
    postal_code: str
    city: str


class OfficeList(RootModel[list[OfficeResponse]]):
    pass
