import { useCallback } from "react";

import { fetchUser } from "@/lib/api/accounts";

import { useEnvironment } from "./useEnvironment";
import { useRequest } from "./useRequest";

/** Reloads the session's user on mount and when version changes. After a failure, the stored one stays. */
export function useUserRefresh(version: string): void {
  const { client, sessionStore } = useEnvironment();
  useRequest(
    useCallback(async () => sessionStore.getState().updateUser(await fetchUser(client)), [client, sessionStore]),
    version,
  );
}
