from datetime import timedelta
from functools import cache
from io import BytesIO
from unittest.mock import patch
from uuid import uuid4

import pytest
from PIL import Image

from erstatto.core.file_checks import MAX_FILE_BYTES, check_file
from erstatto.schemas.documents import MAX_DOCUMENT_COUNT
from erstatto.services import stored_files
from erstatto_dev.sample_files import create_invoice_pdf, create_receipt_photo
from tests.api.documents import INVOICE_PDF, DocumentClient
from tests.api.filer import Filer, get_error, run_concurrently

LINKED_ANSWER = "taxpayer.workExpenses.laptop.amountCents"


def fill_return(documents, document_count):
    # Each check starts a process.
    with patch.object(stored_files, "check_file", cache(check_file)):
        return [documents.upload_file().json for _ in range(document_count)]


def test_upload_is_listed_with_its_details(documents):
    documents.upload_file(create_invoice_pdf(page_count=3), name="Bürostuhl", linkedAnswer=LINKED_ANSWER)

    [document] = documents.list_documents()

    expected = {"name": "Bürostuhl", "type": "invoice", "linkedAnswer": LINKED_ANSWER, "pageCount": 3}
    assert expected.items() <= document.items()


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [("Şahin März.v2.pdf", "Şahin März.v2"), ("../../etc/passwd", "passwd"), ("a" * 300, "a" * 100), (" ", "Document")],
)
def test_name_defaults_to_file_name(documents, file_name, expected_name):
    assert documents.upload_file(file_name=file_name).json["name"] == expected_name


def test_list_starts_with_newest_document(documents, clock):
    documents.upload_file(name="first")
    clock.time += timedelta(seconds=1)
    documents.upload_file(name="second")
    assert [document["name"] for document in documents.list_documents()] == ["second", "first"]


def test_download_returns_uploaded_bytes(documents):
    response = documents.send_request("GET", documents.upload_file().json)
    assert (response.mimetype, response.data) == ("application/pdf", INVOICE_PDF)


@pytest.mark.parametrize("subpath", ["", "/thumbnail", "/pages/1"])
def test_served_file_is_not_cached(documents, subpath):
    assert documents.send_request("GET", documents.upload_file().json, subpath).headers["Cache-Control"] == "no-store"


def test_name_with_line_break_can_be_downloaded(documents):
    response = documents.send_request("GET", documents.upload_file(name="Büro\r\nstuhl").json)
    assert response.headers["Content-Disposition"] == "attachment; filename=Buro_stuhl.pdf"


def test_type_is_taken_from_content(documents):
    assert documents.upload_file(create_receipt_photo("PNG"), "receipt.pdf").json["mime"] == "image/png"


def test_thumbnail_is_small_jpeg(documents):
    image = Image.open(BytesIO(documents.send_request("GET", documents.upload_file().json, "/thumbnail").data))
    assert (image.format, image.height) == ("JPEG", 240)


def test_each_page_is_drawn_separately(documents):
    document = documents.upload_file(create_invoice_pdf(page_count=2)).json
    first_page, second_page = (documents.send_request("GET", document, f"/pages/{number}") for number in (1, 2))
    assert second_page.mimetype == "image/jpeg"
    assert first_page.data != second_page.data


@pytest.mark.parametrize("page_number", [0, 2])
def test_page_outside_document_is_not_found(documents, page_number):
    assert documents.send_request("GET", documents.upload_file().json, f"/pages/{page_number}").status_code == 404


def test_update_keeps_omitted_fields(documents):
    document = documents.upload_file(linkedAnswer=LINKED_ANSWER).json
    documents.send_request("PATCH", document, body={"type": "receipt"})
    assert documents.list_documents() == [document | {"type": "receipt"}]


def test_update_with_null_removes_link(documents):
    document = documents.upload_file(linkedAnswer=LINKED_ANSWER).json
    assert documents.send_request("PATCH", document, body={"linkedAnswer": None}).json["linkedAnswer"] is None


def test_delete_removes_document_and_its_object(documents, list_objects):
    document = documents.upload_file().json
    assert len(list_objects()) == 1

    documents.send_request("DELETE", document)

    assert (documents.list_documents(), list_objects()) == ([], [])


def test_concurrent_deletes_succeed_once(documents):
    document = documents.upload_file().json
    responses = run_concurrently(lambda: documents.send_request("DELETE", document))
    assert sorted(response.status_code for response in responses) == [204] + [404] * 9


def test_filed_return_accepts_documents(filer):
    tax_return = filer.create_planned_return(600_00)
    filer.submit_return(tax_return)
    assert filer.get_return(tax_return)["status"] == "submitted"
    assert DocumentClient(filer, tax_return).upload_file().status_code == 201


@pytest.mark.parametrize(
    ("name", "value"), [("type", "poem"), ("linkedAnswer", "not a path"), ("id", "1"), ("name", " "), ("file", "text")]
)
def test_invalid_form_field_is_named(documents, name, value):
    response = documents.upload_file(**{name: value})
    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [name])


def test_refused_file_stores_nothing(documents, list_objects):
    assert get_error(documents.upload_file(INVOICE_PDF[:500])) == (422, "fileDamaged")
    assert (documents.list_documents(), list_objects()) == ([], [])


def test_file_just_under_20_mb_is_stored(documents):
    assert documents.upload_file(INVOICE_PDF.ljust(MAX_FILE_BYTES)).json["sizeBytes"] == 19_999_999


@pytest.mark.parametrize("size_bytes", [20_000_000, 25_000_000])
def test_file_of_20_mb_is_refused(documents, size_bytes):
    assert get_error(documents.upload_file(INVOICE_PDF.ljust(size_bytes))) == (413, "fileTooLarge")


def test_repeated_upload_stores_file_once(documents, list_objects):
    document_id = str(uuid4())
    first_response, second_response = (documents.upload_file(id=document_id) for _ in range(2))
    assert (second_response.json, len(list_objects())) == (first_response.json, 1)


def test_concurrent_uploads_with_one_id_store_file_once(documents, list_objects):
    document_id = str(uuid4())
    responses = run_concurrently(lambda: documents.upload_file(id=document_id))
    assert {response.json["id"] for response in responses} == {document_id}
    assert len(list_objects()) == 1


def test_id_of_other_users_document_is_refused(app, documents, list_objects):
    document = documents.upload_file().json
    other_filer = Filer(app, "other@example.org")

    response = DocumentClient(other_filer, other_filer.create_return().json).upload_file(id=document["id"])

    assert (get_error(response), len(list_objects())) == ((409, "invalidInput"), 1)


def test_concurrent_uploads_stop_at_200_documents(documents, list_objects):
    fill_return(documents, MAX_DOCUMENT_COUNT - 3)

    responses = run_concurrently(documents.upload_file)

    assert [get_error(r) for r in responses if r.status_code != 201] == [(409, "tooManyDocuments")] * 7
    assert len(documents.list_documents()) == len(list_objects()) == 200


def test_repeated_upload_succeeds_in_full_return(documents):
    *_, last_document = fill_return(documents, MAX_DOCUMENT_COUNT)
    assert documents.upload_file(id=last_document["id"]).json == last_document
