import type { StoreApi } from "zustand";

import type { Client } from "@/lib/api/client";
import { deleteDocument, fetchDocuments, updateDocument, uploadDocument } from "@/lib/api/documents";
import { ApiError, getErrorCode } from "@/lib/api/errors";
import type { DeviceServices, FileDirectory } from "@/lib/device/types";
import {
  getContentFileName,
  mergeStoredCopy,
  removeCachedDocument,
  updateCachedDocument,
  type CachedDocument,
  type DocumentActivity,
  type DocumentStore,
} from "@/lib/store/documentStore";

export interface DocumentContext {
  client: Client;
  services: DeviceServices;
  store: DocumentStore;
  activityStore: StoreApi<DocumentActivity>;
  files: FileDirectory;
}

// Session expired, request timeout and rate limit: the content is not the cause.
const TEMPORARY_STATUS_CODES = [401, 408, 429];

/** Returns the error code of a permanent failure, which must not be retried automatically. */
export function getRefusalCode(error: unknown): string | undefined {
  if (!(error instanceof ApiError) || !error.statusCode) return undefined;
  if (error.statusCode >= 500 || TEMPORARY_STATUS_CODES.includes(error.statusCode)) return undefined;
  if (error.statusCode === 413) return "fileTooLarge";
  return error.code === "serverError" ? "uploadRefused" : error.code;
}

async function pushFile(
  context: DocumentContext,
  document: CachedDocument,
  controller: AbortController,
): Promise<void> {
  const { client, services, store, activityStore, files } = context;
  const { id } = document;
  const markFailed = (errorCode: string): void =>
    updateCachedDocument(store, id, ({ uploadState }) =>
      uploadState === "local" ? { uploadState: "failed", errorCode } : {},
    );
  const onProgress = (fraction: number): void => activityStore.setState({ upload: { id, fraction } });

  const bytes = await files.readFile(getContentFileName(id)).catch(() => null);
  if (!bytes) return markFailed("fileUnreadable");
  const formFile = services.createFormFile(bytes, document.mime);
  try {
    onProgress(0);
    const stored = await uploadDocument(client, document, formFile.value, { controller, onProgress });
    updateCachedDocument(store, id, (cached) => mergeStoredCopy(cached, stored));
    await files.deleteFile(getContentFileName(id));
  } catch (error) {
    const refusalCode = getRefusalCode(error);
    if (!refusalCode) throw error;
    markFailed(refusalCode);
  } finally {
    activityStore.setState({ upload: null });
    formFile.release();
  }
}

async function pushChanges({ client, store }: DocumentContext, document: CachedDocument): Promise<void> {
  const stored = await updateDocument(client, document.id, document.pendingChanges ?? {});
  // Changes that were made during the request stay pending.
  updateCachedDocument(store, document.id, ({ pendingChanges }) =>
    pendingChanges === document.pendingChanges ? { ...stored, pendingChanges: undefined } : {},
  );
}

export function needsPush({ uploadState, pendingChanges, isDeleted }: CachedDocument): boolean {
  return !!isDeleted || uploadState === "local" || (uploadState === "stored" && !!pendingChanges);
}

/** Sends the document's next unsent change. It throws if that has to wait for a later attempt. */
export async function pushDocument(
  context: DocumentContext,
  document: CachedDocument,
  controller: AbortController,
): Promise<void> {
  if (!document.isDeleted && document.uploadState === "local") return pushFile(context, document, controller);
  try {
    if (!document.isDeleted) return await pushChanges(context, document);
    // Also for a local document: its upload may have succeeded with the response lost.
    await deleteDocument(context.client, document.id);
  } catch (error) {
    if (getErrorCode(error) !== "notFound") throw error;
    // A proxy can answer 404 too, so only the list proves that the document is deleted.
    if ((await fetchDocuments(context.client, document.returnId)).some(({ id }) => id === document.id)) throw error;
  }
  removeCachedDocument(context.store, document.id);
}
