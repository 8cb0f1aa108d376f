// The order of computation of § 2 EStG. The server's erstatto.tax has the same modules and must agree to the cent.
import type { Answers, Estimate, EstimateDetail, EstimateLine, Person } from "@/lib/api/types";
import { YEAR_TABLE } from "@/lib/generated/yearTable";

import { calculateEmploymentIncome } from "./employment";
import { adjustDetails, sumDetails } from "./explanation";
import { sumBy } from "./money";
import { itemizeProvisionExpenses } from "./provisionExpenses";
import { itemizeExcessRefund, itemizeSpecialExpenses } from "./specialExpenses";
import { itemizeChurchTax, itemizeSoli } from "./surcharges";
import { itemizeIncomeTax } from "./tariff";
import { itemizeWithholding } from "./withholding";

type LineKey = EstimateLine["key"];

function createAddition(key: LineKey, statute: string, details: EstimateDetail[]): EstimateLine {
  return { key, amountCents: sumDetails(details), statute, details };
}

function createDeduction(key: LineKey, statute: string, details: EstimateDetail[]): EstimateLine {
  // Subtraction avoids the negative zero of unary minus.
  return { key, amountCents: 0 - sumDetails(details), statute, details };
}

function createTotal(key: LineKey, amountCents: number): EstimateLine {
  return { key, amountCents, statute: null, details: [] };
}

function sumLines(lines: EstimateLine[]): number {
  return sumBy(lines, (line) => line.amountCents);
}

/** Computes the return from normalized answers. An absent field counts as zero or as the ordinary case. */
export function calculateEstimate(answers: Answers, year: number, computedAt: string): Estimate {
  const parameters = YEAR_TABLE[year];
  const household = answers.household ?? {};
  const isJoint = household.maritalStatus === "married";
  const persons: Person[] = [answers.taxpayer ?? {}];
  if (isJoint) persons.push(answers.spouse ?? {});
  const incomes = persons.map((person) => calculateEmploymentIncome(person, parameters));

  const wageDetails = incomes.flatMap((income) => income.wageDetails);
  const expenseDetails = incomes.flatMap((income) => income.workExpenseDetails);
  const reliefDetails = incomes.flatMap((income) => income.oldAgeReliefDetails);
  const wages = createAddition("grossIncome", "§ 19 EStG", wageDetails);
  const expenses = createDeduction("workExpenses", "§§ 9, 9a EStG", expenseDetails);
  const relief = createDeduction("oldAgeRelief", "§ 24a EStG", reliefDetails);
  const provisions = createDeduction("provisionExpenses", "§ 10 EStG", itemizeProvisionExpenses(persons, parameters));
  const incomeLines = [
    wages,
    expenses,
    relief,
    provisions,
    createDeduction("specialExpenses", "§§ 10, 10c EStG", itemizeSpecialExpenses(persons, parameters)),
    createAddition("excessRefund", "§ 10 Abs. 4b EStG", itemizeExcessRefund(persons)),
  ];
  const unusedDetails = adjustDetails([], Math.max(0, -sumLines(incomeLines)), "unusedDeductions");
  incomeLines.push(createAddition("unusedDeductions", "§ 2 EStG", unusedDetails));
  const taxableIncomeCents = sumLines(incomeLines);

  const severanceCents = sumBy(incomes, (income) => income.severanceCents);
  const progressionCents = sumBy(incomes, (income) => income.progressionCents);
  const tariff = itemizeIncomeTax(taxableIncomeCents, severanceCents, progressionCents, isJoint, parameters.tariff);
  const incomeTaxCents = sumDetails(tariff);
  const soli = itemizeSoli(incomeTaxCents, isJoint, parameters);
  const incomesCents = incomes.map((income) => income.incomeCents);
  const churchTax = itemizeChurchTax(incomeTaxCents, persons, incomesCents, household.federalState, parameters);
  const taxLines = [
    createAddition("incomeTax", "§ 32a EStG", tariff),
    createAddition("soli", "§§ 3, 4 SolzG", soli),
    createAddition("churchTax", "§ 51a EStG", churchTax),
  ];
  const withheld = createAddition("withheld", "§ 36 EStG", itemizeWithholding(persons));
  const resultCents = withheld.amountCents - sumLines(taxLines);

  return {
    totalIncomeCents: sumLines([wages, expenses, relief]),
    workExpenseCents: sumDetails(expenses.details),
    provisionExpenseCents: sumDetails(provisions.details),
    extraordinaryBurdenCents: 0,
    taxableIncomeCents,
    tariffTaxCents: incomeTaxCents,
    incomeTaxCents,
    soliCents: sumDetails(soli),
    churchTaxCents: sumDetails(churchTax),
    withheldCents: withheld.amountCents,
    resultCents,
    computedAt,
    lines: [
      ...incomeLines.filter((line) => line.details.length > 0),
      createTotal("taxableIncome", taxableIncomeCents),
      ...taxLines.filter((line) => line.details.length > 0),
      createTotal("taxDue", sumLines(taxLines)),
      withheld,
      createTotal("result", resultCents),
    ],
  };
}
