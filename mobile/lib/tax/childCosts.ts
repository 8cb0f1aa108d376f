// Childcare and school fees, § 10 (1) nos. 5 and 9 EStG.
// Each cap applies per child, so two parents who can both deduct have half of it each (BMF, 14 March 2012).
import * as law from "@/lib/generated/statutoryValues";

import { hasChildcareMonth, type ChildClaim } from "./children";
import { createDetail } from "./explanation";
import { ceilDivide, ceilPercentToEuro, ceilToEuro, floorDivide } from "./money";
import { calculateChildCostShare, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";

function subtractOtherParentPayment(totalCents: number, otherParentCents?: number | null): number {
  return Math.max(0, totalCents - (otherParentCents ?? 0));
}

function itemizeChildcare(claim: ChildClaim, unit: TaxUnit): Details {
  const { child, label } = claim;
  if (!child.childcareCents) return [];
  const { childcareFraction, childcareMaximumCents, year } = unit.parameters;
  if (child.livesInHousehold === false) return [createDetail("childcareOutsideHousehold", 0, { label })];
  if (!hasChildcareMonth(claim, year)) return [createDetail("childcareAboveAge", 0, { label })];
  const [numerator, denominator] = childcareFraction;
  const paidCents = subtractOtherParentPayment(child.childcareCents, child.otherParentChildcareCents);
  const parentCount = child.otherParentChildcareCents && child.parentsLiveTogether ? 2 : 1;
  const maximumCents = floorDivide(childcareMaximumCents, parentCount);
  const ownCents = ceilToEuro(ceilDivide(calculateChildCostShare(unit, claim, paidCents) * numerator, denominator));
  const deductibleCents = Math.min(ownCents, calculateChildCostShare(unit, claim, maximumCents));
  const values = { label, paidCents, fraction: `${numerator}/${denominator}`, maximumCents };
  return [createDetail("childcare", deductibleCents, values)];
}

function itemizeSchoolFees(claim: ChildClaim, unit: TaxUnit): Details {
  const { child, label } = claim;
  if (!child.schoolFeeCents) return [];
  const paidCents = subtractOtherParentPayment(child.schoolFeeCents, child.otherParentSchoolFeeCents);
  const maximumCents = floorDivide(law.SCHOOL_FEE_MAXIMUM_CENTS, child.otherParentSchoolFeeCents ? 2 : 1);
  const ownCents = ceilPercentToEuro(calculateChildCostShare(unit, claim, paidCents), law.SCHOOL_FEE_PERCENT);
  const deductibleCents = Math.min(ownCents, calculateChildCostShare(unit, claim, maximumCents));
  return [createDetail("schoolFees", deductibleCents, { label, paidCents, maximumCents })];
}

export function itemizeChildCosts(claim: ChildClaim, unit: TaxUnit): Details {
  return itemizeChildcare(claim, unit).concat(itemizeSchoolFees(claim, unit));
}
