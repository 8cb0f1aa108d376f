// Transactions live on the server only. Each write raises the return's revision, which reloads what is on screen.
import { useIsFocused } from "expo-router";
import { useCallback, useMemo, useRef, useState } from "react";

import type { Client } from "@/lib/api/client";
import {
  fetchTransactionCounts,
  fetchTransactionPage,
  type BusinessIds,
  type TransactionFilter,
} from "@/lib/api/transactions";
import type { Schemas, Transaction, TransactionPage } from "@/lib/api/types";
import { TRANSACTION_LIMITS } from "@/lib/generated/bookkeeping";
import type { ReturnView } from "@/lib/returns/view";

import { useAccount } from "./useAccount";
import { useAction, type Action } from "./useAction";
import { useEnvironment } from "./useEnvironment";
import { useRequest, type Request } from "./useRequest";

const PAGE_SIZE = 100;

export function useBusinessIds(view: ReturnView, businessId: string): BusinessIds {
  return useMemo(() => ({ returnId: view.id, businessId }), [view.id, businessId]);
}

/** A screen beneath others keeps the revision that it last showed, so that it does not reload unseen. */
function useFocusedRevision({ serverCopy: { revision } }: ReturnView): number {
  const [focusedRevision, setFocusedRevision] = useState(revision);
  if (useIsFocused() && focusedRevision !== revision) setFocusedRevision(revision);
  return focusedRevision;
}

/** Runs a memoized request again after each write. isStale is true until result shows that write. */
export function useRevisionRequest<Result>(
  view: ReturnView,
  request: (client: Client) => Promise<Result>,
): Request<Result> & { isStale: boolean } {
  const { client } = useEnvironment();
  const { sync } = useAccount();
  const revision = useFocusedRevision(view);
  const { result, ...outcome } = useRequest(
    useCallback(async () => {
      // The server knows a new business only after the edit that creates it.
      await sync.flushEdits(view.id);
      return { value: await request(client), revision };
    }, [client, request, revision, sync, view.id]),
  );
  return { ...outcome, result: result?.value, isStale: result?.revision !== revision };
}

export function useTransactionCounts(view: ReturnView, businessId: string): Request<Schemas["TransactionCounts"]> {
  const { result, errorCode, retry } = useRevisionRequest(
    view,
    useCallback((client) => fetchTransactionCounts(client, view.id), [view.id]),
  );
  const counts = result?.find((other) => other.businessId === businessId);
  return { errorCode, retry, result: result && (counts ?? { businessId, totalCount: 0, unsortedCount: 0 }) };
}

interface LoadedRows extends TransactionPage {
  filter: TransactionFilter;
}

async function appendRows(client: Client, ids: BusinessIds, rows: LoadedRows, limit: number): Promise<LoadedRows> {
  const query = { ...rows.filter, limit, cursor: rows.nextCursor ?? undefined };
  const { items, nextCursor } = await fetchTransactionPage(client, ids, query);
  return { filter: rows.filter, items: [...rows.items, ...items], nextCursor };
}

async function fetchRows(
  client: Client,
  ids: BusinessIds,
  filter: TransactionFilter,
  rowCount: number,
): Promise<LoadedRows> {
  let rows: LoadedRows = { filter, items: [], nextCursor: null };
  do {
    rows = await appendRows(client, ids, rows, Math.min(rowCount - rows.items.length, TRANSACTION_LIMITS.pageSize));
  } while (rows.nextCursor && rows.items.length < rowCount);
  return rows;
}

export interface TransactionList extends Omit<Request<unknown>, "result"> {
  /** Undefined until the first page of the current filter has arrived. */
  items?: Transaction[];
  hasMore: boolean;
  nextPage: Action<[]>;
}

/** filter must be memoized. A reload fetches as many rows as were loaded, so that the list keeps its position. */
export function useTransactionList(view: ReturnView, ids: BusinessIds, filter: TransactionFilter): TransactionList {
  const { client } = useEnvironment();
  const extentRef = useRef<LoadedRows>(undefined);
  const [extension, setExtension] = useState<{ base: LoadedRows; rows: LoadedRows }>();
  const { result, errorCode, retry } = useRevisionRequest(
    view,
    useCallback(() => {
      const rowCount = extentRef.current?.filter === filter ? extentRef.current.items.length : PAGE_SIZE;
      return fetchRows(client, ids, filter, rowCount);
    }, [client, ids, filter]),
  );
  const base = result?.filter === filter ? result : undefined;
  const rows = extension && extension.base === base ? extension.rows : base;
  const nextPage = useAction(async () => {
    if (!base || !rows?.nextCursor) return;
    extentRef.current = await appendRows(client, ids, rows, PAGE_SIZE);
    setExtension({ base, rows: extentRef.current });
  });
  return { items: rows?.items, hasMore: !!rows?.nextCursor, nextPage, errorCode, retry };
}
