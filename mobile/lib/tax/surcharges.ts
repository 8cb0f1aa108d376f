// Solidarity surcharge and church tax. Both are truncated to the cent.
import type { Person } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { adjustDetails, createDetail, dropZeroDetails } from "./explanation";
import { floorDivide, multiplyAndDivide, sumCents } from "./money";
import { calculateBasicTaxEuro } from "./tariff";
import { itemizeByPerson, listPersons, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";

/** Solidaritätszuschlag, §§ 3 and 4 SolzG. The threshold does not apply to the flat tax on capital income. */
export function itemizeSoli(unit: TaxUnit, baseCents: number, flatTaxCents: number): Details {
  const thresholdCents = unit.parameters.soliThresholdCents * (unit.hasSplitting ? 2 : 1);
  const flatCents = floorDivide(flatTaxCents * law.SOLI_BASIS_POINTS, 10_000);
  const flatDetails = dropZeroDetails([createDetail("capitalSoli", flatCents, { baseCents: flatTaxCents })]);
  if (baseCents <= thresholdCents) return [createDetail("soliExempt", 0, { thresholdCents }), ...flatDetails];
  const fullCents = floorDivide(baseCents * law.SOLI_BASIS_POINTS, 10_000);
  const mitigatedCents = floorDivide((baseCents - thresholdCents) * law.SOLI_MITIGATION_BASIS_POINTS, 10_000);
  const details = [createDetail("soli", fullCents, { baseCents })];
  return [
    ...adjustDetails(details, Math.min(fullCents, mitigatedCents), "soliMitigation", { thresholdCents }),
    ...flatDetails,
  ];
}

function isChurchMember(person: Person): boolean {
  return !!person.religion && person.religion !== "none";
}

export function getChurchTaxPercent({ household }: TaxUnit): number {
  const isReduced = household.federalState === "BW" || household.federalState === "BY";
  return isReduced ? law.REDUCED_CHURCH_TAX_PERCENT : law.CHURCH_TAX_PERCENT;
}

export function countChurchMonths(person: Person): number {
  return isChurchMember(person) ? (person.churchMonthCount ?? 12) : 0;
}

/**
 * Returns each person's weight in the church tax base.
 * Members share it equally. With one member, spouses share it by their basic-tariff tax, in Bavaria by income.
 */
function listChurchTaxWeights(unit: TaxUnit, incomesCents: number[]): number[] {
  if (listPersons(unit).every(isChurchMember)) return incomesCents.map(() => 1);
  const incomesEuro = incomesCents.map((incomeCents) => Math.max(0, floorDivide(incomeCents, 100)));
  const taxesEuro = incomesEuro.map((incomeEuro) => calculateBasicTaxEuro(incomeEuro, unit.parameters.tariff));
  return unit.household.federalState === "BY" || !taxesEuro.some(Boolean) ? incomesEuro : taxesEuro;
}

/** Besonderes Kirchgeld: the minimum that a member owes on the joint income if the spouse is no member. */
function getChurchLevy(unit: TaxUnit, person: Person, taxableIncomeCents: number): number {
  const exemptStates = law.STATES_WITHOUT_CHURCH_LEVY[String(person.religion)];
  if (!exemptStates || exemptStates.includes(String(unit.household.federalState))) return 0;
  if (listPersons(unit).every(isChurchMember)) return 0;
  const excessEuro = floorDivide(taxableIncomeCents, 100) - unit.parameters.churchLevyStartEuro;
  return 100 * Math.max(...law.CHURCH_LEVY_STEPS_EURO.map(([bound, levy]) => (excessEuro >= bound ? levy : 0)));
}

function itemizeMemberTax(
  unit: TaxUnit,
  person: Person,
  baseCents: number,
  ownIncomeCents: number,
  taxableIncomeCents: number,
): Details {
  const [percent, monthCount] = [getChurchTaxPercent(unit), countChurchMonths(person)];
  let annualCents = floorDivide(baseCents * percent, 100);
  let details = [createDetail("churchTax", annualCents, { baseCents, percent })];
  const basisPoints = law.CHURCH_TAX_CAP_BASIS_POINTS[String(unit.household.federalState)];
  if (basisPoints && person.religion !== "otherTaxing") {
    annualCents = Math.min(annualCents, floorDivide(ownIncomeCents * basisPoints, 10_000));
    details = adjustDetails(details, annualCents, "churchTaxCap", { basisPoints });
  }
  annualCents = Math.max(annualCents, getChurchLevy(unit, person, taxableIncomeCents));
  details = adjustDetails(details, annualCents, "churchLevy", { levyCents: annualCents });
  return adjustDetails(details, floorDivide(annualCents * monthCount, 12), "partYearChurchTax", { monthCount });
}

/** Kirchensteuer, § 51a EStG and state law. baseCents and taxableIncomeCents are after all child allowances. */
export function itemizeChurchTax(
  unit: TaxUnit,
  baseCents: number,
  taxableIncomeCents: number,
  incomesCents: number[],
  flatTaxesCents: number[],
): Details {
  const weights = listChurchTaxWeights(unit, incomesCents);
  return itemizeByPerson(unit, ({ person }, index) => {
    if (!isChurchMember(person)) return [];
    const calculateOwnPart = (cents: number): number =>
      weights[index] ? multiplyAndDivide(cents, weights[index], sumCents(...weights)) : 0;
    const flatCents = floorDivide(
      flatTaxesCents[index] * getChurchTaxPercent(unit) * countChurchMonths(person),
      100 * 12,
    );
    return [
      ...itemizeMemberTax(
        unit,
        person,
        calculateOwnPart(baseCents),
        calculateOwnPart(taxableIncomeCents),
        taxableIncomeCents,
      ),
      ...dropZeroDetails([createDetail("capitalChurchTax", flatCents, { baseCents: flatTaxesCents[index] })]),
    ];
  });
}
