// Verlustabzug, § 10d EStG.
import * as law from "@/lib/generated/statutoryValues";

import { adjustDetails, createDetail, itemizeAmount } from "./explanation";
import { allocateEuros, ceilPercentToEuro, ceilToEuro, sumCents } from "./money";
import { listPersons, type TaxUnit } from "./taxUnit";
import type { Details, LossBalances } from "./types";

/** R 10d (1) EStR: the negative sum of all incomes, before the reliefs of §§ 24a and 24b. */
export function calculateLoss(incomesCents: number[]): number {
  return Math.max(0, -sumCents(...incomesCents));
}

/** A negative total income is transferred to other years, so the remaining steps start from zero (BFH IX R 6/21). */
export function itemizeLossTransfer(totalIncomeCents: number, lossCents: number): Details {
  const details = itemizeAmount("lossTransfer", lossCents);
  return adjustDetails(details, Math.max(0, -totalIncomeCents), "unusedRelief");
}

function listCarriedLosses(unit: TaxUnit): number[] {
  return listPersons(unit).map((person) => ceilToEuro(person.carriedLosses?.generalCents ?? 0));
}

/** The deduction is compulsory, and uses the loss up even where the income would have been tax-free. */
export function itemizeLossDeduction(unit: TaxUnit, totalIncomeCents: number): Details {
  const carriedCents = sumCents(...listCarriedLosses(unit));
  if (carriedCents === 0) return [];
  const incomeCents = Math.max(0, totalIncomeCents);
  const unrestrictedCents = Math.min(incomeCents, law.UNRESTRICTED_LOSS_DEDUCTION_CENTS * unit.incomes.length);
  const excessCents = ceilPercentToEuro(incomeCents - unrestrictedCents, unit.parameters.lossDeductionExcessPercent);
  const details = [createDetail("lossCarryForward", carriedCents)];
  return adjustDetails(details, Math.min(carriedCents, unrestrictedCents + excessCents), "remainingLoss");
}

/** § 62d EStDV: spouses share a new loss by their own losses, and a deduction by their balances. */
export function calculateRemainingLosses(
  unit: TaxUnit,
  incomesCents: number[],
  deductedCents: number,
): Record<string, LossBalances> {
  const carriedCents = listCarriedLosses(unit);
  const unusedCents = allocateEuros(sumCents(...carriedCents) - deductedCents, carriedCents);
  const ownLossesCents = incomesCents.map((cents) => Math.max(0, -cents));
  const newCents = allocateEuros(calculateLoss(incomesCents), ownLossesCents);
  return Object.fromEntries(
    unit.incomes.map((income, index) => [
      income.role,
      {
        generalCents: unusedCents[index] + newCents[index],
        shareCents: unit.capitalIncomes[index].remainingShareLossCents,
        capitalCents: unit.capitalIncomes[index].remainingOtherLossCents,
        cryptoCents: income.crypto.remainingLossCents,
        serviceCents: income.services.remainingLossCents,
      },
    ]),
  );
}
