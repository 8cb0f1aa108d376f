import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { Logo, Screen, Skeleton } from "@/components/ui";
import { AccountContext } from "@/lib/hooks/useAccount";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { openAccount, type Account } from "@/lib/sync/openAccount";

import { FailureState } from "./FailureState";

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
      {hasFailed ? <FailureState errorCode="storage" onRetry={() => setHasFailed(false)} /> : <Skeleton />}
    </Screen>
  );
}
