import type { ReactElement } from "react";

import { Column, DateTile, Row, Text } from "@/components/ui";
import { describeRemainingTime } from "@/lib/deadlines/descriptions";
import { useToday } from "@/lib/hooks/useDeadlines";
import { useText } from "@/lib/hooks/useText";

export function ObjectionDeadline({ dueDate }: { dueDate: string }): ReactElement {
  const { t } = useText();
  const today = useToday();
  const hasPassed = dueDate < today;
  return (
    <Row>
      <DateTile date={dueDate} isSelected={!hasPassed} />
      <Column isFlexible>
        <Text variant="strong">{t(hasPassed ? "notice.deadline.passed" : "notice.deadline.open", { dueDate })}</Text>
        <Text variant="caption" color="textSecondary">
          {describeRemainingTime(dueDate, today, t)}
        </Text>
      </Column>
    </Row>
  );
}
