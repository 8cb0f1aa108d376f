"""A filer's request to delete the account: what it would do, making it, and cancelling it."""

from collections import Counter

from sqlalchemy import delete, func, select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_date, get_current_time
from erstatto.core.errors import ApiError
from erstatto.models import AccountMail, Document, Message, RetentionRecord, Thread, Transaction, User
from erstatto.schemas.data_rights import DeletionSchedule, DeletionSummary, KeptRecords
from erstatto.services.account_mails import add_notice_mail
from erstatto.services.accounts import lock_user, require_password
from erstatto.services.deletion_schedule import calculate_schedule, get_schedule
from erstatto.services.invoices import list_account_invoices
from erstatto.services.retention import calculate_deletion_refund, create_invoice_record, create_return_records
from erstatto.services.tax_returns import list_tax_returns


def request_deletion(user: User, password: str) -> tuple[DeletionSchedule, AccountMail | None]:
    """The mail is the confirmation to send. A repeated request keeps the first one's schedule, and has no mail."""
    require_password(user, password)
    user = lock_user(user.id)
    mail = None
    if user.deletion_requested_at is None:
        user.deletion_requested_at = get_current_time()
        mail = add_notice_mail(user, "deletion_requested")
    db.session.commit()
    return calculate_schedule(user.deletion_requested_at), mail


def cancel_deletion(user: User) -> AccountMail | None:
    """Return the confirmation to send, if there was a request."""
    user = lock_user(user.id)
    mail = None
    if schedule := get_schedule(user):
        if get_current_time() >= schedule.erasure_at:
            raise ApiError(409, "deletionFinal", "CANCELLATION_PERIOD has passed since deletionRequestedAt")
        user.deletion_requested_at = None
        db.session.execute(delete(AccountMail).filter_by(user_id=user.id, template_name="deletion_requested"))
        mail = add_notice_mail(user, "deletion_cancelled")
    db.session.commit()
    return mail


def group_records(records: list[RetentionRecord]) -> list[KeptRecords]:
    counts = Counter(
        (
            item.kind,
            None if item.kind == "invoice" else item.tax_year,
            item.balance_cents if item.kind == "balance" else None,
            kept_until,
        )
        for item, kept_until in ((record.content.item, record.kept_until) for record in records)
        if kept_until >= get_current_date()
    )
    return [
        KeptRecords(kind=kind, tax_year=year, balance_cents=balance_cents, kept_until=kept_until, record_count=count)
        for (kind, year, balance_cents, kept_until), count in counts.items()
    ]


def summarize_deletion(user: User) -> DeletionSummary:
    """It counts the very records that an erasure would store now."""
    tax_returns = list_tax_returns(user)
    return_ids = [tax_return.id for tax_return in tax_returns]
    records = [record for tax_return in tax_returns for record in create_return_records(tax_return)]
    records += map(create_invoice_record, list_account_invoices(user))
    count = select(func.count())
    return DeletionSummary(
        schedule=calculate_schedule(user.deletion_requested_at or get_current_time()),
        tax_years=sorted(tax_return.year for tax_return in tax_returns),
        document_count=db.session.scalars(count.where(Document.tax_return_id.in_(return_ids))).one(),
        transaction_count=db.session.scalars(count.where(Transaction.tax_return_id.in_(return_ids))).one(),
        message_count=db.session.scalars(count.select_from(Message).join(Thread).filter_by(user_id=user.id)).one(),
        refund_cents=sum(map(calculate_deletion_refund, tax_returns)),
        kept_records=group_records(records),
    )
