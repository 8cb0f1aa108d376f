"""Part-time work for charities, § 3 nos. 26 and 26a EStG."""

from erstatto.tax.answers.person import Person
from erstatto.tax.explanation import Details, adjust_details, itemize_amount, sum_details
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.year_table import YearParameters


def itemize_charity_work(
    key: str, receipt_cents: int | None, expense_cents: int | None, allowance_cents: int
) -> Details:
    """Expenses count only as far as they exceed the tax-free amount. No loss is claimed."""
    details = itemize_amount(key, floor_to_euro(receipt_cents or 0))
    income_cents = sum_details(details)
    details = adjust_details(
        details, max(0, income_cents - allowance_cents), "charityAllowance", {"allowanceCents": allowance_cents}
    )
    deductible_cents = max(allowance_cents, ceil_to_euro(expense_cents or 0))
    return adjust_details(details, max(0, income_cents - deductible_cents), "charityExpenses")


def itemize_charity_income(person: Person, parameters: YearParameters) -> Details:
    side_income = person.side_income
    if side_income is None:
        return []
    return itemize_charity_work(
        "instructor",
        side_income.instructor_income_cents,
        side_income.instructor_expense_cents,
        parameters.instructor_allowance_cents,
    ) + itemize_charity_work(
        "volunteer",
        side_income.volunteer_income_cents,
        side_income.volunteer_expense_cents,
        parameters.volunteer_allowance_cents,
    )
