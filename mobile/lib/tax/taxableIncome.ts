// The steps of § 2 EStG from the incomes down to the taxable income before Riester and child allowances.
import { createDetail, dropZeroDetails, joinDetails, sumDetails } from "./explanation";
import { itemizeExtraordinaryBurdens } from "./extraordinaryBurdens";
import { itemizeHardshipAdjustment } from "./hardshipAdjustment";
import { sumLines, TAXABLE_INCOME_LINES, TOTAL_INCOME_LINES } from "./lines";
import { calculateLoss, itemizeLossDeduction, itemizeLossTransfer } from "./losses";
import { itemizeOldAgeRelief } from "./oldAgeRelief";
import { sumIncome } from "./personIncome";
import { itemizeInsurance, itemizePension } from "./provisionExpenses";
import { itemizeSingleParentRelief } from "./singleParentRelief";
import { itemizeSpecialExpenses } from "./specialExpenses";
import { itemizeByPerson, listPersons, type TaxUnit } from "./taxUnit";
import type { DetailsByLine } from "./types";

export interface IncomeBase {
  details: DetailsByLine;
  isCapitalInTariff: boolean;
  /** Per person: the capital income that falls under the tariff. */
  capitalAmountsCents: number[];
  /** Per person: the sum of all incomes that fall under the tariff. */
  incomesCents: number[];
  /** Before Riester and child allowances. Negative if the deductions exceed the income. */
  preliminaryIncomeCents: number;
}

export function calculateIncomeBase(unit: TaxUnit, isCapitalInTariff: boolean): IncomeBase {
  const capitalAmountsCents = unit.capitalIncomes.map((capital) =>
    isCapitalInTariff ? sumDetails(capital.details) : 0,
  );
  const incomesCents = unit.incomes.map((income, index) => sumIncome(income) + capitalAmountsCents[index]);
  const details: DetailsByLine = {
    grossIncome: itemizeByPerson(unit, (income) => income.employment.wageDetails),
    workExpenses: itemizeByPerson(unit, (income) => income.employment.workExpenseDetails),
    businessIncome: itemizeByPerson(unit, (income) => income.businessDetails),
    rentalIncome: itemizeByPerson(unit, (income) => income.rentalDetails),
    cryptoIncome: itemizeByPerson(unit, (income) => income.crypto.details),
    sideIncome: itemizeByPerson(unit, (income) => [...income.services.details, ...income.charityDetails]),
    capitalIncome: isCapitalInTariff ? joinDetails(unit.capitalIncomes.map((capital) => capital.details)) : [],
    oldAgeRelief: itemizeOldAgeRelief(unit, capitalAmountsCents),
    singleParentRelief: itemizeSingleParentRelief(unit.household, unit.childClaims, unit.individualRole),
  };
  const totalIncomeCents = sumLines(details, TOTAL_INCOME_LINES);

  const [insuranceDetails, healthExcessCents] = itemizeInsurance(unit);
  const [specialDetails, churchExcessCents] = itemizeSpecialExpenses(unit, totalIncomeCents, isCapitalInTariff);
  details.lossTransfer = itemizeLossTransfer(totalIncomeCents, calculateLoss(incomesCents));
  details.lossDeduction = itemizeLossDeduction(unit, totalIncomeCents);
  details.provisionExpenses = [...itemizePension(listPersons(unit), unit.parameters), ...insuranceDetails];
  details.specialExpenses = specialDetails;
  details.extraordinaryBurdens = itemizeExtraordinaryBurdens(unit, totalIncomeCents);
  details.excessRefund = dropZeroDetails([
    createDetail("excessChurchTaxRefund", churchExcessCents),
    createDetail("excessHealthRefund", healthExcessCents),
  ]);
  details.hardshipAdjustment = itemizeHardshipAdjustment(unit.incomes, unit.parameters.year);
  const preliminaryIncomeCents = sumLines(details, TAXABLE_INCOME_LINES);
  return { details, isCapitalInTariff, capitalAmountsCents, incomesCents, preliminaryIncomeCents };
}
