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
