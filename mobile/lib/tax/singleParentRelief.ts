// Entlastungsbetrag für Alleinerziehende, § 24b EStG.
import * as law from "@/lib/generated/statutoryValues";

import type { ChildClaim } from "./children";
import { getMonth } from "./dates";
import { createDetail } from "./explanation";
import { ceilDivide, ceilToEuro } from "./money";
import type { Details, Household, PersonRole } from "./types";

/**
 * The months in which the child counts for the relief.
 * role is that of an individually assessed spouse. A child of both spouses counts for the taxpayer only.
 */
function listSingleParentMonths(household: Household, claim: ChildClaim, role: PersonRole | null): number[] {
  const { child } = claim;
  if (!household.isSingleParent || child.livesInHousehold === false) return [];
  if (role === "spouse" && child.parentage !== "spouse") return [];
  let endMonth = household.singleParentEndMonth ?? 12;
  if (household.maritalStatus === "married" && household.maritalStatusDate) {
    endMonth = Math.min(endMonth, getMonth(household.maritalStatusDate));
  }
  return claim.months.filter((month) => (household.singleParentStartMonth ?? 1) <= month && month <= endMonth);
}

/** One twelfth for each month with a child at home. */
export function itemizeSingleParentRelief(
  household: Household,
  claims: ChildClaim[],
  role: PersonRole | null,
): Details {
  if (!household.isSingleParent) return [];
  const childMonths = claims.flatMap((claim) => listSingleParentMonths(household, claim, role));
  const monthCount = new Set(childMonths).size;
  if (role && monthCount === 0) return [];
  const furtherCents = (childMonths.length - monthCount) * law.FURTHER_CHILD_RELIEF_CENTS;
  const amountCents = ceilToEuro(ceilDivide(monthCount * law.SINGLE_PARENT_RELIEF_CENTS + furtherCents, 12));
  return [createDetail("singleParentRelief", amountCents, { monthCount })];
}
