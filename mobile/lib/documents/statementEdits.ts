// Turns the checked values of a wage statement into edits.
import { prependItemCreation, type Edit } from "@/lib/interview/edits";
import { getAnswer, resolvePath } from "@/lib/interview/paths";
import type { AnswerValue } from "@/lib/interview/types";
import { createReturnView, type ReturnView } from "@/lib/returns/view";

import { listConditions, type StatementField, type StatementFields, type StatementLine } from "./statementFields";

/** Null stands for a value that the user left for later. */
export interface StatementValues {
  employerName: string | null;
  taxClass: string | null;
  amountsByLine: Record<string, number | null>;
}

export interface IgnoredAmount {
  line: StatementLine;
  amountCents: number;
  /** The answer outside the statement that hides the line, such as the religion for church tax. */
  causePath: string | undefined;
}

/** The statement replaces all of the employment's lines, so that none is left over from an earlier one. */
export function createStatementEdits(fields: StatementFields, values: StatementValues, view: ReturnView): Edit[] {
  const allLines = [...fields.lines, ...fields.omittedLines];
  const getAmount = (line: StatementLine): number | null =>
    fields.lines.includes(line) ? values.amountsByLine[line.number] : 0;
  // A line that is left for later selects its option too, so that the interview asks for it.
  const selectedOptions = allLines.filter((line) => getAmount(line) !== 0).map(({ option }) => option);
  const earlierOptions = (getAnswer(view.answers, fields.furtherLines.path) ?? []) as string[];
  const options = fields.furtherLines.field.options.filter((option) =>
    (allLines.some((line) => line.option === option) ? selectedOptions : earlierOptions).includes(option),
  );

  const createEdit = ({ path }: StatementField, value: AnswerValue | null): Edit => ({ type: "set", path, value });
  const lineEdits = allLines.flatMap((line) => {
    const isAsked = line.option === null || options.includes(line.option);
    return line.target ? [createEdit(line.target, isAsked ? getAmount(line) : null)] : [];
  });
  return prependItemCreation(fields.employerName.step, view.answers, [
    createEdit(fields.employerName, values.employerName),
    createEdit(fields.taxClass, values.taxClass),
    createEdit(fields.furtherLines, options),
    // This ends a provisional estimate from a payslip.
    createEdit(fields.source, null),
    ...lineEdits,
  ]);
}

export function previewEdits(view: ReturnView, edits: Edit[]): ReturnView {
  return createReturnView({ ...view, pendingEdits: [...view.pendingEdits, ...edits] });
}

/** Returns the amounts that editedView stores but leaves out of the return. */
export function listIgnoredAmounts(fields: StatementFields, editedView: ReturnView): IgnoredAmount[] {
  const visiblePaths = new Set(
    editedView.steps.flatMap((step) => step.visibleFields.map((field) => resolvePath(field.path, step.itemId))),
  );
  return fields.lines.flatMap((line) => {
    const { target } = line;
    const amountCents = target && (getAnswer(editedView.answers, target.path) as number | undefined);
    if (!target || !amountCents || visiblePaths.has(target.path)) return [];
    return [{ line, amountCents, causePath: listConditions(target).find(({ path }) => !path.includes("*"))?.path }];
  });
}
