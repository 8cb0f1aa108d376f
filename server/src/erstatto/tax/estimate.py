"""The order of computation of § 2 EStG. mobile/lib/tax has the same modules and must agree to the cent."""

from datetime import datetime

from erstatto.tax.answers import Answers, Household, Person
from erstatto.tax.employment import calculate_employment_income
from erstatto.tax.explanation import Estimate, EstimateDetail, EstimateLine, LineKey, adjust_details, sum_details
from erstatto.tax.provision_expenses import itemize_provision_expenses
from erstatto.tax.special_expenses import itemize_excess_refund, itemize_special_expenses
from erstatto.tax.surcharges import itemize_church_tax, itemize_soli
from erstatto.tax.tariff import itemize_income_tax
from erstatto.tax.withholding import itemize_withholding
from erstatto.tax.year_table import YEAR_TABLE


def create_addition(key: LineKey, statute: str, details: list[EstimateDetail]) -> EstimateLine:
    return EstimateLine(key=key, amount_cents=sum_details(details), statute=statute, details=details)


def create_deduction(key: LineKey, statute: str, details: list[EstimateDetail]) -> EstimateLine:
    return EstimateLine(key=key, amount_cents=-sum_details(details), statute=statute, details=details)


def create_total(key: LineKey, amount_cents: int) -> EstimateLine:
    return EstimateLine(key=key, amount_cents=amount_cents, statute=None, details=[])


def sum_lines(lines: list[EstimateLine]) -> int:
    return sum(line.amount_cents for line in lines)


def calculate_estimate(answers: Answers, year: int, computed_at: datetime) -> Estimate:
    """Compute the return from normalized answers. An absent field counts as zero or as the ordinary case."""
    parameters = YEAR_TABLE[year]
    household = answers.household or Household()
    is_joint = household.marital_status == "married"
    persons = [answers.taxpayer or Person()]
    if is_joint:
        persons.append(answers.spouse or Person())
    incomes = [calculate_employment_income(person, parameters) for person in persons]

    wages = create_addition("grossIncome", "§ 19 EStG", [d for i in incomes for d in i.wage_details])
    expenses = create_deduction("workExpenses", "§§ 9, 9a EStG", [d for i in incomes for d in i.work_expense_details])
    relief = create_deduction("oldAgeRelief", "§ 24a EStG", [d for i in incomes for d in i.old_age_relief_details])
    provisions = create_deduction("provisionExpenses", "§ 10 EStG", itemize_provision_expenses(persons, parameters))
    income_lines = [
        wages,
        expenses,
        relief,
        provisions,
        create_deduction("specialExpenses", "§§ 10, 10c EStG", itemize_special_expenses(persons, parameters)),
        create_addition("excessRefund", "§ 10 Abs. 4b EStG", itemize_excess_refund(persons)),
    ]
    unused_details = adjust_details([], max(0, -sum_lines(income_lines)), "unusedDeductions")
    income_lines.append(create_addition("unusedDeductions", "§ 2 EStG", unused_details))
    taxable_income_cents = sum_lines(income_lines)

    severance_cents = sum(income.severance_cents for income in incomes)
    progression_cents = sum(income.progression_cents for income in incomes)
    tariff = itemize_income_tax(taxable_income_cents, severance_cents, progression_cents, is_joint, parameters.tariff)
    income_tax_cents = sum_details(tariff)
    soli = itemize_soli(income_tax_cents, is_joint, parameters)
    incomes_cents = [income.income_cents for income in incomes]
    church_tax = itemize_church_tax(income_tax_cents, persons, incomes_cents, household.federal_state, parameters)
    tax_lines = [
        create_addition("incomeTax", "§ 32a EStG", tariff),
        create_addition("soli", "§§ 3, 4 SolzG", soli),
        create_addition("churchTax", "§ 51a EStG", church_tax),
    ]
    withheld = create_addition("withheld", "§ 36 EStG", itemize_withholding(persons))
    result_cents = withheld.amount_cents - sum_lines(tax_lines)

    return Estimate(
        total_income_cents=sum_lines([wages, expenses, relief]),
        work_expense_cents=sum_details(expenses.details),
        provision_expense_cents=sum_details(provisions.details),
        extraordinary_burden_cents=0,
        taxable_income_cents=taxable_income_cents,
        tariff_tax_cents=income_tax_cents,
        income_tax_cents=income_tax_cents,
        soli_cents=sum_details(soli),
        church_tax_cents=sum_details(church_tax),
        withheld_cents=withheld.amount_cents,
        result_cents=result_cents,
        computed_at=computed_at,
        lines=[
            *(line for line in income_lines if line.details),
            create_total("taxableIncome", taxable_income_cents),
            *(line for line in tax_lines if line.details),
            create_total("taxDue", sum_lines(tax_lines)),
            withheld,
            create_total("result", result_cents),
        ],
    )
