"""Vorsorgeaufwendungen, § 10 (1) nos. 2, 3 and 3a EStG.

Notices work in whole euros: each person's contributions are rounded up, and subsidies and reductions down.
"""

from dataclasses import dataclass

from erstatto.tax.answers import Insurance, Person
from erstatto.tax.explanation import EstimateDetail, adjust_details, create_detail, drop_zero_details, sum_details
from erstatto.tax.money import ceil_to_euro, floor_to_euro, sum_cents
from erstatto.tax.year_table import YearParameters


@dataclass(frozen=True)
class Contributions:
    """One person's contributions after subsidies and refunds."""

    own_pension_cents: int
    employer_pension_cents: int
    health_cents: int
    sick_pay_reduction_cents: int
    care_cents: int
    other_cents: int


def sum_statement_line(person: Person, field_name: str) -> int:
    return sum_cents(*(getattr(employment, field_name) for employment in (person.employments or {}).values()))


def calculate_contributions(person: Person, parameters: YearParameters) -> Contributions:
    def sum_paid(field_name: str) -> int:
        return ceil_to_euro(sum_statement_line(person, field_name))

    def sum_received(field_name: str) -> int:
        return floor_to_euro(sum_statement_line(person, field_name))

    insurance = person.insurance or Insurance()
    direct_health_cents = ceil_to_euro(insurance.basic_health_cents or 0)
    direct_health_cents -= floor_to_euro(insurance.health_refund_cents or 0)
    payroll_health_cents = sum_paid("health_insurance_cents") - sum_received("statutory_health_subsidy_cents")
    health_cents = max(0, payroll_health_cents + direct_health_cents - sum_received("private_health_subsidy_cents"))
    with_sick_pay_cents = payroll_health_cents
    if insurance.health_insurance_type == "statutoryWithSickPay":
        with_sick_pay_cents += direct_health_cents
    with_sick_pay_cents = max(0, min(with_sick_pay_cents, health_cents))
    care_cents = sum_paid("care_insurance_cents") + ceil_to_euro(insurance.care_cents or 0)

    return Contributions(
        own_pension_cents=sum_paid("pension_employee_cents")
        + sum_paid("professional_pension_employee_cents")
        + ceil_to_euro(insurance.basic_pension_cents or 0),
        employer_pension_cents=sum_received("pension_employer_cents")
        + sum_received("professional_pension_employer_cents"),
        health_cents=health_cents,
        sick_pay_reduction_cents=floor_to_euro(with_sick_pay_cents * parameters.sick_pay_reduction_percent // 100),
        care_cents=max(0, care_cents - sum_received("care_subsidy_cents")),
        other_cents=sum_paid("unemployment_insurance_cents") + ceil_to_euro(insurance.other_insurance_cents or 0),
    )


def itemize_pension(contributions: list[Contributions], parameters: YearParameters) -> list[EstimateDetail]:
    """§ 10 (3) EStG: the employer's share counts against the maximum but is not deductible."""
    own_cents = sum(entry.own_pension_cents for entry in contributions)
    employer_cents = sum(entry.employer_pension_cents for entry in contributions)
    maximum_cents = parameters.pension_maximum_cents * len(contributions)
    deductible_cents = max(0, min(own_cents, maximum_cents - employer_cents))
    details = drop_zero_details([create_detail("pension", own_cents)])
    return adjust_details(details, deductible_cents, "pensionCap", {"maximumCents": maximum_cents})


def itemize_insurance(contributions: list[Contributions], parameters: YearParameters) -> list[EstimateDetail]:
    """§ 10 (4) EStG: basic health and care cover has no cap, and other insurance fills what it leaves of the cap."""
    reduction_cents = sum(entry.sick_pay_reduction_cents for entry in contributions)
    details = drop_zero_details(
        [
            create_detail("health", sum(entry.health_cents for entry in contributions)),
            create_detail("sickPayReduction", -reduction_cents),
            create_detail("care", sum(entry.care_cents for entry in contributions)),
        ]
    )
    other_cents = reduction_cents + sum(entry.other_cents for entry in contributions)
    if other_cents == 0:
        return details
    maximum_cents = parameters.insurance_maximum_cents * len(contributions)
    deductible_cents = min(other_cents, max(0, maximum_cents - sum_details(details)))
    values: dict[str, int | str] = {"paidCents": other_cents, "maximumCents": maximum_cents}
    return [*details, create_detail("otherInsurance", deductible_cents, values)]


def itemize_provision_expenses(persons: list[Person], parameters: YearParameters) -> list[EstimateDetail]:
    contributions = [calculate_contributions(person, parameters) for person in persons]
    return itemize_pension(contributions, parameters) + itemize_insurance(contributions, parameters)
