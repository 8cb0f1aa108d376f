import type { ReactElement, ReactNode } from "react";

import { Callout, Skeleton } from "@/components/ui";
import { findOpenQuestion } from "@/lib/business/steps";
import { useHasWaitingStatements } from "@/lib/hooks/useHasWaitingStatements";
import { useText } from "@/lib/hooks/useText";

import type { BusinessScreenProps } from "./BusinessRoute";

/** Says why a business has no statement yet. children are further actions. */
export function MissingStatement({
  view,
  entry,
  children,
}: BusinessScreenProps & { children?: ReactNode }): ReactElement {
  const { t } = useText();
  const isWaiting = useHasWaitingStatements(view);
  const hasTransactions = entry.business.recordKeeping === "transactions";
  const isComplete = !hasTransactions && !findOpenQuestion(view, entry);
  if (isComplete && !isWaiting) return <Skeleton />;
  const emptyKey = hasTransactions ? "business.statement.empty.transactions" : "business.statement.empty.totals";
  return (
    <Callout
      tone="info"
      icon={isComplete ? "cloud-offline-outline" : "information-circle-outline"}
      title={t("business.statement.emptyTitle")}
      text={t(isComplete ? "business.stale.firstText" : emptyKey)}
    >
      {children}
    </Callout>
  );
}
