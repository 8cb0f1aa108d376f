import type { TimelineEvent } from "@/lib/api/types";

const ROUTINE_KINDS: TimelineEvent["kind"][] = ["inAdvisorReview", "awaitingPayment", "submitting"];
// Edits and corrections can repeat these many times.
const FIRST_ONLY_KINDS: TimelineEvent["kind"][] = ["draft", "ready", "assessed"];

/** Keeps the start, and each step of an advisor, a payment or a filing. */
export function listMilestones(events: TimelineEvent[]): TimelineEvent[] {
  return events.filter(({ kind }, index) => {
    if (FIRST_ONLY_KINDS.includes(kind)) return events.findIndex((event) => event.kind === kind) === index;
    if (kind === "closed") return events.slice(index).every((later) => later.kind !== "assessed");
    return !ROUTINE_KINDS.includes(kind);
  });
}
