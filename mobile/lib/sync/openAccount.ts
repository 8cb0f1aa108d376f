import type { DeviceServices } from "@/lib/device/types";
import { createAccountStore, getAccountStorageName, type AccountStore } from "@/lib/store/accountStore";
import { recordWriteResult } from "@/lib/store/connectionStore";
import { createDocumentStore, getDocumentStorageName } from "@/lib/store/documentStore";
import { createEncryptedFiles } from "@/lib/store/encryptedFiles";
import { createEncryptedStorage } from "@/lib/store/encryptedStorage";
import type { AppEnvironment } from "@/lib/store/environment";

import { createAccountSync, type AccountSync } from "./accountSync";
import { coalesceCalls } from "./coalesceCalls";
import { hasPendingEdits, hasStoredOutbox, hasUnsentDocuments, isErasureDue } from "./deletions";
import { openDocuments, type Documents } from "./openDocuments";
import { eraseMessageData } from "./openMessages";

export interface Account {
  store: AccountStore;
  sync: AccountSync;
  documents: Documents;
  /** Reloads the changed return. Without one, it sends what is pending and reloads the rest. It never rejects. */
  handleChange: (returnId?: string, updatedAt?: string) => Promise<void>;
  /** Stops syncing. The stored data stays for the same user's next sign-in, unless the account is erased. */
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
  await services.reminders.replaceAll([]);
}

/** Loads the user's data from the device, and starts syncing it. */
export async function openAccount(environment: AppEnvironment, userId: string): Promise<Account> {
  const { services, client, connectionStore, sessionStore } = environment;
  const storage = createEncryptedStorage(services, (name, isSaved) =>
    recordWriteResult(connectionStore, name, isSaved),
  );
  const store = createAccountStore(userId, storage, services.createId());
  const documentStore = createDocumentStore(userId, storage);
  await Promise.all([store.persist.rehydrate(), documentStore.persist.rehydrate()]);
  // Starting with an empty store would overwrite the pending edits and uploads that could not be read.
  if (!store.persist.hasHydrated() || !documentStore.persist.hasHydrated())
    throw new Error(`device storage of userId=${userId} could not be read`);

  const documents = await openDocuments(environment, documentStore, createEncryptedFiles(services, userId));
  const sync = createAccountSync(client, store, connectionStore);

  // The network, the socket and the app often come back together.
  const refreshAll = coalesceCalls<void>(async () => {
    await sync.catchUp();
    documents.queue.resume();
    const serverCopies = Object.values(store.getState().returnsById).map(({ serverCopy }) => serverCopy);
    // A list that fails to load here is loaded again by the screens that show it.
    await Promise.allSettled(serverCopies.map(documents.refreshOutdatedList));
  });

  void refreshAll();

  /** A 401 after the erasure date means that the account is erased, or another device has cancelled the request. */
  async function isDataObsolete(): Promise<boolean> {
    if (!sessionStore.getState().isExpired || !isErasureDue(store.getState().deletionSchedule)) return false;
    if (hasPendingEdits(store.getState()) || hasUnsentDocuments(documentStore.getState())) return false;
    return !(await hasStoredOutbox(services, userId));
  }

  async function close(): Promise<void> {
    sync.stop();
    await documents.close();
    await storage.close();
    connectionStore.setState({ unsavedItemNames: [] });
    if (await isDataObsolete())
      await Promise.all([eraseAccountData(services, userId), eraseMessageData(services, userId)]);
  }

  async function erase(): Promise<void> {
    await close();
    await eraseAccountData(services, userId);
  }

  return {
    store,
    sync,
    documents,
    close,
    erase,
    handleChange: (returnId, updatedAt) => (returnId ? sync.reloadReturn(returnId, updatedAt) : refreshAll()),
  };
}
