import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Logo, Screen } from "@/components/ui";
import { useSession } from "@/lib/hooks/useEnvironment";
import { getHomePath } from "@/lib/links/links";

export function UnknownLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const role = useSession((state) => state.session?.user.role);
  return (
    <Screen title={<Logo />}>
      <EmptyState illustration="alert" title={t("links.unknownTitle")} text={t("links.unknownText")}>
        <Button label={t("common.toHome")} onPress={() => router.dismissTo(getHomePath(role))} />
      </EmptyState>
    </Screen>
  );
}
