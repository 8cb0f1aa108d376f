import { File, Paths, type Directory } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deleteIfPresent } from "./nativeFiles";
import type { DownloadedFile, FileDownload } from "./types";

export async function downloadToDirectory(
  directory: Directory,
  { url, headers, fileName, mime, sizeBytes, signal, onProgress }: FileDownload,
): Promise<DownloadedFile | "noSpace"> {
  const file = new File(directory, fileName);
  deleteIfPresent(file);
  if (Paths.availableDiskSpace < sizeBytes) return "noSpace";
  directory.create({ intermediates: true, idempotent: true });
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    if (file.size !== sizeBytes) throw new Error(`size=${file.size} of the download is not sizeBytes=${sizeBytes}`);
  } catch (error) {
    // Android leaves the partial file behind.
    deleteIfPresent(file);
    throw error;
  }
  return { isPresent: () => file.exists, share: () => shareAsync(file.uri, { mimeType: mime }) };
}
