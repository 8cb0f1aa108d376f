"""Mobilitätsprämie, §§ 101 and 105 EStG: for long commutes whose allowance saves no tax."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.work import DoubleHousehold
from erstatto.tax.commute import calculate_far_distance_allowance, itemize_commutes, list_routes
from erstatto.tax.explanation import Details, create_detail, sum_details
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.tax_unit import TaxUnit
from erstatto.tax.year_table import YearParameters


def calculate_eligible_allowance(income: PersonIncome, parameters: YearParameters) -> int:
    """The allowance from the 21st kilometre, as far as the work expenses exceed the employee allowance."""
    person = income.person
    commutes = list_routes(person)
    commute_cents = sum(
        calculate_far_distance_allowance(commute.distance_km or 0, commute.day_count or 0) for commute in commutes
    )
    far_cents = min(commute_cents, sum_details(itemize_commutes(person, parameters)))
    second_home = person.double_household or DoubleHousehold()
    if second_home.has_main_household is not False:
        far_cents += calculate_far_distance_allowance(second_home.distance_km or 0, second_home.trip_count or 0)
    return max(0, min(far_cents, income.employment.actual_expense_cents - law.EMPLOYEE_ALLOWANCE_CENTS))


def itemize_mobility_premium(unit: TaxUnit, taxable_income_cents: int) -> Details:
    shortfall_cents = unit.parameters.tariff.basic_allowance_euro * 100 * len(unit.incomes) - taxable_income_cents
    if shortfall_cents <= 0:
        return []
    eligible_cents = sum(calculate_eligible_allowance(income, unit.parameters) for income in unit.incomes)
    base_cents = min(shortfall_cents, eligible_cents)
    premium_cents = base_cents * law.MOBILITY_PREMIUM_PERCENT // 100
    if premium_cents < law.MOBILITY_PREMIUM_MINIMUM_CENTS:
        return []
    return [create_detail("mobilityPremium", premium_cents, {"baseCents": base_cents})]
