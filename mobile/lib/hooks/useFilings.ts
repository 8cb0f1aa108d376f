import { useCallback } from "react";

import { fetchFilings } from "@/lib/api/submissions";
import type { Schemas } from "@/lib/api/types";
import type { ReturnView } from "@/lib/returns/view";

import { useEnvironment } from "./useEnvironment";
import { useRequest, type Request } from "./useRequest";

/** The fields of a return's filings. They are fetched again when the return changes. */
export function useFilings({ id, serverCopy }: ReturnView): Request<Schemas["FilingPreviewList"]> {
  const { client } = useEnvironment();
  return useRequest(
    useCallback(() => fetchFilings(client, id), [client, id]),
    `${serverCopy.filingHash} ${serverCopy.updatedAt}`,
  );
}
