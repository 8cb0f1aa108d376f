from datetime import timedelta
from uuid import uuid4

import pytest

from erstatto.core.dependencies import get_dependencies
from erstatto.services import attachments, messages
from tests.api.documents import INVOICE_PDF
from tests.api.filer import get_error, run_concurrently

pytestmark = pytest.mark.usefixtures("list_objects")


def test_agent_downloads_file_as_it_was_sent(filer_to_support, agent):
    message = filer_to_support.send_file().json
    assert message["attachment"]["name"] == "invoice"
    assert agent.send_request("GET", f"/attachments/{message['id']}").data == INVOICE_PDF


@pytest.mark.parametrize("subpath", ["thumbnail", "pages/1"])
def test_preview_is_jpeg(filer, filer_to_support, subpath):
    message = filer_to_support.send_file().json
    assert filer.send_request("GET", f"/attachments/{message['id']}/{subpath}").data.startswith(b"\xff\xd8\xff")


def test_text_message_has_no_file(filer, filer_to_support):
    assert filer.send_request("GET", f"/attachments/{filer_to_support.send_message().json['id']}").status_code == 404


def test_stored_object_is_encrypted(filer_to_support, list_objects):
    filer_to_support.send_file()
    [path] = list_objects()
    assert b"%PDF" not in path.read_bytes()


@pytest.mark.parametrize(
    ("data", "code"),
    [(b"", "fileEmpty"), (b"text", "fileTypeUnsupported"), (bytes(20_000_000), "fileTooLarge")],
    ids=["empty", "text", "20 MB"],
)
def test_refused_file_stores_nothing(filer_to_support, list_objects, data, code):
    assert filer_to_support.send_file(data).json["code"] == code
    assert (filer_to_support.list_messages(), list_objects()) == ([], [])


def test_file_of_refused_message_is_removed(filer_to_support, list_objects):
    assert filer_to_support.send_file(returnId=str(uuid4())).status_code == 404
    assert list_objects() == []


def test_concurrent_requests_with_same_id_store_one_file(filer_to_support, list_objects):
    message_id = str(uuid4())
    responses = run_concurrently(lambda: filer_to_support.send_file(id=message_id), request_count=5)
    assert {response.status_code for response in responses} == {201}
    assert (len(filer_to_support.list_messages()), len(list_objects())) == (1, 1)


def test_attachment_count_is_limited(filer_to_support, monkeypatch):
    monkeypatch.setattr(messages, "MAX_DOCUMENT_COUNT", 1)
    filer_to_support.send_file()
    assert get_error(filer_to_support.send_file()) == (409, "tooManyAttachments")


def test_attachment_older_than_a_year_does_not_count(filer_to_support, clock, monkeypatch):
    monkeypatch.setattr(messages, "MAX_DOCUMENT_COUNT", 1)
    clock.time -= timedelta(days=365)
    filer_to_support.send_file()
    clock.time += timedelta(days=365)
    assert filer_to_support.send_file().status_code == 201


def test_cleanup_removes_only_object_without_row(app, clock, filer_to_support, list_objects):
    filer_to_support.send_file()
    expected_paths = list_objects()
    with app.app_context():
        get_dependencies().storage.create_object(attachments.STORAGE_NAMESPACE, b"orphan", clock.time)
        clock.time += timedelta(hours=2)
        attachments.delete_orphaned_objects()
    assert list_objects() == expected_paths
