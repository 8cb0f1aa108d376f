import type { StoreApi } from "zustand";

import type { ConnectionState } from "@/lib/store/connectionStore";

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface RetryQueue {
  /** Tries every waiting item now. */
  resume: () => void;
  /** Aborts the item's upload if it is in flight, and cancels its backoff. */
  resetItem: (id: string) => void;
  stop: () => void;
}

/**
 * Sends the items that listItems finds in store, one at a time and in that order. pushItem throws if its item has to
 * wait. Each item has a backoff of its own, so one that keeps failing does not block the rest.
 */
export function startRetryQueue<State, Item extends { id: string }>(
  store: Pick<StoreApi<State>, "getState" | "subscribe">,
  listItems: (state: State) => Item[],
  pushItem: (item: Item, controller: AbortController) => Promise<void>,
  connectionStore: StoreApi<ConnectionState>,
): RetryQueue {
  const retryDelaysById = new Map<string, number>();
  const retryTimersById = new Map<string, ReturnType<typeof setTimeout>>();
  let activePush: { id: string; controller: AbortController } | undefined;
  let isStopped = false;

  function clearRetryTimer(id: string): void {
    clearTimeout(retryTimersById.get(id));
    retryTimersById.delete(id);
  }

  function scheduleRetry(id: string): void {
    const delayMs = retryDelaysById.get(id) ?? MIN_RETRY_DELAY_MS;
    retryDelaysById.set(id, Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
    const timer = setTimeout(() => {
      clearRetryTimer(id);
      void pushAll();
    }, delayMs);
    retryTimersById.set(id, timer);
  }

  function findNextItem(): Item | undefined {
    // While the server is unreachable, cheaper requests poll it.
    if (isStopped || !connectionStore.getState().isOnline) return undefined;
    return listItems(store.getState()).find(({ id }) => !retryTimersById.has(id));
  }

  async function pushAll(): Promise<void> {
    if (activePush) return;
    for (let item = findNextItem(); item; item = findNextItem()) {
      activePush = { id: item.id, controller: new AbortController() };
      try {
        await pushItem(item, activePush.controller);
        retryDelaysById.delete(item.id);
      } catch {
        if (!isStopped) scheduleRetry(item.id);
      }
    }
    activePush = undefined;
  }

  const subscriptions = [store, connectionStore].map((source) => source.subscribe(() => void pushAll()));
  void pushAll();

  return {
    resume() {
      [...retryTimersById.keys()].forEach(clearRetryTimer);
      void pushAll();
    },
    resetItem(id) {
      if (activePush?.id === id) activePush.controller.abort();
      clearRetryTimer(id);
      void pushAll();
    },
    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      activePush?.controller.abort();
      [...retryTimersById.keys()].forEach(clearRetryTimer);
    },
  };
}
