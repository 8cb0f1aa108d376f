"""What a return's documents change beyond themselves: the advisor's requests and the quote."""

from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.models import AdvisorNote, Document, TaxReturn
from erstatto.models.documents import DocumentType

BUSINESS_DOCUMENT_TYPES: tuple[DocumentType, ...] = ("invoice", "receipt", "bankStatement")


def find_request(tax_return: TaxReturn, request_id: UUID | None) -> AdvisorNote | None:
    """An upload can arrive long after it was queued, so an unknown request_id does not fail it."""
    notes = tax_return.notes if request_id else []
    return next((note for note in notes if note.id == request_id and note.kind == "documentRequest"), None)


def complete_request(tax_return: TaxReturn, document: Document, request_id: UUID | None) -> None:
    if request := find_request(tax_return, request_id):
        document.request_id = request.id
        if request.state != "withdrawn":
            request.state = "done"


def reopen_request(tax_return: TaxReturn, deleted_document: Document) -> None:
    """A request whose last document is deleted is open again, unless the advisor has approved since."""
    request = find_request(tax_return, deleted_document.request_id)
    if request is None or request.state != "done" or not tax_return.has_advisor_plan or tax_return.approval_hash:
        return
    if not db.session.scalar(select(Document.id).where(Document.request_id == request.id).limit(1)):
        request.state = "open"


def refresh_business_document_count(tax_return: TaxReturn) -> None:
    """A document is private if it is linked to an answer outside the businesses. Requested ones never count."""
    linked_answers = db.session.scalars(
        select(Document.linked_answer).where(
            Document.tax_return_id == tax_return.id,
            Document.type.in_(BUSINESS_DOCUMENT_TYPES),
            Document.request_id.is_(None),
        )
    )
    tax_return.business_document_count = sum(path is None or "businesses" in path.split(".") for path in linked_answers)
