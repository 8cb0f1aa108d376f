import type { StoreApi } from "zustand";

import type { Client } from "@/lib/api/client";
import { fetchDeletionSchedule } from "@/lib/api/dataRights";
import { fetchDeadlines } from "@/lib/api/deadlines";
import { getErrorCode } from "@/lib/api/errors";
import { fetchTaxReturn, fetchTaxReturns } from "@/lib/api/taxReturns";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import type { Edit } from "@/lib/interview/edits";
import { enqueueEdits, removeCachedReturn, storeServerCopy, type AccountStore } from "@/lib/store/accountStore";
import type { ConnectionState } from "@/lib/store/connectionStore";

import { coalesceCalls } from "./coalesceCalls";
import { pushEdits } from "./pushEdits";

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface AccountSync {
  /** Stores the edits on the device and starts sending them. */
  saveEdits: (id: string, edits: Edit[]) => void;
  /** Resolves once the return has no pending edits, and rejects if they cannot be sent now. */
  flushEdits: (id: string) => Promise<void>;
  /** Sends all pending edits and reloads the cached data. It never rejects: a failure schedules a retry. */
  refreshAccount: () => Promise<void>;
  /** Reloads one return after a change on the server. It never rejects: a failure schedules a retry. */
  reloadReturn: (id: string) => Promise<void>;
  stop: () => void;
}

/** The server can be ahead of the installed app, whose engine has no values for a newer year. */
function isYearKnown({ year }: { year: number }): boolean {
  return year in YEAR_TABLE;
}

export function createAccountSync(
  client: Client,
  store: AccountStore,
  connectionStore: StoreApi<ConnectionState>,
): AccountSync {
  const flushesById = new Map<string, Promise<void>>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleRetry(): void {
    if (isStopped || retryTimer !== undefined) return;
    retryTimer = setTimeout(refreshAccount, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function recordFailure(): void {
    if (isStopped) return;
    connectionStore.setState({ hasSyncError: true });
    scheduleRetry();
  }

  function hasPendingEdits(id: string): boolean {
    return !isStopped && store.getState().returnsById[id]?.pendingEdits.length > 0;
  }

  async function reloadReturns(): Promise<void> {
    // A return that is created during the request is not in the list yet.
    const earlierIds = Object.keys(store.getState().returnsById);
    const taxReturns = await fetchTaxReturns(client);
    taxReturns.filter(isYearKnown).forEach((taxReturn) => storeServerCopy(store, taxReturn));
    for (const id of earlierIds)
      if (!taxReturns.some((taxReturn) => taxReturn.id === id)) removeCachedReturn(store, id);
  }

  /** Rethrows error unless the return is deleted. A proxy can answer 404 too, so only the list proves that. */
  async function acceptDeletion(id: string, error: unknown): Promise<void> {
    if (getErrorCode(error) !== "notFound") throw error;
    await reloadReturns();
    if (id in store.getState().returnsById) throw error;
  }

  /** Keeps one request per return in flight. */
  async function flushEdits(id: string): Promise<void> {
    while (hasPendingEdits(id)) {
      const flush = flushesById.get(id) ?? pushEdits(client, store, id).finally(() => flushesById.delete(id));
      flushesById.set(id, flush);
      await flush.catch((error: unknown) => acceptDeletion(id, error));
    }
  }

  async function reloadCachedData(): Promise<void> {
    const [deadlines, deletionSchedule] = await Promise.all([
      fetchDeadlines(client),
      fetchDeletionSchedule(client),
      reloadReturns(),
    ]);
    store.setState({
      deletionSchedule,
      deadlines: deadlines.filter(isYearKnown),
      needsUpdate: !deadlines.every(isYearKnown),
    });
  }

  async function refreshAccount(): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    if (isStopped) return;
    try {
      await Promise.all([reloadCachedData(), ...Object.keys(store.getState().returnsById).map(flushEdits)]);
      retryDelayMs = MIN_RETRY_DELAY_MS;
      connectionStore.setState({ hasSyncError: false });
    } catch {
      recordFailure();
    }
  }

  async function reloadReturn(id: string): Promise<void> {
    if (isStopped) return;
    try {
      const taxReturn = await fetchTaxReturn(client, id);
      // Most events follow this device's own save, whose response has brought the same copy.
      const isKnown = store.getState().returnsById[id]?.serverCopy.updatedAt === taxReturn.updatedAt;
      if (!isKnown && isYearKnown(taxReturn)) storeServerCopy(store, taxReturn);
    } catch (error) {
      await acceptDeletion(id, error).catch(scheduleRetry);
    }
  }

  // Any request can find the server unreachable. The retry is what detects its return.
  const unsubscribe = connectionStore.subscribe(({ isOnline }) => {
    if (!isOnline) scheduleRetry();
  });

  return {
    flushEdits,
    refreshAccount,
    reloadReturn: coalesceCalls(reloadReturn),
    saveEdits(id, edits) {
      if (edits.length === 0) return;
      enqueueEdits(store, id, edits);
      flushEdits(id).catch(recordFailure);
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
      connectionStore.setState({ hasSyncError: false });
    },
  };
}
