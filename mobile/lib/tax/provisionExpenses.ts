// Vorsorgeaufwendungen, § 10 (1) nos. 2, 3 and 3a EStG.
// Notices work in whole euros: each person's contributions are rounded up, and subsidies and reductions down.
import type { Person } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { adjustDetails, createDetail, dropZeroDetails, sumDetails } from "./explanation";
import { ceilToEuro, floorDivide, floorToEuro, sumBy } from "./money";
import { calculateChildCostShare, listPersons, type TaxUnit } from "./taxUnit";
import type { Details, YearParameters } from "./types";
import { listEmployments, sumTotalWage, sumWageStatementLines, type WageStatementAmount } from "./wageStatements";

const SUBSIDIZED_HEALTH_LINES = [
  "healthInsuranceCents",
  "statutoryHealthSubsidyCents",
  "privateHealthSubsidyCents",
] as const;

/** One person's health and other contributions after subsidies. */
interface Contributions {
  healthCents: number;
  refundCents: number;
  sickPayReductionCents: number;
  careCents: number;
  otherCents: number;
  maximumCents: number;
}

function sumPaidLines(person: Person, ...fieldNames: WageStatementAmount[]): number {
  return sumBy(fieldNames, (name) => ceilToEuro(sumWageStatementLines(person, name)));
}

function sumReceivedLines(person: Person, ...fieldNames: WageStatementAmount[]): number {
  return sumBy(fieldNames, (name) => floorToEuro(sumWageStatementLines(person, name)));
}

/** § 10 (3) EStG: a civil servant's maximum is reduced by the contribution that the pay would have borne. */
function calculatePensionMaximum(person: Person, parameters: YearParameters): number {
  const employments = listEmployments(person).filter((employment) => employment.isCivilServant);
  const payCents = sumBy(employments, sumTotalWage);
  const baseCents = Math.min(payCents, parameters.civilServantCeilingCents);
  return (
    parameters.pensionMaximumCents - floorToEuro(floorDivide(baseCents * law.PENSION_CONTRIBUTION_BASIS_POINTS, 10_000))
  );
}

/** The employer's share counts against the maximum but is not deductible. */
export function itemizePension(persons: Person[], parameters: YearParameters): Details {
  let payrollCents = 0;
  let directCents = 0;
  let employerCents = 0;
  let maximumCents = 0;
  for (const person of persons) {
    payrollCents += sumPaidLines(person, "pensionEmployeeCents", "professionalPensionEmployeeCents");
    directCents += ceilToEuro(person.insurance?.basicPensionCents ?? 0);
    directCents += ceilToEuro(person.insurance?.voluntaryPensionCents ?? 0);
    employerCents += sumReceivedLines(person, "pensionEmployerCents", "professionalPensionEmployerCents");
    maximumCents += calculatePensionMaximum(person, parameters);
  }
  const deductibleCents = Math.max(0, Math.min(payrollCents + directCents, maximumCents - employerCents));
  const details = dropZeroDetails([createDetail("pension", payrollCents), createDetail("ownPension", directCents)]);
  return adjustDetails(details, deductibleCents, "pensionCap", { maximumCents });
}

/** § 10 (4) EStG: only a person who pays for health cover alone has the higher cap. */
function getInsuranceMaximum(person: Person): number {
  const isSubsidized =
    !person.insurance?.basicHealthCents ||
    person.insurance.healthInsuranceType === "privateWithAid" ||
    sumWageStatementLines(person, ...SUBSIDIZED_HEALTH_LINES) > 0 ||
    listEmployments(person).some((employment) => employment.isCivilServant);
  return isSubsidized ? law.SUBSIDIZED_INSURANCE_MAXIMUM_CENTS : law.INSURANCE_MAXIMUM_CENTS;
}

function calculateContributions(person: Person): Contributions {
  const insurance = person.insurance ?? {};
  const directCents = ceilToEuro(insurance.basicHealthCents ?? 0);
  const refundCents = floorToEuro(insurance.healthRefundCents ?? 0);
  const payrollCents =
    sumPaidLines(person, "healthInsuranceCents") - sumReceivedLines(person, "statutoryHealthSubsidyCents");
  const healthCents = Math.max(0, payrollCents + directCents - sumReceivedLines(person, "privateHealthSubsidyCents"));
  let withSickPayCents = payrollCents + (insurance.healthInsuranceType === "statutoryWithSickPay" ? directCents : 0);
  withSickPayCents = Math.max(0, Math.min(withSickPayCents, healthCents - refundCents));
  const careCents = sumPaidLines(person, "careInsuranceCents") + ceilToEuro(insurance.careCents ?? 0);
  return {
    healthCents,
    refundCents,
    sickPayReductionCents: floorToEuro(floorDivide(withSickPayCents * law.SICK_PAY_REDUCTION_PERCENT, 100)),
    careCents: Math.max(0, careCents - sumReceivedLines(person, "careSubsidyCents")),
    otherCents: sumPaidLines(person, "unemploymentInsuranceCents") + ceilToEuro(insurance.otherInsuranceCents ?? 0),
    maximumCents: getInsuranceMaximum(person),
  };
}

/**
 * § 10 (4) EStG: basic cover has no cap, and other insurance counts up to the cap less the basic cover.
 * Also returns the part of the refunds that exceeds the basic premiums, § 10 (4b) EStG.
 */
export function itemizeInsurance(unit: TaxUnit): [Details, number] {
  const contributions = listPersons(unit).map(calculateContributions);
  const sumField = (name: keyof Contributions): number => sumBy(contributions, (entry) => entry[name]);
  const reductionCents = sumField("sickPayReductionCents");
  const childCents = sumBy(unit.childClaims, (claim) =>
    calculateChildCostShare(unit, claim, claim.child.healthInsuranceCents ?? 0),
  );
  let details = dropZeroDetails([
    createDetail("health", sumField("healthCents")),
    createDetail("sickPayReduction", -reductionCents),
    createDetail("care", sumField("careCents")),
    createDetail("childHealth", childCents),
  ]);
  const netCents = sumDetails(details) - sumField("refundCents");
  details = adjustDetails(details, Math.max(0, netCents), "healthRefund");
  const paidCents = reductionCents + sumField("otherCents");
  if (paidCents) {
    const maximumCents = sumField("maximumCents");
    const deductibleCents = Math.min(paidCents, Math.max(0, maximumCents - sumDetails(details)));
    details = [...details, createDetail("otherInsurance", deductibleCents, { paidCents, maximumCents })];
  }
  return [details, Math.max(0, -netCents)];
}
