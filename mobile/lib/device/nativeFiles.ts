import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { FileDirectory, FormFile } from "./types";

const UPLOAD_DIRECTORY_NAME = "uploads";
// The others are where the Expo modules of those names put their output.
const TEMPORARY_DIRECTORY_NAMES = [UPLOAD_DIRECTORY_NAME, "DocumentPicker", "ImageManipulator", "ImagePicker"];

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function writeFile(directory: Directory, name: string, content: string | Uint8Array): File {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export function openDirectory(directoryName: string): FileDirectory {
  const directory = new Directory(Paths.document, directoryName);
  return {
    async readFile(name) {
      const file = new File(directory, name);
      return file.exists ? file.bytes() : null;
    },
    writeFile: async (name, bytes) => void writeFile(directory, name, bytes),
    deleteFile: async (name) => deleteIfPresent(new File(directory, name)),
    listNames: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
  };
}

/** React Native sends a file only from disk, and takes {uri, name, type} where the web takes a Blob. */
export function createFormFile(bytes: Uint8Array, mime: string): FormFile {
  const file = writeFile(new Directory(Paths.cache, UPLOAD_DIRECTORY_NAME), randomUUID(), bytes);
  return {
    value: { uri: file.uri, name: file.name, type: mime } as unknown as Blob,
    release: () => deleteIfPresent(file),
  };
}

export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}
