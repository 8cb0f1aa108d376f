import type { Client } from "./client";
import type { Category, Schemas, TaxReturn, Transaction, TransactionFields, TransactionPage } from "./types";

export interface BusinessIds {
  returnId: string;
  businessId: string;
}

export interface TransactionFilter {
  search?: string;
  category?: Category | "unsorted";
  isCredit?: boolean;
  lacksReceipt?: boolean;
  counterpartyKey?: string;
}

function getBusinessUrl({ returnId, businessId }: BusinessIds): string {
  return `/returns/${returnId}/businesses/${businessId}`;
}

export function fetchTransactionPage(
  client: Client,
  ids: BusinessIds,
  query: TransactionFilter & { limit: number; cursor?: string },
): Promise<TransactionPage> {
  return client.get(`${getBusinessUrl(ids)}/transactions`, query);
}

export function fetchTransactionCounts(client: Client, returnId: string): Promise<Schemas["TransactionCounts"][]> {
  return client.get(`/returns/${returnId}/transaction-counts`);
}

export function downloadTransactionsCsv(client: Client, ids: BusinessIds): Promise<Uint8Array> {
  return client.download(`${getBusinessUrl(ids)}/transactions-csv`);
}

export function fetchTransaction(client: Client, returnId: string, id: string): Promise<Transaction> {
  return client.get(`/returns/${returnId}/transactions/${id}`);
}

export function createTransaction(
  client: Client,
  returnId: string,
  id: string,
  fields: TransactionFields,
): Promise<Schemas["SavedTransactionResponse"]> {
  return client.post(`/returns/${returnId}/transactions`, { id, ...fields });
}

export function updateTransaction(
  client: Client,
  returnId: string,
  id: string,
  fields: TransactionFields,
): Promise<Schemas["SavedTransactionResponse"]> {
  return client.put(`/returns/${returnId}/transactions/${id}`, fields);
}

export function deleteTransaction(client: Client, returnId: string, id: string): Promise<TaxReturn> {
  return client.delete(`/returns/${returnId}/transactions/${id}`);
}

export function fetchGroups(
  client: Client,
  ids: BusinessIds,
  limit: number,
): Promise<Schemas["CounterpartyPageResponse"]> {
  return client.get(`${getBusinessUrl(ids)}/counterparties`, { limit });
}

export function sortGroup(
  client: Client,
  ids: BusinessIds,
  request: Schemas["SortGroupRequest"],
): Promise<Schemas["SortingResponse"]> {
  return client.post(`${getBusinessUrl(ids)}/sort`, request);
}

export function confirmSuggestions(
  client: Client,
  ids: BusinessIds,
  groups: Schemas["GroupSelection"][],
): Promise<Schemas["SortingResponse"]> {
  return client.post(`${getBusinessUrl(ids)}/confirm-suggestions`, { groups });
}

export function unsortRows(client: Client, ids: BusinessIds, request: Schemas["UnsortRequest"]): Promise<TaxReturn> {
  return client.post(`${getBusinessUrl(ids)}/unsort`, request);
}
