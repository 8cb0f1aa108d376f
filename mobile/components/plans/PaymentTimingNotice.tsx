import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";
import type { TaxReturn } from "@/lib/api/types";
import { sumCreditedCents } from "@/lib/returns/status";

/** feeCents is the fee of the selected plan. */
export function PaymentTimingNotice({ taxReturn, feeCents }: { taxReturn: TaxReturn; feeCents: number }): ReactElement {
  const { t } = useTranslation();
  const creditedCents = sumCreditedCents(taxReturn);
  if (creditedCents >= feeCents)
    return <Callout tone="success" icon="card-outline" title={t("plans.paidTitle")} text={t("plans.paidText")} />;
  if (creditedCents > 0) {
    const text = t(taxReturn.prepayRequired ? "plans.remainderBefore" : "plans.remainderAfter", {
      amountCents: feeCents - creditedCents,
    });
    return (
      <Callout tone="info" icon="card-outline" title={t("plans.partlyPaidTitle", { creditedCents })} text={text} />
    );
  }
  if (!taxReturn.prepayRequired) {
    return (
      <Callout tone="success" icon="card-outline" title={t("plans.payAfterTitle")} text={t("plans.payAfterText")} />
    );
  }
  const context = (taxReturn.estimate?.resultCents ?? 0) > 0 ? undefined : "none";
  // lowRefund goes last, so that the "no" of "no expected refund" does not seem to negate the other reasons.
  const reasons = [...taxReturn.prepayReasons]
    .sort((first, second) => Number(first === "lowRefund") - Number(second === "lowRefund"))
    .map((reason) => t(`plans.prepayReasons.${reason}`, { context }));
  const count = reasons.length;
  const lastReason = count > 1 ? reasons.pop() : undefined;
  const text = t("plans.prepayText", { count, reasons: reasons.join(", "), lastReason });
  return <Callout tone="info" icon="card-outline" title={t("plans.prepayTitle")} text={text} />;
}
