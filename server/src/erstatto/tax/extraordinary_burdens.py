"""Außergewöhnliche Belastungen, §§ 33, 33a and 33b EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.household import CaredPerson
from erstatto.tax.answers.person import Person
from erstatto.tax.children import ChildClaim
from erstatto.tax.explanation import (
    Details,
    EstimateDetail,
    adjust_details,
    create_detail,
    drop_zero_details,
    itemize_amount,
    subtract_from_details,
    sum_details,
)
from erstatto.tax.maintenance import itemize_maintenance
from erstatto.tax.money import ceil_divide, ceil_to_euro, floor_to_euro
from erstatto.tax.tax_unit import TaxUnit, calculate_cost_share, calculate_share, itemize_by_person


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
    return itemize_amount("disabilityTravel", cents)


def calculate_medical_costs(unit: TaxUnit) -> tuple[int, int]:
    """Return the unit's part of the costs and of their refunds."""
    percent = unit.shares.medical_percent
    paid_cents = calculate_cost_share(unit, unit.deductions.medical_cents, percent)
    return paid_cents, floor_to_euro(calculate_share(unit, unit.deductions.medical_refund_cents, percent))


def itemize_general_burdens(unit: TaxUnit, total_income_cents: int) -> Details:
    """§ 33 EStG."""
    paid_cents, refund_cents = calculate_medical_costs(unit)
    details = itemize_amount("medical", paid_cents)
    details = subtract_from_details(details, refund_cents, "medicalRefund") + itemize_disability_travel(unit)
    burden_cents = calculate_reasonable_burden(total_income_cents, len(unit.child_claims), unit.has_splitting)
    deductible_cents = max(0, sum_details(details) - burden_cents)
    return adjust_details(details, deductible_cents, "reasonableBurden", {"burdenCents": burden_cents})


def itemize_disability(person: Person) -> Details:
    cents = get_disability_allowance(person.disability_degree, "helpless" in (person.disability_marks or []))
    return itemize_amount("disabilityAllowance", cents)


def itemize_child_burdens(claim: ChildClaim) -> Details:
    """The education allowance of § 33a (2) EStG and the child's disability allowance, half per parent."""
    child = claim.child
    month_count = claim.adult_month_count if child.adult_status == "trainingAway" else 0
    education_cents = law.EDUCATION_ALLOWANCE_CENTS * claim.adult_half_count // 24 if month_count else 0
    disability_cents = (
        get_disability_allowance(child.disability_degree, bool(child.is_helpless)) * claim.half_count // 2
    )
    return drop_zero_details(
        [
            create_detail("educationAllowance", education_cents, {"label": claim.label, "monthCount": month_count}),
            create_detail("childDisability", disability_cents, {"label": claim.label}),
        ]
    )


def count_carers(cared_person: CaredPerson, unit: TaxUnit) -> tuple[int, int]:
    """Return the carers within the unit and all carers. § 33b (6) EStG divides by their number, not by their effort."""
    if unit.individual_role is None:
        own_count = spouse_count = 2 if cared_person.carer == "both" else 1
    else:
        own_percent = calculate_share(unit, 100, unit.shares.care_percent)
        own_count, spouse_count = (1 if own_percent else 0), (2 if 0 < own_percent < 100 else 1)
    return own_count, (cared_person.carer_count or 1) - 1 + spouse_count


def itemize_care(cared_person: CaredPerson, unit: TaxUnit) -> EstimateDetail:
    """Pflege-Pauschbetrag, § 33b (6) EStG."""
    full_cents = law.CARE_ALLOWANCES_CENTS[cared_person.care_level] if cared_person.care_level else 0
    own_count, total_count = count_carers(cared_person, unit)
    cents = ceil_to_euro(ceil_divide(full_cents * own_count, total_count))
    return create_detail("careAllowance", cents, {"label": cared_person.label or ""})


def itemize_extraordinary_burdens(unit: TaxUnit, total_income_cents: int) -> Details:
    return [
        *itemize_general_burdens(unit, total_income_cents),
        *itemize_by_person(unit, lambda income: itemize_disability(income.person)),
        *(detail for claim in unit.child_claims for detail in itemize_child_burdens(claim)),
        *(itemize_care(cared_person, unit) for cared_person in (unit.deductions.cared_persons or {}).values()),
        *(itemize_maintenance(recipient, unit) for recipient in (unit.deductions.supported_persons or {}).values()),
    ]
