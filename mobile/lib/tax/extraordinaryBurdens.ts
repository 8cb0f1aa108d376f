// Außergewöhnliche Belastungen, §§ 33, 33a and 33b EStG.
import type { EstimateDetail, Person, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import type { ChildClaim } from "./children";
import {
  adjustDetails,
  createDetail,
  dropZeroDetails,
  itemizeAmount,
  subtractFromDetails,
  sumDetails,
} from "./explanation";
import { itemizeMaintenance } from "./maintenance";
import { ceilDivide, ceilToEuro, floorDivide, floorToEuro, sumBy, sumCents } from "./money";
import { calculateCostShare, calculateShare, itemizeByPerson, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";

/** Zumutbare Belastung, § 33 (3) EStG. Each rate applies only to its own band (BFH VI R 75/14). */
function calculateReasonableBurden(totalIncomeCents: number, childCount: number, hasSplitting: boolean): number {
  let group = hasSplitting ? "splitting" : "basic";
  if (childCount > 0) group = childCount > 2 ? "manyChildren" : "children";
  const [lowerCents, upperCents] = law.REASONABLE_BURDEN_BOUNDS_CENTS;
  const incomeCents = Math.max(0, totalIncomeCents);
  const bandsCents = [
    Math.min(incomeCents, lowerCents),
    Math.max(0, Math.min(incomeCents, upperCents) - lowerCents),
    Math.max(0, incomeCents - upperCents),
  ];
  const percents = law.REASONABLE_BURDEN_PERCENTS[group];
  return floorToEuro(floorDivide(sumCents(...bandsCents.map((cents, index) => cents * percents[index])), 100));
}

/** § 33b (3) EStG. */
function getDisabilityAllowance(degree: number, isHelpless: boolean): number {
  return isHelpless
    ? law.HELPLESS_ALLOWANCE_CENTS
    : (law.DISABILITY_ALLOWANCES_CENTS[floorDivide(degree, 10) * 10] ?? 0);
}

/** § 33 (2a) EStG. */
function getDisabilityTravelAllowance(degree: number, marks: string[]): number {
  if (marks.includes("severeWalking") || marks.includes("helpless")) return law.SEVERE_DISABILITY_TRAVEL_CENTS;
  return degree >= (marks.includes("walking") ? 70 : 80) ? law.DISABILITY_TRAVEL_CENTS : 0;
}

function itemizeDisabilityTravel(unit: TaxUnit): Details {
  let cents = sumBy(unit.incomes, ({ person }) =>
    getDisabilityTravelAllowance(person.disabilityDegree ?? 0, person.disabilityMarks ?? []),
  );
  for (const { child, halfCount } of unit.childClaims) {
    const marks = child.isHelpless ? ["helpless"] : [];
    cents += floorDivide(getDisabilityTravelAllowance(child.disabilityDegree ?? 0, marks) * halfCount, 2);
  }
  return itemizeAmount("disabilityTravel", cents);
}

/** Returns the unit's part of the costs and of their refunds. */
function calculateMedicalCosts(unit: TaxUnit): [number, number] {
  const percent = unit.shares.medicalPercent;
  const paidCents = calculateCostShare(unit, unit.deductions.medicalCents, percent);
  return [paidCents, floorToEuro(calculateShare(unit, unit.deductions.medicalRefundCents, percent))];
}

/** § 33 EStG. */
function itemizeGeneralBurdens(unit: TaxUnit, totalIncomeCents: number): Details {
  const [paidCents, refundCents] = calculateMedicalCosts(unit);
  const details = [
    ...subtractFromDetails(itemizeAmount("medical", paidCents), refundCents, "medicalRefund"),
    ...itemizeDisabilityTravel(unit),
  ];
  if (details.length === 0) return [];
  const burdenCents = calculateReasonableBurden(totalIncomeCents, unit.childClaims.length, unit.hasSplitting);
  return adjustDetails(details, Math.max(0, sumDetails(details) - burdenCents), "reasonableBurden", { burdenCents });
}

function itemizeDisability(person: Person): Details {
  const cents = getDisabilityAllowance(person.disabilityDegree ?? 0, !!person.disabilityMarks?.includes("helpless"));
  return itemizeAmount("disabilityAllowance", cents);
}

/** The education allowance of § 33a (2) EStG and the child's disability allowance, half per parent. */
function itemizeChildBurdens({ child, label, adultMonthCount, halfCount, adultHalfCount }: ChildClaim): Details {
  const monthCount = child.adultStatus === "trainingAway" ? adultMonthCount : 0;
  const educationCents = monthCount ? floorDivide(law.EDUCATION_ALLOWANCE_CENTS * adultHalfCount, 24) : 0;
  const disabilityCents = floorDivide(
    getDisabilityAllowance(child.disabilityDegree ?? 0, !!child.isHelpless) * halfCount,
    2,
  );
  return dropZeroDetails([
    createDetail("educationAllowance", educationCents, { label, monthCount }),
    createDetail("childDisability", disabilityCents, { label }),
  ]);
}

/** Returns the carers within the unit and all carers. § 33b (6) EStG divides by their number, not by their effort. */
function countCarers(caredPerson: Schemas["CaredPerson"], unit: TaxUnit): [number, number] {
  let ownCount = caredPerson.carer === "both" ? 2 : 1;
  let spouseCount = ownCount;
  if (unit.individualRole) {
    const ownPercent = calculateShare(unit, 100, unit.shares.carePercent);
    [ownCount, spouseCount] = [ownPercent ? 1 : 0, 0 < ownPercent && ownPercent < 100 ? 2 : 1];
  }
  return [ownCount, (caredPerson.carerCount ?? 1) - 1 + spouseCount];
}

/** Pflege-Pauschbetrag, § 33b (6) EStG. */
function itemizeCare(caredPerson: Schemas["CaredPerson"], unit: TaxUnit): EstimateDetail {
  const fullCents = caredPerson.careLevel ? law.CARE_ALLOWANCES_CENTS[caredPerson.careLevel] : 0;
  const [ownCount, totalCount] = countCarers(caredPerson, unit);
  const cents = ceilToEuro(ceilDivide(fullCents * ownCount, totalCount));
  return createDetail("careAllowance", cents, { label: caredPerson.label ?? "" });
}

export function itemizeExtraordinaryBurdens(unit: TaxUnit, totalIncomeCents: number): Details {
  return itemizeGeneralBurdens(unit, totalIncomeCents).concat(
    itemizeByPerson(unit, (income) => itemizeDisability(income.person)),
    ...unit.childClaims.map(itemizeChildBurdens),
    Object.values(unit.deductions.caredPersons ?? {}).map((caredPerson) => itemizeCare(caredPerson, unit)),
    Object.values(unit.deductions.supportedPersons ?? {}).map((recipient) => itemizeMaintenance(recipient, unit)),
  );
}
