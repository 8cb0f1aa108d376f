// Reads a document's bytes from the phone until it is stored, and from the server afterwards.
import { fromByteArray } from "base64-js";

import { downloadDocument, downloadPage, downloadThumbnail } from "@/lib/api/documents";
import { getContentFileName, getThumbnailFileName, type CachedDocument } from "@/lib/store/documentStore";

import type { DocumentContext } from "./pushDocument";

export type DocumentReference = Pick<CachedDocument, "id" | "mime" | "uploadState">;

/** An image's URI holds its bytes, so that no image cache writes it to disk. */
export function createDataUri(bytes: Uint8Array, mime = "image/jpeg"): string {
  return `data:${mime};base64,${fromByteArray(bytes)}`;
}

export async function loadContent(
  { client, files }: DocumentContext,
  { id, uploadState }: DocumentReference,
): Promise<Uint8Array> {
  // The local file is deleted if the upload has just finished.
  const bytes = uploadState === "stored" ? null : await files.readFile(getContentFileName(id));
  return bytes ?? downloadDocument(client, id);
}

/** A downloaded thumbnail is kept for offline use. Resolves with null for a PDF that is not stored yet. */
export async function loadThumbnailUri(
  { client, files }: DocumentContext,
  { id, uploadState }: DocumentReference,
): Promise<string | null> {
  const cachedBytes = await files.readFile(getThumbnailFileName(id)).catch(() => null);
  if (cachedBytes) return createDataUri(cachedBytes);
  if (uploadState !== "stored") return null;
  const bytes = await downloadThumbnail(client, id);
  files.writeFile(getThumbnailFileName(id), bytes).catch(() => undefined);
  return createDataUri(bytes);
}

/** Resolves with null for a file that is not stored yet and that the phone cannot draw. */
export async function loadPageUri(
  context: DocumentContext,
  document: DocumentReference,
  pageNumber: number,
): Promise<string | null> {
  if (document.uploadState === "stored")
    return createDataUri(await downloadPage(context.client, document.id, pageNumber));
  const isDrawable = (await loadThumbnailUri(context, document)) !== null;
  return isDrawable ? createDataUri(await loadContent(context, document), document.mime) : null;
}
