// Solidarity surcharge and church tax. Both are truncated to the cent.
import type { EstimateDetail, FederalState, Person } from "@/lib/api/types";

import { adjustDetails, createDetail } from "./explanation";
import { floorDivide, multiplyAndDivide, sumCents } from "./money";
import { calculateBasicTaxEuro } from "./tariff";
import type { YearParameters } from "./types";

/** Solidaritätszuschlag, §§ 3 and 4 SolzG. */
export function itemizeSoli(incomeTaxCents: number, isJoint: boolean, parameters: YearParameters): EstimateDetail[] {
  const thresholdCents = parameters.soliThresholdCents * (isJoint ? 2 : 1);
  if (incomeTaxCents <= thresholdCents) return [createDetail("soliExempt", 0, { thresholdCents })];
  const fullCents = floorDivide(incomeTaxCents * parameters.soliBasisPoints, 10_000);
  const mitigatedCents = floorDivide((incomeTaxCents - thresholdCents) * parameters.soliMitigationBasisPoints, 10_000);
  const details = [createDetail("soli", fullCents, { baseCents: incomeTaxCents })];
  return adjustDetails(details, Math.min(fullCents, mitigatedCents), "soliMitigation", { thresholdCents });
}

function isChurchMember(person: Person): boolean {
  return (person.religion ?? "none") !== "none";
}

/**
 * Returns each person's weight in the church tax base.
 * Members share it equally. With one member, spouses share it by their basic-tariff tax, in Bavaria by income.
 */
function listChurchTaxWeights(
  persons: Person[],
  incomesCents: number[],
  state: FederalState,
  parameters: YearParameters,
): number[] {
  if (persons.every(isChurchMember)) return persons.map(() => 1);
  const incomesEuro = incomesCents.map((incomeCents) => Math.max(0, floorDivide(incomeCents, 100)));
  if (state === "BY") return incomesEuro;
  return incomesEuro.map((incomeEuro) => calculateBasicTaxEuro(incomeEuro, parameters.tariff));
}

/** Kirchensteuer, § 51a EStG and state law: one twelfth for each month of membership. */
export function itemizeChurchTax(
  incomeTaxCents: number,
  persons: Person[],
  incomesCents: number[],
  state: FederalState,
  parameters: YearParameters,
): EstimateDetail[] {
  const percent = state === "BW" || state === "BY" ? parameters.reducedChurchTaxPercent : parameters.churchTaxPercent;
  const weights = listChurchTaxWeights(persons, incomesCents, state, parameters);
  return persons.flatMap((person, index) => {
    if (!isChurchMember(person)) return [];
    const baseCents = weights[index] ? multiplyAndDivide(incomeTaxCents, weights[index], sumCents(...weights)) : 0;
    const monthCount = person.churchMonthCount ?? 12;
    return createDetail(
      monthCount === 12 ? "churchTax" : "partYearChurchTax",
      floorDivide(baseCents * percent * monthCount, 100 * 12),
      { baseCents, percent, monthCount },
    );
  });
}
