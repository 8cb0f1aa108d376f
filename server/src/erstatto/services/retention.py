"""The records that are kept after an erasure, for ten years after the end of the year in which they arose."""

from collections.abc import Iterator
from datetime import date, datetime

from sqlalchemy import delete, select

from erstatto.core.clock import convert_to_tax_date
from erstatto.core.database import db
from erstatto.core.dependencies import get_current_date
from erstatto.interview.evaluation import select_visible_answers
from erstatto.models import Invoice, RetentionRecord, Submission, TaxReturn
from erstatto.models.retention import (
    RetainedBalance,
    RetainedClient,
    RetainedContent,
    RetainedFiling,
    RetainedInvoice,
    RetainedItem,
)
from erstatto.models.submissions import SubmissionState
from erstatto.services.balance import calculate_balance
from erstatto.services.filer_names import list_address_lines

RETENTION_YEAR_COUNT = 10
# The tax office has the form, or may have it.
FILED_STATES: tuple[SubmissionState, ...] = ("sending", "unknown", "accepted")


def calculate_retention_end(year: int) -> date:
    return date(year + RETENTION_YEAR_COUNT, 12, 31)


def create_record(year: int, item: RetainedItem) -> RetentionRecord:
    return RetentionRecord(kept_until=calculate_retention_end(year), content=RetainedContent(item=item))


def get_calendar_year(time: datetime | None) -> int:
    return (convert_to_tax_date(time) if time else get_current_date()).year


def list_filed_submissions(tax_return: TaxReturn) -> list[Submission]:
    return [submission for submission in tax_return.submissions if submission.state in FILED_STATES]


def sum_retained_cents(tax_return: TaxReturn) -> int:
    return sum(payment.retained_cents for payment in tax_return.payments)


def calculate_deletion_refund(tax_return: TaxReturn) -> int:
    """A return that is deleted unfiled has no fee."""
    return 0 if list_filed_submissions(tax_return) else max(0, sum_retained_cents(tax_return))


def create_invoice_record(invoice: Invoice) -> RetentionRecord:
    item = RetainedInvoice(
        kind="invoice", number=invoice.number, issue_date=invoice.issue_date, invoice=invoice.content
    )
    return create_record(invoice.issue_date.year, item)


def create_filing_record(tax_return: TaxReturn, submission: Submission) -> RetentionRecord:
    answers = select_visible_answers(tax_return.answers, tax_return.year)
    persons = (answers.taxpayer, answers.spouse)
    item = RetainedFiling(
        kind="filing",
        submission_id=submission.id,
        tax_year=tax_return.year,
        form=submission.form,
        payload=submission.payload,
        clients=[
            RetainedClient.model_validate(person, from_attributes=True)
            for person in persons
            if person and person.last_name
        ],
        consent_hash=submission.consent_hash,
        has_spouse_consent=submission.has_spouse_consent,
        power_of_attorney_at=tax_return.power_of_attorney_at,
        receipt_number=submission.receipt_number,
        sent_at=submission.sent_at,
    )
    return create_record(get_calendar_year(submission.sent_at), item)


def create_balance_record(tax_return: TaxReturn) -> RetentionRecord | None:
    is_filed = bool(list_filed_submissions(tax_return))
    balance_cents = calculate_balance(tax_return) if is_filed else max(0, -sum_retained_cents(tax_return))
    open_payment_id = next((payment.id for payment in tax_return.payments if payment.is_in_progress), None)
    if balance_cents == 0 and open_payment_id is None:
        return None
    item = RetainedBalance(
        kind="balance",
        tax_year=tax_return.year,
        balance_cents=balance_cents,
        debtor_lines=[*list_address_lines(tax_return.answers), tax_return.user.email],
        open_payment_id=open_payment_id,
    )
    return create_record(get_calendar_year(tax_return.filed_at), item)


def create_return_records(tax_return: TaxReturn) -> list[RetentionRecord]:
    """The caller adds them to the session. Invoices are not among them, because they stay with the account."""
    records = [create_filing_record(tax_return, submission) for submission in list_filed_submissions(tax_return)]
    balance_record = create_balance_record(tax_return)
    return [*records, balance_record] if balance_record else records


def iterate_records(year: int) -> Iterator[RetainedItem]:
    """For the operator's audits."""
    statement = select(RetentionRecord.content).where(RetentionRecord.kept_until == calculate_retention_end(year))
    return (content.item for content in db.session.scalars(statement.execution_options(yield_per=100)))


def delete_expired_records() -> None:
    db.session.execute(delete(RetentionRecord).where(RetentionRecord.kept_until < get_current_date()))
    db.session.commit()
