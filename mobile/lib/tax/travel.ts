// Business trips, a double household and a move for work, § 9 (1) nos. 4a, 5 and 5b and § 9 (4a) EStG.
import type { Person, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { calculateDistanceAllowance } from "./commute";
import { getMonth, getYear } from "./dates";
import { capDetails, createDetail, dropZeroDetails, itemizeAmount, subtractFromDetails } from "./explanation";
import { ceilToEuro, floorToEuro, sumCents } from "./money";
import type { Details, YearParameters } from "./types";
import { sumWageStatementLines } from "./wageStatements";

function itemizePerDiems(partialDayCount: number, fullDayCount: number): Details {
  const amountCents = partialDayCount * law.PARTIAL_PER_DIEM_CENTS + fullDayCount * law.FULL_PER_DIEM_CENTS;
  return itemizeAmount("perDiems", amountCents, { partialDayCount, fullDayCount });
}

function itemizeTripMeals(trips: Schemas["BusinessTrips"], person: Person): Details {
  const details = [
    ...itemizePerDiems(sumCents(trips.partialDayCount, trips.travelDayCount), trips.fullDayCount ?? 0),
    ...itemizeAmount("foreignPerDiems", ceilToEuro(trips.foreignPerDiemCents ?? 0)),
  ];
  const breakfastCents = (trips.breakfastCount ?? 0) * law.BREAKFAST_REDUCTION_CENTS;
  const mealCents = (trips.mealCount ?? 0) * law.MEAL_REDUCTION_CENTS;
  const reducedDetails = subtractFromDetails(details, floorToEuro(breakfastCents + mealCents), "providedMeals");
  const subsidyCents = sumWageStatementLines(person, "mealSubsidyCents");
  return subtractFromDetails(reducedDetails, floorToEuro(subsidyCents), "mealSubsidy");
}

export function itemizeBusinessTrips(person: Person, parameters: YearParameters): Details {
  const trips = person.businessTrips;
  if (!trips) return [];
  const distanceKm = trips.drivenKm ?? 0;
  const nightCount = trips.vehicleNightCount ?? 0;
  const details = dropZeroDetails([
    createDetail("drivenKm", ceilToEuro(distanceKm * law.DRIVEN_KM_CENTS), { distanceKm }),
    createDetail("tripCosts", ceilToEuro(trips.costCents ?? 0)),
    createDetail("vehicleNights", nightCount * parameters.vehicleNightCents, { nightCount }),
  ]);
  details.push(...itemizeTripMeals(trips, person));
  return subtractFromDetails(details, floorToEuro(trips.reimbursedCents ?? 0), "tripReimbursement");
}

/** The cap counts each calendar month that the dates reach into. */
function countSecondHomeMonths(secondHome: Schemas["DoubleHousehold"], year: number): number {
  const monthCount = secondHome.monthCount ?? 12;
  const { startDate, endDate } = secondHome;
  if (!startDate || !endDate) return monthCount;
  const firstMonth = getYear(startDate) === year ? getMonth(startDate) : 1;
  return Math.max(monthCount, getMonth(endDate) - firstMonth + 1);
}

export function itemizeDoubleHousehold(person: Person, parameters: YearParameters): Details {
  const secondHome = person.doubleHousehold;
  if (!secondHome || secondHome.hasMainHousehold === false) return [];
  const distanceKm = secondHome.distanceKm ?? 0;
  const tripCount = secondHome.tripCount ?? 0;
  const tripCents = ceilToEuro(calculateDistanceAllowance(distanceKm, tripCount, parameters));
  const lodging = createDetail("secondHome", ceilToEuro(secondHome.lodgingCents ?? 0));
  const maximumCents = countSecondHomeMonths(secondHome, parameters.year) * law.SECOND_HOME_MONTH_MAXIMUM_CENTS;
  const details = [
    ...capDetails([lodging], maximumCents, "secondHomeCap"),
    createDetail("secondHomeFurniture", ceilToEuro(secondHome.furnitureCents ?? 0)),
    createDetail("tripsHome", tripCents, { distanceKm, tripCount }),
    ...itemizePerDiems(secondHome.travelDayCount ?? 0, secondHome.fullDayCount ?? 0),
  ];
  const subsidyCents = floorToEuro(sumWageStatementLines(person, "doubleHouseholdSubsidyCents"));
  return subtractFromDetails(dropZeroDetails(details), subsidyCents, "doubleHouseholdSubsidy");
}

/** Umzugskostenpauschale, § 10 BUKG. The day before loading decides the rates. */
export function itemizeWorkMove(person: Person): Details {
  const move = person.workMove;
  if (!move?.loadingDate) return [];
  const isEarlier = move.loadingDate <= law.MOVING_RATE_CHANGE_DATE;
  const [moverCents, furtherCents, reducedCents] = isEarlier ? law.EARLIER_MOVING_RATES_CENTS : law.MOVING_RATES_CENTS;
  const fullCents = moverCents + (move.furtherPersonCount ?? 0) * furtherCents;
  return dropZeroDetails([
    createDetail("movingAllowance", move.hasOwnDwelling === false ? reducedCents : fullCents),
    createDetail("movingCosts", ceilToEuro(move.costCents ?? 0)),
  ]);
}
