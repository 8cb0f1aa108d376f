import type { Client } from "./client";
import type { DataExport, DeletionSchedule, DeletionSummary, Schemas } from "./types";

/** The archive can be gigabytes, so the device downloads it, not the client. */
export const EXPORT_ARCHIVE_PATH = "/me/export/archive";

export function fetchExport(client: Client): Promise<DataExport> {
  return client.get("/me/export");
}

export function requestExport(client: Client): Promise<DataExport> {
  return client.post("/me/export");
}

export async function fetchDeletionSchedule(client: Client): Promise<DeletionSchedule | null> {
  return (await client.get<Schemas["DeletionResponse"]>("/me/deletion")).schedule;
}

export function fetchDeletionSummary(client: Client): Promise<DeletionSummary> {
  return client.get("/me/deletion/summary");
}

export function requestDeletion(client: Client, password: string): Promise<DeletionSchedule> {
  return client.post("/me/deletion", { password });
}

export function cancelDeletion(client: Client): Promise<void> {
  return client.delete("/me/deletion");
}

export function deleteTaxReturn(client: Client, id: string): Promise<void> {
  return client.delete(`/returns/${id}`);
}
