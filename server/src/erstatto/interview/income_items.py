"""A return's sources of income as one flat list, before allowances, thresholds and shares of a spouse."""

from collections.abc import Iterator
from typing import Literal

from pydantic import Field

from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import Person
from erstatto.tax.camel_model import CamelModel
from erstatto.tax.capital import calculate_capital_receipts
from erstatto.tax.employment import calculate_employment_income
from erstatto.tax.explanation import sum_details
from erstatto.tax.money import sum_cents
from erstatto.tax.other_income import itemize_crypto_sale
from erstatto.tax.rental import itemize_rental
from erstatto.tax.year_table import YearParameters


class IncomeItem(CamelModel):
    id: str = Field(description="The path of the item's answers.")
    kind: Literal["employment", "selfEmployed", "trade", "capital", "crypto", "rental", "foreign", "side"]
    gross_cents: int = Field(description="For capital and crypto, the gains less the losses.")
    withheld_tax_cents: int = Field(0, description="Without solidarity surcharge and church tax.")
    expenses_cents: int = Field(0, description="A person's work expenses stand at the first employment.")
    employer_name: str | None = None


def list_employment_items(role: str, person: Person, parameters: YearParameters) -> Iterator[IncomeItem]:
    expense_cents = calculate_employment_income(person, parameters).actual_expense_cents
    for index, (item_id, employment) in enumerate((person.employments or {}).items()):
        yield IncomeItem(
            id=f"{role}.employments.{item_id}",
            kind="employment",
            gross_cents=sum_cents(employment.gross_wage_cents, employment.severance_pay_cents),
            withheld_tax_cents=sum_cents(employment.wage_tax_cents, employment.severance_wage_tax_cents),
            expenses_cents=expense_cents if index == 0 else 0,
            employer_name=employment.employer_name,
        )


def list_business_and_rental_items(role: str, person: Person, year: int) -> Iterator[IncomeItem]:
    for item_id, business in (person.businesses or {}).items():
        yield IncomeItem(
            id=f"{role}.businesses.{item_id}",
            kind=business.kind or "selfEmployed",
            gross_cents=business.revenue_cents or 0,
            expenses_cents=business.expense_cents or 0,
        )
    for item_id, rental in (person.rentals or {}).items():
        receipts, *expenses = itemize_rental(rental, year)
        yield IncomeItem(
            id=f"{role}.rentals.{item_id}",
            kind="rental",
            gross_cents=receipts.amount_cents,
            expenses_cents=-sum_details(expenses),
        )


def list_other_items(role: str, person: Person, parameters: YearParameters) -> Iterator[IncomeItem]:
    if capital := person.capital:
        yield IncomeItem(
            id=f"{role}.capital",
            kind="capital",
            gross_cents=sum_details(calculate_capital_receipts(person, parameters).details),
            withheld_tax_cents=capital.withheld_tax_cents or 0,
        )
    if crypto := person.crypto:
        sale_cents = sum_details([itemize_crypto_sale(sale) for sale in (crypto.sales or {}).values()])
        gross_cents = sum_cents(sale_cents, crypto.gain_cents, crypto.staking_cents) - (crypto.loss_cents or 0)
        yield IncomeItem(id=f"{role}.crypto", kind="crypto", gross_cents=gross_cents)
    if foreign := person.foreign:
        gross_cents = sum_cents(foreign.exempt_income_cents, foreign.non_resident_income_cents)
        yield IncomeItem(id=f"{role}.foreign", kind="foreign", gross_cents=gross_cents)
    if side := person.side_income:
        yield IncomeItem(
            id=f"{role}.sideIncome",
            kind="side",
            gross_cents=sum_cents(side.service_income_cents, side.instructor_income_cents, side.volunteer_income_cents),
            expenses_cents=sum_cents(
                side.service_expense_cents, side.instructor_expense_cents, side.volunteer_expense_cents
            ),
        )


def has_amount(item: IncomeItem) -> bool:
    return any((item.gross_cents, item.withheld_tax_cents, item.expenses_cents))


def list_income_items(answers: Answers, parameters: YearParameters) -> Iterator[IncomeItem]:
    """answers are normalized."""
    for role, person in (("taxpayer", answers.taxpayer), ("spouse", answers.spouse)):
        if person:
            yield from list_employment_items(role, person, parameters)
            yield from list_business_and_rental_items(role, person, parameters.year)
            # Hidden answers leave an empty group behind.
            yield from filter(has_amount, list_other_items(role, person, parameters))
