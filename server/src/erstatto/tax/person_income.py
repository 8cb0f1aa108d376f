"""One person's income of all types that fall under the tariff."""

from dataclasses import dataclass

from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.business import calculate_profit, itemize_businesses, list_trades
from erstatto.tax.charity_work import itemize_charity_income
from erstatto.tax.employment import EmploymentIncome, calculate_employment_income
from erstatto.tax.explanation import Details, sum_details
from erstatto.tax.other_income import (
    RestrictedIncome,
    calculate_crypto_income,
    calculate_service_income,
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
