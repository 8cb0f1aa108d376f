import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextButton } from "@/components/ui";

export function TermsLink(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TextButton
      icon="document-text-outline"
      label={t("payment.terms")}
      onPress={() => router.push("/account/legal/terms")}
    />
  );
}
