// The answers of a return as rows and groups, for Review, the export and the estimate.
import type { TFunction } from "i18next";

import type { Language } from "@/lib/i18n/format";
import { formatTaxNumber } from "@/lib/input/identifiers";
import { isFieldAnswered } from "@/lib/interview/completeness";
import { getAnswer, resolvePath } from "@/lib/interview/paths";
import type { Field, SectionId, Step } from "@/lib/interview/types";

import { formatAnswer, getFieldLabel, getItemName, listStepSubjects } from "./descriptions";
import type { ReturnView } from "./view";

const VAT_AMOUNT_PAGE_IDS = ["unpaidSales", "unpaidPurchases", "vatAdvancePayments"];

export interface SummaryRow {
  stepKey: string;
  path: string;
  label: string;
  value: string;
  isMissing: boolean;
}

export interface SummaryGroup {
  title: string;
  rows: SummaryRow[];
}

function describeAnswer(step: Step, field: Field, view: ReturnView, language: Language, t: TFunction): string {
  const path = resolvePath(field.path, step.itemId);
  const answer = getAnswer(view.answers, path);
  if (answer === undefined) {
    const invalidText = view.invalidTexts[path];
    return invalidText ? t("review.invalid", { value: invalidText }) : t("review.missing");
  }
  if (field.kind === "digits" && /taxNumber$/i.test(path))
    return formatTaxNumber(answer as string, view.answers.household?.federalState);
  const value = formatAnswer(step, field, answer, language, t);
  const isAboveLimit = field.limitPath && !isFieldAnswered(field, step.itemId, view.answers);
  return isAboveLimit ? t("review.tooHigh", { value }) : value;
}

function isAnsweredElsewhere(field: Field, itemId: string | null, { answers }: ReturnView): boolean {
  return getAnswer(answers, resolvePath(field.path, itemId)) === undefined && isFieldAnswered(field, itemId, answers);
}

/** The asset register is no question. The statement's page leads to it. */
function createAssetRow({ parent, itemId, key }: Step, view: ReturnView, t: TFunction): SummaryRow {
  const path = `${parent?.path}.${itemId}.assets`;
  const count = Object.keys(getAnswer(view.answers, path) ?? {}).length;
  return {
    stepKey: key,
    path,
    label: t("business.assets.name"),
    value: t("review.itemCount", { count }),
    isMissing: false,
  };
}

function isVatStep({ visibleFields }: Step): boolean {
  return visibleFields.some(({ path }) => /^\w+\.vat(Summary)?\./.test(path));
}

/** An advisor's note can refer to any field, so a return with an advisor keeps a row for each. */
function isEmptyVatPage({ entry, visibleFields }: Step, view: ReturnView): boolean {
  if (!VAT_AMOUNT_PAGE_IDS.includes(entry.id) || view.isAdvisorView || view.serverCopy.advisorReview) return false;
  return visibleFields.every(({ path }) => getAnswer(view.answers, path) === 0);
}

function listSummaryRows(step: Step, view: ReturnView, language: Language, t: TFunction): SummaryRow[] {
  const { entry, itemId, key: stepKey } = step;
  if (entry.type === "collection") {
    const isMissing = view.missingFields.includes(entry.path);
    const value = isMissing ? t("review.missing") : t("review.itemCount", { count: step.itemIds.length });
    return [{ stepKey, path: entry.path, label: t(`pages.${entry.id}.label`), value, isMissing }];
  }
  if (isEmptyVatPage(step, view)) {
    const label = t(`business.vat.amountPages.${entry.id}`);
    return [{ stepKey, path: step.visibleFields[0].path, label, value: t("business.vat.none"), isMissing: false }];
  }
  const rows = step.visibleFields
    .filter((field) => !isAnsweredElsewhere(field, itemId, view))
    .map((field) => ({
      stepKey,
      path: resolvePath(field.path, itemId),
      label: getFieldLabel(step, field, t),
      value: describeAnswer(step, field, view, language, t),
      isMissing: !isFieldAnswered(field, itemId, view.answers),
    }));
  return entry.id === "businessStatement" ? [createAssetRow(step, view, t), ...rows] : rows;
}

/** A section's own groups come first, then those of its items, then the VAT that results from the items. */
function getRankInSection(step: Step): number {
  if (isVatStep(step)) return 2;
  return step.parent ? 1 : 0;
}

/** Returns one group per section, person and item, and one for each person's VAT. */
export function listSummaryGroups(
  view: ReturnView,
  language: Language,
  t: TFunction,
  steps = view.steps,
): SummaryGroup[] {
  const sectionIds = [...new Set(steps.map((step) => step.sectionId))];
  const sortedSteps = sectionIds.flatMap((sectionId) =>
    steps
      .filter((step) => step.sectionId === sectionId)
      .sort((first, second) => getRankInSection(first) - getRankInSection(second)),
  );
  const context = view.isAdvisorView ? "advisor" : undefined;
  const groupsByKey = new Map<string, SummaryGroup>();
  for (const step of sortedSteps) {
    const topic = isVatStep(step) ? t("business.vat.name") : t(`sections.${step.sectionId}`, { context });
    const title = [topic, ...listStepSubjects(step, view, t)].join(" · ");
    const key = `${title} ${step.parent?.id} ${step.itemId}`;
    const rows = [...(groupsByKey.get(key)?.rows ?? []), ...listSummaryRows(step, view, language, t)];
    groupsByKey.set(key, { title, rows });
  }
  return [...groupsByKey.values()];
}

/** One line about a complete section. */
export function describeSection(sectionId: SectionId, view: ReturnView, t: TFunction): string {
  const { household, taxpayer, address, children } = view.visibleAnswers;
  switch (sectionId) {
    case "personal": {
      const childCount = Object.keys(children ?? {}).length;
      return [
        t(`pages.maritalStatus.options.${household?.maritalStatus}.label`),
        ...(childCount > 0 ? [t("overview.childCount", { count: childCount })] : []),
        t(`pages.federalState.options.${household?.federalState}.label`),
      ].join(", ");
    }
    case "expenses":
      return view.estimate?.workExpenseCents
        ? t("overview.workExpenses", { amountCents: view.estimate.workExpenseCents })
        : t("overview.complete");
    case "identity":
      return `${taxpayer?.firstName} ${taxpayer?.lastName}, ${address?.city}`;
    default: {
      const itemNames = view.steps
        .filter((step) => step.sectionId === sectionId)
        .flatMap(({ entry, itemIds }) =>
          entry.type === "collection" ? itemIds.map((id) => getItemName(entry, id, view, t)) : [],
        );
      return itemNames.slice(0, 3).join(", ") + (itemNames.length > 3 ? ", …" : "") || t("overview.complete");
    }
  }
}
