"""Income from employment of one person, § 19 EStG."""

from dataclasses import dataclass

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.unanswered import EMPTY_FOREIGN_INCOME
from erstatto.tax.explanation import Details, adjust_details, create_detail, sum_details
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.wage_statements import list_employments, sum_total_wage, sum_wage_statement_lines
from erstatto.tax.work_expenses import itemize_work_expenses
from erstatto.tax.year_table import YearParameters


@dataclass(frozen=True)
class EmploymentIncome:
    wage_details: Details
    work_expense_details: Details
    wage_cents: int
    actual_expense_cents: int
    income_cents: int
    severance_cents: int
    progression_cents: int


def itemize_wages(person: Person) -> Details:
    details = [
        create_detail("wage", sum_total_wage(employment), {"label": employment.employer_name or ""})
        for employment in list_employments(person)
    ]
    return adjust_details(details, floor_to_euro(sum_details(details)), "rounding")


def calculate_progression_income(person: Person, unused_allowance_cents: int) -> int:
    """§ 32b (1) and (2) EStG. The employee allowance that the wage left unused reduces benefits and exempt wage."""
    foreign = person.foreign or EMPTY_FOREIGN_INCOME
    # Each of these has a field of whole euros in the forms.
    amounts_cents = [
        person.wage_replacement_cents,
        sum_wage_statement_lines(person, "wage_replacement_cents"),
        foreign.exempt_income_cents,
    ]
    for employment in list_employments(person):
        amounts_cents += [employment.treaty_exempt_wage_cents, employment.decree_exempt_wage_cents]
    cents = sum(floor_to_euro(amount_cents or 0) for amount_cents in amounts_cents)
    cents -= ceil_to_euro(person.repaid_wage_replacement_cents or 0)
    if cents > 0:
        cents = max(0, cents - unused_allowance_cents)
    return cents + floor_to_euro(foreign.non_resident_income_cents or 0)


def calculate_employment_income(person: Person, parameters: YearParameters) -> EmploymentIncome:
    wage_details = itemize_wages(person)
    wage_cents = sum_details(wage_details)
    ordinary_details, additional_details = itemize_work_expenses(person, parameters)
    itemized_cents = sum_details(ordinary_details)

    # § 9a EStG: the allowance is a minimum that cannot create a loss.
    allowance_cents = min(law.EMPLOYEE_ALLOWANCE_CENTS, wage_cents)
    deducted_cents = max(itemized_cents, allowance_cents)
    key = "belowEmployeeAllowance" if itemized_cents else "employeeAllowance"
    work_expense_details = [
        *adjust_details(ordinary_details, deducted_cents, key, {"allowanceCents": allowance_cents}),
        *additional_details,
    ]

    # BFH XI R 63/97: the allowance reduces ordinary wage first, and severance only with its remainder.
    severance_cents = floor_to_euro(sum_wage_statement_lines(person, "severance_pay_cents"))
    if itemized_cents < allowance_cents:
        severance_cents = min(severance_cents, wage_cents - allowance_cents)

    # BFH III R 61/12: expenses above the full allowance leave none of it for the progression income.
    is_allowance_exceeded = itemized_cents > law.EMPLOYEE_ALLOWANCE_CENTS
    unused_allowance_cents = 0 if is_allowance_exceeded else law.EMPLOYEE_ALLOWANCE_CENTS - allowance_cents

    return EmploymentIncome(
        wage_details=wage_details,
        work_expense_details=work_expense_details,
        wage_cents=wage_cents,
        actual_expense_cents=itemized_cents + sum_details(additional_details),
        income_cents=wage_cents - sum_details(work_expense_details),
        severance_cents=severance_cents,
        progression_cents=calculate_progression_income(person, unused_allowance_cents),
    )
