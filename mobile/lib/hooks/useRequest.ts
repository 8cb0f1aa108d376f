import { useCallback, useEffect, useState } from "react";

import { getErrorCode } from "@/lib/api/errors";

import { useEnvironment } from "./useEnvironment";

export interface Request<Result> {
  result?: Result;
  errorCode?: string;
  retry: () => void;
}

export interface ReloadableRequest<Result> extends Request<Result> {
  /** Unlike retry, it keeps the last outcome until the next one arrives. Its identity is stable. */
  reload: () => void;
  /** For a newer result that another request has brought. */
  replaceResult: (result: Result) => void;
}

/** Runs a memoized request on mount, when it or version changes, and when the connection returns. */
export function useRequest<Result>(request: () => Promise<Result>, version?: string): ReloadableRequest<Result> {
  const { connectionStore } = useEnvironment();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<Pick<Request<Result>, "result" | "errorCode">>({});

  useEffect(() => {
    let isCurrent = true;
    request().then(
      (result) => isCurrent && setOutcome({ result }),
      (error: unknown) => isCurrent && setOutcome(({ result }) => ({ result, errorCode: getErrorCode(error) })),
    );
    return () => {
      isCurrent = false;
    };
  }, [request, version, attemptCount]);

  const reload = useCallback(() => setAttemptCount((count) => count + 1), []);
  useEffect(
    () =>
      connectionStore.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) reload();
      }),
    [connectionStore, reload],
  );

  function retry(): void {
    setOutcome({});
    reload();
  }

  return { ...outcome, retry, reload, replaceResult: (result) => setOutcome({ result }) };
}
