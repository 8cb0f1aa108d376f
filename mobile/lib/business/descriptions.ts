// User-facing texts for the statements and the VAT status.
import type { TFunction } from "i18next";

import type { Business, IncomeSurplusStatement, VatSummary } from "@/lib/api/types";

export function getBusinessName(business: Business, t: TFunction): string {
  return business.label ?? t("business.unnamed");
}

export function getProfit({ profitCents }: IncomeSurplusStatement): { kind: "profit" | "loss"; amountCents: number } {
  return { kind: (profitCents ?? 0) < 0 ? "loss" : "profit", amountCents: Math.abs(profitCents ?? 0) };
}

export function describeProfit({ statement }: Business, t: TFunction): string {
  if (!statement) return t("business.statement.summary.none");
  const profit = getProfit(statement);
  return t(`business.statement.summary.${profit.kind}`, profit);
}

/** A negative amount of VAT is a refund. */
export function getVatResult(vatCents: number): { kind: "payment" | "refund"; amountCents: number } {
  return { kind: vatCents < 0 ? "refund" : "payment", amountCents: Math.abs(vatCents) };
}

export function hasVatToPay({ vatReturn }: VatSummary): boolean {
  return (vatReturn?.balanceCents ?? 0) > 0;
}

export function describeVatAmount(vatCents: number, t: TFunction): string {
  const result = getVatResult(vatCents);
  return t(`business.vat.result.${result.kind}`, result);
}

export function describeVatResult({ vatReturn, blockReason }: VatSummary, t: TFunction): string {
  if (blockReason) return t("business.vat.statuses.blocked");
  return vatReturn ? describeVatAmount(vatReturn.balanceCents ?? 0, t) : t("business.vat.hero.none");
}

/** The status that summary was derived for. Offline, the answer can be newer. */
export function getVatStatus({ reason, blockReason }: VatSummary): "blocked" | "smallBusiness" | "exempt" | "regular" {
  if (blockReason) return "blocked";
  if (reason === "exemptSalesOnly") return "exempt";
  return reason === "withinLimits" || reason === "firstYear" || reason === "aboveForecast"
    ? "smallBusiness"
    : "regular";
}
