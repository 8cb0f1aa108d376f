import type { ReactElement, ReactNode } from "react";

import { Badge, Column, Row, Text } from "@/components/ui";
import type { Payment } from "@/lib/api/types";
import { describePaymentMethod } from "@/lib/filing/descriptions";
import { useText } from "@/lib/hooks/useText";
import { formatDate, formatMoney } from "@/lib/i18n/format";
import type { Tone } from "@/lib/theme/tokens";

type ShownState = Payment["state"] | "due";

const STATE_TONES: Record<ShownState, Tone> = {
  due: "accent",
  pending: "info",
  paid: "success",
  failed: "error",
  refunded: "info",
};

export function PaymentRow({ payment, children }: { payment: Payment; children?: ReactNode }): ReactElement {
  const { t, language } = useText();
  const { method, refunds } = payment;
  const state = method ? payment.state : "due";
  const details = [formatDate(payment.createdAt, language), ...(method ? [describePaymentMethod(method, t)] : [])];
  return (
    <Column padding="lg" gap="xs">
      <Row justify="space-between" isWrapping>
        <Text variant="strong" isTabular>
          {formatMoney(payment.amountCents, language)}
        </Text>
        <Badge label={t(`billing.states.${state}`)} tone={STATE_TONES[state]} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {details.join(" · ")}
      </Text>
      {refunds.map((refund, index) => (
        <Text key={index} variant="caption">
          {t(`billing.refunds.${refund.state}`, { ...refund })}
        </Text>
      ))}
      {children}
    </Column>
  );
}
