"""Sonderausgaben other than provision expenses, §§ 10, 10b and 10c EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.business import list_businesses
from erstatto.tax.children import ChildClaim, list_childcare_months
from erstatto.tax.education import itemize_first_education
from erstatto.tax.explanation import (
    Details,
    DetailValues,
    adjust_details,
    cap_details,
    create_detail,
    drop_zero_details,
    sum_details,
)
from erstatto.tax.money import calculate_percent_up, ceil_divide, ceil_to_euro, floor_to_euro, sum_cents
from erstatto.tax.tax_unit import (
    TaxUnit,
    calculate_child_cost_share,
    calculate_cost_share,
    calculate_share,
    itemize_by_person,
    list_persons,
)
from erstatto.tax.withholding import sum_capital_field, sum_withheld_church_tax


def calculate_church_tax_flows(unit: TaxUnit, is_capital_in_tariff: bool) -> tuple[int, int]:
    """Return the church tax paid and refunded in the calendar year, § 10 (1) no. 4 EStG.

    Church tax on flat-taxed capital income does not count.
    """
    persons = list_persons(unit)
    paid_cents = sum_cents(
        sum_withheld_church_tax(persons),
        sum_capital_field(persons, "withheld_church_tax_cents") if is_capital_in_tariff else 0,
        calculate_share(unit, unit.advance_payments.church_tax_cents, unit.shares.advance_payment_percent),
        *(person.church_tax_arrears_cents for person in persons),
    )
    refund_cents = sum_cents(*(person.church_tax_refund_cents for person in persons))
    return ceil_to_euro(paid_cents), floor_to_euro(refund_cents)


def subtract_other_parent(total_cents: int | None, other_parent_cents: int | None) -> int:
    return max(0, (total_cents or 0) - (other_parent_cents or 0))


def itemize_child_costs(claim: ChildClaim, unit: TaxUnit) -> Details:
    """Childcare and school fees, § 10 (1) nos. 5 and 9 EStG.

    Each cap applies per child, so two parents who can both deduct have half of it each (BMF, 14 March 2012).
    """
    child, parameters = claim.child, unit.parameters
    details = []
    if child.childcare_cents:
        numerator, denominator = parameters.childcare_fraction
        paid_cents = subtract_other_parent(child.childcare_cents, child.other_parent_childcare_cents)
        parent_count = 2 if child.other_parent_childcare_cents and child.parents_live_together else 1
        maximum_cents = parameters.childcare_maximum_cents // parent_count
        cents = ceil_to_euro(ceil_divide(calculate_child_cost_share(unit, claim, paid_cents) * numerator, denominator))
        cents = min(cents, calculate_child_cost_share(unit, claim, maximum_cents))
        values: DetailValues = {
            "label": claim.label,
            "paidCents": paid_cents,
            "fraction": f"{numerator}/{denominator}",
            "maximumCents": maximum_cents,
        }
        if child.lives_in_household is False:
            details.append(create_detail("childcareOutsideHousehold", 0, {"label": claim.label}))
        elif list_childcare_months(claim, parameters.year):
            details.append(create_detail("childcare", cents, values))
        else:
            details.append(create_detail("childcareAboveAge", 0, {"label": claim.label}))
    if child.school_fee_cents:
        paid_cents = subtract_other_parent(child.school_fee_cents, child.other_parent_school_fee_cents)
        maximum_cents = law.SCHOOL_FEE_MAXIMUM_CENTS // (2 if child.other_parent_school_fee_cents else 1)
        cents = calculate_percent_up(calculate_child_cost_share(unit, claim, paid_cents), law.SCHOOL_FEE_PERCENT)
        cents = min(cents, calculate_child_cost_share(unit, claim, maximum_cents))
        values = {"label": claim.label, "paidCents": paid_cents, "maximumCents": maximum_cents}
        details.append(create_detail("schoolFees", cents, values))
    return details


def split_party_donations(unit: TaxUnit) -> tuple[int, int]:
    """Return the amount that earns the credit of § 34g EStG, and the amount above it that § 10b (2) deducts."""
    paid_cents = calculate_cost_share(unit, unit.deductions.party_donation_cents, unit.shares.donation_percent)
    tier_cents = unit.parameters.party_donation_tier_cents * len(unit.incomes)
    return min(paid_cents, tier_cents), min(max(0, paid_cents - tier_cents), tier_cents)


def sum_business_revenue(unit: TaxUnit) -> int:
    return sum(business.revenue_cents or 0 for person in list_persons(unit) for business in list_businesses(person))


def itemize_donations(unit: TaxUnit, total_income_cents: int) -> Details:
    """§ 10b EStG."""
    paid_cents = calculate_cost_share(unit, unit.deductions.donation_cents, unit.shares.donation_percent)
    maximum_cents = max(
        calculate_percent_up(max(0, total_income_cents), law.DONATION_INCOME_PERCENT),
        ceil_to_euro(sum_business_revenue(unit) * law.DONATION_REVENUE_BASIS_POINTS // 10_000),
    )
    details = cap_details([create_detail("donations", paid_cents)], maximum_cents, "donationCap")
    return drop_zero_details([*details, create_detail("partyDonations", split_party_donations(unit)[1])])


def itemize_special_expenses(unit: TaxUnit, total_income_cents: int, is_capital_in_tariff: bool) -> tuple[Details, int]:
    """Also return the church tax refund that exceeds the church tax paid, § 10 (4b) EStG."""
    paid_cents, refund_cents = calculate_church_tax_flows(unit, is_capital_in_tariff)
    church_details = [
        create_detail("churchTaxPaid", paid_cents),
        create_detail("churchTaxRefund", -min(refund_cents, paid_cents)),
    ]
    details = [
        *drop_zero_details(church_details),
        *(detail for claim in unit.child_claims for detail in itemize_child_costs(claim, unit)),
        *itemize_by_person(unit, lambda income: itemize_first_education(income.person, unit.parameters)),
        *itemize_donations(unit, total_income_cents),
    ]
    allowance_cents = law.SPECIAL_EXPENSE_ALLOWANCE_CENTS * len(unit.incomes)
    key = "belowSpecialExpenseAllowance" if details else "specialExpenseAllowance"
    details = adjust_details(
        details, max(sum_details(details), allowance_cents), key, {"allowanceCents": allowance_cents}
    )
    return details, max(0, refund_cents - paid_cents)
