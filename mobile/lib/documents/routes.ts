import type { StoredDocument } from "@/lib/api/types";

type DocumentIds = Pick<StoredDocument, "id" | "returnId">;

export function getDocumentsPath(returnId: string): string {
  return `/returns/${returnId}/documents`;
}

export function getDocumentPath({ id, returnId }: DocumentIds): string {
  return `${getDocumentsPath(returnId)}/${id}`;
}

export function getViewerPath(document: DocumentIds): string {
  return `${getDocumentPath(document)}/pages`;
}

/** The scan fills the employment that the document is linked to. */
export function getScanPath(document: DocumentIds): string {
  return `${getDocumentPath(document)}/scan`;
}
