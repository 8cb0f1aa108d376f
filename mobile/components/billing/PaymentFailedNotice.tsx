import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";

export function PaymentFailedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout tone="error" icon="close-circle-outline" title={t("payment.failedTitle")} text={t("payment.failedText")} />
  );
}
