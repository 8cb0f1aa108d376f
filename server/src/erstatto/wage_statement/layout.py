"""Reads one page: its header and the lines that are printed on it."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from statistics import quantiles

from erstatto.wage_statement.alignment import Entry, align_rows, is_additional_line
from erstatto.wage_statement.amounts import parse_amount_cents
from erstatto.wage_statement.consensus import find_amount_consensuses
from erstatto.wage_statement.form import AMOUNT_KEYS, TAX_OFFICE_KEY
from erstatto.wage_statement.header import Header, read_header
from erstatto.wage_statement.models import EMPTY, UNREADABLE, RecognizedLine
from erstatto.wage_statement.tables import Cell, Row, find_tables
from erstatto.wage_statement.words import Page, join_words

# A distance between rows above this multiple of the usual one may hide a row, for example under glare.
MAX_ROW_DISTANCE_RATIO = 1.6


@dataclass(frozen=True)
class PrintedLine:
    """The flags describe the space between the previous printed line and this one."""

    key: str
    value: RecognizedLine
    follows_stray_amount: bool
    follows_gap: bool


@dataclass(frozen=True)
class TableContent:
    header: Header
    lines: list[PrintedLine]
    ends_with_stray_amount: bool


def list_cells(entry: Entry) -> list[Cell]:
    return [cell for row in entry.rows for cell in row.cells]


def has_amount(cell: Cell) -> bool:
    return parse_amount_cents(join_words(cell.words)) is not None


def owns_cell(entry: Entry, cell: Cell) -> bool:
    """False if the cell stands between this entry and another one."""
    return list_cells(entry).count(cell) == cell.row_count


def is_misaligned(entries: Sequence[Entry]) -> bool:
    """True if an amount stands between two lines or on one that takes none. Others may then be a whole row off."""
    return any(
        not owns_cell(entry, cell) or entry.line.key == "2"
        for entry in entries
        if entry.line and (entry.line.key in AMOUNT_KEYS or entry.line.key == "2")
        for cell in list_cells(entry)
        if has_amount(cell)
    )


def read_values(page: Page, entries: Sequence[Entry]) -> list[RecognizedLine]:
    """Return one value per entry. Only a single cell that clearly belongs to the entry can be read."""
    # Without one legible amount, the position of the amount column is unknown.
    has_amount_column = any(has_amount(cell) for entry in entries for cell in list_cells(entry))
    if not page.is_exact and (not has_amount_column or is_misaligned(entries)):
        return [UNREADABLE] * len(entries)
    cell_by_index = {
        index: cells[0]
        for index, entry in enumerate(entries)
        if entry.line and entry.line.key in AMOUNT_KEYS
        if (cells := list_cells(entry)) and cells == [cells[0]] * cells[0].row_count
    }
    values = [UNREADABLE if list_cells(entry) else EMPTY for entry in entries]
    transcriptions = page.transcribe([cell.words for cell in cell_by_index.values()], is_numeric=True)
    for index, amount_cents in zip(cell_by_index, find_amount_consensuses(transcriptions), strict=True):
        if amount_cents is not None:
            values[index] = RecognizedLine(status="read", amount_cents=amount_cents)
    is_blurred = bool(cell_by_index) and all(value.status != "read" for value in values)
    return [UNREADABLE] * len(entries) if is_blurred and not page.is_exact else values


def has_stray_amount(entry: Entry, counts_illegible: bool) -> bool:
    """True if an entry that is no known line has an amount, which may then belong to a line nearby."""
    return any(counts_illegible or has_amount(cell) for cell in list_cells(entry)) and not any(
        map(is_additional_line, entry.rows)
    )


def find_rows_after_gaps(rows: Sequence[Row]) -> list[Row]:
    distances = [lower.center_y - upper.center_y for upper, lower in pairwise(rows)]
    if len(distances) < 2:
        return list(rows)
    limit = MAX_ROW_DISTANCE_RATIO * quantiles(distances, n=3)[1]
    return [rows[0], *(row for row, distance in zip(rows[1:], distances, strict=True) if distance > limit)]


def read_table(page: Page, entries: Sequence[Entry]) -> tuple[list[PrintedLine], bool]:
    """Return the printed lines, and whether a stray amount follows the last one."""
    rows_after_gaps = find_rows_after_gaps([row for entry in entries for row in entry.rows])
    lines: list[PrintedLine] = []
    follows_stray_amount = follows_gap = False
    for entry, value in zip(entries, read_values(page, entries), strict=True):
        follows_gap |= entry.rows[0] in rows_after_gaps
        if entry.line is None:
            follows_stray_amount |= has_stray_amount(entry, counts_illegible=bool(lines) and not page.is_exact)
            continue
        # The tax office stands apart from the table in many layouts.
        follows_gap = (follows_gap and entry.line.key != TAX_OFFICE_KEY) or not lines
        lines.append(PrintedLine(entry.line.key, value, follows_stray_amount, follows_gap))
        follows_stray_amount = follows_gap = False
    return lines, follows_stray_amount


def read_page(page: Page) -> list[TableContent]:
    """Return the content of each table on the page. Most pages have one or none."""
    tables = [align_rows(rows, page.is_exact) for rows in find_tables(page.words, page.is_exact)]
    if not tables:
        return []
    table_words = {
        word
        for entries in tables
        for entry in entries
        if entry.line and entry.line.key != TAX_OFFICE_KEY
        for row in entry.rows
        for word in row.words + [word for cell in row.cells for word in cell.words]
    }
    header = read_header(page, table_words)
    return [TableContent(header, *read_table(page, entries)) for entries in tables]
