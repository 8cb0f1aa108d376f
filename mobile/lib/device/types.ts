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
  encryptBytes: (plaintext: Uint8Array, key: string) => Promise<Uint8Array>;
  decryptBytes: (ciphertext: Uint8Array, key: string) => Promise<Uint8Array>;
}

/** Files that survive a restart, in one flat directory. */
export interface FileDirectory {
  /** Resolves with null for a missing file. */
  readFile: (name: string) => Promise<Uint8Array | null>;
  writeFile: (name: string, bytes: Uint8Array) => Promise<void>;
  /** A missing file is no error. */
  deleteFile: (name: string) => Promise<void>;
  listNames: () => Promise<string[]>;
}

export type FileSource = "camera" | "library" | "files";

/** The picker's unencrypted copy of a file. */
export interface PickedFile {
  /** Null for a photo, whose file name means nothing to the user. */
  name: string | null;
  /** As the picker reports it, which need not match the content. */
  mime: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Returns the image upright and no larger than maxSidePixels. Rejects if it cannot be decoded. */
  encodeJpeg: (maxSidePixels: number) => Promise<Uint8Array>;
  deleteCopy: () => void;
}

export interface FilePicker {
  /** Resolves with no files if the user cancels. */
  pickFiles: (source: FileSource, allowsMultiple: boolean) => Promise<PickedFile[] | "cameraDenied">;
  /** Any file, since the server decides by content. Resolves with null if the user cancels. */
  pickBankFile: () => Promise<PickedFile | null>;
  /** Android can end the app while the camera is open. This returns, once, what was picked then. */
  takeInterruptedPick: () => Promise<PickedFile[]>;
}

/** A value for FormData.append, valid until release is called. */
export interface FormFile {
  value: Blob;
  release: () => void;
}

/** An all-day event. */
export interface CalendarEvent {
  title: string;
  notes: string;
  /** YYYY-MM-DD. */
  date: string;
}

export interface DeviceCalendar {
  /** Asks the user if the system still allows it. */
  requestAccess: () => Promise<boolean>;
  /** False without access. */
  hasEvent: (id: string) => Promise<boolean>;
  /** Resolves with the id, or null if no calendar is writable. An event of the same title and date is reused. */
  addEvent: (event: CalendarEvent) => Promise<string | null>;
  deleteEvent: (id: string) => Promise<void>;
}

export interface Reminder {
  timeMs: number;
  title: string;
  body: string;
  /** What a tap opens, as the parameters of a link. */
  link: { account: string; path: string };
}

/** Local notifications. */
export interface DeviceReminders {
  hasAccess: () => Promise<boolean>;
  /** Asks the user if the system still allows it. Android lists the reminders under channelName. */
  requestAccess: (channelName: string) => Promise<boolean>;
  /** Cancels what is scheduled, and schedules reminders. Calls run in order. */
  replaceAll: (reminders: Reminder[]) => Promise<void>;
  /** Also reports, once, the tap that started the app. Returns the function that removes the listener. */
  addTapListener: (listener: (link: Record<string, unknown>) => void) => () => void;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mime: string;
  /** A file of another size counts as a failed download. */
  sizeBytes: number;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface DownloadedFile {
  /** The system can clear the cache that holds it. */
  isPresent: () => boolean;
  share: () => Promise<void>;
}

/** Everything that the app needs from the phone. The entry point hands it to AppRoot. */
export interface DeviceServices {
  keychain: KeyValueStorage;
  storage: KeyValueStorage;
  cipher: Cipher;
  picker: FilePicker;
  calendar: DeviceCalendar;
  reminders: DeviceReminders;
  /** Returns the function that undoes it. */
  hideFromAppSwitcher: () => () => void;
  openDirectory: (name: string) => FileDirectory;
  createFormFile: (bytes: Uint8Array, mime: string) => FormFile;
  /** Deletes the unencrypted copies that a crash during a pick or an upload left behind. */
  deleteTemporaryFiles: () => void;
  openSystemSettings: () => Promise<void>;
  createId: () => string;
  /** The model, such as "Pixel 9". The name that the owner gave the phone is not read. */
  getDeviceName: () => string | null;
  /** The preferred language comes first. */
  getLanguageCodes: () => (string | null)[];
  /** Returns the function that removes the listener. */
  addNetworkListener: (listener: (isConnected: boolean) => void) => () => void;
  shareTextFile: (fileName: string, content: string) => Promise<void>;
  shareFile: (fileName: string, bytes: Uint8Array, mime: string) => Promise<void>;
  /** Writes the response straight to one of the shared files, so that it can be larger than the memory. */
  downloadForSharing: (download: FileDownload) => Promise<DownloadedFile | "noSpace">;
  deleteSharedFiles: () => void;
  copyText: (text: string) => Promise<void>;
  triggerHaptic: (kind: "selection" | "success") => void;
  hideSplashScreen: () => void;
}
