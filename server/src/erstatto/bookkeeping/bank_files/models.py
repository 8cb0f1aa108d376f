from dataclasses import dataclass, field
from datetime import date
from typing import Annotated, Literal, NamedTuple, Self

from pydantic import Field, model_validator

from erstatto.tax.camel_model import CamelModel

EURO = "EUR"
# A file may span several years, so it may hold more rows than one return.
MAX_FILE_ROW_COUNT = 200_000
MAX_COLUMN_COUNT = 200

SkipReason = Literal[
    "pending",
    "cancelled",
    "hold",
    "otherCurrency",
    "balance",
    "noDate",
    "noAmount",
    # These depend on the return that the file is imported into.
    "otherYear",
    "aroundNewYear",
    "duplicate",
    "similar",
]
DateOrder = Literal["dayFirst", "monthFirst"]
ColumnIndex = Annotated[int, Field(strict=True, ge=0, lt=MAX_COLUMN_COUNT)]


class Cell(NamedTuple):
    line_number: int
    text: str


@dataclass(frozen=True, slots=True)
class BookedRow:
    """amount_cents and fee_cents are signed, and their sum is the change of the balance."""

    line_number: int
    booking_date: date
    amount_cents: int
    counterparty: str
    purpose: str
    fee_cents: int = 0


@dataclass(frozen=True, slots=True)
class SkippedRow:
    line_number: int
    reason: SkipReason
    text: str
    booking_date: date | None = None
    amount_cents: int | None = None
    currency: str = EURO


@dataclass
class BankFile:
    """layout_name is None for a file that was read by general column names or by a mapping."""

    layout_name: str | None
    booked_rows: list[BookedRow] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)

    def add_row(self, row: BookedRow | SkippedRow) -> None:
        if isinstance(row, BookedRow):
            self.booked_rows.append(row)
        else:
            self.skipped_rows.append(row)


class ColumnSuggestion(CamelModel):
    """Which column of a CSV file holds what, by index from 0."""

    date_column: ColumnIndex | None = None
    amount_column: ColumnIndex | None = None
    debit_column: ColumnIndex | None = Field(None, description="Read in rows without a value in amountColumn.")
    credit_column: ColumnIndex | None = Field(None, description="Read in rows without a value in amountColumn.")
    fee_column: ColumnIndex | None = Field(None, description="Fees that the amount does not include.")
    counterparty_column: ColumnIndex | None = None
    purpose_column: ColumnIndex | None = None
    date_order: DateOrder | None = Field(None, description="For dates such as 03/04/2026.")
    is_sign_inverted: bool = Field(False, description="Spending is positive, as on some credit card statements.")


class ColumnMapping(ColumnSuggestion):
    date_column: ColumnIndex

    @model_validator(mode="after")
    def require_amount_column(self) -> Self:
        if self.amount_column is None and self.debit_column is None and self.credit_column is None:
            raise ValueError("one of amountColumn, debitColumn and creditColumn is required")
        return self


class ColumnDescription(CamelModel):
    name: str = Field(description="Empty in a file without a header.")
    samples: list[str]


class TableDescription(CamelModel):
    """What the user needs to map the columns of a CSV file."""

    columns: list[ColumnDescription]
    suggestion: ColumnSuggestion
