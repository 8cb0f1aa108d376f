"""The status rules of a return, as functions of its rows."""

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models.tax_returns import FILED_STATUSES, PlanNotice, ReturnStatus, TaxReturn, TimelineEvent
from erstatto.schemas.tax_returns import NextAction
from erstatto.services.advisor_status import end_advisor_plan, has_consent, has_open_tasks, is_approved
from erstatto.services.balance import (
    find_unstarted_payment,
    has_payment_in_progress,
    is_prepayment_outstanding,
    is_quote_raised,
    needs_notice_confirmation,
)
from erstatto.services.plan_availability import get_valid_plan_id


def require_editable(tax_return: TaxReturn) -> None:
    if not tax_return.is_editable:
        raise ApiError(409, "returnLocked", f"status={tax_return.status} allows no change")


def require_filed(tax_return: TaxReturn) -> None:
    if tax_return.status not in FILED_STATUSES:
        raise ApiError(409, "returnNotFiled", f"status={tax_return.status} is not one of {FILED_STATUSES}")


def is_answered(tax_return: TaxReturn) -> bool:
    return not tax_return.summary.missing_fields and not tax_return.summary.block_reasons


def is_complete(tax_return: TaxReturn) -> bool:
    return is_answered(tax_return) and not tax_return.summary.filing_problems


def require_reviewed(tax_return: TaxReturn) -> None:
    """A draft is incomplete, has a filing problem, or was rejected and needs its Review confirmed again."""
    if tax_return.status in ("draft", "rejected"):
        raise ApiError(409, "returnIncomplete", f"status={tax_return.status} needs complete and reviewed answers")


def require_filing_hash(tax_return: TaxReturn, filing_hash: str) -> None:
    if filing_hash != tax_return.summary.filing_hash:
        raise ApiError(409, "filingDataChanged", "filingHash does not match the current filing data")


def derive_status(tax_return: TaxReturn) -> ReturnStatus:
    if not is_complete(tax_return):
        return "draft"
    if tax_return.plan_id is None:
        return "ready"
    if tax_return.has_advisor_plan and not is_approved(tax_return):
        return "inAdvisorReview"
    if tax_return.summary.prepay_reasons:
        return "awaitingPayment"
    return "inAdvisorReview" if tax_return.has_advisor_plan else "ready"


def set_status(tax_return: TaxReturn, status: ReturnStatus) -> None:
    if status != tax_return.status:
        tax_return.status = status
        db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind=status))


def clear_plan(tax_return: TaxReturn, notice: PlanNotice | None) -> None:
    end_advisor_plan(tax_return)
    tax_return.plan_id = None
    tax_return.plan_notice = notice


def clear_unavailable_plan(tax_return: TaxReturn) -> None:
    if tax_return.plan_id and not get_valid_plan_id(tax_return):
        clear_plan(tax_return, PlanNotice(kind="noLongerAvailable", plan_id=tax_return.plan_id, reason=None))


def refresh_status(tax_return: TaxReturn) -> None:
    """Clear a plan that no longer fits, then derive the status. For editable returns only."""
    clear_unavailable_plan(tax_return)
    set_status(tax_return, derive_status(tax_return))


def refresh_reviewed_status(tax_return: TaxReturn) -> None:
    """For a change by staff, which must not take the place of the filer's Review."""
    if tax_return.is_editable and tax_return.status not in ("draft", "rejected"):
        refresh_status(tax_return)


def get_action_before_filing(tax_return: TaxReturn) -> NextAction:
    if get_valid_plan_id(tax_return) is None:
        return "choosePlan"
    if is_quote_raised(tax_return):
        return "acceptQuote"
    if tax_return.has_advisor_plan and not is_approved(tax_return):
        return "awaitApproval"
    if is_prepayment_outstanding(tax_return):
        return "awaitPayment" if has_payment_in_progress(tax_return) else "pay"
    return "awaitAdvisorFiling" if has_consent(tax_return) else "submit"


def get_action_after_filing(tax_return: TaxReturn) -> NextAction:
    if tax_return.status == "closed":
        return "none"
    if find_unstarted_payment(tax_return):
        return "pay"
    if tax_return.status == "submitted":
        return "awaitNotice"
    if has_payment_in_progress(tax_return):
        return "awaitPayment"
    return "awaitNoticeCheck" if needs_notice_confirmation(tax_return) else "awaitRefund"


def get_next_action(tax_return: TaxReturn) -> NextAction:
    if tax_return.status == "submitting":
        return "awaitFiling"
    if has_open_tasks(tax_return):
        return "answerAdvisor"
    if tax_return.status == "rejected":
        return "fixRejection"
    if tax_return.status == "draft":
        return "review" if is_answered(tax_return) else "answerQuestions"
    return get_action_before_filing(tax_return) if tax_return.is_editable else get_action_after_filing(tax_return)


def require_confirmed_plan(tax_return: TaxReturn) -> None:
    """What both payment and filing need. The deadline can pass, and the quote can rise, after the plan is chosen."""
    require_reviewed(tax_return)
    if tax_return.plan_id is None:
        raise ApiError(409, "planRequired", "planId is not set")
    if get_valid_plan_id(tax_return) is None:
        raise ApiError(409, "planUnavailable", f"planId={tax_return.plan_id} is no longer available")
    if is_quote_raised(tax_return):
        raise ApiError(409, "quoteChanged", "the quote is higher than the accepted one")
    if tax_return.has_advisor_plan and not is_approved(tax_return):
        raise ApiError(409, "approvalRequired", "the advisor has not approved the current filing data")
