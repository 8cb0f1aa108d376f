"""Pflichtveranlagung, § 46 (2) EStG."""

from typing import Literal

from erstatto.tax.answers import Answers, Household, Insurance, Person
from erstatto.tax.employment import sum_wage_replacement
from erstatto.tax.money import sum_cents
from erstatto.tax.year_table import YEAR_TABLE

FilingDutyReason = Literal[
    "wageReplacement",
    "simultaneousEmployers",
    "healthRefund",
    "severanceTaxedAtReducedRate",
    "withholdingAllowance",
    "capitalLetterS",
    "requestedByTaxOffice",
]


def list_filing_duty_reasons(answers: Answers, year: int) -> list[FilingDutyReason]:
    """answers must hold the wage statement lines as printed: line 10 matters whether or not § 34 EStG applies."""
    parameters = YEAR_TABLE[year]
    taxpayer = answers.taxpayer or Person()
    employments = (taxpayer.employments or {}).values()
    triggers = (answers.household or Household()).filing_duty_triggers or []
    wage_cents = sum_cents(*(e.printed_gross_wage_cents or e.gross_wage_cents for e in employments))
    wage_threshold_cents = (
        parameters.tariff.basic_allowance_euro * 100
        + parameters.employee_allowance_cents
        + parameters.special_expense_allowance_cents
    )
    refund_cents = (taxpayer.insurance or Insurance()).health_refund_cents or 0
    refund_threshold_cents = parameters.health_refund_filing_threshold_cents
    is_refund_large = refund_threshold_cents is not None and refund_cents > refund_threshold_cents
    conditions: dict[FilingDutyReason, bool] = {
        "wageReplacement": sum_wage_replacement(taxpayer) > parameters.progression_filing_threshold_cents,  # no. 1
        "simultaneousEmployers": any(employment.tax_class == "VI" for employment in employments),  # no. 2
        "healthRefund": is_refund_large and wage_cents > wage_threshold_cents,  # no. 3
        "withholdingAllowance": "withholdingAllowance" in triggers and wage_cents > wage_threshold_cents,  # no. 4
        "severanceTaxedAtReducedRate": not parameters.is_severance_in_gross_wage_line  # no. 5
        and any(employment.severance_pay_cents for employment in employments),
        "capitalLetterS": "capitalLetterS" in triggers,  # no. 5a
        "requestedByTaxOffice": "requestedByTaxOffice" in triggers,  # § 149 (1) AO
    }
    return [reason for reason, is_met in conditions.items() if is_met]
