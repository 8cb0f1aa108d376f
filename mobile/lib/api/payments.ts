import type { Client } from "./client";
import type { Invoice, Schemas, TaxReturn } from "./types";

export function createPayment(
  client: Client,
  taxReturnId: string,
  body: Schemas["CreatePaymentRequest"],
): Promise<TaxReturn> {
  return client.post(`/returns/${taxReturnId}/payments`, body);
}

export function fetchInvoices(client: Client, taxReturnId: string): Promise<Invoice[]> {
  return client.get(`/returns/${taxReturnId}/invoices`);
}

export function downloadInvoice(client: Client, taxReturnId: string, invoiceId: number): Promise<Uint8Array> {
  return client.download(`/returns/${taxReturnId}/invoices/${invoiceId}`);
}
