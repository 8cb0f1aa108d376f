// "Worth a look": deductions that the return does not claim, each valued by running the engine on an example.
import type { Answers } from "@/lib/api/types";
import { CHILDCARE_AGE_LIMIT } from "@/lib/generated/statutoryValues";
import { getAnswer } from "@/lib/interview/paths";
import { getYear } from "@/lib/tax/dates";
import { sumBy } from "@/lib/tax/money";
import { PERSON_ROLES, type PersonRole } from "@/lib/tax/types";

import { estimateWithChanges, type EngineInput } from "./whatIf";

const MAX_SUGGESTION_COUNT = 5;
// A five-day week with six weeks of holiday.
const USUAL_WORK_DAY_COUNT = 230;
const MIN_HOME_OFFICE_DAY_COUNT = 20;

export interface Suggestion {
  /** A translation key under `suggestions`. */
  id: string;
  person?: PersonRole;
  /** The figures of the example, for its text. */
  values: Record<string, number>;
  /** The answer whose question leads to the deduction. */
  questionPath: string;
  gainCents: number;
}

interface Example extends Omit<Suggestion, "gainCents"> {
  /** The example applies only while this path holds no amount or item. */
  path: string;
  value: unknown;
}

function createAmountExample(
  id: string,
  path: string,
  amountCents: number,
  questionPath = "household.topics",
): Example {
  return { id, path, value: amountCents, values: { amountCents }, questionPath };
}

function listWorkExamples(role: PersonRole, answers: Answers): Example[] {
  const person = answers[role];
  if (Object.keys(person?.employments ?? {}).length === 0) return [];
  const commuteDayCount = sumBy(Object.values(person?.commutes ?? {}), (commute) => commute.dayCount);
  const freeDayCount = USUAL_WORK_DAY_COUNT - commuteDayCount - (person?.homeOfficeDayCount ?? 0);
  const createExample = (id: string, name: string, value: unknown, values: Example["values"]): Example => {
    const path = `${role}.${name}`;
    return { id, person: role, path, value, values, questionPath: path };
  };
  const route = { distanceKm: 25, dayCount: freeDayCount };
  const trips = { drivenKm: 1_000, partialDayCount: 10 };
  return [
    ...(freeDayCount < MIN_HOME_OFFICE_DAY_COUNT
      ? []
      : [
          createExample("commute", "commutes", { example: route }, route),
          createExample("homeOffice", "homeOfficeDayCount", freeDayCount, { dayCount: freeDayCount }),
        ]),
    createExample("equipment", "workExpenses", { example: { amountCents: 900_00 } }, { amountCents: 900_00 }),
    {
      ...createExample("businessTrips", "businessTrips", trips, trips),
      questionPath: role === "spouse" ? "household.spouseTopics" : "household.topics",
    },
  ];
}

function listChildcareExamples({ normalizedAnswers, year }: EngineInput): Example[] {
  return Object.entries(normalizedAnswers.children ?? {})
    .filter(
      ([, { birthDate, childcareCents }]) =>
        !childcareCents && birthDate && year - getYear(birthDate) < CHILDCARE_AGE_LIMIT,
    )
    .slice(0, 1)
    .map(([id]) =>
      createAmountExample("childcare", `children.${id}.childcareCents`, 1_500_00, `children.${id}.topics`),
    );
}

function isUnclaimed(answers: Answers, path: string): boolean {
  const value = getAnswer(answers, path);
  return typeof value === "object" ? Object.keys(value ?? {}).length === 0 : !value;
}

/** The most common deductions come first. One that would not change this return's result is left out. */
export function listSuggestions(input: EngineInput): Suggestion[] {
  const answers = input.normalizedAnswers;
  const examples = [
    ...listChildcareExamples(input),
    createAmountExample("householdServices", "deductions.householdServiceCents", 400_00),
    ...PERSON_ROLES.flatMap((role) => listWorkExamples(role, answers)),
    createAmountExample("craftsmen", "deductions.craftsmanLaborCents", 500_00),
    createAmountExample("donations", "deductions.donationCents", 200_00),
    createAmountExample("otherInsurance", "taxpayer.insurance.otherInsuranceCents", 300_00),
  ];
  const { resultCents } = estimateWithChanges(input, {});
  return examples
    .filter(({ path }) => isUnclaimed(answers, path))
    .map(({ path, value, ...example }) => ({
      ...example,
      gainCents: estimateWithChanges(input, { [path]: value }).resultCents - resultCents,
    }))
    .filter(({ gainCents }) => gainCents >= 1_00)
    .slice(0, MAX_SUGGESTION_COUNT);
}
