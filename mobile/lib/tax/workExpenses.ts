// Werbungskosten, §§ 9 and 9a EStG. Each item is rounded up to whole euros, as on the form.
import type { EstimateDetail, Person, WorkExpense } from "@/lib/api/types";
import { LOW_VALUE_ASSET_LIMIT_CENTS, USEFUL_LIFE_YEAR_COUNTS } from "@/lib/generated/yearTable";

import { itemizeCommutes } from "./commute";
import { createDetail, dropZeroDetails } from "./explanation";
import { ceilDivide, ceilToEuro } from "./money";
import type { YearParameters } from "./types";

/** Tagespauschale, § 4 (5) no. 6c EStG. */
export function calculateHomeOfficeAllowance(dayCount: number, parameters: YearParameters): number {
  return Math.min(dayCount * parameters.homeOfficeDayRateCents, parameters.homeOfficeMaximumCents);
}

/** Returns null for an expense that is deductible at once. § 6 (2) EStG tests the full price, not the work share. */
function getUsefulLifeYearCount(expense: WorkExpense): number | null {
  const kind = expense.equipmentKind;
  if (!kind || kind === "computer" || (expense.amountCents ?? 0) <= LOW_VALUE_ASSET_LIMIT_CENTS) return null;
  return USEFUL_LIFE_YEAR_COUNTS[kind] ?? expense.usefulLifeYearCount ?? null;
}

/** § 7 (1) EStG: the months of year within the useful life, which starts with the month of purchase. */
function countDepreciationMonths(purchaseDate: string, lifeYearCount: number, year: number): number {
  const [purchaseYear, purchaseMonth] = purchaseDate.split("-").map(Number);
  const startIndex = (purchaseYear - year) * 12 + purchaseMonth - 1;
  return Math.max(0, Math.min(12, startIndex + lifeYearCount * 12) - Math.max(0, startIndex));
}

function itemizeWorkExpense(expense: WorkExpense, year: number): EstimateDetail {
  const priceCents = expense.amountCents ?? 0;
  const sharePercent = expense.workSharePercent ?? 100;
  const values = { label: expense.label ?? "", sharePercent };
  const yearCount = getUsefulLifeYearCount(expense);
  if (yearCount === null) {
    const key = sharePercent === 100 ? "workExpense" : "sharedWorkExpense";
    return createDetail(key, ceilToEuro(ceilDivide(priceCents * sharePercent, 100)), values);
  }
  const monthCount = countDepreciationMonths(expense.purchaseDate ?? `${year}-01-01`, yearCount, year);
  const amountCents = ceilDivide(priceCents * sharePercent * monthCount, 100 * 12 * yearCount);
  return createDetail("depreciation", ceilToEuro(amountCents), { ...values, monthCount, yearCount });
}

/** Returns the expenses that compete with the employee allowance, and those that are deducted on top of it. */
export function itemizeWorkExpenses(
  person: Person,
  parameters: YearParameters,
): { ordinaryDetails: EstimateDetail[]; additionalDetails: EstimateDetail[] } {
  const dayCount = person.homeOfficeDayCount ?? 0;
  const homeOfficeCents = calculateHomeOfficeAllowance(dayCount, parameters);
  const homeOffice = createDetail("homeOffice", homeOfficeCents, { dayCount });
  const ordinaryDetails = [...itemizeCommutes(person, parameters), ...dropZeroDetails([homeOffice])];
  const additionalDetails: EstimateDetail[] = [];
  for (const expense of Object.values(person.workExpenses ?? {})) {
    const detail = itemizeWorkExpense(expense, parameters.year);
    if (expense.category === "union" && parameters.isUnionFeeAdditional) additionalDetails.push(detail);
    else ordinaryDetails.push(detail);
  }
  return { ordinaryDetails, additionalDetails };
}
