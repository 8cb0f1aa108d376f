// One person's income of all types that fall under the tariff, and the reliefs that depend on it.
import type { Person } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { calculateProfit, itemizeBusinesses, listTrades } from "./business";
import { getYear } from "./dates";
import { calculateEmploymentIncome, type EmploymentIncome } from "./employment";
import { itemizeAmount, sumDetails } from "./explanation";
import { ceilDivide, ceilToEuro, sumBy, sumCents } from "./money";
import {
  calculateCryptoIncome,
  calculateServiceIncome,
  itemizeCharityIncome,
  offsetSpouseLosses,
  type RestrictedIncome,
} from "./otherIncome";
import { itemizeRentals } from "./rental";
import { calculateRiesterClaim, type RiesterClaim } from "./riester";
import type { Details, PersonRole, YearParameters } from "./types";

export interface PersonIncome {
  role: PersonRole;
  person: Person;
  employment: EmploymentIncome;
  businessDetails: Details;
  rentalDetails: Details;
  charityDetails: Details;
  crypto: RestrictedIncome;
  services: RestrictedIncome;
  riester: RiesterClaim;
  tradeCents: number;
  /** The net amount of each income type other than wages and capital. */
  nonWageAmountsCents: number[];
}

export function calculatePersonIncome(
  role: PersonRole,
  person: Person,
  partner: Person | null,
  isJoint: boolean,
  parameters: YearParameters,
): PersonIncome {
  const businessDetails = itemizeBusinesses(person);
  const rentalDetails = itemizeRentals(person, partner, parameters.year);
  const charityDetails = itemizeCharityIncome(person, parameters);
  let crypto = calculateCryptoIncome(person, parameters);
  let services = calculateServiceIncome(person);
  if (partner && isJoint) {
    crypto = offsetSpouseLosses(crypto, calculateCryptoIncome(partner, parameters));
    services = offsetSpouseLosses(services, calculateServiceIncome(partner));
  }
  const tradeCents = sumBy(listTrades(person), calculateProfit);
  return {
    role,
    person,
    employment: calculateEmploymentIncome(person, parameters),
    businessDetails,
    rentalDetails,
    charityDetails,
    crypto,
    services,
    riester: calculateRiesterClaim(person, partner),
    tradeCents,
    nonWageAmountsCents: [
      tradeCents,
      sumDetails(businessDetails) + sumDetails(charityDetails) - tradeCents,
      sumDetails(rentalDetails),
      sumDetails(crypto.details) + sumDetails(services.details),
    ],
  };
}

/** Summe der Einkünfte, without capital income. */
export function sumIncome(income: PersonIncome): number {
  return sumCents(income.employment.incomeCents, ...income.nonWageAmountsCents);
}

/** Altersentlastungsbetrag, § 24a EStG. A person born on 1 January completes each year on 31 December. */
export function calculateOldAgeRelief(income: PersonIncome, nonWageCents: number, year: number): number {
  const { birthDate } = income.person;
  if (!birthDate) return 0;
  const cohort = getYear(birthDate) + (birthDate.endsWith("-01-01") ? 64 : 65);
  if (cohort > year) return 0;
  const [basisPoints, maximumEuro] = law.OLD_AGE_RELIEF_BY_COHORT[Math.max(cohort, 2005)];
  const baseCents = income.employment.wageCents + Math.max(0, nonWageCents);
  return Math.min(maximumEuro * 100, ceilToEuro(ceilDivide(baseCents * basisPoints, 10_000)));
}

/** Härteausgleich, § 46 (3) EStG and § 70 EStDV. The limits do not double for spouses. */
export function itemizeHardshipAdjustment(incomes: PersonIncome[], year: number): Details {
  if (!incomes.some((income) => income.employment.wageCents)) return [];
  const sideCents = sumBy(incomes, (income) => {
    const ownCents = sumCents(...income.nonWageAmountsCents);
    return ownCents - (calculateOldAgeRelief(income, ownCents, year) - calculateOldAgeRelief(income, 0, year));
  });
  const amountCents = Math.max(0, Math.min(sideCents, 2 * law.HARDSHIP_THRESHOLD_CENTS - sideCents));
  return itemizeAmount("hardshipAdjustment", amountCents, { incomeCents: sideCents });
}
