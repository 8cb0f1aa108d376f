"""The result of reading one wage statement (Lohnsteuerbescheinigung)."""

from typing import Literal

from pydantic import ConfigDict

from erstatto.tax.camel_model import CamelModel

TaxClass = Literal["I", "II", "III", "IV", "V", "VI"]
LineStatus = Literal["read", "empty", "unreadable", "implausible"]


class RecognizedLine(CamelModel):
    """amount_cents is set only for the status "read". The status "empty" means that the line has no amount."""

    model_config = ConfigDict(frozen=True)

    status: LineStatus
    amount_cents: int | None = None


EMPTY = RecognizedLine(status="empty")
UNREADABLE = RecognizedLine(status="unreadable")


class RecognizedStatement(CamelModel):
    """lines holds every amount line of that year's form, keyed by its number, such as "3" or "22a"."""

    year: int | None
    employer_name: str | None
    tax_class: TaxClass | None
    lines: dict[str, RecognizedLine]
