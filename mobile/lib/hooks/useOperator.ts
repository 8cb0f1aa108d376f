import { useCallback } from "react";
import { useStore } from "zustand";

import { fetchOperator } from "@/lib/api/operator";
import type { Operator } from "@/lib/api/types";

import { useEnvironment } from "./useEnvironment";
import { useRequest, type Request } from "./useRequest";

/** Returns the stored details at once, and reloads them. */
export function useOperator(): Request<Operator> {
  const { client, preferencesStore } = useEnvironment();
  const { errorCode, retry } = useRequest(
    useCallback(
      async () => preferencesStore.setState({ operator: await fetchOperator(client) }),
      [client, preferencesStore],
    ),
  );
  return { result: useStore(preferencesStore, (state) => state.operator), errorCode, retry };
}
