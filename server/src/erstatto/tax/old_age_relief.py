"""Altersentlastungsbetrag, § 24a EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.explanation import Details, itemize_amount, join_details
from erstatto.tax.money import ceil_divide, ceil_to_euro
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.tax_unit import TaxUnit


def calculate_old_age_relief(income: PersonIncome, non_wage_cents: int, year: int) -> int:
    """A person born on 1 January completes each year on 31 December."""
    birth_date = income.person.birth_date
    if birth_date is None:
        return 0
    cohort = birth_date.year + (64 if (birth_date.month, birth_date.day) == (1, 1) else 65)
    if cohort > year:
        return 0
    basis_points, maximum_euro = law.OLD_AGE_RELIEF_BY_COHORT[max(cohort, 2005)]
    base_cents = income.employment.wage_cents + max(0, non_wage_cents)
    return min(maximum_euro * 100, ceil_to_euro(ceil_divide(base_cents * basis_points, 10_000)))


def itemize_old_age_relief(unit: TaxUnit, capital_amounts_cents: list[int]) -> Details:
    details_by_role = {}
    for income, capital_cents in zip(unit.incomes, capital_amounts_cents, strict=True):
        cents = calculate_old_age_relief(
            income, sum(income.non_wage_amounts_cents) + capital_cents, unit.parameters.year
        )
        details_by_role[income.role] = itemize_amount("oldAgeRelief", cents)
    return join_details(details_by_role)
