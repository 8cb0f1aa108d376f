// What the user has written and the server has not confirmed: drafts and the outbox.
import { createStore, type Mutate, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";

import type { KeyValueStorage } from "@/lib/device/types";

import { createPersistOptions } from "./persistOptions";

/** id names its files on the device, and becomes the id of its message. */
export interface LocalAttachment {
  id: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface Draft {
  body: string;
  attachment?: LocalAttachment;
}

/** The return that a message to support is about. */
export interface Subject {
  id: string;
  year: number;
}

export interface OutgoingMessage extends Draft {
  /** The server stores a message once, however often this id arrives. */
  id: string;
  threadId: string;
  subject?: Subject;
  createdAt: string;
  /** Why the server refused it. It then waits for the user. */
  errorCode?: string;
}

export interface OutboxState {
  /** Oldest first. */
  messages: OutgoingMessage[];
  draftsByThreadId: Partial<Record<string, Draft>>;
}

export type OutboxStore = Mutate<StoreApi<OutboxState>, [["zustand/persist", unknown]]>;

const EMPTY_DRAFT: Draft = { body: "" };

export function getOutboxStorageName(userId: string): string {
  return `erstatto.outbox.${userId}`;
}

export function createOutboxStore(userId: string, storage: KeyValueStorage): OutboxStore {
  return createStore<OutboxState>()(
    persist(
      (): OutboxState => ({ messages: [], draftsByThreadId: {} }),
      createPersistOptions(storage, getOutboxStorageName(userId), 1),
    ),
  );
}

export function getDraft(state: OutboxState, threadId: string): Draft {
  return state.draftsByThreadId[threadId] ?? EMPTY_DRAFT;
}

export function isDraftEmpty({ body, attachment }: Draft): boolean {
  return body.trim() === "" && !attachment;
}

export function updateDraft(store: OutboxStore, threadId: string, changes: Partial<Draft>): void {
  store.setState((state) => ({
    draftsByThreadId: { ...state.draftsByThreadId, [threadId]: { ...getDraft(state, threadId), ...changes } },
  }));
}

/** One write moves the draft to the outbox, so that a crash neither loses nor doubles it. */
export function enqueueDraft(store: OutboxStore, threadId: string, newId: string, subject?: Subject): void {
  const { [threadId]: draft = EMPTY_DRAFT, ...draftsByThreadId } = store.getState().draftsByThreadId;
  if (isDraftEmpty(draft)) return;
  const message: OutgoingMessage = {
    ...draft,
    id: draft.attachment?.id ?? newId,
    body: draft.body.trim(),
    threadId,
    subject,
    createdAt: new Date().toISOString(),
  };
  store.setState(({ messages }) => ({ messages: [...messages, message], draftsByThreadId }));
}

export function setOutgoingError(store: OutboxStore, id: string, errorCode: string | undefined): void {
  store.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === id ? { ...message, errorCode } : message)),
  }));
}

export function removeOutgoingMessage(store: OutboxStore, id: string): void {
  store.setState(({ messages }) => ({ messages: messages.filter((message) => message.id !== id) }));
}

/** The oldest waiting message of each thread. Later ones wait for it, so that a thread keeps its order. */
export function listNextMessages({ messages }: OutboxState): OutgoingMessage[] {
  const waitingMessages = messages.filter(({ errorCode }) => !errorCode);
  return waitingMessages.filter((message) => waitingMessages.find((m) => m.threadId === message.threadId) === message);
}
