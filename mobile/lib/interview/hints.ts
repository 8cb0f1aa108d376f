// Live feedback on what an answer is worth, computed by the engine's own functions.
import type { Answers } from "@/lib/api/types";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import { calculateCommuteAllowance } from "@/lib/tax/commute";
import { sumDetails } from "@/lib/tax/explanation";
import { sumBy } from "@/lib/tax/money";
import { sumStatementLine } from "@/lib/tax/provisionExpenses";
import { calculateHomeOfficeAllowance, itemizeWorkExpenses } from "@/lib/tax/workExpenses";

import { evaluateAnswers } from "./evaluation";
import type { Step } from "./types";

const PAGE_IDS_WITH_HINT = ["commuteRoute", "transportMode", "homeOffice", "workExpenses", "healthPremiums"];
// A five-day week without any holiday.
const MAX_PLAUSIBLE_WORK_DAY_COUNT = 260;

/** The keys are translation keys under `hints`. */
export interface Hint {
  titleKey: string;
  textKey: string;
  values: Record<string, number>;
}

export function createHint(step: Step, answers: Answers, year: number): Hint | null {
  if (!PAGE_IDS_WITH_HINT.includes(step.entry.id)) return null;
  const parameters = YEAR_TABLE[year];
  const person = evaluateAnswers(answers, year, "").normalizedAnswers.taxpayer ?? {};
  const expenseCents = sumDetails(itemizeWorkExpenses(person, "taxpayer", parameters).ordinaryDetails);
  const allowanceCents = parameters.employeeAllowanceCents;
  const homeOfficeDayCount = person.homeOfficeDayCount ?? 0;
  const workDayCount = homeOfficeDayCount + sumBy(Object.values(person.commutes ?? {}), (commute) => commute.dayCount);

  function createExpenseHint(titleKey: string, values: Hint["values"]): Hint {
    const allowanceKey = expenseCents > allowanceCents ? "aboveAllowance" : "belowAllowance";
    const textKey = titleKey !== "total" && workDayCount > MAX_PLAUSIBLE_WORK_DAY_COUNT ? "tooManyDays" : allowanceKey;
    return { titleKey, textKey, values: { ...values, expenseCents, allowanceCents, workDayCount } };
  }

  switch (step.entry.id) {
    case "commuteRoute":
    case "transportMode": {
      const commute = person.commutes?.[step.itemId ?? ""];
      if (!commute?.distanceKm || !commute.dayCount) return null;
      const amountCents = calculateCommuteAllowance(commute, parameters);
      return createExpenseHint("commute", { distanceKm: commute.distanceKm, count: commute.dayCount, amountCents });
    }
    case "homeOffice": {
      const amountCents = calculateHomeOfficeAllowance(homeOfficeDayCount, parameters);
      return amountCents > 0 ? createExpenseHint("homeOffice", { count: homeOfficeDayCount, amountCents }) : null;
    }
    case "workExpenses":
      return expenseCents > 0 ? createExpenseHint("total", {}) : null;
    case "healthPremiums": {
      const subsidyLines = ["statutoryHealthSubsidyCents", "privateHealthSubsidyCents", "careSubsidyCents"] as const;
      const amountCents = sumBy([...subsidyLines], (line) => sumStatementLine(person, line));
      return {
        titleKey: "subsidy",
        textKey: amountCents > 0 ? "subsidyKnown" : "subsidyUnknown",
        values: { amountCents },
      };
    }
    default:
      return null;
  }
}
