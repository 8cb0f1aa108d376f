"""The status rules of a return, as functions of its rows."""

from erstatto.core.clock import convert_to_tax_date
from erstatto.core.database import db
from erstatto.core.dependencies import get_current_date
from erstatto.core.errors import ApiError
from erstatto.models.tax_returns import ReturnStatus, TaxReturn, TimelineEvent
from erstatto.pricing.plans import PLANS, FilerType, Plan, PlanId, calculate_fee, get_filer_type, list_selectable_plans
from erstatto.schemas.tax_returns import NextAction
from erstatto.tax.answers import list_income_types
from erstatto.tax.deadlines import calculate_due_date

EDITABLE_STATUSES: tuple[ReturnStatus, ...] = ("draft", "ready", "inAdvisorReview", "awaitingPayment", "rejected")


def require_editable(tax_return: TaxReturn) -> None:
    if tax_return.status not in EDITABLE_STATUSES:
        raise ApiError(409, "returnLocked", f"status={tax_return.status} allows no change")


def is_complete(tax_return: TaxReturn) -> bool:
    return not tax_return.summary.missing_fields and not tax_return.summary.block_reasons


def require_reviewed(tax_return: TaxReturn) -> None:
    """A draft is incomplete, or was rejected and needs its Review confirmed again."""
    if tax_return.status in ("draft", "rejected"):
        raise ApiError(409, "returnIncomplete", f"status={tax_return.status} needs complete and reviewed answers")


def get_return_filer_type(tax_return: TaxReturn) -> FilerType:
    return get_filer_type(list_income_types(tax_return.answers))


def is_past_deadline(tax_return: TaxReturn) -> bool:
    """Only a compulsory return that is not filed yet can be late."""
    if tax_return.status not in EDITABLE_STATUSES or not tax_return.summary.filing_duty_reasons:
        return False
    return get_current_date() > calculate_due_date(tax_return.year, "selfFiled")


def list_available_plans(tax_return: TaxReturn) -> list[Plan]:
    """A self-service plan that was paid for by the deadline stays available after it."""
    due_date = calculate_due_date(tax_return.year, "selfFiled")
    is_paid_in_time = any(
        payment.state in ("paid", "pending") and convert_to_tax_date(payment.created_at) <= due_date
        for payment in tax_return.payments
    )
    is_late = is_past_deadline(tax_return) and not is_paid_in_time
    return list_selectable_plans(get_return_filer_type(tax_return), is_late)


def get_valid_plan_id(tax_return: TaxReturn) -> PlanId | None:
    """Return None for a chosen plan that has lapsed since, as it does when the deadline passes."""
    plan_id = tax_return.plan_id
    if plan_id and tax_return.status in EDITABLE_STATUSES and PLANS[plan_id] not in list_available_plans(tax_return):
        return None
    return plan_id


def calculate_plan_fee(tax_return: TaxReturn, plan: Plan) -> int:
    estimate = tax_return.summary.estimate
    return calculate_fee(plan, estimate.result_cents if estimate else 0)


def calculate_balance(tax_return: TaxReturn) -> int:
    """The fee less what was paid and not refunded."""
    plan_id = get_valid_plan_id(tax_return)
    fee_cents = calculate_plan_fee(tax_return, PLANS[plan_id]) if plan_id else 0
    return fee_cents - sum(payment.amount_cents for payment in tax_return.payments if payment.state == "paid")


def has_pending_payment(tax_return: TaxReturn) -> bool:
    return any(payment.state == "pending" for payment in tax_return.payments)


def is_prepayment_outstanding(tax_return: TaxReturn) -> bool:
    return bool(tax_return.summary.prepay_reasons) and calculate_balance(tax_return) > 0


def derive_status(tax_return: TaxReturn) -> ReturnStatus:
    if not is_complete(tax_return):
        return "draft"
    if tax_return.plan_id is None:
        return "ready"
    if PLANS[tax_return.plan_id].has_advisor:
        return "inAdvisorReview"
    return "awaitingPayment" if tax_return.summary.prepay_reasons else "ready"


def set_status(tax_return: TaxReturn, status: ReturnStatus) -> None:
    if status != tax_return.status:
        tax_return.status = status
        db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind=status))


def refresh_status(tax_return: TaxReturn) -> None:
    """Clear a plan that no longer fits, then derive the status. For editable returns only."""
    tax_return.plan_id = get_valid_plan_id(tax_return)
    set_status(tax_return, derive_status(tax_return))


def get_next_action(tax_return: TaxReturn) -> NextAction:
    if tax_return.status == "draft":
        return "review" if is_complete(tax_return) else "answerQuestions"
    if tax_return.status == "rejected":
        return "fixRejection"
    if tax_return.status == "submitting":
        return "awaitFiling"
    if tax_return.status not in EDITABLE_STATUSES:
        return "awaitNotice"
    if get_valid_plan_id(tax_return) is None:
        return "choosePlan"
    if is_prepayment_outstanding(tax_return):
        return "awaitPayment" if has_pending_payment(tax_return) else "pay"
    return "submit"


def require_available_plan(tax_return: TaxReturn) -> None:
    """The deadline can pass between the choice of a plan and the payment or filing."""
    if tax_return.plan_id is None:
        raise ApiError(409, "planRequired", "planId is not set")
    if get_valid_plan_id(tax_return) is None:
        raise ApiError(409, "planUnavailable", f"planId={tax_return.plan_id} is no longer available")
