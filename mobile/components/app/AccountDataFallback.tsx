import type { ReactElement } from "react";

import { Skeleton } from "@/components/ui";
import { useAccount } from "@/lib/hooks/useAccount";
import { useAction } from "@/lib/hooks/useAction";
import { useConnection } from "@/lib/hooks/useEnvironment";

import { FailureState } from "./FailureState";

/** Replaces a screen's content until the account's first refresh has succeeded. */
export function AccountDataFallback(): ReactElement {
  const refresh = useAction(useAccount().sync.refreshAccount);
  const { isOnline, hasSyncError } = useConnection((state) => state);
  if (!hasSyncError || refresh.isRunning) return <Skeleton />;
  return <FailureState errorCode={isOnline ? "serverError" : "unreachable"} onRetry={refresh.run} />;
}
