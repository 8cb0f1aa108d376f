from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, Json, RootModel, StringConstraints

from erstatto.bookkeeping.bank_files.models import MAX_FILE_ROW_COUNT, ColumnMapping, SkipReason
from erstatto.core.file_checks import MAX_FILE_BYTES
from erstatto.schemas.tax_returns import TaxReturnResponse
from erstatto.schemas.transactions import BusinessId
from erstatto.tax.camel_model import CamelModel

MAX_FILE_NAME_LENGTH = 255


class BankFileRequest(CamelModel):
    file: UploadFile = Field(json_schema_extra={"maxLength": MAX_FILE_BYTES})


class PreviewImportRequest(BankFileRequest):
    name: Annotated[str, StringConstraints(max_length=MAX_FILE_NAME_LENGTH)] = Field(
        "", description="Defaults to the name of the file."
    )
    mapping: Json[ColumnMapping] | None = Field(None, description="As JSON. Replaces the recognized columns.")


class PreviewRow(CamelModel):
    line_number: int
    booking_date: date | None
    text: str
    amount_cents: int | None
    currency: str


class SkippedRowResponse(PreviewRow):
    reason: SkipReason
    row_index: int | None = Field(description="Set if the row can be imported all the same.")


class ImportPreviewResponse(CamelModel):
    """The first four figures cover all booked rows in euros, whatever their year. A fee is part of its row."""

    id: UUID
    layout_name: str | None
    transaction_count: int
    sum_cents: int
    first_booking_date: date | None
    last_booking_date: date | None
    new_count: int = Field(description="The transactions that confirming adds, each fee being one.")
    new_fee_count: int
    new_credit_cents: int
    new_debit_cents: int = Field(description="Zero or negative.")
    sample_rows: list[PreviewRow] = Field(description="The first new rows.")
    skipped_rows: list[SkippedRowResponse]


class ConfirmImportRequest(CamelModel):
    business_id: BusinessId
    included_row_indexes: list[Annotated[int, Field(strict=True)]] = Field(
        [], max_length=MAX_FILE_ROW_COUNT, description="Skipped rows to import."
    )


class ConfirmedImportResponse(CamelModel):
    added_count: int
    tax_return: TaxReturnResponse


class ImportResponse(CamelModel):
    id: UUID
    file_name: str
    confirmed_at: datetime
    row_count: int = Field(description="The rows that are still there, in any business.")
    sorted_count: int
    first_booking_date: date
    last_booking_date: date


class ImportList(RootModel[list[ImportResponse]]):
    pass


class UndoneImportResponse(CamelModel):
    removed_count: int
    kept_count: int = Field(description="The rows that another imported file holds too.")
    tax_return: TaxReturnResponse
