"""A return's fee and what is still owed on it, as functions of its rows."""

from erstatto.models import Payment, Refund, TaxReturn
from erstatto.pricing.fees import Fee, FeeBasis, calculate_fee, reduce_fee
from erstatto.pricing.plans import PLANS, Plan
from erstatto.services.plan_availability import get_valid_plan_id


def calculate_plan_fee(tax_return: TaxReturn, plan: Plan) -> Fee:
    """The result is the assessed one if it is known, and the estimate otherwise."""
    estimate = tax_return.summary.estimate
    estimated_cents = estimate.result_cents if estimate else 0
    basis = FeeBasis(
        result_cents=estimated_cents if tax_return.assessed_refund_cents is None else tax_return.assessed_refund_cents,
        factors=tax_return.summary.quote_factors,
        document_count=tax_return.business_document_count,
        transaction_count=tax_return.business_transaction_count,
    )
    return calculate_fee(plan, basis)


def follows_assessment(tax_return: TaxReturn) -> bool:
    plan_id = tax_return.plan_id
    return tax_return.assessed_refund_cents is not None and bool(plan_id and PLANS[plan_id].percent)


def calculate_contract_fee(tax_return: TaxReturn) -> Fee | None:
    """Filing freezes the fee. After that only a share of the refund changes, and a prepaid one never rises."""
    plan_id, frozen_fee = get_valid_plan_id(tax_return), tax_return.frozen_fee
    if plan_id is None:
        return None
    if frozen_fee and not follows_assessment(tax_return):
        return frozen_fee
    fee = calculate_plan_fee(tax_return, PLANS[plan_id])
    if frozen_fee and tax_return.summary.prepay_reasons:
        return reduce_fee(fee, "prepaidLimit", fee.total_cents - frozen_fee.total_cents)
    return fee


def list_refunds(tax_return: TaxReturn) -> list[Refund]:
    return [refund for payment in tax_return.payments for refund in payment.refunds]


def calculate_return_fee(tax_return: TaxReturn) -> Fee | None:
    fee = calculate_contract_fee(tax_return)
    return fee and reduce_fee(fee, "goodwill", sum(refund.waived_cents for refund in list_refunds(tax_return)))


def calculate_balance(tax_return: TaxReturn) -> int:
    """The fee less what was paid and not refunded. Negative for an overpayment."""
    fee = calculate_return_fee(tax_return)
    return (fee.total_cents if fee else 0) - sum(payment.retained_cents for payment in tax_return.payments)


def has_payment_in_progress(tax_return: TaxReturn) -> bool:
    return any(payment.is_in_progress for payment in tax_return.payments)


def find_unstarted_payment(tax_return: TaxReturn) -> Payment | None:
    return next((p for p in tax_return.payments if p.state == "pending" and not p.is_in_progress), None)


def is_prepayment_outstanding(tax_return: TaxReturn) -> bool:
    return bool(tax_return.summary.prepay_reasons) and calculate_balance(tax_return) > 0


def is_quote_raised(tax_return: TaxReturn) -> bool:
    plan = PLANS[tax_return.plan_id] if tax_return.plan_id else None
    if plan is None or plan.fee_model != "quoted" or not tax_return.is_editable:
        return False
    return calculate_plan_fee(tax_return, plan).total_cents > (tax_return.accepted_fee_cents or 0)


def needs_notice_confirmation(tax_return: TaxReturn) -> bool:
    """An overpayment based on the figure that the filer typed is refunded once the advisor has checked it."""
    return follows_assessment(tax_return) and not tax_return.is_notice_confirmed and calculate_balance(tax_return) < 0
