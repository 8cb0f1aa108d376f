// Which months a child counts for, and what a parent gets for it (§§ 31 and 32 EStG).
import * as law from "@/lib/generated/statutoryValues";

import { compareDates, countMonthsFromYearStart, getMonth, getYear } from "./dates";
import { ceilDivide, ceilToEuro, floorDivide, floorToEuro, sumBy } from "./money";
import { listResidentMonths } from "./residence";
import type { Child, Household, PersonRole, YearParameters } from "./types";

/** A child in one return. halfCount is 1 for one parent's half of the child's amounts, and 2 for both halves. */
export interface ChildClaim {
  child: Child;
  label: string;
  birthDate: string;
  months: number[];
  adultMonthCount: number;
  halfCount: number;
  /** The halves of all adult months, added up. */
  adultHalfCount: number;
  annualAllowanceCents: number;
  allowanceCents: number;
  benefitCents: number;
}

/** The month of the tax year that holds the birthday of the given age. It can be below 1 or above 12. */
function getBirthdayMonth(birthDate: string, age: number, year: number): number {
  return countMonthsFromYearStart(birthDate, year) + 12 * age + 1;
}

/** A child born on the first of a month completes each year on the day before. */
function getLastYoungerMonth(birthDate: string, age: number, year: number): number {
  return getBirthdayMonth(birthDate, age, year) - (birthDate.endsWith("-01") ? 1 : 0);
}

/** Those of months in which the training, job search or disability makes the child count. */
function listStatusMonths(child: Child, birthDate: string, year: number, months: number[]): number[] {
  const status = child.adultStatus ?? "none";
  const lastAgeMonth = status === "disabled" ? 12 : getLastYoungerMonth(birthDate, law.CHILD_AGE_LIMITS[status], year);
  const lastMonth = Math.min(child.statusEndMonth ?? 12, lastAgeMonth);
  return months.filter((month) => (child.statusStartMonth ?? 1) <= month && month <= lastMonth);
}

/** Returns the halves of the Kinderfreibetrag, which the child benefit follows, and those of the care allowance. */
function countAllowanceHalves(child: Child, roles: PersonRole[], isMarried: boolean): [number, number] {
  const parentage = child.parentage ?? "both";
  if (isMarried && parentage === "both") return [roles.length, roles.length];
  if (isMarried && !roles.some((role) => role === parentage)) return [0, 0];
  if (child.otherParent === "absent") return [2, 2];
  return child.otherParent === "careAllowanceTransferred" ? [1, 2] : [1, 1];
}

/** § 32 (6) sentence 3 EStG: the other parent's half passes on from the month of their death. */
function sumMonthlyHalves(child: Child, halfCount: number, months: number[], year: number): number {
  const deathDate = child.otherParentDeathDate;
  const deathMonth = deathDate && getYear(deathDate) === year ? getMonth(deathDate) : 1;
  if (deathMonth === 1) return months.length * halfCount;
  return sumBy(months, (month) => (month >= deathMonth ? halfCount : 1));
}

/** Returns null for a child that does not count in this return. */
function createChildClaim(
  child: Child,
  household: Household,
  roles: PersonRole[],
  parameters: YearParameters,
): ChildClaim | null {
  const [halfCount, careHalfCount] = countAllowanceHalves(child, roles, household.maritalStatus === "married");
  const { birthDate } = child;
  const { year } = parameters;
  if (!birthDate || halfCount === 0) return null;
  const birthMonth = getBirthdayMonth(birthDate, 0, year);
  const lastMinorMonth = getLastYoungerMonth(birthDate, law.CHILD_AGE_LIMITS.none, year);
  const livingMonths = listResidentMonths(household).filter((month) => month >= birthMonth);
  const statusMonths = listStatusMonths(child, birthDate, year, livingMonths);
  const months = livingMonths.filter((month) => month <= lastMinorMonth || statusMonths.includes(month));
  if (months.length === 0) return null;
  const halfCents = parameters.childAllowanceCents + law.CHILD_CARE_AND_EDUCATION_ALLOWANCE_CENTS;
  const monthlyHalfCount = sumMonthlyHalves(child, halfCount, months, year);
  // § 32 (6) sentence 8 EStG transfers the care allowance alone only for a minor.
  const minorMonthCount = months.filter((month) => month <= lastMinorMonth).length;
  const transferredCents = minorMonthCount
    ? (careHalfCount - halfCount) * law.CHILD_CARE_AND_EDUCATION_ALLOWANCE_CENTS
    : 0;
  // § 33a (3) EStG drops only full months, so the month of the 18th birthday counts.
  const firstAdultMonth = getBirthdayMonth(birthDate, law.CHILD_AGE_LIMITS.none, year);
  const adultMonths = statusMonths.filter((month) => month >= firstAdultMonth);
  return {
    child,
    label: child.firstName ?? "",
    birthDate,
    months,
    adultMonthCount: adultMonths.length,
    halfCount,
    adultHalfCount: sumMonthlyHalves(child, halfCount, adultMonths, year),
    annualAllowanceCents: halfCount * halfCents + transferredCents,
    allowanceCents: ceilToEuro(ceilDivide(halfCents * monthlyHalfCount + transferredCents * minorMonthCount, 12)),
    benefitCents: floorToEuro(floorDivide(parameters.childBenefitMonthCents * monthlyHalfCount, 2)),
  };
}

/** The oldest child comes first. Of twins, the one with the larger claim does. */
export function listChildClaims(
  children: Child[],
  household: Household,
  roles: PersonRole[],
  parameters: YearParameters,
): ChildClaim[] {
  return children
    .map((child) => createChildClaim(child, household, roles, parameters))
    .filter((claim) => claim !== null)
    .sort(
      (first, second) =>
        compareDates(first.birthDate, second.birthDate) ||
        second.allowanceCents - first.allowanceCents ||
        first.benefitCents - second.benefitCents,
    );
}

/** § 10 (1) no. 5 EStG: one of the child's months lies before the age of 14, or the child has a disability. */
export function hasChildcareMonth({ child, birthDate, months }: ChildClaim, year: number): boolean {
  return !!child.disabilityDegree || months[0] <= getLastYoungerMonth(birthDate, law.CHILDCARE_AGE_LIMIT, year);
}
