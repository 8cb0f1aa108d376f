// The categories and VAT treatments of a transaction, and their labels.
import type { TFunction } from "i18next";

import type { Category, CounterpartyGroup, Schemas, Sorting, VatTreatment } from "@/lib/api/types";
import type { BusinessEntry } from "@/lib/business/businesses";
import { CATEGORIES } from "@/lib/generated/bookkeeping";
import type { ReturnView } from "@/lib/returns/view";

export type CategoryKind = (typeof CATEGORIES)[Category]["kind"];

export const FULL_SHARE_PERCENT = 100;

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
export function listVatTreatments(category: Category, chargesVat: boolean): VatTreatment[] {
  const { kind, vatTreatments } = CATEGORIES[category];
  const isRateHidden = kind === "revenue" && !chargesVat;
  return vatTreatments.filter((treatment) => !isRateHidden || (treatment !== "standard" && treatment !== "reduced"));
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
function listSortingDetails(sorting: Sorting, t: TFunction): string[] {
  const { category, vatTreatment, businessSharePercent: percent = FULL_SHARE_PERCENT } = sorting;
  return [
    ...(CATEGORIES[category].vatTreatments.length > 1 ? [t(`transactions.vatSummaries.${vatTreatment}`)] : []),
    ...(percent < FULL_SHARE_PERCENT ? [t("transactions.shareSummary", { percent })] : []),
  ];
}

export function describeSorting(sorting: Sorting, t: TFunction): string {
  return [getCategoryLabel(sorting.category, t), ...listSortingDetails(sorting, t)].join(" · ");
}

export function selectGroup({ counterpartyKey, isCredit }: CounterpartyGroup): Schemas["GroupSelection"] {
  return { counterpartyKey, isCredit };
}

export function getGroupId({ counterpartyKey, isCredit }: CounterpartyGroup): string {
  return `${counterpartyKey}-${isCredit}`;
}
