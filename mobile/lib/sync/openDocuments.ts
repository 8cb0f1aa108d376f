import { fetchDocuments } from "@/lib/api/documents";
import type { DocumentDetails, TaxReturn } from "@/lib/api/types";
import {
  createActivityStore,
  getContentFileName,
  getThumbnailFileName,
  removeCachedDocument,
  storeDocumentList,
  updateCachedDocument,
  type DocumentStore,
} from "@/lib/store/documentStore";
import type { EncryptedFiles } from "@/lib/store/encryptedFiles";
import type { AppEnvironment } from "@/lib/store/environment";

import { recoverInterruptedPick } from "./addDocuments";
import { deleteLocalFiles, deleteUnusedFiles } from "./localFiles";
import { needsPush, pushDocument, type DocumentContext } from "./pushDocument";
import { startRetryQueue, type RetryQueue } from "./retryQueue";

/** Changes and deletions show at once and reach the server through the queue. */
export interface Documents extends DocumentContext {
  queue: RetryQueue;
  refreshList: (returnId: string) => Promise<void>;
  /** Each change to a document raises its return's updatedAt, so the list of an unchanged return is not requested. */
  refreshOutdatedList: (taxReturn: TaxReturn) => Promise<void>;
  changeDetails: (id: string, changes: Partial<DocumentDetails>) => void;
  retryUpload: (id: string) => void;
  deleteDocument: (id: string) => void;
  /** For a return that the server has deleted. Unsent documents go too. */
  removeReturn: (returnId: string) => void;
  close: () => Promise<void>;
}

/** Removes the files that a crash left without a document. Nothing may be added or uploaded meanwhile. */
async function deleteOrphanedFiles({ services, store, files }: DocumentContext): Promise<void> {
  services.deleteTemporaryFiles();
  const documents = Object.values(store.getState().documentsById).filter(({ isDeleted }) => !isDeleted);
  const usedNames = new Set([
    ...documents.map(({ id }) => getThumbnailFileName(id)),
    ...documents.filter(({ uploadState }) => uploadState !== "stored").map(({ id }) => getContentFileName(id)),
  ]);
  await deleteUnusedFiles(files, usedNames);
}

/** store must be hydrated. */
export async function openDocuments(
  { client, services, connectionStore }: AppEnvironment,
  store: DocumentStore,
  files: EncryptedFiles,
): Promise<Documents> {
  const context = { client, services, store, files, activityStore: createActivityStore() };
  // A failure of either must not keep the user out of the account.
  await recoverInterruptedPick(context).catch(() => undefined);
  await deleteOrphanedFiles(context).catch(() => undefined);
  const queue = startRetryQueue(
    store,
    ({ documentsById }) => Object.values(documentsById).filter(needsPush),
    (document, controller) => pushDocument(context, document, controller),
    connectionStore,
  );
  let isClosed = false;

  async function refreshList(returnId: string): Promise<void> {
    if (isClosed) return;
    const earlierById = store.getState().documentsById;
    const removedIds = storeDocumentList(store, returnId, await fetchDocuments(client, returnId), earlierById);
    for (const id of removedIds) deleteLocalFiles(files, id);
  }

  return {
    ...context,
    queue,
    refreshList,
    async refreshOutdatedList({ id, updatedAt }) {
      if (isClosed || store.getState().listUpdatedAtByReturnId[id] === updatedAt) return;
      await refreshList(id);
      store.setState((state) => ({ listUpdatedAtByReturnId: { ...state.listUpdatedAtByReturnId, [id]: updatedAt } }));
    },
    changeDetails(id, changes) {
      updateCachedDocument(store, id, ({ pendingChanges }) => ({
        ...changes,
        pendingChanges: { ...pendingChanges, ...changes },
      }));
    },
    retryUpload(id) {
      updateCachedDocument(store, id, ({ uploadState }) =>
        uploadState === "failed" ? { uploadState: "local", errorCode: undefined } : {},
      );
      queue.resume();
    },
    deleteDocument(id) {
      updateCachedDocument(store, id, () => ({ isDeleted: true }));
      queue.resetItem(id);
      deleteLocalFiles(files, id);
    },
    removeReturn(returnId) {
      for (const { id } of Object.values(store.getState().documentsById).filter((d) => d.returnId === returnId)) {
        removeCachedDocument(store, id);
        queue.resetItem(id);
        deleteLocalFiles(files, id);
      }
    },
    close() {
      isClosed = true;
      queue.stop();
      return files.close();
    },
  };
}
