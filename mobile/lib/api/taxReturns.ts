import type { Client } from "./client";
import type { AccessLogEntry, Schemas, TaxReturn, TimelineEvent } from "./types";

export function fetchTaxReturns(client: Client): Promise<TaxReturn[]> {
  return client.get("/returns");
}

export function fetchTaxReturn(client: Client, id: string): Promise<TaxReturn> {
  return client.get(`/returns/${id}`);
}

export function createTaxReturn(client: Client, body: Schemas["CreateReturnRequest"]): Promise<TaxReturn> {
  return client.post("/returns", body);
}

export function saveAnswers(client: Client, id: string, body: Schemas["SaveAnswersRequest"]): Promise<TaxReturn> {
  return client.put(`/returns/${id}/answers`, body);
}

export function confirmReview(client: Client, id: string): Promise<TaxReturn> {
  return client.post(`/returns/${id}/review`);
}

export function fetchTimeline(client: Client, id: string): Promise<TimelineEvent[]> {
  return client.get(`/returns/${id}/timeline`);
}

export function fetchAccessLog(client: Client, id: string): Promise<AccessLogEntry[]> {
  return client.get(`/returns/${id}/access-log`);
}

export function answerNote(client: Client, id: string, noteId: string, isAccepted: boolean): Promise<TaxReturn> {
  return client.put(`/returns/${id}/notes/${noteId}/answer`, { isAccepted });
}
