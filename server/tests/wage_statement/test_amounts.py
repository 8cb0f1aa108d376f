import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from erstatto.wage_statement.amounts import (
    correct_numeric_reading,
    is_blank,
    parse_amount_cents,
    parse_trailing_amount_cents,
)


@pytest.mark.parametrize(
    "text",
    ["64.080,50", "64080,50", "64.080   50", "64 080,50", "64.080,50 €", "EUR 64.080,50", "***64.080,50", "64.08050"],
)
def test_spelling_of_amount_is_parsed(text):
    assert parse_amount_cents(text) == 64_080_50


@pytest.mark.parametrize("text", ["-120,00", "120,00-", "\u2212 120 00"])
def test_minus_sign_is_kept(text):
    assert parse_amount_cents(text) == -120_00


def test_dash_in_cent_column_means_whole_euros():
    assert parse_amount_cents("7.290,--") == 7_290_00


@pytest.mark.parametrize("text", ["67600", "7.290", "7.29,00", "7.290,0", "07.290,00", "01.01.-31.12.", "7.29O,00", ""])
def test_ambiguous_or_damaged_amount_is_refused(text):
    assert parse_amount_cents(text) is None


def test_line_reference_is_not_part_of_trailing_amount():
    assert parse_trailing_amount_cents("Einbehaltene Lohnsteuer von 3. 290,00") == 290_00


@pytest.mark.parametrize("text", ["", "---", "–", "--,--", "EUR", "....."])
def test_placeholder_is_blank(text):
    assert is_blank(text)


@seed(1)
@given(st.text() | st.text("0123456789.,- €EUR|"))
def test_any_text_yields_cents_or_none(text):
    assert isinstance(parse_trailing_amount_cents(text), int | None)


@seed(1)
@given(st.integers(0, 9_999_999_99))
def test_formatted_amount_round_trips(cents):
    assert parse_amount_cents(f"{cents // 100:,}".replace(",", ".") + f",{cents % 100:02}") == cents


@pytest.mark.parametrize(
    ("reading", "expected_text"), [("§.249 O1", "5.249 01"), ("156.328 B4", "156.328 84"), ("328, ,46", "328,46")]
)
def test_systematic_ocr_errors_are_corrected(reading, expected_text):
    assert correct_numeric_reading(reading) == expected_text


def test_label_before_amount_is_not_corrected():
    assert correct_numeric_reading("BRUTTO nach § 3 12,00") == "BRUTTO nach § 3 12,00"
