"""Amounts in German and English notation. The decimal separator is decided over a whole file, never guessed."""

import re
from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from babel.numbers import list_currencies

from erstatto.bookkeeping.bank_files.errors import BankFileError
from erstatto.bookkeeping.bank_files.models import Cell
from erstatto.tax.answers.value_types import MAX_AMOUNT_CENTS

CURRENCY_CODES = frozenset(list_currencies())
CURRENCIES_BY_SYMBOL = {"€": "EUR", "$": "USD", "£": "GBP"}
CURRENCY_PATTERN = re.compile(r"[€$£]|(?<![A-Za-z])[A-Za-z]{3}(?![A-Za-z])")
SPELLING_TABLE = str.maketrans({"\u2212": "-", "\u2013": "-", " ": None, "'": None, "\u2019": None})
SIGNED_PATTERN = re.compile(
    r"(?P<prefix>[-+]?)(?P<number>[0-9.,]{1,30})(?P<suffix>[-+SH]?)|\((?P<bracketed>[0-9.,]{1,30})\)"
)
THOUSANDS_PATTERN = re.compile(r"[1-9][0-9]{0,2}(?P<separator>[.,])[0-9]{3}(?:(?P=separator)[0-9]{3})*")
DECIMAL_PATTERN = re.compile(
    r"(?P<whole>[0-9]*|[1-9][0-9]{0,2}(?:(?P<grouping>[.,])[0-9]{3})+)(?!(?P=grouping))"
    r"(?P<separator>[.,])(?P<fraction>[0-9]+)"
)
# Spreadsheets write binary floating-point numbers such as 1128.1199999999999.
MAX_ROUNDING_CENTS = Decimal("0.001")


class Amount(NamedTuple):
    cents: int
    currency: str | None = None
    decimal_separator: str | None = None
    thousands_separator: str | None = None


def find_currency(text: str) -> str | None:
    """Return the currency that a column name or an amount states, as in "Amount (GBP)" and "12,00 €"."""
    codes = (CURRENCIES_BY_SYMBOL.get(token, token.upper()) for token in CURRENCY_PATTERN.findall(text))
    return next((code for code in codes if code in CURRENCY_CODES), None)


def parse_number(number: str) -> Amount | None:
    if number.isdigit():
        return Amount(int(number) * 100)
    if match := THOUSANDS_PATTERN.fullmatch(number):
        return Amount(int(number.replace(match["separator"], "")) * 100, thousands_separator=match["separator"])
    if match := DECIMAL_PATTERN.fullmatch(number):
        cents = Decimal(f"{re.sub('[.,]', '', match['whole'])}.{match['fraction']}") * 100
        if abs(cents - round(cents)) <= MAX_ROUNDING_CENTS:
            return Amount(round(cents), decimal_separator=match["separator"])
    return None


def parse_amount(text: str) -> Amount | None:
    """Return None unless text is an amount. Three digits after the only separator are thousands."""
    currency = find_currency(text)
    match = SIGNED_PATTERN.fullmatch(
        (CURRENCY_PATTERN.sub("", text, 1) if currency else text).translate(SPELLING_TABLE)
    )
    amount = match and parse_number(match["number"] or match["bracketed"])
    if not match or not amount:
        return None
    is_negative = match["bracketed"] or match["prefix"] == "-" or match["suffix"] in ("-", "S")
    return amount._replace(cents=-amount.cents if is_negative else amount.cents, currency=currency)


def parse_amounts(cells: Iterable[Cell]) -> dict[str, Amount]:
    """Return the amounts by their text. Raise BankFileError unless all cells use one notation."""
    amounts: dict[str, Amount] = {}
    decimal_separators: set[str | None] = set()
    thousands_separators: set[str | None] = set()
    for cell in cells:
        if cell.text in amounts:
            continue
        amount = parse_amount(cell.text)
        if amount is None:
            raise BankFileError("bankAmountInvalid", "not an amount in euros and cents", *cell)
        decimal_separators |= {amount.decimal_separator} - {None}
        thousands_separators |= {amount.thousands_separator} - {None}
        if len(decimal_separators) > 1 or len(thousands_separators) > 1 or decimal_separators & thousands_separators:
            raise BankFileError("bankAmountAmbiguous", "earlier amounts use the other decimal separator", *cell)
        amounts[cell.text] = amount
    return amounts


def check_amount_limit(amount_cents: int, cell: Cell) -> None:
    if abs(amount_cents) > MAX_AMOUNT_CENTS:
        raise BankFileError("bankAmountTooLarge", f"the amount exceeds MAX_AMOUNT_CENTS={MAX_AMOUNT_CENTS}", *cell)
