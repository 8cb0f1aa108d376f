import AsyncStorage from "@react-native-async-storage/async-storage";
import { toByteArray } from "base64-js";
import { setStringAsync } from "expo-clipboard";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { Directory, Paths } from "expo-file-system";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import * as SplashScreen from "expo-splash-screen";

import { nativeCalendar } from "./nativeCalendar";
import { downloadToDirectory } from "./nativeDownload";
import { createFormFile, deleteIfPresent, deleteTemporaryFiles, openDirectory, writeFile } from "./nativeFiles";
import { nativePicker } from "./nativePicker";
import { hideFromAppSwitcher } from "./nativePrivacy";
import { nativeReminders } from "./nativeReminders";
import type { Cipher, DeviceServices, KeyValueStorage } from "./types";

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keychain: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

async function sealBytes(plaintext: Uint8Array, key: string): Promise<AESSealedData> {
  return aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, "base64"));
}

async function decryptBytes(ciphertext: Uint8Array, key: string): Promise<Uint8Array> {
  const sealed = AESSealedData.fromCombined(ciphertext);
  const bytes = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key, "base64"));
  // Before Android 10, the returned buffer is longer than the plaintext by the size of the tag.
  return bytes.subarray(0, sealed.combinedSize - sealed.ivSize - sealed.tagSize);
}

const cipher: Cipher = {
  decryptBytes,
  generateKey: async () => (await AESEncryptionKey.generate()).encoded("base64"),
  encryptBytes: async (plaintext, key) => (await sealBytes(plaintext, key)).combined(),
  encrypt: async (plaintext, key) => (await sealBytes(new TextEncoder().encode(plaintext), key)).combined("base64"),
  // On Android, fromCombined takes bytes only, although its type allows base64.
  decrypt: async (ciphertext, key) => new TextDecoder().decode(await decryptBytes(toByteArray(ciphertext), key)),
};

// The receiving app may read a shared file after shareAsync has resolved, so the files stay until sign-out or restart.
const exportDirectory = new Directory(Paths.cache, "exports");

async function shareTextFile(fileName: string, content: string): Promise<void> {
  const file = writeFile(exportDirectory, fileName, content);
  await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.utf8-plain-text" });
}

async function shareFile(fileName: string, bytes: Uint8Array, mime: string): Promise<void> {
  await shareAsync(writeFile(exportDirectory, fileName, bytes).uri, { mimeType: mime });
}

export const nativeServices: DeviceServices = {
  keychain,
  storage: AsyncStorage,
  cipher,
  picker: nativePicker,
  calendar: nativeCalendar,
  reminders: nativeReminders,
  hideFromAppSwitcher,
  openDirectory,
  createFormFile,
  deleteTemporaryFiles,
  openSystemSettings: openSettings,
  shareTextFile,
  shareFile,
  downloadForSharing: (download) => downloadToDirectory(exportDirectory, download),
  deleteSharedFiles: () => deleteIfPresent(exportDirectory),
  createId: randomUUID,
  getDeviceName: () => modelName || null,
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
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
