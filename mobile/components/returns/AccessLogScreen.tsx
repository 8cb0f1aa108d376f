import { useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import {
  Column,
  EmptyState,
  IconTile,
  RowFrame,
  ScreenBody,
  ScreenFrame,
  SectionedList,
  Text,
  type ListSection,
} from "@/components/ui";
import { fetchAccessLog } from "@/lib/api/taxReturns";
import type { AccessLogEntry } from "@/lib/api/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { formatDate, type Language } from "@/lib/i18n/format";

import type { ReturnScreenProps } from "./ReturnRoute";

function groupByDay(entries: AccessLogEntry[], language: Language): ListSection<AccessLogEntry & { id: string }>[] {
  const rows = entries.map((entry, index) => ({
    ...entry,
    id: String(index),
    day: formatDate(entry.occurredAt, language),
  }));
  return [...new Set(rows.map(({ day }) => day))].map((day) => ({
    key: day,
    title: day,
    data: rows.filter((row) => row.day === day),
  }));
}

function EntryRow({ entry }: { entry: AccessLogEntry }): ReactElement {
  const { t, language } = useText();
  const time = t("accessLog.time", { count: entry.requestCount, time: formatDate(entry.occurredAt, language, "time") });
  return (
    <RowFrame>
      <IconTile name={entry.role === "advisor" ? "ribbon-outline" : "headset-outline"} />
      <Column isFlexible>
        <Text variant="strong">{t(`accessLog.actions.${entry.action}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {[entry.name, t(`accessLog.roles.${entry.role}`)].join(" · ")}
        </Text>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
        {!!entry.reason && <Text variant="caption">{t("accessLog.reason", { reason: entry.reason })}</Text>}
      </Column>
    </RowFrame>
  );
}

export function AccessLogScreen({ view: { id, serverCopy } }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { client } = useEnvironment();
  const { result, errorCode, retry } = useRequest(
    useCallback(() => fetchAccessLog(client, id), [client, id]),
    serverCopy.updatedAt,
  );
  return (
    <ScreenFrame title={t("accessLog.title")} onBack={router.back}>
      {result ? (
        <SectionedList
          sections={groupByDay(result, language)}
          renderRow={(entry) => <EntryRow entry={entry} />}
          header={<Text color="textSecondary">{t("accessLog.text")}</Text>}
          emptyState={
            <EmptyState illustration="check" title={t("accessLog.emptyTitle")} text={t("accessLog.emptyText")} />
          }
        />
      ) : (
        <ScreenBody>
          <RequestFallback errorCode={errorCode} onRetry={retry} />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
