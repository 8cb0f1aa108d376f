"""Whose turn it is on an advisor plan. It is stored with the other columns by which the queue sorts and searches."""

from erstatto.core.dependencies import get_current_time
from erstatto.models.tax_returns import QueueState, TaxReturn
from erstatto.schemas.tax_returns import NextAction
from erstatto.services.filer_names import format_filer_name
from erstatto.services.return_status import get_next_action
from erstatto.tax.deadlines import calculate_due_date

QUEUE_STATES_BY_ACTION: dict[NextAction, QueueState] = {
    "awaitApproval": "advisorTurn",
    "fixRejection": "advisorTurn",
    "awaitNoticeCheck": "advisorTurn",
    "answerAdvisor": "filerTurn",
    "awaitAdvisorFiling": "readyToFile",
}


def derive_queue_state(tax_return: TaxReturn) -> QueueState | None:
    if not tax_return.has_advisor_plan:
        return None
    if tax_return.advisor_id is None and tax_return.status != "closed":
        return "unassigned"
    return QUEUE_STATES_BY_ACTION.get(get_next_action(tax_return), "filerTurn" if tax_return.is_editable else "filed")


def refresh_queue_state(tax_return: TaxReturn) -> None:
    queue_state = derive_queue_state(tax_return)
    if queue_state != tax_return.queue_state:
        tax_return.queue_state = queue_state
        tax_return.queue_state_since = get_current_time()
    if queue_state:
        kind = "advised" if tax_return.summary.filing_duty_reasons else "voluntary"
        tax_return.due_date = calculate_due_date(tax_return.year, kind)
        tax_return.filer_name = format_filer_name(tax_return.answers) or tax_return.filer_name
