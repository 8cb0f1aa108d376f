"""Pflichtveranlagung, §§ 25, 32d (3), 46 (2) and 51a (2d) EStG and § 56 EStDV."""

from typing import Literal

from erstatto.tax import statutory_values as law
from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import Household
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.unanswered import EMPTY_CAPITAL, EMPTY_INSURANCE, EMPTY_LOSSES
from erstatto.tax.assessment import sum_progression_income
from erstatto.tax.capital import CapitalIncome
from erstatto.tax.church_tax import is_church_member
from erstatto.tax.explanation import sum_details
from erstatto.tax.hardship_adjustment import sum_non_wage_income
from erstatto.tax.lines import TOTAL_INCOME_LINES, sum_lines
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.provision_expenses import itemize_insurance
from erstatto.tax.tax_unit import TaxUnit, list_persons, list_tax_units
from erstatto.tax.taxable_income import calculate_income_base
from erstatto.tax.wage_statements import list_employments
from erstatto.tax.year_table import YEAR_TABLE

FilingDutyReason = Literal[
    "otherIncome",
    "wageReplacement",
    "simultaneousEmployers",
    "payrollInsuranceExcess",
    "healthRefund",
    "spouseTaxClasses",
    "withholdingAllowance",
    "severanceTaxedAtReducedRate",
    "capitalLetterS",
    "untaxedCapitalIncome",
    "capitalChurchTax",
    "incomeWithoutWage",
    "business",
    "vatReturn",
    "carriedLoss",
    "requestedByTaxOffice",
]


FOREIGN_RECEIPT_KEYS = {
    "brokerInterest",
    "brokerDividends",
    "brokerShareGains",
    "brokerOtherGains",
    "fundDistributions",
    "fundAdvance",
    "fundSale",
}


def calculate_payroll_insurance_minimum(income: PersonIncome) -> int:
    """Mindestvorsorgepauschale, § 39b (2) sentence 5 no. 3 EStG until 2025. Consecutive jobs share the maximum."""
    is_class_three = any(employment.tax_class == "III" for employment in list_employments(income.person))
    maximum_cents = (
        law.CLASS_THREE_PAYROLL_INSURANCE_CENTS if is_class_three else law.SUBSIDIZED_INSURANCE_MAXIMUM_CENTS
    )
    return min(income.employment.wage_cents * law.PAYROLL_INSURANCE_PERCENT // 100, maximum_cents)


def evaluate_wage_conditions(unit: TaxUnit) -> dict[FilingDutyReason, bool]:
    """§ 46 (2) EStG, for returns with wages."""
    parameters, persons = unit.parameters, list_persons(unit)
    employments = [employment for person in persons for employment in list_employments(person)]
    tax_classes = {employment.tax_class for employment in employments}
    triggers = unit.household.filing_duty_triggers or []
    wages_cents = [income.employment.wage_cents for income in unit.incomes]
    person_threshold_cents = parameters.tariff.basic_allowance_euro * 100 + law.SPECIAL_EXPENSE_ALLOWANCE_CENTS
    is_wage_high = sum(wages_cents) > len(persons) * person_threshold_cents + law.EMPLOYEE_ALLOWANCE_CENTS
    other_cents = sum_non_wage_income(unit.incomes, parameters.year)
    refund_threshold_cents = parameters.health_refund_filing_threshold_cents
    if refund_threshold_cents is None:
        assumed_cents = sum(map(calculate_payroll_insurance_minimum, unit.incomes))
        has_payroll_excess, has_refund = assumed_cents > sum_details(itemize_insurance(unit)[0]), False
    else:
        refund_cents = sum((person.insurance or EMPTY_INSURANCE).health_refund_cents or 0 for person in persons)
        has_payroll_excess, has_refund = False, refund_cents > refund_threshold_cents
    return {
        "otherIncome": other_cents > law.FILING_DUTY_THRESHOLD_CENTS,  # no. 1
        "wageReplacement": sum_progression_income(unit) > law.FILING_DUTY_THRESHOLD_CENTS,  # no. 1
        "simultaneousEmployers": "VI" in tax_classes,  # no. 2
        "payrollInsuranceExcess": has_payroll_excess and is_wage_high,  # no. 3
        "healthRefund": has_refund and is_wage_high,  # no. 3
        "spouseTaxClasses": bool(tax_classes & {"V", "IVWithFactor"}) and all(wages_cents),  # no. 3a
        "withholdingAllowance": "withholdingAllowance" in triggers and is_wage_high,  # no. 4
        "capitalLetterS": "capitalLetterS" in triggers,  # no. 5a
    }


def has_unwithheld_church_tax(person: Person) -> bool:
    capital = person.capital or EMPTY_CAPITAL
    return is_church_member(person) and bool(capital.withheld_tax_cents) and not capital.withheld_church_tax_cents


def has_foreign_account_income(capital: CapitalIncome) -> bool:
    return any(detail.key in FOREIGN_RECEIPT_KEYS and detail.amount_cents > 0 for detail in capital.details)


def evaluate_unit_conditions(unit: TaxUnit) -> dict[FilingDutyReason, bool]:
    persons = list_persons(unit)
    conditions: dict[FilingDutyReason, bool]
    if any(income.employment.wage_cents for income in unit.incomes):
        conditions = evaluate_wage_conditions(unit)
    else:
        total_cents = sum_lines(calculate_income_base(unit, is_capital_in_tariff=False).details, TOTAL_INCOME_LINES)
        conditions = {
            "incomeWithoutWage": total_cents > unit.parameters.tariff.basic_allowance_euro * 100 * len(persons),
            # § 60 (4) EStDV: the income-surplus statement is due whatever the profit is.
            "business": any(person.businesses for person in persons),
        }
    return conditions | {
        "vatReturn": any(person.vat_summary and person.vat_summary.vat_return for person in persons),  # § 18 (3) UStG
        "untaxedCapitalIncome": any(map(has_foreign_account_income, unit.capital_incomes)),
        "capitalChurchTax": any(map(has_unwithheld_church_tax, persons)),
        "carriedLoss": any(any(dict(person.carried_losses or EMPTY_LOSSES).values()) for person in persons),
        "requestedByTaxOffice": "requestedByTaxOffice" in (unit.household.filing_duty_triggers or []),  # § 149 (1) AO
    }


def has_reduced_rate_severance(visible_answers: Answers, year: int) -> bool:
    """§ 46 (2) no. 5 EStG. Line 10 as printed matters, whether or not § 34 EStG applies in the end."""
    persons = [person for person in (visible_answers.taxpayer, visible_answers.spouse) if person]
    return not YEAR_TABLE[year].is_severance_in_gross_wage_line and any(
        employment.severance_pay_cents for person in persons for employment in list_employments(person)
    )


def list_filing_duty_reasons(
    visible_answers: Answers, normalized_answers: Answers, year: int
) -> list[FilingDutyReason]:
    """Spouses choose individual assessment only by filing, so their duty is that of the joint return."""
    household = (normalized_answers.household or Household()).model_copy(update={"assessment_type": "joint"})
    [unit] = list_tax_units(normalized_answers.model_copy(update={"household": household}), YEAR_TABLE[year])
    reasons = [reason for reason, is_met in evaluate_unit_conditions(unit).items() if is_met]
    if has_reduced_rate_severance(visible_answers, year):
        reasons.append("severanceTaxedAtReducedRate")
    return reasons
