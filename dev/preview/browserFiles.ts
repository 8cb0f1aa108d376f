// The browser's stand-ins for the phone's pickers, file system and share sheet.
import type { DownloadedFile, FileDirectory, FileDownload, FilePicker, PickedFile } from "@/lib/device/types";

const JPEG_QUALITY = 0.8;

async function readBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function encodeJpeg(file: File, maxSidePixels: number): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  const context = canvas.getContext("2d")!;
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return readBytes(await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }));
}

function createPickedFile(file: File, hasName: boolean): PickedFile {
  return {
    name: hasName ? file.name : null,
    mime: file.type,
    sizeBytes: file.size,
    readBytes: () => readBytes(file),
    encodeJpeg: (maxSidePixels) => encodeJpeg(file, maxSidePixels),
    deleteCopy: () => undefined,
  };
}

async function openFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  return Array.from(input.files ?? []);
}

/** The camera is a file dialog too. To deny access to it, set isCameraDenied in localStorage. */
export const browserPicker: FilePicker = {
  async pickFiles(source, allowsMultiple) {
    if (source === "camera" && localStorage.getItem("isCameraDenied")) return "cameraDenied";
    const accept = source === "files" ? "application/pdf,image/*" : "image/*";
    const files = await openFileDialog(accept, allowsMultiple && source !== "camera");
    return files.map((file) => createPickedFile(file, source === "files"));
  },
  async pickBankFile() {
    const [file] = await openFileDialog("", false);
    return file ? createPickedFile(file, true) : null;
  },
  takeInterruptedPick: async () => [],
};

/** Cache Storage holds more than localStorage, and survives a reload too. */
export function openBrowserDirectory(directoryName: string): FileDirectory {
  const openCache = (): Promise<Cache> => caches.open(directoryName);
  return {
    async readFile(name) {
      const response = await (await openCache()).match(`/${name}`);
      return response ? readBytes(await response.blob()) : null;
    },
    writeFile: async (name, bytes) => (await openCache()).put(`/${name}`, new Response(new Uint8Array(bytes))),
    deleteFile: async (name) => void (await (await openCache()).delete(`/${name}`)),
    listNames: async () => (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  };
}

export function downloadFile(fileName: string, content: BlobPart, type: string): void {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

export async function downloadForSharing({
  url,
  headers,
  fileName,
  mime,
  signal,
}: FileDownload): Promise<DownloadedFile> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`the download failed with status=${response.status}`);
  const blob = await response.blob();
  return { isPresent: () => true, share: async () => downloadFile(fileName, blob, mime) };
}
