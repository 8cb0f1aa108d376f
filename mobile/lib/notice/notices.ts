// A filed return gets one tax notice, or one per spouse with individual assessment.
import type { TaxNotice, TaxReturn } from "@/lib/api/types";

export type NoticeRole = TaxNotice["role"];

export type NoticeStep = "enterFigures" | "enterDate" | "askAdvisor" | "object" | "requestCorrection" | "finish";

export function isFiled({ status }: TaxReturn): boolean {
  return ["submitted", "assessed", "closed"].includes(status);
}

export function listNoticeRoles({ estimate }: TaxReturn): NoticeRole[] {
  return Object.keys(estimate?.individualResultsCents ?? {}).length > 0 ? ["taxpayer", "spouse"] : [null];
}

export function findNotice({ notices }: TaxReturn, role: NoticeRole): TaxNotice | undefined {
  return notices.find((notice) => notice.role === role);
}

export function listMissingRoles(taxReturn: TaxReturn): NoticeRole[] {
  return listNoticeRoles(taxReturn).filter((role) => !findNotice(taxReturn, role));
}

export function getEstimatedRefund({ estimate }: TaxReturn, role: NoticeRole): number {
  return (role ? estimate?.individualResultsCents?.[role] : estimate?.resultCents) ?? 0;
}

export function isAdverse({ comparison }: TaxNotice): boolean {
  return comparison.verdict === "worse" || comparison.verdict === "lossReduced";
}

export function hasFigures({ figures }: TaxNotice): boolean {
  return Object.keys(figures).length > 0;
}

export function hasAdvisor({ advisorReview }: TaxReturn): boolean {
  return !!advisorReview?.advisorName;
}

/** What the filer should do next about a notice. */
export function getNoticeStep(taxReturn: TaxReturn, notice: TaxNotice, today: string): NoticeStep {
  if (notice.comparison.verdict === "lossUnchecked") return "enterFigures";
  if (!isAdverse(notice)) return "finish";
  if (!notice.objectionDueDate) return "enterDate";
  if (hasAdvisor(taxReturn)) return "askAdvisor";
  if (!hasFigures(notice) || notice.comparison.inconsistentKeys.length > 0) return "enterFigures";
  return notice.objectionDueDate < today ? "requestCorrection" : "object";
}
