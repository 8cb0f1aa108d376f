from datetime import date
from typing import Annotated, Literal, NamedTuple, Self
from uuid import UUID

from pydantic import AfterValidator, Field, PlainValidator, RootModel, StringConstraints, model_validator

from erstatto.bookkeeping.bank_files.texts import MAX_COUNTERPARTY_LENGTH, MAX_PURPOSE_LENGTH, normalize_spacing
from erstatto.bookkeeping.categories import CATEGORIES, Category, VatTreatment
from erstatto.models.transactions import GiftRecipientCount
from erstatto.schemas.tax_returns import TaxReturnResponse
from erstatto.tax.answers.value_types import SignedCents
from erstatto.tax.camel_model import CamelModel

MAX_PAGE_SIZE = 1000
MAX_SEARCH_LENGTH = 100
MAX_SELECTED_ID_COUNT = 10_000

BusinessId = Annotated[str, StringConstraints(max_length=64)]
CounterpartyKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{0,64}$")]
Name = Annotated[str, StringConstraints(max_length=MAX_COUNTERPARTY_LENGTH), AfterValidator(normalize_spacing)]
Purpose = Annotated[str, StringConstraints(max_length=MAX_PURPOSE_LENGTH), AfterValidator(normalize_spacing)]


class Sorting(CamelModel):
    category: Category
    vat_treatment: VatTreatment
    business_share_percent: Annotated[int, Field(strict=True, ge=1, le=100)] = 100

    @model_validator(mode="after")
    def check_vat_treatment(self) -> Self:
        if self.vat_treatment not in (treatments := CATEGORIES[self.category].vat_treatments):
            raise ValueError(f"vatTreatment={self.vat_treatment} is not one of {treatments}")
        return self


class TransactionFields(CamelModel):
    business_id: BusinessId
    booking_date: date
    counterparty: Name = ""
    purpose: Purpose = ""
    gross_cents: SignedCents = Field(description="Including VAT. Positive is money received.")
    sorting: Sorting | None = Field(None, description="Null while the row is unsorted and counts for nothing.")
    is_for_adjacent_year: bool = Field(False, description="The ten-day rule. Ignored on other days.")
    receipt_id: UUID | None = None
    gift_recipient: Name = ""
    gift_recipient_count: GiftRecipientCount = 1


class CreateTransactionRequest(TransactionFields):
    id: UUID | None = Field(None, description="Made by the client, so that a repeated request adds the row once.")


class TransactionResponse(CamelModel):
    id: UUID
    business_id: str
    booking_date: date
    counterparty: str
    purpose: str
    gross_cents: int
    included_vat_cents: int = Field(description="The VAT in grossCents, with its sign and before the business share.")
    sorting: Sorting | None
    is_for_adjacent_year: bool
    receipt_id: UUID | None
    gift_recipient: str
    gift_recipient_count: int
    is_imported: bool


class SavedTransactionResponse(CamelModel):
    transaction: TransactionResponse
    tax_return: TaxReturnResponse


class TransactionCursor(NamedTuple):
    booking_date: date
    id: UUID

    def __str__(self) -> str:
        return f"{self.booking_date}_{self.id}"


def parse_cursor(text: str) -> TransactionCursor:
    date_text, _, id_text = text.partition("_")
    return TransactionCursor(date.fromisoformat(date_text), UUID(id_text))


class TransactionQuery(CamelModel):
    search: Annotated[str, StringConstraints(max_length=MAX_SEARCH_LENGTH)] = Field(
        "", description="Words that the counterparty or the purpose must all contain, or an amount."
    )
    category: Literal[Category, "unsorted"] | None = None
    is_credit: bool | None = None
    lacks_receipt: bool = Field(False, description="Only revenue and expenses without a receipt.")
    counterparty_key: CounterpartyKey | None = None
    cursor: Annotated[TransactionCursor, PlainValidator(parse_cursor, json_schema_input_type=str)] | None = Field(
        None, description="The nextCursor of the previous page."
    )
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 100


class TransactionPageResponse(CamelModel):
    items: list[TransactionResponse]
    next_cursor: str | None


class TransactionCounts(CamelModel):
    business_id: str
    total_count: int
    unsorted_count: int


class TransactionCountList(RootModel[list[TransactionCounts]]):
    pass


class CounterpartyGroup(CamelModel):
    """The unsorted payments to one counterparty, or those from it."""

    counterparty_key: str
    is_credit: bool
    counterparty: str
    latest_purpose: str
    row_count: int
    sum_cents: int
    first_booking_date: date
    last_booking_date: date
    suggestion: Sorting | None


class CounterpartyQuery(CamelModel):
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = Field(
        40, description="The groups to return after the first 40 that have a suggestion."
    )


class CounterpartyPageResponse(CamelModel):
    groups: list[CounterpartyGroup] = Field(description="Those with a suggestion first, then the largest.")
    group_count: int = Field(description="Including the groups beyond this page.")


class GroupSelection(CamelModel):
    counterparty_key: CounterpartyKey
    is_credit: bool


class SortGroupRequest(CamelModel):
    group: GroupSelection
    sorting: Sorting
    is_remembered: bool = Field(True, description="Suggest sorting for this counterparty from now on.")
    target_business_id: BusinessId | None = Field(None, description="Moves the rows to another business.")


class ConfirmSuggestionsRequest(CamelModel):
    groups: Annotated[list[GroupSelection], Field(max_length=MAX_PAGE_SIZE)]


class UnsortRequest(CamelModel):
    transaction_ids: Annotated[list[UUID], Field(max_length=MAX_SELECTED_ID_COUNT)]
    forgotten_group: GroupSelection | None = Field(None, description="Its remembered choice is deleted.")


class SortingResponse(CamelModel):
    row_count: int
    transaction_ids: list[UUID] | None = Field(description="For undoing. Null above the limit of that request.")
    tax_return: TaxReturnResponse
