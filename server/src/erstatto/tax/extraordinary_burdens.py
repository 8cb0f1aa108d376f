"""Außergewöhnliche Belastungen, §§ 33, 33a and 33b EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.household import CaredPerson, SupportedPerson
from erstatto.tax.answers.person import Person
from erstatto.tax.children import ChildClaim
from erstatto.tax.explanation import (
    Details,
    DetailValues,
    EstimateDetail,
    adjust_details,
    create_detail,
    drop_zero_details,
    subtract_from_details,
    sum_details,
)
from erstatto.tax.money import ceil_divide, ceil_to_euro, floor_to_euro
from erstatto.tax.tax_unit import TaxUnit, calculate_cost_share, calculate_share, itemize_by_person
from erstatto.tax.year_table import YearParameters


def calculate_reasonable_burden(total_income_cents: int, child_count: int, has_splitting: bool) -> int:
    """Zumutbare Belastung, § 33 (3) EStG. Each rate applies only to its own band (BFH VI R 75/14)."""
    if child_count > 0:
        group = "manyChildren" if child_count > 2 else "children"
    else:
        group = "splitting" if has_splitting else "basic"
    lower_cents, upper_cents = law.REASONABLE_BURDEN_BOUNDS_CENTS
    income_cents = max(0, total_income_cents)
    bands_cents = [
        min(income_cents, lower_cents),
        max(0, min(income_cents, upper_cents) - lower_cents),
        max(0, income_cents - upper_cents),
    ]
    percents = law.REASONABLE_BURDEN_PERCENTS[group]
    return floor_to_euro(sum(cents * percent for cents, percent in zip(bands_cents, percents, strict=True)) // 100)


def get_disability_allowance(degree: int | None, is_helpless: bool) -> int:
    """§ 33b (3) EStG."""
    return (
        law.HELPLESS_ALLOWANCE_CENTS
        if is_helpless
        else law.DISABILITY_ALLOWANCES_CENTS.get((degree or 0) // 10 * 10, 0)
    )


def get_disability_travel_allowance(degree: int | None, marks: list[str]) -> int:
    """§ 33 (2a) EStG."""
    if "severeWalking" in marks or "helpless" in marks:
        return law.SEVERE_DISABILITY_TRAVEL_CENTS
    return law.DISABILITY_TRAVEL_CENTS if (degree or 0) >= (70 if "walking" in marks else 80) else 0


def itemize_disability_travel(unit: TaxUnit) -> Details:
    cents = sum(
        get_disability_travel_allowance(income.person.disability_degree, list(income.person.disability_marks or []))
        for income in unit.incomes
    )
    for claim in unit.child_claims:
        marks = ["helpless"] if claim.child.is_helpless else []
        cents += get_disability_travel_allowance(claim.child.disability_degree, marks) * claim.half_count // 2
    return drop_zero_details([create_detail("disabilityTravel", cents)])


def itemize_general_burdens(unit: TaxUnit, total_income_cents: int) -> Details:
    """§ 33 EStG."""
    percent = unit.shares.medical_percent
    paid_cents = calculate_cost_share(unit, unit.deductions.medical_cents, percent)
    refund_cents = floor_to_euro(calculate_share(unit, unit.deductions.medical_refund_cents, percent))
    details = drop_zero_details([create_detail("medical", paid_cents)])
    details = subtract_from_details(details, refund_cents, "medicalRefund") + itemize_disability_travel(unit)
    burden_cents = calculate_reasonable_burden(total_income_cents, len(unit.child_claims), unit.has_splitting)
    deductible_cents = max(0, sum_details(details) - burden_cents)
    return adjust_details(details, deductible_cents, "reasonableBurden", {"burdenCents": burden_cents})


def itemize_disability(person: Person) -> Details:
    cents = get_disability_allowance(person.disability_degree, "helpless" in (person.disability_marks or []))
    return drop_zero_details([create_detail("disabilityAllowance", cents)])


def itemize_child_burdens(claim: ChildClaim) -> Details:
    """The education allowance of § 33a (2) EStG and the child's disability allowance, half per parent."""
    child = claim.child
    month_count = claim.adult_month_count if child.adult_status == "trainingAway" else 0
    education_cents = law.EDUCATION_ALLOWANCE_CENTS * month_count * claim.half_count // 24
    disability_cents = (
        get_disability_allowance(child.disability_degree, bool(child.is_helpless)) * claim.half_count // 2
    )
    return drop_zero_details(
        [
            create_detail("educationAllowance", education_cents, {"label": claim.label, "monthCount": month_count}),
            create_detail("childDisability", disability_cents, {"label": claim.label}),
        ]
    )


def itemize_care(cared: CaredPerson, unit: TaxUnit) -> EstimateDetail:
    """Pflege-Pauschbetrag, § 33b (6) EStG."""
    full_cents = law.CARE_ALLOWANCES_CENTS[cared.care_level] if cared.care_level else 0
    cents = calculate_cost_share(unit, ceil_divide(full_cents, cared.carer_count or 1), unit.shares.care_percent)
    return create_detail("careAllowance", cents, {"label": cared.label or ""})


def calculate_maintenance_maximum(supported: SupportedPerson, parameters: YearParameters) -> int:
    """§ 33a (1) and (3) EStG. The annual amounts are prorated by month and scaled by the recipient's country."""
    month_count = supported.month_count or 12
    percent = law.MAINTENANCE_COUNTRY_PERCENTS[supported.residence or "germany"]

    def prorate_amount(annual_cents: int, scale_percent: int) -> int:
        return ceil_to_euro(ceil_divide(annual_cents * month_count * scale_percent, 12 * 100))

    benefit_cents, grant_cents = floor_to_euro(supported.benefit_cents or 0), floor_to_euro(supported.grant_cents or 0)
    allowance_cents = prorate_amount(law.MAINTENANCE_BENEFIT_ALLOWANCE_CENTS, 100)
    own_cents = floor_to_euro(supported.income_cents or 0) + max(0, benefit_cents - allowance_cents)
    counted_cents = max(0, own_cents - prorate_amount(law.MAINTENANCE_INCOME_ALLOWANCE_CENTS, percent))
    counted_cents += max(0, grant_cents - max(0, allowance_cents - benefit_cents))
    basic_cents = prorate_amount(parameters.tariff.basic_allowance_euro * 100, percent)
    return max(0, basic_cents + ceil_to_euro(supported.health_insurance_cents or 0) - counted_cents)


def itemize_maintenance(supported: SupportedPerson, unit: TaxUnit) -> EstimateDetail:
    """For a member of the household, the maximum is presumed to have been spent (R 33a.1 EStR)."""
    values: DetailValues = {"label": supported.label or ""}
    if supported.is_eligible is False:
        return create_detail("ineligibleMaintenance", 0, values)
    maximum_cents = calculate_maintenance_maximum(supported, unit.parameters)
    cents = maximum_cents if supported.residence == "household" else min(supported.paid_cents or 0, maximum_cents)
    share_cents = calculate_cost_share(unit, cents, unit.shares.maintenance_percent)
    return create_detail("maintenance", share_cents, values | {"maximumCents": maximum_cents})


def itemize_extraordinary_burdens(unit: TaxUnit, total_income_cents: int) -> Details:
    return [
        *itemize_general_burdens(unit, total_income_cents),
        *itemize_by_person(unit, lambda income: itemize_disability(income.person)),
        *(detail for claim in unit.child_claims for detail in itemize_child_burdens(claim)),
        *(itemize_care(cared, unit) for cared in (unit.deductions.cared_persons or {}).values()),
        *(itemize_maintenance(supported, unit) for supported in (unit.deductions.supported_persons or {}).values()),
    ]
