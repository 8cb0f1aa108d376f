import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout, TextButton } from "@/components/ui";
import type { TaxReturn } from "@/lib/api/types";
import { getSupportThreadPath } from "@/lib/messages/routes";
import { sumRefusedCents } from "@/lib/returns/status";

export function RefusedRefundNotice({ taxReturn }: { taxReturn: TaxReturn }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const amountCents = sumRefusedCents(taxReturn);
  if (amountCents === 0) return null;
  return (
    <Callout
      tone="accent"
      icon="card-outline"
      title={t("fee.refused.title", { amountCents })}
      text={t("fee.refused.text")}
    >
      <TextButton
        isSmall
        icon="chatbubbles-outline"
        label={t("service.support")}
        onPress={() => router.push(getSupportThreadPath(taxReturn.id))}
      />
    </Callout>
  );
}
