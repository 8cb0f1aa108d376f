import type { DeviceServices, FileDirectory } from "@/lib/device/types";

export interface EncryptedFiles extends FileDirectory {
  /** Rejects all later writes, and resolves once the earlier ones are done. */
  close: () => Promise<void>;
  /** Removes the key and all files. */
  erase: () => Promise<void>;
}

/** The files of one scope, such as an account, under one key in the keychain. Writes run in call order. */
export function createEncryptedFiles(
  { keychain, cipher, openDirectory }: DeviceServices,
  scope: string,
): EncryptedFiles {
  const directory = openDirectory(`account-${scope}`);
  const keyName = `erstatto.files.${scope}.key`;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function writeEncrypted(name: string, bytes: Uint8Array): Promise<void> {
    let key = await keychain.getItem(keyName);
    if (!key) {
      key = await cipher.generateKey();
      await keychain.setItem(keyName, key);
    }
    await directory.writeFile(name, await cipher.encryptBytes(bytes, key));
  }

  return {
    deleteFile: directory.deleteFile,
    listNames: directory.listNames,
    async readFile(name) {
      const [key, ciphertext] = await Promise.all([keychain.getItem(keyName), directory.readFile(name)]);
      return key && ciphertext ? cipher.decryptBytes(ciphertext, key) : null;
    },
    async writeFile(name, bytes) {
      if (isClosed) throw new Error(`the files of scope=${scope} are closed`);
      const write = lastWrite.then(() => writeEncrypted(name, bytes));
      lastWrite = write.catch(() => undefined);
      await write;
    },
    async close() {
      isClosed = true;
      await lastWrite;
    },
    async erase() {
      await keychain.removeItem(keyName);
      await Promise.all((await directory.listNames()).map(directory.deleteFile));
    },
  };
}
