import type { Role } from "@/lib/api/types";

/** A path's placeholder for the id of the filer's own support thread. */
export const SUPPORT_THREAD_ALIAS = "support";

// Each role has a path of its own, because a link to a path that several groups share opens the first of them.
const THREAD_PATH_SEGMENTS: Record<Role, string> = {
  filer: "threads",
  advisor: "client-threads",
  agent: "support-threads",
};

/** A support thread has the id of its filer, and an advisor thread that of its return. */
export function getThreadPath(threadId: string, role: Role): string {
  return `/${THREAD_PATH_SEGMENTS[role]}/${threadId}`;
}

export function getAdvisorThreadPath(returnId: string, role: "filer" | "advisor"): string {
  return getThreadPath(returnId, role);
}

/** For a filer. With returnId, the messages that they write there are marked as being about that return. */
export function getSupportThreadPath(returnId?: string): string {
  return getThreadPath(SUPPORT_THREAD_ALIAS, "filer") + (returnId ? `?returnId=${returnId}` : "");
}

export function getAttachmentPath(threadId: string, messageId: string, role: Role): string {
  return `${getThreadPath(threadId, role)}/${messageId}`;
}
