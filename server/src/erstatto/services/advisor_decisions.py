from uuid import UUID

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import TaxReturn, TimelineEvent, User
from erstatto.models.tax_returns import PlanNotice
from erstatto.services.access_log import add_access
from erstatto.services.advisor_status import has_open_tasks, is_approved
from erstatto.services.current_returns import lock_current_return
from erstatto.services.messages import add_advisor_thread_message
from erstatto.services.return_access import commit_tax_return, lock_tax_return
from erstatto.services.return_status import (
    clear_plan,
    refresh_reviewed_status,
    refresh_status,
    require_editable,
    require_filing_hash,
    require_reviewed,
)


def approve_return(tax_return_id: UUID, advisor: User, filing_hash: str) -> TaxReturn:
    tax_return = lock_current_return(tax_return_id, advisor)
    require_editable(tax_return)
    require_reviewed(tax_return)
    require_filing_hash(tax_return, filing_hash)
    if has_open_tasks(tax_return):
        raise ApiError(409, "tasksOpen", "each document request and proposal must be answered or withdrawn first")
    add_access(tax_return.id, advisor, "approve")
    if not is_approved(tax_return):
        tax_return.approval_hash = filing_hash
        tax_return.approved_answers = tax_return.answers
        db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="approved", advisor_id=advisor.id))
        add_advisor_thread_message(tax_return, advisor, "approval", "")
        refresh_status(tax_return)
    commit_tax_return(tax_return)
    return tax_return


def decline_return(tax_return_id: UUID, advisor: User, reason: str) -> None:
    """The filer chooses a plan again. Payments stay credited to the return."""
    tax_return = lock_tax_return(tax_return_id, advisor)
    require_editable(tax_return)
    add_access(tax_return.id, advisor, "decline", reason)
    add_advisor_thread_message(tax_return, advisor, "decline", reason)
    db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="advisorDeclined", advisor_id=advisor.id))
    clear_plan(tax_return, PlanNotice(kind="declined", plan_id=tax_return.plan_id, reason=reason))
    refresh_reviewed_status(tax_return)
    commit_tax_return(tax_return)
