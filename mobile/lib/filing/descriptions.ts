import type { TFunction } from "i18next";

import type { ContentField, FilingKey, Payment } from "@/lib/api/types";
import { listBusinessEntries } from "@/lib/business/businesses";
import { getBusinessName } from "@/lib/business/descriptions";
import { formatMoney, type Language } from "@/lib/i18n/format";
import { isMarried, type ReturnView } from "@/lib/returns/view";

/** Unique within a return. */
export function getFilingId({ form, businessId }: FilingKey): string {
  return businessId ?? form;
}

export function getFilingTitle({ form, businessId }: FilingKey, view: ReturnView, t: TFunction): string {
  const title = t(`filings.forms.${form}`);
  if (businessId) {
    const entry = listBusinessEntries(view.answers).find(({ id }) => id === businessId);
    return `${title} · ${getBusinessName(entry?.business ?? {}, t)}`;
  }
  if (form === "incomeTax" || !isMarried(view)) return title;
  return `${title} · ${view.answers[form.startsWith("spouse") ? "spouse" : "taxpayer"]?.firstName}`;
}

/** For the result of a return that is being filed, or of its tax notice. */
export function getFiledResultKind(resultCents: number): "refund" | "payment" | "none" {
  if (resultCents === 0) return "none";
  return resultCents < 0 ? "payment" : "refund";
}

export function describePaymentMethod(method: Payment["method"], t: TFunction): string {
  return t("billing.method", { ...method, context: method?.type });
}

export function describePaidAmount({ amountCents, method }: Payment, t: TFunction): string {
  return t("payment.paidText", { amountCents, method: describePaymentMethod(method, t) });
}

export function formatContentValue({ amountCents, option, text }: ContentField, language: Language): string {
  return typeof amountCents === "number" ? formatMoney(amountCents, language) : (option?.[language] ?? text);
}
