"""Finds the delimiter and the tables of a CSV file. A file has several tables if it lists several accounts."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from io import StringIO
from itertools import islice
from typing import NamedTuple

from erstatto.bookkeeping.bank_files.amounts import parse_amount
from erstatto.bookkeeping.bank_files.dates import is_date
from erstatto.bookkeeping.bank_files.errors import BankFileError, check_file_limit
from erstatto.bookkeeping.bank_files.layouts import GENERAL_LAYOUT, Columns, Layout, find_headerless_layout, find_layout
from erstatto.bookkeeping.bank_files.models import MAX_COLUMN_COUNT, MAX_FILE_ROW_COUNT
from erstatto.bookkeeping.bank_files.texts import clean_text, create_label_key
from erstatto.bookkeeping.bank_files.vocabulary import AMOUNT_ROLES, ColumnRole

DELIMITERS = ";,\t|"
SAMPLE_CHARACTER_COUNT = 50_000
SAMPLE_RECORD_COUNT = 100
MAX_LINE_COUNT = 1_000_000
MAX_CELL_COUNT = 3_000_000
# A spreadsheet may pad each row to its full width.
MAX_ROW_CELL_COUNT = 16_384
MAX_TABLE_COUNT = 1000
# No header holds a date or an amount, so most rows skip the comparison with the layouts.
DATA_PATTERN = re.compile(r"\d[-./,]\d")


class Record(NamedTuple):
    line_number: int
    cells: list[str]

    def get_text(self, index: int) -> str:
        return clean_text(self.cells[index]) if index < len(self.cells) else ""

    def join_cells(self) -> str:
        return clean_text(" ".join(self.cells))


@dataclass
class Table:
    header: list[str]
    delimiter: str
    layout: Layout
    columns: Columns
    is_recognized: bool
    records: list[Record] = field(default_factory=list)
    # False if the file ends within the last record's line.
    is_terminated: bool = True

    def get_preferred_text(self, record: Record, role: ColumnRole) -> str:
        """For a role that only one column may fill, such as the date."""
        indexes = self.columns.get(role)
        return record.get_text(indexes[0]) if indexes else ""

    def get_amount_text(self, record: Record) -> str:
        return next(filter(None, (self.get_preferred_text(record, role) for role in AMOUNT_ROLES)), "")

    def get_first_text(self, record: Record, role: ColumnRole) -> str:
        return next(filter(None, map(record.get_text, self.columns.get(role, ()))), "")


def read_records(text: str, delimiter: str) -> Iterator[Record]:
    """Empty rows are left out."""
    reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    line_number = 1
    try:
        for cells in reader:
            # A spreadsheet that expects another delimiter saves each row as one quoted cell.
            if len(cells) == 1 and delimiter in cells[0] and reader.line_num == line_number:
                cells = next(csv.reader(cells, delimiter=delimiter))
            if len(cells) > MAX_ROW_CELL_COUNT:
                cause = f"the row exceeds MAX_ROW_CELL_COUNT={MAX_ROW_CELL_COUNT}"
                raise BankFileError("bankRowMalformed", cause, line_number)
            if any(map(str.strip, cells)):
                yield Record(line_number, cells)
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise BankFileError("bankRowMalformed", str(error), line_number) from error


def match_header(record: Record) -> tuple[Layout, Columns] | None:
    if not 3 <= len(record.cells) <= MAX_COLUMN_COUNT or any(map(DATA_PATTERN.search, record.cells)):
        return None
    return find_layout(record.cells)


def has_date_and_amount(record: Record) -> bool:
    texts = [clean_text(cell) for cell in record.cells[:MAX_COLUMN_COUNT]]
    return any(map(is_date, texts)) and any(parse_amount(text) and not is_date(text) for text in texts)


def rate_delimiter(sample: str, delimiter: str) -> tuple[bool, int]:
    records = list(islice(read_records(sample, delimiter), SAMPLE_RECORD_COUNT))
    return any(map(match_header, records)), sum(map(has_date_and_amount, records))


def create_no_export_error() -> BankFileError:
    return BankFileError("notABankExport", "the file is not a bank export: no row has a date and an amount")


def check_title_rows(table: Table, records: list[Record]) -> None:
    """Sorting in a spreadsheet can move the header below its rows, which must not pass for a title."""
    for record in records:
        if is_date(table.get_preferred_text(record, "date")) and parse_amount(table.get_amount_text(record)):
            raise BankFileError(
                "bankRowMalformed", "the row is above the header", record.line_number, record.join_cells()
            )


def create_fallback_table(records: list[Record], delimiter: str) -> Table:
    """The table starts at the first dated row of the usual width, below its header if it has one."""
    indexes = [index for index, record in enumerate(records[:SAMPLE_RECORD_COUNT]) if has_date_and_amount(record)]
    if not indexes:
        raise create_no_export_error()
    usual_width = sorted(len(records[index].cells) for index in indexes)[len(indexes) // 2]
    start_index = next(index for index in indexes if len(records[index].cells) >= usual_width - 1)
    header = records[start_index - 1].cells if start_index else []
    if len(header) < usual_width - 1 or any(map(DATA_PATTERN.search, header)):
        header = []
    layout = find_headerless_layout(records[start_index].cells) or GENERAL_LAYOUT
    header = list(layout.implied_header) or header
    columns = layout.find_columns([create_label_key(name) for name in header[:MAX_COLUMN_COUNT]])
    return Table(header, delimiter, layout, columns, layout is not GENERAL_LAYOUT, records[start_index:])


def read_tables(text: str) -> list[Table]:
    """Return the tables under recognized headers, or else the one table that the rows themselves suggest."""
    ratings = {delimiter: rate_delimiter(text[:SAMPLE_CHARACTER_COUNT], delimiter) for delimiter in DELIMITERS}
    delimiter = max(ratings, key=ratings.__getitem__)
    if not any(ratings[delimiter]):
        raise create_no_export_error()
    check_file_limit(text.count("\n") + text.count("\r") - text.count("\r\n"), "MAX_LINE_COUNT", MAX_LINE_COUNT)
    check_file_limit(text.count(delimiter), "MAX_CELL_COUNT", MAX_CELL_COUNT)
    records = list(islice(read_records(text, delimiter), MAX_FILE_ROW_COUNT + 1))
    check_file_limit(len(records), "MAX_FILE_ROW_COUNT", MAX_FILE_ROW_COUNT)

    tables: list[Table] = []
    title_records: list[Record] = []
    for record in records:
        if match := match_header(record):
            tables.append(Table(record.cells, delimiter, *match, is_recognized=True))
            check_file_limit(len(tables), "MAX_TABLE_COUNT", MAX_TABLE_COUNT)
        else:
            (tables[-1].records if tables else title_records).append(record)
    if tables:
        check_title_rows(tables[0], title_records)
    else:
        tables = [create_fallback_table(records, delimiter)]
    tables[-1].is_terminated = text.endswith(("\n", "\r"))
    return tables
