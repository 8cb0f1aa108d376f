"""Which of a return's submissions count now."""

from erstatto.models import Submission, TaxReturn
from erstatto.models.submissions import SubmissionState

OPEN_STATES: tuple[SubmissionState, ...] = ("queued", "sending", "unknown")


def list_submissions(tax_return: TaxReturn) -> list[Submission]:
    """Only a return that was sent can have any, so the others cost no query."""
    was_sent = not tax_return.is_editable or tax_return.rejection_text is not None
    return tax_return.submissions if was_sent else []


def list_current_submissions(tax_return: TaxReturn) -> list[Submission]:
    """Return the accepted submissions and those of the last attempt, one per filing."""
    submissions = list_submissions(tax_return)
    if not submissions:
        return []
    # A locked return keeps the summary to which the filer consented.
    last_hash = submissions[-1].consent_hash if tax_return.is_editable else tax_return.summary.filing_hash
    latest_rows = {row.key: row for row in submissions}
    accepted_rows = {row.key: row for row in list_accepted_submissions(tax_return)}
    # A rejected correction that the filer has since undone leaves the accepted version.
    rows = [row if row.consent_hash == last_hash else accepted_rows.get(key) for key, row in latest_rows.items()]
    return list(filter(None, rows))


def list_accepted_submissions(tax_return: TaxReturn) -> list[Submission]:
    """The last accepted version of each filing."""
    return list({row.key: row for row in list_submissions(tax_return) if row.state == "accepted"}.values())


def list_open_submissions(tax_return: TaxReturn) -> list[Submission]:
    submissions = tax_return.submissions if tax_return.status == "submitting" else []
    return [submission for submission in submissions if submission.state in OPEN_STATES]


def get_receipt_number(tax_return: TaxReturn, submission: Submission) -> str | None:
    """Before migration 0003, only the return held the receipt."""
    return submission.receipt_number or tax_return.filing_receipt if submission.state == "accepted" else None
