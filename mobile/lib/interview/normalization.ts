// Turns answers as typed into the input of the engine.
import type { Answers, Business, Commute, Employment, Person, Schemas } from "@/lib/api/types";
import { HOME_OFFICE_MAXIMUM_DAY_COUNT } from "@/lib/generated/statutoryValues";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import { listBusinesses } from "@/lib/tax/business";
import { floorDivide, sumBy, sumCents } from "@/lib/tax/money";
import { PERSON_ROLES, type ContributionRates, type YearParameters } from "@/lib/tax/types";
import { listEmployments } from "@/lib/tax/wageStatements";

import { deleteAnswers } from "./paths";
import type { Expansion } from "./steps";

const CERTIFICATE_AMOUNTS = [
  "incomeCents",
  "shareGainCents",
  "otherLossCents",
  "shareLossCents",
  "usedAllowanceCents",
  "withheldTaxCents",
  "withheldSoliCents",
  "withheldChurchTaxCents",
  "creditedForeignTaxCents",
  "creditableForeignTaxCents",
] as const;

export function dropHiddenAnswers(answers: Answers, expansion: Expansion): Answers {
  const hiddenPaths: string[] = [];
  expansion.isExcludedByPath.forEach((isExcluded, path) => {
    if (isExcluded) hiddenPaths.push(path);
  });
  return deleteAnswers(answers, hiddenPaths);
}

/** Splits the printed lines 3, 10 and 19 into ordinary wage and the pay that falls under § 34 EStG. */
function deriveWage(employment: Employment, parameters: YearParameters): Employment {
  if (typeof employment.printedGrossWageCents !== "number") return {};
  let totalCents = employment.printedGrossWageCents;
  if (!parameters.isSeveranceInGrossWageLine) totalCents += employment.severancePayCents ?? 0;
  let severanceCents = 0;
  if (employment.isSeveranceConcentrated !== false) {
    severanceCents = Math.min(totalCents, sumCents(employment.severancePayCents, employment.includedSeveranceCents));
  }
  return { grossWageCents: totalCents - severanceCents, severancePayCents: severanceCents };
}

/** Returns the statutory amount for each unanswered social contribution. */
function assumeContributions(employment: Employment, rates: ContributionRates): Employment {
  const pensionBaseCents = Math.min(employment.grossWageCents ?? 0, rates.pensionCeilingCents);
  const healthBaseCents = Math.min(employment.grossWageCents ?? 0, rates.healthCeilingCents);
  const amountsCents = {
    pensionEmployerCents: floorDivide(pensionBaseCents * rates.pensionBasisPoints, 10_000),
    pensionEmployeeCents: floorDivide(pensionBaseCents * rates.pensionBasisPoints, 10_000),
    healthInsuranceCents: floorDivide(healthBaseCents * rates.healthBasisPoints, 10_000),
    careInsuranceCents: floorDivide(healthBaseCents * rates.careBasisPoints, 10_000),
    unemploymentInsuranceCents: floorDivide(pensionBaseCents * rates.unemploymentBasisPoints, 10_000),
  };
  return Object.fromEntries(
    Object.entries(amountsCents).filter(([name]) => typeof employment[name as keyof Employment] !== "number"),
  );
}

export function hasAssumedContributions(visibleAnswers: Answers, year: number): boolean {
  return PERSON_ROLES.flatMap((role) => listEmployments(visibleAnswers[role] ?? {})).some(
    (employment) => Object.keys(assumeContributions(employment, YEAR_TABLE[year].contributionRates)).length > 0,
  );
}

function normalizeEmployment(employment: Employment, parameters: YearParameters): Employment {
  const derived = { ...employment, ...deriveWage(employment, parameters) };
  return { ...derived, ...assumeContributions(derived, parameters.contributionRates) };
}

function normalizeCommute(commute: Commute): Commute {
  return commute.transportMode ? { ...commute, usesCar: commute.transportMode === "car" } : commute;
}

function mapItems<Item>(items: Record<string, Item>, transform: (item: Item) => Item): Record<string, Item> {
  return Object.fromEntries(Object.entries(items).map(([itemId, item]) => [itemId, transform(item)]));
}

function normalizeCapital(capital: Schemas["Capital"]): Schemas["Capital"] {
  const certificates = Object.values(capital.certificates ?? {});
  if (certificates.length === 0) return capital;
  const totals = CERTIFICATE_AMOUNTS.map((name) => [name, sumBy(certificates, (certificate) => certificate[name])]);
  return { ...capital, ...Object.fromEntries(totals) };
}

function normalizeBusiness(business: Business): Business {
  const { statement } = business;
  return statement
    ? { ...business, revenueCents: statement.revenueCents, expenseCents: statement.expenseCents }
    : business;
}

export function countBusinessHomeOfficeDays(person: Person): number {
  return sumBy(listBusinesses(person), (business) => business.statement?.homeOfficeDayCount);
}

/** § 4 (5) no. 6c EStG: one maximum for all activities. A job gets the days that the businesses leave. */
function limitHomeOfficeDays(person: Person): Person["homeOfficeDayCount"] {
  const businessDayCount = countBusinessHomeOfficeDays(person);
  if (!businessDayCount || !person.homeOfficeDayCount) return person.homeOfficeDayCount;
  return Math.min(person.homeOfficeDayCount, HOME_OFFICE_MAXIMUM_DAY_COUNT - businessDayCount);
}

/** Studies get the days that the businesses and the job leave. */
function limitHomeStudyDays(person: Person): Person["education"] {
  const [education, businessDayCount] = [person.education, countBusinessHomeOfficeDays(person)];
  if (!businessDayCount || !education?.homeDayCount) return education;
  const unusedDayCount = HOME_OFFICE_MAXIMUM_DAY_COUNT - businessDayCount - (limitHomeOfficeDays(person) ?? 0);
  return { ...education, homeDayCount: Math.min(education.homeDayCount, unusedDayCount) };
}

function normalizePerson(person: Person, parameters: YearParameters): Person {
  return {
    ...person,
    employments: mapItems(person.employments ?? {}, (employment) => normalizeEmployment(employment, parameters)),
    commutes: mapItems(person.commutes ?? {}, normalizeCommute),
    businesses: person.businesses && mapItems(person.businesses, normalizeBusiness),
    homeOfficeDayCount: limitHomeOfficeDays(person),
    education: limitHomeStudyDays(person),
    capital: person.capital && normalizeCapital(person.capital),
  };
}

/** Derives the engine's fields from answers without hidden ones, and assumes unanswered contributions. */
export function normalizeAnswers(visibleAnswers: Answers, year: number): Answers {
  const { taxpayer, spouse } = visibleAnswers;
  return {
    ...visibleAnswers,
    taxpayer: taxpayer && normalizePerson(taxpayer, YEAR_TABLE[year]),
    spouse: spouse && normalizePerson(spouse, YEAR_TABLE[year]),
  };
}
