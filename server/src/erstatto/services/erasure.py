"""Erases an account. All rows go in one transaction, so a crash leaves the account whole for the next run."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.mail import deliver_mail
from erstatto.core.realtime import queue_disconnect
from erstatto.models import DataExport, Invoice, LoginSession, SessionSocket, TaxReturn, Thread, User
from erstatto.schemas.data_rights import DeletionSchedule
from erstatto.services.account_mails import Mailbox
from erstatto.services.accounts import select_user_for_update
from erstatto.services.balance import has_payment_in_progress
from erstatto.services.deletion_schedule import CANCELLATION_PERIOD, get_schedule
from erstatto.services.invoices import list_account_invoices
from erstatto.services.retention import create_invoice_record
from erstatto.services.return_deletion import delete_threads, erase_tax_return
from erstatto.services.stored_files import discard_object
from erstatto.services.submission_states import list_open_submissions


def list_due_user_ids() -> Sequence[UUID]:
    statement = select(User.id).where(User.deletion_requested_at <= get_current_time() - CANCELLATION_PERIOD)
    return db.session.scalars(statement).all()


def lock_tax_returns(user: User) -> Sequence[TaxReturn]:
    return db.session.scalars(select(TaxReturn).filter_by(user_id=user.id).with_for_update()).all()


def is_due(schedule: DeletionSchedule, tax_returns: Sequence[TaxReturn]) -> bool:
    is_waiting = any(
        list_open_submissions(tax_return) or has_payment_in_progress(tax_return) for tax_return in tax_returns
    )
    return get_current_time() >= (schedule.latest_erasure_at if is_waiting else schedule.erasure_at)


def delete_rows(user: User, tax_returns: Sequence[TaxReturn]) -> list[str]:
    """Return the keys of the user's objects. Sessions, exports and the other tables of a user follow by cascade."""
    storage_keys = [storage_key for tax_return in tax_returns for storage_key in erase_tax_return(tax_return)]
    storage_keys += delete_threads(Thread.user_id == user.id)
    storage_keys += db.session.scalars(select(DataExport.stream_key).filter_by(user_id=user.id))
    db.session.add_all(map(create_invoice_record, list_account_invoices(user)))
    db.session.execute(delete(Invoice).filter_by(user_id=user.id))
    for socket_id in db.session.scalars(select(SessionSocket.id).join(LoginSession).filter_by(user_id=user.id)):
        queue_disconnect(socket_id)
    db.session.execute(delete(User).filter_by(id=user.id))
    return storage_keys


def erase_account(user_id: UUID) -> None:
    """Do nothing unless the erasure is due. Safe to run repeatedly and concurrently."""
    user = db.session.scalar(select_user_for_update(user_id))
    schedule = get_schedule(user) if user else None
    if user is None or schedule is None:
        return
    tax_returns = lock_tax_returns(user)
    if not is_due(schedule, tax_returns):
        return
    mailbox = Mailbox(user.email, user.language)
    storage_keys = delete_rows(user, tax_returns)
    db.session.commit()

    for storage_key in storage_keys:
        discard_object(storage_key)
    # There is one attempt only, because a retry would have to keep the address.
    deliver_mail(mailbox, "account_erased", support_email=get_dependencies().operator.support_email)
