import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { StatusBadge, type ShownStatus } from "@/components/returns/StatusBadge";
import { Column, FigureRow, Icon, Row, RowFrame, Text } from "@/components/ui";
import { useHasLargeText } from "@/lib/hooks/useHasLargeText";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { describeMissingEstimate, getAssessedResult, getHeadline } from "@/lib/returns/descriptions";
import { getReturnPath } from "@/lib/returns/routes";
import { isLocked, isOverdue } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

function getShownStatus({ status, serverCopy }: ReturnView): ShownStatus {
  const { nextAction } = serverCopy;
  if (isOverdue(serverCopy)) return "pastDeadline";
  if (status === "draft") return status;
  if (nextAction === "answerAdvisor" || nextAction === "acceptQuote") return "yourTurn";
  if (nextAction === "awaitApproval" && !serverCopy.advisorId) return "unassigned";
  if (nextAction === "pay") return "awaitingPayment";
  // An approved or prepaid return keeps its status until it is submitted.
  if (nextAction === "submit") return "ready";
  return nextAction === "awaitAdvisorFiling" ? "inAdvisorReview" : status;
}

export function ReturnRow({ view }: { view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const { estimate, status } = view;
  const screen = isLocked(view.serverCopy) || status === "rejected" ? "status" : "overview";
  const assessed = getAssessedResult(view.serverCopy);
  const result = assessed ?? (estimate && getHeadline(estimate));

  const figure = (
    <Column align="flex-end" maxWidth={hasLargeText ? "100%" : "50%"}>
      {result && (
        <Text variant="strong" color={result.kind === "payment" ? "error" : "text"} isTabular>
          {formatMoney(result.amountCents, language)}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" align="right">
        {result
          ? t(`home.${assessed ? "assessedRow" : "row"}.${result.kind}`)
          : describeMissingEstimate(view, "short", t)}
      </Text>
    </Column>
  );
  return (
    <RowFrame onPress={() => router.push(getReturnPath(view.id, screen))}>
      <FigureRow isFlexible align="center" figure={figure}>
        <Row isWrapping gap="sm">
          <Text variant="header">{view.year}</Text>
          <StatusBadge status={getShownStatus(view)} />
        </Row>
      </FigureRow>
      <Icon name="chevron-forward" color="textSecondary" />
    </RowFrame>
  );
}
