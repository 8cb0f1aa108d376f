"""One person's income of all types that fall under the tariff, and the reliefs that depend on it."""

from dataclasses import dataclass

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.business import calculate_profit, itemize_businesses, list_trades
from erstatto.tax.employment import EmploymentIncome, calculate_employment_income
from erstatto.tax.explanation import Details, itemize_amount, sum_details
from erstatto.tax.money import ceil_divide, ceil_to_euro
from erstatto.tax.other_income import (
    RestrictedIncome,
    calculate_crypto_income,
    calculate_service_income,
    itemize_charity_income,
    offset_spouse_losses,
)
from erstatto.tax.rental import itemize_rentals
from erstatto.tax.riester import RiesterClaim, calculate_riester_claim
from erstatto.tax.year_table import YearParameters


@dataclass(frozen=True)
class PersonIncome:
    role: PersonRole
    person: Person
    employment: EmploymentIncome
    business_details: Details
    rental_details: Details
    charity_details: Details
    crypto: RestrictedIncome
    services: RestrictedIncome
    riester: RiesterClaim
    trade_cents: int
    # The net amount of each income type other than wages and capital.
    non_wage_amounts_cents: list[int]


def calculate_person_income(
    role: PersonRole, person: Person, partner: Person | None, is_joint: bool, parameters: YearParameters
) -> PersonIncome:
    business_details = itemize_businesses(person)
    rental_details = itemize_rentals(person, partner, parameters.year)
    charity_details = itemize_charity_income(person, parameters)
    crypto = calculate_crypto_income(person, parameters)
    services = calculate_service_income(person)
    if partner and is_joint:
        crypto = offset_spouse_losses(crypto, calculate_crypto_income(partner, parameters))
        services = offset_spouse_losses(services, calculate_service_income(partner))
    trade_cents = sum(calculate_profit(trade) for trade in list_trades(person))
    return PersonIncome(
        role=role,
        person=person,
        employment=calculate_employment_income(person, parameters),
        business_details=business_details,
        rental_details=rental_details,
        charity_details=charity_details,
        crypto=crypto,
        services=services,
        riester=calculate_riester_claim(person, partner),
        trade_cents=trade_cents,
        non_wage_amounts_cents=[
            trade_cents,
            sum_details(business_details + charity_details) - trade_cents,
            sum_details(rental_details),
            sum_details(crypto.details + services.details),
        ],
    )


def sum_income(income: PersonIncome) -> int:
    """Summe der Einkünfte, without capital income."""
    return income.employment.income_cents + sum(income.non_wage_amounts_cents)


def calculate_old_age_relief(income: PersonIncome, non_wage_cents: int, year: int) -> int:
    """Altersentlastungsbetrag, § 24a EStG. A person born on 1 January completes each year on 31 December."""
    birth_date = income.person.birth_date
    if birth_date is None:
        return 0
    cohort = birth_date.year + (64 if (birth_date.month, birth_date.day) == (1, 1) else 65)
    if cohort > year:
        return 0
    basis_points, maximum_euro = law.OLD_AGE_RELIEF_BY_COHORT[max(cohort, 2005)]
    base_cents = income.employment.wage_cents + max(0, non_wage_cents)
    return min(maximum_euro * 100, ceil_to_euro(ceil_divide(base_cents * basis_points, 10_000)))


def sum_income_beside_wage(incomes: list[PersonIncome], year: int) -> int:
    """§ 46 (2) no. 1 and (3) EStG: the other income, less the old-age relief that falls on it."""
    total_cents = 0
    for income in incomes:
        own_cents = sum(income.non_wage_amounts_cents)
        relief_cents = calculate_old_age_relief(income, own_cents, year) - calculate_old_age_relief(income, 0, year)
        total_cents += own_cents - relief_cents
    return total_cents


def itemize_hardship_adjustment(incomes: list[PersonIncome], year: int) -> Details:
    """Härteausgleich, § 46 (3) EStG and § 70 EStDV. The limits do not double for spouses."""
    if not any(income.employment.wage_cents for income in incomes):
        return []
    side_cents = sum_income_beside_wage(incomes, year)
    amount_cents = max(0, min(side_cents, 2 * law.HARDSHIP_THRESHOLD_CENTS - side_cents))
    return itemize_amount("hardshipAdjustment", amount_cents, {"incomeCents": side_cents})
