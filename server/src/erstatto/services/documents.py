"""Documents are not part of the filing, so a filed return allows every operation here."""

import logging
from datetime import timedelta
from pathlib import PureWindowsPath
from uuid import UUID, uuid4

from pypdfium2 import PdfiumError
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.file_checks import check_file
from erstatto.core.file_previews import render_preview
from erstatto.models import Document, TaxReturn, User
from erstatto.schemas.documents import (
    MAX_DOCUMENT_COUNT,
    MAX_NAME_LENGTH,
    UpdateDocumentRequest,
    UploadDocumentRequest,
)
from erstatto.services.document_access import lock_document
from erstatto.services.return_access import commit_tax_return, get_tax_return, lock_tax_return

logger = logging.getLogger(__name__)

STORAGE_NAMESPACE = "documents"
PAGE_SIDE_PIXELS = 2000
# A younger object without a row may belong to an upload that is about to commit.
ORPHAN_MIN_AGE = timedelta(hours=1)


def get_default_name(file_name: str | None) -> str:
    # PureWindowsPath splits at both kinds of separator.
    return PureWindowsPath(file_name or "").stem.strip()[:MAX_NAME_LENGTH] or "Document"


def find_earlier_upload(tax_return: TaxReturn, document_id: UUID) -> Document | None:
    statement = select(Document).where(Document.id == document_id, Document.tax_return_id == tax_return.id)
    return db.session.scalar(statement)


def require_capacity(tax_return: TaxReturn) -> None:
    document_count = db.session.scalars(select(func.count()).where(Document.tax_return_id == tax_return.id)).one()
    if document_count >= MAX_DOCUMENT_COUNT:
        raise ApiError(409, "tooManyDocuments", f"the return has MAX_DOCUMENT_COUNT={MAX_DOCUMENT_COUNT} documents")


def insert_document(document: Document, user: User) -> Document:
    """Return document, or the one that a concurrent request has stored under the same id."""
    tax_return = lock_tax_return(document.tax_return_id, user)
    if earlier_document := find_earlier_upload(tax_return, document.id):
        db.session.commit()
        return earlier_document
    require_capacity(tax_return)
    db.session.add(document)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, "invalidInput", f"id={document.id} belongs to a document of another return") from error
    commit_tax_return(tax_return)
    return document


def discard_object(storage_key: str) -> None:
    """Delete an object that has no row. If the storage fails, delete_orphaned_objects finds it later."""
    try:
        get_dependencies().storage.delete_object(storage_key)
    except OSError:
        logger.exception("could not delete storage_key=%s", storage_key)


def create_document(tax_return_id: UUID, user: User, upload: UploadDocumentRequest) -> Document:
    document_id = upload.id or uuid4()
    tax_return = get_tax_return(tax_return_id, user)
    if earlier_document := find_earlier_upload(tax_return, document_id):
        return earlier_document
    require_capacity(tax_return)
    db.session.commit()  # Release the connection while the file is decoded and stored.

    file = check_file(upload.file.read())
    document = Document(
        id=document_id,
        tax_return_id=tax_return_id,
        type=upload.type,
        name=upload.name or get_default_name(upload.file.filename),
        linked_answer=upload.linked_answer,
        storage_key=get_dependencies().storage.create_object(STORAGE_NAMESPACE, file.data, get_current_time()),
        mime=file.mime,
        size_bytes=len(file.data),
        page_count=file.page_count,
        thumbnail=file.thumbnail,
    )
    # After any other error the commit may have succeeded, so the object is left to delete_orphaned_objects.
    try:
        stored_document = insert_document(document, user)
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
    commit_tax_return(tax_return)
    return document


def delete_document(document_id: UUID, user: User) -> None:
    tax_return, document = lock_document(document_id, user)
    db.session.delete(document)
    commit_tax_return(tax_return)
    discard_object(document.storage_key)


def read_file(document: Document) -> bytes:
    db.session.commit()  # Release the connection while the file is read.
    try:
        return get_dependencies().storage.read_object(document.storage_key)
    except FileNotFoundError as error:
        if db.session.scalar(select(Document.id).where(Document.id == document.id)):
            raise
        raise ApiError(404, "notFound", "the document was deleted during the request") from error


def render_page(document: Document, page_number: int) -> bytes:
    if not 1 <= page_number <= document.page_count:
        raise ApiError(404, "notFound", f"page_number={page_number} is not within 1 to {document.page_count}")
    try:
        return render_preview(read_file(document), document.mime, PAGE_SIDE_PIXELS, page_number - 1)
    except PdfiumError as error:
        raise ApiError(422, "fileDamaged", f"page_number={page_number} cannot be drawn") from error


def delete_orphaned_objects() -> None:
    storage = get_dependencies().storage
    old_keys = storage.list_keys(STORAGE_NAMESPACE, created_before=get_current_time() - ORPHAN_MIN_AGE)
    for storage_key in set(old_keys).difference(db.session.scalars(select(Document.storage_key))):
        storage.delete_object(storage_key)
