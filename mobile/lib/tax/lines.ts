// The order, sign and legal basis of the lines of an estimate.
import type { EstimateLine } from "@/lib/api/types";

import { sumDetails } from "./explanation";
import { sumBy } from "./money";
import type { DetailsByLine, LineKey } from "./types";

interface LineDefinition {
  key: LineKey;
  sign: 1 | -1;
  statute: string;
}

export const TOTAL_INCOME_LINES: LineDefinition[] = [
  { key: "grossIncome", sign: 1, statute: "§ 19 EStG" },
  { key: "workExpenses", sign: -1, statute: "§§ 9, 9a EStG" },
  { key: "businessIncome", sign: 1, statute: "§§ 4, 15, 18 EStG" },
  { key: "rentalIncome", sign: 1, statute: "§ 21 EStG" },
  { key: "cryptoIncome", sign: 1, statute: "§ 23 EStG" },
  { key: "sideIncome", sign: 1, statute: "§§ 3, 22 Nr. 3 EStG" },
  { key: "capitalIncome", sign: 1, statute: "§§ 20, 32d Abs. 6 EStG" },
  { key: "oldAgeRelief", sign: -1, statute: "§ 24a EStG" },
  { key: "singleParentRelief", sign: -1, statute: "§ 24b EStG" },
];
export const TAXABLE_INCOME_LINES: LineDefinition[] = [
  ...TOTAL_INCOME_LINES,
  { key: "lossTransfer", sign: 1, statute: "§ 10d EStG" },
  { key: "lossDeduction", sign: -1, statute: "§ 10d EStG" },
  { key: "provisionExpenses", sign: -1, statute: "§ 10 EStG" },
  { key: "riester", sign: -1, statute: "§ 10a EStG" },
  { key: "specialExpenses", sign: -1, statute: "§§ 10, 10b, 10c EStG" },
  { key: "extraordinaryBurdens", sign: -1, statute: "§§ 33, 33a, 33b EStG" },
  { key: "excessRefund", sign: 1, statute: "§ 10 Abs. 4b EStG" },
  { key: "childAllowances", sign: -1, statute: "§§ 31, 32 EStG" },
  { key: "hardshipAdjustment", sign: -1, statute: "§ 46 Abs. 3 EStG, § 70 EStDV" },
  { key: "unusedDeductions", sign: 1, statute: "§ 2 EStG" },
];
export const INCOME_TAX_LINES: LineDefinition[] = [
  { key: "incomeTax", sign: 1, statute: "§ 32a EStG" },
  { key: "taxCredits", sign: -1, statute: "§§ 34g, 35, 35a EStG" },
  { key: "capitalTax", sign: 1, statute: "§§ 20, 32d EStG" },
  { key: "benefitOffset", sign: 1, statute: "§§ 10a, 31 EStG" },
];
export const TAX_DUE_LINES: LineDefinition[] = [
  ...INCOME_TAX_LINES,
  { key: "soli", sign: 1, statute: "§§ 3, 4 SolzG" },
  { key: "churchTax", sign: 1, statute: "§ 51a EStG" },
];
const CREDITED_LINES: LineDefinition[] = [
  { key: "withheld", sign: 1, statute: "§ 36 EStG" },
  { key: "mobilityPremium", sign: 1, statute: "§ 101 EStG" },
];

export function sumLines(details: DetailsByLine, definitions: LineDefinition[]): number {
  return definitions.reduce((sum, { key, sign }) => {
    const lineDetails = details[key];
    return lineDetails?.length ? sum + sign * sumDetails(lineDetails) : sum;
  }, 0);
}

export function calculateResult(details: DetailsByLine): number {
  return sumLines(details, CREDITED_LINES) - sumLines(details, TAX_DUE_LINES);
}

function createLines(details: DetailsByLine, definitions: LineDefinition[]): EstimateLine[] {
  return definitions
    .filter(({ key }) => details[key]?.length)
    .map(({ key, sign, statute }) => {
      const lineDetails = details[key] ?? [];
      // Adding zero turns a negative zero into zero.
      return { key, amountCents: sign * sumDetails(lineDetails) + 0, statute, details: lineDetails };
    });
}

function createTotal(key: LineKey, amountCents: number): EstimateLine {
  return { key, amountCents, statute: null, details: [] };
}

export function listLines(details: DetailsByLine): EstimateLine[] {
  const incomeLines = createLines(details, TAXABLE_INCOME_LINES);
  const taxLines = createLines(details, TAX_DUE_LINES);
  const creditLines = createLines(details, CREDITED_LINES);
  const taxDueCents = sumBy(taxLines, (line) => line.amountCents);
  return incomeLines.concat(
    createTotal(
      "taxableIncome",
      sumBy(incomeLines, (line) => line.amountCents),
    ),
    taxLines,
    createTotal("taxDue", taxDueCents),
    creditLines,
    createTotal("result", sumBy(creditLines, (line) => line.amountCents) - taxDueCents),
  );
}
