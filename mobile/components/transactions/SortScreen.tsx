import { Redirect, useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RequestFallback } from "@/components/app/RequestFallback";
import type { BusinessScreenProps } from "@/components/business/BusinessRoute";
import { EstimateChip } from "@/components/estimate/EstimateChip";
import { Button, EmptyState, PageTransition, ProgressBar, ScreenBody, ScreenFrame } from "@/components/ui";
import { describeProfit } from "@/lib/business/descriptions";
import { useGroupSorting } from "@/lib/hooks/useGroupSorting";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import { useBusinessIds, useTransactionCounts } from "@/lib/hooks/useTransactions";
import { isLocked } from "@/lib/returns/status";
import { getListPath } from "@/lib/transactions/routes";
import { getGroupId, isOwnerChargingVat, isTaxOffice } from "@/lib/transactions/sorting";

import { GroupPage } from "./GroupPage";
import { SuggestionsPage } from "./SuggestionsPage";
import { UndoRow, type SortPageProps } from "./UndoRow";

function ClosingPage({ entry, sorter }: SortPageProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const count = sorter.groupCount;
  const footer = (
    <>
      <UndoRow sorter={sorter} showsError />
      <Button label={t("common.done")} onPress={router.back} />
    </>
  );
  return (
    <ScreenBody footer={footer}>
      {count === 0 ? (
        <EmptyState
          illustration="check"
          title={t("transactions.sort.doneTitle")}
          text={describeProfit(entry.business, t)}
        />
      ) : (
        <EmptyState
          illustration="clock"
          title={t("transactions.sort.skippedTitle", { count })}
          text={t("transactions.sort.skippedText")}
        >
          <Button variant="secondary" label={t("transactions.sort.restart")} onPress={sorter.restoreSkipped} />
        </EmptyState>
      )}
    </ScreenBody>
  );
}

/** Asks about one counterparty at a time, after offering all remembered choices at once. */
export function SortScreen({ view, entry }: BusinessScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const ids = useBusinessIds(view, entry.id);
  const sorter = useGroupSorting(view, ids);
  const counts = useTransactionCounts(view, entry.id).result;
  // Beside the title, a chip that shows a change would wrap and move the page after each answer.
  const isNarrow = useIsNarrow();
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  if (isLocked(view.serverCopy)) return <Redirect href={getListPath(ids)} />;

  const { groups, errorCode } = sorter;
  const pageProps = { view, entry, sorter };
  const suggested = (groups ?? []).filter(
    (group) => group.suggestion && !isTaxOffice(group) && !declinedIds.includes(getGroupId(group)),
  );

  function renderPage(): ReactElement {
    if (errorCode || !groups) {
      return (
        <ScreenBody>
          <RequestFallback errorCode={errorCode} onRetry={sorter.retry} />
        </ScreenBody>
      );
    }
    if (suggested.length > 1) {
      return (
        <SuggestionsPage
          sorter={sorter}
          groups={suggested}
          chargesVat={isOwnerChargingVat(view, entry)}
          onDecline={(groupIds) => setDeclinedIds([...declinedIds, ...groupIds])}
        />
      );
    }
    return groups.length > 0 ? (
      <GroupPage {...pageProps} ids={ids} group={groups[0]} />
    ) : (
      <ClosingPage {...pageProps} />
    );
  }

  const pageKey = suggested.length > 1 ? "suggestions" : groups?.[0] && getGroupId(groups[0]);
  const fraction = counts?.totalCount ? 1 - counts.unsortedCount / counts.totalCount : 0;
  return (
    <ScreenFrame
      title={t("transactions.sort.title")}
      onBack={router.back}
      trailing={!isNarrow && <EstimateChip view={view} />}
      progress={<ProgressBar fractions={[fraction]} label={t("transactions.sort.title")} />}
    >
      <PageTransition key={pageKey}>{renderPage()}</PageTransition>
    </ScreenFrame>
  );
}
