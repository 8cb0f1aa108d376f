import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";
import type { TaxReturn } from "@/lib/api/types";
import { findLastAttempt, sumRefusedCents } from "@/lib/returns/status";

import { FeeCard } from "./FeeCard";
import { FeeLaterNotice } from "./FeeLaterNotice";
import { PaymentFailedNotice } from "./PaymentFailedNotice";

/** The payment state of a filed return's fee. */
export function FeeNotice({ taxReturn }: { taxReturn: TaxReturn }): ReactElement | null {
  const { t } = useTranslation();
  const { nextAction, balanceCents } = taxReturn;
  switch (nextAction) {
    case "awaitNotice":
      return <FeeLaterNotice taxReturn={taxReturn} />;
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
      const isRefused = nextAction === "awaitRefund" && sumRefusedCents(taxReturn) > 0;
      const text = t(`fee.notices.${nextAction}`, { amountCents: Math.abs(balanceCents) });
      return (
        <>
          {!isRefused && <Callout tone="info" icon="time-outline" text={text} />}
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
