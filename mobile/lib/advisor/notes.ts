// Selects the advisor's notes for each part of a screen.
import type { AdvisorNote, TaxReturn } from "@/lib/api/types";
import { resolvePath } from "@/lib/interview/paths";
import type { Field, Step } from "@/lib/interview/types";
import type { SummaryGroup } from "@/lib/returns/summary";

export interface Question {
  step: Step;
  field: Field;
}

/** Newest first, without the withdrawn ones. */
export function listShownNotes({ advisorReview }: TaxReturn): AdvisorNote[] {
  return (advisorReview?.notes ?? []).filter(({ state }) => state !== "withdrawn").reverse();
}

export function isOpenTask({ state }: AdvisorNote): boolean {
  return state === "open";
}

export function listNotesAt(notes: AdvisorNote[], path: string): AdvisorNote[] {
  return notes.filter(({ answerPath }) => answerPath === path);
}

/** The notes on the whole return, and those whose answer is no longer asked. */
export function listUnplacedNotes(notes: AdvisorNote[], groups: SummaryGroup[]): AdvisorNote[] {
  const shownPaths = new Set(groups.flatMap(({ rows }) => rows.map(({ path }) => path)));
  return notes.filter(({ answerPath }) => answerPath === null || !shownPaths.has(answerPath));
}

export function findQuestion(steps: Step[], path: string | null | undefined): Question | undefined {
  return steps
    .flatMap((step) => step.visibleFields.map((field) => ({ step, field })))
    .find(({ step, field }) => resolvePath(field.path, step.itemId) === path);
}

/** A choice that sets other answers too is left to the filer, and the server derives a business's totals. */
export function isProposable({ path, impliedSelections, dependentPath }: Field): boolean {
  return Object.keys(impliedSelections).length === 0 && !dependentPath && !/\.(statement|vatSummary)\./.test(path);
}
