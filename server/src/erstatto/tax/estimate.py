"""The entry point of the engine. mobile/lib/tax has the same modules and must agree to the cent."""

from datetime import datetime

from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.assessment import assess_unit
from erstatto.tax.business import calculate_trade_tax, list_trades
from erstatto.tax.explanation import DetailsByLine, Estimate, LineKey, LossBalances, assign_details, sum_details
from erstatto.tax.lines import (
    INCOME_TAX_LINES,
    TAXABLE_INCOME_LINES,
    TOTAL_INCOME_LINES,
    calculate_result,
    list_lines,
    sum_lines,
)
from erstatto.tax.losses import calculate_loss, calculate_remaining_losses
from erstatto.tax.tax_unit import list_persons, list_tax_units
from erstatto.tax.year_table import YEAR_TABLE


def calculate_estimate(answers: Answers, year: int, computed_at: datetime) -> Estimate:
    """Compute the return from normalized answers. An absent field counts as zero or as the ordinary case."""
    details: DetailsByLine = {}
    remaining_losses: dict[PersonRole, LossBalances] = {}
    individual_results_cents: dict[PersonRole, int] = {}
    loss_cents = trade_tax_cents = 0
    for unit in list_tax_units(answers, YEAR_TABLE[year]):
        assessment = assess_unit(unit)
        role, incomes_cents = unit.individual_role, assessment.base.incomes_cents
        for key, line_details in assessment.details.items():
            details[key] = details.get(key, []) + (assign_details(line_details, role) if role else line_details)
        if role:
            individual_results_cents[role] = calculate_result(assessment.details)
        deducted_cents = sum_details(assessment.details["lossDeduction"])
        remaining_losses |= calculate_remaining_losses(unit, incomes_cents, deducted_cents)
        loss_cents += calculate_loss(incomes_cents)
        trade_tax_cents += sum(
            calculate_trade_tax(trade) for person in list_persons(unit) for trade in list_trades(person)
        )

    def sum_line(key: LineKey) -> int:
        return sum_details(details[key])

    return Estimate(
        total_income_cents=sum_lines(details, TOTAL_INCOME_LINES),
        work_expense_cents=sum_line("workExpenses"),
        provision_expense_cents=sum_line("provisionExpenses"),
        extraordinary_burden_cents=sum_line("extraordinaryBurdens"),
        taxable_income_cents=sum_lines(details, TAXABLE_INCOME_LINES),
        tariff_tax_cents=sum_line("incomeTax"),
        income_tax_cents=sum_lines(details, INCOME_TAX_LINES),
        soli_cents=sum_line("soli"),
        church_tax_cents=sum_line("churchTax"),
        withheld_cents=sum_line("withheld"),
        result_cents=calculate_result(details),
        computed_at=computed_at,
        lines=list_lines(details),
        trade_tax_cents=trade_tax_cents,
        loss_cents=loss_cents,
        remaining_losses=remaining_losses,
        individual_results_cents=individual_results_cents,
    )
