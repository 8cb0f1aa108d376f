"""Steuerermäßigungen in the order of R 2 (2) EStR. Each stops at a tax of zero."""

from erstatto.tax import statutory_values as law
from erstatto.tax.business import calculate_creditable_trade_tax, list_trades
from erstatto.tax.donations import split_party_donations
from erstatto.tax.explanation import Details, DetailValues, adjust_details, create_detail, itemize_amount, sum_details
from erstatto.tax.money import ceil_percent_to_euro, ceil_to_euro
from erstatto.tax.tax_unit import TaxUnit, calculate_cost_share, list_persons
from erstatto.tax.taxable_income import IncomeBase


def itemize_trade_tax_credit(unit: TaxUnit, base: IncomeBase, tax_cents: int) -> Details:
    """§ 35 EStG: at most the part of tax_cents that falls on the positive trade income."""
    creditable_cents = sum(
        calculate_creditable_trade_tax(trade) for person in list_persons(unit) for trade in list_trades(person)
    )
    if creditable_cents == 0:
        return []
    amounts_cents = [
        cents for income in unit.incomes for cents in (income.employment.income_cents, *income.non_wage_amounts_cents)
    ]
    positive_cents = sum(max(0, cents) for cents in amounts_cents + base.capital_amounts_cents)
    trade_cents = sum(max(0, income.trade_cents) for income in unit.incomes)
    maximum_cents = ceil_to_euro(tax_cents * trade_cents // positive_cents) if trade_cents else 0
    details = [create_detail("tradeTaxCredit", ceil_to_euro(creditable_cents))]
    return adjust_details(details, min(sum_details(details), maximum_cents), "tradeTaxCreditCap")


def itemize_household_credits(unit: TaxUnit) -> Details:
    """§ 35a EStG. The caps apply per household, so individually assessed spouses divide them like the costs."""
    deductions, percent = unit.deductions, unit.shares.household_service_percent
    rows = [
        ("householdMiniJob", deductions.household_mini_job_cents, law.HOUSEHOLD_MINI_JOB_CREDIT_MAXIMUM_CENTS),
        ("householdServices", deductions.household_service_cents, law.HOUSEHOLD_SERVICE_CREDIT_MAXIMUM_CENTS),
        ("craftsmen", deductions.craftsman_labor_cents, law.CRAFTSMAN_CREDIT_MAXIMUM_CENTS),
    ]
    details = []
    for key, paid_cents, maximum_cents in rows:
        if paid_cents:
            cents = ceil_percent_to_euro(calculate_cost_share(unit, paid_cents, percent), law.HOUSEHOLD_CREDIT_PERCENT)
            cents = min(cents, calculate_cost_share(unit, maximum_cents, percent))
            values: DetailValues = {"paidCents": paid_cents, "maximumCents": maximum_cents}
            details.append(create_detail(key, cents, values))
    return details


def itemize_tax_credits(
    unit: TaxUnit, base: IncomeBase, tariff_tax_cents: int, foreign_credit_cents: int, has_trade_credit: bool
) -> Details:
    """The base of the church tax is computed without the trade tax credit, § 51a (2) EStG."""
    party_cents = split_party_donations(unit)[0]
    details = [
        *itemize_amount("foreignTaxCredit", foreign_credit_cents),
        *(itemize_trade_tax_credit(unit, base, tariff_tax_cents - foreign_credit_cents) if has_trade_credit else []),
        *itemize_amount("partyCredit", ceil_percent_to_euro(party_cents, law.PARTY_CREDIT_PERCENT)),
        *itemize_household_credits(unit),
    ]
    return adjust_details(details, min(sum_details(details), tariff_tax_cents), "creditsAboveTax")
