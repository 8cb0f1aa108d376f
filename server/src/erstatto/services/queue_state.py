"""Whose turn it is on an advisor plan. It is stored with the other columns by which the queue sorts and searches."""

from datetime import date

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.models import Message
from erstatto.models.tax_returns import QueueState, TaxReturn
from erstatto.notice.models import Verdict
from erstatto.schemas.tax_returns import NextAction
from erstatto.services.advisor_status import has_open_tasks
from erstatto.services.filer_names import format_name
from erstatto.services.notices import find_objection_due_date
from erstatto.services.return_status import get_next_action
from erstatto.tax.deadlines import calculate_due_date

QUEUE_STATES_BY_ACTION: dict[NextAction, QueueState] = {
    "awaitApproval": "advisorTurn",
    "fixRejection": "advisorTurn",
    "awaitNoticeCheck": "advisorTurn",
    "answerAdvisor": "filerTurn",
    "awaitAdvisorFiling": "readyToFile",
}
ADVERSE_VERDICTS: tuple[Verdict, ...] = ("worse", "lossReduced")


def has_unanswered_notice(tax_return: TaxReturn) -> bool:
    """A notice to the filer's disadvantage waits for the advisor's next message: an objection has a deadline."""
    if not any(notice.comparison.verdict in ADVERSE_VERDICTS for notice in tax_return.notices or []):
        return False
    statement = select(Message.kind).where(
        Message.thread_id == tax_return.id, (Message.kind == "notice") | (Message.side == "staff")
    )
    if not has_open_tasks(tax_return):
        # A document request only pauses the advisor's turn, until the filer has answered it.
        statement = statement.where(Message.kind != "documentRequest")
    return db.session.scalar(statement.order_by(Message.sequence_number.desc()).limit(1)) == "notice"


def derive_queue_state(tax_return: TaxReturn) -> QueueState | None:
    if not tax_return.has_advisor_plan:
        return None
    if tax_return.advisor_id is None and tax_return.status != "closed":
        return "unassigned"
    if tax_return.advisor_id and has_unanswered_notice(tax_return):
        return "advisorTurn"
    return QUEUE_STATES_BY_ACTION.get(get_next_action(tax_return), "filerTurn" if tax_return.is_editable else "filed")


def calculate_filing_due_date(tax_return: TaxReturn) -> date:
    return calculate_due_date(tax_return.year, "advised" if tax_return.summary.filing_duty_reasons else "voluntary")


def refresh_queue_state(tax_return: TaxReturn) -> None:
    queue_state = derive_queue_state(tax_return)
    if queue_state != tax_return.queue_state:
        tax_return.queue_state = queue_state
        tax_return.queue_state_since = get_current_time()
    if queue_state:
        tax_return.due_date = find_objection_due_date(tax_return) or calculate_filing_due_date(tax_return)
        tax_return.filer_name = format_name(tax_return.answers.taxpayer) or tax_return.filer_name
