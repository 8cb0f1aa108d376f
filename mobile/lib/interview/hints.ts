// Live feedback on what an answer is worth, computed by the engine's own functions.
import type { Answers, Person } from "@/lib/api/types";
import { EMPLOYEE_ALLOWANCE_CENTS } from "@/lib/generated/statutoryValues";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import { listBusinesses } from "@/lib/tax/business";
import { calculateDistanceAllowance } from "@/lib/tax/commute";
import { sumDetails } from "@/lib/tax/explanation";
import { sumBy } from "@/lib/tax/money";
import { isWithinHoldingPeriod } from "@/lib/tax/otherIncome";
import type { YearParameters } from "@/lib/tax/types";
import { sumWageStatementLines } from "@/lib/tax/wageStatements";
import { calculateHomeOfficeAllowance, itemizeWorkExpenses } from "@/lib/tax/workExpenses";

import { dropHiddenAnswers, normalizeAnswers } from "./normalization";
import { getAnswer } from "./paths";
import { Expansion } from "./steps";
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
  const allowanceCents = EMPLOYEE_ALLOWANCE_CENTS;
  const workDayCount =
    (person.homeOfficeDayCount ?? 0) + sumBy(Object.values(person.commutes ?? {}), (commute) => commute.dayCount);
  const allowanceKey = expenseCents > allowanceCents ? "aboveAllowance" : "belowAllowance";
  const textKey = workDayCount > MAX_PLAUSIBLE_WORK_DAY_COUNT ? "tooManyDays" : allowanceKey;
  return { titleKey, textKey, values: { ...values, expenseCents, allowanceCents, workDayCount } };
}

const createCommuteHint: HintFactory = (person, parameters, itemId) => {
  const commute = person.commutes?.[itemId ?? ""];
  if (!commute?.distanceKm || !commute.dayCount) return null;
  const amountCents = calculateDistanceAllowance(commute.distanceKm, commute.dayCount, parameters);
  return createAllowanceHint(
    "commute",
    { distanceKm: commute.distanceKm, count: commute.dayCount, amountCents },
    person,
    parameters,
  );
};

const createHomeOfficeHint: HintFactory = (person, parameters) => {
  const count = person.homeOfficeDayCount ?? 0;
  const amountCents = calculateHomeOfficeAllowance(count);
  return count > 0 ? createAllowanceHint("homeOffice", { count, amountCents }, person, parameters) : null;
};

const createTotalHint: HintFactory = (person, parameters) => {
  const hint = createAllowanceHint("total", {}, person, parameters);
  return hint.values.expenseCents > 0 ? hint : null;
};

/** The address is asked long after the route, and several commutes have only numbers for names. */
const createWorkplaceHint: HintFactory = ({ commutes }, _parameters, itemId) => {
  const { distanceKm, dayCount } = commutes?.[itemId ?? ""] ?? {};
  if (!distanceKm || !dayCount || Object.keys(commutes ?? {}).length < 2) return null;
  return { titleKey: "workplace", textKey: "workplaceText", values: { distanceKm, count: dayCount } };
};

/** Guards against entering the contributions of line 25 a second time. */
function createPayrollHealthHint(person: Person): Hint | null {
  const amountCents = sumWageStatementLines(person, "healthInsuranceCents");
  return amountCents > 0 ? { titleKey: "payrollHealth", textKey: "payrollHealthText", values: { amountCents } } : null;
}

function createHealthTypeHint(person: Person): Hint | null {
  const isPrivate = sumWageStatementLines(person, "privateHealthSubsidyCents") > 0;
  return isPrivate
    ? { titleKey: "privateCover", textKey: "privateCoverText", values: {} }
    : createPayrollHealthHint(person);
}

function createPremiumHint(person: Person): Hint | null {
  if (!person.employments) return null;
  const subsidyLines = ["statutoryHealthSubsidyCents", "privateHealthSubsidyCents", "careSubsidyCents"] as const;
  const amountCents = sumWageStatementLines(person, ...subsidyLines);
  const textKey = amountCents > 0 ? "subsidyKnown" : "subsidyUnknown";
  return createPayrollHealthHint(person) ?? { titleKey: "subsidy", textKey, values: { amountCents } };
}

const createHoldingPeriodHint: HintFactory = (person, _parameters, itemId) => {
  const sale = person.crypto?.sales?.[itemId ?? ""];
  return sale && !isWithinHoldingPeriod(sale)
    ? { titleKey: "exemptSale", textKey: "exemptSaleText", values: {} }
    : null;
};

const createTurnoverHint: HintFactory = ({ vat }, parameters) => {
  if (vat?.status !== "smallBusiness") return null;
  const limitCents = parameters.smallBusinessRule.previousLimitCents;
  const textKey = (vat.previousTurnoverCents ?? 0) > limitCents ? "turnoverAboveLimit" : "turnoverWithinLimit";
  return { titleKey: "turnoverLimit", textKey, values: { limitCents } };
};

/** The advance returns come close to the payments on the statements, but are not the same. */
function createVatPaymentHint(person: Person): Hint | null {
  const lines = listBusinesses(person).flatMap(({ statement }) => statement?.expenseLines ?? []);
  const amountCents = sumBy(lines, (line) => (line.key === "vatPayment" ? line.amountCents : 0));
  return amountCents > 0 ? { titleKey: "vatPaid", textKey: "vatPaidText", values: { amountCents } } : null;
}

function createCostBasisHint({ vat }: Person): Hint {
  const titleKey = vat?.status === "regular" ? "netCosts" : "grossCosts";
  return { titleKey, textKey: `${titleKey}Text`, values: {} };
}

/** These topics change the result most and are easy to overlook in the long list. */
function createTopicsHint(answers: Answers): Hint | null {
  if (answers.incomeTypes?.some((type) => ["selfEmployed", "trade", "rental"].includes(type))) {
    return { titleKey: "advancePayments", textKey: "advancePaymentsText", values: {} };
  }
  if (answers.household?.borderMove === "arrived" && answers.incomeTypes?.includes("employment")) {
    return { titleKey: "workMove", textKey: "workMoveText", values: {} };
  }
  const isChurchMember = (answers.taxpayer?.religion ?? "none") !== "none";
  return isChurchMember ? { titleKey: "churchChange", textKey: "churchChangeText", values: {} } : null;
}

export function isFromPayslip({ parent, itemId }: Step, answers: Answers): boolean {
  return !!parent && getAnswer(answers, `${parent.path}.${itemId}.source`) === "payslip";
}

const HINT_FACTORIES_BY_PAGE_ID: Partial<Record<string, HintFactory>> = {
  commuteRoute: createCommuteHint,
  transportMode: createCommuteHint,
  workplace: createWorkplaceHint,
  homeOffice: createHomeOfficeHint,
  workExpenses: createTotalHint,
  healthInsuranceType: createHealthTypeHint,
  healthPremiums: createPremiumHint,
  previousTurnover: createTurnoverHint,
  businessExpenses: createCostBasisHint,
  vatAdvancePayments: createVatPaymentHint,
  cryptoDates: createHoldingPeriodHint,
  cryptoAmounts: createHoldingPeriodHint,
};

export function createHint(step: Step, answers: Answers, year: number): Hint | null {
  if (isFromPayslip(step, answers) && step.entry.id !== "statementSource") {
    return { titleKey: "payslip", textKey: "payslipText", values: {} };
  }
  if (step.key === "topics") return createTopicsHint(answers);
  const createPageHint = HINT_FACTORIES_BY_PAGE_ID[step.entry.id];
  if (!createPageHint) return null;
  const role = step.entry.person ?? "taxpayer";
  const visibleAnswers = dropHiddenAnswers(answers, new Expansion(answers, year));
  // The employments are taken as typed, because a hint must not quote an assumed contribution.
  const person = { ...normalizeAnswers(visibleAnswers, year)[role], employments: visibleAnswers[role]?.employments };
  return createPageHint(person, YEAR_TABLE[year], step.itemId);
}
