// The missing and blocking answers that prevent an estimate or a filing.
import type { Answers, Person } from "@/lib/api/types";
import { PERSON_ROLES } from "@/lib/tax/types";

import { getAnswer, resolvePath } from "./paths";
import type { Field, Step } from "./types";

/** An amount or a date. */
type Limit = number | string;

export function getLimit(field: Field, itemId: string | null, answers: Answers): Limit | undefined {
  return field.limitPath ? (getAnswer(answers, resolvePath(field.limitPath, itemId)) as Limit | undefined) : undefined;
}

/** A provisional option, and a value above the one at its limitPath, count as unanswered. */
export function isFieldAnswered(field: Field, itemId: string | null, answers: Answers): boolean {
  let value = getAnswer(answers, resolvePath(field.path, itemId));
  if (value === undefined && field.derivedPath) value = getAnswer(answers, resolvePath(field.derivedPath, itemId));
  if (value === undefined || field.provisionalOptions.includes(value as string)) return false;
  const limit = getLimit(field, itemId, answers);
  return limit === undefined || (value as Limit) <= limit;
}

/** An optional collection is missing until it exists. Stored without items, it means that there are none. */
export function listMissingFields(steps: Step[], answers: Answers): string[] {
  return steps.flatMap(({ entry, itemId, visibleFields }) => {
    if (entry.type === "collection") {
      return entry.itemConditions.length === 0 && getAnswer(answers, entry.path) === undefined ? [entry.path] : [];
    }
    return visibleFields
      .filter((field) => !isFieldAnswered(field, itemId, answers))
      .map((field) => resolvePath(field.path, itemId));
  });
}

/** With no health insurance on a wage statement, premiums paid directly can change the result by thousands. */
function isHealthCoverUnknown(person: Person): boolean {
  if (person.insurance?.healthInsuranceType || typeof person.insurance?.basicHealthCents === "number") return false;
  const employments = Object.values(person.employments ?? {});
  if (employments.length === 0) return Object.keys(person.businesses ?? {}).length > 0;
  return employments.some(({ healthInsuranceCents }) => healthInsuranceCents === 0);
}

/** Returns the paths of the missing answers without which a figure would mislead. */
export function listEstimateGaps(steps: Step[], answers: Answers): string[] {
  const paths = steps.flatMap(({ itemId, visibleFields }) =>
    visibleFields
      .filter((field) => field.isNeededForEstimate && !isFieldAnswered(field, itemId, answers))
      .map((field) => resolvePath(field.path, itemId)),
  );
  const roles = PERSON_ROLES.filter((role) => isHealthCoverUnknown(answers[role] ?? {}));
  return [...paths, ...roles.map((role) => `${role}.insurance.healthInsuranceType`)];
}

export function listBlockingOptions({ itemId, visibleFields }: Step, answers: Answers): string[] {
  return visibleFields
    .filter((field) => field.blockingOptions.length > 0)
    .flatMap((field) =>
      field.blockingOptions.filter((option) =>
        [getAnswer(answers, resolvePath(field.path, itemId))].flat().includes(option),
      ),
    );
}

/** Returns the selected options that the engine cannot compute. */
export function listBlockReasons(steps: Step[], answers: Answers): string[] {
  return [...new Set(steps.flatMap((step) => listBlockingOptions(step, answers)))];
}
