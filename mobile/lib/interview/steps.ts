// Expands the catalog into the steps of one return.
import type { Answers } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";

import { testValue } from "./conditions";
import { getAnswer, resolvePath } from "./paths";
import type { Collection, Condition, Field, Page, Step } from "./types";

type StepContext = Pick<Step, "sectionId" | "entryIndex" | "parent" | "itemIds">;

const ENTRIES = CATALOG.sections.flatMap(({ id, entries }) => entries.map((entry) => ({ sectionId: id, entry })));

export function createStepKey(entry: Page | Collection, itemId: string | null): string {
  return (entry.person === "spouse" ? "spouse-" : "") + (itemId ? `${entry.id}.${itemId}` : entry.id);
}

/** Returns the stored ids, followed by an id for each required item that does not exist yet. */
function listItemIds(storedIds: string[], requiredCount: number): string[] {
  const unusedIds = Array.from({ length: requiredCount }, (_, index) => `item${index + 1}`).filter(
    (itemId) => !storedIds.includes(itemId),
  );
  return [...storedIds, ...unusedIds.slice(0, Math.max(0, requiredCount - storedIds.length))];
}

/**
 * The visible steps of the answers, and the paths that the answers rule out.
 *
 * Conditions test earlier pages only, so one pass suffices. A stored answer at a ruled-out path satisfies no
 * condition. An undecided condition hides only what is unanswered, so that no answer is discarded without a reason.
 */
export class Expansion {
  readonly steps: Step[] = [];
  /** A path that several pages ask is ruled out only if all of them are. */
  readonly isExcludedByPath = new Map<string, boolean>();

  constructor(
    private readonly answers: Answers,
    private readonly year: number,
  ) {
    ENTRIES.forEach(({ sectionId, entry }, entryIndex) => {
      const context = { sectionId, entryIndex, parent: null, itemIds: [] };
      if (entry.type === "page") this.addPage(entry, null, context);
      else this.addCollection(entry, context);
    });
  }

  /** Returns null while the answer that the condition tests is missing. */
  private evaluateCondition(condition: Condition, itemId: string | null): boolean | null {
    if (itemId === null && condition.path.includes("*")) return this.evaluateForAnyItem(condition);
    const path = resolvePath(condition.path, itemId);
    if (this.isExcludedByPath.get(path)) return condition.operator === "isNoneOf";
    const value = getAnswer(this.answers, path);
    return value === undefined ? null : testValue(condition, value, this.year);
  }

  private evaluateForAnyItem(condition: Condition): boolean | null {
    const itemIds = Object.keys(getAnswer(this.answers, condition.path.split(".*")[0]) ?? {});
    const outcomes = itemIds.map((itemId) => this.evaluateCondition(condition, itemId));
    return outcomes.includes(true) || (outcomes.includes(null) ? null : false);
  }

  private evaluateConditions(conditions: Condition[], itemId: string | null): boolean | null {
    let result: boolean | null = true;
    for (const condition of conditions) {
      const outcome = this.evaluateCondition(condition, itemId);
      if (outcome === false) return false;
      result &&= outcome;
    }
    return result;
  }

  private recordVisibility(path: string, result: boolean | null): boolean {
    this.isExcludedByPath.set(path, result === false && (this.isExcludedByPath.get(path) ?? true));
    return result ?? getAnswer(this.answers, path) !== undefined;
  }

  private evaluateField(field: Field, itemId: string | null): boolean | null {
    if (this.year < (field.firstYear ?? this.year) || this.year > (field.lastYear ?? this.year)) return false;
    if (field.isOptional) {
      const isAnswered = getAnswer(this.answers, resolvePath(field.path, itemId)) !== undefined;
      return isAnswered || (field.conditions.length > 0 && !!this.evaluateConditions(field.conditions, itemId));
    }
    return this.evaluateConditions(field.conditions, itemId);
  }

  private addStep(entry: Page | Collection, itemId: string | null, visibleFields: Field[], context: StepContext): void {
    const { sectionId, entryIndex, parent, itemIds } = context;
    const key = createStepKey(entry, itemId);
    this.steps.push({ key, sectionId, entry, entryIndex, parent, itemId, itemIds, visibleFields });
  }

  private addPage(page: Page, itemId: string | null, context: StepContext): void {
    const pageResult = this.evaluateConditions(page.conditions, itemId);
    const visibleFields = page.fields.filter((field) => {
      const result = pageResult !== false && this.evaluateField(field, itemId) && pageResult;
      return this.recordVisibility(resolvePath(field.path, itemId), result);
    });
    if (visibleFields.length > 0) this.addStep(page, itemId, visibleFields, context);
  }

  private addCollection(collection: Collection, context: StepContext): void {
    if (!this.recordVisibility(collection.path, this.evaluateConditions(collection.conditions, null))) return;
    const requiredCount = collection.itemConditions.filter((c) => this.evaluateCondition(c, null)).length;
    const itemIds = listItemIds(Object.keys(getAnswer(this.answers, collection.path) ?? {}), requiredCount);
    const itemContext = { ...context, parent: collection, itemIds };
    for (const itemId of itemIds) {
      for (const page of collection.pages) this.addPage(page, itemId, itemContext);
    }
    if (collection.hasList) this.addStep(collection, null, [], { ...context, itemIds });
  }
}
