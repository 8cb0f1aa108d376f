import type { ReactElement } from "react";

import type { BusinessScreenProps } from "@/components/business/BusinessRoute";
import { Callout, Card, Column, Row, TaskProgress, Text } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { getBusinessName, getProfit } from "@/lib/business/descriptions";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { isLocked } from "@/lib/returns/status";

export function ListNotice({ view, entry }: BusinessScreenProps): ReactElement | null {
  const { t } = useText();
  if (isLocked(view.serverCopy)) {
    return <Callout tone="info" icon="lock-closed-outline" text={t("transactions.lockedText")} />;
  }
  if (entry.business.recordKeeping === "transactions") return null;
  return <Callout tone="accent" icon="alert-circle-outline" text={t("transactions.inactiveText")} />;
}

export function ListSummary({
  entry: { business },
  counts: { totalCount, unsortedCount },
}: Pick<BusinessScreenProps, "entry"> & { counts: Schemas["TransactionCounts"] }): ReactElement {
  const { t, language } = useText();
  const isNarrow = useIsNarrow();
  const sortedCount = totalCount - unsortedCount;
  const progress = t(unsortedCount > 0 ? "transactions.progress" : "transactions.allSorted", {
    sortedCount,
    count: totalCount,
  });
  const profit = business.recordKeeping === "transactions" && business.statement && getProfit(business.statement);
  return (
    <Card>
      <Row justify="space-between" align="flex-end" isWrapping>
        <Column>
          <Text variant="strong">{getBusinessName(business, t)}</Text>
          <Text variant="caption" color="textSecondary">
            {progress}
          </Text>
        </Column>
        {!!profit && (
          <Column align={isNarrow ? "flex-start" : "flex-end"}>
            <Text variant="figure" isTabular>
              {formatMoney(profit.amountCents, language)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`transactions.figures.${profit.kind}`, { context: unsortedCount > 0 ? "partial" : undefined })}
            </Text>
          </Column>
        )}
      </Row>
      {unsortedCount > 0 && <TaskProgress fraction={sortedCount / totalCount} label={progress} />}
    </Card>
  );
}
