import { useNavigation } from "expo-router";

import type { Client } from "@/lib/api/client";
import type { TaxReturn } from "@/lib/api/types";
import { storeServerCopy } from "@/lib/store/accountStore";

import { useAccount } from "./useAccount";
import { useAction, type Action } from "./useAction";
import { useEnvironment } from "./useEnvironment";

/**
 * An action whose request answers with a return, which is cached. onSuccess runs only if the user is still there.
 * After a failure the cache is reloaded: the request may have been carried out, or refused because the copy is stale.
 */
export function useReturnAction<Arguments extends unknown[]>(
  request: (client: Client, ...parameters: Arguments) => Promise<TaxReturn>,
  onSuccess?: (taxReturn: TaxReturn) => void,
): Action<Arguments> {
  const navigation = useNavigation();
  const { client } = useEnvironment();
  const { store, sync } = useAccount();
  return useAction(async (...parameters: Arguments) => {
    const taxReturn = await request(client, ...parameters).catch((error: unknown) => {
      void sync.refreshAccount();
      throw error;
    });
    storeServerCopy(store, taxReturn);
    if (navigation.isFocused()) onSuccess?.(taxReturn);
  });
}
