// Expands the catalog into the steps of one return.
import type { Answers } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";

import { getAnswer, resolvePath } from "./paths";
import type { Collection, Condition, Field, Page, SectionId, Step } from "./types";

/** Returns null while the answer that the condition tests is missing. */
function evaluateCondition(condition: Condition, itemId: string | null, answers: Answers): boolean | null {
  const value = getAnswer(answers, resolvePath(condition.path, itemId));
  if (value === undefined) return null;
  if (condition.operator === "isOneOf") return condition.values.includes(value as string);
  if (condition.operator === "includes") return condition.values.some((option) => (value as string[]).includes(option));
  return (value as number) > condition.threshold;
}

/** An undecided condition hides only an unanswered field, so that no answer is discarded without a reason. */
function isFieldVisible(page: Page, field: Field, itemId: string | null, answers: Answers, year: number): boolean {
  if (year < (field.firstYear ?? year) || year > (field.lastYear ?? year)) return false;
  const results = [...page.conditions, ...field.conditions].map((c) => evaluateCondition(c, itemId, answers));
  if (results.includes(false)) return false;
  return !results.includes(null) || getAnswer(answers, resolvePath(field.path, itemId)) !== undefined;
}

export function countRequiredItems(collection: Collection, answers: Answers): number {
  const condition = collection.extraItemCondition;
  return collection.minItemCount + (condition && evaluateCondition(condition, null, answers) ? 1 : 0);
}

/** Returns the stored ids, followed by an id for each required item that does not exist yet. */
export function listItemIds(collection: Collection, answers: Answers): string[] {
  const storedIds = Object.keys(getAnswer(answers, collection.path) ?? {});
  const requiredCount = countRequiredItems(collection, answers);
  const unusedIds = Array.from({ length: requiredCount }, (_, index) => `item${index + 1}`).filter(
    (itemId) => !storedIds.includes(itemId),
  );
  return [...storedIds, ...unusedIds.slice(0, Math.max(0, requiredCount - storedIds.length))];
}

export function createStepKey(entry: Page | Collection, itemId: string | null): string {
  return itemId ? `${entry.id}.${itemId}` : entry.id;
}

/** Returns all steps in order, including the hidden ones. */
export function expandCatalog(answers: Answers, year: number): Step[] {
  function createStep(
    sectionId: SectionId,
    entry: Page | Collection,
    parent: Collection | null,
    itemId: string | null,
  ): Step {
    const visibleFields =
      entry.type === "page" ? entry.fields.filter((field) => isFieldVisible(entry, field, itemId, answers, year)) : [];
    return { key: createStepKey(entry, itemId), sectionId, entry, parent, itemId, visibleFields };
  }

  return CATALOG.sections.flatMap((section) =>
    section.entries.flatMap((entry) => {
      const itemSteps =
        entry.type === "collection"
          ? listItemIds(entry, answers).flatMap((id) =>
              entry.pages.map((page) => createStep(section.id, page, entry, id)),
            )
          : [];
      return [...itemSteps, createStep(section.id, entry, null, null)];
    }),
  );
}

export function isStepVisible(step: Step): boolean {
  return step.entry.type === "collection" || step.visibleFields.length > 0;
}
