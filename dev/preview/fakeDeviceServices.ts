// Stand-ins for the phone, for the browser preview and for the screen tests.
import type { Cipher, DeviceServices, KeyValueStorage } from "@/lib/device/types";

const ALGORITHM = "AES-GCM";
const NONCE_BYTE_COUNT = 12;

type WebStorage = Pick<Storage, "getItem" | "setItem" | "removeItem">;

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

function importKey(key: string): Promise<CryptoKey> {
  return crypto.subtle.importKey("raw", decodeBase64(key), ALGORITHM, false, ["encrypt", "decrypt"]);
}

const webCryptoCipher: Cipher = {
  generateKey: async () => encodeBase64(crypto.getRandomValues(new Uint8Array(32))),
  async encrypt(plaintext, key) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const ciphertext = await crypto.subtle.encrypt(
      { name: ALGORITHM, iv },
      await importKey(key),
      new TextEncoder().encode(plaintext),
    );
    return encodeBase64(Uint8Array.from([...iv, ...new Uint8Array(ciphertext)]));
  },
  async decrypt(ciphertext, key) {
    const bytes = decodeBase64(ciphertext);
    const iv = bytes.slice(0, NONCE_BYTE_COUNT);
    const plaintext = await crypto.subtle.decrypt(
      { name: ALGORITHM, iv },
      await importKey(key),
      bytes.slice(NONCE_BYTE_COUNT),
    );
    return new TextDecoder().decode(new Uint8Array(plaintext));
  },
};

function createPrefixedStorage(webStorage: WebStorage, prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => webStorage.getItem(prefix + key),
    setItem: async (key, value) => webStorage.setItem(prefix + key, value),
    removeItem: async (key) => webStorage.removeItem(prefix + key),
  };
}

export function createFakeDeviceServices(webStorage: WebStorage, overrides: Partial<DeviceServices>): DeviceServices {
  return {
    keychain: createPrefixedStorage(webStorage, "keychain:"),
    storage: createPrefixedStorage(webStorage, "storage:"),
    cipher: webCryptoCipher,
    createId: () => crypto.randomUUID(),
    getLanguageCode: () => "en",
    addNetworkListener: () => () => undefined,
    shareTextFile: async () => undefined,
    deleteSharedFiles: () => undefined,
    copyText: async () => undefined,
    triggerHaptic: () => undefined,
    hideSplashScreen: () => undefined,
    ...overrides,
  };
}
