import type { Client } from "./client";
import type { AdvisorCase, QueuePage, Schemas } from "./types";

export type QueueState = Exclude<Schemas["AdvisorReview"]["queueState"], "unassigned">;

export function fetchQueue(client: Client, state: QueueState, search: string, offset: number): Promise<QueuePage> {
  return client.get("/advisor/returns", { state, search, offset });
}

export function fetchCase(client: Client, id: string): Promise<AdvisorCase> {
  return client.get(`/advisor/returns/${id}`);
}

export function createNote(client: Client, id: string, body: Schemas["CreateNoteRequest"]): Promise<AdvisorCase> {
  return client.post(`/advisor/returns/${id}/notes`, body);
}

export function withdrawNote(client: Client, id: string, noteId: string): Promise<AdvisorCase> {
  return client.post(`/advisor/returns/${id}/notes/${noteId}/withdrawal`);
}

export function approveReturn(client: Client, id: string, filingHash: string): Promise<AdvisorCase> {
  return client.post(`/advisor/returns/${id}/approval`, { filingHash });
}

export function declineReturn(client: Client, id: string, reason: string): Promise<void> {
  return client.post(`/advisor/returns/${id}/decline`, { reason });
}

export function fileReturn(client: Client, id: string, filingHash: string): Promise<AdvisorCase> {
  return client.post(`/advisor/returns/${id}/filing`, { filingHash });
}

export function confirmNotice(client: Client, id: string, assessedRefundCents: number): Promise<AdvisorCase> {
  return client.post(`/advisor/returns/${id}/notice-confirmation`, { assessedRefundCents });
}
