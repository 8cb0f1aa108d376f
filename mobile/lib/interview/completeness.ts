// What still stands between the answers and an estimate or a filing.
import type { Answers } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";

import { getAnswer, resolvePath } from "./paths";
import type { Field, Step } from "./types";

export function getLimit(field: Field, itemId: string | null, answers: Answers): number | undefined {
  return field.limitPath ? (getAnswer(answers, resolvePath(field.limitPath, itemId)) as number | undefined) : undefined;
}

/** An amount above the amount at its limitPath counts as unanswered. */
export function isFieldAnswered(field: Field, itemId: string | null, answers: Answers): boolean {
  let value = getAnswer(answers, resolvePath(field.path, itemId));
  if (value === undefined && field.derivedPath) value = getAnswer(answers, resolvePath(field.derivedPath, itemId));
  if (value === undefined) return false;
  const limit = getLimit(field, itemId, answers);
  return limit === undefined || (value as number) <= limit;
}

/** An optional collection is missing until it exists. Stored without items, it means that there are none. */
export function listMissingFields(steps: Step[], answers: Answers): string[] {
  return steps.flatMap(({ entry, itemId, visibleFields }) => {
    if (entry.type === "collection") {
      return entry.minItemCount === 0 && getAnswer(answers, entry.path) === undefined ? [entry.path] : [];
    }
    return visibleFields
      .filter((field) => !isFieldAnswered(field, itemId, answers))
      .map((field) => resolvePath(field.path, itemId));
  });
}

/** With no health insurance on a wage statement, premiums paid directly can change the result by thousands. */
function isHealthCoverUnknown({ taxpayer }: Answers): boolean {
  const isAnswered =
    !!taxpayer?.insurance?.healthInsuranceType || typeof taxpayer?.insurance?.basicHealthCents === "number";
  return (
    !isAnswered &&
    Object.values(taxpayer?.employments ?? {}).some(({ healthInsuranceCents }) => healthInsuranceCents === 0)
  );
}

/** Returns the paths of the missing amounts without which a figure would mislead. */
export function listEstimateGaps(steps: Step[], answers: Answers): string[] {
  const paths = steps.flatMap(({ itemId, visibleFields }) =>
    visibleFields
      .filter((field) => field.isNeededForEstimate && !isFieldAnswered(field, itemId, answers))
      .map((field) => resolvePath(field.path, itemId)),
  );
  return isHealthCoverUnknown(answers) ? [...paths, "taxpayer.insurance.healthInsuranceType"] : paths;
}

export function listUnsupportedIncomeTypes(incomeTypes: string[]): string[] {
  return incomeTypes.filter((incomeType) => !CATALOG.supportedIncomeTypes.some((type) => type === incomeType));
}

export function listBlockingOptions({ itemId, visibleFields }: Step, answers: Answers): string[] {
  return visibleFields.flatMap((field) =>
    field.blockingOptions.filter((option) =>
      [getAnswer(answers, resolvePath(field.path, itemId))].flat().includes(option),
    ),
  );
}

/** Returns the selected income types and options that the engine cannot compute. */
export function listBlockReasons(steps: Step[], answers: Answers): string[] {
  const blockingOptions = steps.flatMap((step) => listBlockingOptions(step, answers));
  return [...new Set([...listUnsupportedIncomeTypes(answers.incomeTypes ?? []), ...blockingOptions])];
}
