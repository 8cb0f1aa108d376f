// User-facing texts for the advisor's console.
import type { TFunction } from "i18next";

import { formatMoney, type Language } from "@/lib/i18n/format";
import { getAssessedResult, getHeadline } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";

/** For the start of a sentence, because the fallback is capitalised. */
export function getClientName({ answers }: ReturnView, t: TFunction): string {
  return answers.taxpayer?.firstName ?? t("case.client");
}

export interface ResultDescription {
  label: string;
  amountText: string;
  isPayment: boolean;
}

/** The assessed result, or else the estimate. */
export function describeResult(view: ReturnView, language: Language, t: TFunction): ResultDescription | null {
  const assessed = getAssessedResult(view.serverCopy);
  const result = assessed ?? (view.estimate && getHeadline(view.estimate));
  if (!result) return null;
  return {
    label: t(`home.${assessed ? "assessedHero" : "hero"}.${result.kind}`, { year: view.year }),
    amountText: formatMoney(result.amountCents, language),
    isPayment: result.kind === "payment",
  };
}
