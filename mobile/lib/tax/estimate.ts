// The entry point of the engine. The server's erstatto.tax has the same modules and must agree to the cent.
import type { Answers, Estimate } from "@/lib/api/types";
import { YEAR_TABLE } from "@/lib/generated/yearTable";

import { assessUnit } from "./assessment";
import { calculateTradeTax, listTrades } from "./business";
import { assignDetails, sumDetails } from "./explanation";
import {
  calculateResult,
  INCOME_TAX_LINES,
  listLines,
  sumLines,
  TAXABLE_INCOME_LINES,
  TOTAL_INCOME_LINES,
} from "./lines";
import { calculateLoss, calculateRemainingLosses } from "./losses";
import { sumBy } from "./money";
import { listTaxUnits } from "./taxUnit";
import type { DetailsByLine, LineKey, LossBalances, PersonRole } from "./types";

/** Adds the details of one spouse's individual assessment to each line. */
function appendSpouseDetails(details: DetailsByLine, spouseDetails: DetailsByLine, role: PersonRole): DetailsByLine {
  const combined = { ...details };
  for (const key of Object.keys(spouseDetails) as LineKey[]) {
    combined[key] = (details[key] ?? []).concat(assignDetails(spouseDetails[key] ?? [], role));
  }
  return combined;
}

/** Computes the return from normalized answers. An absent field counts as zero or as the ordinary case. */
export function calculateEstimate(answers: Answers, year: number, computedAt: string): Estimate {
  let details: DetailsByLine = {};
  const remainingLosses: Record<string, LossBalances> = {};
  const individualResultsCents: Record<string, number> = {};
  let lossCents = 0;
  let tradeTaxCents = 0;
  for (const unit of listTaxUnits(answers, YEAR_TABLE[year])) {
    const assessment = assessUnit(unit);
    const role = unit.individualRole;
    const { incomesCents } = assessment.base;
    details = role ? appendSpouseDetails(details, assessment.details, role) : assessment.details;
    if (role) individualResultsCents[role] = calculateResult(assessment.details);
    const deductedCents = sumDetails(assessment.details.lossDeduction ?? []);
    Object.assign(remainingLosses, calculateRemainingLosses(unit, incomesCents, deductedCents));
    lossCents += calculateLoss(incomesCents);
    tradeTaxCents += sumBy(unit.incomes, ({ person }) => sumBy(listTrades(person), calculateTradeTax));
  }

  const sumLine = (key: LineKey): number => sumDetails(details[key] ?? []);
  return {
    totalIncomeCents: sumLines(details, TOTAL_INCOME_LINES),
    workExpenseCents: sumLine("workExpenses"),
    provisionExpenseCents: sumLine("provisionExpenses"),
    extraordinaryBurdenCents: sumLine("extraordinaryBurdens"),
    taxableIncomeCents: sumLines(details, TAXABLE_INCOME_LINES),
    tariffTaxCents: sumLine("incomeTax"),
    incomeTaxCents: sumLines(details, INCOME_TAX_LINES),
    soliCents: sumLine("soli"),
    churchTaxCents: sumLine("churchTax"),
    withheldCents: sumLine("withheld"),
    resultCents: calculateResult(details),
    computedAt,
    lines: listLines(details),
    tradeTaxCents,
    lossCents,
    remainingLosses,
    individualResultsCents,
  };
}
