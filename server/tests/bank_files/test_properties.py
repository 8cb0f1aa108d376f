"""Generated statements are read exactly. A damaged one is read correctly as far as it goes, or refused by name."""

from contextlib import suppress
from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from erstatto.bookkeeping.bank_files.amounts import parse_amount
from erstatto.bookkeeping.bank_files.dates import MAX_YEAR, MIN_YEAR, parse_date
from erstatto.bookkeeping.bank_files.errors import BankFileError
from erstatto.bookkeeping.bank_files.models import ColumnMapping
from erstatto.bookkeeping.bank_files.reading import describe_columns, read_bank_file
from tests.bank_files.statements import (
    AMOUNTS_CENTS,
    BOOKING_DATES,
    CAMT_VERSIONS,
    CSV_FORMATS,
    DATE_FORMATS,
    ENCODINGS,
    PAYMENT,
    PAYMENTS,
    Payment,
    write_camt,
    write_csv,
)
from tests.oversized_files import create_archive

SETTINGS = settings(derandomize=True, deadline=None, max_examples=100)
COLUMN_INDEXES = st.integers(0, 7)
MAPPINGS = st.fixed_dictionaries(
    {"dateColumn": COLUMN_INDEXES, "amountColumn": COLUMN_INDEXES, "feeColumn": st.none() | COLUMN_INDEXES}
).map(ColumnMapping.model_validate)
CSV_FILES = st.builds(str.encode, st.builds(write_csv, PAYMENTS, CSV_FORMATS), ENCODINGS)
CAMT_FILES = st.builds(str.encode, st.builds(write_camt, PAYMENTS, CAMT_VERSIONS), ENCODINGS)


def read_payments(data):
    rows = read_bank_file(data).booked_rows
    return [Payment(row.booking_date, row.amount_cents, row.counterparty, row.purpose) for row in rows]


def list_bookings(payments):
    return [(payment.booking_date, payment.amount_cents) for payment in payments]


def draw_index(data, content):
    return data.draw(st.sampled_from(range(len(content))))


@SETTINGS
@given(AMOUNTS_CENTS, CSV_FORMATS)
def test_amount_round_trips(cents, csv_format):
    assert parse_amount(csv_format.format_amount(cents).replace("\u202f", " ")).cents == cents


@SETTINGS
@given(st.text() | st.text("0123456789.,-+() €SH"))
def test_text_without_digit_is_never_an_amount(text):
    assert parse_amount(text) is None or any(map(str.isdigit, text))


@SETTINGS
@given(BOOKING_DATES, st.sampled_from(DATE_FORMATS))
def test_date_round_trips(booking_date, date_format):
    assert parse_date(booking_date.strftime(date_format)) == booking_date


@SETTINGS
@given(st.text() | st.from_regex(r"\d{1,4}[-./]\d\d?[-./]\d{1,4}( \d\d:\d\d(Z|[-+]\d{4})?)?", fullmatch=True))
def test_any_text_gives_plausible_date_or_none(text):
    parsed_date = parse_date(text)
    # A time zone can move the first and the last day into the adjacent year.
    assert parsed_date is None or MIN_YEAR - 1 <= parsed_date.year <= MAX_YEAR + 1


@SETTINGS
@given(PAYMENTS, CSV_FORMATS, ENCODINGS)
def test_csv_round_trips(payments, csv_format, encoding):
    assert read_payments(write_csv(payments, csv_format).encode(encoding)) == payments


@SETTINGS
@given(PAYMENTS, CAMT_VERSIONS, ENCODINGS, st.booleans())
def test_camt_round_trips(payments, version, encoding, is_zipped):
    content = write_camt(payments, version).encode(encoding)
    assert read_payments(create_archive(content) if is_zipped else content) == payments


@SETTINGS
@given(st.lists(PAYMENT, min_size=3, max_size=3), CSV_FORMATS, st.sampled_from(["#,##0.00", "0.00"]), st.data())
def test_csv_cut_off_in_third_row_gives_first_rows_or_named_error(payments, csv_format, number_pattern, data):
    """Without earlier rows, or with optional cents or a trailing sign, the rest would be a valid file."""
    csv_format = replace(csv_format, number_pattern=number_pattern)
    start = write_csv(payments[:2], csv_format)
    last_row = write_csv(payments, csv_format).removeprefix(start)
    with suppress(BankFileError):
        bookings = list_bookings(read_payments((start + last_row[: draw_index(data, last_row)]).encode()))
        assert bookings == list_bookings(payments)[: len(bookings)]


@SETTINGS
@given(PAYMENTS, CSV_FORMATS, st.data())
def test_stray_delimiter_or_quote_gives_right_amounts_or_named_error(payments, csv_format, data):
    header, line_ending, rows = write_csv(payments, csv_format).partition(csv_format.line_ending)
    index, character = draw_index(data, rows), data.draw(st.sampled_from([csv_format.delimiter, '"']))
    with suppress(BankFileError):
        bookings = list_bookings(
            read_payments(f"{header}{line_ending}{rows[:index]}{character}{rows[index:]}".encode())
        )
        assert set(bookings) <= set(list_bookings(payments))


@SETTINGS
@given(PAYMENTS, CAMT_VERSIONS, st.booleans(), st.data())
def test_truncated_camt_gives_all_rows_or_named_error(payments, version, is_zipped, data):
    content = write_camt(payments, version).encode()
    content = create_archive(content) if is_zipped else content
    with suppress(BankFileError):
        assert read_payments(content[: draw_index(data, content)]) == payments


@SETTINGS
@given(PAYMENTS, CAMT_VERSIONS, st.binary(min_size=1, max_size=4), st.data())
def test_corrupted_archive_gives_all_rows_or_named_error(payments, version, replacement, data):
    content = create_archive(write_camt(payments, version).encode())
    index = draw_index(data, content)
    with suppress(BankFileError):
        assert read_payments(content[:index] + replacement + content[index + len(replacement) :]) == payments


@SETTINGS
@given(CSV_FILES | CAMT_FILES, st.binary(max_size=6), st.none() | MAPPINGS, st.data())
def test_corrupted_file_raises_only_named_errors(content, replacement, mapping, data):
    index = draw_index(data, content)
    content = content[:index] + replacement + content[index + data.draw(st.integers(0, 20)) :]
    with suppress(BankFileError):
        assert describe_columns(content).columns
    with suppress(BankFileError):
        assert all(row.line_number > 0 for row in read_bank_file(content, mapping).booked_rows)
