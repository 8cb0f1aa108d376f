import type { DeviceServices, KeyValueStorage } from "@/lib/device/types";

const WRITE_RETRY_DELAY_MS = 5_000;

export interface EncryptedStorage extends KeyValueStorage {
  /** Ignores all later writes, and resolves once the earlier ones are done. Failed ones get a last attempt. */
  close: () => Promise<void>;
}

/**
 * Device storage in which each item has its own key in the keychain.
 * Operations run in call order, so a slow write never overwrites a later one. A failed write is retried.
 */
export function createEncryptedStorage(
  { keychain, storage, cipher }: DeviceServices,
  onWriteResult: (name: string, isSaved: boolean) => void,
): EncryptedStorage {
  let queue: Promise<unknown> = Promise.resolve();
  const latestValuesByName = new Map<string, string>();
  const retryTimersByName = new Map<string, ReturnType<typeof setTimeout>>();
  let isClosed = false;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation);
    queue = result.catch(() => undefined);
    return result;
  }

  async function readItem(name: string): Promise<string | null> {
    const [key, ciphertext] = await Promise.all([keychain.getItem(`${name}.key`), storage.getItem(name)]);
    // A backup restored on another phone has the ciphertext but not the key.
    return key && ciphertext ? cipher.decrypt(ciphertext, key) : null;
  }

  async function writeItem(name: string, value: string): Promise<void> {
    let key = await keychain.getItem(`${name}.key`);
    if (!key) {
      key = await cipher.generateKey();
      await storage.removeItem(name);
      await keychain.setItem(`${name}.key`, key);
    }
    await storage.setItem(name, await cipher.encrypt(value, key));
  }

  async function deleteItem(name: string): Promise<void> {
    await storage.removeItem(name);
    await keychain.removeItem(`${name}.key`);
  }

  async function saveLatestValue(name: string, value: string | undefined): Promise<void> {
    // A later write is in the queue, or the item is removed.
    if (value === undefined || value !== latestValuesByName.get(name)) return;
    const isSaved = await writeItem(name, value).then(
      () => true,
      () => false,
    );
    clearTimeout(retryTimersByName.get(name));
    retryTimersByName.delete(name);
    if (!isSaved && !isClosed)
      retryTimersByName.set(
        name,
        setTimeout(() => enqueueWrite(name), WRITE_RETRY_DELAY_MS),
      );
    onWriteResult(name, isSaved);
  }

  function enqueueWrite(name: string): Promise<void> {
    const value = latestValuesByName.get(name);
    return enqueueOperation(() => saveLatestValue(name, value));
  }

  return {
    getItem: (name) => enqueueOperation(() => readItem(name)),
    removeItem(name) {
      latestValuesByName.delete(name);
      return enqueueOperation(() => deleteItem(name));
    },
    async setItem(name, value) {
      if (isClosed) return;
      latestValuesByName.set(name, value);
      await enqueueWrite(name);
    },
    async close() {
      isClosed = true;
      for (const [name, timer] of retryTimersByName) {
        clearTimeout(timer);
        void enqueueWrite(name);
      }
      retryTimersByName.clear();
      await queue;
    },
  };
}
