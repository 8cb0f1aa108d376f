import type { PickedFile } from "@/lib/device/types";

import { MAX_FILE_BYTES } from "./limits";

// An A4 page at about 250 dpi, which is enough to read its small print.
const PHOTO_SIDE_PIXELS = 3000;
const THUMBNAIL_SIDE_PIXELS = 240;

export interface PreparedFile {
  bytes: Uint8Array;
  mime: string;
  /** Null unless the phone can decode the file as an image. */
  thumbnail: Uint8Array | null;
}

/**
 * Photos become JPEG, because the server does not read HEIC. A PNG that fits stays as it is: JPEG would turn its
 * transparent background black. An image that cannot be decoded stays too, so that the server names the cause.
 */
export async function prepareFile(file: PickedFile): Promise<PreparedFile | "fileEmpty" | "fileTooLarge"> {
  if (file.sizeBytes === 0) return "fileEmpty";
  const isTooLarge = file.sizeBytes > MAX_FILE_BYTES;
  const isImage = file.mime.startsWith("image/");
  const thumbnail = isImage ? await file.encodeJpeg(THUMBNAIL_SIDE_PIXELS).catch(() => null) : null;
  if (thumbnail && (file.mime !== "image/png" || isTooLarge)) {
    return { bytes: await file.encodeJpeg(PHOTO_SIDE_PIXELS), mime: "image/jpeg", thumbnail };
  }
  return isTooLarge ? "fileTooLarge" : { bytes: await file.readBytes(), mime: file.mime, thumbnail };
}
