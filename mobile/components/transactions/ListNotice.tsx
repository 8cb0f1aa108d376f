import type { ReactElement } from "react";

import type { BusinessScreenProps } from "@/components/business/BusinessRoute";
import { Callout } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { isLocked } from "@/lib/returns/status";

/** Says why the transactions cannot be changed, or do not count. */
export function ListNotice({ view, entry }: BusinessScreenProps): ReactElement | null {
  const { t } = useText();
  if (isLocked(view.serverCopy)) {
    return <Callout tone="info" icon="lock-closed-outline" text={t("transactions.lockedText")} />;
  }
  if (entry.business.recordKeeping === "transactions") return null;
  return <Callout tone="accent" icon="alert-circle-outline" text={t("transactions.inactiveText")} />;
}
