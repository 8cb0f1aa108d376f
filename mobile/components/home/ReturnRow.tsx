import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Badge, Column, Icon, Row, RowFrame, Text } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { describeMissingEstimate, getHeadline } from "@/lib/returns/descriptions";
import { getReturnPath } from "@/lib/returns/routes";
import { isLocked, isTooLateToFile, STATUS_TONES, type ShownStatus } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

function getShownStatus({ status, serverCopy }: ReturnView): ShownStatus {
  if (isTooLateToFile(serverCopy)) return "pastDeadline";
  // A prepaid return keeps the status awaitingPayment until it is submitted.
  return status === "awaitingPayment" && serverCopy.nextAction === "submit" ? "ready" : status;
}

export function ReturnRow({ view }: { view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { estimate, status } = view;
  const screen = isLocked(view.serverCopy) || status === "rejected" ? "status" : "overview";
  const shownStatus = getShownStatus(view);

  return (
    <RowFrame onPress={() => router.push(getReturnPath(view.id, screen))}>
      <Row isFlexible isWrapping gap="sm">
        <Text variant="header">{view.year}</Text>
        <Badge label={t(`statuses.${shownStatus}`)} tone={STATUS_TONES[shownStatus]} />
      </Row>
      <Column align="flex-end" maxWidth="50%">
        {estimate && (
          <Text variant="strong" color={estimate.resultCents < 0 ? "error" : "text"} isTabular>
            {formatMoney(getHeadline(estimate).amountCents, language)}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" align="right">
          {estimate ? t(`home.row.${getHeadline(estimate).kind}`) : describeMissingEstimate(view, "short", t)}
        </Text>
      </Column>
      <Icon name="chevron-forward" color="textSecondary" />
    </RowFrame>
  );
}
