"""The signed amount, the fee and the currency of each row of a table."""

import re
from typing import NamedTuple

from erstatto.bookkeeping.bank_files.amounts import CURRENCIES_BY_SYMBOL, Amount, find_currency, parse_amounts
from erstatto.bookkeeping.bank_files.errors import BankFileError
from erstatto.bookkeeping.bank_files.models import EURO, MAX_COLUMN_COUNT, Cell
from erstatto.bookkeeping.bank_files.tables import Record, Table
from erstatto.bookkeeping.bank_files.texts import create_label_key
from erstatto.bookkeeping.bank_files.vocabulary import AMOUNT_ROLES, CREDIT_MARKS, DEBIT_MARKS, ColumnRole

DIRECTION_MARKS = DEBIT_MARKS | CREDIT_MARKS


class RowAmount(NamedTuple):
    cents: int
    fee_cents: int
    currency: str


def read_column(table: Table, records: list[Record], role: ColumnRole) -> list[Amount | None]:
    if not table.columns[role]:
        return [None] * len(records)
    cells = [Cell(record.line_number, table.get_preferred_text(record, role)) for record in records]
    amounts = parse_amounts(cell for cell in cells if cell.text)
    return [amounts.get(cell.text) for cell in cells]


def get_cents(amount: Amount | None) -> int:
    return amount.cents if amount else 0


def detect_cost_factor(amounts: list[Amount | None]) -> int:
    """Banks write a column of costs with or without the minus sign. The rarer sign marks a reversal."""
    signs = [1 if amount.cents > 0 else -1 for amount in amounts if amount and amount.cents]
    return -1 if sum(signs) > 0 else 1


def read_amounts(table: Table, records: list[Record]) -> list[Amount]:
    """A row without a value in the amount column takes its credit less its debit."""
    amounts, debits, credit_amounts = (read_column(table, records, role) for role in AMOUNT_ROLES)
    debit_factor = detect_cost_factor(debits)
    row_amounts = []
    for amount, debit, credit in zip(amounts, debits, credit_amounts, strict=True):
        split_amount = debit or credit
        # Some banks leave the sign to the debit column and repeat the amount without it.
        if split_amount and (amount is None or abs(amount.cents) in (abs(get_cents(debit)), get_cents(credit))):
            amount = split_amount._replace(cents=get_cents(credit) + debit_factor * get_cents(debit))
        row_amounts.append(amount or Amount(0))
    return row_amounts


def find_direction_column(records: list[Record]) -> int | None:
    """Return the column that marks every row as debit or credit. It may have no name."""
    for index in range(min(len(records[0].cells), MAX_COLUMN_COUNT)):
        if all(create_label_key(record.get_text(index)) in DIRECTION_MARKS for record in records):
            return index
    return None


def apply_signs(table: Table, records: list[Record], cents: list[int], is_mapped: bool) -> list[int]:
    if table.layout.sign == "inverted":
        return [-value for value in cents]
    may_be_unsigned = table.layout.sign == "unsigned" or table.layout.name is None
    if not may_be_unsigned or min(cents) < 0 or not table.columns["amount"]:
        return cents
    if (index := find_direction_column(records)) is not None:
        marks = (create_label_key(record.get_text(index)) for record in records)
        return [-value if mark in DEBIT_MARKS else value for value, mark in zip(cents, marks, strict=True)]
    if not is_mapped:
        raise BankFileError("bankSignsUnclear", "no amount is negative and no column marks debits: map the columns")
    return cents


def read_fees(table: Table, records: list[Record], is_mapped: bool) -> list[int]:
    fees = read_column(table, records, "fee")
    if table.layout.fee_factor is None and not is_mapped and any(map(get_cents, fees)):
        raise BankFileError("bankFeesUnclear", "the amounts may or may not include the fee column: map the columns")
    factor = table.layout.fee_factor or detect_cost_factor(fees)
    return [factor * get_cents(fee) for fee in fees]


def get_cents_divisor(table: Table, records: list[Record], amounts: list[Amount], is_mapped: bool) -> int:
    if not table.layout.is_in_cents:
        return 1
    pairs = zip(records, amounts, strict=True)
    record = next((record for record, amount in pairs if amount.decimal_separator), None)
    if record and not is_mapped:
        cell = Cell(record.line_number, table.get_amount_text(record))
        raise BankFileError("bankAmountAmbiguous", "this layout has whole cents: map the columns for euros", *cell)
    return 1 if record else 100


def find_header_currency(table: Table) -> str | None:
    indexes = [index for role in AMOUNT_ROLES for index in table.columns[role][:1] if index < len(table.header)]
    return find_currency(" ".join(table.header[index] for index in indexes))


def read_currency(table: Table, record: Record, amount: Amount) -> str:
    text = table.get_preferred_text(record, "currency")
    if not text:
        return amount.currency or EURO
    currency = EURO if text.lower() == "euro" else CURRENCIES_BY_SYMBOL.get(text, text.upper())
    if not re.fullmatch("[A-Z]{3}", currency) or amount.currency not in (None, currency):
        raise BankFileError("bankCurrencyInvalid", "not the currency of the amount", record.line_number, text)
    return currency


def read_row_amounts(table: Table, records: list[Record], is_mapped: bool) -> list[RowAmount]:
    """Without is_mapped, raise BankFileError for whatever only the user can decide."""
    if not records:
        return []
    amounts = read_amounts(table, records)
    divisor = get_cents_divisor(table, records, amounts, is_mapped)
    cents = apply_signs(table, records, [amount.cents // divisor for amount in amounts], is_mapped)
    fees = read_fees(table, records, is_mapped)
    # Beside "Amount (EUR)", a currency column names the currency of the purchase.
    header_currency = find_header_currency(table)
    currencies = [
        (amount.currency or header_currency) if header_currency else read_currency(table, record, amount)
        for record, amount in zip(records, amounts, strict=True)
    ]
    return list(map(RowAmount, cents, fees, currencies))
