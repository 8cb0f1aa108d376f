import type { TimelineEvent } from "@/lib/api/types";

const ROUTINE_KINDS: TimelineEvent["kind"][] = ["inAdvisorReview", "awaitingPayment", "submitting"];
// Edits and corrections can repeat these many times.
const LAST_ONLY_KINDS: TimelineEvent["kind"][] = ["ready", "assessed"];

/** Keeps the start, and each step of an advisor, a payment or a filing. */
export function listMilestones(events: TimelineEvent[]): TimelineEvent[] {
  return events.filter(({ kind }, index) => {
    const laterEvents = events.slice(index + 1);
    if (kind === "draft") return index === 0;
    if (kind === "closed") return laterEvents.every((later) => later.kind !== "assessed");
    if (LAST_ONLY_KINDS.includes(kind)) return laterEvents.every((later) => later.kind !== kind);
    return !ROUTINE_KINDS.includes(kind);
  });
}
