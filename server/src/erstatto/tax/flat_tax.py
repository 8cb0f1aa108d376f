"""Abgeltungsteuer, § 32d (1) and (5) EStG."""

from erstatto.tax.answers.person import Person
from erstatto.tax.capital import CapitalIncome
from erstatto.tax.church_tax import count_taxed_church_months, get_church_tax_percent
from erstatto.tax.explanation import Details, adjust_details, sum_details
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.tax_unit import TaxUnit


def calculate_creditable_foreign_tax(capital: CapitalIncome) -> int:
    """At most the German flat tax on the person's capital income."""
    return min(ceil_to_euro(capital.foreign_tax_cents), ceil_to_euro(sum_details(capital.details) // 4))


def itemize_flat_tax(unit: TaxUnit, person: Person, capital: CapitalIncome) -> Details:
    """The details lead from the receipts to the tax (e - 4q) / (4 + k), with the church tax rate k."""
    income_cents = sum_details(capital.details)
    remainder_cents = max(0, income_cents - 4 * calculate_creditable_foreign_tax(capital))
    church_twelfths = get_church_tax_percent(unit) * count_taxed_church_months(unit, person)
    details = adjust_details(
        capital.details, floor_to_euro(income_cents // 4), "flatRateRemainder", {"incomeCents": income_cents}
    )
    details = adjust_details(details, floor_to_euro(remainder_cents // 4), "foreignTaxCredit")
    tax_cents = floor_to_euro(remainder_cents * 1200 // (4 * 1200 + church_twelfths))
    return adjust_details(details, tax_cents, "churchRateReduction")
