"""Härteausgleich, § 46 (3) EStG and § 70 EStDV."""

from erstatto.tax import statutory_values as law
from erstatto.tax.explanation import Details, itemize_amount
from erstatto.tax.old_age_relief import calculate_old_age_relief
from erstatto.tax.person_income import PersonIncome


def sum_non_wage_income(incomes: list[PersonIncome], year: int) -> int:
    """§ 46 (2) no. 1 and (3) EStG: the other income, less the old-age relief that falls on it."""
    total_cents = 0
    for income in incomes:
        own_cents = sum(income.non_wage_amounts_cents)
        relief_cents = calculate_old_age_relief(income, own_cents, year) - calculate_old_age_relief(income, 0, year)
        total_cents += own_cents - relief_cents
    return total_cents


def itemize_hardship_adjustment(incomes: list[PersonIncome], year: int) -> Details:
    """The limits do not double for spouses."""
    if not any(income.employment.wage_cents for income in incomes):
        return []
    non_wage_cents = sum_non_wage_income(incomes, year)
    amount_cents = max(0, min(non_wage_cents, 2 * law.HARDSHIP_THRESHOLD_CENTS - non_wage_cents))
    return itemize_amount("hardshipAdjustment", amount_cents, {"incomeCents": non_wage_cents})
