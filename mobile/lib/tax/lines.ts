// The order, sign and legal basis of the lines of an estimate.
import type { EstimateLine } from "@/lib/api/types";

import { sumDetails } from "./explanation";
import { sumBy } from "./money";
import type { DetailsByLine, LineKey } from "./types";

type LineDefinition = [key: LineKey, sign: 1 | -1, statute: string];

export const TOTAL_INCOME_LINES: LineDefinition[] = [
  ["grossIncome", 1, "§ 19 EStG"],
  ["workExpenses", -1, "§§ 9, 9a EStG"],
  ["businessIncome", 1, "§§ 4, 15, 18 EStG"],
  ["rentalIncome", 1, "§ 21 EStG"],
  ["cryptoIncome", 1, "§ 23 EStG"],
  ["sideIncome", 1, "§§ 3, 22 Nr. 3 EStG"],
  ["capitalIncome", 1, "§§ 20, 32d Abs. 6 EStG"],
  ["oldAgeRelief", -1, "§ 24a EStG"],
  ["singleParentRelief", -1, "§ 24b EStG"],
];
export const TAXABLE_INCOME_LINES: LineDefinition[] = [
  ...TOTAL_INCOME_LINES,
  ["lossTransfer", 1, "§ 10d EStG"],
  ["lossDeduction", -1, "§ 10d EStG"],
  ["provisionExpenses", -1, "§ 10 EStG"],
  ["riester", -1, "§ 10a EStG"],
  ["specialExpenses", -1, "§§ 10, 10b, 10c EStG"],
  ["extraordinaryBurdens", -1, "§§ 33, 33a, 33b EStG"],
  ["excessRefund", 1, "§ 10 Abs. 4b EStG"],
  ["childAllowances", -1, "§§ 31, 32 EStG"],
  ["hardshipAdjustment", -1, "§ 46 Abs. 3 EStG, § 70 EStDV"],
  ["unusedDeductions", 1, "§ 2 EStG"],
];
export const INCOME_TAX_LINES: LineDefinition[] = [
  ["incomeTax", 1, "§ 32a EStG"],
  ["taxCredits", -1, "§§ 34g, 35, 35a EStG"],
  ["capitalTax", 1, "§§ 20, 32d EStG"],
  ["benefitOffset", 1, "§§ 10a, 31 EStG"],
];
export const TAX_DUE_LINES: LineDefinition[] = [
  ...INCOME_TAX_LINES,
  ["soli", 1, "§§ 3, 4 SolzG"],
  ["churchTax", 1, "§ 51a EStG"],
];
const CREDITED_LINES: LineDefinition[] = [
  ["withheld", 1, "§ 36 EStG"],
  ["mobilityPremium", 1, "§ 101 EStG"],
];

export function sumLines(details: DetailsByLine, definitions: LineDefinition[]): number {
  return sumBy(definitions, ([key, sign]) => sign * sumDetails(details[key] ?? []));
}

export function calculateResult(details: DetailsByLine): number {
  return sumLines(details, CREDITED_LINES) - sumLines(details, TAX_DUE_LINES);
}

function createLines(details: DetailsByLine, definitions: LineDefinition[]): EstimateLine[] {
  return definitions
    .filter(([key]) => details[key]?.length)
    .map((definition) => {
      const [key, , statute] = definition;
      return { key, amountCents: sumLines(details, [definition]), statute, details: details[key] ?? [] };
    });
}

function createTotal(key: LineKey, amountCents: number): EstimateLine {
  return { key, amountCents, statute: null, details: [] };
}

export function listLines(details: DetailsByLine): EstimateLine[] {
  return [
    ...createLines(details, TAXABLE_INCOME_LINES),
    createTotal("taxableIncome", sumLines(details, TAXABLE_INCOME_LINES)),
    ...createLines(details, TAX_DUE_LINES),
    createTotal("taxDue", sumLines(details, TAX_DUE_LINES)),
    ...createLines(details, CREDITED_LINES),
    createTotal("result", calculateResult(details)),
  ];
}
