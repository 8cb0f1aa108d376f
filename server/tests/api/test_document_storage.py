import tempfile
from datetime import timedelta

import pytest

from erstatto.core.storage import ObjectStorage
from erstatto.services import documents as document_service
from erstatto.services import stored_files
from erstatto.tasks.documents import delete_orphaned_objects
from erstatto_dev.wage_statements.samples import create_sample_pdf
from tests.api.documents import INVOICE_PDF
from tests.api.test_storage import dump_database


def raise_os_error(*_):
    raise OSError("simulated failure")


def run_cleanup_after(clock, delay):
    clock.time += delay
    delete_orphaned_objects.delay()


@pytest.fixture
def crash_upload(documents, monkeypatch):
    """Upload a file whose request ends after the object is written and before the row is committed."""
    with monkeypatch.context() as patch:
        patch.setattr(document_service, "commit_tax_return", raise_os_error)
        assert documents.upload_file().status_code == 500


def test_object_holds_no_plaintext(documents, list_objects):
    documents.upload_file()
    [path] = list_objects()
    ciphertext = path.read_bytes()
    fragments = [INVOICE_PDF[index : index + 12] for index in range(len(INVOICE_PDF) - 12)]
    assert [fragment for fragment in fragments if fragment in ciphertext] == []


@pytest.mark.parametrize("plaintext", ["Lohnzettel", "employments", "JFIF", "Nordlicht", "5200000"])
def test_database_holds_no_plaintext_of_document(app, documents, plaintext):
    document = documents.upload_file(create_sample_pdf(2026), "Lohnzettel.pdf", linkedAnswer="taxpayer.employments.a")
    documents.send_request("POST", document.json, "/recognition")
    assert plaintext not in dump_database(app)


def test_large_upload_uses_no_temporary_file(documents, monkeypatch):
    monkeypatch.setattr(tempfile.SpooledTemporaryFile, "rollover", raise_os_error)
    assert documents.upload_file(INVOICE_PDF.ljust(2_000_000)).status_code == 201


def test_storage_failure_leaves_no_row(documents, monkeypatch):
    monkeypatch.setattr(ObjectStorage, "create_object", raise_os_error)
    assert documents.upload_file().status_code == 500
    assert documents.list_documents() == []


@pytest.mark.usefixtures("crash_upload")
def test_cleanup_in_batches_removes_only_orphan(documents, list_objects, clock, monkeypatch):
    monkeypatch.setattr(stored_files, "KEY_BATCH_SIZE", 1)
    orphan_paths = list_objects()
    clock.time += timedelta(days=1)
    documents.upload_file()
    documents.upload_file()
    expected_paths = set(list_objects()).difference(orphan_paths)
    run_cleanup_after(clock, timedelta(minutes=61))
    assert (len(expected_paths), set(list_objects())) == (2, expected_paths)


@pytest.mark.usefixtures("crash_upload")
def test_cleanup_removes_object_of_crashed_upload(documents, list_objects, clock):
    run_cleanup_after(clock, timedelta(minutes=61))
    assert (documents.list_documents(), list_objects()) == ([], [])


@pytest.mark.usefixtures("crash_upload")
def test_cleanup_keeps_recent_object_without_row(list_objects, clock):
    run_cleanup_after(clock, timedelta(minutes=59))
    assert len(list_objects()) == 1


def test_cleanup_removes_object_of_interrupted_delete(documents, list_objects, clock, monkeypatch):
    document = documents.upload_file().json
    with monkeypatch.context() as patch:
        patch.setattr(ObjectStorage, "delete_object", raise_os_error)
        assert documents.send_request("DELETE", document).status_code == 204

    run_cleanup_after(clock, timedelta(days=1))

    assert list_objects() == []


def test_failed_delete_keeps_object(documents, monkeypatch):
    document = documents.upload_file().json
    monkeypatch.setattr(document_service, "commit_tax_return", raise_os_error)
    documents.send_request("DELETE", document)
    assert documents.send_request("GET", document).data == INVOICE_PDF


def test_cleanup_keeps_stored_document(documents, clock):
    document = documents.upload_file().json
    run_cleanup_after(clock, timedelta(days=1))
    assert documents.send_request("GET", document).data == INVOICE_PDF


def test_cleanup_keeps_foreign_file(storage_directory, list_objects, clock):
    path = storage_directory / "documents" / "README"
    path.parent.mkdir(exist_ok=True)
    path.touch()
    run_cleanup_after(clock, timedelta(days=1))
    assert list_objects() == [path]
