from random import Random

import pytest

from erstatto.wage_statement.errors import OcrUnavailableError
from erstatto.wage_statement.recognition import is_ocr_available, recognize_statement
from erstatto_dev.wage_statements.photography import scan_pdf
from erstatto_dev.wage_statements.samples import create_sample_pdf, create_sample_photo
from tests.wage_statement.documents import WAGE_ROWS, create_document, recognize_pdf


@pytest.fixture(autouse=True)
def _hide_tesseract(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))


def test_ocr_is_unavailable():
    assert not is_ocr_available()


def test_text_pdf_is_read():
    assert recognize_pdf(create_sample_pdf(2025)).lines["3"].amount_cents == 52_000_00


def test_photo_needs_ocr():
    with pytest.raises(OcrUnavailableError):
        recognize_statement(create_sample_photo(2025), "image/jpeg")


def test_scanned_pdf_needs_ocr():
    with pytest.raises(OcrUnavailableError):
        recognize_pdf(scan_pdf(create_sample_pdf(2025), Random(1)))


def test_invisible_text_layer_of_scanner_is_not_trusted():
    document = create_document(title="")
    with document.local_context(text_mode="INVISIBLE"):
        for index, row in enumerate(WAGE_ROWS):
            document.text(20, 40 + 5 * index, row.replace("\t", " " * 20))
    with pytest.raises(OcrUnavailableError):
        recognize_pdf(bytes(document.output()))
