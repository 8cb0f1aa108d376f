"""Income from employment of one person, § 19 EStG."""

from dataclasses import dataclass
from datetime import date

from erstatto.tax.answers import Person
from erstatto.tax.explanation import EstimateDetail, adjust_details, create_detail, sum_details
from erstatto.tax.money import ceil_divide, ceil_to_euro, floor_to_euro, sum_cents
from erstatto.tax.work_expenses import itemize_work_expenses
from erstatto.tax.year_table import OLD_AGE_RELIEF_BY_COHORT, YearParameters


@dataclass(frozen=True)
class EmploymentIncome:
    wage_details: list[EstimateDetail]
    work_expense_details: list[EstimateDetail]
    old_age_relief_details: list[EstimateDetail]
    income_cents: int
    severance_cents: int
    progression_cents: int


def itemize_wages(person: Person) -> list[EstimateDetail]:
    details = [
        create_detail(
            "wage",
            sum_cents(employment.gross_wage_cents, employment.severance_pay_cents),
            {"label": employment.employer_name or ""},
        )
        for employment in (person.employments or {}).values()
    ]
    return adjust_details(details, floor_to_euro(sum_details(details)), "rounding")


def itemize_old_age_relief(birth_date: date | None, wage_cents: int, year: int) -> list[EstimateDetail]:
    """Altersentlastungsbetrag, § 24a EStG. A person born on 1 January completes each year on 31 December."""
    if birth_date is None:
        return []
    cohort = birth_date.year + (64 if (birth_date.month, birth_date.day) == (1, 1) else 65)
    if cohort > year:
        return []
    basis_points, maximum_euro = OLD_AGE_RELIEF_BY_COHORT[max(cohort, 2005)]
    relief_cents = min(maximum_euro * 100, ceil_to_euro(ceil_divide(wage_cents * basis_points, 10_000)))
    return [create_detail("oldAgeRelief", relief_cents, {"maximumCents": maximum_euro * 100})]


def sum_wage_replacement(person: Person) -> int:
    """Lohnersatzleistungen, § 32b (1) no. 1 EStG, from agencies and from line 15 of each wage statement."""
    employer_paid = [employment.wage_replacement_cents for employment in (person.employments or {}).values()]
    return floor_to_euro(sum_cents(person.wage_replacement_cents, *employer_paid))


def calculate_employment_income(person: Person, parameters: YearParameters) -> EmploymentIncome:
    wage_details = itemize_wages(person)
    wage_cents = sum_details(wage_details)
    ordinary_details, additional_details = itemize_work_expenses(person, parameters)
    itemized_cents = sum_details(ordinary_details)

    # § 9a EStG: the allowance is a minimum that cannot create a loss.
    full_allowance_cents = parameters.employee_allowance_cents
    allowance_cents = min(full_allowance_cents, wage_cents)
    ordinary_details = adjust_details(
        ordinary_details, max(itemized_cents, allowance_cents), "employeeAllowance", {"allowanceCents": allowance_cents}
    )
    work_expense_details = ordinary_details + additional_details

    # BFH XI R 63/97: the allowance reduces ordinary wage first, and severance only with its remainder.
    severance_cents = floor_to_euro(sum_cents(*(e.severance_pay_cents for e in (person.employments or {}).values())))
    if itemized_cents < allowance_cents:
        severance_cents = min(severance_cents, wage_cents - allowance_cents)

    # § 32b (2) no. 1 EStG: the part of the allowance that the wage left unused reduces the benefits.
    progression_cents = sum_wage_replacement(person)
    if progression_cents > 0 and itemized_cents <= full_allowance_cents:
        progression_cents = max(0, progression_cents - (full_allowance_cents - allowance_cents))

    return EmploymentIncome(
        wage_details=wage_details,
        work_expense_details=work_expense_details,
        old_age_relief_details=itemize_old_age_relief(person.birth_date, wage_cents, parameters.year),
        income_cents=wage_cents - sum_details(work_expense_details),
        severance_cents=severance_cents,
        progression_cents=progression_cents,
    )
