import type { Client } from "@/lib/api/client";
import { getErrorCode } from "@/lib/api/errors";
import { fetchInbox, fetchMessages, fetchThreads } from "@/lib/api/messages";
import {
  getHistory,
  removeHistory,
  storeMessages,
  storeNewestPage,
  type ThreadList,
  type ThreadListName,
  type ThreadStore,
} from "@/lib/store/threadStore";

import { coalesceCalls } from "./coalesceCalls";

/** Each function rejects with an ApiError. */
export interface ThreadSync {
  /** Reloads as many pages as the list has. */
  refreshList: (name: ThreadListName) => Promise<void>;
  loadMoreThreads: (name: ThreadListName) => Promise<void>;
  /** Loads the thread and the messages that have arrived since the last time. */
  refreshHistory: (threadId: string) => Promise<void>;
  loadOlderMessages: (threadId: string) => Promise<void>;
}

export function createThreadSync(client: Client, store: ThreadStore): ThreadSync {
  const pageCountsByName = new Map<ThreadListName, number>();

  async function loadListPage(name: ThreadListName, cursor: string | null): Promise<ThreadList> {
    if (name === "own") {
      const { unreadCount, ...page } = await fetchThreads(client, cursor);
      store.setState({ unreadCount });
      return page;
    }
    const { counts, ...page } = await fetchInbox(client, name, cursor);
    store.setState({ inboxCounts: counts });
    return page;
  }

  const refreshList = coalesceCalls(async (name: ThreadListName) => {
    const pages = [await loadListPage(name, null)];
    let { nextCursor } = pages[0];
    while (nextCursor && pages.length < (pageCountsByName.get(name) ?? 1)) {
      const page = await loadListPage(name, nextCursor);
      pages.push(page);
      nextCursor = page.nextCursor;
    }
    pageCountsByName.set(name, pages.length);
    // A thread that changed between two requests can be on both pages.
    const threadsById = new Map(pages.flatMap(({ threads }) => threads).map((thread) => [thread.id, thread]));
    const list = { threads: [...threadsById.values()], nextCursor };
    store.setState(({ listsByName }) => ({ listsByName: { ...listsByName, [name]: list } }));
  });

  const getOldestNumber = (threadId: string): number | undefined =>
    getHistory(store, threadId).messages.at(-1)?.sequenceNumber;

  return {
    refreshList,
    loadMoreThreads(name) {
      pageCountsByName.set(name, (pageCountsByName.get(name) ?? 1) + 1);
      return refreshList(name);
    },
    refreshHistory: coalesceCalls(async (threadId: string) => {
      try {
        const after = getHistory(store, threadId).syncedNumber;
        storeNewestPage(store, await fetchMessages(client, threadId, { after }));
      } catch (error) {
        if (getErrorCode(error) === "notFound") removeHistory(store, threadId);
        throw error;
      }
    }),
    async loadOlderMessages(threadId) {
      const before = getOldestNumber(threadId);
      const { messages } = await fetchMessages(client, threadId, { before });
      // A refresh may have dropped the history meanwhile, and the page would then leave a gap.
      if (getOldestNumber(threadId) === before) storeMessages(store, threadId, messages);
    },
  };
}
