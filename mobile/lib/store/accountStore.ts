// The cached data and the pending edits of one account.
import { createStore, type Mutate, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";

import type { Deadline, DeletionSchedule, TaxReturn, TimelineEvent } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/device/types";
import type { Edit } from "@/lib/interview/edits";
import type { LetterDraft } from "@/lib/notice/letterDraft";

import { migrateAccountState } from "./accountMigrations";
import { createPersistOptions } from "./persistOptions";

/** An edit that is only previewed, or that an earlier release has queued, has no sequenceNumber. */
export type PendingEdit = Edit & { sequenceNumber?: number };

export interface RejectedEdit {
  edit: Edit;
  reason: "itemRemoved" | "invalidValue" | "returnLocked";
}

export interface CachedReturn {
  serverCopy: TaxReturn;
  /** Oldest first. */
  pendingEdits: PendingEdit[];
  rejectedEdits: RejectedEdit[];
  /** Typed text that is not a valid answer yet, by path. */
  invalidTexts: Partial<Record<string, string>>;
  lastStepKey: string | null;
  timeline: TimelineEvent[];
}

export interface AccountState {
  /** The server records the last saved edit of a return under this id. */
  clientId: string;
  lastSequenceNumber: number;
  returnsById: Record<string, CachedReturn>;
  /** A late response must not bring these back, and their documents and messages follow them. */
  deletedReturnIds: string[];
  /** Null unless the account's deletion is requested. */
  deletionSchedule: DeletionSchedule | null;
  /** Null until the first refresh has succeeded. */
  deadlines: Deadline[] | null;
  /** The server offers a tax year that this version of the app does not know. */
  needsUpdate: boolean;
  /** The events that were added to the device's calendar. */
  calendarEntriesByKey: Partial<Record<string, { eventId: string; date: string }>>;
  areRemindersEnabled: boolean;
  letterDraftsByKey: Partial<Record<string, LetterDraft>>;
}

export type AccountStore = Mutate<StoreApi<AccountState>, [["zustand/persist", unknown]]>;

export const EMPTY_LOCAL_STATE = {
  pendingEdits: [],
  rejectedEdits: [],
  invalidTexts: {},
  lastStepKey: null,
  timeline: [],
};

export function getAccountStorageName(userId: string): string {
  return `erstatto.account.${userId}`;
}

/** newClientId is used unless storage holds one. */
export function createAccountStore(userId: string, storage: KeyValueStorage, newClientId: string): AccountStore {
  return createStore<AccountState>()(
    persist(
      (): AccountState => ({
        clientId: newClientId,
        lastSequenceNumber: 0,
        returnsById: {},
        deletedReturnIds: [],
        deletionSchedule: null,
        deadlines: null,
        needsUpdate: false,
        calendarEntriesByKey: {},
        areRemindersEnabled: false,
        letterDraftsByKey: {},
      }),
      {
        ...createPersistOptions(storage, getAccountStorageName(userId), 3),
        migrate: (state, version) => migrateAccountState(state as AccountState, version),
      },
    ),
  );
}

function insertCachedReturn(store: AccountStore, id: string, cached: CachedReturn): void {
  store.setState(({ returnsById }) => ({ returnsById: { ...returnsById, [id]: cached } }));
}

/** Does nothing if the return is not in the store. */
export function updateCachedReturn(
  store: AccountStore,
  id: string,
  getChanges: (cached: CachedReturn) => Partial<CachedReturn>,
): void {
  const cached: CachedReturn | undefined = store.getState().returnsById[id];
  if (cached) insertCachedReturn(store, id, { ...cached, ...getChanges(cached) });
}

/** For a return that the server has deleted. Its pending edits go with it. */
export function removeCachedReturn(store: AccountStore, id: string): void {
  store.setState(({ returnsById: { [id]: _removed, ...returnsById }, deletedReturnIds }) => ({
    returnsById,
    deletedReturnIds: [...new Set([...deletedReturnIds, id])],
  }));
}

/** The server raises updatedAt with each change to a return. */
export function isOlderThan(taxReturn: TaxReturn, updatedAt: string): boolean {
  return Date.parse(taxReturn.updatedAt) < Date.parse(updatedAt);
}

/** Sending a saved edit again, after a lost response, would overwrite what another device has saved since. */
function listUnsavedEdits(edits: PendingEdit[], taxReturn: TaxReturn, clientId: string): PendingEdit[] {
  const savedNumber = taxReturn.lastEditNumbers[clientId] ?? 0;
  return edits.slice(edits.findLastIndex(({ sequenceNumber = Infinity }) => sequenceNumber <= savedNumber) + 1);
}

/**
 * Also dequeues the edits that taxReturn includes, and sentEdits if it is the response to them. Responses can arrive
 * out of order, so an older copy never replaces a newer one.
 */
export function storeServerCopy(store: AccountStore, taxReturn: TaxReturn, sentEdits: Edit[] = []): void {
  const { clientId, deletedReturnIds, returnsById } = store.getState();
  if (deletedReturnIds.includes(taxReturn.id)) return;
  const cached: CachedReturn = returnsById[taxReturn.id] ?? { ...EMPTY_LOCAL_STATE, serverCopy: taxReturn };
  insertCachedReturn(store, taxReturn.id, {
    ...cached,
    serverCopy: isOlderThan(taxReturn, cached.serverCopy.updatedAt) ? cached.serverCopy : taxReturn,
    pendingEdits: listUnsavedEdits(cached.pendingEdits, taxReturn, clientId).filter((e) => !sentEdits.includes(e)),
  });
}

export function enqueueEdits(store: AccountStore, id: string, edits: Edit[]): void {
  const { returnsById, lastSequenceNumber } = store.getState();
  const cached: CachedReturn | undefined = returnsById[id];
  if (!cached) return;
  // A plain counter would repeat a number that was sent but not yet written to the device when the app ended.
  const firstNumber = Math.max(lastSequenceNumber + 1, Date.now());
  const numberedEdits = edits.map((edit, index) => ({ ...edit, sequenceNumber: firstNumber + index }));
  const pendingEdits = [...cached.pendingEdits, ...numberedEdits];
  const rejectedEdits = cached.rejectedEdits.filter(({ edit }) => !edits.some(({ path }) => path === edit.path));
  store.setState({
    lastSequenceNumber: firstNumber + edits.length - 1,
    returnsById: { ...returnsById, [id]: { ...cached, pendingEdits, rejectedEdits } },
  });
}

export function dequeueEdits(store: AccountStore, id: string, edits: Edit[]): void {
  updateCachedReturn(store, id, ({ pendingEdits }) => ({
    pendingEdits: pendingEdits.filter((e) => !edits.includes(e)),
  }));
}

/** Takes edits out of the queue and keeps them for the user to see. */
export function rejectEdits(store: AccountStore, id: string, edits: Edit[], reason: RejectedEdit["reason"]): void {
  updateCachedReturn(store, id, ({ pendingEdits, rejectedEdits }) => ({
    pendingEdits: pendingEdits.filter((edit) => !edits.includes(edit)),
    rejectedEdits: [...rejectedEdits, ...edits.map((edit) => ({ edit, reason }))],
  }));
}
