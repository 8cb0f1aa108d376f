import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout, TextButton } from "@/components/ui";

/** Shown above cached data whose refresh has failed. */
export function StaleDataNotice({ text, onRetry }: { text: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout tone="accent" icon="sync-outline" text={text}>
      <TextButton isSmall label={t("common.retry")} onPress={onRetry} />
    </Callout>
  );
}
