import { useRouter } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountDataFallback } from "@/components/app/AccountDataFallback";
import { Button, EmptyState, Logo, Screen } from "@/components/ui";
import { useAccount } from "@/lib/hooks/useAccount";
import { useConnection } from "@/lib/hooks/useEnvironment";

/** A link can name a return that the cache does not hold yet, so only a refresh shows that it is deleted. */
export function MissingReturn(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { sync } = useAccount();
  const hasSyncError = useConnection((state) => state.hasSyncError);
  const [isRefreshed, setIsRefreshed] = useState(false);
  useEffect(() => void sync.refreshAccount().then(() => setIsRefreshed(true)), [sync]);

  return (
    <Screen title={<Logo />} onBack={router.back}>
      {isRefreshed && !hasSyncError ? (
        <EmptyState illustration="alert" title={t("links.returnGoneTitle")} text={t("links.returnGoneText")}>
          <Button label={t("common.toHome")} onPress={() => router.dismissTo("/")} />
        </EmptyState>
      ) : (
        <AccountDataFallback />
      )}
    </Screen>
  );
}
