import { use } from "react";

import { revokeSession } from "@/lib/api/accounts";

import { AccountContext } from "./useAccount";
import { useAction, type Action } from "./useAction";
import { useEnvironment } from "./useEnvironment";
import { useMessages } from "./useMessages";

/** Removes the account's data and token from the device. Offline, the server's session is left to expire. */
export function useSignOut(): Action<[]> {
  const { client, sessionStore } = useEnvironment();
  const account = use(AccountContext);
  const messages = useMessages();
  return useAction(async () => {
    // The request takes the token at once, and a slow server must not delay the erasure.
    revokeSession(client).catch(() => undefined);
    await Promise.all([account?.erase(), messages.erase(), sessionStore.getState().endSession(false)]);
  });
}
