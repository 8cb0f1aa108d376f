// Stand-ins for the phone, for the browser preview and for the screen tests.
import type { Cipher, DeviceServices, FileDirectory, KeyValueStorage } from "@/lib/device/types";
import { fromByteArray, toByteArray } from "base64-js";

import { createFakeCalendar } from "./fakeCalendar";
import { createFakeReminders } from "./fakeReminders";

const ALGORITHM = "AES-GCM";
const NONCE_BYTE_COUNT = 12;

type WebStorage = Pick<Storage, "getItem" | "setItem" | "removeItem">;

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey("raw", toByteArray(key).slice(), ALGORITHM, false, ["encrypt", "decrypt"]);
}

async function encryptBytes(plaintext: Uint8Array, key: string): Promise<Uint8Array> {
  const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  const ciphertext = await crypto.subtle.encrypt(
    { name: ALGORITHM, iv },
    await importKey(key),
    new Uint8Array(plaintext),
  );
  const combined = new Uint8Array(NONCE_BYTE_COUNT + ciphertext.byteLength);
  combined.set(iv);
  combined.set(new Uint8Array(ciphertext), NONCE_BYTE_COUNT);
  return combined;
}

async function decryptBytes(combined: Uint8Array, key: string): Promise<Uint8Array> {
  const [iv, ciphertext] = [combined.slice(0, NONCE_BYTE_COUNT), combined.slice(NONCE_BYTE_COUNT)];
  return new Uint8Array(await crypto.subtle.decrypt({ name: ALGORITHM, iv }, await importKey(key), ciphertext));
}

const webCryptoCipher: Cipher = {
  encryptBytes,
  decryptBytes,
  generateKey: async () => fromByteArray(crypto.getRandomValues(new Uint8Array(32))),
  encrypt: async (plaintext, key) => fromByteArray(await encryptBytes(new TextEncoder().encode(plaintext), key)),
  decrypt: async (ciphertext, key) => new TextDecoder().decode(await decryptBytes(toByteArray(ciphertext), key)),
};

function createMemoryDirectory(): FileDirectory {
  const bytesByName = new Map<string, Uint8Array>();
  return {
    readFile: async (name) => bytesByName.get(name) ?? null,
    writeFile: async (name, bytes) => void bytesByName.set(name, bytes),
    deleteFile: async (name) => void bytesByName.delete(name),
    listNames: async () => [...bytesByName.keys()],
  };
}

function createPrefixedStorage(webStorage: WebStorage, prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => webStorage.getItem(prefix + key),
    setItem: async (key, value) => webStorage.setItem(prefix + key, value),
    removeItem: async (key) => webStorage.removeItem(prefix + key),
  };
}

export function createFakeDeviceServices(webStorage: WebStorage, overrides: Partial<DeviceServices>): DeviceServices {
  const directoriesByName: Partial<Record<string, FileDirectory>> = {};
  return {
    keychain: createPrefixedStorage(webStorage, "keychain:"),
    storage: createPrefixedStorage(webStorage, "storage:"),
    cipher: webCryptoCipher,
    picker: { pickFiles: async () => [], pickBankFile: async () => null, takeInterruptedPick: async () => [] },
    calendar: createFakeCalendar(webStorage),
    reminders: createFakeReminders(webStorage),
    hideFromAppSwitcher: () => () => undefined,
    openDirectory: (name) => (directoriesByName[name] ??= createMemoryDirectory()),
    createFormFile: (bytes, mime) => ({
      value: new Blob([new Uint8Array(bytes)], { type: mime }),
      release: () => undefined,
    }),
    deleteTemporaryFiles: () => undefined,
    openSystemSettings: async () => undefined,
    createId: () => crypto.randomUUID(),
    getDeviceName: () => "iPhone 16",
    getLanguageCodes: () => ["en"],
    addNetworkListener: () => () => undefined,
    shareTextFile: async () => undefined,
    shareFile: async () => undefined,
    downloadForSharing: async () => ({ isPresent: () => true, share: async () => undefined }),
    deleteSharedFiles: () => undefined,
    copyText: async () => undefined,
    triggerHaptic: () => undefined,
    hideSplashScreen: () => undefined,
    ...overrides,
  };
}
