// Bank files and transactions for the screen tests and the end-to-end tests.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { BusinessIds } from "@/lib/api/transactions";
import type { CounterpartyGroup, Sorting, Transaction } from "@/lib/api/types";

import type { SampleFile } from "./documents";
import { TRADER } from "./households";
import type { TestFiler } from "./testServer";

export function getBankExport(name: string): SampleFile {
  return { name, mimeType: "text/csv", buffer: readFileSync(join(__dirname, "../bank-exports", name)) };
}

export function createCsvFile(lines: string[], name = "Umsätze.csv"): SampleFile {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

/** Each row is date;name;purpose;amount. */
export function createBankFile(rows: string[], name?: string): SampleFile {
  return createCsvFile(["Buchung;Auftraggeber/Empfänger;Buchungstext;Betrag", ...rows], name);
}

export async function createTraderReturn(filer: TestFiler, year = 2026): Promise<BusinessIds> {
  return { returnId: (await filer.createReturn(TRADER, year)).id, businessId: "taxpayer-item1" };
}

export async function importBankFile(filer: TestFiler, ids: BusinessIds, file: SampleFile): Promise<void> {
  const url = `/returns/${ids.returnId}/transaction-imports`;
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(file.buffer)]), file.name);
  const { id } = (await filer.http.post(url, form)).data;
  await filer.http.post(`${url}/${id}/confirm`, { businessId: ids.businessId });
}

export async function sortCounterparties(
  filer: TestFiler,
  { returnId, businessId }: BusinessIds,
  sortingsByName: Record<string, Sorting>,
): Promise<void> {
  const url = `/returns/${returnId}/businesses/${businessId}`;
  const groups: CounterpartyGroup[] = (await filer.http.get(`${url}/counterparties`)).data.groups;
  for (const { counterparty, counterpartyKey, isCredit } of groups) {
    const sorting = sortingsByName[counterparty];
    if (sorting) await filer.http.post(`${url}/sort`, { group: { counterpartyKey, isCredit }, sorting });
  }
}

export async function listTransactions(filer: TestFiler, ids: BusinessIds): Promise<Transaction[]> {
  return (await filer.http.get(`/returns/${ids.returnId}/businesses/${ids.businessId}/transactions`)).data.items;
}
