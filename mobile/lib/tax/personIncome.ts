// One person's income of all types that fall under the tariff.
import type { Person } from "@/lib/api/types";

import { calculateProfit, itemizeBusinesses, listTrades } from "./business";
import { itemizeCharityIncome } from "./charityWork";
import { calculateEmploymentIncome, type EmploymentIncome } from "./employment";
import { sumDetails } from "./explanation";
import { sumBy, sumCents } from "./money";
import {
  calculateCryptoIncome,
  calculateServiceIncome,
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
