from contextlib import suppress

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from erstatto.wage_statement.errors import MultipleStatementsError
from erstatto.wage_statement.pdf_pages import TextPage
from erstatto.wage_statement.recognition import recognize_pages
from erstatto.wage_statement.words import Word
from tests.wage_statement.documents import WAGE_ROWS, create_document, get_amounts, recognize_pdf, recognize_rows

WAGE_AMOUNTS = {"3": 52_000_00, "4": 7_290_00}
CHURCH_TAX_ROW = "6. Einbehaltene Kirchensteuer des Arbeitnehmers von 3."


def test_amount_directly_after_label_is_read():
    statement = recognize_rows("3. Bruttoarbeitslohn: 5.200,00 EUR", "4. Einbehaltene Lohnsteuer von 3. 290,00 EUR")
    assert get_amounts(statement) == {"3": 5_200_00, "4": 290_00}


def test_wide_cent_column_is_read():
    rows = [row.replace(",", " " * 30) for row in WAGE_ROWS]
    assert get_amounts(recognize_rows(*rows)) == WAGE_AMOUNTS


def test_wrapped_line_reference_starts_no_line():
    statement = recognize_rows("3. Bruttoarbeitslohn einschl. Sachbezüge ohne", "9. und 10.\t52.000,00", WAGE_ROWS[1])
    assert get_amounts(statement) == WAGE_AMOUNTS


def test_lines_in_another_order_are_read():
    statement = recognize_rows(
        "25. Arbeitnehmerbeiträge zur gesetzlichen Krankenversicherung\t4.550,00",
        *WAGE_ROWS,
        "23a. Arbeitnehmeranteil zur gesetzlichen Rentenversicherung\t4.836,00",
    )
    assert get_amounts(statement) == WAGE_AMOUNTS | {"25": 4_550_00, "23a": 4_836_00}


def test_line_without_its_letter_is_identified_by_label():
    statement = recognize_rows(
        *WAGE_ROWS, "22. Arbeitgeberanteil zur Rentenversicherung\t4.836,00", "23. Arbeitnehmeranteil RV\t4.800,00"
    )
    assert get_amounts(statement) == WAGE_AMOUNTS | {"22a": 4_836_00, "23a": 4_800_00}


def test_numbered_line_with_unknown_wording_is_read():
    assert recognize_rows(*WAGE_ROWS, "17. Deutschlandticket\t588,00").lines["17"].amount_cents == 588_00


def test_heading_centered_between_sub_lines_applies_to_both():
    statement = recognize_rows(
        *WAGE_ROWS,
        *("a) gesetzl. RV", "22. AG-Anteil", "b) berufsst. Versorgung\t4.836,00"),
        *("a) gesetzl. RV", "23. AN-Anteil", "b) berufsst. Versorgung\t4.800,00"),
    )
    assert get_amounts(statement) == WAGE_AMOUNTS | {"22b": 4_836_00, "23b": 4_800_00}


def test_known_additional_line_is_ignored():
    statement = recognize_rows(*WAGE_ROWS, CHURCH_TAX_ROW, "Steuerfreier Fahrtkostenersatz\t120,00")
    assert get_amounts(statement) == WAGE_AMOUNTS


def test_amount_of_unknown_text_makes_line_above_unreadable():
    statement = recognize_rows(*WAGE_ROWS, CHURCH_TAX_ROW, "Bistum Musterstadt\t120,00")
    assert statement.lines["6"].status == "unreadable"


def test_damaged_amount_is_unreadable():
    assert recognize_rows(*WAGE_ROWS, f"{CHURCH_TAX_ROW}\t6#6,10").lines["6"].status == "unreadable"


def test_line_with_two_amounts_is_unreadable():
    statement = recognize_rows(*WAGE_ROWS, "15. Kurzarbeitergeld\t100,00", "Zuschuss zum Mutterschaftsgeld\t200,00")
    assert statement.lines["15"].status == "unreadable"


def test_second_amount_in_a_row_is_unreadable():
    statement = recognize_rows(*WAGE_ROWS, f"{CHURCH_TAX_ROW}\t54,00            656,10")
    assert statement.lines["6"].status == "unreadable"


def test_form_without_any_amount_has_no_empty_line():
    statement = recognize_rows("3. Bruttoarbeitslohn", "4. Einbehaltene Lohnsteuer von 3.")
    assert {line.status for line in statement.lines.values()} == {"unreadable"}


def test_tables_side_by_side_are_both_read():
    document = create_document()
    cells = [
        ("3. Bruttoarbeitslohn", "52.000,00", "25. AN-Beitrag KV", "4.550,00"),
        ("4. Lohnsteuer", "7.290,00", "26. AN-Beitrag PV", "1.248,00"),
    ]
    for top, row in zip((40, 46), cells, strict=True):
        for left, text in zip((20, 80, 110, 170), row, strict=True):
            document.text(left, top, text)
    assert get_amounts(recognize_pdf(bytes(document.output()))) == WAGE_AMOUNTS | {"25": 4_550_00, "26": 1_248_00}


@pytest.mark.parametrize(
    "rows",
    [("Steuerklasse: 4",), ("Steuerklasse/Faktor", "4/0,912"), ("Steuerklasse\tIV",), ("StKl. IV (ab 01.01.)",)],
)
def test_tax_class_is_read(rows):
    assert recognize_rows(*rows, *WAGE_ROWS).tax_class == "IV"


@pytest.mark.parametrize(
    "rows",
    [
        ("Arbeitgeber: Beispiel GmbH & Co. KG, Hafenweg 4, 20457 Hamburg",),
        ("Anschrift und Steuernummer des Arbeitgebers:", "Beispiel GmbH & Co. KG", "Hafenweg 4"),
        ("Anschrift des Arbeitgebers", "Beispiel", "GmbH & Co. KG", "Hafenweg 4"),
    ],
)
def test_employer_name_is_read(rows):
    assert recognize_rows(*WAGE_ROWS, "", *rows).employer_name == "Beispiel GmbH & Co. KG"


def test_employee_address_is_not_taken_for_employer():
    assert recognize_rows("Frau", "Erika Mustermann", *WAGE_ROWS).employer_name is None


def test_year_outside_year_table_is_reported():
    assert recognize_rows(*WAGE_ROWS, title="Lohnsteuerbescheinigung 2019").year == 2019


def test_print_date_is_not_taken_for_year():
    assert recognize_rows("Datum: 14.02.2026", *WAGE_ROWS, title="Lohnsteuerbescheinigung").year is None


def test_year_falls_back_to_period():
    statement = recognize_rows("1. Bescheinigungszeitraum\t01.01.2024 - 31.12.2024", *WAGE_ROWS, title="")
    assert statement.year == 2024


FRAGMENTS = [
    "3.",
    "4.",
    "22.",
    "24.",
    "a)",
    "b)",
    "Bruttoarbeitslohn",
    "Lohnsteuer",
    "Rentenversicherung",
    "von",
    "52.000,00",
    "7.290",
    "00",
    "-",
    "EUR",
    "Finanzamt",
    "Lohnsteuerbescheinigung",
    "2025",
    "Steuerklasse",
    "IV",
    "Arbeitgeber:",
    "Arbeitgebers",
]
ANCHOR_WORDS = [
    Word("3.", 10, 16, 50, 6),
    Word("Bruttoarbeitslohn", 20, 90, 50, 6),
    Word("4.", 10, 16, 62, 6),
    Word("Lohnsteuer", 20, 70, 62, 6),
]
WORDS = st.builds(
    lambda text, left, width, center_y, height: Word(text, left, left + width, center_y, height),
    st.sampled_from(FRAGMENTS) | st.text(min_size=1, max_size=8),
    st.sampled_from((10, 20, 200, 240)) | st.integers(-50, 300),
    st.integers(0, 60),
    st.sampled_from((38, 50, 62, 74)) | st.integers(0, 150),
    st.sampled_from((6, 6, 6, 0.01, 40)),
)


@seed(1)
@settings(deadline=None, max_examples=300)
@given(st.lists(WORDS, max_size=30), st.booleans())
def test_any_words_yield_amounts_only_on_read_lines(words, is_exact):
    with suppress(MultipleStatementsError):
        statement = recognize_pages([TextPage(ANCHOR_WORDS + words, is_exact=is_exact)], is_exact)
        lines = statement.lines.values() if statement else []
        assert all((line.amount_cents is not None) == (line.status == "read") for line in lines)
