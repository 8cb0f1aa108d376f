import { useCallback, useState } from "react";

import type { Client } from "@/lib/api/client";
import { confirmSuggestions, fetchGroups, sortGroup, unsortRows, type BusinessIds } from "@/lib/api/transactions";
import type { CounterpartyGroup, Schemas, TaxReturn } from "@/lib/api/types";
import { TRANSACTION_LIMITS } from "@/lib/generated/bookkeeping";
import type { ReturnView } from "@/lib/returns/view";
import { getCounterpartyName } from "@/lib/transactions/descriptions";
import { getCategoryLabel, getGroupId, selectGroup } from "@/lib/transactions/sorting";

import { useEnvironment } from "./useEnvironment";
import type { Request } from "./useRequest";
import { useReturnAction } from "./useReturnAction";
import { useText } from "./useText";
import { useRevisionRequest } from "./useTransactions";

// More than the one on screen, so that skipping it shows the next at once.
const PRELOADED_GROUP_COUNT = 3;

export type GroupChoice = Omit<Schemas["SortGroupRequest"], "group">;

export interface GroupSorting extends Omit<Request<unknown>, "result"> {
  /** Without the skipped ones. Undefined while they load. */
  groups?: CounterpartyGroup[];
  /** Including the skipped ones. */
  groupCount: number;
  /** isRunning lasts until groups shows the outcome. */
  action: { isRunning: boolean; errorMessage: string | undefined };
  /** Describes the last sorting while it can be undone. */
  lastDescription?: string;
  applyChoice: (group: CounterpartyGroup, choice: GroupChoice) => void;
  acceptSuggestions: (groups: CounterpartyGroup[]) => void;
  undoLast: () => void;
  skipGroup: (group: CounterpartyGroup) => void;
  restoreSkipped: () => void;
}

export function useGroupSorting(view: ReturnView, ids: BusinessIds): GroupSorting {
  const { t } = useText();
  const { services } = useEnvironment();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [last, setLast] = useState<{ description: string; undoRequest: Schemas["UnsortRequest"] }>();
  const limit = Math.min(skippedIds.length + PRELOADED_GROUP_COUNT, TRANSACTION_LIMITS.pageSize);
  const { result, errorCode, retry, isStale } = useRevisionRequest(
    view,
    useCallback(async (client) => ({ ...(await fetchGroups(client, ids, limit)), limit }), [ids, limit]),
  );
  const write = useReturnAction((client, operation: (client: Client) => Promise<TaxReturn>) => operation(client));
  const isRunning = write.isRunning || (isStale && !errorCode);

  function runWrite(operation: (client: Client) => Promise<TaxReturn>): void {
    if (!isRunning) void write.run(operation);
  }

  function recordSorting(
    { transactionIds, taxReturn }: Schemas["SortingResponse"],
    description: string,
    forgottenGroup?: Schemas["GroupSelection"],
  ): TaxReturn {
    services.triggerHaptic("selection");
    setLast(transactionIds?.length ? { description, undoRequest: { transactionIds, forgottenGroup } } : undefined);
    return taxReturn;
  }

  const groups = result?.groups.filter((group) => !skippedIds.includes(getGroupId(group)));
  return {
    groups: groups?.length || result?.limit === limit ? groups : undefined,
    groupCount: result?.groupCount ?? 0,
    errorCode,
    retry,
    action: { isRunning, errorMessage: write.errorMessage },
    lastDescription: last?.description,
    applyChoice: (group, choice) =>
      runWrite(async (client) => {
        const response = await sortGroup(client, ids, { group: selectGroup(group), ...choice });
        const description = `${getCategoryLabel(choice.sorting.category, t)}: ${getCounterpartyName(group, t)}`;
        const isNewRule = choice.isRemembered !== false && choice.sorting.category !== group.suggestion?.category;
        return recordSorting(response, description, isNewRule ? selectGroup(group) : undefined);
      }),
    acceptSuggestions: (groups) =>
      runWrite(async (client) => {
        const response = await confirmSuggestions(client, ids, groups.map(selectGroup));
        return recordSorting(response, t("transactions.sort.sortedCount", { count: response.rowCount }));
      }),
    undoLast: () =>
      runWrite(async (client) => {
        const taxReturn = await unsortRows(client, ids, last!.undoRequest);
        setLast(undefined);
        return taxReturn;
      }),
    skipGroup: (group) => setSkippedIds([...skippedIds, getGroupId(group)]),
    restoreSkipped: () => setSkippedIds([]),
  };
}
