"""One return, with the three comparisons (Günstigerprüfungen) that the tax office makes.

They nest: for each way of taxing capital income, Riester is decided first and then each child.
"""

from dataclasses import dataclass

from erstatto.tax.church_tax import itemize_church_tax
from erstatto.tax.explanation import (
    Details,
    DetailsByLine,
    DetailValues,
    adjust_details,
    create_detail,
    itemize_amount,
    join_details,
    sum_details,
)
from erstatto.tax.flat_tax import calculate_creditable_foreign_tax, itemize_flat_tax
from erstatto.tax.lines import INCOME_TAX_LINES, TAX_DUE_LINES, sum_lines
from erstatto.tax.mobility_premium import itemize_mobility_premium
from erstatto.tax.soli import itemize_soli
from erstatto.tax.tariff import calculate_one_fifth_tax_euro, itemize_income_tax
from erstatto.tax.tax_credits import itemize_tax_credits
from erstatto.tax.tax_unit import TaxUnit
from erstatto.tax.taxable_income import IncomeBase, calculate_income_base
from erstatto.tax.withholding import itemize_withholding


@dataclass(frozen=True)
class Assessment:
    base: IncomeBase
    details: DetailsByLine


def sum_severance(unit: TaxUnit) -> int:
    return sum(income.employment.severance_cents for income in unit.incomes)


def sum_progression_income(unit: TaxUnit) -> int:
    return sum(income.employment.progression_cents for income in unit.incomes)


def calculate_tariff_tax(unit: TaxUnit, income_cents: int) -> int:
    return 100 * calculate_one_fifth_tax_euro(
        max(0, income_cents) // 100,
        sum_severance(unit) // 100,
        sum_progression_income(unit) // 100,
        unit.has_splitting,
        unit.parameters.tariff,
    )


def calculate_tax_saving(unit: TaxUnit, income_cents: int, deduction_cents: int) -> int:
    return calculate_tariff_tax(unit, income_cents) - calculate_tariff_tax(unit, income_cents - deduction_cents)


def itemize_credits(unit: TaxUnit, base: IncomeBase, income_cents: int, has_trade_credit: bool = True) -> Details:
    """§ 32d (6) EStG credits foreign tax only against the tariff tax that the capital income adds."""
    tax_cents = calculate_tariff_tax(unit, income_cents)
    foreign_cents = 0
    if base.is_capital_in_tariff:
        added_cents = tax_cents - calculate_tariff_tax(unit, income_cents - sum(base.capital_amounts_cents))
        foreign_cents = max(0, min(added_cents, sum(map(calculate_creditable_foreign_tax, unit.capital_incomes))))
    return itemize_tax_credits(unit, base, tax_cents, foreign_cents, has_trade_credit)


def compare_child_allowances(unit: TaxUnit, income_cents: int) -> tuple[Details, Details]:
    """§ 31 EStG, one child at a time. Return the allowances, and the child benefit that is added back for them."""
    allowances: Details = []
    benefits: Details = []
    for claim in unit.child_claims:
        remainder_cents = income_cents - sum_details(allowances)
        saving_cents = calculate_tax_saving(unit, remainder_cents, claim.allowance_cents)
        values: DetailValues = {"label": claim.label, "savingCents": saving_cents, "benefitCents": claim.benefit_cents}
        if saving_cents > claim.benefit_cents:
            allowances.append(create_detail("childAllowance", claim.allowance_cents, values))
            benefits.append(create_detail("childBenefit", claim.benefit_cents, {"label": claim.label}))
        else:
            allowances.append(create_detail("childBenefitIsBetter", 0, values))
    return allowances, benefits


def itemize_surcharges(unit: TaxUnit, base: IncomeBase, income_cents: int, subsidy_cents: int) -> DetailsByLine:
    """§ 3 (2) SolzG and § 51a (2) EStG: the tax is computed again with the annual allowances of all children."""
    income_cents = max(0, income_cents - sum(claim.annual_allowance_cents for claim in unit.child_claims))
    tax_cents = calculate_tariff_tax(unit, income_cents) + subsidy_cents
    soli_base_cents = tax_cents - sum_details(itemize_credits(unit, base, income_cents))
    church_base_cents = tax_cents - sum_details(itemize_credits(unit, base, income_cents, has_trade_credit=False))
    flat_details = {
        income.role: [] if base.is_capital_in_tariff else itemize_flat_tax(unit, income.person, capital)
        for income, capital in zip(unit.incomes, unit.capital_incomes, strict=True)
    }
    flat_taxes_cents = [sum_details(details) for details in flat_details.values()]
    return {
        "capitalTax": join_details(flat_details),
        "soli": itemize_soli(unit, soli_base_cents, sum(flat_taxes_cents)),
        "churchTax": itemize_church_tax(unit, church_base_cents, income_cents, base.incomes_cents, flat_taxes_cents),
    }


def itemize_taxes(unit: TaxUnit, base: IncomeBase, riester_details: Details, subsidy_cents: int) -> DetailsByLine:
    income_cents = base.preliminary_income_cents - sum_details(riester_details)
    allowances, benefits = compare_child_allowances(unit, income_cents)
    remainder_cents = income_cents - sum_details(allowances)
    taxable_cents = max(0, remainder_cents)
    tariff_details = itemize_income_tax(
        taxable_cents, sum_severance(unit), sum_progression_income(unit), unit.has_splitting, unit.parameters.tariff
    )
    return {
        **base.details,
        "riester": riester_details,
        "childAllowances": allowances,
        "unusedDeductions": adjust_details([], taxable_cents - remainder_cents, "unusedDeductions"),
        "incomeTax": tariff_details,
        "taxCredits": itemize_credits(unit, base, taxable_cents),
        "benefitOffset": itemize_amount("riesterSubsidy", subsidy_cents) + benefits,
        **itemize_surcharges(unit, base, income_cents, subsidy_cents),
        "withheld": itemize_withholding(unit),
        "mobilityPremium": itemize_mobility_premium(unit, taxable_cents),
    }


def compare_riester(unit: TaxUnit, base: IncomeBase) -> DetailsByLine:
    """§ 10a (2) EStG. The deduction is also dropped if it would raise the assessed tax (BFH X R 11/21)."""
    deduction_cents = sum(income.riester.deduction_cents for income in unit.incomes)
    if deduction_cents == 0:
        return itemize_taxes(unit, base, [], 0)
    subsidy_cents = sum(income.riester.subsidy_cents for income in unit.incomes)
    saving_cents = calculate_tax_saving(unit, base.preliminary_income_cents, deduction_cents)
    values: DetailValues = {"savingCents": saving_cents, "subsidyCents": subsidy_cents}
    without_deduction = itemize_taxes(unit, base, [create_detail("riesterSubsidyIsBetter", 0, values)], 0)
    if saving_cents <= subsidy_cents:
        return without_deduction
    with_deduction = itemize_taxes(unit, base, [create_detail("riester", deduction_cents, values)], subsidy_cents)
    raises_tax = sum_lines(with_deduction, INCOME_TAX_LINES) > sum_lines(without_deduction, INCOME_TAX_LINES)
    return without_deduction if raises_tax else with_deduction


def assess_unit(unit: TaxUnit) -> Assessment:
    """§ 32d (6) EStG: capital income falls under the tariff if that lowers the tax including both surcharges."""
    flat_base = calculate_income_base(unit, is_capital_in_tariff=False)
    flat = Assessment(flat_base, compare_riester(unit, flat_base))
    if not any(sum_details(capital.details) for capital in unit.capital_incomes):
        return flat
    tariff_base = calculate_income_base(unit, is_capital_in_tariff=True)
    tariff = Assessment(tariff_base, compare_riester(unit, tariff_base))
    return tariff if sum_lines(tariff.details, TAX_DUE_LINES) < sum_lines(flat.details, TAX_DUE_LINES) else flat
