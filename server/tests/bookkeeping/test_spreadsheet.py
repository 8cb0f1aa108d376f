import pytest

from erstatto.bookkeeping.categories import CATEGORIES
from erstatto.bookkeeping.spreadsheet import format_cell
from erstatto.services.transaction_export import CATEGORY_LABELS


@pytest.mark.parametrize("text", ["=SUMME(A1)", "+49 Kiel", "-Rabatt", "@Name", "00123", "1.2", "1E5", "März 2026"])
def test_text_that_spreadsheet_would_convert_is_escaped(text):
    assert format_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "1&1 Telecom", "Miete März 2026", "RE-2026-001"])
def test_other_text_is_unchanged(text):
    assert format_cell(text) == text


def test_every_category_has_label():
    assert set(CATEGORY_LABELS) == {None, *CATEGORIES}
