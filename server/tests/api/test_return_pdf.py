import unicodedata

import pypdfium2
import pytest

from tests.api.filer import create_answers, get_error, load_household
from tests.api.filings import create_family, file_answers


def download_pdf(filer, tax_return):
    return filer.send_request("GET", f"/returns/{tax_return['id']}/pdf")


def read_pages(filer, tax_return):
    document = pypdfium2.PdfDocument(download_pdf(filer, tax_return).data)
    return [" ".join(page.get_textpage().get_text_bounded().split()) for page in document]


def test_unfiled_return_has_no_pdf(filer):
    assert get_error(download_pdf(filer, filer.create_planned_return(600_00))) == (409, "returnNotFiled")


def test_cover_has_every_receipt_number(filer):
    tax_return = file_answers(filer, load_household("freelancer"))
    cover = read_pages(filer, tax_return)[0]
    assert [filing["receiptNumber"] in cover for filing in tax_return["filings"]] == [True, True]


def test_cover_has_the_result(filer):
    assert "Voraussichtliche Erstattung 600,00 €" in read_pages(filer, file_answers(filer, create_answers(600_00)))[0]


def test_individual_assessment_has_a_calculation_per_spouse(filer):
    text = " ".join(read_pages(filer, file_answers(filer, create_family("individual"))))
    assert text.count("Zu versteuerndes Einkommen") == 2


def test_forms_have_the_declared_wage(filer):
    assert "52.000,00 €" in " ".join(read_pages(filer, file_answers(filer, create_answers(600_00)))[1:])


@pytest.mark.parametrize("name", ["Şahin-Łukasiewicz", unicodedata.normalize("NFD", "Nguyễn Thị Hương")])
def test_name_prints_as_typed(filer, name):
    answers = create_answers(600_00)
    answers["taxpayer"]["lastName"] = name
    cover, first_form, *_ = read_pages(filer, file_answers(filer, answers))
    assert [unicodedata.normalize("NFC", name) in page for page in (cover, first_form)] == [True, True]
