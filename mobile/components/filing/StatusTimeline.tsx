import { useCallback, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Timeline, type TimelineEntry } from "@/components/ui";
import { fetchTimeline } from "@/lib/api/taxReturns";
import type { TaxReturn } from "@/lib/api/types";
import { useAccount } from "@/lib/hooks/useAccount";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { isLocked } from "@/lib/returns/status";
import { updateCachedReturn } from "@/lib/store/accountStore";

import { createTimelineEntries } from "./timelineEntries";

/** The current step, followed by those still to come. */
function listRemainingSteps(taxReturn: TaxReturn): string[] {
  const { status, advisorReview, prepayRequired, balanceCents } = taxReturn;
  if (status === "closed" || status === "rejected") return [];
  if (status === "submitting") return ["sending", "notice", "closed"];
  if (status === "submitted") return ["notice", "closed"];
  // A refund counts towards the balance once it is ordered, so an overpayment still waits for the advisor.
  if (isLocked(taxReturn)) return [balanceCents > 0 ? "fee" : balanceCents < 0 ? "noticeCheck" : "refund", "closed"];
  return [
    ...(advisorReview?.advisorName ? [] : ["assignment"]),
    ...(advisorReview?.isApproved ? [] : ["review"]),
    ...(prepayRequired && balanceCents > 0 ? ["fee"] : []),
    ...(advisorReview?.hasConsent ? [] : ["consent"]),
    "advisorFiling",
  ];
}

export function StatusTimeline({ view }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const { client } = useEnvironment();
  const { store } = useAccount();
  const { id, serverCopy } = view;
  const { errorCode, retry } = useRequest(
    useCallback(async () => {
      const timeline = await fetchTimeline(client, id);
      updateCachedReturn(store, id, () => ({ timeline }));
    }, [client, id, store]),
    serverCopy.updatedAt,
  );
  if (view.timeline.length === 0) return <RequestFallback errorCode={errorCode} onRetry={retry} />;

  const remainingEntries = listRemainingSteps(serverCopy).map((step, index): TimelineEntry => ({
    title: t(`timeline.steps.${step}.title`),
    description: t(`timeline.steps.${step}.text`),
    state: index === 0 ? "current" : "upcoming",
  }));
  return <Timeline entries={[...createTimelineEntries(view.timeline, { t, language }), ...remainingEntries]} />;
}
