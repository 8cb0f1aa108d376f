import { useEffect, useState } from "react";

import type { ReturnView } from "@/lib/returns/view";

import { useConnection } from "./useEnvironment";

// An ordinary save is faster, and a notice for it would only flash.
const SLOW_SAVE_MS = 1_500;

/** True while the figures of a business have been stale for long enough to show a notice. */
export function useHasWaitingStatements({ hasStaleStatements }: ReturnView): boolean {
  const isStalled = useConnection((state) => !state.isOnline || state.hasSyncError);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!hasStaleStatements) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SAVE_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasStaleStatements]);
  return hasStaleStatements && (isStalled || isSlow);
}
