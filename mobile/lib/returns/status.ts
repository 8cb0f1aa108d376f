import type { TaxReturn } from "@/lib/api/types";

const LOCKED_STATUSES: TaxReturn["status"][] = ["submitting", "submitted", "assessed", "closed"];

export function isLocked(taxReturn: TaxReturn): boolean {
  return LOCKED_STATUSES.includes(taxReturn.status);
}

/** True once a payment has arrived or is on its way. */
export function hasPayment(taxReturn: TaxReturn): boolean {
  return taxReturn.payments.some(({ state }) => state === "paid" || state === "pending");
}

export function isTooLateToFile(taxReturn: TaxReturn): boolean {
  return taxReturn.isPastDeadline && !taxReturn.planId;
}
