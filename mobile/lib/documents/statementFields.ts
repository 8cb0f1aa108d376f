// Maps the lines of a recognized wage statement to the fields of one employment, through the catalog.
import type { RecognizedLine, RecognizedStatement } from "@/lib/api/types";
import { getFieldName, resolvePath } from "@/lib/interview/paths";
import type { Condition, Field, Page, Step } from "@/lib/interview/types";

const FURTHER_LINES_FIELD_NAME = "furtherLines";

/** The options of furtherLines that these lines select even though no page asks for their amounts. */
const OPTIONS_BY_LINE: Partial<Record<string, string>> = {
  "8": "pensionPayments",
  "9": "pensionPayments",
};

export interface StatementField {
  path: string;
  field: Field;
  /** The step that asks for the field, whether or not it is visible. */
  step: Step;
}

export interface StatementLine extends RecognizedLine {
  number: string;
  /** Null for a line that only selects option. */
  target: StatementField | null;
  /** The option of furtherLines that an amount in this line selects. */
  option: string | null;
}

export interface StatementFields {
  employerName: StatementField;
  taxClass: StatementField;
  furtherLines: StatementField;
  source: StatementField;
  /** The lines that the user checks, in the order of the form. */
  lines: StatementLine[];
  /** Empty lines that the interview would not ask for. */
  omittedLines: StatementLine[];
  /** Lines with an amount that has no field in the return. */
  unusedLines: StatementLine[];
}

function hasAmount(line: RecognizedLine): boolean {
  return !!line.amountCents;
}

export function isUnclear({ status }: RecognizedLine): boolean {
  return status === "unreadable" || status === "implausible";
}

export function listConditions({ step, field }: StatementField): Condition[] {
  return [...(step.entry as Page).conditions, ...field.conditions];
}

function findOption(target: StatementField): string | undefined {
  return listConditions(target).find(
    ({ operator, path }) => operator === "includes" && getFieldName(path) === FURTHER_LINES_FIELD_NAME,
  )?.values[0] as string | undefined;
}

function listItemFields(itemStep: Step, year: number): StatementField[] {
  return (itemStep.parent?.pages ?? []).flatMap((page) =>
    page.fields
      .filter((field) => year >= (field.firstYear ?? year) && year <= (field.lastYear ?? year))
      .map((field) => ({ field, path: resolvePath(field.path, itemStep.itemId), step: { ...itemStep, entry: page } })),
  );
}

function compareLines(first: StatementLine, second: StatementLine): number {
  return parseInt(first.number, 10) - parseInt(second.number, 10) || (first.number < second.number ? -1 : 1);
}

/** itemStep is any step of the employment. */
export function mapStatementFields(statement: RecognizedStatement, itemStep: Step, year: number): StatementFields {
  const itemFields = listItemFields(itemStep, year);

  function getField(name: string): StatementField {
    const target = itemFields.find(({ path }) => getFieldName(path) === name);
    if (!target) throw new Error(`the pages of step=${itemStep.key} have no field named ${name}`);
    return target;
  }

  function createLine(number: string): StatementLine {
    const target = itemFields.find(({ field }) => field.statementLine === number) ?? null;
    const option = OPTIONS_BY_LINE[number] ?? (target && findOption(target)) ?? null;
    // A line that the result lacks was not seen, which is not the same as empty.
    return { ...(statement.lines[number] ?? { status: "unreadable" }), number, target, option };
  }

  const numbers = new Set([
    ...itemFields.flatMap(({ field }) => field.statementLine ?? []),
    ...Object.keys(OPTIONS_BY_LINE),
    ...Object.keys(statement.lines),
  ]);
  const allLines = [...numbers].map(createLine).sort(compareLines);
  const usedLines = allLines.filter(({ target, option }) => target || option);
  const isOmitted = (line: StatementLine): boolean => line.option !== null && !hasAmount(line) && !isUnclear(line);
  return {
    employerName: getField("employerName"),
    taxClass: getField("taxClass"),
    furtherLines: getField(FURTHER_LINES_FIELD_NAME),
    source: getField("source"),
    lines: usedLines.filter((line) => !isOmitted(line)),
    omittedLines: usedLines.filter(isOmitted),
    unusedLines: allLines.filter((line) => !usedLines.includes(line) && hasAmount(line)),
  };
}
