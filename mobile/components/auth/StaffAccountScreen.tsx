import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Logo, Screen } from "@/components/ui";
import { useSignOut } from "@/lib/hooks/useSignOut";

export function StaffAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen title={<Logo />} hasConnectionBanner={false}>
      <EmptyState illustration="alert" title={t("staff.title")} text={t("staff.text")}>
        <Button label={t("settings.signOut")} isLoading={signOut.isRunning} onPress={signOut.run} />
      </EmptyState>
    </Screen>
  );
}
