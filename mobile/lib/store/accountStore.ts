// The cached data and the pending edits of one account.
import { createStore, type Mutate, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Deadline, DeletionSchedule, TaxReturn, TimelineEvent } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/device/types";
import type { Edit } from "@/lib/interview/edits";
import type { LetterDraft } from "@/lib/notice/letterDraft";

import { migrateAccountState } from "./accountMigrations";

export interface RejectedEdit {
  edit: Edit;
  reason: "itemRemoved" | "invalidValue" | "returnLocked";
}

export interface CachedReturn {
  serverCopy: TaxReturn;
  pendingEdits: Edit[];
  rejectedEdits: RejectedEdit[];
  /** Typed text that is not a valid answer yet, by path. */
  invalidTexts: Partial<Record<string, string>>;
  lastStepKey: string | null;
  timeline: TimelineEvent[];
}

export interface AccountState {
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

export function createAccountStore(userId: string, storage: KeyValueStorage): AccountStore {
  return createStore<AccountState>()(
    persist(
      (): AccountState => ({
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
        name: getAccountStorageName(userId),
        version: 3,
        migrate: (state, version) => migrateAccountState(state as AccountState, version),
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}

function insertCachedReturn(store: AccountStore, id: string, cached: CachedReturn): void {
  store.setState(({ returnsById }) => ({ returnsById: { ...returnsById, [id]: cached } }));
}

/** Does nothing if the return is gone. */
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

/** Responses can arrive out of order, so an older copy never replaces a newer one. */
export function storeServerCopy(store: AccountStore, taxReturn: TaxReturn): void {
  if (store.getState().deletedReturnIds.includes(taxReturn.id)) return;
  const cached: CachedReturn | undefined = store.getState().returnsById[taxReturn.id];
  if (!cached) {
    insertCachedReturn(store, taxReturn.id, { ...EMPTY_LOCAL_STATE, serverCopy: taxReturn });
    return;
  }
  const revisionDifference = taxReturn.revision - cached.serverCopy.revision;
  const timeDifference = Date.parse(taxReturn.updatedAt) - Date.parse(cached.serverCopy.updatedAt);
  if ((revisionDifference || timeDifference) >= 0)
    updateCachedReturn(store, taxReturn.id, () => ({ serverCopy: taxReturn }));
}

export function enqueueEdits(store: AccountStore, id: string, edits: Edit[]): void {
  updateCachedReturn(store, id, ({ pendingEdits, rejectedEdits }) => ({
    pendingEdits: [...pendingEdits, ...edits],
    rejectedEdits: rejectedEdits.filter((rejected) => !edits.some((edit) => edit.path === rejected.edit.path)),
  }));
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
