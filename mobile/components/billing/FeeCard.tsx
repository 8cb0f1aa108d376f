import type { ReactElement } from "react";

import { Card, Divider, FigureRow, Text } from "@/components/ui";
import type { TaxReturn } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";

import { FeeLines, FeeRow } from "./FeeLines";

/** The fee, how it comes about, and what is left of it after the payments. */
export function FeeCard({ taxReturn }: { taxReturn: TaxReturn }): ReactElement | null {
  const { t, language } = useText();
  const { fee, balanceCents, planId, year, assessedRefundCents } = taxReturn;
  if (!fee) return null;
  const paidCents = fee.totalCents - balanceCents;
  return (
    <Card>
      <FigureRow figure={<Text variant="figure">{formatMoney(fee.totalCents, language)}</Text>}>
        <Text variant="strong">{t("payment.product", { plan: t(`plans.${planId}.name`), year })}</Text>
        <Text variant="caption" color="textSecondary">
          {t("payment.productDescription")}
        </Text>
      </FigureRow>
      {(fee.lines.length > 1 || fee.lines[0].kind !== "base") && (
        <>
          <Divider />
          <FeeLines lines={fee.lines} isAssessed={assessedRefundCents !== null} />
        </>
      )}
      {paidCents !== 0 && (
        <>
          <Divider />
          <FeeRow label={t("fee.paid")} amountCents={-paidCents} />
          <FigureRow
            align="center"
            figure={
              <Text variant="strong" isTabular>
                {formatMoney(Math.abs(balanceCents), language)}
              </Text>
            }
          >
            <Text variant="strong">{t(balanceCents < 0 ? "fee.overpaid" : "fee.outstanding")}</Text>
          </FigureRow>
        </>
      )}
    </Card>
  );
}
