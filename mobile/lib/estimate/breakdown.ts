// Arranges the lines of an estimate as three sums.
import type { Estimate, EstimateLine } from "@/lib/api/types";

const FLAT_ALLOWANCE_KEYS = ["employeeAllowance", "specialExpenseAllowance"];

export interface BreakdownFigure {
  key: EstimateLine["key"] | "payment";
  amountCents: number;
}

interface BreakdownPart {
  /** A translation key under `estimate.parts`. */
  id: "income" | "tax" | "result";
  lines: EstimateLine[];
  /** The sum of lines. */
  total: BreakdownFigure;
}

function negateLine(line: EstimateLine): EstimateLine {
  return { ...line, amountCents: -line.amountCents };
}

/** The last part starts with the larger of the tax and the amount paid, so its total is never negative. */
export function listBreakdownParts({ lines }: Estimate): BreakdownPart[] {
  const incomeIndex = lines.findIndex(({ key }) => key === "taxableIncome");
  const taxIndex = lines.findIndex(({ key }) => key === "taxDue");
  const [taxDue, result] = [lines[taxIndex], lines[lines.length - 1]];
  const paidLines = lines.slice(taxIndex + 1, -1);
  const balance: Omit<BreakdownPart, "id"> =
    result.amountCents < 0
      ? { lines: [taxDue, ...paidLines.map(negateLine)], total: { key: "payment", amountCents: -result.amountCents } }
      : { lines: [...paidLines, negateLine(taxDue)], total: result };
  return [
    { id: "income", lines: lines.slice(0, incomeIndex), total: lines[incomeIndex] },
    { id: "tax", lines: lines.slice(incomeIndex + 1, taxIndex), total: taxDue },
    { id: "result", ...balance },
  ];
}

/** Selects a variant of the line's summary text. */
export function getSummaryContext({ amountCents, details }: EstimateLine): "none" | "allowance" | undefined {
  if (amountCents === 0) return "none";
  return details.every(({ key }) => FLAT_ALLOWANCE_KEYS.includes(key)) ? "allowance" : undefined;
}

/** The income tax as a share of the taxable income. */
export function calculateAverageRateBasisPoints({ tariffTaxCents, taxableIncomeCents }: Estimate): number {
  return taxableIncomeCents > 0 ? Math.round((1_000 * (tariffTaxCents ?? 0)) / taxableIncomeCents) * 10 : 0;
}
