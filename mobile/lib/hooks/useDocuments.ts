import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useMemo } from "react";
import { useStore } from "zustand";

import { listDocuments, type CachedDocument, type DocumentState } from "@/lib/store/documentStore";
import { loadPageUri, loadThumbnailUri } from "@/lib/sync/documentContent";

import { useAccount } from "./useAccount";
import { useRequest, type Request } from "./useRequest";

export function useDocumentState<Selection>(selector: (state: DocumentState) => Selection): Selection {
  return useStore(useAccount().documents.store, selector);
}

/** Newest first, from the cache. */
export function useDocuments(returnId: string): CachedDocument[] {
  const documentsById = useDocumentState((state) => state.documentsById);
  return useMemo(() => listDocuments(documentsById, returnId), [documentsById, returnId]);
}

/** Reloads the return's documents whenever the screen is focused. */
export function useDocumentRefresh(returnId: string): Request<void> {
  const { documents } = useAccount();
  const isFocused = useIsFocused();
  return useRequest(
    useCallback(async () => {
      if (isFocused) await documents.refreshList(returnId);
    }, [documents, isFocused, returnId]),
  );
}

/** From 0 to 1 while the document is uploading, and otherwise null. */
export function useUploadFraction(id: string): number | null {
  return useStore(useAccount().documents.activityStore, ({ upload }) => (upload?.id === id ? upload.fraction : null));
}

/** Calls onConfirmed when the user comes back to this screen from a scan whose values were saved. */
export function useScanConfirmation(onConfirmed: () => void): void {
  const { activityStore } = useAccount().documents;
  const isFocused = useIsFocused();
  const handleConfirmation = useEffectEvent(onConfirmed);
  useEffect(() => {
    if (!isFocused || !activityStore.getState().isScanConfirmed) return;
    activityStore.setState({ isScanConfirmed: false });
    handleConfirmation();
  }, [activityStore, isFocused]);
}

export function useThumbnailUri({ id, mime, uploadState }: CachedDocument): string | null | undefined {
  const { documents } = useAccount();
  return useRequest(
    useCallback(() => loadThumbnailUri(documents, { id, mime, uploadState }), [documents, id, mime, uploadState]),
  ).result;
}

export function usePageUri({ id, mime, uploadState }: CachedDocument, pageNumber: number): Request<string | null> {
  const { documents } = useAccount();
  return useRequest(
    useCallback(
      () => loadPageUri(documents, { id, mime, uploadState }, pageNumber),
      [documents, id, mime, uploadState, pageNumber],
    ),
  );
}
