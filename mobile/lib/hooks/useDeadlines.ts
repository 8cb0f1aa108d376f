import { useMemo, useSyncExternalStore } from "react";

import { getTaxDate } from "@/lib/deadlines/dates";
import { listSchedules, type YearSchedule } from "@/lib/deadlines/schedule";
import type { ReturnView } from "@/lib/returns/view";

import { subscribeToAppState } from "./subscribeToAppState";
import { useAccountState } from "./useAccount";

/** The date in Germany. A tab stays mounted for days, so this is read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, () => getTaxDate(Date.now()));
}

/** Empty until the account's first refresh has succeeded. */
export function useSchedules(views: ReturnView[]): YearSchedule[] {
  const deadlines = useAccountState((state) => state.deadlines);
  return useMemo(() => listSchedules(deadlines ?? [], views), [deadlines, views]);
}
