// Kirchensteuer, § 51a EStG and state law, truncated to the cent.
import type { Person } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { adjustDetails, createDetail, itemizeAmount } from "./explanation";
import { floorDivide, multiplyAndDivide, sumCents } from "./money";
import { listResidentMonths } from "./residence";
import { calculateBasicTaxEuro } from "./tariff";
import { itemizeByPerson, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";

function isChurchMember(person: Person): boolean {
  return !!person.religion && person.religion !== "none";
}

export function getChurchTaxPercent({ household }: TaxUnit): number {
  const isReduced = household.federalState === "BW" || household.federalState === "BY";
  return isReduced ? law.REDUCED_CHURCH_TAX_PERCENT : law.CHURCH_TAX_PERCENT;
}

function countChurchMonths(person: Person): number {
  return isChurchMember(person) ? (person.churchMonthCount ?? 12) : 0;
}

/**
 * The twelfths of the annual church tax that the person owes.
 * A membership that starts or ends with the residence in Germany is not prorated: § 5 (2) sentence 2 KiStG NW.
 * After an arrival, the liability starts with the next month.
 */
export function countTaxedChurchMonths({ household }: TaxUnit, person: Person): number {
  const monthCount = countChurchMonths(person);
  if (monthCount === 0 || monthCount === 12) return monthCount;
  let liableMonthCount = listResidentMonths(household).length;
  if (household.borderMove === "arrived" && household.borderMoveDate) liableMonthCount -= 1;
  return monthCount >= liableMonthCount ? 12 : monthCount;
}

/** With one member, spouses share the base by their basic-tariff tax, in Bavaria by income. */
function listMixedFaithWeights(unit: TaxUnit, incomesCents: number[]): number[] {
  const incomesEuro = incomesCents.map((incomeCents) => Math.max(0, floorDivide(incomeCents, 100)));
  const taxesEuro = incomesEuro.map((incomeEuro) => calculateBasicTaxEuro(incomeEuro, unit.parameters.tariff));
  return unit.household.federalState === "BY" || !taxesEuro.some(Boolean) ? incomesEuro : taxesEuro;
}

/** Besonderes Kirchgeld: the minimum that a member owes on the joint income while the spouse is no member. */
function getChurchLevy(unit: TaxUnit, person: Person, taxableIncomeCents: number): number {
  const exemptStates = law.STATES_WITHOUT_CHURCH_LEVY[String(person.religion)];
  if (!exemptStates || exemptStates.includes(String(unit.household.federalState))) return 0;
  const excessEuro = floorDivide(taxableIncomeCents, 100) - unit.parameters.churchLevyStartEuro;
  return 100 * Math.max(...law.CHURCH_LEVY_STEPS_EURO.map(([bound, levy]) => (excessEuro >= bound ? levy : 0)));
}

/** The months in which a member bears weight / totalWeight of the base, and owes at least levyCents a year. */
interface MembershipPeriod {
  monthCount: number;
  weight: number;
  totalWeight: number;
  levyCents: number;
}

function itemizePeriodTax(
  unit: TaxUnit,
  person: Person,
  period: MembershipPeriod,
  baseCents: number,
  taxableIncomeCents: number,
): Details {
  const { monthCount, weight } = period;
  if (monthCount === 0) return [];
  const percent = getChurchTaxPercent(unit);
  const divisor = Math.max(1, period.totalWeight);
  const ownBaseCents = multiplyAndDivide(baseCents, weight, divisor);
  let annualCents = floorDivide(ownBaseCents * percent, 100);
  let details = [createDetail("churchTax", annualCents, { baseCents: ownBaseCents, percent })];
  const basisPoints = law.CHURCH_TAX_CAP_BASIS_POINTS[String(unit.household.federalState)];
  if (basisPoints && person.religion !== "otherTaxing") {
    const ownIncomeCents = multiplyAndDivide(taxableIncomeCents, weight, divisor);
    annualCents = Math.min(annualCents, floorDivide(ownIncomeCents * basisPoints, 10_000));
    details = adjustDetails(details, annualCents, "churchTaxCap", { basisPoints });
  }
  annualCents = Math.max(annualCents, period.levyCents);
  details = adjustDetails(details, annualCents, "churchLevy", { levyCents: annualCents });
  return adjustDetails(details, floorDivide(annualCents * monthCount, 12), "partYearChurchTax", { monthCount });
}

/**
 * baseCents and taxableIncomeCents are after all child allowances.
 * Spouses share the base equally while both are members. The shorter membership is taken to lie within the longer.
 */
export function itemizeChurchTax(
  unit: TaxUnit,
  baseCents: number,
  taxableIncomeCents: number,
  incomesCents: number[],
  flatTaxesCents: number[],
): Details {
  const monthCounts = unit.incomes.map(({ person }) => countTaxedChurchMonths(unit, person));
  const sharedMonthCount = Math.min(...monthCounts);
  const shared = { monthCount: sharedMonthCount, weight: 1, totalWeight: monthCounts.length, levyCents: 0 };
  return itemizeByPerson(unit, ({ person }, index) => {
    const monthCount = monthCounts[index];
    if (monthCount === 0) return [];
    let details = itemizePeriodTax(unit, person, shared, baseCents, taxableIncomeCents);
    if (monthCount > sharedMonthCount) {
      const weights = listMixedFaithWeights(unit, incomesCents);
      const sole = {
        monthCount: monthCount - sharedMonthCount,
        weight: weights[index],
        totalWeight: sumCents(...weights),
        levyCents: getChurchLevy(unit, person, taxableIncomeCents),
      };
      details = details.concat(itemizePeriodTax(unit, person, sole, baseCents, taxableIncomeCents));
    }
    const flatCents = floorDivide(flatTaxesCents[index] * getChurchTaxPercent(unit) * monthCount, 100 * 12);
    return details.concat(itemizeAmount("capitalChurchTax", flatCents, { baseCents: flatTaxesCents[index] }));
  });
}
