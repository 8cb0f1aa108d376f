"""What the rest of a notice says once some of its lines differ from the filed ones. The rules are the engine's."""

from dataclasses import dataclass, replace

from erstatto.notice.models import FigureKey, Figures
from erstatto.tax.assessment import calculate_tariff_tax, compare_child_allowances, itemize_credits, itemize_surcharges
from erstatto.tax.explanation import sum_details
from erstatto.tax.extraordinary_burdens import itemize_extraordinary_burdens
from erstatto.tax.hardship_adjustment import itemize_hardship_adjustment
from erstatto.tax.losses import calculate_loss, itemize_loss_deduction
from erstatto.tax.money import floor_to_euro
from erstatto.tax.special_expenses import itemize_special_expenses
from erstatto.tax.tax_unit import TaxUnit
from erstatto.tax.taxable_income import IncomeBase

# The sign with which each line enters the total below it.
Signs = dict[FigureKey, int]

INCOME_SIGNS: Signs = {
    "businessIncome": 1,
    "grossWage": 1,
    "workExpenses": -1,
    "spouseGrossWage": 1,
    "spouseWorkExpenses": -1,
    "capitalIncome": 1,
    "rentalIncome": 1,
    "otherIncome": 1,
    "oldAgeRelief": -1,
    "singleParentRelief": -1,
}
NON_WAGE_SIGNS: Signs = {"businessIncome": 1, "rentalIncome": 1, "otherIncome": 1}
DEDUCTION_SIGNS: Signs = {
    "lossDeduction": -1,
    "provisionExpenses": -1,
    "riester": -1,
    "specialExpenses": -1,
    "extraordinaryBurdens": -1,
    "excessRefund": 1,
    "hardshipAdjustment": -1,
}
TAX_SIGNS: Signs = {"tariffTax": 1, "taxCredits": -1, "capitalTax": 1, "benefitOffset": 1}
RESULT_SIGNS: Signs = {
    "incomeTax": -1,
    "soli": -1,
    "churchTax": -1,
    "withheldWageTax": 1,
    "withheldCapitalTax": 1,
    "withheldSoli": 1,
    "withheldChurchTax": 1,
    "advancePayments": 1,
    "mobilityPremium": 1,
}


@dataclass(frozen=True)
class FiledReturn:
    unit: TaxUnit
    base: IncomeBase
    figures: Figures


def sum_figures(figures: Figures, signs: Signs) -> int:
    return sum(sign * figures.get(key, 0) for key, sign in signs.items())


def calculate_refund(figures: Figures) -> int:
    return sum_figures(figures, RESULT_SIGNS)


def calculate_year_loss(figures: Figures) -> int:
    return calculate_loss([figures["totalIncome"] + figures["oldAgeRelief"] + figures["singleParentRelief"]])


def calculate_hardship_adjustment(unit: TaxUnit, added_income_cents: int) -> int:
    """The adjustment depends on the sum of both spouses' incomes, so added_income_cents goes to the first."""
    first, *others = unit.incomes
    raised = replace(first, non_wage_amounts_cents=[*first.non_wage_amounts_cents, added_income_cents])
    return sum_details(itemize_hardship_adjustment([raised, *others], unit.parameters.year))


def project_figures(filed: FiledReturn, offsets: Figures) -> Figures:
    """Return all lines, each with its offset added. A line depends only on the lines before it in TERMS."""
    unit, base = filed.unit, filed.base
    figures = {key: cents + offsets.get(key, 0) for key, cents in filed.figures.items()}

    def set_figure(key: FigureKey, cents: int) -> int:
        figures[key] = cents + offsets.get(key, 0)
        return figures[key]

    total_cents = set_figure("totalIncome", sum_figures(figures, INCOME_SIGNS))
    set_figure("lossDeduction", sum_details(itemize_loss_deduction(unit, total_cents)))
    set_figure(
        "specialExpenses", sum_details(itemize_special_expenses(unit, total_cents, base.is_capital_in_tariff)[0])
    )
    set_figure("extraordinaryBurdens", sum_details(itemize_extraordinary_burdens(unit, total_cents)))
    set_figure("hardshipAdjustment", calculate_hardship_adjustment(unit, sum_figures(offsets, NON_WAGE_SIGNS)))
    income_cents = max(0, total_cents) + sum_figures(figures, DEDUCTION_SIGNS)

    claimed_cents, benefit_cents = map(sum_details, compare_child_allowances(unit, income_cents))
    allowance_cents = set_figure("childAllowances", claimed_cents)
    taxable_cents = set_figure("taxableIncome", max(0, income_cents - allowance_cents))
    tariff_cents = set_figure("tariffTax", calculate_tariff_tax(unit, taxable_cents))
    set_figure("taxCredits", min(tariff_cents, sum_details(itemize_credits(unit, base, taxable_cents))))

    # §§ 10a (2) and 31 EStG add the subsidy and the Kindergeld only where the deduction is granted.
    subsidy_cents = sum(income.riester.subsidy_cents for income in unit.incomes) if figures["riester"] else 0
    granted_benefit_cents = floor_to_euro(benefit_cents * allowance_cents // claimed_cents) if claimed_cents else 0
    set_figure("benefitOffset", subsidy_cents + granted_benefit_cents)
    set_figure("incomeTax", sum_figures(figures, TAX_SIGNS))

    # A difference in the tax itself also moves the base of both surcharges. Added Kindergeld does not.
    added_tax_cents = subsidy_cents + sum_figures(offsets, TAX_SIGNS | {"benefitOffset": 0, "incomeTax": 1})
    surcharges = itemize_surcharges(unit, base, taxable_cents + allowance_cents, added_tax_cents)
    set_figure("soli", sum_details(surcharges["soli"]))
    set_figure("churchTax", sum_details(surcharges["churchTax"]))
    return figures
