// What a document can be linked to: a whole wage statement, or any other amount.
import type { TFunction } from "i18next";

import { isDerivedPath, isWithinPath, resolvePath } from "@/lib/interview/paths";
import type { SectionId, Step } from "@/lib/interview/types";
import { getFieldLabel, listStepSubjects } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";

export interface LinkTarget {
  path: string;
  label: string;
  sectionId: SectionId;
  isStatement: boolean;
}

// Their amounts are totals of the filer's own books, which no receipt shows.
const BOOK_TOTAL_PAGE_IDS = [
  "previousTurnover",
  "businessSales",
  "excludedSales",
  "taxableSales",
  "vatAmounts",
  "businessAccount",
  "unpaidSales",
  "unpaidPurchases",
];

export function canHaveReceipt({ entry }: Step): boolean {
  return !BOOK_TOTAL_PAGE_IDS.includes(entry.id);
}

function getItemPath({ parent, itemId }: Step): string | null {
  return parent && itemId ? `${parent.path}.${itemId}` : null;
}

/** Returns the path of the step's item if that item is a wage statement. */
export function getStatementPath(step: Step): string | null {
  const isStatement = step.parent?.pages.some((page) => page.fields.some((field) => field.statementLine));
  return isStatement ? getItemPath(step) : null;
}

/** Returns the first step of the wage statement that path lies in. */
export function findStatementStep(steps: Step[], path: string | null): Step | undefined {
  return steps.find((step) => {
    const statementPath = getStatementPath(step);
    return path !== null && statementPath !== null && isWithinPath(path, statementPath);
  });
}

export function listStepTargets(step: Step, view: ReturnView, t: TFunction): LinkTarget[] {
  const { parent, itemId, sectionId } = step;
  const moneyFields = step.visibleFields.filter((field) => field.kind === "money" && !isDerivedPath(field.path));
  if (moneyFields.length === 0) return [];
  const subject = listStepSubjects(step, view, t).join(" · ");
  const statementPath = getStatementPath(step);
  if (statementPath) return [{ path: statementPath, label: subject, sectionId, isStatement: true }];

  const isOnlyAmount = parent?.pages.flatMap((page) => page.fields).filter(({ kind }) => kind === "money").length === 1;
  return moneyFields.map((field) => ({
    path: resolvePath(field.path, itemId),
    label: [subject, !isOnlyAmount && getFieldLabel(step, field, t)].filter(Boolean).join(": "),
    sectionId,
    isStatement: false,
  }));
}

/** Keyed by path, in the order of the interview. */
export function listLinkTargets(view: ReturnView, t: TFunction): Map<string, LinkTarget> {
  return new Map(view.steps.flatMap((step) => listStepTargets(step, view, t)).map((target) => [target.path, target]));
}

/** A link to one line of a wage statement counts for the whole statement. A removed or hidden answer has no target. */
export function findLinkTarget(targets: Map<string, LinkTarget>, path: string | null): LinkTarget | undefined {
  return path === null ? undefined : (targets.get(path) ?? targets.get(path.slice(0, path.lastIndexOf("."))));
}
