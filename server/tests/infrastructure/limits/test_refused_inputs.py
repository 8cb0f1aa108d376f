"""Input beyond a limit gets a 4xx that names the limit, stores nothing, and leaves the worker serving."""

import json
from functools import partial
from uuid import uuid4
from zipfile import ZIP_BZIP2

import pytest

from erstatto_dev.sample_files import create_invoice_pdf
from tests import oversized_files as files
from tests.factories import create_items
from tests.oversized_files import CSV_HEADER, CSV_ROW, create_archive, create_camt

pytestmark = pytest.mark.infrastructure

EMPTY_ANSWERS_BODY = b'{"revision": 1, "answers": {}}'
FILE_PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'

# Each case is (function that creates the input, status code, error code, text that the response must contain).
JSON_BODIES = {
    "1 MB and a byte": (lambda: EMPTY_ANSWERS_BODY.ljust(1_000_001), 413, "payloadTooLarge", "1000000"),
    "chunked": (lambda: iter([EMPTY_ANSWERS_BODY, b" " * 1_000_000]), 413, "payloadTooLarge", "1000000"),
    "nested arrays": (lambda: b"[" * 400_000 + b"]" * 400_000, 400, "invalidInput", "recursion limit"),
    "nested objects": (lambda: b'{"a":' * 150_000 + b"1" + b"}" * 150_000, 400, "invalidInput", "recursion limit"),
    "long number": (lambda: b'{"revision": ' + b"9" * 900_000 + b"}", 400, "invalidInput", "number out of range"),
}
DOCUMENTS = {
    "20 MB": (lambda: create_invoice_pdf().ljust(20_000_000), 413, "fileTooLarge", "MAX_FILE_BYTES"),
    "100 MB": (lambda: bytes(100_000_000), 413, "fileTooLarge", "MAX_FILE_BYTES"),
    "PNG bomb": (lambda: files.create_png_declaring(60_000), 422, "tooManyPixels", "MAX_PIXEL_COUNT"),
    "JPEG bomb": (lambda: files.create_jpeg_declaring(60_000), 422, "tooManyPixels", "MAX_PIXEL_COUNT"),
    "WebP bomb": (lambda: files.create_webp_declaring(16_383), 422, "tooManyPixels", "MAX_PIXEL_COUNT"),
    "101 pages": (lambda: create_invoice_pdf(page_count=101), 422, "tooManyPages", "MAX_PAGE_COUNT"),
    "stream bomb": (lambda: files.assemble_pdf(files.create_stream_bomb()), 422, "fileTooComplex", "memory_bytes"),
    "nested forms": (lambda: files.create_nested_forms_pdf(depth=9), 422, "fileTooComplex", "memory_bytes"),
    "endless shading": (files.create_shading_pdf, 422, "fileTooComplex", "cpu_seconds"),
}
BANK_FILES = {
    "20 MB": (lambda: CSV_HEADER.ljust(20_000_000), 413, "fileTooLarge", "MAX_FILE_BYTES"),
    "50,001 rows": (lambda: CSV_HEADER + CSV_ROW * 50_001, 409, "tooManyTransactions", "50000"),
    "900,000 rows": (lambda: CSV_HEADER + CSV_ROW * 900_000, 422, "bankFileTooLong", "MAX_FILE_ROW_COUNT"),
    "amount": (lambda: CSV_HEADER + b"2.3.2025;A;B;-10.000.000,01", 422, "bankAmountTooLarge", "MAX_AMOUNT_CENTS"),
    "long cell": (lambda: CSV_HEADER + CSV_ROW + b"a" * 19_000_000, 422, "bankRowMalformed", "field limit"),
    "long line": (lambda: CSV_HEADER + b"abc;" * 2_900_000, 422, "bankRowMalformed", "MAX_ROW_CELL_COUNT"),
    "empty cells": (lambda: CSV_HEADER + (b";" * 99 + b"\n") * 190_000, 422, "bankFileTooLong", "MAX_CELL_COUNT"),
    "empty lines": (lambda: CSV_HEADER + b"\n" * 19_000_000, 422, "bankFileTooLong", "MAX_LINE_COUNT"),
    "headers": (lambda: CSV_HEADER * 190_000, 422, "bankFileTooLong", "MAX_TABLE_COUNT"),
    "nested XML": (lambda: create_camt(b"<a>" * 10**5 + b"</a>" * 10**5), 422, "bankFileDamaged", "malformed"),
    "entity expansion": (files.create_entity_expansion_xml, 422, "bankFileDamaged", "XML"),
    "elements": (lambda: create_archive(create_camt(b"<a/>" * 10**7)), 422, "bankFileTooLong", "DOCUMENT_NODE_COUNT"),
    "documents": (lambda: create_archive(b"<a/>" * 10**5, 100), 422, "bankFileTooLong", "MAX_FILE_NODE_COUNT"),
    "ZIP bomb": (lambda: create_archive(bytes(50_000_001)), 422, "bankFileTooLong", "MAX_UNPACKED_BYTES"),
    "ZIP members": (lambda: create_archive(b"<a/>", 10_001), 422, "bankFileTooLong", "MAX_MEMBER_COUNT"),
    "bzip2": (lambda: create_archive(create_camt(b""), compression=ZIP_BZIP2), 422, "bankFileDamaged", "compression"),
}


def assert_refused(api, send_request, status_code, code, expected_text):
    stored_data = api.load_stored_data()

    response = send_request()

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert expected_text in response.text
    assert api.load_stored_data() == stored_data
    assert api.is_serving()


@pytest.mark.parametrize("name", JSON_BODIES)
def test_json_body_is_refused(api, filer, name):
    create_body, *expected_error = JSON_BODIES[name]
    assert_refused(api, partial(filer.send_answers_body, create_body()), *expected_error)


@pytest.mark.parametrize("name", DOCUMENTS)
def test_document_is_refused(api, filer, name):
    create_file, *expected_error = DOCUMENTS[name]
    assert_refused(api, partial(filer.upload_document, create_file()), *expected_error)


@pytest.mark.parametrize("name", BANK_FILES)
def test_bank_file_is_refused(api, filer, name):
    create_file, *expected_error = BANK_FILES[name]
    assert_refused(api, partial(filer.upload_bank_file, create_file()), *expected_error)


def test_amount_above_10_million_euros_is_refused(api, filer):
    answers = {"taxpayer": {"employments": create_items({"wageTaxCents": 10_000_000_01})}}
    assert_refused(api, partial(filer.save_answers, answers), 422, "invalidInput", "equal to 1000000000")


def test_collection_of_201_items_is_refused(api, filer):
    answers = {"children": create_items(*[{}] * 201)}
    assert_refused(api, partial(filer.save_answers, answers), 422, "invalidInput", "at most 200 items")


def test_message_of_5001_characters_is_refused(api, filer):
    assert_refused(api, partial(filer.send_message, "a" * 5001), 422, "invalidInput", "at most 5000 characters")


def test_chunked_upload_above_20_mb_is_refused(api, filer):
    chunks = iter([FILE_PART_START, *[bytes(1_000_000)] * 21])
    assert_refused(api, partial(filer.send_document_form, chunks), 413, "fileTooLarge", "MAX_FILE_BYTES")


def test_form_of_200000_parts_is_refused(api, filer):
    data = (FILE_PART_START + b"a\r\n") * 200_000 + b"--boundary--"
    assert_refused(api, partial(filer.send_document_form, data), 413, "fileTooLarge", "max_form_parts")


def test_document_201_is_refused(api, new_filer):
    document_id = new_filer.upload_document(create_invoice_pdf()).json()["id"]
    copy_document = """
        INSERT INTO documents SELECT copy.* FROM documents original, jsonb_populate_record(original, %s) copy
        WHERE original.id = %s
    """
    with api.connect_to_database() as connection:
        for copy_id in (str(uuid4()) for _ in range(199)):
            connection.execute(copy_document, [json.dumps({"id": copy_id, "storage_key": copy_id}), document_id])

    assert_refused(api, partial(new_filer.upload_document, create_invoice_pdf()), 409, "tooManyDocuments", "200")


def test_later_page_with_stream_bomb_is_refused(api, filer):
    document = filer.upload_document(files.assemble_pdf(files.create_stream(b""), files.create_stream_bomb())).json()
    assert_refused(api, partial(filer.get_page, document, 2), 422, "fileTooComplex", "memory_bytes")


@pytest.mark.parametrize(
    "answers",
    [{f"{index:x}": 0 for index in range(80_000)}, {"children": {f"{index:x}": 0 for index in range(80_000)}}],
    ids=["unknown keys", "invalid items"],
)
def test_response_lists_first_100_of_80000_errors(filer, answers):
    response = filer.save_answers(answers)
    assert (response.status_code, len(response.json()["fieldErrors"])) == (422, 100)
