import { useCallback, type ReactElement } from "react";

import { FailureState } from "@/components/app/FailureState";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Skeleton, Timeline, type TimelineEntry } from "@/components/ui";
import { fetchTimeline } from "@/lib/api/taxReturns";
import type { TimelineEvent } from "@/lib/api/types";
import { useAccount } from "@/lib/hooks/useAccount";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { updateCachedReturn } from "@/lib/store/accountStore";

/** Keeps the start, the last time that the return became ready, and every payment and filing result. */
function isMilestone(event: TimelineEvent, index: number, events: TimelineEvent[]): boolean {
  if (event.kind === "draft") return index === 0;
  if (event.kind === "ready") return !events.slice(index + 1).some(({ kind }) => kind === "ready");
  return event.kind !== "awaitingPayment" && event.kind !== "submitting";
}

/** Give it the status as its key, so that it reloads with each change. */
export function StatusTimeline({ view }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const { client } = useEnvironment();
  const { store } = useAccount();
  const { id, status } = view;
  const { errorCode, retry } = useRequest(
    useCallback(async () => {
      const timeline = await fetchTimeline(client, id);
      updateCachedReturn(store, id, () => ({ timeline }));
    }, [client, id, store]),
  );
  if (view.timeline.length === 0)
    return errorCode ? <FailureState errorCode={errorCode} onRetry={retry} /> : <Skeleton />;

  const entries = view.timeline.filter(isMilestone).map(({ kind, amountCents, occurredAt }): TimelineEntry => ({
    title: t(`timeline.${kind}`, { amountCents }),
    description: formatDate(occurredAt, language, "dateTime"),
    state: kind === "rejected" ? "failed" : "done",
  }));
  if (status === "submitting" || status === "submitted") {
    entries.push({
      title: t(`timeline.current.${status}.title`),
      description: t(`timeline.current.${status}.text`),
      state: "current",
    });
  }
  return <Timeline entries={entries} />;
}
