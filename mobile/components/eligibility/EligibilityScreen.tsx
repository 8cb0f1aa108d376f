import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountDataFallback } from "@/components/app/AccountDataFallback";
import { ScreenBody, ScreenFrame } from "@/components/ui";
import { useAccountState } from "@/lib/hooks/useAccount";

import { EligibilityForm } from "./EligibilityForm";

export function EligibilityScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const deadlines = useAccountState((state) => state.deadlines);
  return (
    <ScreenFrame title={t("eligibility.header")} onBack={router.back}>
      {deadlines ? (
        <EligibilityForm years={[...new Set(deadlines.map(({ year }) => year))]} />
      ) : (
        <ScreenBody>
          <AccountDataFallback />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
