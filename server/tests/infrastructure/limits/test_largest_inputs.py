"""The largest inputs within the limits are accepted under the memory cap."""

import pytest
from PIL import Image

from erstatto_dev.sample_files import create_invoice_pdf, encode_image
from tests.api.filer import create_answers
from tests.api.transactions.client import BUSINESS_ID
from tests.factories import create_items
from tests.oversized_files import (
    CSV_HEADER,
    assemble_pdf,
    create_archive,
    create_camt,
    create_stream,
    create_webp_declaring,
)

pytestmark = pytest.mark.infrastructure

DOCUMENTS = {
    "20 MB less a byte": lambda: create_invoice_pdf().ljust(19_999_999),
    "100 pages": lambda: create_invoice_pdf(page_count=100),
    "page of 350 km": lambda: assemble_pdf(create_stream(b"0 0 500 500 re f"), side_points=10**9),
    "JPEG of 50 megapixels": lambda: encode_image(Image.new("RGB", (10_000, 5_000))),
    "PNG of 50 megapixels": lambda: encode_image(Image.new("RGBA", (10_000, 5_000)), "PNG", compress_level=1),
    "WebP of 50 megapixels": lambda: create_webp_declaring(7_071),
}


@pytest.mark.parametrize("name", DOCUMENTS)
def test_document_is_stored_and_drawn(filer, name):
    document = filer.upload_document(DOCUMENTS[name]()).json()
    response = filer.get_page(document, document["pageCount"])
    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


def test_50000_rows_in_19_mb_are_imported(new_filer):
    rows = (b"02.03.2025;Shop %d;%s;-1,00\n" % (index % 100, b"Zweck " * 60) for index in range(50_000))
    preview = new_filer.upload_bank_file(CSV_HEADER + b"".join(rows)).json()
    path = f"{new_filer.path}/transaction-imports/{preview['id']}/confirm"
    assert new_filer.user.fetch_json("POST", path, {"businessId": BUSINESS_ID})["addedCount"] == 50_000


def test_xml_just_below_node_limit_is_read(filer):
    assert filer.upload_bank_file(create_archive(create_camt(b"<a>text</a>text" * 749_000))).status_code == 201


def test_cells_of_60000_combining_marks_are_read(filer):
    row = "02.03.2025;Shop;a" + "\u0301" * 30_000 + "\u0316" * 30_000 + ";-1,00\n"
    assert filer.upload_bank_file(CSV_HEADER + row.encode() * 150).json()["transactionCount"] == 150


def test_200_employments_with_10_million_euros_each_are_saved(new_filer):
    answers = create_answers(0)
    employment = answers["taxpayer"]["employments"]["item1"] | {"printedGrossWageCents": 10_000_000_00}
    answers["taxpayer"]["employments"] = create_items(*[employment] * 200)
    assert new_filer.save_answers(answers).status_code == 200


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_body_of_1_mb_is_read(new_filer, is_chunked):
    body = b'{"revision": 1, "answers": {}}'.rjust(1_000_000)
    assert new_filer.send_answers_body(iter([body]) if is_chunked else body).status_code == 200


def test_message_of_5000_characters_is_sent(filer):
    assert filer.send_message("\N{GRINNING FACE}" * 5000).status_code == 201
