// Werbungskosten, §§ 9 and 9a EStG. Each item is rounded up to whole euros, as on the form.
import type { EstimateDetail, Person, WorkExpense } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { itemizeCommutes } from "./commute";
import { countMonthsFromYearStart, countMonthsWithinYear } from "./dates";
import { itemizeFurtherEducation } from "./education";
import { createDetail, itemizeAmount } from "./explanation";
import { ceilDivide, ceilPercentToEuro, ceilToEuro } from "./money";
import { itemizeBusinessTrips, itemizeDoubleHousehold, itemizeWorkMove } from "./travel";
import type { Details, YearParameters } from "./types";

/** Tagespauschale, § 4 (5) no. 6c EStG. */
export function calculateHomeOfficeAllowance(dayCount: number): number {
  return Math.min(dayCount, law.HOME_OFFICE_MAXIMUM_DAY_COUNT) * law.HOME_OFFICE_DAY_CENTS;
}

/** Returns null for an expense that is deductible at once. § 6 (2) EStG tests the full price, not the work share. */
function getUsefulLifeYearCount(expense: WorkExpense): number | null {
  const kind = expense.equipmentKind;
  if (!kind || kind === "computer" || (expense.amountCents ?? 0) <= law.LOW_VALUE_GROSS_LIMIT_CENTS) return null;
  return law.USEFUL_LIFE_YEAR_COUNTS[kind] ?? expense.usefulLifeYearCount ?? null;
}

/** § 7 (1) EStG: the months of year within the useful life, which starts with the month of purchase. */
function countDepreciationMonths(purchaseDate: string, lifeYearCount: number, year: number): number {
  return countMonthsWithinYear(countMonthsFromYearStart(purchaseDate, year), lifeYearCount * 12);
}

function itemizeWorkExpense(expense: WorkExpense, year: number): EstimateDetail {
  const priceCents = expense.amountCents ?? 0;
  const sharePercent = expense.workSharePercent ?? 100;
  const values = { label: expense.label ?? "", sharePercent };
  const yearCount = getUsefulLifeYearCount(expense);
  if (yearCount === null) {
    const key = sharePercent === 100 ? "workExpense" : "sharedWorkExpense";
    return createDetail(key, ceilPercentToEuro(priceCents, sharePercent), values);
  }
  const monthCount = countDepreciationMonths(expense.purchaseDate ?? `${year}-01-01`, yearCount, year);
  const amountCents = ceilDivide(priceCents * sharePercent * monthCount, 100 * 12 * yearCount);
  return createDetail("depreciation", ceilToEuro(amountCents), { ...values, monthCount, yearCount });
}

/** Returns the expenses that compete with the employee allowance, and those that are deducted on top of it. */
export function itemizeWorkExpenses(
  person: Person,
  parameters: YearParameters,
): { ordinaryDetails: Details; additionalDetails: Details } {
  const dayCount = person.homeOfficeDayCount ?? 0;
  const ordinaryDetails = [
    ...itemizeCommutes(person, parameters),
    ...itemizeAmount("homeOffice", calculateHomeOfficeAllowance(dayCount), { dayCount }),
    ...itemizeBusinessTrips(person, parameters),
    ...itemizeDoubleHousehold(person, parameters),
    ...itemizeWorkMove(person),
    ...itemizeFurtherEducation(person, parameters),
  ];
  const additionalDetails: Details = [];
  for (const expense of Object.values(person.workExpenses ?? {})) {
    const isAdditional = expense.category === "union" && parameters.isUnionFeeAdditional;
    (isAdditional ? additionalDetails : ordinaryDetails).push(itemizeWorkExpense(expense, parameters.year));
  }
  return { ordinaryDetails, additionalDetails };
}
