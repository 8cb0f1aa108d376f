// Order and progress over the visible steps.
import type { Answers } from "@/lib/api/types";

import { listBlockingOptions, listMissingFields } from "./completeness";
import { isWithinPath, resolvePath } from "./paths";
import type { Collection, SectionId, Step } from "./types";

export interface SectionProgress {
  id: SectionId;
  steps: Step[];
  openSteps: Step[];
}

/** A step is open while it lacks an answer or holds one that blocks the return. */
export function isStepOpen(step: Step, answers: Answers): boolean {
  return listMissingFields([step], answers).length > 0 || listBlockingOptions(step, answers).length > 0;
}

/** The list page of a required collection asks nothing of its own, so it does not count as progress. */
export function listSections(steps: Step[], answers: Answers): SectionProgress[] {
  const questionSteps = steps.filter(({ entry }) => entry.type === "page" || entry.itemConditions.length === 0);
  return [...new Set(steps.map((step) => step.sectionId))].map((id) => {
    const sectionSteps = questionSteps.filter((step) => step.sectionId === id);
    return { id, steps: sectionSteps, openSteps: sectionSteps.filter((step) => isStepOpen(step, answers)) };
  });
}

/** Returns the steps of each item of collection, by the item's id. */
export function groupItemSteps(steps: Step[], collection: Collection): Map<Step["itemId"], Step[]> {
  const stepsByItemId = new Map<Step["itemId"], Step[]>();
  for (const step of steps.filter(({ parent }) => parent === collection)) {
    stepsByItemId.set(step.itemId, [...(stepsByItemId.get(step.itemId) ?? []), step]);
  }
  return stepsByItemId;
}

/**
 * The answered pages of other items are skipped if their collection has a list page that leads to them.
 * The current step is not among steps if its own answer has just hidden it.
 */
export function findNextStep(steps: Step[], current: Step, answers: Answers): Step | undefined {
  const index = steps.findIndex((step) => step.key === current.key);
  const laterSteps = index < 0 ? steps.filter((step) => step.entryIndex > current.entryIndex) : steps.slice(index + 1);
  return laterSteps.find(
    (step) =>
      !step.parent?.hasList ||
      (step.parent === current.parent && step.itemId === current.itemId) ||
      isStepOpen(step, answers),
  );
}

/** True for the list of a person's only employer if they have denied further ones. */
export function isRedundantList({ entry, itemIds }: Step, answers: Answers): boolean {
  if (entry.type !== "collection" || entry.id !== "employments" || itemIds.length > 1) return false;
  const { circumstances, spouseCircumstances } = answers.household ?? {};
  const selection = entry.person === "spouse" ? spouseCircumstances : circumstances;
  return selection?.includes("furtherEmployers") === false;
}

export function findPreviousStep(steps: Step[], currentKey: string): Step | undefined {
  return steps[steps.findIndex((step) => step.key === currentKey) - 1];
}

/** Returns a blocking step, or the first open step from where the user left off, or the first one put off earlier. */
export function findResumeStep(steps: Step[], lastKey: string | null, answers: Answers): Step | undefined {
  const blockingSteps = steps.filter((step) => listBlockingOptions(step, answers).length > 0);
  const lastIndex = steps.findIndex((step) => step.key === lastKey);
  return [...blockingSteps, ...steps.slice(Math.max(0, lastIndex)), ...steps].find((step) => isStepOpen(step, answers));
}

/** True on the first page that only the filing needs, provided that no earlier page was put off. */
export function isStartOfFilingDetails(steps: Step[], current: Step, answers: Answers): boolean {
  const index = steps.findIndex(({ entry }) => entry.id === "name");
  return steps[index].key === current.key && !steps.slice(0, index).some((step) => isStepOpen(step, answers));
}

/** The step of the item that can be deleted from step. The unanswered VAT status stands for the first business. */
export function findItemStep(steps: Step[], step: Step, answers: Answers): Step {
  if (step.entry.id !== "vatStatus" || !isStepOpen(step, answers)) return step;
  return steps.find(({ parent, entry }) => parent?.id === "businesses" && entry.person === step.entry.person) ?? step;
}

/** path names an answer, an item or a collection. */
export function findStepByPath(steps: Step[], path: string): Step | undefined {
  return (
    steps.find(({ entry }) => entry.type === "collection" && entry.path === path) ??
    steps.find((step) => step.visibleFields.some((field) => isWithinPath(resolvePath(field.path, step.itemId), path)))
  );
}
