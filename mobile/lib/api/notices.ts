import type { Client } from "./client";
import type { Letter, LetterDefaults, LetterRequest, Schemas, TaxNotice, TaxReturn } from "./types";

export function saveNotice(client: Client, returnId: string, body: Schemas["AssessmentRequest"]): Promise<TaxReturn> {
  return client.put(`/returns/${returnId}/assessment`, body);
}

export function fetchLetterDefaults(
  client: Client,
  returnId: string,
  role: TaxNotice["role"],
): Promise<LetterDefaults> {
  return client.get(`/returns/${returnId}/letter-defaults`, { role });
}

export function previewLetter(client: Client, returnId: string, body: LetterRequest): Promise<Letter> {
  return client.post(`/returns/${returnId}/letter-preview`, body);
}

export function downloadLetter(client: Client, returnId: string, body: LetterRequest): Promise<Uint8Array> {
  return client.download(`/returns/${returnId}/letter-pdf`, body);
}
