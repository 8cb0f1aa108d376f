import type { AdvisorNote } from "@/lib/api/types";

export function getCasePath(id: string): string {
  return `/cases/${id}`;
}

export function getNotePath(id: string, kind: AdvisorNote["kind"], answerPath?: string): string {
  return `${getCasePath(id)}/note?kind=${kind}${answerPath ? `&answerPath=${answerPath}` : ""}`;
}

export function getNoticeRequestPath(id: string): string {
  return `${getNotePath(id, "documentRequest")}&template=noticeRequest`;
}

export function getSupportCasePath(id: string): string {
  return `/support-cases/${id}`;
}

export function getRefusedRefundPath(id: string): string {
  return `/refused-refunds/${id}`;
}
