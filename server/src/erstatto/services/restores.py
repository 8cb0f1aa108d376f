"""A restored database lacks what has happened since its backup, which the gateways, devices and users still know."""

from dataclasses import dataclass

from sqlalchemy import delete, func, select, text, update

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.models import AccountMail, InvoiceCounter, LoginSession, Submission, TaxReturn, User, VerificationCode
from erstatto.services.account_mails import add_notice_mail

# More than the saves that a return can have had since the backup.
REVISION_OFFSET = 1_000_000


@dataclass(frozen=True)
class ReconciledCounts:
    submission_count: int
    deletion_count: int


def mark_open_submissions_unknown() -> int:
    """Each may have been sent since. As `unknown`, it waits for the gateway's record or an agent."""
    statement = (
        update(Submission)
        .where(Submission.state.in_(("queued", "sending")))
        .values(state="unknown", sent_at=func.coalesce(Submission.sent_at, Submission.created_at))
    )
    return len(db.session.scalars(statement.returning(Submission.id)).all())


def restart_deletion_requests() -> int:
    """Each may have been cancelled since, and an erasure cannot be undone. The filer is told the new date."""
    db.session.execute(delete(AccountMail).filter_by(template_name="deletion_requested"))
    users = db.session.scalars(select(User).where(User.deletion_requested_at.is_not(None))).all()
    for user in users:
        user.deletion_requested_at = get_current_time()
        add_notice_mail(user, "deletion_requested")
    return len(users)


def reconcile_database(last_invoice_number: int) -> ReconciledCounts:
    """No other process may be running."""
    db.session.execute(text("SET LOCAL statement_timeout = 0"))
    # A session may have been revoked since, and a code used.
    db.session.execute(delete(LoginSession))
    db.session.execute(delete(VerificationCode))
    # A device ignores a copy whose revision is lower than that of its own.
    db.session.execute(update(TaxReturn).values(revision=TaxReturn.revision + REVISION_OFFSET))
    # § 14 (4) no. 4 UStG: an invoice number is issued once.
    db.session.execute(
        update(InvoiceCounter).values(last_id=func.greatest(InvoiceCounter.last_id, last_invoice_number))
    )
    counts = ReconciledCounts(mark_open_submissions_unknown(), restart_deletion_requests())
    db.session.commit()
    return counts
