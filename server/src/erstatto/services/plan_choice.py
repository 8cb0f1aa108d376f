from uuid import UUID

from erstatto.core.dependencies import get_current_time
from erstatto.core.errors import ApiError
from erstatto.models import TaxReturn, User
from erstatto.pricing.plans import PLANS, Plan
from erstatto.schemas.plans import SelectPlanRequest
from erstatto.services.assignments import assign_least_busy_advisor
from erstatto.services.balance import calculate_plan_fee, has_payment_in_progress
from erstatto.services.current_returns import lock_current_return
from erstatto.services.plan_availability import list_available_plans
from erstatto.services.return_access import commit_tax_return, lock_tax_return
from erstatto.services.return_status import (
    clear_plan,
    refresh_reviewed_status,
    refresh_status,
    require_editable,
    require_reviewed,
)


def require_no_payment_in_progress(tax_return: TaxReturn) -> None:
    if has_payment_in_progress(tax_return):
        raise ApiError(409, "paymentInProgress", "the plan cannot change while a payment is in progress")


def switch_plan(tax_return: TaxReturn, plan: Plan, has_power_of_attorney: bool) -> None:
    require_no_payment_in_progress(tax_return)
    if plan.has_advisor and not has_power_of_attorney:
        raise ApiError(409, "powerOfAttorneyRequired", f"planId={plan.id} needs hasPowerOfAttorney")
    clear_plan(tax_return, notice=None)
    tax_return.plan_id = plan.id
    if plan.has_advisor:
        tax_return.power_of_attorney_at = get_current_time()
        assign_least_busy_advisor(tax_return)


def select_plan(tax_return_id: UUID, user: User, request: SelectPlanRequest) -> TaxReturn:
    """Selecting the current plan again accepts its current quote, and keeps the advisor."""
    tax_return = lock_current_return(tax_return_id, user)
    require_editable(tax_return)
    require_reviewed(tax_return)
    plan = PLANS[request.plan_id]
    if plan not in list_available_plans(tax_return):
        raise ApiError(409, "planUnavailable", f"planId={plan.id} is not available for this return")
    fee_cents = calculate_plan_fee(tax_return, plan).total_cents
    if plan.fee_model == "quoted" and request.expected_fee_cents != fee_cents:
        raise ApiError(409, "quoteChanged", f"expectedFeeCents={request.expected_fee_cents} is not {fee_cents}")
    if plan.id != tax_return.plan_id:
        switch_plan(tax_return, plan, request.has_power_of_attorney)
    tax_return.accepted_fee_cents = fee_cents
    refresh_status(tax_return)
    commit_tax_return(tax_return)
    return tax_return


def leave_plan(tax_return_id: UUID, user: User) -> TaxReturn:
    """Payments stay credited to the return."""
    tax_return = lock_tax_return(tax_return_id, user)
    require_editable(tax_return)
    require_no_payment_in_progress(tax_return)
    clear_plan(tax_return, notice=None)
    refresh_reviewed_status(tax_return)
    commit_tax_return(tax_return)
    return tax_return
