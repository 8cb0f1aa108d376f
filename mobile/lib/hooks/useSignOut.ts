import { use } from "react";

import { revokeSession } from "@/lib/api/accounts";

import { AccountContext } from "./useAccount";
import { useAction, type Action } from "./useAction";
import { useEnvironment } from "./useEnvironment";

/** Removes the account's data and token from the device. Offline, the server's session is left to expire. */
export function useSignOut(): Action<[]> {
  const { client, sessionStore } = useEnvironment();
  const account = use(AccountContext);
  return useAction(async () => {
    await account?.erase();
    await revokeSession(client).catch(() => undefined);
    await sessionStore.getState().endSession(false);
  });
}
