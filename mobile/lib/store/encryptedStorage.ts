import type { DeviceServices, KeyValueStorage } from "@/lib/device/types";

export interface EncryptedStorage extends KeyValueStorage {
  /** Ignores all later writes, and resolves once the earlier ones are done. */
  close: () => Promise<void>;
}

/**
 * Device storage in which each item has its own key in the keychain.
 * Operations run in call order, so a slow write never overwrites a later one.
 */
export function createEncryptedStorage(
  { keychain, storage, cipher }: DeviceServices,
  onWriteResult: (isSaved: boolean) => void,
): EncryptedStorage {
  let queue: Promise<unknown> = Promise.resolve();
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

  return {
    getItem: (name) => enqueueOperation(() => readItem(name)),
    removeItem: (name) => enqueueOperation(() => deleteItem(name)),
    async setItem(name, value) {
      if (isClosed) return;
      await enqueueOperation(() => writeItem(name, value)).then(
        () => onWriteResult(true),
        () => onWriteResult(false),
      );
    },
    async close() {
      isClosed = true;
      await queue;
    },
  };
}
