"""Taxes already paid for the year, § 36 (2) EStG."""

from erstatto.tax.answers.person import Person
from erstatto.tax.explanation import Details, adjust_details, create_detail, drop_zero_details
from erstatto.tax.money import ceil_to_euro, sum_cents
from erstatto.tax.tax_unit import TaxUnit, calculate_share, list_persons
from erstatto.tax.wage_statements import sum_wage_statement_lines


def sum_withheld_lines(persons: list[Person], *field_names: str) -> int:
    return sum(sum_wage_statement_lines(person, *field_names) for person in persons)


def sum_withheld_church_tax(persons: list[Person]) -> int:
    return sum_withheld_lines(
        persons,
        "church_tax_cents",
        "spouse_church_tax_cents",
        "severance_church_tax_cents",
        "severance_spouse_church_tax_cents",
    )


def sum_capital_field(persons: list[Person], field_name: str) -> int:
    return sum(getattr(person.capital, field_name) or 0 for person in persons if person.capital)


def itemize_withholding(unit: TaxUnit) -> Details:
    """§ 36 (3) EStG rounds the sums of wage tax and of capital gains tax up. Surcharges are credited to the cent."""
    persons, payments = list_persons(unit), unit.advance_tax_payments
    wage_tax_cents = sum_withheld_lines(persons, "wage_tax_cents", "severance_wage_tax_cents")
    capital_tax_cents = sum_capital_field(persons, "withheld_tax_cents")
    soli_cents = sum_withheld_lines(persons, "soli_cents", "severance_soli_cents")
    church_tax_cents = sum_withheld_church_tax(persons) + sum_capital_field(persons, "withheld_church_tax_cents")
    advance_cents = sum_cents(payments.income_tax_cents, payments.soli_cents, payments.church_tax_cents)
    taxes = [create_detail("withheldWageTax", wage_tax_cents), create_detail("withheldCapitalTax", capital_tax_cents)]
    return drop_zero_details(
        [
            *adjust_details(taxes, ceil_to_euro(wage_tax_cents) + ceil_to_euro(capital_tax_cents), "rounding"),
            create_detail("withheldSoli", soli_cents + sum_capital_field(persons, "withheld_soli_cents")),
            create_detail("withheldChurchTax", church_tax_cents),
            create_detail("advancePayments", calculate_share(unit, advance_cents, unit.shares.advance_payment_percent)),
        ]
    )
