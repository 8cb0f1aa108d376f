from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from erstatto.bookkeeping.bank_files.errors import BankFileError
from erstatto.bookkeeping.bank_files.models import MAX_FILE_ROW_COUNT
from erstatto.bookkeeping.bank_files.reading import describe_columns, read_bank_file
from erstatto_dev.sample_files import create_invoice_pdf, create_receipt_photo
from tests.bank_files.samples import (
    EXPECTED_SUMMARIES,
    HEADER,
    get_read_error,
    join_lines,
    list_amounts,
    list_reasons,
    read_lines,
    read_sample,
)

RENT_ROW = "02.03.2026;Hausverwaltung;Miete;-500,00"
DUTCH_LINES = ("Boekdag;Naam;Bedrag;Saldo", "02.03.2026;Bakkerij;-5,50;94,50", "03.03.2026;Klant;100,00;194,50")


def test_thousands_point_is_no_decimal_point():
    assert list_amounts(read_lines(HEADER, '02.03.2026;Finanzamt;;"-1.080"')) == [-1080_00]


def test_identical_rows_are_both_read():
    assert list_amounts(read_lines(HEADER, RENT_ROW, RENT_ROW)) == [-500_00, -500_00]


@pytest.mark.parametrize(
    ("lines", "expected_amounts"),
    [
        (["Date,Payee,Debit,Credit", "2026-03-02,Shop,5.50,", "2026-03-03,Client,0.00,9.00"], [-5_50, 9_00]),
        (["Datum;Text;Soll;Haben", "2.3.26;A;-5,50;", "3.3.26;B;-1;", "4.3.26;Storno;5,50;"], [-5_50, -1_00, 5_50]),
        (["Datum;Text;Betrag;Soll;Haben", "2.3.26;A;5,50;5,50;", "3.3.26;B;9;;9"], [-5_50, 9_00]),
        (["Datum;Text;Betrag;Art", "2.3.26;A;5,50;Soll", "3.3.26;B;9,00;Haben"], [-5_50, 9_00]),
        (["Datum,Beschreibung,Betrag,Erscheint auf Ihrer Abrechnung als", '13/03/2026,A,"5,50",A'], [-5_50]),
        (["02.03.2026;Lastschrift A;-5,50;;;;'DE02120300000000202051'"], [-5_50]),
    ],
    ids=["debit_column", "reversed_debit", "unsigned_copy", "direction_column", "inverted_signs", "no_header"],
)
def test_sign_is_found(lines, expected_amounts):
    assert list_amounts(read_lines(*lines)) == expected_amounts


def test_payer_of_debit_is_not_its_counterparty():
    [row] = read_lines("Date,Payer,Description,Amount", "2026-03-02,Card Holder,Paper Shop,-5.50").booked_rows
    assert row.counterparty == "Paper Shop"


def test_second_table_is_read_by_its_own_header():
    card_lines = (
        '"Buchungstag";"Umsatztag";"Vorgang";"Referenz";"Buchungstext";"Umsatz in EUR";',
        '"02.03.2026";"01.03.2026";"Visa-Umsatz";"123456";" Bahn Fernverkehr ";"-89,90";',
    )
    data = read_sample("comdirect.csv") + join_lines(*card_lines)
    assert list_amounts(read_bank_file(data))[-2:] == [2975_00, -89_90]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("02.03.2026;Shop;;-5,00;USD;Gebucht", "otherCurrency"),
        ("02.03.2026;Shop;;-5,00;EUR;REVERTED", "cancelled"),
        ("02.03.2026;;Tagessaldo;100,00;EUR;", "balance"),
        ("Summe;;;-5,00;EUR;", "balance"),
        (";Shop;;-5,00;EUR;", "noDate"),
        ("02.03.2026;Bank;Hinweis;;EUR;", "noAmount"),
    ],
)
def test_row_is_skipped_with_reason(row, expected_reason):
    bank_file = read_lines(f"{HEADER};Währung;Status", row)
    assert (list_amounts(bank_file), list_reasons(bank_file)) == ([], [expected_reason])


def test_payment_that_mentions_balance_is_booked():
    assert list_amounts(read_lines(HEADER, "02.03.2026;TOTAL;Endsaldo;-50,00")) == [-50_00]


def test_quarterly_closing_counts_only_with_amount():
    header = "Buchungstag;Buchungstext;Auftraggeber / Begünstigter;Betrag (EUR)"
    assert list_amounts(read_lines(header, "31.03.2023;Abschluss;;0,00", "30.06.2023;Abschluss;;-1,20")) == [-1_20]


def test_currency_in_mapped_column_name_is_respected():
    bank_file = read_lines("Day,Who,Sum (GBP)", "2026-03-02,Shop,-5.50", date_column=0, amount_column=2)
    assert list_reasons(bank_file) == ["otherCurrency"]


def test_utc_time_gives_german_date():
    header = "Abrechnungsdatum (UTC);Name der Gegenpartei;Gesamtbetrag (inkl. MwSt.)"
    assert read_lines(header, "31-12-2026 23:30:00;Kunde;5,00").booked_rows[0].booking_date == date(2027, 1, 1)


def test_spreadsheet_day_number_is_read_as_date():
    assert read_lines(HEADER, "46083;Shop;;-5,00").booked_rows[0].booking_date == date(2026, 3, 2)


@pytest.mark.parametrize(
    ("rows", "expected_error"),
    [
        (["03.03.2026;Shop;;zwölf"], ("bankAmountInvalid", 3, "zwölf")),
        (["03.03.2026;Shop;;-1.45"], ("bankAmountAmbiguous", 3, "-1.45")),
        (["03.03.2026;Shop;;-1,450"], ("bankAmountAmbiguous", 3, "-1,450")),
        (["03.03.2026;Shop;;10.000.000,01"], ("bankAmountTooLarge", 3, "10.000.000,01")),
        (["31.02.2026;Shop;;-5,00"], ("bankDateInvalid", 3, "31.02.2026")),
        (["03/04/2026;Shop;;-5,00"], ("bankDateAmbiguous", 3, "03/04/2026")),
        (["03.03.2026;Shop;Nr;17;-5,00"], ("bankRowMalformed", 3, "03.03.2026 Shop Nr 17 -5,00")),
        (["03.03.2026;Sho"], ("bankRowMalformed", 3, "03.03.2026 Sho")),
        (['3.3.26;"A;;-5', '4.3.26;B";;-6'], ("bankRowMalformed", 3, "3.3.26 A;;-5 4.3.26;B -6")),
        (['3.3.26;"A;;-5\r4.3.26;B";;-6'], ("bankRowMalformed", 3, "3.3.26 A;;-5 4.3.26;B -6")),
        (["03.03.2026;Shop;;-5,00", "04.03.2026;Shop;;-12"], ("bankRowMalformed", 4, "04.03.2026 Shop -12")),
    ],
)
def test_error_names_line_and_value(rows, expected_error):
    error = get_read_error(join_lines(HEADER, RENT_ROW, *rows))
    assert (error.code, error.line_number, error.value) == expected_error


@pytest.mark.parametrize(
    ("lines", "expected_code"),
    [
        (DUTCH_LINES, "bankLayoutUnknown"),
        ((RENT_ROW, HEADER), "bankRowMalformed"),
        ((HEADER, "02.03.2026;Shop;;5,00"), "bankSignsUnclear"),
        ((f"{HEADER};Gebühr", f"{RENT_ROW};0,50"), "bankFeesUnclear"),
        ((f"{HEADER};Status", f"{RENT_ROW};Prüfung"), "bankStatusUnknown"),
        ((f"{HEADER};Währung", "02.03.2026;Shop;;$-5.00;EUR"), "bankCurrencyInvalid"),
    ],
)
def test_unclear_table_is_not_guessed(lines, expected_code):
    assert get_read_error(join_lines(*lines)).code == expected_code


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        (create_receipt_photo("PNG"), "notABankExport"),
        (b"Name,City\nErika,Kiel\n", "notABankExport"),
        (b"<html><body>Sign in</body></html>", "notABankExport"),
        (create_invoice_pdf(), "bankFileIsPdf"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "bankFileIsSpreadsheet"),
        (join_lines(HEADER, *["x"] * MAX_FILE_ROW_COUNT), "bankFileTooLong"),
    ],
    ids=["photo", "contacts", "web_page", "pdf", "xls", "too_long"],
)
def test_other_file_is_refused(data, expected_code):
    assert get_read_error(data).code == expected_code


def test_mapping_reads_unknown_layout():
    row = read_lines(*DUTCH_LINES, date_column=0, counterparty_column=1, amount_column=2).booked_rows[0]
    assert (row.booking_date, row.counterparty, row.amount_cents) == (date(2026, 3, 2), "Bakkerij", -5_50)


def test_mapping_inverts_signs():
    assert list_amounts(read_lines(*DUTCH_LINES, date_column=0, amount_column=2, is_sign_inverted=True))[0] == 5_50


def test_mapping_settles_date_order():
    bank_file = read_lines(HEADER, "03/04/2026;Shop;;-5", date_column=0, amount_column=3, date_order="monthFirst")
    assert bank_file.booked_rows[0].booking_date == date(2026, 3, 4)


def test_mapped_fee_is_a_cost():
    bank_file = read_lines(f"{HEADER};Gebühr", f"{RENT_ROW};0,50", date_column=0, amount_column=3, fee_column=4)
    assert bank_file.booked_rows[0].fee_cents == -50


@pytest.mark.parametrize("name", [name for name in EXPECTED_SUMMARIES if name.endswith(".csv")])
def test_confirmed_suggestion_reads_sample_unchanged(name):
    data = read_sample(name)
    assert read_bank_file(data, describe_columns(data).suggestion) == read_bank_file(data)


def test_description_leaves_choice_between_amount_and_balance_open():
    description = describe_columns(join_lines(*DUTCH_LINES))
    assert description.columns[2].model_dump() == {"name": "Bedrag", "samples": ["-5,50", "100,00"]}
    assert (description.suggestion.date_column, description.suggestion.amount_column) == (0, None)


@given(st.sampled_from(list(EXPECTED_SUMMARIES)), st.integers(0, 2500), st.integers(0, 300), st.binary(max_size=4))
def test_damaged_sample_raises_no_other_error(name, start, length, replacement):
    data = read_sample(name)
    with suppress(BankFileError):
        rows = read_bank_file(data[:start] + replacement + data[start + length :]).booked_rows
        assert len(rows) <= 10
