import type { TaxReturn } from "@/lib/api/types";
import type { Tone } from "@/lib/theme/tokens";

export type ShownStatus = TaxReturn["status"] | "pastDeadline";

export const STATUS_TONES: Record<ShownStatus, Tone> = {
  pastDeadline: "error",
  draft: "accent",
  ready: "success",
  inAdvisorReview: "info",
  awaitingPayment: "accent",
  submitting: "info",
  submitted: "info",
  rejected: "error",
  assessed: "success",
  closed: "success",
};

const LOCKED_STATUSES: TaxReturn["status"][] = ["submitting", "submitted", "assessed", "closed"];

export function isLocked(taxReturn: TaxReturn): boolean {
  return LOCKED_STATUSES.includes(taxReturn.status);
}

/** True once a payment has arrived or is on its way. */
export function hasPayment(taxReturn: TaxReturn): boolean {
  return taxReturn.payments.some(({ state }) => state === "paid" || state === "pending");
}

/** A voluntary return has no use if it brings neither a refund nor a loss for another year. */
export function isFilingNeedless({ filingDutyReasons, estimate }: TaxReturn): boolean {
  if (!estimate) return false;
  const hasLoss = Object.values(estimate.remainingLosses ?? {}).some((losses) => Object.values(losses).some(Boolean));
  return filingDutyReasons.length === 0 && estimate.resultCents <= 0 && !hasLoss;
}

export function isTooLateToFile(taxReturn: TaxReturn): boolean {
  return taxReturn.isPastDeadline && !taxReturn.planId;
}
