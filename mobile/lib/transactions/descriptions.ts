import type { TFunction } from "i18next";

import { formatDate, type Language } from "@/lib/i18n/format";

export function formatDateRange(firstDate: string, lastDate: string, language: Language): string {
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const start =
    firstDate === lastDate ? "" : `${formatDate(firstDate, language, isSameYear ? "dayMonth" : "shortDate")} – `;
  return start + formatDate(lastDate, language, "shortDate");
}

export function getCounterpartyName({ counterparty }: { counterparty: string }, t: TFunction): string {
  return counterparty || t("transactions.unnamed");
}
