import type { Client } from "./client";
import type { Schemas, TaxReturn } from "./types";

export function createPayment(
  client: Client,
  taxReturnId: string,
  body: Schemas["CreatePaymentRequest"],
): Promise<TaxReturn> {
  return client.post(`/returns/${taxReturnId}/payments`, body);
}
