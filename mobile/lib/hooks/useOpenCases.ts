import { usePathname } from "expo-router";
import { useCallback } from "react";

import { fetchOpenCases } from "@/lib/api/supportConsole";
import type { Schemas } from "@/lib/api/types";

import { useEnvironment } from "./useEnvironment";
import { useReturnChanges } from "./useLiveUpdates";
import { useRequest, type ReloadableRequest } from "./useRequest";

/** The cases are loaded again when version changes, and when the app or its connection comes back. */
export function useOpenCases(version?: string): ReloadableRequest<Schemas["OpenCaseList"]> {
  const { client } = useEnvironment();
  const request = useRequest(
    useCallback(() => fetchOpenCases(client), [client]),
    version,
  );
  useReturnChanges(undefined, request.reload);
  return request;
}

/** No event tells an agent of a new case, so the count is loaded again at each navigation. */
export function useOpenCaseCount(): number {
  return useOpenCases(usePathname()).result?.length ?? 0;
}
