// The interview's questions behind a statement.
import { isStepOpen } from "@/lib/interview/navigation";
import { isDerivedPath } from "@/lib/interview/paths";
import type { Step } from "@/lib/interview/types";
import type { ReturnView } from "@/lib/returns/view";
import type { PersonRole } from "@/lib/tax/types";

import { createBusinessEntry, type BusinessEntry } from "./businesses";

// These pages follow the figures and do not change them.
const LATER_PAGE_IDS = ["tradeTaxRate", "investmentInterest", "vatExemption", "ownVatReturn"];

function isOpenInput(step: Step, view: ReturnView): boolean {
  return !LATER_PAGE_IDS.includes(step.entry.id) && isStepOpen(step, view.answers);
}

function isQuestion({ visibleFields: [field] }: Step): boolean {
  return field !== undefined && !isDerivedPath(field.path);
}

export function listBusinessQuestions(view: ReturnView, entry: BusinessEntry): Step[] {
  return view.steps.filter((step) => isQuestion(step) && `${step.parent?.path}.${step.itemId}` === entry.path);
}

export function findBusinessQuestion(
  view: ReturnView,
  entry: BusinessEntry,
  pageId: "businessKind" | "recordKeeping",
): Step {
  const questions = listBusinessQuestions(view, entry);
  return questions.find((step) => step.entry.id === pageId) ?? questions[0];
}

/** step is a page of a business. */
export function getStepBusiness({ entry, itemId }: Step, view: ReturnView): BusinessEntry {
  return createBusinessEntry(entry.person ?? "taxpayer", itemId ?? "", view.visibleAnswers);
}

export function listVatQuestions(view: ReturnView, role: PersonRole): Step[] {
  return view.steps.filter((step) => isQuestion(step) && step.visibleFields[0].path.startsWith(`${role}.vat.`));
}

export function findOpenVatQuestion(view: ReturnView, role: PersonRole): Step | undefined {
  return listVatQuestions(view, role).find((step) => isOpenInput(step, view));
}

/** The VAT status counts, because the pages for typed sales depend on it. */
export function findOpenQuestion(view: ReturnView, entry: BusinessEntry): Step | undefined {
  const questions = [...listVatQuestions(view, entry.role).slice(0, 1), ...listBusinessQuestions(view, entry)];
  return questions.find((step) => isOpenInput(step, view));
}
