"""Childcare and school fees, § 10 (1) nos. 5 and 9 EStG.

Each cap applies per child, so two parents who can both deduct have half of it each (BMF, 14 March 2012).
"""

from erstatto.tax import statutory_values as law
from erstatto.tax.children import ChildClaim, list_childcare_months
from erstatto.tax.explanation import Details, DetailValues, create_detail
from erstatto.tax.money import ceil_divide, ceil_percent_to_euro, ceil_to_euro
from erstatto.tax.tax_unit import TaxUnit, calculate_child_cost_share


def subtract_other_parent_payment(total_cents: int | None, other_parent_cents: int | None) -> int:
    return max(0, (total_cents or 0) - (other_parent_cents or 0))


def itemize_childcare(claim: ChildClaim, unit: TaxUnit) -> Details:
    child, parameters = claim.child, unit.parameters
    if not child.childcare_cents:
        return []
    if child.lives_in_household is False:
        return [create_detail("childcareOutsideHousehold", 0, {"label": claim.label})]
    if not list_childcare_months(claim, parameters.year):
        return [create_detail("childcareAboveAge", 0, {"label": claim.label})]
    numerator, denominator = parameters.childcare_fraction
    paid_cents = subtract_other_parent_payment(child.childcare_cents, child.other_parent_childcare_cents)
    parent_count = 2 if child.other_parent_childcare_cents and child.parents_live_together else 1
    maximum_cents = parameters.childcare_maximum_cents // parent_count
    own_cents = ceil_to_euro(ceil_divide(calculate_child_cost_share(unit, claim, paid_cents) * numerator, denominator))
    deductible_cents = min(own_cents, calculate_child_cost_share(unit, claim, maximum_cents))
    values: DetailValues = {
        "label": claim.label,
        "paidCents": paid_cents,
        "fraction": f"{numerator}/{denominator}",
        "maximumCents": maximum_cents,
    }
    return [create_detail("childcare", deductible_cents, values)]


def itemize_school_fees(claim: ChildClaim, unit: TaxUnit) -> Details:
    child = claim.child
    if not child.school_fee_cents:
        return []
    paid_cents = subtract_other_parent_payment(child.school_fee_cents, child.other_parent_school_fee_cents)
    maximum_cents = law.SCHOOL_FEE_MAXIMUM_CENTS // (2 if child.other_parent_school_fee_cents else 1)
    own_cents = ceil_percent_to_euro(calculate_child_cost_share(unit, claim, paid_cents), law.SCHOOL_FEE_PERCENT)
    deductible_cents = min(own_cents, calculate_child_cost_share(unit, claim, maximum_cents))
    values: DetailValues = {"label": claim.label, "paidCents": paid_cents, "maximumCents": maximum_cents}
    return [create_detail("schoolFees", deductible_cents, values)]


def itemize_child_costs(claim: ChildClaim, unit: TaxUnit) -> Details:
    return itemize_childcare(claim, unit) + itemize_school_fees(claim, unit)
