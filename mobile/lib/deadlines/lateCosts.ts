// Verspätungszuschlag (§ 152 AO) and interest on arrears (§§ 233a, 238, 239 AO).
import dayjs from "dayjs";

import * as law from "@/lib/generated/statutoryValues";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import type { ReturnView } from "@/lib/returns/view";

import { ISO_DATE_PATTERN } from "./dates";

export const INTEREST_RATE_CHANGE_DATE = "2027-01-01";
const CREDITED_INCOME_TAX_KEYS = ["withheldWageTax", "withheldCapitalTax", "rounding"];

function floorTo(cents: number, stepCents: number): number {
  return Math.floor(cents / stepCents) * stepCents;
}

/**
 * The income tax less what was withheld and paid in advance, without Soli and church tax. Undefined without an
 * estimate, and for spouses who are assessed individually, each on an amount of their own.
 */
export function calculateUnpaidIncomeTax({ estimate, visibleAnswers }: ReturnView): number | undefined {
  if (!estimate || Object.keys(estimate.individualResultsCents ?? {}).length > 0) return undefined;
  const withheldCents = (estimate.lines.find(({ key }) => key === "withheld")?.details ?? [])
    .filter(({ key }) => CREDITED_INCOME_TAX_KEYS.includes(key))
    .reduce((sum, { amountCents }) => sum + amountCents, 0);
  const advanceCents = visibleAnswers.advanceTaxPayments?.incomeTaxCents ?? 0;
  return Math.max(0, estimate.incomeTaxCents - withheldCents - advanceCents);
}

/** The months of delay that have begun by filingDate. */
export function countLateMonths(dueDate: string, filingDate: string): number {
  if (filingDate <= dueDate) return 0;
  return dayjs(filingDate).diff(dayjs(dueDate).add(1, "day"), "month") + 1;
}

export function calculateSurcharge(unpaidCents: number, monthCount: number): number {
  const proportionalCents = (unpaidCents * law.LATE_SURCHARGE_BASIS_POINTS * monthCount) / 10_000;
  const totalCents = Math.max(proportionalCents, law.LATE_SURCHARGE_MONTH_MINIMUM_CENTS * monthCount);
  return Math.min(floorTo(totalCents, 100), law.LATE_SURCHARGE_MAXIMUM_CENTS);
}

export function getInterestStartDate(year: number): string {
  return dayjs(`${year + 1}-01-01`)
    .add(YEAR_TABLE[year].interestFreeMonthCount, "month")
    .format(ISO_DATE_PATTERN);
}

/** The full months from startDate, the first of a month, to the day before endDate. */
function countFullMonths(startDate: string, endDate: string): number {
  return Math.max(0, dayjs(endDate).diff(startDate, "month"));
}

function applyInterestRate(unpaidCents: number, basisPoints: number): number {
  return (floorTo(unpaidCents, law.INTEREST_BASE_STEP_CENTS) * basisPoints) / 10_000;
}

export function calculateMonthlyInterest(unpaidCents: number): number {
  return applyInterestRate(unpaidCents, law.INTEREST_BASIS_POINTS);
}

/** What a tax notice that takes effect at the end of noticeDate would charge. */
export function calculateInterest(unpaidCents: number, year: number, noticeDate: string): number {
  const startDate = getInterestStartDate(year);
  const monthCount = countFullMonths(startDate, dayjs(noticeDate).add(1, "day").format(ISO_DATE_PATTERN));
  const earlyMonthCount = Math.min(monthCount, countFullMonths(startDate, INTEREST_RATE_CHANGE_DATE));
  const basisPoints =
    earlyMonthCount * law.INTEREST_BASIS_POINTS_UNTIL_2026 + (monthCount - earlyMonthCount) * law.INTEREST_BASIS_POINTS;
  const interestCents = floorTo(applyInterestRate(unpaidCents, basisPoints), 100);
  return interestCents < law.INTEREST_MINIMUM_CENTS ? 0 : interestCents;
}
