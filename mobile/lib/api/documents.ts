import type { Client, UploadOptions } from "./client";
import type { DocumentDetails, Recognition, StoredDocument } from "./types";

type NewDocument = DocumentDetails & Pick<StoredDocument, "id" | "returnId"> & { requestId?: string | null };

export function fetchDocuments(client: Client, returnId: string): Promise<StoredDocument[]> {
  return client.get(`/returns/${returnId}/documents`);
}

export function uploadDocument(
  client: Client,
  { id, returnId, name, type, linkedAnswer, requestId }: NewDocument,
  file: Blob,
  options: UploadOptions,
): Promise<StoredDocument> {
  const form = new FormData();
  for (const [key, value] of Object.entries({ id, name, type, linkedAnswer })) form.append(key, value ?? "");
  if (requestId) form.append("requestId", requestId);
  form.append("file", file);
  return client.upload(`/returns/${returnId}/documents`, form, options);
}

export function updateDocument(client: Client, id: string, changes: Partial<DocumentDetails>): Promise<StoredDocument> {
  return client.patch(`/documents/${id}`, changes);
}

export function deleteDocument(client: Client, id: string): Promise<void> {
  return client.delete(`/documents/${id}`);
}

export function downloadDocument(client: Client, id: string): Promise<Uint8Array> {
  return client.download(`/documents/${id}`);
}

export function downloadThumbnail(client: Client, id: string): Promise<Uint8Array> {
  return client.download(`/documents/${id}/thumbnail`);
}

export function downloadPage(client: Client, id: string, pageNumber: number): Promise<Uint8Array> {
  return client.download(`/documents/${id}/pages/${pageNumber}`);
}

export function requestRecognition(client: Client, id: string): Promise<Recognition> {
  return client.post(`/documents/${id}/recognition`);
}

export function fetchRecognition(client: Client, id: string): Promise<Recognition> {
  return client.get(`/documents/${id}/recognition`);
}
