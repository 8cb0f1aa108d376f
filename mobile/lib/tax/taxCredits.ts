// Steuerermäßigungen in the order of R 2 (2) EStR. Each stops at a tax of zero.
import * as law from "@/lib/generated/statutoryValues";

import { calculateCreditableTradeTax, listTrades } from "./business";
import { splitPartyDonations } from "./donations";
import { adjustDetails, createDetail, itemizeAmount, sumDetails } from "./explanation";
import { ceilPercentToEuro, ceilToEuro, multiplyAndDivide, sumBy } from "./money";
import type { IncomeBase } from "./taxableIncome";
import { calculateCostShare, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";

const HOUSEHOLD_CREDITS = [
  {
    key: "householdMiniJob",
    fieldName: "householdMiniJobCents",
    maximumCents: law.HOUSEHOLD_MINI_JOB_CREDIT_MAXIMUM_CENTS,
  },
  {
    key: "householdServices",
    fieldName: "householdServiceCents",
    maximumCents: law.HOUSEHOLD_SERVICE_CREDIT_MAXIMUM_CENTS,
  },
  { key: "craftsmen", fieldName: "craftsmanLaborCents", maximumCents: law.CRAFTSMAN_CREDIT_MAXIMUM_CENTS },
] as const;

/** § 35 EStG: at most the part of taxCents that falls on the positive trade income. */
function itemizeTradeTaxCredit(unit: TaxUnit, base: IncomeBase, taxCents: number): Details {
  const creditableCents = sumBy(unit.incomes, ({ person }) => sumBy(listTrades(person), calculateCreditableTradeTax));
  if (creditableCents === 0) return [];
  const amountsCents = unit.incomes.flatMap((income) => [income.employment.incomeCents, ...income.nonWageAmountsCents]);
  const positiveCents = sumBy([...amountsCents, ...base.capitalAmountsCents], (cents) => Math.max(0, cents));
  const tradeCents = sumBy(unit.incomes, (income) => Math.max(0, income.tradeCents));
  const maximumCents = tradeCents ? ceilToEuro(multiplyAndDivide(taxCents, tradeCents, positiveCents)) : 0;
  const details = [createDetail("tradeTaxCredit", ceilToEuro(creditableCents))];
  return adjustDetails(details, Math.min(sumDetails(details), maximumCents), "tradeTaxCreditCap");
}

/** § 35a EStG. The caps apply per household, so individually assessed spouses divide them like the costs. */
function itemizeHouseholdCredits(unit: TaxUnit): Details {
  const { deductions } = unit;
  const percent = unit.shares.householdServicePercent;
  return HOUSEHOLD_CREDITS.filter(({ fieldName }) => deductions[fieldName]).map(({ key, fieldName, maximumCents }) => {
    const paidCents = deductions[fieldName] ?? 0;
    const ownCents = ceilPercentToEuro(calculateCostShare(unit, paidCents, percent), law.HOUSEHOLD_CREDIT_PERCENT);
    const cents = Math.min(ownCents, calculateCostShare(unit, maximumCents, percent));
    return createDetail(key, cents, { paidCents, maximumCents });
  });
}

/** The base of the church tax is computed without the trade tax credit, § 51a (2) EStG. */
export function itemizeTaxCredits(
  unit: TaxUnit,
  base: IncomeBase,
  tariffTaxCents: number,
  foreignCreditCents: number,
  hasTradeCredit: boolean,
): Details {
  const [partyCents] = splitPartyDonations(unit);
  const details = itemizeAmount("foreignTaxCredit", foreignCreditCents).concat(
    hasTradeCredit ? itemizeTradeTaxCredit(unit, base, tariffTaxCents - foreignCreditCents) : [],
    itemizeAmount("partyCredit", ceilPercentToEuro(partyCents, law.PARTY_CREDIT_PERCENT)),
    itemizeHouseholdCredits(unit),
  );
  return adjustDetails(details, Math.min(sumDetails(details), tariffTaxCents), "creditsAboveTax");
}
