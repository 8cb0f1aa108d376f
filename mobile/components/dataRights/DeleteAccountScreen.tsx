import { useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { Button, Heading, List, Screen, Section } from "@/components/ui";
import { fetchDeletionSummary } from "@/lib/api/dataRights";
import { describePendingDeletion } from "@/lib/dataRights/descriptions";
import { useAccountState } from "@/lib/hooks/useAccount";
import { useCancelDeletion } from "@/lib/hooks/useCancelDeletion";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { isErasureDue } from "@/lib/sync/deletions";

import { ExportRow } from "./DataSection";
import { DeletionDetails } from "./DeletionDetails";

export function DeleteAccountScreen(): ReactElement {
  const context = useText();
  const { t, language } = context;
  const router = useRouter();
  const { client } = useEnvironment();
  const pendingSchedule = useAccountState((state) => state.deletionSchedule);
  const { result: summary, errorCode, retry } = useRequest(useCallback(() => fetchDeletionSummary(client), [client]));
  const cancel = useCancelDeletion(router.back);

  if (!summary) {
    return (
      <Screen title={t("deletion.open")} onBack={router.back}>
        <RequestFallback errorCode={errorCode} onRetry={retry} />
      </Screen>
    );
  }

  const heading = pendingSchedule
    ? describePendingDeletion(pendingSchedule, context)
    : {
        title: t("deletion.title"),
        text: t("deletion.text", {
          date: formatDate(summary.schedule.erasureAt, language),
          latestDate: formatDate(summary.schedule.latestErasureAt, language),
        }),
      };
  const footer = pendingSchedule ? (
    !isErasureDue(pendingSchedule) && <OnlineButton label={t("deletion.cancel")} action={cancel} onPress={cancel.run} />
  ) : (
    <Button label={t("common.continue")} onPress={() => router.push("/delete-account/confirm")} />
  );
  return (
    <Screen title={t("deletion.open")} onBack={router.back} footer={footer}>
      <Heading {...heading} />
      <DeletionDetails summary={summary} />
      <Section title={t("deletion.exportFirst")}>
        <List>
          <ExportRow />
        </List>
      </Section>
    </Screen>
  );
}
