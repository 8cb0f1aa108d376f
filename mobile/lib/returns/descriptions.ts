// Words a return's answers and estimate for the user.
import type { TFunction } from "i18next";

import type { Estimate } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";
import { formatDate, formatMoney, type Language } from "@/lib/i18n/format";
import { formatFieldInput } from "@/lib/input/fields";
import { isFieldAnswered } from "@/lib/interview/completeness";
import { getAnswer, getFieldName, resolvePath } from "@/lib/interview/paths";
import { listItemIds } from "@/lib/interview/steps";
import type { Collection, Field, SectionId, Step } from "@/lib/interview/types";

import type { ReturnView } from "./view";

export interface SummaryRow {
  stepKey: string;
  label: string;
  value: string;
  isMissing: boolean;
}

export interface SummaryGroup {
  title: string;
  rows: SummaryRow[];
}

const ITEM_NAME_FIELDS: Partial<Record<string, string>> = { employments: "employerName", workExpenses: "label" };

export function getResultKind(estimate: Estimate): "refund" | "payment" {
  return estimate.resultCents < 0 ? "payment" : "refund";
}

/** Names what is shown in place of a figure. */
export function describeMissingEstimate(view: ReturnView, length: "short" | "long", t: TFunction): string {
  const reason = view.blockReasons.length > 0 ? "blocked" : getFieldName(view.estimateGaps[0]);
  return t(`estimateGaps.${reason}.${length}`);
}

export function getFieldLabel(step: Step, field: Field, t: TFunction): string {
  return t(`pages.${step.entry.id}.fields.${getFieldName(field.path)}`);
}

export function getOptionLabel(step: Step, option: string, t: TFunction): string {
  return t(`pages.${step.entry.id}.options.${option}.label`);
}

export function getItemName(collection: Collection, itemId: string, view: ReturnView, t: TFunction): string {
  const nameField = ITEM_NAME_FIELDS[collection.id];
  const name = nameField && getAnswer(view.answers, `${collection.path}.${itemId}.${nameField}`);
  const position = listItemIds(collection, view.answers).indexOf(itemId) + 1;
  return typeof name === "string" ? name : t(`pages.${collection.id}.itemName`, { count: position });
}

export function formatAnswer(step: Step, field: Field, value: unknown, language: Language, t: TFunction): string {
  switch (field.kind) {
    case "money":
      return formatMoney(value as number, language);
    case "date":
      return formatDate(value as string, language);
    case "choice":
    case "boolean":
      return getOptionLabel(step, String(value), t);
    case "multiChoice":
      return (value as string[]).map((option) => getOptionLabel(step, option, t)).join(", ") || t("interview.none");
    case "integer":
    case "distance":
      return `${value} ${t(`units.${getFieldName(field.path)}`, { count: value as number })}`;
    default:
      return formatFieldInput(value, field, language);
  }
}

function describeAnswer(step: Step, field: Field, view: ReturnView, language: Language, t: TFunction): string {
  const path = resolvePath(field.path, step.itemId);
  const answer = getAnswer(view.answers, path);
  if (answer === undefined) {
    const invalidText = view.invalidTexts[path];
    return invalidText ? t("review.invalid", { value: invalidText }) : t("review.missing");
  }
  const value = formatAnswer(step, field, answer, language, t);
  return isFieldAnswered(field, step.itemId, view.answers) ? value : t("review.tooHigh", { value });
}

function listSummaryRows(step: Step, view: ReturnView, language: Language, t: TFunction): SummaryRow[] {
  const { entry, itemId, key: stepKey } = step;
  if (entry.type === "collection") {
    const isMissing = view.missingFields.includes(entry.path);
    const value = isMissing
      ? t("review.missing")
      : t("review.itemCount", { count: listItemIds(entry, view.answers).length });
    return [{ stepKey, label: t(`pages.${entry.id}.label`), value, isMissing }];
  }
  return step.visibleFields.map((field) => ({
    stepKey,
    label: getFieldLabel(step, field, t),
    value: describeAnswer(step, field, view, language, t),
    isMissing: !isFieldAnswered(field, itemId, view.answers),
  }));
}

/** Returns one group per section and one per item. */
export function listSummaryGroups(view: ReturnView, language: Language, t: TFunction): SummaryGroup[] {
  const groupsByKey = new Map<string, SummaryGroup>();
  // A section's own group comes before those of its items.
  const orderedSteps = CATALOG.sections.flatMap(({ id }) => {
    const sectionSteps = view.steps.filter((step) => step.sectionId === id);
    return [...sectionSteps.filter((step) => !step.parent), ...sectionSteps.filter((step) => step.parent)];
  });
  for (const step of orderedSteps) {
    const { parent, itemId, sectionId } = step;
    const sectionTitle = t(`sections.${sectionId}`);
    const key = parent ? `${parent.id}.${itemId}` : sectionId;
    const title = parent && itemId ? `${sectionTitle} · ${getItemName(parent, itemId, view, t)}` : sectionTitle;
    const rows = [...(groupsByKey.get(key)?.rows ?? []), ...listSummaryRows(step, view, language, t)];
    groupsByKey.set(key, { title, rows });
  }
  return [...groupsByKey.values()];
}

/** One line about a complete section. */
export function describeSection(sectionId: SectionId, view: ReturnView, t: TFunction): string {
  const { household, taxpayer, address } = view.answers;
  switch (sectionId) {
    case "personal":
      return [
        t(`pages.maritalStatus.options.${household?.maritalStatus}.label`),
        t(`pages.federalState.options.${household?.federalState}.label`),
      ].join(", ");
    case "employment":
      return Object.values(taxpayer?.employments ?? {})
        .map((employment) => employment.employerName)
        .join(", ");
    case "expenses":
      return view.estimate ? t("overview.workExpenses", { amountCents: view.estimate.workExpenseCents }) : "";
    case "identity":
      return `${taxpayer?.firstName} ${taxpayer?.lastName}, ${address?.city}`;
  }
}
