import { useCallback } from "react";

import { fetchDocuments } from "@/lib/api/documents";
import type { StoredDocument } from "@/lib/api/types";

import { useEnvironment } from "./useEnvironment";
import { useRequest, type Request } from "./useRequest";
import { useAdvisorCase } from "./useStaffCase";

export function useCaseDocuments(): Request<StoredDocument[]> {
  const { client } = useEnvironment();
  const { id, updatedAt } = useAdvisorCase().current.taxReturn;
  return useRequest(
    useCallback(() => fetchDocuments(client, id), [client, id]),
    updatedAt,
  );
}
