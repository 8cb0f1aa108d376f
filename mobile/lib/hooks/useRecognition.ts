import { useEffect, useState } from "react";

import { fetchRecognition, requestRecognition } from "@/lib/api/documents";
import { getErrorCode } from "@/lib/api/errors";
import type { Recognition } from "@/lib/api/types";

import { useConnection, useEnvironment } from "./useEnvironment";
import type { Request } from "./useRequest";

const MIN_INTERVAL_MS = 300;
const MAX_INTERVAL_MS = 3_000;

/** Has a stored document read as a wage statement. result stays undefined until the outcome is known. */
export function useRecognition(documentId: string): Request<Recognition> {
  const { client } = useEnvironment();
  const isOnline = useConnection((state) => state.isOnline);
  const [outcome, setOutcome] = useState<Omit<Request<Recognition>, "retry">>({});
  const isWaiting = isOnline && !outcome.result && !outcome.errorCode;

  useEffect(() => {
    if (!isWaiting) return;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function awaitResponse(response: Promise<Recognition>, intervalMs: number): Promise<void> {
      try {
        const result = await response;
        if (!isCurrent) return;
        if (result.state !== "queued" && result.state !== "running") return setOutcome({ result });
        const nextIntervalMs = Math.min(1.5 * intervalMs, MAX_INTERVAL_MS);
        timer = setTimeout(() => awaitResponse(fetchRecognition(client, documentId), nextIntervalMs), intervalMs);
      } catch (error) {
        // After a lost connection, this effect runs again when it returns.
        const errorCode = getErrorCode(error);
        if (isCurrent && errorCode !== "unreachable") setOutcome({ errorCode });
      }
    }

    void awaitResponse(requestRecognition(client, documentId), MIN_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [client, documentId, isWaiting]);

  return { ...outcome, retry: () => setOutcome({}) };
}
