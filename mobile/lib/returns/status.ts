import type { Payment, TaxReturn } from "@/lib/api/types";

const LOCKED_STATUSES: TaxReturn["status"][] = ["submitting", "submitted", "assessed", "closed"];

export function isLocked(taxReturn: Pick<TaxReturn, "status">): boolean {
  return LOCKED_STATUSES.includes(taxReturn.status);
}

/** One form of a rejected return can be with the tax office already. */
export function hasAcceptedFiling({ filings }: TaxReturn): boolean {
  return filings.some(({ state }) => state === "accepted");
}

/** The settled and the pending payments, less any refund. */
export function sumCreditedCents({ payments }: TaxReturn): number {
  return payments.reduce(
    (sum, { state, method, amountCents, retainedCents }) =>
      sum + (state === "pending" && method ? amountCents : retainedCents),
    0,
  );
}

/** The refunds that wait for an agent's bank transfer. */
export function sumRefusedCents({ payments }: TaxReturn): number {
  return payments
    .flatMap(({ refunds }) => refunds)
    .reduce((sum, { state, amountCents }) => sum + (state === "refused" ? amountCents : 0), 0);
}

/** A fee that is billed and not yet paid is a payment without a method. It is no attempt. */
export function findLastAttempt(taxReturn: TaxReturn): Payment | undefined {
  return taxReturn.payments.filter(({ method }) => method).at(-1);
}

/** True while nothing happens until the filer acts. */
export function needsFiler(taxReturn: TaxReturn): boolean {
  return !taxReturn.nextAction.startsWith("await") && taxReturn.nextAction !== "none";
}

/** A voluntary return has no use if it brings neither a refund nor a loss for another year. */
export function isFilingNeedless({ filingDutyReasons, estimate }: TaxReturn): boolean {
  if (!estimate) return false;
  const hasLoss = Object.values(estimate.remainingLosses ?? {}).some((losses) => Object.values(losses).some(Boolean));
  return filingDutyReasons.length === 0 && estimate.resultCents <= 0 && !hasLoss;
}

/** Only an advisor can still file it. */
export function isOverdue(taxReturn: TaxReturn): boolean {
  return taxReturn.isPastDeadline && !taxReturn.planId;
}
