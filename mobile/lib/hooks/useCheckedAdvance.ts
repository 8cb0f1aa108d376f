import { useEffect, useRef } from "react";

import { findFilingProblem } from "@/lib/filing/problems";
import { resolvePath } from "@/lib/interview/paths";

import { useAccount } from "./useAccount";
import { useAction, type Action } from "./useAction";
import { useConnection } from "./useEnvironment";
import type { StepNavigation } from "./useStepNavigation";

/**
 * Goes to the next page unless the server finds a problem in this page's saved answers, such as a wrong check digit.
 * Without a connection it goes on, and Review shows the problem later.
 */
export function useCheckedAdvance(returnId: string, { step, goForward }: StepNavigation): Action<[]> {
  const { store, sync } = useAccount();
  const isOnline = useConnection((state) => state.isOnline);
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useAction(async () => {
    if (isOnline) await Promise.allSettled([sync.flushEdits(returnId)]);
    const cached = store.getState().returnsById[returnId];
    const hasProblem = step.visibleFields.some(({ path }) => findFilingProblem(cached, resolvePath(path, step.itemId)));
    if (isMountedRef.current && !hasProblem) goForward();
  });
}
