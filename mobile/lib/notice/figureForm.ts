// The form for the lines of a notice. Each input is text, and a loss starts with a minus sign.
import type { FigureKey, FiledLine, TaxNotice } from "@/lib/api/types";
import { MAX_AMOUNT_CENTS } from "@/lib/generated/limits";
import { formatAmount, type Language } from "@/lib/i18n/format";
import { parseMoney, type InputError } from "@/lib/input/fields";

export type FigureInputs = Record<string, string>;

export type FigureGroup = "income" | "deductions" | "tax" | "settlement";

const LAST_KEYS: [FigureGroup, FigureKey][] = [
  ["income", "totalIncome"],
  ["deductions", "taxableIncome"],
  ["tax", "incomeTax"],
];
// A notice prints the sign before or after the amount. "52.000,-" has none.
const MINUS_PATTERN = /^\s*[-−–]\s*|(?<=\d)\s*[-−–]\s*$/;

/** Splits the lines after each total, which every notice has. */
export function groupLines(lines: FiledLine[]): { group: FigureGroup; lines: FiledLine[] }[] {
  const endIndexes = LAST_KEYS.map(([, lastKey]) => lines.findIndex(({ key }) => key === lastKey) + 1);
  const groups: FigureGroup[] = [...LAST_KEYS.map(([group]) => group), "settlement"];
  return groups
    .map((group, index) => ({ group, lines: lines.slice(endIndexes[index - 1], endIndexes[index]) }))
    .filter((entry) => entry.lines.length > 0);
}

export function hasMinus(text: string): boolean {
  return MINUS_PATTERN.test(text);
}

export function removeMinus(text: string): string {
  return text.replace(MINUS_PATTERN, "");
}

/** cents is undefined for an empty input. */
export function parseFigure(text: string, line: FiledLine): { cents?: number; error?: InputError } {
  const amountText = removeMinus(text).trim();
  if (amountText === "") return {};
  const { value, error } = parseMoney(amountText, MAX_AMOUNT_CENTS);
  if (error) return { error };
  if (!hasMinus(text) || value === 0) return { cents: Number(value) };
  if (line.canBeNegative) return { cents: -Number(value) };
  // No tax falls on a negative taxable income. On any other line, the minus marks a deduction.
  return { cents: line.key === "taxableIncome" ? 0 : Number(value) };
}

export function createFigureInputs({ figures, comparison }: TaxNotice, language: Language): FigureInputs {
  return Object.fromEntries(
    comparison.lines.map(({ key, filedCents }) => {
      const emptyText = filedCents < 0 ? "−" : "";
      return [key, key in figures ? formatAmount(figures[key], language) : emptyText];
    }),
  );
}

export function collectFigures(inputs: FigureInputs, lines: FiledLine[]): TaxNotice["figures"] {
  return Object.fromEntries(
    lines.flatMap((line) => {
      const { cents } = parseFigure(inputs[line.key], line);
      return cents === undefined ? [] : [[line.key, cents]];
    }),
  );
}
