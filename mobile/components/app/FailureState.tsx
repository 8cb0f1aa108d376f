import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "@/components/ui";

export function FailureState({ errorCode, onRetry }: { errorCode: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = errorCode === "unreachable";
  return (
    <EmptyState
      illustration={isOffline ? "offline" : "alert"}
      title={t(isOffline ? "connection.required" : "errors.title")}
      text={t(`errors.${errorCode}`)}
    >
      <Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
