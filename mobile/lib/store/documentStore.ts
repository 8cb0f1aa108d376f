// The documents of one account. Those with unsent changes are the upload queue.
import { createStore, type Mutate, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";

import type { DocumentDetails, StoredDocument } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/device/types";

import { createPersistOptions } from "./persistOptions";

export interface CachedDocument extends Omit<StoredDocument, "mime" | "uploadState" | "requestId"> {
  /** The advisor's request that the upload completes. */
  requestId?: string | null;
  /** Until the document is stored, this is only what the picker reported. */
  mime: string;
  /** "uploading" is in DocumentActivity, so that a restart finds the document local. */
  uploadState: "local" | "stored" | "failed";
  /** Why the upload failed. */
  errorCode?: string;
  /** Already applied to the fields above. */
  pendingChanges?: Partial<DocumentDetails>;
  /** Hidden, and kept until the server has confirmed the deletion. */
  isDeleted?: boolean;
}

/** What the files of one pick become. name is for those that have none of their own. */
export interface DocumentDraft extends DocumentDetails {
  returnId: string;
  requestId?: string;
}

export interface DocumentState {
  documentsById: Record<string, CachedDocument>;
  /** The returns whose list has been loaded at least once. */
  loadedReturnIds: string[];
  /** The return's updatedAt that its list is at least as new as. */
  listUpdatedAtByReturnId: Partial<Record<string, string>>;
  /** Set while a picker is open. */
  pendingDraft: DocumentDraft | null;
}

/** What is not kept across a restart. */
export interface DocumentActivity {
  upload: { id: string; fraction: number } | null;
  /** Set when scanned values are saved as answers, until the screen beneath the scan has reacted. */
  isScanConfirmed: boolean;
}

export type DocumentStore = Mutate<StoreApi<DocumentState>, [["zustand/persist", unknown]]>;

export function getDocumentStorageName(userId: string): string {
  return `erstatto.documents.${userId}`;
}

export function getContentFileName(id: string): string {
  return `${id}.content`;
}

export function getThumbnailFileName(id: string): string {
  return `${id}.thumbnail`;
}

export function createDocumentStore(userId: string, storage: KeyValueStorage): DocumentStore {
  return createStore<DocumentState>()(
    persist(
      (): DocumentState => ({
        documentsById: {},
        loadedReturnIds: [],
        listUpdatedAtByReturnId: {},
        pendingDraft: null,
      }),
      createPersistOptions(storage, getDocumentStorageName(userId), 1),
    ),
  );
}

export function createActivityStore(): StoreApi<DocumentActivity> {
  return createStore<DocumentActivity>(() => ({ upload: null, isScanConfirmed: false }));
}

export function hasUnsentChanges({ uploadState, pendingChanges, isDeleted }: CachedDocument): boolean {
  return uploadState !== "stored" || !!pendingChanges || !!isDeleted;
}

/** Newest first, without the deleted ones. */
export function listDocuments(documentsById: DocumentState["documentsById"], returnId: string): CachedDocument[] {
  return Object.values(documentsById)
    .filter((document) => document.returnId === returnId && !document.isDeleted)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function findDocument(store: DocumentStore, id: string): CachedDocument | undefined {
  return store.getState().documentsById[id];
}

export function insertDocument(store: DocumentStore, document: CachedDocument): void {
  store.setState(({ documentsById }) => ({ documentsById: { ...documentsById, [document.id]: document } }));
}

/** Does nothing if the document is not in the store. */
export function updateCachedDocument(
  store: DocumentStore,
  id: string,
  getChanges: (cached: CachedDocument) => Partial<CachedDocument>,
): void {
  const cached = findDocument(store, id);
  if (cached) insertDocument(store, { ...cached, ...getChanges(cached) });
}

/** Keeps the changes that the server has not received yet. */
export function mergeStoredCopy({ pendingChanges, isDeleted }: CachedDocument, stored: StoredDocument): CachedDocument {
  return { ...stored, ...pendingChanges, pendingChanges, isDeleted };
}

export function removeCachedDocument(store: DocumentStore, id: string): void {
  store.setState(({ documentsById: { [id]: _removed, ...documentsById } }) => ({ documentsById }));
}

/**
 * Replaces a return's stored documents with the server's list, and returns the ids that this removed.
 * earlierById is documentsById from when the list was requested. What has changed since then is newer than the list.
 */
export function storeDocumentList(
  store: DocumentStore,
  returnId: string,
  storedDocuments: StoredDocument[],
  earlierById: DocumentState["documentsById"],
): string[] {
  const { documentsById: currentById, loadedReturnIds } = store.getState();
  const isReplaceable = (id: string): boolean =>
    currentById[id] === earlierById[id] && !(id in currentById && hasUnsentChanges(currentById[id]));

  const documentsById = { ...currentById };
  const replaceableIds = listDocuments(currentById, returnId)
    .map(({ id }) => id)
    .filter(isReplaceable);
  for (const id of replaceableIds) delete documentsById[id];
  for (const document of storedDocuments) {
    const cached: CachedDocument | undefined = currentById[document.id];
    if (isReplaceable(document.id)) documentsById[document.id] = document;
    // The upload succeeded, but its response was lost or the app ended before recording it.
    else if (cached && cached.uploadState !== "stored") documentsById[document.id] = mergeStoredCopy(cached, document);
  }
  store.setState({ documentsById, loadedReturnIds: [...new Set([...loadedReturnIds, returnId])] });
  return replaceableIds.filter((id) => !(id in documentsById));
}
