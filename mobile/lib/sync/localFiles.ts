// The content and the thumbnail that a document or an attachment has on the device.
import type { FileDirectory, PickedFile } from "@/lib/device/types";
import { prepareFile } from "@/lib/documents/prepareFile";
import { getContentFileName, getThumbnailFileName } from "@/lib/store/documentStore";

/** Returns the type and size of what was written, or the error code of a refused file. */
export async function savePickedFile(
  files: FileDirectory,
  id: string,
  file: PickedFile,
): Promise<{ mime: string; sizeBytes: number } | string> {
  const prepared = await prepareFile(file);
  if (typeof prepared === "string") return prepared;
  await files.writeFile(getContentFileName(id), prepared.bytes);
  if (prepared.thumbnail) await files.writeFile(getThumbnailFileName(id), prepared.thumbnail);
  return { mime: prepared.mime, sizeBytes: prepared.bytes.length };
}

/** A file that cannot be deleted is left to deleteUnusedFiles at the next start. */
export function deleteLocalFiles(files: FileDirectory, id: string): void {
  void Promise.allSettled([getContentFileName(id), getThumbnailFileName(id)].map(files.deleteFile));
}

export async function deleteUnusedFiles(files: FileDirectory, usedNames: Set<string>): Promise<void> {
  await Promise.all((await files.listNames()).filter((name) => !usedNames.has(name)).map(files.deleteFile));
}
