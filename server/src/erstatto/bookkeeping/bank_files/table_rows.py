"""Turns each record of a table into a booked row, or into a skipped row with its reason."""

import re
from collections import Counter
from collections.abc import Iterator

from erstatto.bookkeeping.bank_files.amounts import check_amount_limit, parse_amount
from erstatto.bookkeeping.bank_files.dates import detect_date_order, is_date, parse_date, parse_dates
from erstatto.bookkeeping.bank_files.errors import BankFileError
from erstatto.bookkeeping.bank_files.models import EURO, BookedRow, Cell, ColumnMapping, SkippedRow, SkipReason
from erstatto.bookkeeping.bank_files.table_amounts import read_row_amounts
from erstatto.bookkeeping.bank_files.tables import Record, Table
from erstatto.bookkeeping.bank_files.texts import create_label_key, extract_counterparty
from erstatto.bookkeeping.bank_files.vocabulary import (
    AMOUNT_ROLES,
    BALANCE_LABELS,
    BOOKED_STATUSES,
    PENDING_STATUSES,
    SKIP_REASONS_BY_STATUS,
    ColumnRole,
)

SUMMARY_PATTERN = re.compile(r"saldo|kontostand|summe|gesamt|balance|total", re.IGNORECASE)
CENTS_PATTERN = re.compile(r"[.,]\d\d(?!\d)")
DIGIT_PATTERN = re.compile(r"\d")


def read_texts(table: Table, record: Record, is_credit: bool) -> tuple[str, str]:
    """Return the counterparty and the purpose."""
    # A file without a payer column puts the counterparty under payee in both directions.
    party_role: ColumnRole = "payer" if is_credit and table.columns["payer"] else "payee"
    counterparty = table.get_first_text(record, "counterparty") or table.get_first_text(record, party_role)
    purpose = table.get_first_text(record, "purpose")
    if table.layout.text_pattern and (match := table.layout.text_pattern.fullmatch(purpose)):
        counterparty, purpose = match["counterparty"] or counterparty, match["purpose"] or ""
    purpose = purpose or table.get_first_text(record, "booking_type")
    return counterparty or extract_counterparty(purpose), purpose


def find_rule_reason(table: Table, record: Record, amount_text: str) -> SkipReason | None:
    for rule in table.layout.skip_rules:
        if re.fullmatch(rule.pattern, table.get_first_text(record, rule.role), re.IGNORECASE) and not (
            rule.requires_zero_amount and re.search("[1-9]", amount_text)
        ):
            return rule.reason
    return None


def find_status_reason(table: Table, record: Record, date_text: str) -> SkipReason | None:
    # Some banks write the status in place of a date.
    for text in (date_text, table.get_preferred_text(record, "value_date")):
        if text[:1].isalpha() and create_label_key(text) in PENDING_STATUSES:
            return "pending"
    return SKIP_REASONS_BY_STATUS.get(create_label_key(table.get_preferred_text(record, "status")))


def is_balance_row(table: Table, record: Record) -> bool:
    return any(cell.strip().lower() in BALANCE_LABELS for cell in record.cells) and (
        table.get_first_text(record, "counterparty").lower() in ("", *BALANCE_LABELS)
    )


def find_skip_reason(table: Table, record: Record) -> SkipReason | None:
    date_text, amount_text = table.get_preferred_text(record, "date"), table.get_amount_text(record)
    if reason := find_rule_reason(table, record, amount_text) or find_status_reason(table, record, date_text):
        return reason
    if is_balance_row(table, record) or SUMMARY_PATTERN.search(date_text):
        return "balance"
    if date_text.count(table.delimiter) > 1 and DIGIT_PATTERN.search(date_text):
        raise BankFileError("bankRowMalformed", "several cells are quoted as one", record.line_number, date_text)
    if not DIGIT_PATTERN.search(date_text) or not (amount_text or is_date(date_text)):
        return "balance" if SUMMARY_PATTERN.search(record.join_cells()) else "noDate"
    return None if amount_text else "noAmount"


def check_structure(table: Table, records: list[Record]) -> None:
    """A stray delimiter or quote moves values into other columns, or joins rows. Either would change the sum."""
    widths = Counter(len(record.cells) for record in records)
    usual_width = max(widths, key=widths.__getitem__, default=0)
    min_width = min((index + 1 for role in AMOUNT_ROLES for index in table.columns[role][:1]), default=0)
    # The last column of an unsigned layout has no name, so the header may end before it.
    header_width = len(table.header) + (table.layout.sign == "unsigned") if table.header else usual_width
    for record in records:
        cells = record.cells
        is_shifted = len(cells) > max(header_width, usual_width) or any(map(str.strip, cells[header_width:]))
        is_joined = any(
            ("\n" in cell or "\r" in cell) and cell.count(table.delimiter) >= usual_width - 1 for cell in cells
        )
        if is_shifted or is_joined or len(cells) < min_width:
            cause = f"the row has cell_count={len(cells)} and does not fit the {header_width} columns of the table"
            raise BankFileError("bankRowMalformed", cause, record.line_number, record.join_cells())


def check_last_row(table: Table, records: list[Record]) -> None:
    """A file that is cut off within its last row lacks cells or cents that all earlier rows have."""
    if table.is_terminated or len(records) < 3 or records[-1] is not table.records[-1]:
        return
    *earlier_records, record = records
    amount_text = table.get_amount_text(record)
    lacks_cells = all(len(earlier.cells) > len(record.cells) for earlier in earlier_records)
    lacks_cents = (
        amount_text == record.get_text(len(record.cells) - 1)
        and amount_text[-1].isdigit()
        and not CENTS_PATTERN.search(amount_text)
        and all(CENTS_PATTERN.search(table.get_amount_text(earlier)) for earlier in earlier_records)
    )
    if lacks_cells or lacks_cents:
        raise BankFileError("bankRowMalformed", "the file ends within the row", record.line_number, record.join_cells())


def check_statuses(table: Table, records: list[Record]) -> None:
    booked_statuses = BOOKED_STATUSES | table.layout.booked_statuses
    for record in records:
        status = table.get_preferred_text(record, "status")
        if create_label_key(status) not in booked_statuses:
            cause = "the status is unknown: map the columns to count such rows as booked"
            raise BankFileError("bankStatusUnknown", cause, record.line_number, status)


def create_skipped_row(table: Table, record: Record, reason: SkipReason) -> SkippedRow:
    """Only rows that would have been payments show an amount, since the others may hold anything in its column."""
    amount = parse_amount(table.get_preferred_text(record, "amount"))
    if amount is None or reason not in ("pending", "cancelled", "hold"):
        return SkippedRow(record.line_number, reason, record.join_cells())
    date_text = table.get_preferred_text(record, "date")
    return SkippedRow(
        record.line_number,
        reason,
        text=read_texts(table, record, amount.cents > 0)[0],
        booking_date=None if "/" in date_text else parse_date(date_text),
        amount_cents=amount.cents // 100 if table.layout.is_in_cents else amount.cents,
        currency=amount.currency or table.get_preferred_text(record, "currency").upper()[:3] or EURO,
    )


def is_utc_column(table: Table) -> bool:
    return any("utc" in name.lower() for name in table.header[table.columns["date"][0] :][:1])


def read_table_rows(table: Table, mapping: ColumnMapping | None) -> Iterator[BookedRow | SkippedRow]:
    reasons = [find_skip_reason(table, record) for record in table.records]
    pairs = list(zip(table.records, reasons, strict=True))
    check_structure(table, [r for r, reason in pairs if reason is None or (reason == "noAmount" and len(r.cells) > 1)])
    yield from (create_skipped_row(table, record, reason) for record, reason in pairs if reason)

    records = [record for record, reason in pairs if reason is None]
    check_last_row(table, records)
    if mapping is None:
        check_statuses(table, records)
    date_cells = [Cell(record.line_number, table.get_preferred_text(record, "date")) for record in records]
    date_order = (mapping and mapping.date_order) or detect_date_order(date_cells)
    dates = parse_dates(date_cells, date_order, is_utc_column(table))
    amounts = read_row_amounts(table, records, is_mapped=mapping is not None)
    for record, date_cell, amount in zip(records, date_cells, amounts, strict=True):
        line_number, booking_date = record.line_number, dates[date_cell.text]
        counterparty, purpose = read_texts(table, record, amount.cents > 0)
        if amount.currency == EURO:
            amount_cell = Cell(line_number, table.get_amount_text(record))
            check_amount_limit(max(amount.cents, amount.fee_cents, key=abs), amount_cell)
            yield BookedRow(line_number, booking_date, amount.cents, counterparty, purpose, amount.fee_cents)
        else:
            yield SkippedRow(line_number, "otherCurrency", counterparty, booking_date, amount.cents, amount.currency)
