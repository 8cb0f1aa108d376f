"""The rows of a return go in one transaction. Its objects follow, and the cleanup job removes what a crash leaves."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.core.realtime import queue_event
from erstatto.models import (
    AdvisorNote,
    Attachment,
    Document,
    Invoice,
    Message,
    Payment,
    Refund,
    Submission,
    TaxReturn,
    Thread,
    Transaction,
    User,
)
from erstatto.services.balance import has_payment_in_progress
from erstatto.services.billing import refund_overpayment
from erstatto.services.detached_refunds import detach_refunds
from erstatto.services.retention import calculate_deletion_refund, create_return_records, list_filed_submissions
from erstatto.services.return_access import lock_tax_return
from erstatto.services.stored_files import discard_object
from erstatto.services.threads import queue_thread_event

# In the order that their foreign keys allow. The database deletes the rows of the other tables by cascade.
CHILD_MODELS = (Transaction, Document, AdvisorNote, Submission, Payment)


def delete_threads(condition: ColumnElement[bool]) -> list[str]:
    """Return the keys of the attachments, for the caller to discard after the commit."""
    for thread in db.session.scalars(select(Thread).where(condition).with_for_update()):
        queue_thread_event(thread)
    storage_keys = list(db.session.scalars(select(Attachment.storage_key).join(Message).join(Thread).where(condition)))
    db.session.execute(delete(Thread).where(condition))
    return storage_keys


def delete_rows(tax_return: TaxReturn) -> list[str]:
    """Return the keys of the documents and attachments."""
    storage_keys = [
        *delete_threads(Thread.tax_return_id == tax_return.id),
        *db.session.scalars(select(Document.storage_key).filter_by(tax_return_id=tax_return.id)),
    ]
    db.session.execute(
        update(Invoice).filter_by(tax_return_id=tax_return.id).values(tax_return_id=None, payment_id=None)
    )
    db.session.execute(delete(Refund).where(Refund.payment_id.in_([payment.id for payment in tax_return.payments])))
    for model in CHILD_MODELS:
        db.session.execute(delete(model).filter_by(tax_return_id=tax_return.id))
    db.session.execute(delete(TaxReturn).filter_by(id=tax_return.id))
    return storage_keys


def erase_tax_return(tax_return: TaxReturn) -> list[str]:
    """Call this under the return's lock. Commit, and then discard the objects whose keys it returns."""
    refund_overpayment(tax_return, calculate_deletion_refund(tax_return))
    detach_refunds(tax_return)
    db.session.add_all(create_return_records(tax_return))
    for user_id in filter(None, (tax_return.user_id, tax_return.advisor_id)):
        queue_event(user_id, "returnChanged", tax_return.id)
    return delete_rows(tax_return)


def delete_tax_return(tax_return_id: UUID, user: User) -> None:
    tax_return = lock_tax_return(tax_return_id, user)
    if not tax_return.is_editable or list_filed_submissions(tax_return):
        raise ApiError(409, "returnFiled", "a form of the return is filed or being sent")
    if has_payment_in_progress(tax_return):
        raise ApiError(409, "paymentInProgress", "the return cannot be deleted while a payment is in progress")
    storage_keys = erase_tax_return(tax_return)
    db.session.commit()
    for storage_key in storage_keys:
        discard_object(storage_key)
