import { AppState } from "react-native";

import type { DeviceServices } from "@/lib/device/types";
import { createAccountStore, getAccountStorageName, type AccountStore } from "@/lib/store/accountStore";
import { createDocumentStore, getDocumentStorageName } from "@/lib/store/documentStore";
import { createEncryptedFiles } from "@/lib/store/encryptedFiles";
import { createEncryptedStorage } from "@/lib/store/encryptedStorage";
import type { AppEnvironment } from "@/lib/store/environment";

import { createAccountSync, type AccountSync } from "./accountSync";
import { openDocuments, type Documents } from "./openDocuments";

export interface Account {
  store: AccountStore;
  sync: AccountSync;
  documents: Documents;
  /** Stops syncing. The stored data stays for the same user's next sign-in. */
  close: () => Promise<void>;
  /** Closes the account and removes its data and key from the device. */
  erase: () => Promise<void>;
}

export async function eraseAccountData(services: DeviceServices, userId: string): Promise<void> {
  const storage = createEncryptedStorage(services, () => undefined);
  await storage.removeItem(getAccountStorageName(userId));
  await storage.removeItem(getDocumentStorageName(userId));
  await createEncryptedFiles(services, userId).erase();
  services.deleteTemporaryFiles();
  services.deleteSharedFiles();
}

/** Loads the user's data from the device, and keeps it in sync whenever the network or the app comes back. */
export async function openAccount(environment: AppEnvironment, userId: string): Promise<Account> {
  const { services, client, connectionStore } = environment;
  const storage = createEncryptedStorage(services, (isSaved) =>
    connectionStore.setState({ hasStorageError: !isSaved }),
  );
  const store = createAccountStore(userId, storage);
  const documentStore = createDocumentStore(userId, storage);
  await Promise.all([store.persist.rehydrate(), documentStore.persist.rehydrate()]);
  // Starting with an empty store would overwrite the pending edits and uploads that could not be read.
  if (!store.persist.hasHydrated() || !documentStore.persist.hasHydrated())
    throw new Error(`device storage of userId=${userId} could not be read`);

  const documents = await openDocuments(environment, documentStore, createEncryptedFiles(services, userId));
  const sync = createAccountSync(client, store, connectionStore);

  async function refreshAll(): Promise<void> {
    await sync.refreshAccount();
    documents.queue.resume();
    // A list that fails to load here is loaded again by the screens that show it.
    await Promise.allSettled(Object.keys(store.getState().returnsById).map(documents.refreshList));
  }

  const removeNetworkListener = services.addNetworkListener((isConnected) => {
    if (isConnected) void refreshAll();
    else connectionStore.setState({ isOnline: false });
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void refreshAll();
  });
  void refreshAll();

  async function close(): Promise<void> {
    sync.stop();
    removeNetworkListener();
    appStateSubscription.remove();
    await documents.close();
    await storage.close();
  }

  async function erase(): Promise<void> {
    await close();
    await eraseAccountData(services, userId);
  }

  return { store, sync, documents, close, erase };
}
