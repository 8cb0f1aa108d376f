import type { DeletionSchedule, DeletionSummary, KeptRecords } from "@/lib/api/types";
import type { TextContext } from "@/lib/hooks/useText";
import { formatDate, formatMoney } from "@/lib/i18n/format";
import { isErasureDue } from "@/lib/sync/deletions";

export function describePendingDeletion(
  schedule: DeletionSchedule,
  { t, language }: TextContext,
): { title: string; text: string } {
  if (isErasureDue(schedule)) {
    const date = formatDate(schedule.latestErasureAt, language);
    return { title: t("deletion.dueTitle"), text: t("deletion.dueText", { date }) };
  }
  const date = formatDate(schedule.erasureAt, language);
  return { title: t("deletion.pendingTitle", { date }), text: t("deletion.pendingText") };
}

export interface ErasedData {
  kind: "returns" | "documents" | "transactions" | "messages";
  title: string;
  description: string;
}

/** What the user has none of is left out. */
export function describeErasedData(summary: DeletionSummary, { t, language }: TextContext): ErasedData[] {
  const { taxYears, documentCount, transactionCount, messageCount } = summary;
  const counts = [
    ["returns", taxYears.length],
    ["documents", documentCount],
    ["transactions", transactionCount],
    ["messages", messageCount],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => ({
      kind,
      title: t(`deletion.erased.${kind}`, {
        count,
        number: count.toLocaleString(language),
        years: taxYears.join(", "),
      }),
      description: t(`deletion.erased.${kind}Hint`),
    }));
}

export function describeKeptRecords(
  { kind, taxYear, balanceCents, recordCount }: KeptRecords,
  { t, language }: TextContext,
): string {
  const cents = balanceCents ?? 0;
  const name = kind !== "balance" || cents > 0 ? kind : cents < 0 ? "credit" : "openPayment";
  return t(`deletion.kept.${name}`, {
    count: recordCount,
    year: taxYear,
    amount: formatMoney(Math.abs(cents), language),
  });
}
