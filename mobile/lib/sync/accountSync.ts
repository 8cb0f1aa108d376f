import type { StoreApi } from "zustand";

import type { Client } from "@/lib/api/client";
import { fetchDeletionSchedule } from "@/lib/api/dataRights";
import { fetchDeadlines } from "@/lib/api/deadlines";
import { getErrorCode } from "@/lib/api/errors";
import { fetchTaxReturn, fetchTaxReturns } from "@/lib/api/taxReturns";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import type { Edit } from "@/lib/interview/edits";
import {
  enqueueEdits,
  isOlderThan,
  removeCachedReturn,
  storeServerCopy,
  type AccountStore,
} from "@/lib/store/accountStore";
import type { ConnectionState } from "@/lib/store/connectionStore";

import { coalesceCalls } from "./coalesceCalls";
import { pushEdits } from "./pushEdits";

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_SCHEDULE_AGE_MS = 60_000;

export interface AccountSync {
  /** Stores the edits on the device and starts sending them. */
  saveEdits: (id: string, edits: Edit[]) => void;
  /** Resolves once the return has no pending edits, and rejects if they cannot be sent now. */
  flushEdits: (id: string) => Promise<void>;
  /** Sends all pending edits and reloads the cached data. It never rejects: a failure schedules a retry. */
  refreshAccount: () => Promise<void>;
  /** The same, but it keeps the deadlines and the deletion schedule if they are younger than MAX_SCHEDULE_AGE_MS. */
  catchUp: () => Promise<void>;
  /** Reloads one return unless its copy is as new as updatedAt. It never rejects: a failure schedules a retry. */
  reloadReturn: (id: string, updatedAt?: string) => Promise<void>;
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
  let schedulesLoadedAtMs = -Infinity;
  let isStopped = false;

  function scheduleRetry(): void {
    if (isStopped || retryTimer !== undefined) return;
    retryTimer = setTimeout(catchUp, retryDelayMs);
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
  async function confirmDeletion(id: string, error: unknown): Promise<void> {
    if (getErrorCode(error) !== "notFound") throw error;
    await reloadReturns();
    if (id in store.getState().returnsById) throw error;
  }

  /** Keeps one request per return in flight. */
  async function flushEdits(id: string): Promise<void> {
    while (hasPendingEdits(id)) {
      const flush = flushesById.get(id) ?? pushEdits(client, store, id).finally(() => flushesById.delete(id));
      flushesById.set(id, flush);
      await flush.catch((error: unknown) => confirmDeletion(id, error));
    }
  }

  async function reloadOutdatedSchedules(): Promise<void> {
    if (isStopped || Math.abs(Date.now() - schedulesLoadedAtMs) < MAX_SCHEDULE_AGE_MS) return;
    const [deadlines, deletionSchedule] = await Promise.all([fetchDeadlines(client), fetchDeletionSchedule(client)]);
    schedulesLoadedAtMs = Date.now();
    store.setState({
      deletionSchedule,
      deadlines: deadlines.filter(isYearKnown),
      needsUpdate: !deadlines.every(isYearKnown),
    });
  }

  async function catchUp(): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    if (isStopped) return;
    try {
      // Alone, so that a failing server gets one request per attempt, and the edits start from the current revision.
      await reloadReturns();
      await Promise.all([reloadOutdatedSchedules(), ...Object.keys(store.getState().returnsById).map(flushEdits)]);
      retryDelayMs = MIN_RETRY_DELAY_MS;
      connectionStore.setState({ hasSyncError: false });
    } catch {
      recordFailure();
    }
  }

  const loadReturn = coalesceCalls(async (id: string) => {
    if (isStopped) return;
    try {
      const taxReturn = await fetchTaxReturn(client, id);
      if (isYearKnown(taxReturn)) storeServerCopy(store, taxReturn);
    } catch (error) {
      await confirmDeletion(id, error).catch(scheduleRetry);
    }
  });

  async function reloadReturn(id: string, updatedAt?: string): Promise<void> {
    // The event of this device's own save can arrive before the response that brings the same copy.
    await flushesById.get(id)?.catch(() => undefined);
    const serverCopy = store.getState().returnsById[id]?.serverCopy;
    if (!updatedAt || !serverCopy || isOlderThan(serverCopy, updatedAt)) await loadReturn(id);
  }

  // Any request can find the server unreachable. The retry is what detects its return.
  const unsubscribe = connectionStore.subscribe(({ isOnline }) => {
    if (!isOnline) scheduleRetry();
  });

  return {
    flushEdits,
    catchUp,
    reloadReturn,
    refreshAccount() {
      schedulesLoadedAtMs = -Infinity;
      return catchUp();
    },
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
