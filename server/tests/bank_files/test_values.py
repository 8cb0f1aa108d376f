from datetime import date

import pytest
from babel.numbers import format_decimal
from hypothesis import given
from hypothesis import strategies as st

from erstatto.bookkeeping.bank_files.amounts import parse_amount
from erstatto.bookkeeping.bank_files.dates import parse_date
from erstatto.bookkeeping.bank_files.texts import extract_counterparty


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("-1.080", -1080_00),
        ("1,080", 1080_00),
        ("-62,3", -62_30),
        ("1.234.567,89", 1234567_89),
        ("1,234.56", 1234_56),
        ("1 234,56 €", 1234_56),
        ("EUR -12.50", -12_50),
        ("\u221212,50", -12_50),
        ("12,50-", -12_50),
        ("12,50 S", -12_50),
        ("(12.50)", -12_50),
        ("+0,500", 50),
        ("1128.1199999999999", 1128_12),
    ],
)
def test_amount_is_parsed(text, expected_cents):
    assert parse_amount(text).cents == expected_cents


@pytest.mark.parametrize("text", ["", "abc", "1.2.3", "12,3456", "1.234.56", "1,23,456", "3.689E+03", "NaN", "--5"])
def test_other_text_is_no_amount(text):
    assert parse_amount(text) is None


@given(st.integers(-(10**9), 10**9), st.sampled_from(["de", "en", "de_CH"]), st.sampled_from(["#,##0.##", "0.00"]))
def test_formatted_amount_is_parsed_back(cents, locale, pattern):
    assert parse_amount(format_decimal(f"{cents}e-2", pattern, locale=locale)).cents == cents


@pytest.mark.parametrize(
    "text",
    [
        "02.03.2026",
        "2.3.26",
        "2026-03-02",
        "2026-03-02 6:11:59",
        "02-03-2026 14:38:40",
        "2026/03/02",
        "20260302",
        "2. März 2026",
        "02-Mar-26",
        "Mar 2, 2026",
        "02.03.2026 Neu",
        "2026-03-01T23:30:00.000Z",
    ],
)
def test_date_is_parsed(text):
    assert parse_date(text) == date(2026, 3, 2)


@pytest.mark.parametrize("text", ["31.02.2026", "02.13.2026", "26-03-02", "02.03.", "01.01.0001", "2026-03-02 25:00Z"])
def test_other_text_is_no_date(text):
    assert parse_date(text) is None


@pytest.mark.parametrize(
    ("purpose", "expected_name"),
    [
        ("1x1 Mail & Media GmbH Kundennummer 12", "1x1 Mail & Media GmbH"),
        ("Kartenzahlung Bäckerei Korn//Kiel/DE 2026-03-02", "Bäckerei Korn"),
        ("Kontoführung 01.03.2026", "Kontoführung"),
        ("4711", ""),
    ],
)
def test_counterparty_is_extracted_from_purpose(purpose, expected_name):
    assert extract_counterparty(purpose) == expected_name
