// What the server has sent of the user's threads.
import { createStore, type Mutate, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";

import type { Message, Schemas, SupportState, Thread, User } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/device/types";

import { createPersistOptions } from "./persistOptions";

const PERSISTED_MESSAGE_COUNT = 30;

/** "own" is the list of a filer or an advisor. The others make up an agent's inbox. */
export type ThreadListName = "own" | SupportState;

export interface ThreadList {
  threads: Thread[];
  nextCursor: string | null;
}

export interface History {
  /** Missing if a message was sent before the thread was first loaded. */
  thread?: Thread;
  /** Newest first. */
  messages: Message[];
  /** From the oldest message up to this sequence number, none is missing. Only the user's own can lie beyond it. */
  syncedNumber: number;
}

export interface ThreadState {
  listsByName: Partial<Record<ThreadListName, ThreadList>>;
  historiesById: Partial<Record<string, History>>;
  unreadCount: number;
  inboxCounts: Schemas["StateCounts"] | null;
}

export type ThreadStore = Mutate<StoreApi<ThreadState>, [["zustand/persist", unknown]]>;

const EMPTY_STATE: ThreadState = { listsByName: {}, historiesById: {}, unreadCount: 0, inboxCounts: null };
export const EMPTY_HISTORY: History = { messages: [], syncedNumber: 0 };

export function getThreadStorageName(userId: string): string {
  return `erstatto.threads.${userId}`;
}

function trimHistories(state: ThreadState): ThreadState {
  const entries = Object.entries(state.historiesById).map(([id, history = EMPTY_HISTORY]) => [
    id,
    { ...history, messages: history.messages.slice(0, PERSISTED_MESSAGE_COUNT) },
  ]);
  return { ...state, historiesById: Object.fromEntries(entries) };
}

/** Staff keep nothing on the device: their access can end, and the server logs each reading. */
export function createThreadStore(user: User, storage: KeyValueStorage): ThreadStore {
  return createStore<ThreadState>()(
    persist(() => EMPTY_STATE, {
      ...createPersistOptions(storage, getThreadStorageName(user.id), 1),
      partialize: (state) => (user.role === "filer" ? trimHistories(state) : EMPTY_STATE),
    }),
  );
}

export function getHistory(store: ThreadStore, threadId: string): History {
  return store.getState().historiesById[threadId] ?? EMPTY_HISTORY;
}

function updateHistory(store: ThreadStore, threadId: string, getChanges: (history: History) => Partial<History>): void {
  const history = getHistory(store, threadId);
  store.setState(({ historiesById }) => ({
    historiesById: { ...historiesById, [threadId]: { ...history, ...getChanges(history) } },
  }));
}

function mergeMessages(...lists: Message[][]): Message[] {
  const messagesById = new Map(lists.flat().map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** If more has arrived than the page holds, the older messages are dropped, because a gap would lie between them. */
export function storeNewestPage(store: ThreadStore, { thread, messages: page }: Schemas["MessagePageResponse"]): void {
  updateHistory(store, thread.id, ({ messages, syncedNumber }) => {
    const firstNumber = page.at(-1)?.sequenceNumber ?? 0;
    const hasGap = firstNumber > syncedNumber + 1;
    const keptMessages = hasGap ? messages.filter(({ sequenceNumber }) => sequenceNumber > firstNumber) : messages;
    return { thread, messages: mergeMessages(keptMessages, page), syncedNumber: thread.messageCount };
  });
}

export function storeMessages(store: ThreadStore, threadId: string, addedMessages: Message[]): void {
  updateHistory(store, threadId, ({ messages }) => ({ messages: mergeMessages(messages, addedMessages) }));
}

export function removeHistory(store: ThreadStore, threadId: string): void {
  store.setState(({ historiesById: { [threadId]: _removed, ...historiesById } }) => ({ historiesById }));
}

export function findThread({ historiesById, listsByName }: ThreadState, threadId: string): Thread | undefined {
  const listedThreads = Object.values(listsByName).flatMap(({ threads }) => threads);
  return historiesById[threadId]?.thread ?? listedThreads.find(({ id }) => id === threadId);
}
