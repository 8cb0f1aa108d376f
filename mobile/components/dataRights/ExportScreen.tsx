import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RequestFallback } from "@/components/app/RequestFallback";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { Button, Callout, EmptyState, Heading, List, ListRow, Screen, Section, Spinner } from "@/components/ui";
import { requestExport } from "@/lib/api/dataRights";
import { useAction } from "@/lib/hooks/useAction";
import { useDataExport } from "@/lib/hooks/useDataExport";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useHasUnsentData } from "@/lib/hooks/useHasUnsentData";
import { getSupportThreadPath } from "@/lib/messages/routes";

import { ReadyExportScreen } from "./ReadyExportScreen";

const CONTENTS = [
  ["returns", "calculator-outline"],
  ["documents", "folder-outline"],
  ["invoices", "receipt-outline"],
  ["messages", "chatbubbles-outline"],
  ["account", "person-outline"],
] as const;

function ExportOffer(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Heading title={t("dataExport.offerTitle")} text={t("dataExport.offerText")} />
      {useHasUnsentData() && (
        <Callout
          tone="accent"
          icon="sync-outline"
          title={t("dataRights.unsentTitle")}
          text={t("dataExport.unsentText")}
        />
      )}
      <Section title={t("dataExport.contents.title")}>
        <List>
          {CONTENTS.map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`dataExport.contents.${name}`)}
              description={t(`dataExport.contents.${name}Hint`)}
            />
          ))}
        </List>
      </Section>
    </>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client } = useEnvironment();
  const { result, errorCode, retry, reload, replaceResult } = useDataExport();
  const create = useAction(async () => replaceResult(await requestExport(client)));
  const header = { title: t("dataExport.title"), onBack: router.back };

  if (!result || (errorCode && result.state === "preparing")) {
    return (
      <Screen {...header}>
        <RequestFallback errorCode={errorCode} onRetry={retry} />
      </Screen>
    );
  }
  const { state, sizeBytes, expiresAt } = result;
  if (sizeBytes !== null && expiresAt !== null) {
    return (
      <ReadyExportScreen key={expiresAt} sizeBytes={sizeBytes} expiresAt={expiresAt} create={create} reload={reload} />
    );
  }
  if (state === "preparing") {
    return (
      <Screen {...header}>
        <EmptyState illustration="clock" title={t("dataExport.preparingTitle")} text={t("dataExport.preparingText")}>
          <Spinner label={t("dataExport.preparingTitle")} />
        </EmptyState>
      </Screen>
    );
  }
  const label = t(state === "failed" ? "common.retry" : "dataExport.create");
  return (
    <Screen {...header} footer={<OnlineButton label={label} action={create} onPress={create.run} />}>
      {state === "failed" ? (
        <EmptyState illustration="alert" title={t("dataExport.failedTitle")} text={t("dataExport.failedText")}>
          <Button
            variant="secondary"
            label={t("dataExport.askSupport")}
            onPress={() => router.push(getSupportThreadPath())}
          />
        </EmptyState>
      ) : (
        <ExportOffer />
      )}
    </Screen>
  );
}
