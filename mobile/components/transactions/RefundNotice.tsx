import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";
import type { Category } from "@/lib/api/types";
import { isRefund } from "@/lib/transactions/sorting";

export function RefundNotice({ category, isCredit }: { category: Category; isCredit: boolean }): ReactElement | null {
  const { t } = useTranslation();
  if (!isRefund(category, isCredit)) return null;
  const text = t(isCredit ? "transactions.refunds.expenseText" : "transactions.refunds.revenueText");
  return <Callout tone="info" icon="return-down-back-outline" text={text} />;
}
