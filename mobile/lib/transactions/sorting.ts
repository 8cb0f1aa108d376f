// The categories and VAT treatments of a transaction, and their labels.
import type { TFunction } from "i18next";

import type { Category, CounterpartyGroup, Schemas, Sorting, VatTreatment } from "@/lib/api/types";
import type { BusinessEntry } from "@/lib/business/businesses";
import { CATEGORIES } from "@/lib/generated/bookkeeping";
import type { ReturnView } from "@/lib/returns/view";

export type CategoryKind = (typeof CATEGORIES)[Category]["kind"];
type VatSelection = Pick<Sorting, "category" | "vatTreatment">;

export const FULL_SHARE_PERCENT = 100;

const TAX_OFFICE_PATTERN = /finanzamt|finanzkasse|steuerkasse|landeshauptkasse/i;

// These come first, so that most choices need no scrolling. The others follow in the order of the tax form.
const COMMON_CATEGORIES: Category[] = [
  "software",
  "phone",
  "supplies",
  "lowValueAssets",
  "transport",
  "meals",
  "goods",
  "feesAndInsurance",
];

export function listCategories(kind: CategoryKind): Category[] {
  const categories = new Set([...COMMON_CATEGORIES, ...(Object.keys(CATEGORIES) as Category[])]);
  return [...categories].filter((category) => CATEGORIES[category].kind === kind);
}

export function isBusinessCategory(category: Category): boolean {
  return CATEGORIES[category].kind !== "neither";
}

/** Money received in an expense category lowers the expense, and the other way round. */
export function isRefund(category: Category, isCredit: boolean): boolean {
  return CATEGORIES[category].kind === (isCredit ? "expense" : "revenue");
}

export function isOwnerChargingVat(view: ReturnView, { role }: BusinessEntry): boolean {
  return view.visibleAnswers[role]?.vat?.status === "regular";
}

/** The usual one comes first. An owner who charges no VAT has none on their own invoices. */
function listVatTreatments(category: Category, chargesVat: boolean): VatTreatment[] {
  const { kind, vatTreatments } = CATEGORIES[category];
  const isRateHidden = kind === "revenue" && !chargesVat;
  return vatTreatments.filter((treatment) => !isRateHidden || (treatment !== "standard" && treatment !== "reduced"));
}

function isAbroad(treatment: VatTreatment): boolean {
  return treatment === "euBusiness" || treatment === "nonEuBusiness";
}

/** An owner who charges no VAT deducts gross amounts, so a rate matters only for the net price of equipment. */
function isVatRateNeeded(category: Category, chargesVat: boolean): boolean {
  return chargesVat || category === "lowValueAssets" || category === "assetPurchase";
}

/** Where no rate is needed, one option stands for all domestic treatments. */
export function listVatOptions({ category, vatTreatment }: VatSelection, chargesVat: boolean): VatTreatment[] {
  const treatments = listVatTreatments(category, chargesVat);
  if (isVatRateNeeded(category, chargesVat)) return treatments;
  return [isAbroad(vatTreatment) ? treatments[0] : vatTreatment, ...treatments.filter(isAbroad)];
}

/** The last segment of the translation keys for a treatment. */
export function getVatTextKey({ category, vatTreatment }: VatSelection, chargesVat: boolean): string {
  return isVatRateNeeded(category, chargesVat) || isAbroad(vatTreatment) ? vatTreatment : "domestic";
}

/** One tax office collects taxes of several categories, so its payments are easily sorted wrong as a group. */
export function isTaxOffice({ counterparty }: CounterpartyGroup): boolean {
  return TAX_OFFICE_PATTERN.test(counterparty);
}

/** Revenue is never partly private, and neither is VAT paid to the tax office. */
export function hasBusinessShare(category: Category): boolean {
  return CATEGORIES[category].kind === "expense" && category !== "vatPayment";
}

export function createSorting(category: Category, chargesVat: boolean): Sorting {
  const [vatTreatment] = listVatTreatments(category, chargesVat);
  return { category, vatTreatment, businessSharePercent: FULL_SHARE_PERCENT };
}

export function getCategoryLabel(category: Category, t: TFunction): string {
  return t(`business.categories.${category}.label`);
}

/** The VAT, where the category has a choice, and the share, unless it is the whole. */
function listSortingDetails(sorting: Sorting, chargesVat: boolean, t: TFunction): string[] {
  const { vatTreatment, businessSharePercent: percent = FULL_SHARE_PERCENT } = sorting;
  const hasVatDetail =
    listVatOptions(sorting, chargesVat).length > 1 && getVatTextKey(sorting, chargesVat) !== "domestic";
  return [
    ...(hasVatDetail ? [t(`transactions.vatSummaries.${vatTreatment}`)] : []),
    ...(percent < FULL_SHARE_PERCENT ? [t("transactions.shareSummary", { percent })] : []),
  ];
}

export function describeSorting(sorting: Sorting, chargesVat: boolean, t: TFunction): string {
  return [getCategoryLabel(sorting.category, t), ...listSortingDetails(sorting, chargesVat, t)].join(" · ");
}

export function selectGroup({ counterpartyKey, isCredit }: CounterpartyGroup): Schemas["GroupSelection"] {
  return { counterpartyKey, isCredit };
}

export function getGroupId({ counterpartyKey, isCredit }: CounterpartyGroup): string {
  return `${counterpartyKey}-${isCredit}`;
}
