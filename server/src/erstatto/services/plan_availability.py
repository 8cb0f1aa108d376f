"""Which plans a return can use."""

from erstatto.core.clock import convert_to_tax_date
from erstatto.core.dependencies import get_current_date
from erstatto.models import TaxReturn
from erstatto.pricing.plans import PLANS, FilerType, Plan, PlanId, get_filer_type, list_selectable_plans
from erstatto.tax.answers import list_income_types
from erstatto.tax.deadlines import calculate_due_date


def get_return_filer_type(tax_return: TaxReturn) -> FilerType:
    return get_filer_type(list_income_types(tax_return.answers))


def is_past_deadline(tax_return: TaxReturn) -> bool:
    """Only a compulsory return that is not filed yet can be late. A carried loss alone does not make it so."""
    reasons = set(tax_return.summary.filing_duty_reasons) - {"carriedLoss"}
    if not tax_return.is_editable or not reasons:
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
    if plan_id and tax_return.is_editable and PLANS[plan_id] not in list_available_plans(tax_return):
        return None
    return plan_id
