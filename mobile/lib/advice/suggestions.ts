// "Worth a look": deductions that the return does not claim, each valued by running the engine on an example.
import type { Answers } from "@/lib/api/types";
import { CHILDCARE_AGE_LIMIT, HOME_OFFICE_MAXIMUM_DAY_COUNT } from "@/lib/generated/statutoryValues";
import { countBusinessHomeOfficeDays } from "@/lib/interview/normalization";
import { getAnswer } from "@/lib/interview/paths";
import { getYear } from "@/lib/tax/dates";
import { sumBy } from "@/lib/tax/money";
import { PERSON_ROLES, type PersonRole } from "@/lib/tax/types";

import { estimateWithChanges, type EngineInput } from "./whatIf";

const MAX_SUGGESTION_COUNT = 5;
const MIN_GAIN_CENTS = 20_00;
// A five-day week with six weeks of holiday.
const USUAL_WORK_DAY_COUNT = 230;
const MIN_EXAMPLE_DAY_COUNT = 20;

export interface Suggestion {
  /** A translation key under `suggestions`. */
  id: string;
  person?: PersonRole;
  childName?: string | null;
  /** The figures of the example, for its text. */
  values: Record<string, number>;
  /** The answer that claims the deduction. The suggestion applies only while it holds no amount or item. */
  path: string;
  /** The multiple choice and its option that make the question about path appear. */
  gate?: { path: string; option: string };
  gainCents: number;
}

type Example = Omit<Suggestion, "gainCents"> & { value: unknown };

function createAmountExample(id: string, path: string, amountCents: number, option = id): Example {
  return { id, path, value: amountCents, values: { amountCents }, gate: { path: "household.topics", option } };
}

function listWorkExamples(role: PersonRole, answers: Answers): Example[] {
  const person = answers[role];
  if (Object.keys(person?.employments ?? {}).length === 0) return [];
  const commuteDayCount = sumBy(Object.values(person?.commutes ?? {}), (commute) => commute.dayCount);
  const freeDayCount = USUAL_WORK_DAY_COUNT - commuteDayCount - (person?.homeOfficeDayCount ?? 0);
  const dayCount = Math.min(freeDayCount, HOME_OFFICE_MAXIMUM_DAY_COUNT);

  function createExample(id: string, name: string, value: unknown, values: Example["values"]): Example {
    return { id, person: role, path: `${role}.${name}`, value, values };
  }

  const homeDayCount = Math.min(dayCount, HOME_OFFICE_MAXIMUM_DAY_COUNT - countBusinessHomeOfficeDays(person ?? {}));
  const route = { distanceKm: 25, dayCount };
  const trips = { drivenKm: 1_000, partialDayCount: 10 };
  const dayExamples = [
    createExample("commute", "commutes", { example: route }, route),
    createExample("homeOffice", "homeOfficeDayCount", homeDayCount, { dayCount: homeDayCount }),
  ];
  const gate = { path: role === "spouse" ? "household.spouseTopics" : "household.topics", option: "businessTrips" };
  return [
    ...(dayCount < MIN_EXAMPLE_DAY_COUNT ? [] : dayExamples),
    createExample("equipment", "workExpenses", { example: { amountCents: 900_00 } }, { amountCents: 900_00 }),
    { ...createExample("businessTrips", "businessTrips", trips, trips), gate },
  ];
}

function listChildcareExamples({ normalizedAnswers, year }: EngineInput): Example[] {
  return Object.entries(normalizedAnswers.children ?? {})
    .filter(([, child]) => !child.childcareCents && year - getYear(child.birthDate ?? "") < CHILDCARE_AGE_LIMIT)
    .slice(0, 1)
    .map(([id, child]) => ({
      ...createAmountExample("childcare", `children.${id}.childcareCents`, 1_500_00),
      childName: child.firstName,
      gate: { path: `children.${id}.topics`, option: "childcare" },
    }));
}

function isUnclaimed(answers: Answers, path: string): boolean {
  const value = getAnswer(answers, path);
  return typeof value === "object" ? !Object.values(value ?? {}).some(Boolean) : !value;
}

/** The most common deductions come first. One that would gain less than MIN_GAIN_CENTS is left out. */
export function listSuggestions(input: EngineInput): Suggestion[] {
  const answers = input.normalizedAnswers;
  const examples = [
    ...listChildcareExamples(input),
    createAmountExample("householdServices", "deductions.householdServiceCents", 400_00),
    ...PERSON_ROLES.flatMap((role) => listWorkExamples(role, answers)),
    createAmountExample("craftsmen", "deductions.craftsmanLaborCents", 500_00, "householdServices"),
    createAmountExample("donations", "deductions.donationCents", 200_00),
    createAmountExample("otherInsurance", "taxpayer.insurance.otherInsuranceCents", 300_00),
  ];
  const { resultCents } = estimateWithChanges(input, {});
  return examples
    .filter(({ path }) => isUnclaimed(answers, path))
    .map(({ value, ...example }) => ({
      ...example,
      gainCents: estimateWithChanges(input, { [example.path]: value }).resultCents - resultCents,
    }))
    .filter(({ gainCents }) => gainCents >= MIN_GAIN_CENTS)
    .slice(0, MAX_SUGGESTION_COUNT);
}
