// Sonderausgaben other than provision expenses, §§ 10, 10b and 10c EStG.
import * as law from "@/lib/generated/statutoryValues";

import { listBusinesses } from "./business";
import { listChildcareMonths, type ChildClaim } from "./children";
import { itemizeFirstEducation } from "./education";
import { adjustDetails, capDetails, createDetail, dropZeroDetails, sumDetails } from "./explanation";
import { calculatePercentUp, ceilDivide, ceilToEuro, floorDivide, floorToEuro, sumBy, sumCents } from "./money";
import {
  calculateChildCostShare,
  calculateCostShare,
  calculateShare,
  itemizeByPerson,
  listPersons,
  type TaxUnit,
} from "./taxUnit";
import type { Details } from "./types";
import { sumWithheldChurchTax } from "./withholding";

/**
 * Returns the church tax paid and refunded in the calendar year, § 10 (1) no. 4 EStG.
 * Church tax on flat-taxed capital income does not count.
 */
function calculateChurchTaxFlows(unit: TaxUnit, isCapitalInTariff: boolean): [number, number] {
  const persons = listPersons(unit);
  const paidCents = sumCents(
    sumWithheldChurchTax(persons),
    isCapitalInTariff ? sumBy(persons, (person) => person.capital?.withheldChurchTaxCents) : 0,
    calculateShare(unit, unit.advancePayments.churchTaxCents, unit.shares.advancePaymentPercent),
    sumBy(persons, (person) => person.churchTaxArrearsCents),
  );
  return [ceilToEuro(paidCents), floorToEuro(sumBy(persons, (person) => person.churchTaxRefundCents))];
}

function subtractOtherParent(totalCents: number, otherParentCents?: number | null): number {
  return Math.max(0, totalCents - (otherParentCents ?? 0));
}

/**
 * Childcare and school fees, § 10 (1) nos. 5 and 9 EStG.
 * Each cap applies per child, so two parents who can both deduct have half of it each (BMF, 14 March 2012).
 */
function itemizeChildCosts(claim: ChildClaim, unit: TaxUnit): Details {
  const { child, label } = claim;
  const { childcareFraction, childcareMaximumCents, year } = unit.parameters;
  const details: Details = [];
  if (child.childcareCents) {
    const [numerator, denominator] = childcareFraction;
    const paidCents = subtractOtherParent(child.childcareCents, child.otherParentChildcareCents);
    const parentCount = child.otherParentChildcareCents && child.parentsLiveTogether ? 2 : 1;
    const maximumCents = floorDivide(childcareMaximumCents, parentCount);
    const ownCents = ceilToEuro(ceilDivide(calculateChildCostShare(unit, claim, paidCents) * numerator, denominator));
    const cents = Math.min(ownCents, calculateChildCostShare(unit, claim, maximumCents));
    const values = { label, paidCents, fraction: `${numerator}/${denominator}`, maximumCents };
    if (child.livesInHousehold === false) {
      details.push(createDetail("childcareOutsideHousehold", 0, { label }));
    } else if (listChildcareMonths(claim, year).length > 0) {
      details.push(createDetail("childcare", cents, values));
    } else {
      details.push(createDetail("childcareAboveAge", 0, { label }));
    }
  }
  if (child.schoolFeeCents) {
    const paidCents = subtractOtherParent(child.schoolFeeCents, child.otherParentSchoolFeeCents);
    const maximumCents = floorDivide(law.SCHOOL_FEE_MAXIMUM_CENTS, child.otherParentSchoolFeeCents ? 2 : 1);
    const ownCents = calculatePercentUp(calculateChildCostShare(unit, claim, paidCents), law.SCHOOL_FEE_PERCENT);
    const cents = Math.min(ownCents, calculateChildCostShare(unit, claim, maximumCents));
    const values = { label, paidCents, maximumCents };
    details.push(createDetail("schoolFees", cents, values));
  }
  return details;
}

/** Returns the amount that earns the credit of § 34g EStG, and the amount above it that § 10b (2) deducts. */
export function splitPartyDonations(unit: TaxUnit): [number, number] {
  if (!unit.deductions.partyDonationCents) return [0, 0];
  const paidCents = calculateCostShare(unit, unit.deductions.partyDonationCents, unit.shares.donationPercent);
  const tierCents = unit.parameters.partyDonationTierCents * unit.incomes.length;
  return [Math.min(paidCents, tierCents), Math.min(Math.max(0, paidCents - tierCents), tierCents)];
}

function sumBusinessRevenue(unit: TaxUnit): number {
  return sumBy(unit.incomes, ({ person }) => sumBy(listBusinesses(person), (business) => business.revenueCents));
}

/** § 10b EStG. */
function itemizeDonations(unit: TaxUnit, totalIncomeCents: number): Details {
  if (!unit.deductions.donationCents && !unit.deductions.partyDonationCents) return [];
  const paidCents = calculateCostShare(unit, unit.deductions.donationCents, unit.shares.donationPercent);
  const maximumCents = Math.max(
    calculatePercentUp(Math.max(0, totalIncomeCents), law.DONATION_INCOME_PERCENT),
    ceilToEuro(floorDivide(sumBusinessRevenue(unit) * law.DONATION_REVENUE_BASIS_POINTS, 10_000)),
  );
  const details = capDetails([createDetail("donations", paidCents)], maximumCents, "donationCap");
  return dropZeroDetails([...details, createDetail("partyDonations", splitPartyDonations(unit)[1])]);
}

/** Also returns the church tax refund that exceeds the church tax paid, § 10 (4b) EStG. */
export function itemizeSpecialExpenses(
  unit: TaxUnit,
  totalIncomeCents: number,
  isCapitalInTariff: boolean,
): [Details, number] {
  const [paidCents, refundCents] = calculateChurchTaxFlows(unit, isCapitalInTariff);
  const churchDetails = [
    createDetail("churchTaxPaid", paidCents),
    createDetail("churchTaxRefund", -Math.min(refundCents, paidCents)),
  ];
  const details = dropZeroDetails(churchDetails).concat(
    ...unit.childClaims.map((claim) => itemizeChildCosts(claim, unit)),
    itemizeByPerson(unit, (income) => itemizeFirstEducation(income.person, unit.parameters)),
    itemizeDonations(unit, totalIncomeCents),
  );
  const allowanceCents = law.SPECIAL_EXPENSE_ALLOWANCE_CENTS * unit.incomes.length;
  const key = details.length > 0 ? "belowSpecialExpenseAllowance" : "specialExpenseAllowance";
  const deductibleCents = Math.max(sumDetails(details), allowanceCents);
  return [adjustDetails(details, deductibleCents, key, { allowanceCents }), Math.max(0, refundCents - paidCents)];
}
