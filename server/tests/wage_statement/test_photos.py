import io
from dataclasses import replace
from random import Random

import pytest
from PIL import Image, ImageDraw

from erstatto.wage_statement import recognition
from erstatto.wage_statement.errors import NotAStatementError, OcrTimeoutError
from erstatto.wage_statement.recognition import is_ocr_available, recognize_statement
from erstatto_dev.wage_statements.layouts import LAYOUTS
from erstatto_dev.wage_statements.photography import Conditions, photograph_page, photograph_pdf, render_pages, scan_pdf
from erstatto_dev.wage_statements.printing import print_statement
from erstatto_dev.wage_statements.samples import create_sample_content, create_sample_pdf, create_sample_photo
from tests.wage_statement.documents import get_amounts, recognize_pdf

pytestmark = pytest.mark.infrastructure

CONTENT = create_sample_content(2025)
FILLED_AMOUNTS = {key: cents for key, cents in CONTENT.amounts_cents.items() if cents}


def print_layout(layout_name):
    return print_statement(replace(CONTENT, amounts_cents=FILLED_AMOUNTS), LAYOUTS[layout_name])


def recognize_image(image):
    output = io.BytesIO()
    image.save(output, "PNG", compress_level=1)
    return recognize_statement(output.getvalue(), "image/png")


def test_sample_photo_matches_sample_pdf():
    assert recognize_statement(create_sample_photo(2024), "image/jpeg") == recognize_pdf(create_sample_pdf(2024))


@pytest.mark.parametrize(("layout_name", "quarter_turn_count"), [("monospace", 1), ("compact", 2)])
def test_rotated_photo_with_shadow_is_read(layout_name, quarter_turn_count):
    conditions = Conditions(quarter_turn_count=quarter_turn_count, rotation_degrees=-6, shadow_strength=0.45)
    [photo] = photograph_pdf(print_layout(layout_name), conditions)
    assert get_amounts(recognize_statement(photo, "image/jpeg")) == FILLED_AMOUNTS


def test_scan_of_two_pages_is_read():
    assert get_amounts(recognize_pdf(scan_pdf(print_layout("twoPage"), Random(1)))) == FILLED_AMOUNTS


def test_blurred_photo_yields_no_wrong_value():
    [photo] = photograph_pdf(print_layout("compact"), Conditions(blur_pixels=1.9, coverage=0.75, jpeg_quality=45))
    amounts = get_amounts(recognize_statement(photo, "image/jpeg"))
    assert all(amounts.get(key, 0) in (None, FILLED_AMOUNTS.get(key, 0)) for key in amounts | FILLED_AMOUNTS)


def test_lines_below_edge_of_photo_are_unreadable():
    [page] = render_pages(print_layout("official"), 200)
    statement = recognize_image(page.crop((0, 0, page.width, page.height // 3)))
    assert (statement.lines["3"].status, statement.lines["25"].status) == ("read", "unreadable")


def test_amounts_beyond_edge_of_photo_are_not_empty():
    [page] = render_pages(print_layout("compact"), 200)
    statement = recognize_image(page.crop((0, 0, page.width * 3 // 4, page.height)))
    assert {line.status for line in statement.lines.values()} == {"unreadable"}


def test_photo_without_text_is_refused():
    page = Image.new("L", (2100, 2970), 255)
    ImageDraw.Draw(page).ellipse((500, 500, 1500, 1500), outline=0, width=8)
    with pytest.raises(NotAStatementError):
        recognize_statement(photograph_page(page, Conditions()), "image/jpeg")


def test_ocr_stops_at_timeout(monkeypatch):
    monkeypatch.setattr(recognition, "OCR_TIMEOUT_SECONDS", 0)
    with pytest.raises(OcrTimeoutError):
        recognize_image(render_pages(print_layout("compact"), 150)[0])


def test_ocr_is_unavailable_without_german_data(monkeypatch, tmp_path):
    monkeypatch.setenv("TESSDATA_PREFIX", str(tmp_path))
    assert not is_ocr_available()
