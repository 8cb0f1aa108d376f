import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { fetchTaxReturn } from "@/lib/api/taxReturns";
import { storeServerCopy } from "@/lib/store/accountStore";

import { useAccount } from "./useAccount";
import { useEnvironment } from "./useEnvironment";

const MIN_INTERVAL_MS = 400;
const MAX_INTERVAL_MS = 10_000;

/** Reloads the return at growing intervals while isEnabled holds and the screen is focused. */
export function useReturnPolling(id: string, isEnabled: boolean): void {
  const { client } = useEnvironment();
  const { store } = useAccount();

  useFocusEffect(
    useCallback(() => {
      let isActive = isEnabled;
      let timer: ReturnType<typeof setTimeout> | undefined;

      function schedulePoll(intervalMs: number): void {
        if (!isActive) return;
        timer = setTimeout(async () => {
          // The connection banner reports a failed request, and the next poll repeats it.
          const taxReturn = await fetchTaxReturn(client, id).catch(() => undefined);
          if (taxReturn) storeServerCopy(store, taxReturn);
          schedulePoll(Math.min(1.5 * intervalMs, MAX_INTERVAL_MS));
        }, intervalMs);
      }

      schedulePoll(MIN_INTERVAL_MS);
      return () => {
        isActive = false;
        clearTimeout(timer);
      };
    }, [client, id, isEnabled, store]),
  );
}
