"""CSV as a German spreadsheet reads it: UTF-8 with a byte order mark, semicolons and decimal commas."""

import csv
import re
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from io import StringIO

from erstatto.bookkeeping.bank_files.dates import MONTHS_BY_NAME

CellValue = str | int | date | Decimal | None

FORMULA_STARTS = tuple("=+-@\t\r\uff1d\uff0b\uff0d\uff20")
# A text with no words but these could turn into a number, a date or a truth value: 0123, 1E5, März 2026.
CONVERTIBLE_WORDS = frozenset({*MONTHS_BY_NAME, "e", "eur", "am", "pm", "wahr", "falsch", "true", "false"})
WORD_PATTERN = re.compile(r"[^\W\d_]+")


def escape_text(text: str) -> str:
    is_convertible = CONVERTIBLE_WORDS.issuperset(WORD_PATTERN.findall(text.lower()))
    return f"'{text}" if text and (is_convertible or text.startswith(FORMULA_STARTS)) else text


def format_cell(value: CellValue) -> str:
    if isinstance(value, str):
        return escape_text(value)
    if isinstance(value, date):
        return f"{value:%d.%m.%Y}"
    return "" if value is None else str(value).replace(".", ",")


def convert_to_euros(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def write_csv(rows: Iterable[Iterable[CellValue]]) -> bytes:
    output = StringIO()
    # Quoted throughout, so that a spreadsheet that splits at commas cannot start a cell within a text.
    csv.writer(output, delimiter=";", quoting=csv.QUOTE_ALL).writerows(map(format_cell, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")
