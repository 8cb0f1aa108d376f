import type { ReactElement } from "react";

import { Card, Column, Row, TaskProgress, Text } from "@/components/ui";
import type { Business, Schemas } from "@/lib/api/types";
import { getBusinessName, getProfit } from "@/lib/business/descriptions";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";

interface ListSummaryProps {
  business: Business;
  counts: Schemas["TransactionCounts"];
  isEditable: boolean;
}

export function ListSummary({ business, counts, isEditable }: ListSummaryProps): ReactElement {
  const { t, language } = useText();
  const { totalCount, unsortedCount } = counts;
  const sortedCount = totalCount - unsortedCount;
  const isInProgress = isEditable && unsortedCount > 0;
  const progress = t(unsortedCount > 0 ? "transactions.progress" : "transactions.allSorted", {
    sortedCount,
    count: totalCount,
  });
  const profit = business.recordKeeping === "transactions" && business.statement && getProfit(business.statement);
  const profitLabel =
    profit && t(`transactions.figures.${profit.kind}`, { context: isInProgress ? "partial" : undefined });
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {[getBusinessName(business, t), profitLabel].filter(Boolean).join(" · ")}
        </Text>
        <Row justify="space-between" isWrapping>
          {!!profit && (
            <Text variant="figure" color={profit.kind === "loss" ? "error" : "text"} isTabular>
              {formatMoney(profit.amountCents, language)}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {progress}
          </Text>
        </Row>
      </Column>
      {isInProgress && <TaskProgress fraction={sortedCount / totalCount} label={progress} />}
    </Card>
  );
}
