// Entfernungspauschale, § 9 (1) no. 4 and § 9 (2) EStG.
import type { Commute, EstimateDetail, Person } from "@/lib/api/types";

import { adjustDetails, createDetail, sumDetails } from "./explanation";
import { ceilToEuro, floorToEuro, sumBy, sumCents } from "./money";
import type { YearParameters } from "./types";

export function calculateCommuteAllowance(commute: Commute, parameters: YearParameters): number {
  const distanceKm = commute.distanceKm ?? 0;
  const nearKm = Math.min(distanceKm, parameters.commuteNearDistanceKm);
  const farKm = distanceKm - nearKm;
  const dayCents = nearKm * parameters.commuteNearRateCents + farKm * parameters.commuteFarRateCents;
  return dayCents * (commute.dayCount ?? 0);
}

export function itemizeCommutes(person: Person, parameters: YearParameters): EstimateDetail[] {
  let details: EstimateDetail[] = [];
  let withoutCarCents = 0;
  let ticketCents = 0;
  for (const commute of Object.values(person.commutes ?? {})) {
    const allowanceCents = calculateCommuteAllowance(commute, parameters);
    const values = { distanceKm: commute.distanceKm ?? 0, dayCount: commute.dayCount ?? 0 };
    details.push(createDetail("commute", allowanceCents, values));
    withoutCarCents += commute.usesCar ? 0 : allowanceCents;
    ticketCents += commute.ticketCents ?? 0;
  }

  const maximumCents = parameters.commuteMaximumWithoutCarCents;
  const cappedCents = sumDetails(details) - Math.max(0, withoutCarCents - maximumCents);
  details = adjustDetails(details, cappedCents, "commuteCap", { maximumCents });
  const costCents = Math.max(cappedCents, ticketCents);
  details = adjustDetails(details, costCents, "ticketExcess", { ticketCents });
  details = adjustDetails(details, ceilToEuro(costCents), "rounding");

  const subsidyCents = sumBy(Object.values(person.employments ?? {}), (employment) =>
    sumCents(employment.taxFreeCommuteSubsidyCents, employment.flatTaxedCommuteSubsidyCents),
  );
  return adjustDetails(details, Math.max(0, ceilToEuro(costCents) - floorToEuro(subsidyCents)), "commuteSubsidy");
}
