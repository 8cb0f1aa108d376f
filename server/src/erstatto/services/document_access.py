"""The only way to load documents for a user. The assigned advisor reads them, and only the owner writes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import Document, TaxReturn, User
from erstatto.services.access_log import log_read_access
from erstatto.services.return_access import create_access_condition, lock_tax_return


def list_documents(tax_return_id: UUID, user: User) -> Sequence[Document]:
    """Newest first."""
    if not db.session.scalar(select(TaxReturn.id).where(TaxReturn.id == tax_return_id, create_access_condition(user))):
        raise ApiError(404, "notFound", "no such tax return")
    log_read_access(tax_return_id, user, "viewDocuments")
    statement = select(Document).where(Document.tax_return_id == tax_return_id)
    return db.session.scalars(statement.order_by(Document.created_at.desc(), Document.id)).all()


def get_document(document_id: UUID, user: User) -> Document:
    statement = select(Document).join(TaxReturn).where(Document.id == document_id, create_access_condition(user))
    document = db.session.scalar(statement.execution_options(populate_existing=True))
    if document is None:
        raise ApiError(404, "notFound", "no such document")
    log_read_access(document.tax_return_id, user, "viewDocuments")
    return document


def lock_document(document_id: UUID, user: User) -> tuple[TaxReturn, Document]:
    """Start every write to a document with this, and end it with commit_tax_return."""
    tax_return = lock_tax_return(get_document(document_id, user).tax_return_id, user)
    # Another request may have changed or deleted the document while this one waited for the lock.
    return tax_return, get_document(document_id, user)
