import type { TimelineEntry } from "@/components/ui";
import type { TimelineEvent } from "@/lib/api/types";
import type { TextContext } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { listMilestones } from "@/lib/returns/timeline";

const FAILURE_KINDS: TimelineEvent["kind"][] = ["rejected", "advisorDeclined", "debitReturned"];

export function createTimelineEntries(events: TimelineEvent[], { t, language }: TextContext): TimelineEntry[] {
  return listMilestones(events).map(({ kind, amountCents, advisorName, occurredAt }) => ({
    title: t(`timeline.${kind}`, { amountCents, advisorName }),
    description: formatDate(occurredAt, language, "dateTime"),
    state: FAILURE_KINDS.includes(kind) ? "failed" : "done",
  }));
}
