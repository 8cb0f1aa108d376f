import type { Client } from "./client";
import type { Schemas, SupportCase } from "./types";

export function fetchOpenCases(client: Client): Promise<Schemas["OpenCaseList"]> {
  return client.get("/support/open-cases");
}

export function fetchAdvisors(client: Client): Promise<Schemas["AdvisorSummary"][]> {
  return client.get("/support/advisors");
}

export function fetchSupportCase(client: Client, id: string): Promise<SupportCase> {
  return client.get(`/support/returns/${id}`);
}

export function refundPayment(client: Client, id: string, body: Schemas["RefundRequest"]): Promise<SupportCase> {
  return client.post(`/support/returns/${id}/refunds`, body);
}

export function reassignReturn(client: Client, id: string, body: Schemas["ReassignRequest"]): Promise<SupportCase> {
  return client.put(`/support/returns/${id}/advisor`, body);
}

export function resolveFiling(client: Client, id: string, body: Schemas["ResolveFilingRequest"]): Promise<SupportCase> {
  return client.post(`/support/returns/${id}/filing-outcome`, body);
}

export function allowCorrection(client: Client, id: string, body: Schemas["CorrectionRequest"]): Promise<SupportCase> {
  return client.post(`/support/returns/${id}/correction-permission`, body);
}

export function recordTransfer(client: Client, refundId: string, body: Schemas["TransferRequest"]): Promise<void> {
  return client.post(`/support/refused-refunds/${refundId}/transfer`, body);
}
