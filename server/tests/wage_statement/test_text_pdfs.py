from dataclasses import replace
from random import Random

import pypdfium2
import pytest

from erstatto.wage_statement.errors import MultipleStatementsError, NotAStatementError
from erstatto.wage_statement.pdf import open_pdf
from erstatto.wage_statement.recognition import recognize_statement
from erstatto_dev.wage_statements.contents import PROFILES, create_random_content
from erstatto_dev.wage_statements.layouts import LAYOUTS
from erstatto_dev.wage_statements.printing import print_statement
from erstatto_dev.wage_statements.samples import create_sample_content, create_sample_pdf
from tests.wage_statement.documents import (
    WAGE_ROWS,
    create_document,
    create_pdf,
    get_amounts,
    merge_pdfs,
    recognize_pdf,
    save_pdf,
)

CONTENT = create_sample_content(2025)
SAMPLE_PDF = create_sample_pdf(2025)


@pytest.mark.parametrize("layout_name", LAYOUTS)
@pytest.mark.parametrize(
    ("profile", "year"), list(zip(PROFILES, (2026, 2025, 2023, 2025, 2024, 2026, 2023, 2024), strict=True))
)
def test_every_value_is_read(layout_name, profile, year):
    content = create_random_content(year, profile, Random(layout_name + profile))
    statement = recognize_pdf(print_statement(content, LAYOUTS[layout_name]))
    values = (statement.year, statement.employer_name, statement.tax_class, get_amounts(statement))
    assert values == (year, content.employer_name, content.tax_class, content.amounts_cents)


def test_lines_of_reduced_rate_end_with_2024():
    keys_2024, keys_2025 = (set(recognize_pdf(create_sample_pdf(year)).lines) for year in (2024, 2025))
    assert keys_2024 - keys_2025 == {"11", "12", "13", "14", "19"}


def test_implausible_amount_is_withheld():
    content = replace(CONTENT, amounts_cents=CONTENT.amounts_cents | {"27": 6_760_00})
    line = recognize_pdf(print_statement(content, LAYOUTS["official"])).lines["27"]
    assert (line.status, line.amount_cents) == ("implausible", None)


def test_content_drawn_sideways_is_read():
    with open_pdf(SAMPLE_PDF) as source, pypdfium2.PdfDocument.new() as document:
        page_object = source.page_as_xobject(0, document).as_pageobject()
        page_object.transform(pypdfium2.PdfMatrix().rotate(90).translate(0, 595))
        page = document.new_page(842, 595)
        page.insert_obj(page_object)
        page.gen_content()
        data = save_pdf(document)
    assert get_amounts(recognize_pdf(data)) == CONTENT.amounts_cents


def test_text_drawn_twice_for_bold_type_is_read_once():
    document = create_document(*WAGE_ROWS)
    document.text(190.1 - document.get_string_width("52.000,00"), 25, "52.000,00")
    assert recognize_pdf(bytes(document.output())).lines["3"].amount_cents == 52_000_00


def test_cover_letter_is_skipped():
    letter = create_pdf(
        "Sehr geehrte Frau Mustermann,", "anbei die Bescheinigung.", title="Lohnsteuerbescheinigung 2024"
    )
    assert recognize_pdf(merge_pdfs(letter, SAMPLE_PDF)) == recognize_pdf(SAMPLE_PDF)


def test_explanatory_page_is_skipped():
    notes = create_pdf("3. Bruttoarbeitslohn: die Summe aller Bezüge", "4. Lohnsteuer: der Abzug", title="Hinweise")
    assert recognize_pdf(merge_pdfs(SAMPLE_PDF, notes)) == recognize_pdf(SAMPLE_PDF)


def test_same_statement_twice_is_read_once():
    assert recognize_pdf(merge_pdfs(SAMPLE_PDF, SAMPLE_PDF)) == recognize_pdf(SAMPLE_PDF)


@pytest.mark.parametrize(
    "changes",
    [{"year": 2024}, {"employer_name": "Beispiel AG"}, {"amounts_cents": CONTENT.amounts_cents | {"17": 588_00}}],
)
def test_different_statements_are_refused(changes):
    other_pdf = print_statement(replace(CONTENT, **changes), LAYOUTS["compact"])
    with pytest.raises(MultipleStatementsError):
        recognize_pdf(merge_pdfs(SAMPLE_PDF, other_pdf))


def test_lines_of_missing_second_page_are_unreadable():
    first_page = merge_pdfs(print_statement(CONTENT, LAYOUTS["twoPage"]), page_indexes=[0])
    assert recognize_pdf(first_page).lines["27"].status == "unreadable"


def test_payslip_is_refused():
    payslip = create_pdf("Bruttoarbeitslohn\t4.300,00", "Lohnsteuer\t607,50", title="Abrechnung für Januar 2025")
    with pytest.raises(NotAStatementError):
        recognize_pdf(payslip)


def test_password_protected_pdf_is_refused():
    document = create_document(*WAGE_ROWS)
    document.set_encryption(owner_password="owner", user_password="user")
    with pytest.raises(NotAStatementError):
        recognize_pdf(bytes(document.output()))


@pytest.mark.parametrize("mime_type", ["application/pdf", "image/jpeg", "image/png", "text/plain"])
@pytest.mark.parametrize("data", [b"", b"%PDF-1.7 truncated"])
def test_undecodable_file_is_refused(data, mime_type):
    with pytest.raises(NotAStatementError):
        recognize_statement(data, mime_type)
