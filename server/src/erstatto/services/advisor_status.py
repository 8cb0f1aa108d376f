"""Approval, consent and open tasks of a return on an advisor plan, and how the advisor's part ends."""

from erstatto.core.database import db
from erstatto.core.realtime import queue_event
from erstatto.models import AdvisorNote, TaxReturn, TimelineEvent
from erstatto.models.tax_returns import FILED_STATUSES


def list_open_tasks(tax_return: TaxReturn) -> list[AdvisorNote]:
    """A return without an advisor plan has none, and costs no query."""
    return [note for note in tax_return.notes if note.state == "open"] if tax_return.has_advisor_plan else []


def has_open_tasks(tax_return: TaxReturn) -> bool:
    return bool(list_open_tasks(tax_return))


def is_approved(tax_return: TaxReturn) -> bool:
    return tax_return.approval_hash == tax_return.summary.filing_hash


def has_consent(tax_return: TaxReturn) -> bool:
    return tax_return.consent_hash == tax_return.summary.filing_hash


def remove_advisor(tax_return: TaxReturn) -> None:
    """This ends the advisor's access. A successor has to approve an unfiled return again."""
    if tax_return.advisor_id:
        queue_event(tax_return.advisor_id, "returnChanged", tax_return.id)
    tax_return.advisor = None
    tax_return.advisor_id = None
    if tax_return.status not in FILED_STATUSES:  # A return that is being sent can still be rejected.
        tax_return.approval_hash = None
        tax_return.approved_answers = None


def end_advisor_plan(tax_return: TaxReturn) -> None:
    if not tax_return.has_advisor_plan:
        return
    for task in list_open_tasks(tax_return):
        task.state = "withdrawn"
    remove_advisor(tax_return)
    tax_return.consent_hash = None
    tax_return.power_of_attorney_at = None
    db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="advisorPlanEnded"))
