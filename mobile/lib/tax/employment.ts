// Income from employment of one person, § 19 EStG.
import type { EstimateDetail, Person } from "@/lib/api/types";
import { OLD_AGE_RELIEF_BY_COHORT } from "@/lib/generated/yearTable";

import { adjustDetails, createDetail, sumDetails } from "./explanation";
import { ceilDivide, ceilToEuro, floorToEuro, sumBy, sumCents } from "./money";
import type { YearParameters } from "./types";
import { itemizeWorkExpenses } from "./workExpenses";

interface EmploymentIncome {
  wageDetails: EstimateDetail[];
  workExpenseDetails: EstimateDetail[];
  oldAgeReliefDetails: EstimateDetail[];
  incomeCents: number;
  severanceCents: number;
  progressionCents: number;
}

function itemizeWages(person: Person): EstimateDetail[] {
  const details = Object.values(person.employments ?? {}).map((employment) =>
    createDetail("wage", sumCents(employment.grossWageCents, employment.severancePayCents), {
      label: employment.employerName ?? "",
    }),
  );
  return adjustDetails(details, floorToEuro(sumDetails(details)), "rounding");
}

/** Altersentlastungsbetrag, § 24a EStG. A person born on 1 January completes each year on 31 December. */
function itemizeOldAgeRelief(birthDate: Person["birthDate"], wageCents: number, year: number): EstimateDetail[] {
  if (!birthDate) return [];
  const cohort = Number(birthDate.slice(0, 4)) + (birthDate.endsWith("-01-01") ? 64 : 65);
  if (cohort > year) return [];
  const [basisPoints, maximumEuro] = OLD_AGE_RELIEF_BY_COHORT[Math.max(cohort, 2005)];
  const reliefCents = Math.min(maximumEuro * 100, ceilToEuro(ceilDivide(wageCents * basisPoints, 10_000)));
  return [createDetail("oldAgeRelief", reliefCents, { maximumCents: maximumEuro * 100 })];
}

/** Lohnersatzleistungen, § 32b (1) no. 1 EStG, from agencies and from line 15 of each wage statement. */
function sumWageReplacement(person: Person): number {
  const employerPaidCents = sumBy(Object.values(person.employments ?? {}), (e) => e.wageReplacementCents);
  return floorToEuro(sumCents(person.wageReplacementCents, employerPaidCents));
}

export function calculateEmploymentIncome(person: Person, parameters: YearParameters): EmploymentIncome {
  const wageDetails = itemizeWages(person);
  const wageCents = sumDetails(wageDetails);
  const { ordinaryDetails, additionalDetails } = itemizeWorkExpenses(person, parameters);
  const itemizedCents = sumDetails(ordinaryDetails);

  // § 9a EStG: the allowance is a minimum that cannot create a loss.
  const fullAllowanceCents = parameters.employeeAllowanceCents;
  const allowanceCents = Math.min(fullAllowanceCents, wageCents);
  const workExpenseDetails = [
    ...adjustDetails(ordinaryDetails, Math.max(itemizedCents, allowanceCents), "employeeAllowance", { allowanceCents }),
    ...additionalDetails,
  ];

  // BFH XI R 63/97: the allowance reduces ordinary wage first, and severance only with its remainder.
  let severanceCents = floorToEuro(sumBy(Object.values(person.employments ?? {}), (e) => e.severancePayCents));
  if (itemizedCents < allowanceCents) severanceCents = Math.min(severanceCents, wageCents - allowanceCents);

  // § 32b (2) no. 1 EStG: the part of the allowance that the wage left unused reduces the benefits.
  let progressionCents = sumWageReplacement(person);
  if (progressionCents > 0 && itemizedCents <= fullAllowanceCents) {
    progressionCents = Math.max(0, progressionCents - (fullAllowanceCents - allowanceCents));
  }

  return {
    wageDetails,
    workExpenseDetails,
    oldAgeReliefDetails: itemizeOldAgeRelief(person.birthDate, wageCents, parameters.year),
    incomeCents: wageCents - sumDetails(workExpenseDetails),
    severanceCents,
    progressionCents,
  };
}
