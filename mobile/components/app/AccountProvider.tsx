import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmationSheet, ErrorCallout, Logo, Screen, Skeleton } from "@/components/ui";
import { AccountContext } from "@/lib/hooks/useAccount";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { eraseAccountData, openAccount, type Account } from "@/lib/sync/openAccount";

import { FailureState } from "./FailureState";

function StorageFailure({ userId, onRetry }: { userId: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { services } = useEnvironment();
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useAction(async () => {
    setIsConfirming(false);
    await eraseAccountData(services, userId);
    onRetry();
  });
  return (
    <>
      <FailureState errorCode="storage" onRetry={onRetry} />
      <ErrorCallout message={reset.errorMessage} />
      <Button variant="danger" label={t("storageReset.open")} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t("storageReset.title")}
        text={t("storageReset.text")}
        confirmLabel={t("storageReset.confirm")}
        onConfirm={reset.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Give it userId as its key, so that no state of one account is rendered for another. */
export function AccountProvider({ userId, children }: { userId: string; children: ReactNode }): ReactElement {
  const environment = useEnvironment();
  const [account, setAccount] = useState<Account>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const opening = openAccount(environment, userId);
    opening.then(setAccount, () => setHasFailed(true));
    return () => void opening.then(({ close }) => close()).catch(() => undefined);
  }, [environment, userId, hasFailed]);

  if (account) return <AccountContext value={account}>{children}</AccountContext>;
  return (
    <Screen title={<Logo />}>
      {hasFailed ? <StorageFailure userId={userId} onRetry={() => setHasFailed(false)} /> : <Skeleton />}
    </Screen>
  );
}
