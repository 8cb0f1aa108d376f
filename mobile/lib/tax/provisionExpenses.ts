// Vorsorgeaufwendungen, § 10 (1) nos. 2, 3 and 3a EStG.
// Notices work in whole euros: each person's contributions are rounded up, and subsidies and reductions down.
import type { Employment, EstimateDetail, Person } from "@/lib/api/types";

import { adjustDetails, createDetail, dropZeroDetails, sumDetails } from "./explanation";
import { ceilToEuro, floorDivide, floorToEuro, sumBy } from "./money";
import type { YearParameters } from "./types";

type StatementLineName = Extract<keyof Employment, `${string}Cents`>;

/** One person's contributions after subsidies and refunds. */
interface Contributions {
  ownPensionCents: number;
  employerPensionCents: number;
  healthCents: number;
  sickPayReductionCents: number;
  careCents: number;
  otherCents: number;
}

export function sumStatementLine(person: Person, fieldName: StatementLineName): number {
  return sumBy(Object.values(person.employments ?? {}), (employment) => employment[fieldName]);
}

function calculateContributions(person: Person, parameters: YearParameters): Contributions {
  const sumPaid = (fieldName: StatementLineName): number => ceilToEuro(sumStatementLine(person, fieldName));
  const sumReceived = (fieldName: StatementLineName): number => floorToEuro(sumStatementLine(person, fieldName));

  const insurance = person.insurance ?? {};
  const directHealthCents = ceilToEuro(insurance.basicHealthCents ?? 0) - floorToEuro(insurance.healthRefundCents ?? 0);
  const payrollHealthCents = sumPaid("healthInsuranceCents") - sumReceived("statutoryHealthSubsidyCents");
  const healthCents = Math.max(0, payrollHealthCents + directHealthCents - sumReceived("privateHealthSubsidyCents"));
  let withSickPayCents = payrollHealthCents;
  if (insurance.healthInsuranceType === "statutoryWithSickPay") withSickPayCents += directHealthCents;
  withSickPayCents = Math.max(0, Math.min(withSickPayCents, healthCents));
  const careCents = sumPaid("careInsuranceCents") + ceilToEuro(insurance.careCents ?? 0);

  return {
    ownPensionCents:
      sumPaid("pensionEmployeeCents") +
      sumPaid("professionalPensionEmployeeCents") +
      ceilToEuro(insurance.basicPensionCents ?? 0),
    employerPensionCents: sumReceived("pensionEmployerCents") + sumReceived("professionalPensionEmployerCents"),
    healthCents,
    sickPayReductionCents: floorToEuro(floorDivide(withSickPayCents * parameters.sickPayReductionPercent, 100)),
    careCents: Math.max(0, careCents - sumReceived("careSubsidyCents")),
    otherCents: sumPaid("unemploymentInsuranceCents") + ceilToEuro(insurance.otherInsuranceCents ?? 0),
  };
}

/** § 10 (3) EStG: the employer's share counts against the maximum but is not deductible. */
function itemizePension(contributions: Contributions[], parameters: YearParameters): EstimateDetail[] {
  const ownCents = sumBy(contributions, (entry) => entry.ownPensionCents);
  const employerCents = sumBy(contributions, (entry) => entry.employerPensionCents);
  const maximumCents = parameters.pensionMaximumCents * contributions.length;
  const deductibleCents = Math.max(0, Math.min(ownCents, maximumCents - employerCents));
  const details = dropZeroDetails([createDetail("pension", ownCents)]);
  return adjustDetails(details, deductibleCents, "pensionCap", { maximumCents });
}

/** § 10 (4) EStG: basic health and care cover has no cap, and other insurance fills what it leaves of the cap. */
function itemizeInsurance(contributions: Contributions[], parameters: YearParameters): EstimateDetail[] {
  const reductionCents = sumBy(contributions, (entry) => entry.sickPayReductionCents);
  const healthCents = sumBy(contributions, (entry) => entry.healthCents);
  const careCents = sumBy(contributions, (entry) => entry.careCents);
  const details = dropZeroDetails([
    createDetail("health", healthCents),
    createDetail("sickPayReduction", -reductionCents),
    createDetail("care", careCents),
  ]);
  const otherCents = reductionCents + sumBy(contributions, (entry) => entry.otherCents);
  if (otherCents === 0) return details;
  const maximumCents = parameters.insuranceMaximumCents * contributions.length;
  const deductibleCents = Math.min(otherCents, Math.max(0, maximumCents - sumDetails(details)));
  return [...details, createDetail("otherInsurance", deductibleCents, { paidCents: otherCents, maximumCents })];
}

export function itemizeProvisionExpenses(persons: Person[], parameters: YearParameters): EstimateDetail[] {
  const contributions = persons.map((person) => calculateContributions(person, parameters));
  return [...itemizePension(contributions, parameters), ...itemizeInsurance(contributions, parameters)];
}
