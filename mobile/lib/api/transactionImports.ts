import type { Client, UploadOptions } from "./client";
import type { ColumnSuggestion, ImportPreview, Schemas, TableDescription } from "./types";

// The largest import adds 50,000 rows.
const CONFIRMATION_TIMEOUT_MS = 90_000;

function getImportsUrl(returnId: string): string {
  return `/returns/${returnId}/transaction-imports`;
}

export function previewImport(
  client: Client,
  returnId: string,
  { file, name, mapping }: { file: Blob; name: string; mapping?: ColumnSuggestion },
  options: UploadOptions,
): Promise<ImportPreview> {
  const form = new FormData();
  form.append("name", name);
  if (mapping) form.append("mapping", JSON.stringify(mapping));
  form.append("file", file);
  return client.upload(getImportsUrl(returnId), form, options);
}

export function describeColumns(
  client: Client,
  returnId: string,
  file: Blob,
  options: UploadOptions,
): Promise<TableDescription> {
  const form = new FormData();
  form.append("file", file);
  return client.upload(`${getImportsUrl(returnId)}/columns`, form, options);
}

export function confirmImport(
  client: Client,
  returnId: string,
  id: string,
  request: Schemas["ConfirmImportRequest"],
): Promise<Schemas["ConfirmedImportResponse"]> {
  return client.post(`${getImportsUrl(returnId)}/${id}/confirm`, request, CONFIRMATION_TIMEOUT_MS);
}

export function fetchImports(client: Client, returnId: string): Promise<Schemas["ImportResponse"][]> {
  return client.get(getImportsUrl(returnId));
}

export function undoImport(client: Client, returnId: string, id: string): Promise<Schemas["UndoneImportResponse"]> {
  return client.delete(`${getImportsUrl(returnId)}/${id}`);
}
