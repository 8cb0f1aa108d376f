// Altersentlastungsbetrag, § 24a EStG.
import * as law from "@/lib/generated/statutoryValues";

import { getYear } from "./dates";
import { itemizeAmount } from "./explanation";
import { ceilDivide, ceilToEuro, sumCents } from "./money";
import type { PersonIncome } from "./personIncome";
import { itemizeByPerson, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";

/** A person born on 1 January completes each year on 31 December. */
export function calculateOldAgeRelief(income: PersonIncome, nonWageCents: number, year: number): number {
  const { birthDate } = income.person;
  if (!birthDate) return 0;
  const cohort = getYear(birthDate) + (birthDate.endsWith("-01-01") ? 64 : 65);
  if (cohort > year) return 0;
  const [basisPoints, maximumEuro] = law.OLD_AGE_RELIEF_BY_COHORT[Math.max(cohort, 2005)];
  const baseCents = income.employment.wageCents + Math.max(0, nonWageCents);
  return Math.min(maximumEuro * 100, ceilToEuro(ceilDivide(baseCents * basisPoints, 10_000)));
}

export function itemizeOldAgeRelief(unit: TaxUnit, capitalAmountsCents: number[]): Details {
  return itemizeByPerson(unit, (income, index) => {
    const nonWageCents = sumCents(...income.nonWageAmountsCents, capitalAmountsCents[index]);
    return itemizeAmount("oldAgeRelief", calculateOldAgeRelief(income, nonWageCents, unit.parameters.year));
  });
}
