// Entfernungspauschale, § 9 (1) no. 4 and § 9 (2) EStG.
import type { Commute, Person, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { adjustDetails, createDetail, subtractFromDetails, sumDetails } from "./explanation";
import { ceilToEuro, floorToEuro, sumBy } from "./money";
import type { Details, YearParameters } from "./types";
import { sumWageStatementLines } from "./wageStatements";

export function calculateFarDistanceAllowance(distanceKm: number, dayCount: number): number {
  return Math.max(0, distanceKm - law.COMMUTE_NEAR_DISTANCE_KM) * law.COMMUTE_FAR_RATE_CENTS * dayCount;
}

export function calculateDistanceAllowance(distanceKm: number, dayCount: number, parameters: YearParameters): number {
  const nearCents = Math.min(distanceKm, law.COMMUTE_NEAR_DISTANCE_KM) * parameters.commuteNearRateCents * dayCount;
  return nearCents + calculateFarDistanceAllowance(distanceKm, dayCount);
}

function getCarDistanceKm(commute: Commute): number {
  const distanceKm = commute.distanceKm ?? 0;
  return commute.usesCar ? distanceKm : Math.min(distanceKm, commute.carDistanceKm ?? 0);
}

export function createCampusRoute({ distanceKm, dayCount, usesCar, campusAddress }: Schemas["Education"]): Commute {
  return { distanceKm, dayCount, usesCar, workplaceAddress: campusAddress };
}

/** § 9 (4) sentence 8 EStG: the campus of further education outside an employment is a first workplace too. */
export function listRoutes({ commutes, education }: Person): Commute[] {
  const routes = Object.values(commutes ?? {});
  const hasCampusRoute = education?.stage === "further" && education.distanceKm && education.dayCount;
  return hasCampusRoute ? [...routes, createCampusRoute(education)] : routes;
}

/** § 9 (2) sentence 3 EStG: a degree of disability of 70, or of 50 with impaired walking. */
function mayDeductDrivenKm(person: Person): boolean {
  const hasMark = person.disabilityMarks?.some((mark) => mark === "walking" || mark === "severeWalking");
  return (person.disabilityDegree ?? 0) >= (hasMark ? 50 : 70);
}

/** With park and ride, the car takes the kilometres with the higher rate, and only the rest is capped. */
export function itemizeDistanceAllowances(commutes: Commute[], parameters: YearParameters): Details {
  const details: Details = [];
  let withoutCarCents = 0;
  for (const commute of commutes) {
    const distanceKm = commute.distanceKm ?? 0;
    const dayCount = commute.dayCount ?? 0;
    const allowanceCents = calculateDistanceAllowance(distanceKm, dayCount, parameters);
    details.push(createDetail("commute", allowanceCents, { distanceKm, dayCount }));
    withoutCarCents += calculateDistanceAllowance(distanceKm - getCarDistanceKm(commute), dayCount, parameters);
  }

  const maximumCents = law.COMMUTE_MAXIMUM_WITHOUT_CAR_CENTS;
  const cappedCents = sumDetails(details) - Math.max(0, withoutCarCents - maximumCents);
  return adjustDetails(details, cappedCents, "commuteCap", { maximumCents });
}

/** The rate for business trips, there and back. */
export function calculateDrivingCost(commute: Commute): number {
  return 2 * getCarDistanceKm(commute) * (commute.dayCount ?? 0) * law.DRIVEN_KM_CENTS;
}

/** Actual costs replace the allowance only as a whole (BFH VI R 77/06). */
export function itemizeCommutes(person: Person, parameters: YearParameters): Details {
  const commutes = listRoutes(person);
  if (commutes.length === 0) return [];
  let details = itemizeDistanceAllowances(commutes, parameters);
  const ticketCents = sumBy(commutes, (commute) => ceilToEuro(commute.ticketCents ?? 0));
  let costCents = Math.max(sumDetails(details), ticketCents);
  details = adjustDetails(details, costCents, "ticketExcess", { ticketCents });
  if (mayDeductDrivenKm(person)) {
    costCents = Math.max(costCents, ticketCents + sumBy(commutes, calculateDrivingCost));
    details = adjustDetails(details, costCents, "disabilityCommute");
  }
  details = adjustDetails(details, ceilToEuro(costCents), "rounding");
  const subsidyCents = sumWageStatementLines(person, "taxFreeCommuteSubsidyCents", "flatTaxedCommuteSubsidyCents");
  return subtractFromDetails(details, floorToEuro(subsidyCents), "commuteSubsidy");
}
