// User-facing texts for a return's questions, answers and result.
import type { TFunction } from "i18next";

import type { Estimate, TaxReturn } from "@/lib/api/types";
import { describeVatAmount } from "@/lib/business/descriptions";
import { formatDate, formatMoney, formatMonth, type Language } from "@/lib/i18n/format";
import { formatFieldInput } from "@/lib/input/fields";
import { findStepByPath } from "@/lib/interview/navigation";
import { getAnswer, getFieldName, resolvePath } from "@/lib/interview/paths";
import type { Collection, Field, Step } from "@/lib/interview/types";
import type { PersonRole } from "@/lib/tax/types";

import { isMarried, type ReturnView } from "./view";

export function getResultKind(estimate: Estimate): "refund" | "payment" {
  return estimate.resultCents < 0 ? "payment" : "refund";
}

/** The figure that stands for a return. In a loss year without a payment due, it is the loss. */
export function getHeadline(estimate: Estimate): { kind: "refund" | "payment" | "loss"; amountCents: number } {
  if (estimate.lossCents && estimate.resultCents >= 0) return { kind: "loss", amountCents: estimate.lossCents };
  return { kind: getResultKind(estimate), amountCents: Math.abs(estimate.resultCents) };
}

/** The result of the tax notice, if the filer has entered it. */
export function getAssessedResult({
  assessedRefundCents,
}: TaxReturn): { kind: "refund" | "payment"; amountCents: number } | null {
  if (assessedRefundCents === null) return null;
  return { kind: assessedRefundCents < 0 ? "payment" : "refund", amountCents: Math.abs(assessedRefundCents) };
}

export function getPersonName(role: PersonRole, view: ReturnView, t: TFunction): string {
  if (role === "spouse") return view.answers.spouse?.firstName ?? t("interview.spouse");
  return (view.isAdvisorView && view.answers.taxpayer?.firstName) || t("interview.you");
}

/** Names what is shown instead of a figure. */
export function describeMissingEstimate(view: ReturnView, length: "short" | "long", t: TFunction): string {
  if (view.blockReasons.length > 0) return t(`estimateGaps.blocked.${length}`);
  const [path] = view.estimateGaps;
  const step = findStepByPath(view.steps, path);
  const keys = [getFieldName(path), `sections.${step?.sectionId}`].map((name) => `estimateGaps.${name}.${length}`);
  const text = t(keys);
  const isForSpouse = length === "long" && step?.entry.person === "spouse";
  return isForSpouse ? `${getPersonName("spouse", view, t)}: ${text}` : text;
}

export function getItemName(collection: Collection, itemId: string, view: ReturnView, t: TFunction): string {
  const name = collection.nameField && getAnswer(view.answers, `${collection.path}.${itemId}.${collection.nameField}`);
  if (typeof name === "string") return name;
  const itemIds = view.steps.find((step) => step.parent === collection)?.itemIds ?? [];
  return t(`pages.${collection.id}.itemName`, { count: itemIds.indexOf(itemId) + 1 });
}

/** Returns whom and which item a step is about. A single person is not named. */
export function listStepSubjects({ entry, parent, itemId }: Step, view: ReturnView, t: TFunction): string[] {
  return [
    ...(entry.person && isMarried(view) ? [getPersonName(entry.person, view, t)] : []),
    ...(parent && itemId ? [getItemName(parent, itemId, view, t)] : []),
  ];
}

/** A text with the suffix `_spouse` replaces the plain one on the spouse's page. Returns "" if there is no text. */
export function getPageText(step: Step, name: string, view: ReturnView, t: TFunction): string {
  const { entry, parent, itemId } = step;
  return t(`pages.${entry.id}.${name}`, {
    context: entry.person === "spouse" ? "spouse" : undefined,
    year: view.year,
    previousYear: view.year - 1,
    spouse: getPersonName("spouse", view, t),
    item: parent && itemId ? getItemName(parent, itemId, view, t) : "",
    defaultValue: "",
  });
}

export function getFieldLabel(step: Step, field: Field, t: TFunction): string {
  return t(`pages.${step.entry.id}.fields.${getFieldName(field.path)}`);
}

/** Names the answer, item or collection at path. Returns undefined if it is removed or hidden. */
export function describeAnswerPath(path: string, view: ReturnView, t: TFunction): string | undefined {
  const step = findStepByPath(view.steps, path);
  if (!step) return undefined;
  const field = step.visibleFields.find((candidate) => resolvePath(candidate.path, step.itemId) === path);
  const name = field ? getFieldLabel(step, field, t) : getPageText(step, "label", view, t);
  return [...listStepSubjects(step, view, t), name].filter(Boolean).join(" · ");
}

export function getOptionLabel(step: Step, option: string, t: TFunction): string {
  const fallbackKeys = { true: "common.yes", false: "common.no" }[option] ?? [];
  return t([`pages.${step.entry.id}.options.${option}.label`, fallbackKeys].flat());
}

export function formatAnswer(step: Step, field: Field, value: unknown, language: Language, t: TFunction): string {
  switch (field.kind) {
    case "money":
      if (field.path.endsWith(".vatReturn.balanceCents")) return describeVatAmount(value as number, t);
      return formatMoney(value as number, language);
    case "date":
      return formatDate(value as string, language);
    case "choice":
    case "boolean":
      return getOptionLabel(step, String(value), t);
    case "multiChoice":
      return (value as string[]).map((option) => getOptionLabel(step, option, t)).join(", ") || t("interview.none");
    default: {
      if (field.path.endsWith("Month")) return formatMonth(value as number, language, "long");
      if (field.path === "taxOffice.officeNumber") return t("offices.number", { number: value });
      const text = formatFieldInput(value, field, language);
      return field.unit ? `${text} ${t(`interview.units.${field.unit}`, { count: value as number })}` : text;
    }
  }
}
