"""The returns that do not move without an agent."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.models import StaffAccess, Submission, TaxReturn, User
from erstatto.schemas.support_console import OPEN_CASE_LIMIT, OpenCase, ReturnProblem
from erstatto.services.assignments import IS_WAITING

# The periodic task bridges a shorter outage of the filing gateway without anyone's help.
FILING_DELAY_THRESHOLD = timedelta(hours=1)


def create_problem_statements() -> dict[ReturnProblem, Select[UUID, int, str, datetime | None]]:
    """The most urgent problem comes first. Each statement selects id, year, email and start time, oldest first."""
    returns = select(TaxReturn.id, TaxReturn.year, User.email).join(User, User.id == TaxReturn.user_id)
    unknown = returns.add_columns(Submission.sent_at).join(Submission).where(Submission.state == "unknown")
    cutoff_time = get_current_time() - FILING_DELAY_THRESHOLD
    # A submission that an agent has queued again keeps its created_at.
    recent_resolutions = select(StaffAccess.id).where(
        StaffAccess.tax_return_id == TaxReturn.id,
        StaffAccess.action == "resolveFiling",
        StaffAccess.occurred_at >= cutoff_time,
    )
    delayed = (
        returns.add_columns(Submission.created_at)
        .join(Submission)
        # Each retry passes through `sending`.
        .where(Submission.state.in_(("queued", "sending")))
        .where(Submission.created_at < cutoff_time, ~recent_resolutions.exists())
    )
    unassigned = returns.add_columns(TaxReturn.queue_state_since).where(IS_WAITING)
    return {
        "unknownOutcome": unknown.order_by(Submission.sent_at),
        "filingDelayed": delayed.order_by(Submission.created_at),
        "noAdvisor": unassigned.order_by(TaxReturn.queue_state_since),
    }


def list_open_cases() -> list[OpenCase]:
    """The oldest OPEN_CASE_LIMIT of each problem. A return is listed once, with its most urgent problem."""
    cases: dict[UUID, OpenCase] = {}
    for problem, statement in create_problem_statements().items():
        for tax_return_id, year, email, since in db.session.execute(statement.limit(OPEN_CASE_LIMIT)):
            case = OpenCase(id=tax_return_id, year=year, filer_email=email, problem=problem, since=since)
            cases.setdefault(tax_return_id, case)
    return list(cases.values())


def find_problem(tax_return_id: UUID) -> ReturnProblem | None:
    for problem, statement in create_problem_statements().items():
        if db.session.execute(statement.where(TaxReturn.id == tax_return_id)).first():
            return problem
    return None
