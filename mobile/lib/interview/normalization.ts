// Turns answers as typed into the input of the engine.
import type { Answers, Commute, Employment } from "@/lib/api/types";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import { floorDivide, sumCents } from "@/lib/tax/money";
import type { ContributionRates, YearParameters } from "@/lib/tax/types";

import { deleteAnswer, resolvePath } from "./paths";
import type { Step } from "./types";

export function dropHiddenAnswers(answers: Answers, steps: Step[]): Answers {
  const visiblePaths = new Set(
    steps.flatMap((step) => step.visibleFields.map((f) => resolvePath(f.path, step.itemId))),
  );
  return steps
    .flatMap(({ entry, itemId }) => (entry.type === "page" ? entry.fields.map((f) => resolvePath(f.path, itemId)) : []))
    .filter((path) => !visiblePaths.has(path))
    .reduce(deleteAnswer, answers);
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

export function hasAssumedContributions(answers: Answers, year: number): boolean {
  return Object.values(answers.taxpayer?.employments ?? {}).some(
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

/** Derives the engine's fields from the result of dropHiddenAnswers, and assumes unanswered contributions. */
export function normalizeAnswers(visibleAnswers: Answers, year: number): Answers {
  const taxpayer = visibleAnswers.taxpayer ?? {};
  const employments = mapItems(taxpayer.employments ?? {}, (item) => normalizeEmployment(item, YEAR_TABLE[year]));
  const commutes = mapItems(taxpayer.commutes ?? {}, normalizeCommute);
  return { ...visibleAnswers, taxpayer: { ...taxpayer, employments, commutes } };
}
