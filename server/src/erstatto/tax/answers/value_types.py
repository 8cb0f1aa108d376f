"""The value types of the answers, with their limits."""

from typing import Annotated, TypeVar

from pydantic import Field, StringConstraints

MAX_AMOUNT_CENTS = 10_000_000_00
MAX_ITEM_COUNT = 200
MAX_DAY_COUNT = 366

Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
SignedCents = Annotated[int, Field(strict=True, ge=-MAX_AMOUNT_CENTS, le=MAX_AMOUNT_CENTS)]
DayCount = Annotated[int, Field(strict=True, ge=0, le=MAX_DAY_COUNT)]
MonthCount = Annotated[int, Field(strict=True, ge=1, le=12)]
Month = Annotated[int, Field(strict=True, ge=1, le=12)]
PersonCount = Annotated[int, Field(strict=True, ge=0, le=20)]
Percent = Annotated[int, Field(strict=True, ge=0, le=100)]
DistanceKm = Annotated[int, Field(strict=True, ge=0, le=1000)]
Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=12)]
PostalCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{5}$")]
TaxNumber = Annotated[str, StringConstraints(pattern=r"^([0-9]{10,11}|[0-9]{13})$")]
ItemId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9_-]{0,39}$")]

ItemT = TypeVar("ItemT")
Items = Annotated[dict[ItemId, ItemT], Field(max_length=MAX_ITEM_COUNT)]
Options = Annotated[list[ItemT], Field(max_length=MAX_ITEM_COUNT)]
