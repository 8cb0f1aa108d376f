import { useEffect, useState } from "react";

import { getErrorCode } from "@/lib/api/errors";

import { useConnection } from "./useEnvironment";

export interface Request<Result> {
  result?: Result;
  errorCode?: string;
  retry: () => void;
}

export interface ReloadableRequest<Result> extends Request<Result> {
  /** Unlike retry, it keeps the last outcome until the next one arrives. */
  reload: () => void;
}

/** Runs a memoized request on mount, when it changes and when the connection returns. */
export function useRequest<Result>(request: () => Promise<Result>): ReloadableRequest<Result> {
  const isOnline = useConnection((state) => state.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<Omit<Request<Result>, "retry">>({});

  useEffect(() => {
    let isCurrent = true;
    request().then(
      (result) => isCurrent && setOutcome({ result }),
      (error: unknown) => isCurrent && setOutcome(({ result }) => ({ result, errorCode: getErrorCode(error) })),
    );
    return () => {
      isCurrent = false;
    };
  }, [request, attemptCount, isOnline]);

  function reload(): void {
    setAttemptCount((count) => count + 1);
  }

  function retry(): void {
    setOutcome({});
    reload();
  }

  return { ...outcome, retry, reload };
}
