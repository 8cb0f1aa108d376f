import { createStore, type StoreApi } from "zustand";

export interface ConnectionState {
  /** False after the phone lost its network or a request got no response, until the next response. */
  isOnline: boolean;
  /** The last sync failed. Pending edits stay stored, and the sync is retried. */
  hasSyncError: boolean;
  /** The items of device storage whose last write failed. */
  unsavedItemNames: string[];
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({ isOnline: true, hasSyncError: false, unsavedItemNames: [] }));
}

export function recordWriteResult(store: StoreApi<ConnectionState>, name: string, isSaved: boolean): void {
  const { unsavedItemNames } = store.getState();
  if (isSaved === !unsavedItemNames.includes(name)) return;
  store.setState({
    unsavedItemNames: isSaved ? unsavedItemNames.filter((other) => other !== name) : [...unsavedItemNames, name],
  });
}
