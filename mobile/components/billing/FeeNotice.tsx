import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";
import type { TaxReturn } from "@/lib/api/types";
import { findLastAttempt } from "@/lib/returns/status";

import { FeeCard } from "./FeeCard";
import { PaymentFailedNotice } from "./PaymentFailedNotice";

/** The payment state of a filed return's fee. */
export function FeeNotice({ taxReturn }: { taxReturn: TaxReturn }): ReactElement | null {
  const { t } = useTranslation();
  const { nextAction, balanceCents, fee } = taxReturn;
  switch (nextAction) {
    case "awaitNotice": {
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
    case "pay":
      return (
        <>
          {findLastAttempt(taxReturn)?.state === "failed" && <PaymentFailedNotice />}
          <FeeCard taxReturn={taxReturn} />
        </>
      );
    case "awaitPayment":
    case "awaitNoticeCheck":
    case "awaitRefund": {
      const isRefused = taxReturn.payments.some(({ refunds }) => refunds.some(({ state }) => state === "refused"));
      const notice = nextAction === "awaitRefund" && isRefused ? "refundRefused" : nextAction;
      return (
        <>
          <Callout
            tone="info"
            icon="time-outline"
            text={t(`fee.notices.${notice}`, { amountCents: Math.abs(balanceCents) })}
          />
          <FeeCard taxReturn={taxReturn} />
        </>
      );
    }
    case "answerAdvisor":
      return taxReturn.status === "assessed" ? <FeeCard taxReturn={taxReturn} /> : null;
    default:
      return null;
  }
}
