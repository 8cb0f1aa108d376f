// Changes to the answers, kept as data so that they can be stored offline and applied to a newer server copy.
import type { Answers, Asset } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";

import { isConditionMet } from "./conditions";
import { deleteAnswer, getAnswer, resolvePath, setAnswer } from "./paths";
import type { AnswerValue, Collection, Condition, Field, Step } from "./types";

/**
 * All edits are idempotent. `set` with null clears an answer.
 * `addCollection` answers "none" and `removeCollection` withdraws that. Neither touches existing items.
 */
export type Edit =
  | { type: "set"; path: string; value: AnswerValue | Asset | null }
  | { type: "addItem" | "removeItem" | "addCollection" | "removeCollection"; path: string };

const COLLECTION_PATHS = CATALOG.sections.flatMap((section) =>
  section.entries.flatMap((entry) => (entry.type === "collection" ? [entry.path] : [])),
);

function isItemMissing(answers: Answers, path: string): boolean {
  const collectionPath = COLLECTION_PATHS.find((other) => path.startsWith(`${other}.`));
  if (!collectionPath) return false;
  const [itemId] = path.slice(collectionPath.length + 1).split(".");
  return getAnswer(answers, `${collectionPath}.${itemId}`) === undefined;
}

function applyEdit(answers: Answers, edit: Edit): Answers {
  switch (edit.type) {
    case "set":
      return edit.value === null ? deleteAnswer(answers, edit.path) : setAnswer(answers, edit.path, edit.value);
    case "removeItem":
      return deleteAnswer(answers, edit.path);
    case "removeCollection":
      return Object.keys(getAnswer(answers, edit.path) ?? {}).length === 0 ? deleteAnswer(answers, edit.path) : answers;
    case "addItem":
    case "addCollection":
      return getAnswer(answers, edit.path) === undefined ? setAnswer(answers, edit.path, {}) : answers;
  }
}

/** An edit is orphaned if it sets a value under an item that another device has removed. */
export function applyEdits(baseAnswers: Answers, edits: Edit[]): { answers: Answers; orphanedEdits: Edit[] } {
  let answers = baseAnswers;
  const orphanedEdits: Edit[] = [];
  for (const edit of edits) {
    if (edit.type === "set" && isItemMissing(answers, edit.path)) orphanedEdits.push(edit);
    else answers = applyEdit(answers, edit);
  }
  return { answers, orphanedEdits };
}

export function isEditApplied(answers: Answers, edit: Edit): boolean {
  return JSON.stringify(applyEdit(answers, edit)) === JSON.stringify(answers);
}

/** A required item exists in the steps before it is stored. Its first answer creates it. */
export function prependItemCreation(step: Step, answers: Answers, edits: Edit[]): Edit[] {
  if (!step.parent || edits.length === 0) return edits;
  const itemPath = `${step.parent.path}.${step.itemId}`;
  return getAnswer(answers, itemPath) === undefined ? [{ type: "addItem", path: itemPath }, ...edits] : edits;
}

/** Adds options to the multiple choice at path, unless it has them. */
export function createSelectionEdits(path: string, options: Condition["values"], answers: Answers): Edit[] {
  const selectedOptions = (getAnswer(answers, path) ?? []) as string[];
  const newOptions = options.map(String).filter((option) => !selectedOptions.includes(option));
  return newOptions.length > 0 ? [{ type: "set", path, value: [...selectedOptions, ...newOptions] }] : [];
}

/** Stores a changed choice together with the selections that it implies. */
export function createChoiceEdits(step: Step, field: Field, value: AnswerValue, answers: Answers): Edit[] {
  const impliedEdits = [value].flat().flatMap((option) => {
    const condition = field.impliedSelections[String(option)];
    return condition ? createSelectionEdits(condition.path, condition.values, answers) : [];
  });
  const edit: Edit = { type: "set", path: resolvePath(field.path, step.itemId), value };
  const clearingEdits: Edit[] = field.dependentPath ? [{ type: "set", path: field.dependentPath, value: null }] : [];
  return prependItemCreation(step, answers, [edit, ...impliedEdits, ...clearingEdits]);
}

/** step is the list or a page of an item. Also retracts the selection that would otherwise require the item again. */
export function createRemovalEdits(step: Step, itemId: string, answers: Answers, year: number): Edit[] {
  const { path, itemConditions } = step.parent ?? (step.entry as Collection);
  const edits: Edit[] = [{ type: "removeItem", path: `${path}.${itemId}` }];
  const metConditions = itemConditions.filter((condition) => isConditionMet(condition, null, answers, year));
  if (step.itemIds.length <= metConditions.length) {
    const kind = getAnswer(answers, `${path}.${itemId}.kind`) as string;
    const condition = metConditions.find(({ values }) => values.includes(kind)) ?? metConditions.at(-1)!;
    const options = getAnswer(answers, condition.path) as string[];
    edits.push({ type: "set", path: condition.path, value: options.filter((o) => !condition.values.includes(o)) });
  }
  return edits;
}

/** Removes the step's item if it has no answer yet. A collection that this empties is unanswered, not "none". */
export function createDiscardEdits({ parent, itemId }: Step, answers: Answers): Edit[] {
  const items = (parent && getAnswer(answers, parent.path)) as Record<string, object> | null | undefined;
  const item = itemId && items?.[itemId];
  if (!parent || !items || !item || Object.keys(item).length > 0) return [];
  const removal: Edit = { type: "removeItem", path: `${parent.path}.${itemId}` };
  return Object.keys(items).length > 1 ? [removal] : [removal, { type: "removeCollection", path: parent.path }];
}
