import type { Client } from "./client";
import type { Schemas, TaxReturn } from "./types";

export function submitTaxReturn(
  client: Client,
  taxReturnId: string,
  body: Schemas["SubmitRequest"],
): Promise<TaxReturn> {
  return client.post(`/returns/${taxReturnId}/submit`, body);
}

export function checkFiling(client: Client, taxReturnId: string): Promise<TaxReturn> {
  return client.post(`/returns/${taxReturnId}/filing-checks`);
}

export function fetchFilings(client: Client, taxReturnId: string): Promise<Schemas["FilingPreviewList"]> {
  return client.get(`/returns/${taxReturnId}/filings`);
}

export function downloadReturnPdf(client: Client, taxReturnId: string): Promise<Uint8Array> {
  return client.download(`/returns/${taxReturnId}/pdf`);
}

export function searchTaxOffices(client: Client, search: string): Promise<Schemas["OfficeList"]> {
  return client.get("/tax-offices", { search });
}
