import type { TaxReturn } from "@/lib/api/types";

const LOCKED_STATUSES: TaxReturn["status"][] = ["submitting", "submitted", "assessed", "closed"];

export function isLocked(taxReturn: TaxReturn): boolean {
  return LOCKED_STATUSES.includes(taxReturn.status);
}
