import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";
import type { TaxReturn } from "@/lib/api/types";
import { findLastAttempt } from "@/lib/returns/status";

/** The fee that becomes due with the tax notice. Renders nothing if it is paid or being paid. */
export function FeeLaterNotice({ taxReturn }: { taxReturn: TaxReturn }): ReactElement | null {
  const { t } = useTranslation();
  const { balanceCents, fee } = taxReturn;
  if (balanceCents <= 0 || findLastAttempt(taxReturn)?.state === "pending") return null;
  const context = fee?.lines.some(({ kind }) => kind === "share") ? "share" : undefined;
  return (
    <Callout
      tone="info"
      icon="card-outline"
      title={t("plans.payAfterTitle")}
      text={t("status.feeLater", { balanceCents, context })}
    />
  );
}
