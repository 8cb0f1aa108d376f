// Mobilitätsprämie, §§ 101 and 105 EStG: for long commutes whose allowance saves no tax.
import * as law from "@/lib/generated/statutoryValues";

import { calculateFarDistanceAllowance, itemizeCommutes, listRoutes } from "./commute";
import { createDetail, sumDetails } from "./explanation";
import { floorDivide, sumBy } from "./money";
import type { PersonIncome } from "./personIncome";
import type { TaxUnit } from "./taxUnit";
import type { Details, YearParameters } from "./types";

/** The allowance from the 21st kilometre, as far as the work expenses exceed the employee allowance. */
function calculateEligibleAllowance({ person, employment }: PersonIncome, parameters: YearParameters): number {
  const commutes = listRoutes(person);
  const commuteCents = sumBy(commutes, ({ distanceKm, dayCount }) =>
    calculateFarDistanceAllowance(distanceKm ?? 0, dayCount ?? 0),
  );
  let farCents = Math.min(commuteCents, sumDetails(itemizeCommutes(person, parameters)));
  const secondHome = person.doubleHousehold ?? {};
  if (secondHome.hasMainHousehold !== false) {
    farCents += calculateFarDistanceAllowance(secondHome.distanceKm ?? 0, secondHome.tripCount ?? 0);
  }
  return Math.max(0, Math.min(farCents, employment.actualExpenseCents - law.EMPLOYEE_ALLOWANCE_CENTS));
}

export function itemizeMobilityPremium({ incomes, parameters }: TaxUnit, taxableIncomeCents: number): Details {
  const shortfallCents = parameters.tariff.basicAllowanceEuro * 100 * incomes.length - taxableIncomeCents;
  if (shortfallCents <= 0) return [];
  const eligibleCents = sumBy(incomes, (income) => calculateEligibleAllowance(income, parameters));
  const baseCents = Math.min(shortfallCents, eligibleCents);
  const premiumCents = floorDivide(baseCents * law.MOBILITY_PREMIUM_PERCENT, 100);
  return premiumCents < law.MOBILITY_PREMIUM_MINIMUM_CENTS
    ? []
    : [createDetail("mobilityPremium", premiumCents, { baseCents })];
}
