"""Reads a document as a wage statement. The result is only offered: it becomes an answer when the app saves one."""

import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select, update

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.isolation import ProcessLimits, run_isolated
from erstatto.models import Document, TaxReturn, User
from erstatto.models.documents import RecognitionState
from erstatto.services.document_access import lock_document
from erstatto.services.return_access import commit_tax_return
from erstatto.wage_statement.errors import MultipleStatementsError, NotAStatementError, OcrUnavailableError
from erstatto.wage_statement.models import RecognizedStatement
from erstatto.wage_statement.recognition import recognize_statement

logger = logging.getLogger(__name__)

# The other outcomes depend on the file alone, so a second attempt would repeat them.
REPEATABLE_STATES: list[RecognitionState | None] = [None, "ocrUnavailable", "interrupted"]
RECOGNITION_TIMEOUT = timedelta(minutes=5)
RECOGNITION_LIMITS = ProcessLimits(cpu_seconds=120, memory_bytes=2_000_000_000)


def request_recognition(document_id: UUID, user: User) -> Document:
    tax_return, document = lock_document(document_id, user)
    if document.recognition_state in REPEATABLE_STATES:
        document.recognition_state = "queued"
    commit_tax_return(tax_return)
    return document


def read_statement(document: Document, year: int) -> tuple[RecognitionState, RecognizedStatement | None]:
    try:
        data = get_dependencies().storage.read_object(document.storage_key)
        statement = run_isolated(partial(recognize_statement, data, document.mime), RECOGNITION_LIMITS)
    except NotAStatementError:
        return "notAStatement", None
    except MultipleStatementsError:
        return "multipleStatements", None
    except OcrUnavailableError:
        return "ocrUnavailable", None
    except Exception as error:
        # Only the type is logged, because a message could quote the statement.
        logger.error("recognition of document_id=%s raised %s", document.id, type(error).__name__)
        return "interrupted", None
    return ("recognized" if statement.year in (year, None) else "wrongYear"), statement


def run_recognition(document_id: UUID) -> None:
    """Safe to run repeatedly and concurrently: only the run that moves the state from queued reads the file."""
    update_document = update(Document).where(Document.id == document_id)
    document = db.session.scalar(
        update_document.where(Document.recognition_state == "queued")
        .values(recognition_state="running", recognition_started_at=get_current_time())
        .returning(Document)
    )
    if document is None:
        return
    year = db.session.scalars(select(TaxReturn.year).where(TaxReturn.id == document.tax_return_id)).one()
    db.session.commit()  # Release the connection while the file is read.

    state, statement = read_statement(document, year)
    db.session.execute(update_document.values(recognition_state=state, statement=statement))
    db.session.commit()


def interrupt_stale_recognitions() -> None:
    """They are not repeated unasked, because the file may be what ended the worker."""
    is_stale = Document.recognition_started_at < get_current_time() - RECOGNITION_TIMEOUT
    statement = update(Document).where(Document.recognition_state == "running", is_stale)
    db.session.execute(statement.values(recognition_state="interrupted"))
    db.session.commit()


def list_queued_document_ids() -> list[UUID]:
    return list(db.session.scalars(select(Document.id).where(Document.recognition_state == "queued")))
