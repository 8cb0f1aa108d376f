import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout } from "@/components/ui";
import { useHasWaitingStatements } from "@/lib/hooks/useHasWaitingStatements";
import { useText } from "@/lib/hooks/useText";

export function StaleStatementsNotice({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  if (!useHasWaitingStatements(view)) return null;
  return (
    <Callout
      tone="accent"
      icon="cloud-offline-outline"
      title={t("business.stale.title")}
      text={t("business.stale.text")}
    />
  );
}
