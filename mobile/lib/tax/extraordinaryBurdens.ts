// Außergewöhnliche Belastungen, §§ 33, 33a and 33b EStG.
import type { EstimateDetail, Person, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import type { ChildClaim } from "./children";
import { adjustDetails, createDetail, dropZeroDetails, subtractFromDetails, sumDetails } from "./explanation";
import { ceilDivide, ceilToEuro, floorDivide, floorToEuro, sumBy, sumCents } from "./money";
import { calculateCostShare, calculateShare, itemizeByPerson, type TaxUnit } from "./taxUnit";
import type { Details, YearParameters } from "./types";

type SupportedPerson = Schemas["SupportedPerson"];

/** Zumutbare Belastung, § 33 (3) EStG. Each rate applies only to its own band (BFH VI R 75/14). */
export function calculateReasonableBurden(totalIncomeCents: number, childCount: number, hasSplitting: boolean): number {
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
  return dropZeroDetails([createDetail("disabilityTravel", cents)]);
}

/** § 33 EStG. */
function itemizeGeneralBurdens(unit: TaxUnit, totalIncomeCents: number): Details {
  const percent = unit.shares.medicalPercent;
  const paidCents = calculateCostShare(unit, unit.deductions.medicalCents, percent);
  const refundCents = floorToEuro(calculateShare(unit, unit.deductions.medicalRefundCents, percent));
  const details = [
    ...subtractFromDetails(dropZeroDetails([createDetail("medical", paidCents)]), refundCents, "medicalRefund"),
    ...itemizeDisabilityTravel(unit),
  ];
  const burdenCents = calculateReasonableBurden(totalIncomeCents, unit.childClaims.length, unit.hasSplitting);
  return adjustDetails(details, Math.max(0, sumDetails(details) - burdenCents), "reasonableBurden", { burdenCents });
}

function itemizeDisability(person: Person): Details {
  const cents = getDisabilityAllowance(person.disabilityDegree ?? 0, !!person.disabilityMarks?.includes("helpless"));
  return dropZeroDetails([createDetail("disabilityAllowance", cents)]);
}

/** The education allowance of § 33a (2) EStG and the child's disability allowance, half per parent. */
function itemizeChildBurdens({ child, label, adultMonthCount, halfCount }: ChildClaim): Details {
  const monthCount = child.adultStatus === "trainingAway" ? adultMonthCount : 0;
  const educationCents = floorDivide(law.EDUCATION_ALLOWANCE_CENTS * monthCount * halfCount, 24);
  const disabilityCents = floorDivide(
    getDisabilityAllowance(child.disabilityDegree ?? 0, !!child.isHelpless) * halfCount,
    2,
  );
  return dropZeroDetails([
    createDetail("educationAllowance", educationCents, { label, monthCount }),
    createDetail("childDisability", disabilityCents, { label }),
  ]);
}

/** Pflege-Pauschbetrag, § 33b (6) EStG. */
function itemizeCare(cared: Schemas["CaredPerson"], unit: TaxUnit): EstimateDetail {
  const fullCents = cared.careLevel ? law.CARE_ALLOWANCES_CENTS[cared.careLevel] : 0;
  const cents = calculateCostShare(unit, ceilDivide(fullCents, cared.carerCount ?? 1), unit.shares.carePercent);
  return createDetail("careAllowance", cents, { label: cared.label ?? "" });
}

/** § 33a (1) and (3) EStG. The annual amounts are prorated by month and scaled by the recipient's country. */
function calculateMaintenanceMaximum(supported: SupportedPerson, parameters: YearParameters): number {
  const monthCount = supported.monthCount ?? 12;
  const percent = law.MAINTENANCE_COUNTRY_PERCENTS[supported.residence ?? "germany"];

  function prorateAmount(annualCents: number, scalePercent: number): number {
    return ceilToEuro(ceilDivide(annualCents * monthCount * scalePercent, 12 * 100));
  }

  const [benefitCents, grantCents] = [floorToEuro(supported.benefitCents ?? 0), floorToEuro(supported.grantCents ?? 0)];
  const allowanceCents = prorateAmount(law.MAINTENANCE_BENEFIT_ALLOWANCE_CENTS, 100);
  const ownCents = floorToEuro(supported.incomeCents ?? 0) + Math.max(0, benefitCents - allowanceCents);
  let countedCents = Math.max(0, ownCents - prorateAmount(law.MAINTENANCE_INCOME_ALLOWANCE_CENTS, percent));
  countedCents += Math.max(0, grantCents - Math.max(0, allowanceCents - benefitCents));
  const basicCents = prorateAmount(parameters.tariff.basicAllowanceEuro * 100, percent);
  return Math.max(0, basicCents + ceilToEuro(supported.healthInsuranceCents ?? 0) - countedCents);
}

/** For a member of the household, the maximum is presumed to have been spent (R 33a.1 EStR). */
function itemizeMaintenance(supported: SupportedPerson, unit: TaxUnit): EstimateDetail {
  const label = supported.label ?? "";
  if (supported.isEligible === false) return createDetail("ineligibleMaintenance", 0, { label });
  const maximumCents = calculateMaintenanceMaximum(supported, unit.parameters);
  const cents = supported.residence === "household" ? maximumCents : Math.min(supported.paidCents ?? 0, maximumCents);
  return createDetail("maintenance", calculateCostShare(unit, cents, unit.shares.maintenancePercent), {
    label,
    maximumCents,
  });
}

export function itemizeExtraordinaryBurdens(unit: TaxUnit, totalIncomeCents: number): Details {
  return [
    ...itemizeGeneralBurdens(unit, totalIncomeCents),
    ...itemizeByPerson(unit, (income) => itemizeDisability(income.person)),
    ...unit.childClaims.flatMap(itemizeChildBurdens),
    ...Object.values(unit.deductions.caredPersons ?? {}).map((cared) => itemizeCare(cared, unit)),
    ...Object.values(unit.deductions.supportedPersons ?? {}).map((supported) => itemizeMaintenance(supported, unit)),
  ];
}
