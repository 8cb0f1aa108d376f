"""Dates as banks and spreadsheets write them. Whether 03/04/2026 is in March is decided over a whole file."""

import re
from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from babel.dates import get_month_names

from erstatto.bookkeeping.bank_files.errors import BankFileError
from erstatto.bookkeeping.bank_files.models import Cell, DateOrder

BOOKING_TIME_ZONE = ZoneInfo("Europe/Berlin")
SPREADSHEET_EPOCH = date(1899, 12, 30)
MIN_YEAR, MAX_YEAR = 1990, 2099

MONTHS_BY_NAME = {"mrz": 3, "mär": 3, "sept": 9} | {
    spelling: month
    for locale in ("de", "en")
    for month, name in get_month_names("wide", locale=locale).items()
    for spelling in (name.lower(), name.lower()[:3])
}

YEAR = r"(?P<year>\d{4}|\d\d)"
# comdirect appends "Neu" to the date of a row that the customer has not seen yet.
TIME = (
    r"(?:(?:T|,? )(?P<hour>\d\d?):(?P<minute>\d\d)(?::\d\d(?:[.,]\d+)?)?(?: ?(?P<half>[ap]m))?)?"
    r" ?(?P<offset>z|utc|[-+]\d\d:?\d\d)?(?: neu)?"
)
SLASH_PATTERN = re.compile(rf"(?P<day>\d\d?)/(?P<month>\d\d?)/{YEAR}{TIME}", re.IGNORECASE | re.ASCII)
DATE_PATTERNS = [
    re.compile(pattern + TIME, re.IGNORECASE | re.ASCII)
    for pattern in (
        rf"(?P<day>\d\d?)\. ?(?P<month>\d\d?)\. ?{YEAR}",
        r"(?P<year>\d{4})[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)",
        r"(?P<day>\d\d?)-(?P<month>\d\d?)-(?P<year>\d{4})",
        r"(?P<year>20\d\d)(?P<month>\d\d)(?P<day>\d\d)",
        rf"(?P<day>\d\d?)\.?[- ]?(?P<month>[a-zäÄ]{{3,9}})\.?[- ]{YEAR}",
        r"(?P<month>[a-z]{3,9})\.? (?P<day>\d\d?),? (?P<year>\d{4})",
    )
]
SERIAL_PATTERN = re.compile(r"(?P<day_count>[45]\d{4})(?:[.,]\d+)?", re.ASCII)


def convert_to_booking_date(day: date, match: re.Match[str], is_utc: bool) -> date:
    """A payment at 23:30 UTC on 31 December belongs to the next year in Germany."""
    offset = (match["offset"] or "").lower()
    if not match["hour"] or not (offset or is_utc):
        return day
    hour = int(match["hour"])
    if match["half"]:
        hour = hour % 12 + (12 if match["half"].lower() == "pm" else 0)
    time_zone = UTC if offset in ("", "z", "utc") else datetime.strptime(offset, "%z").tzinfo
    return (
        datetime.combine(day, time(hour, int(match["minute"]), tzinfo=time_zone)).astimezone(BOOKING_TIME_ZONE).date()
    )


def parse_date(text: str, date_order: DateOrder = "dayFirst", is_utc: bool = False) -> date | None:
    match = next(filter(None, (pattern.fullmatch(text) for pattern in (*DATE_PATTERNS, SLASH_PATTERN))), None)
    if match is None:
        return None
    year = int(match["year"]) + (2000 if len(match["year"]) == 2 else 0)
    month = int(match["month"]) if match["month"].isdigit() else MONTHS_BY_NAME.get(match["month"].lower(), 0)
    day = int(match["day"])
    if match.re is SLASH_PATTERN and date_order == "monthFirst":
        day, month = month, day
    try:
        return convert_to_booking_date(date(year, month, day), match, is_utc) if MIN_YEAR <= year <= MAX_YEAR else None
    except ValueError:
        return None


def parse_serial_date(text: str) -> date | None:
    """A spreadsheet writes the number of the day if the column has lost its date format."""
    match = SERIAL_PATTERN.fullmatch(text)
    return SPREADSHEET_EPOCH + timedelta(days=int(match["day_count"])) if match else None


def is_date(text: str) -> bool:
    return bool(parse_date(text) or parse_date(text, "monthFirst"))


def detect_date_order(cells: Sequence[Cell]) -> DateOrder:
    """Raise BankFileError if the dates with slashes can be read both ways, and differently."""
    ambiguous_cell = None
    for cell in cells:
        if match := SLASH_PATTERN.fullmatch(cell.text):
            first, second = int(match["day"]), int(match["month"])
            if max(first, second) > 12:
                return "dayFirst" if first > 12 else "monthFirst"
            if first != second:
                ambiguous_cell = ambiguous_cell or cell
    if ambiguous_cell:
        raise BankFileError("bankDateAmbiguous", "day and month can be swapped: set dateOrder", *ambiguous_cell)
    return "dayFirst"


def parse_dates(cells: Sequence[Cell], date_order: DateOrder, is_utc: bool = False) -> dict[str, date]:
    """Return the dates by their text."""
    dates: dict[str, date] = {}
    for cell in cells:
        if cell.text not in dates:
            parsed_date = parse_date(cell.text, date_order, is_utc) or parse_serial_date(cell.text)
            if parsed_date is None:
                raise BankFileError("bankDateInvalid", "not a date", *cell)
            dates[cell.text] = parsed_date
    return dates
