import type { TaxReturn } from "@/lib/api/types";
import { isLocked } from "@/lib/returns/status";

/** The stages of an advisor plan. Each has a text for the filer, and one for the advisor if there is one. */
export type AdvisorStage =
  | "unassigned"
  | "review"
  | "tasks"
  | "draft"
  | "quote"
  | "payment"
  | "paymentInProgress"
  | "consent"
  | "readyToFile"
  | "sending"
  | "rejected"
  | "noticeCheck"
  | "objection"
  | "filed"
  | "assessed"
  | "tasksAfterFiling"
  | "advisorLeft";

const STAGES_BEFORE_FILING: Partial<Record<TaxReturn["nextAction"], AdvisorStage>> = {
  awaitApproval: "review",
  acceptQuote: "quote",
  pay: "payment",
  awaitPayment: "paymentInProgress",
  submit: "consent",
  awaitAdvisorFiling: "readyToFile",
  fixRejection: "rejected",
};

export function getAdvisorStage(taxReturn: TaxReturn): AdvisorStage {
  const { status, nextAction, advisorId, advisorReview } = taxReturn;
  if (nextAction === "awaitNoticeCheck") return "noticeCheck";
  if (isLocked(taxReturn) && advisorReview?.queueState === "advisorTurn") return "objection";
  if (nextAction === "answerAdvisor") return isLocked(taxReturn) ? "tasksAfterFiling" : "tasks";
  // Only a closed return is not handed to another advisor.
  if (status === "closed" && !advisorId) return "advisorLeft";
  if (nextAction === "awaitFiling") return "sending";
  if (isLocked(taxReturn)) return status === "submitted" ? "filed" : "assessed";
  const stage = STAGES_BEFORE_FILING[nextAction] ?? "draft";
  return stage === "review" && advisorReview?.queueState === "unassigned" ? "unassigned" : stage;
}
