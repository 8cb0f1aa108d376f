import type { Client } from "./client";
import type { Schemas } from "./types";

export function fetchStatements(client: Client, returnId: string): Promise<Schemas["StatementsResponse"]> {
  return client.get(`/returns/${returnId}/statements`);
}

export function downloadStatementPdf(client: Client, returnId: string, businessId: string): Promise<Uint8Array> {
  return client.download(`/returns/${returnId}/businesses/${businessId}/statement-pdf`);
}
