// Härteausgleich, § 46 (3) EStG and § 70 EStDV.
import * as law from "@/lib/generated/statutoryValues";

import { itemizeAmount } from "./explanation";
import { sumBy, sumCents } from "./money";
import { calculateOldAgeRelief } from "./oldAgeRelief";
import type { PersonIncome } from "./personIncome";
import type { Details } from "./types";

/** § 46 (2) no. 1 and (3) EStG: the other income, less the old-age relief that falls on it. */
function sumNonWageIncome(incomes: PersonIncome[], year: number): number {
  return sumBy(incomes, (income) => {
    const ownCents = sumCents(...income.nonWageAmountsCents);
    return ownCents - (calculateOldAgeRelief(income, ownCents, year) - calculateOldAgeRelief(income, 0, year));
  });
}

/** The limits do not double for spouses. */
export function itemizeHardshipAdjustment(incomes: PersonIncome[], year: number): Details {
  if (!incomes.some((income) => income.employment.wageCents)) return [];
  const nonWageCents = sumNonWageIncome(incomes, year);
  const amountCents = Math.max(0, Math.min(nonWageCents, 2 * law.HARDSHIP_THRESHOLD_CENTS - nonWageCents));
  return itemizeAmount("hardshipAdjustment", amountCents, { incomeCents: nonWageCents });
}
