import { createStore, type StoreApi } from "zustand";

export interface ConnectionState {
  /** False after the phone lost its network or a request got no response, until the next response. */
  isOnline: boolean;
  /** The last sync failed. Pending edits stay stored, and the sync is retried. */
  hasSyncError: boolean;
  /** The last write to device storage failed. */
  hasStorageError: boolean;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({ isOnline: true, hasSyncError: false, hasStorageError: false }));
}
