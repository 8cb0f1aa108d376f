import type { TaxReturn } from "@/lib/api/types";
import { isLocked } from "@/lib/returns/status";

/** Where a return on an advisor plan stands. The filer's screen and the advisor's have a text for each. */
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
  | "filed";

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
  const { nextAction, advisorReview } = taxReturn;
  if (nextAction === "answerAdvisor") return "tasks";
  if (nextAction === "awaitFiling") return "sending";
  if (nextAction === "awaitNoticeCheck") return "noticeCheck";
  if (isLocked(taxReturn)) return "filed";
  const stage = STAGES_BEFORE_FILING[nextAction] ?? "draft";
  return stage === "review" && advisorReview?.queueState === "unassigned" ? "unassigned" : stage;
}
