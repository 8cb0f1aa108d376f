import type { BusinessIds } from "@/lib/api/transactions";
import type { CounterpartyGroup } from "@/lib/api/types";
import { getBusinessPath } from "@/lib/business/routes";

export const NEW_TRANSACTION_ID = "new";

export function getListPath({ returnId, businessId }: BusinessIds): string {
  return getBusinessPath(returnId, businessId, "transactions");
}

/** The list, narrowed to the payments to a counterparty or from it. */
export function getGroupPath(ids: BusinessIds, { counterpartyKey, isCredit }: CounterpartyGroup): string {
  return `${getListPath(ids)}?counterpartyKey=${counterpartyKey}&isCredit=${isCredit}`;
}

export function getTransactionPath(ids: BusinessIds, transactionId: string): string {
  return `${getListPath(ids)}/${transactionId}`;
}

export function getSortPath(ids: BusinessIds): string {
  return `${getListPath(ids)}/sort`;
}

export function getImportPath(ids: BusinessIds): string {
  return `${getListPath(ids)}/import`;
}
