"""Werbungskosten, §§ 9 and 9a EStG. Each item is rounded up to whole euros, as on the form."""

from datetime import date

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.work import WorkExpense
from erstatto.tax.commute import itemize_commutes
from erstatto.tax.dates import count_months_from_year_start, count_months_within_year
from erstatto.tax.education import itemize_further_education
from erstatto.tax.explanation import Details, DetailValues, EstimateDetail, create_detail, itemize_amount
from erstatto.tax.money import ceil_divide, ceil_percent_to_euro, ceil_to_euro
from erstatto.tax.travel import itemize_business_trips, itemize_double_household, itemize_work_move
from erstatto.tax.year_table import YearParameters


def calculate_home_office_allowance(day_count: int) -> int:
    """Tagespauschale, § 4 (5) no. 6c EStG."""
    return min(day_count, law.HOME_OFFICE_MAXIMUM_DAY_COUNT) * law.HOME_OFFICE_DAY_CENTS


def get_useful_life_year_count(expense: WorkExpense) -> int | None:
    """Return None for an expense that is deductible at once. § 6 (2) EStG tests the full price, not the work share."""
    if expense.equipment_kind in (None, "computer") or (expense.amount_cents or 0) <= law.LOW_VALUE_GROSS_LIMIT_CENTS:
        return None
    return law.USEFUL_LIFE_YEAR_COUNTS.get(str(expense.equipment_kind), expense.useful_life_year_count)


def count_depreciation_months(purchase_date: date, life_year_count: int, year: int) -> int:
    """§ 7 (1) EStG: the months of year within the useful life, which starts with the month of purchase."""
    return count_months_within_year(count_months_from_year_start(purchase_date, year), life_year_count * 12)


def itemize_work_expense(expense: WorkExpense, year: int) -> EstimateDetail:
    price_cents = expense.amount_cents or 0
    share_percent = expense.work_share_percent or 100
    values: DetailValues = {"label": expense.label or "", "sharePercent": share_percent}
    life_year_count = get_useful_life_year_count(expense)
    if life_year_count is None:
        key = "workExpense" if share_percent == 100 else "sharedWorkExpense"
        return create_detail(key, ceil_percent_to_euro(price_cents, share_percent), values)
    month_count = count_depreciation_months(expense.purchase_date or date(year, 1, 1), life_year_count, year)
    amount_cents = ceil_divide(price_cents * share_percent * month_count, 100 * 12 * life_year_count)
    values |= {"monthCount": month_count, "yearCount": life_year_count}
    return create_detail("depreciation", ceil_to_euro(amount_cents), values)


def itemize_work_expenses(person: Person, parameters: YearParameters) -> tuple[Details, Details]:
    """Return the expenses that compete with the employee allowance, and those that are deducted on top of it."""
    day_count = person.home_office_day_count or 0
    ordinary_details = [
        *itemize_commutes(person, parameters),
        *itemize_amount("homeOffice", calculate_home_office_allowance(day_count), {"dayCount": day_count}),
        *itemize_business_trips(person, parameters),
        *itemize_double_household(person, parameters),
        *itemize_work_move(person),
        *itemize_further_education(person, parameters),
    ]
    additional_details = []
    for expense in (person.work_expenses or {}).values():
        detail = itemize_work_expense(expense, parameters.year)
        if expense.category == "union" and parameters.is_union_fee_additional:
            additional_details.append(detail)
        else:
            ordinary_details.append(detail)
    return ordinary_details, additional_details
