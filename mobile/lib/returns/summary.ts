// The answers of a return as rows and groups, for Review, the export and the estimate.
import type { TFunction } from "i18next";

import type { Language } from "@/lib/i18n/format";
import { formatTaxNumber } from "@/lib/input/identifiers";
import { isFieldAnswered } from "@/lib/interview/completeness";
import { getAnswer, resolvePath } from "@/lib/interview/paths";
import type { Field, SectionId, Step } from "@/lib/interview/types";

import { formatAnswer, getFieldLabel, getItemName, listStepSubjects } from "./descriptions";
import type { ReturnView } from "./view";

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

function listSummaryRows(step: Step, view: ReturnView, language: Language, t: TFunction): SummaryRow[] {
  const { entry, itemId, key: stepKey } = step;
  if (entry.type === "collection") {
    const isMissing = view.missingFields.includes(entry.path);
    const value = isMissing ? t("review.missing") : t("review.itemCount", { count: step.itemIds.length });
    return [{ stepKey, path: entry.path, label: t(`pages.${entry.id}.label`), value, isMissing }];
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

/** Returns one group per section, person and item. A section's own groups come before those of its items. */
export function listSummaryGroups(
  view: ReturnView,
  language: Language,
  t: TFunction,
  steps = view.steps,
): SummaryGroup[] {
  const sectionIds = [...new Set(steps.map((step) => step.sectionId))];
  const getRank = (step: Step): number => 2 * sectionIds.indexOf(step.sectionId) + (step.parent ? 1 : 0);
  const context = view.isAdvisorView ? "advisor" : undefined;
  const groupsByKey = new Map<string, SummaryGroup>();
  for (const step of [...steps].sort((first, second) => getRank(first) - getRank(second))) {
    const title = [t(`sections.${step.sectionId}`, { context }), ...listStepSubjects(step, view, t)].join(" · ");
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
