from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest

from erstatto.core.isolation import ProcessLimits, run_isolated
from erstatto.routes import documents as document_routes
from erstatto.services import recognitions
from erstatto.tasks.documents import recover_recognitions, run_recognition
from erstatto.wage_statement.errors import MultipleStatementsError, OcrTimeoutError, OcrUnavailableError
from erstatto_dev.wage_statements.samples import create_sample_pdf, create_sample_photo
from tests.api.documents import INVOICE_PDF
from tests.api.filer import run_concurrently
from tests.oversized_files import assemble_pdf, create_stream, create_stream_bomb

STATEMENT_PDF = create_sample_pdf(2026)


def get_recognition(documents, document):
    return documents.send_request("GET", document, "/recognition").json


def recognize_document(documents, document):
    documents.send_request("POST", document, "/recognition")
    return get_recognition(documents, document)


@pytest.fixture
def document(documents):
    return documents.upload_file(STATEMENT_PDF, type="wageStatement").json


@pytest.fixture
def without_tesseract(monkeypatch):
    monkeypatch.setenv("PATH", "")


@pytest.fixture
def recognizer(monkeypatch):
    spy = Mock(wraps=run_isolated)
    monkeypatch.setattr(recognitions, "run_isolated", spy)
    return spy


@pytest.fixture
def queued_document(documents, document, monkeypatch):
    """Its task was lost, as when the broker is down."""
    monkeypatch.setattr(document_routes, "enqueue_task", Mock())
    assert recognize_document(documents, document)["state"] == "queued"
    return document


def test_pdf_is_recognized(documents, document):
    statement = recognize_document(documents, document)["statement"]
    assert statement["lines"]["3"] == {"status": "read", "amountCents": 52_000_00}


def test_recognition_changes_no_answer(filer, documents, document):
    recognize_document(documents, document)
    assert filer.get_return(documents.tax_return)["answers"] == documents.tax_return["answers"]


def test_statement_of_other_year_is_refused_with_its_year(documents):
    recognition = recognize_document(documents, documents.upload_file(create_sample_pdf(2025)).json)
    assert recognition == {"state": "wrongYear", "statement": None, "statementYear": 2025}


@pytest.mark.usefixtures("without_tesseract")
def test_invoice_is_not_a_statement(documents):
    assert recognize_document(documents, documents.upload_file(INVOICE_PDF).json)["state"] == "notAStatement"


@pytest.mark.usefixtures("without_tesseract")
def test_without_tesseract_only_pdf_is_read(documents, document):
    photo = documents.upload_file(create_sample_photo(2026)).json
    states = [recognize_document(documents, candidate)["state"] for candidate in (photo, document)]
    assert states == ["ocrUnavailable", "recognized"]


@pytest.mark.parametrize(
    ("error", "expected_state"),
    [(MultipleStatementsError, "multipleStatements"), (OcrTimeoutError, "interrupted"), (KeyError, "interrupted")],
)
def test_error_ends_recognition(documents, document, recognizer, error, expected_state):
    recognizer.side_effect = error
    assert recognize_document(documents, document)["state"] == expected_state


@pytest.mark.parametrize("error", [OcrUnavailableError, OcrTimeoutError])
def test_recognition_is_repeated_after_server_failure(documents, document, recognizer, error):
    recognizer.side_effect = error
    recognize_document(documents, document)
    recognizer.side_effect = None
    assert recognize_document(documents, document)["state"] == "recognized"


def test_stream_bomb_on_later_page_interrupts_recognition(documents, monkeypatch):
    monkeypatch.setattr(recognitions, "RECOGNITION_LIMITS", ProcessLimits(cpu_seconds=60, memory_bytes=500_000_000))
    document = documents.upload_file(assemble_pdf(create_stream(b""), create_stream_bomb())).json
    assert recognize_document(documents, document)["state"] == "interrupted"


def test_result_is_reused(documents, document, recognizer):
    recognize_document(documents, document)
    recognize_document(documents, document)
    assert recognizer.call_count == 1


def test_concurrent_tasks_read_file_once(queued_document, recognizer):
    run_concurrently(lambda: run_recognition(UUID(queued_document["id"])))
    assert recognizer.call_count == 1


def test_periodic_task_finds_lost_recognition(documents, queued_document):
    recover_recognitions.delay()
    assert get_recognition(documents, queued_document)["state"] == "recognized"


@pytest.mark.parametrize(("minute_count", "expected_state"), [(4, "running"), (6, "interrupted")])
def test_recognition_of_ended_worker_times_out(
    documents, queued_document, recognizer, clock, minute_count, expected_state
):
    recognizer.side_effect = SystemExit
    with pytest.raises(SystemExit):
        run_recognition(UUID(queued_document["id"]))
    clock.time += timedelta(minutes=minute_count)

    recover_recognitions.delay()

    assert get_recognition(documents, queued_document)["state"] == expected_state


def test_task_ignores_deleted_document(documents, queued_document, recognizer):
    documents.send_request("DELETE", queued_document)
    run_recognition(UUID(queued_document["id"]))
    recognizer.assert_not_called()
