import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, Text } from "@/components/ui";
import { listPaymentReasons } from "@/lib/advice/paymentReasons";
import { ADVANCE_PAYMENT_MINIMUM_CENTS } from "@/lib/generated/statutoryValues";
import { useText } from "@/lib/hooks/useText";

import { ReasonList } from "./ReasonList";

export function PaymentDueNotice({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const { estimate } = view;
  if (!estimate || estimate.resultCents >= 0) return null;
  const mayLeadToAdvancePayments = -estimate.resultCents >= ADVANCE_PAYMENT_MINIMUM_CENTS;
  return (
    <Callout tone="accent" icon="help-circle-outline" title={t("paymentDue.title")}>
      <ReasonList
        texts={listPaymentReasons(estimate, view.visibleAnswers).map((reason) => t(`paymentDue.reasons.${reason}`))}
      />
      <Text variant="caption" color="textSecondary">
        {t("paymentDue.timing")} {mayLeadToAdvancePayments && t("paymentDue.advancePayments")}
      </Text>
    </Callout>
  );
}
