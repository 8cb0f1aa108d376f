import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";
import type { ReturnView } from "@/lib/returns/view";

/** The first estimate precedes the questions about expenses and advance payments, so it can overstate a payment. */
export function OpenExpensesNotice({ view }: { view: ReturnView }): ReactElement | null {
  const { t } = useTranslation();
  const isPaymentDue = (view.estimate?.resultCents ?? 0) < 0;
  if (!isPaymentDue || !view.missingFields.includes("household.topics")) return null;
  return (
    <Callout
      tone="info"
      icon="time-outline"
      title={t("interview.openExpensesTitle")}
      text={t("interview.openExpensesText")}
    />
  );
}
