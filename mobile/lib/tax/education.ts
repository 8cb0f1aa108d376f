// The costs of studies: work expenses after a first training, otherwise special expenses (§ 9 (6) EStG).
import type { Person, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { calculateDrivingCost, createCampusRoute, itemizeDistanceAllowances } from "./commute";
import { capDetails, createDetail, dropZeroDetails, sumDetails } from "./explanation";
import { ceilToEuro } from "./money";
import type { Details, YearParameters } from "./types";

/** Travel to further education is among the commutes. Within an employment, it is a business trip. */
function calculateEducationTravel(education: Schemas["Education"], parameters: YearParameters): number {
  const route = createCampusRoute(education);
  if (education.stage === "further") return 0;
  if (education.stage === "withinEmployment") return ceilToEuro(calculateDrivingCost(route));
  return ceilToEuro(sumDetails(itemizeDistanceAllowances([route], parameters)));
}

/** Days of study at home count up to the home office maximum, less the home office days of the job. */
function itemizeEducationCosts(education: Schemas["Education"], person: Person, parameters: YearParameters): Details {
  const distanceKm = education.distanceKm ?? 0;
  const dayCount = education.dayCount ?? 0;
  const travelCents = calculateEducationTravel(education, parameters);
  const unusedDayCount = Math.max(0, law.HOME_OFFICE_MAXIMUM_DAY_COUNT - (person.homeOfficeDayCount ?? 0));
  const homeDayCount = Math.min(education.homeDayCount ?? 0, unusedDayCount);
  return dropZeroDetails([
    createDetail("educationFees", ceilToEuro(education.feeCents ?? 0)),
    createDetail("educationMaterials", ceilToEuro(education.materialCents ?? 0)),
    createDetail("educationTravel", travelCents, { distanceKm, dayCount }),
    createDetail("homeStudy", homeDayCount * law.HOME_OFFICE_DAY_CENTS, { dayCount: homeDayCount }),
    createDetail("educationOther", ceilToEuro(education.otherCents ?? 0)),
  ]);
}

export function itemizeFurtherEducation(person: Person, parameters: YearParameters): Details {
  const { education } = person;
  if (education?.stage !== "further" && education?.stage !== "withinEmployment") return [];
  return itemizeEducationCosts(education, person, parameters);
}

/** Erstausbildung, § 10 (1) no. 7 EStG. */
export function itemizeFirstEducation(person: Person, parameters: YearParameters): Details {
  const { education } = person;
  if (education?.stage !== "first") return [];
  const details = itemizeEducationCosts(education, person, parameters);
  return capDetails(details, law.FIRST_EDUCATION_MAXIMUM_CENTS, "firstEducationCap");
}
