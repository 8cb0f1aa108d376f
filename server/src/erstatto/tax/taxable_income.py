"""The steps of § 2 EStG from the incomes down to the taxable income before Riester and child allowances."""

from dataclasses import dataclass

from erstatto.tax.explanation import Details, DetailsByLine, create_detail, drop_zero_details, join_details, sum_details
from erstatto.tax.extraordinary_burdens import itemize_extraordinary_burdens
from erstatto.tax.hardship_adjustment import itemize_hardship_adjustment
from erstatto.tax.lines import TAXABLE_INCOME_LINES, TOTAL_INCOME_LINES, sum_lines
from erstatto.tax.losses import calculate_loss, itemize_loss_deduction, itemize_loss_transfer
from erstatto.tax.old_age_relief import itemize_old_age_relief
from erstatto.tax.person_income import sum_income
from erstatto.tax.provision_expenses import itemize_insurance, itemize_pension
from erstatto.tax.single_parent_relief import itemize_single_parent_relief
from erstatto.tax.special_expenses import itemize_special_expenses
from erstatto.tax.tax_unit import TaxUnit, itemize_by_person, list_persons


@dataclass(frozen=True)
class IncomeBase:
    details: DetailsByLine
    is_capital_in_tariff: bool
    # Per person: the capital income that falls under the tariff, and the sum of all such incomes.
    capital_amounts_cents: list[int]
    incomes_cents: list[int]
    # Before Riester and child allowances. Negative if the deductions exceed the income.
    preliminary_income_cents: int


def itemize_capital_income(unit: TaxUnit) -> Details:
    pairs = zip(unit.incomes, unit.capital_incomes, strict=True)
    return join_details({income.role: capital.details for income, capital in pairs})


def calculate_income_base(unit: TaxUnit, is_capital_in_tariff: bool) -> IncomeBase:
    capital_amounts_cents = [
        sum_details(capital.details) if is_capital_in_tariff else 0 for capital in unit.capital_incomes
    ]
    incomes_cents = [
        sum_income(income) + cents for income, cents in zip(unit.incomes, capital_amounts_cents, strict=True)
    ]
    details: DetailsByLine = {
        "grossIncome": itemize_by_person(unit, lambda income: income.employment.wage_details),
        "workExpenses": itemize_by_person(unit, lambda income: income.employment.work_expense_details),
        "businessIncome": itemize_by_person(unit, lambda income: income.business_details),
        "rentalIncome": itemize_by_person(unit, lambda income: income.rental_details),
        "cryptoIncome": itemize_by_person(unit, lambda income: income.crypto.details),
        "sideIncome": itemize_by_person(unit, lambda income: income.services.details + income.charity_details),
        "capitalIncome": itemize_capital_income(unit) if is_capital_in_tariff else [],
        "oldAgeRelief": itemize_old_age_relief(unit, capital_amounts_cents),
        "singleParentRelief": itemize_single_parent_relief(unit.household, unit.child_claims, unit.individual_role),
    }
    total_income_cents = sum_lines(details, TOTAL_INCOME_LINES)

    insurance_details, health_excess_cents = itemize_insurance(unit)
    special_details, church_excess_cents = itemize_special_expenses(unit, total_income_cents, is_capital_in_tariff)
    excess_details = [
        create_detail("excessChurchTaxRefund", church_excess_cents),
        create_detail("excessHealthRefund", health_excess_cents),
    ]
    details |= {
        "lossTransfer": itemize_loss_transfer(total_income_cents, calculate_loss(incomes_cents)),
        "lossDeduction": itemize_loss_deduction(unit, total_income_cents),
        "provisionExpenses": itemize_pension(list_persons(unit), unit.parameters) + insurance_details,
        "specialExpenses": special_details,
        "extraordinaryBurdens": itemize_extraordinary_burdens(unit, total_income_cents),
        "excessRefund": drop_zero_details(excess_details),
        "hardshipAdjustment": itemize_hardship_adjustment(unit.incomes, unit.parameters.year),
    }
    preliminary_income_cents = sum_lines(details, TAXABLE_INCOME_LINES)
    return IncomeBase(details, is_capital_in_tariff, capital_amounts_cents, incomes_cents, preliminary_income_cents)
