import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import * as SplashScreen from "expo-splash-screen";

import type { Cipher, DeviceServices, KeyValueStorage } from "./types";

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keychain: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const cipher: Cipher = {
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded("base64");
  },
  async encrypt(plaintext, key) {
    const sealed = await aesEncryptAsync(
      new TextEncoder().encode(plaintext),
      await AESEncryptionKey.import(key, "base64"),
    );
    return sealed.combined("base64");
  },
  async decrypt(ciphertext, key) {
    // On Android, fromCombined takes bytes only, although its type allows base64.
    const sealed = AESSealedData.fromCombined(
      Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0)),
    );
    const bytes = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key, "base64"));
    // Before Android 10, the returned buffer is longer than the plaintext by the size of the tag.
    return new TextDecoder().decode(bytes.subarray(0, sealed.combinedSize - sealed.ivSize - sealed.tagSize));
  },
};

// The receiving app may read a shared file after shareAsync has resolved, so the files stay until sign-out or restart.
const exportDirectory = new Directory(Paths.cache, "exports");

function deleteSharedFiles(): void {
  if (exportDirectory.exists) exportDirectory.delete();
}

async function shareTextFile(fileName: string, content: string): Promise<void> {
  const file = new File(exportDirectory, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.utf8-plain-text" });
}

export const nativeServices: DeviceServices = {
  keychain,
  storage: AsyncStorage,
  cipher,
  shareTextFile,
  deleteSharedFiles,
  createId: randomUUID,
  getLanguageCode: () => getLocales()[0].languageCode,
  hideSplashScreen: SplashScreen.hide,
  addNetworkListener(listener) {
    let wasConnected: boolean | undefined;
    // Android also reports each change of a network's capabilities.
    const subscription = addNetworkStateListener(({ isConnected = true }) => {
      if (isConnected !== wasConnected) listener(isConnected);
      wasConnected = isConnected;
    });
    return () => subscription.remove();
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  triggerHaptic(kind) {
    void (kind === "selection" ? selectionAsync() : notificationAsync(NotificationFeedbackType.Success));
  },
};
