import { Stack, useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, type Context, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/components/ui";
import type { Client } from "@/lib/api/client";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useReturnChanges } from "@/lib/hooks/useLiveUpdates";
import { useRequest } from "@/lib/hooks/useRequest";
import type { OpenedCase } from "@/lib/hooks/useStaffCase";

import { RequestFallback } from "./RequestFallback";

interface CaseLayoutProps<Case> {
  context: Context<OpenedCase<Case> | null>;
  fetchCase: (client: Client, id: string) => Promise<Case>;
}

/** Loads the return that the route's id names, and keeps it current. Losing access removes it from the screen. */
export function CaseLayout<Case>({ context: CaseContext, fetchCase }: CaseLayoutProps<Case>): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client } = useEnvironment();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { result, errorCode, retry, reload, replaceResult } = useRequest(
    useCallback(() => fetchCase(client, id), [client, fetchCase, id]),
  );
  useReturnChanges(id, reload);

  if (result && errorCode !== "notFound") {
    return (
      <CaseContext value={{ current: result, replace: replaceResult, reload }}>
        <Stack screenOptions={{ headerShown: false }} />
      </CaseContext>
    );
  }
  return (
    <Screen title={t("case.header")} onBack={router.back}>
      {errorCode === "notFound" ? (
        <EmptyState illustration="alert" title={t("case.goneTitle")} text={t("case.goneText")}>
          <Button variant="secondary" label={t("common.back")} onPress={router.back} />
        </EmptyState>
      ) : (
        <RequestFallback errorCode={errorCode} onRetry={retry} />
      )}
    </Screen>
  );
}
