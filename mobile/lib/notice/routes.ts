import type { LetterKind } from "@/lib/api/types";

import type { NoticeRole } from "./notices";

function appendRole(path: string, role: NoticeRole): string {
  return role ? `${path}?role=${role}` : path;
}

export function getNoticePath(
  returnId: string,
  screen: "notice" | "notice-check" | "notice-figures",
  role: NoticeRole,
): string {
  return appendRole(`/returns/${returnId}/${screen}`, role);
}

export function getLetterPath(returnId: string, kind: LetterKind, role: NoticeRole): string {
  return appendRole(`/returns/${returnId}/letters/${kind}`, role);
}

export function getLetterPreviewPath(returnId: string, kind: LetterKind, role: NoticeRole): string {
  return appendRole(`/returns/${returnId}/letters/${kind}/preview`, role);
}
