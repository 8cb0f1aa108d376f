export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** AES-GCM. Keys and ciphertexts are base64. */
export interface Cipher {
  generateKey: () => Promise<string>;
  encrypt: (plaintext: string, key: string) => Promise<string>;
  decrypt: (ciphertext: string, key: string) => Promise<string>;
}

/** Everything that the app needs from the phone. The entry point hands it to AppRoot. */
export interface DeviceServices {
  keychain: KeyValueStorage;
  storage: KeyValueStorage;
  cipher: Cipher;
  createId: () => string;
  getLanguageCode: () => string | null;
  /** Returns the function that removes the listener. */
  addNetworkListener: (listener: (isConnected: boolean) => void) => () => void;
  shareTextFile: (fileName: string, content: string) => Promise<void>;
  deleteSharedFiles: () => void;
  copyText: (text: string) => Promise<void>;
  triggerHaptic: (kind: "selection" | "success") => void;
  hideSplashScreen: () => void;
}
