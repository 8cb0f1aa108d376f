"""Vorsorgeaufwendungen, § 10 (1) nos. 2, 3 and 3a EStG.

Notices work in whole euros: each person's contributions are rounded up, and subsidies and reductions down.
"""

from dataclasses import dataclass

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.unanswered import EMPTY_INSURANCE
from erstatto.tax.explanation import (
    Details,
    DetailValues,
    adjust_details,
    create_detail,
    drop_zero_details,
    sum_details,
)
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.tax_unit import TaxUnit, calculate_child_cost_share, list_persons
from erstatto.tax.wage_statements import list_employments, sum_total_wage, sum_wage_statement_lines
from erstatto.tax.year_table import YearParameters

SUBSIDIZED_HEALTH_LINES = ("health_insurance_cents", "statutory_health_subsidy_cents", "private_health_subsidy_cents")


@dataclass(frozen=True)
class Contributions:
    """One person's health and other contributions after subsidies."""

    health_cents: int
    refund_cents: int
    sick_pay_reduction_cents: int
    care_cents: int
    other_cents: int
    maximum_cents: int


def sum_paid_lines(person: Person, *field_names: str) -> int:
    return sum(ceil_to_euro(sum_wage_statement_lines(person, name)) for name in field_names)


def sum_received_lines(person: Person, *field_names: str) -> int:
    return sum(floor_to_euro(sum_wage_statement_lines(person, name)) for name in field_names)


def calculate_pension_maximum(person: Person, parameters: YearParameters) -> int:
    """§ 10 (3) EStG: a civil servant's maximum is reduced by the contribution that the pay would have borne."""
    pay_cents = sum(
        sum_total_wage(employment) for employment in list_employments(person) if employment.is_civil_servant
    )
    base_cents = min(pay_cents, parameters.civil_servant_ceiling_cents)
    reduction_cents = floor_to_euro(base_cents * law.PENSION_CONTRIBUTION_BASIS_POINTS // 10_000)
    return parameters.pension_maximum_cents - reduction_cents


def itemize_pension(persons: list[Person], parameters: YearParameters) -> Details:
    """The employer's share counts against the maximum but is not deductible."""
    payroll_cents = direct_cents = employer_cents = maximum_cents = 0
    for person in persons:
        insurance = person.insurance or EMPTY_INSURANCE
        payroll_cents += sum_paid_lines(person, "pension_employee_cents", "professional_pension_employee_cents")
        direct_cents += ceil_to_euro(insurance.basic_pension_cents or 0)
        direct_cents += ceil_to_euro(insurance.voluntary_pension_cents or 0)
        employer_cents += sum_received_lines(person, "pension_employer_cents", "professional_pension_employer_cents")
        maximum_cents += calculate_pension_maximum(person, parameters)
    deductible_cents = max(0, min(payroll_cents + direct_cents, maximum_cents - employer_cents))
    details = drop_zero_details([create_detail("pension", payroll_cents), create_detail("ownPension", direct_cents)])
    return adjust_details(details, deductible_cents, "pensionCap", {"maximumCents": maximum_cents})


def get_insurance_maximum(person: Person) -> int:
    """§ 10 (4) EStG: only a person who pays for health cover alone has the higher cap."""
    insurance = person.insurance or EMPTY_INSURANCE
    is_subsidized = (
        not insurance.basic_health_cents
        or insurance.health_insurance_type == "privateWithAid"
        or sum_wage_statement_lines(person, *SUBSIDIZED_HEALTH_LINES) > 0
        or any(employment.is_civil_servant for employment in list_employments(person))
    )
    return law.SUBSIDIZED_INSURANCE_MAXIMUM_CENTS if is_subsidized else law.INSURANCE_MAXIMUM_CENTS


def calculate_contributions(person: Person) -> Contributions:
    insurance = person.insurance or EMPTY_INSURANCE
    direct_cents = ceil_to_euro(insurance.basic_health_cents or 0)
    refund_cents = floor_to_euro(insurance.health_refund_cents or 0)
    payroll_cents = sum_paid_lines(person, "health_insurance_cents")
    payroll_cents -= sum_received_lines(person, "statutory_health_subsidy_cents")
    health_cents = max(0, payroll_cents + direct_cents - sum_received_lines(person, "private_health_subsidy_cents"))
    with_sick_pay_cents = payroll_cents
    if insurance.health_insurance_type == "statutoryWithSickPay":
        with_sick_pay_cents += direct_cents
    with_sick_pay_cents = max(0, min(with_sick_pay_cents, health_cents - refund_cents))
    care_cents = sum_paid_lines(person, "care_insurance_cents") + ceil_to_euro(insurance.care_cents or 0)
    unemployment_cents = sum_paid_lines(person, "unemployment_insurance_cents")
    return Contributions(
        health_cents=health_cents,
        refund_cents=refund_cents,
        sick_pay_reduction_cents=floor_to_euro(with_sick_pay_cents * law.SICK_PAY_REDUCTION_PERCENT // 100),
        care_cents=max(0, care_cents - sum_received_lines(person, "care_subsidy_cents")),
        other_cents=unemployment_cents + ceil_to_euro(insurance.other_insurance_cents or 0),
        maximum_cents=get_insurance_maximum(person),
    )


def itemize_insurance(unit: TaxUnit) -> tuple[Details, int]:
    """§ 10 (4) EStG: basic cover has no cap, and other insurance counts up to the cap less the basic cover.

    Also return the part of the refunds that exceeds the basic premiums, § 10 (4b) EStG.
    """
    contributions = [calculate_contributions(person) for person in list_persons(unit)]
    reduction_cents = sum(entry.sick_pay_reduction_cents for entry in contributions)
    child_cents = sum(
        calculate_child_cost_share(unit, claim, claim.child.health_insurance_cents or 0) for claim in unit.child_claims
    )
    details = drop_zero_details(
        [
            create_detail("health", sum(entry.health_cents for entry in contributions)),
            create_detail("sickPayReduction", -reduction_cents),
            create_detail("care", sum(entry.care_cents for entry in contributions)),
            create_detail("childHealth", child_cents),
        ]
    )
    net_cents = sum_details(details) - sum(entry.refund_cents for entry in contributions)
    details = adjust_details(details, max(0, net_cents), "healthRefund")
    if other_cents := reduction_cents + sum(entry.other_cents for entry in contributions):
        maximum_cents = sum(entry.maximum_cents for entry in contributions)
        deductible_cents = min(other_cents, max(0, maximum_cents - sum_details(details)))
        values: DetailValues = {"paidCents": other_cents, "maximumCents": maximum_cents}
        details = [*details, create_detail("otherInsurance", deductible_cents, values)]
    return details, max(0, -net_cents)
