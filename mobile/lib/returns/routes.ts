import { getCasePath } from "@/lib/advisor/routes";
import type { TaxReturn } from "@/lib/api/types";
import { findResumeStep } from "@/lib/interview/navigation";

import { isLocked } from "./status";
import type { ReturnView } from "./view";

export type ReturnScreen =
  | "overview"
  | "interview"
  | "estimate"
  | "review"
  | "plan"
  | "power-of-attorney"
  | "advisor"
  | "payment"
  | "submit"
  | "status"
  | "notice"
  | "billing"
  | "access-log";

const SCREENS_BY_NEXT_ACTION: Record<TaxReturn["nextAction"], ReturnScreen> = {
  answerQuestions: "review",
  review: "review",
  choosePlan: "plan",
  acceptQuote: "plan",
  answerAdvisor: "advisor",
  awaitApproval: "advisor",
  pay: "payment",
  awaitPayment: "payment",
  submit: "submit",
  awaitAdvisorFiling: "advisor",
  awaitFiling: "status",
  fixRejection: "status",
  awaitNotice: "status",
  awaitNoticeCheck: "status",
  awaitRefund: "status",
  none: "status",
};

export function getReturnPath(id: string, screen: ReturnScreen): string {
  return `/returns/${id}/${screen}`;
}

export function getNextActionPath(taxReturn: TaxReturn): string {
  return getReturnPath(taxReturn.id, SCREENS_BY_NEXT_ACTION[taxReturn.nextAction]);
}

export function getFilingPath({ id, isAdvisorView }: ReturnView, filingId: string): string {
  return `${isAdvisorView ? getCasePath(id) : `/returns/${id}`}/filings/${filingId}`;
}

export function getStepPath(id: string, stepKey: string): string {
  return `${getReturnPath(id, "interview")}?step=${stepKey}`;
}

/** The interview returns to the calling screen after lastStepKey, once no open question follows. */
export function getCorrectionPath(id: string, firstStepKey: string, lastStepKey = firstStepKey): string {
  return `${getStepPath(id, firstStepKey)}&until=${lastStepKey}`;
}

/** Where "Continue" leads: the next open question, Review before anything is chosen, or the next step of filing. */
export function getContinuationPath(view: ReturnView): string {
  const { serverCopy } = view;
  if (serverCopy.nextAction === "answerAdvisor") return getReturnPath(view.id, "advisor");
  if (isLocked(serverCopy) || view.status === "rejected") return getReturnPath(view.id, "status");
  const resumeStep = findResumeStep(view.steps, view.lastStepKey, view.answers);
  if (resumeStep) return getStepPath(view.id, resumeStep.key);
  return serverCopy.planId && view.pendingEdits.length === 0
    ? getNextActionPath(serverCopy)
    : getReturnPath(view.id, "review");
}
