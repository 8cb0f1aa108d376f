"""Documents are not part of the filing, so a filed return allows every operation here."""

from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import Document, TaxReturn, User
from erstatto.schemas.documents import (
    MAX_DOCUMENT_COUNT,
    UpdateDocumentRequest,
    UploadDocumentRequest,
)
from erstatto.services.document_access import lock_document
from erstatto.services.document_effects import complete_request, refresh_business_document_count, reopen_request
from erstatto.services.return_access import commit_tax_return, get_tax_return, lock_tax_return
from erstatto.services.stored_files import delete_orphans, discard_object, store_upload

STORAGE_NAMESPACE = "documents"


def find_earlier_upload(tax_return: TaxReturn, document_id: UUID) -> Document | None:
    statement = select(Document).where(Document.id == document_id, Document.tax_return_id == tax_return.id)
    return db.session.scalar(statement)


def require_capacity(tax_return: TaxReturn) -> None:
    document_count = db.session.scalars(select(func.count()).where(Document.tax_return_id == tax_return.id)).one()
    if document_count >= MAX_DOCUMENT_COUNT:
        raise ApiError(409, "tooManyDocuments", f"the return has MAX_DOCUMENT_COUNT={MAX_DOCUMENT_COUNT} documents")


def commit_documents(tax_return: TaxReturn) -> None:
    refresh_business_document_count(tax_return)
    commit_tax_return(tax_return)


def insert_document(document: Document, user: User, request_id: UUID | None) -> Document:
    """Return document, or the one that a concurrent request has stored under the same id."""
    tax_return = lock_tax_return(document.tax_return_id, user)
    if earlier_document := find_earlier_upload(tax_return, document.id):
        db.session.commit()
        return earlier_document
    require_capacity(tax_return)
    complete_request(tax_return, document, request_id)
    db.session.add(document)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, "invalidInput", f"id={document.id} belongs to a document of another return") from error
    commit_documents(tax_return)
    return document


def create_document(tax_return_id: UUID, user: User, upload: UploadDocumentRequest) -> Document:
    document_id = upload.id or uuid4()
    tax_return = get_tax_return(tax_return_id, user)
    if earlier_document := find_earlier_upload(tax_return, document_id):
        return earlier_document
    require_capacity(tax_return)

    document = Document(
        id=document_id,
        tax_return_id=tax_return_id,
        type=upload.type,
        linked_answer=upload.linked_answer,
        **store_upload(STORAGE_NAMESPACE, upload),
    )
    # After any other error the commit may have succeeded, so the object is left to delete_orphaned_objects.
    try:
        stored_document = insert_document(document, user, upload.request_id)
    except ApiError:
        db.session.rollback()
        discard_object(document.storage_key)
        raise
    if stored_document is not document:
        discard_object(document.storage_key)
    return stored_document


def update_document(document_id: UUID, user: User, changes: UpdateDocumentRequest) -> Document:
    tax_return, document = lock_document(document_id, user)
    document.type = changes.type or document.type
    document.name = changes.name or document.name
    if "linked_answer" in changes.model_fields_set:
        document.linked_answer = changes.linked_answer
    commit_documents(tax_return)
    return document


def delete_document(document_id: UUID, user: User) -> None:
    tax_return, document = lock_document(document_id, user)
    db.session.delete(document)
    reopen_request(tax_return, document)
    commit_documents(tax_return)
    discard_object(document.storage_key)


def delete_orphaned_objects() -> None:
    delete_orphans(STORAGE_NAMESPACE, Document.storage_key)
