// Live feedback on what an answer is worth, computed by the engine's own functions.
import type { Answers, Person } from "@/lib/api/types";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import { calculateCommuteAllowance } from "@/lib/tax/commute";
import { sumDetails } from "@/lib/tax/explanation";
import { sumBy } from "@/lib/tax/money";
import { sumStatementLine } from "@/lib/tax/provisionExpenses";
import type { YearParameters } from "@/lib/tax/types";
import { calculateHomeOfficeAllowance, itemizeWorkExpenses } from "@/lib/tax/workExpenses";

import { dropHiddenAnswers, normalizeAnswers } from "./normalization";
import { expandCatalog } from "./steps";
import type { Step } from "./types";

// A five-day week without any holiday.
const MAX_PLAUSIBLE_WORK_DAY_COUNT = 260;

/** The keys are translation keys under `hints`. */
export interface Hint {
  titleKey: string;
  textKey: string;
  values: Record<string, number>;
}

type HintFactory = (person: Person, parameters: YearParameters, itemId: string | null) => Hint | null;

function createAllowanceHint(
  titleKey: string,
  values: Hint["values"],
  person: Person,
  parameters: YearParameters,
): Hint {
  const expenseCents = sumDetails(itemizeWorkExpenses(person, parameters).ordinaryDetails);
  const allowanceCents = parameters.employeeAllowanceCents;
  const workDayCount =
    (person.homeOfficeDayCount ?? 0) + sumBy(Object.values(person.commutes ?? {}), (c) => c.dayCount);
  const allowanceKey = expenseCents > allowanceCents ? "aboveAllowance" : "belowAllowance";
  const textKey = workDayCount > MAX_PLAUSIBLE_WORK_DAY_COUNT ? "tooManyDays" : allowanceKey;
  return { titleKey, textKey, values: { ...values, expenseCents, allowanceCents, workDayCount } };
}

const createCommuteHint: HintFactory = (person, parameters, itemId) => {
  const commute = person.commutes?.[itemId ?? ""];
  if (!commute?.distanceKm || !commute.dayCount) return null;
  const amountCents = calculateCommuteAllowance(commute, parameters);
  return createAllowanceHint(
    "commute",
    { distanceKm: commute.distanceKm, count: commute.dayCount, amountCents },
    person,
    parameters,
  );
};

const createHomeOfficeHint: HintFactory = (person, parameters) => {
  const count = person.homeOfficeDayCount ?? 0;
  const amountCents = calculateHomeOfficeAllowance(count, parameters);
  return count > 0 ? createAllowanceHint("homeOffice", { count, amountCents }, person, parameters) : null;
};

const createTotalHint: HintFactory = (person, parameters) => {
  const hint = createAllowanceHint("total", {}, person, parameters);
  return hint.values.expenseCents > 0 ? hint : null;
};

/** Guards against entering the contributions of line 25 a second time. */
function createPayrollHealthHint(person: Person): Hint | null {
  const amountCents = sumStatementLine(person, "healthInsuranceCents");
  return amountCents > 0 ? { titleKey: "payrollHealth", textKey: "payrollHealthText", values: { amountCents } } : null;
}

function createHealthTypeHint(person: Person): Hint | null {
  const isPrivate = sumStatementLine(person, "privateHealthSubsidyCents") > 0;
  return isPrivate
    ? { titleKey: "privateCover", textKey: "privateCoverText", values: {} }
    : createPayrollHealthHint(person);
}

function createPremiumHint(person: Person): Hint {
  const subsidyLines = ["statutoryHealthSubsidyCents", "privateHealthSubsidyCents", "careSubsidyCents"] as const;
  const amountCents = sumBy([...subsidyLines], (line) => sumStatementLine(person, line));
  const textKey = amountCents > 0 ? "subsidyKnown" : "subsidyUnknown";
  return createPayrollHealthHint(person) ?? { titleKey: "subsidy", textKey, values: { amountCents } };
}

const HINT_FACTORIES_BY_PAGE_ID: Partial<Record<string, HintFactory>> = {
  commuteRoute: createCommuteHint,
  transportMode: createCommuteHint,
  homeOffice: createHomeOfficeHint,
  workExpenses: createTotalHint,
  healthInsuranceType: createHealthTypeHint,
  healthPremiums: createPremiumHint,
};

export function createHint(step: Step, answers: Answers, year: number): Hint | null {
  const createPageHint = HINT_FACTORIES_BY_PAGE_ID[step.entry.id];
  if (!createPageHint) return null;
  const visibleAnswers = dropHiddenAnswers(answers, expandCatalog(answers, year));
  // The employments are taken as typed, because a hint must not quote an assumed contribution.
  const person = {
    ...normalizeAnswers(visibleAnswers, year).taxpayer,
    employments: visibleAnswers.taxpayer?.employments,
  };
  return createPageHint(person, YEAR_TABLE[year], step.itemId);
}
