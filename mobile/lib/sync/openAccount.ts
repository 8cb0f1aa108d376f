import { AppState } from "react-native";

import type { DeviceServices } from "@/lib/device/types";
import { createAccountStore, getAccountStorageName, type AccountStore } from "@/lib/store/accountStore";
import { createEncryptedStorage } from "@/lib/store/encryptedStorage";
import type { AppEnvironment } from "@/lib/store/environment";

import { createAccountSync, type AccountSync } from "./accountSync";

export interface Account {
  store: AccountStore;
  sync: AccountSync;
  /** Stops syncing. The stored data stays for the same user's next sign-in. */
  close: () => Promise<void>;
  /** Closes the account and removes its data and key from the device. */
  erase: () => Promise<void>;
}

export async function eraseAccountData(services: DeviceServices, userId: string): Promise<void> {
  await createEncryptedStorage(services, () => undefined).removeItem(getAccountStorageName(userId));
  services.deleteSharedFiles();
}

/** Loads the user's data from the device, and keeps it in sync whenever the network or the app comes back. */
export async function openAccount(
  { services, client, connectionStore }: AppEnvironment,
  userId: string,
): Promise<Account> {
  const storage = createEncryptedStorage(services, (isSaved) =>
    connectionStore.setState({ hasStorageError: !isSaved }),
  );
  const store = createAccountStore(userId, storage);
  await store.persist.rehydrate();
  // Starting with an empty store would overwrite the pending edits that could not be read.
  if (!store.persist.hasHydrated()) throw new Error(`device storage of userId=${userId} could not be read`);

  const sync = createAccountSync(client, store, connectionStore);
  const removeNetworkListener = services.addNetworkListener((isConnected) => {
    if (isConnected) void sync.refreshAccount();
    else connectionStore.setState({ isOnline: false });
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void sync.refreshAccount();
  });
  void sync.refreshAccount();

  function close(): Promise<void> {
    sync.stop();
    removeNetworkListener();
    appStateSubscription.remove();
    return storage.close();
  }

  async function erase(): Promise<void> {
    await close();
    await eraseAccountData(services, userId);
  }

  return { store, sync, close, erase };
}
