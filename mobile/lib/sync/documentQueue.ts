import type { StoreApi } from "zustand";

import type { ConnectionState } from "@/lib/store/connectionStore";
import type { CachedDocument } from "@/lib/store/documentStore";

import { needsPush, pushDocument, type DocumentContext } from "./pushDocument";

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface DocumentQueue {
  /** Tries every waiting document now. */
  resume: () => void;
  /** Aborts the document's upload if it is in flight, and ends its wait. */
  resetDocument: (id: string) => void;
  stop: () => void;
}

/**
 * Sends the store's unsent changes one at a time, in the order in which the documents were added.
 * Each document has a backoff of its own, so one that keeps failing does not hold up the rest.
 */
export function startDocumentQueue(
  context: DocumentContext,
  connectionStore: StoreApi<ConnectionState>,
): DocumentQueue {
  const retryDelaysById = new Map<string, number>();
  const retryTimersById = new Map<string, ReturnType<typeof setTimeout>>();
  let activePush: { id: string; controller: AbortController } | undefined;
  let isStopped = false;

  function endWait(id: string): void {
    clearTimeout(retryTimersById.get(id));
    retryTimersById.delete(id);
  }

  function scheduleRetry(id: string): void {
    const delayMs = retryDelaysById.get(id) ?? MIN_RETRY_DELAY_MS;
    retryDelaysById.set(id, Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
    const timer = setTimeout(() => {
      endWait(id);
      void pushAll();
    }, delayMs);
    retryTimersById.set(id, timer);
  }

  function findNextDocument(): CachedDocument | undefined {
    // While the server is unreachable, the account's sync polls it with cheaper requests.
    if (isStopped || !connectionStore.getState().isOnline) return undefined;
    return Object.values(context.store.getState().documentsById).find(
      (document) => needsPush(document) && !retryTimersById.has(document.id),
    );
  }

  async function pushAll(): Promise<void> {
    if (activePush) return;
    for (let document = findNextDocument(); document; document = findNextDocument()) {
      activePush = { id: document.id, controller: new AbortController() };
      try {
        await pushDocument(context, document, activePush.controller);
        retryDelaysById.delete(document.id);
      } catch {
        if (!isStopped) scheduleRetry(document.id);
      }
    }
    activePush = undefined;
  }

  const subscriptions = [context.store, connectionStore].map((store) => store.subscribe(() => void pushAll()));
  void pushAll();

  return {
    resume() {
      [...retryTimersById.keys()].forEach(endWait);
      void pushAll();
    },
    resetDocument(id) {
      if (activePush?.id === id) activePush.controller.abort();
      endWait(id);
      void pushAll();
    },
    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      activePush?.controller.abort();
      [...retryTimersById.keys()].forEach(endWait);
    },
  };
}
