import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";
import type { TaxReturn } from "@/lib/api/types";
import { hasPayment } from "@/lib/returns/status";

export function PaymentTimingNotice({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useTranslation();
  if (hasPayment(taxReturn))
    return <Callout tone="success" icon="card-outline" title={t("plans.paidTitle")} text={t("plans.paidText")} />;
  if (!taxReturn.prepayRequired) {
    return (
      <Callout tone="success" icon="card-outline" title={t("plans.payAfterTitle")} text={t("plans.payAfterText")} />
    );
  }
  const context = (taxReturn.estimate?.resultCents ?? 0) > 0 ? undefined : "none";
  const reasons = taxReturn.prepayReasons.map((reason) => t(`plans.prepayReasons.${reason}`, { context })).join(", ");
  return (
    <Callout tone="info" icon="card-outline" title={t("plans.prepayTitle")} text={t("plans.prepayText", { reasons })} />
  );
}
