// Einkünfte aus Kapitalvermögen, § 20 EStG. Spouses who are assessed jointly share losses and the saver allowance.
import type { Person } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { adjustDetails, createDetail, dropZeroDetails, sumDetails } from "./explanation";
import { itemizeFunds } from "./funds";
import { allocateEuros, ceilToEuro, floorDivide, floorToEuro, sumBy, sumCents } from "./money";
import type { Details, YearParameters } from "./types";

/** One person's year. The details add up to shareCents + otherCents, each of which is negative for a net loss. */
interface CapitalReceipts {
  details: Details;
  shareCents: number;
  otherCents: number;
  carriedShareCents: number;
  carriedOtherCents: number;
  foreignTaxCents: number;
}

/** The details add up to the person's taxable capital income. */
export interface CapitalIncome {
  details: Details;
  foreignTaxCents: number;
  remainingShareLossCents: number;
  remainingOtherLossCents: number;
}

interface LossOffset {
  afterCurrentLossesCents: number;
  afterCarriedLossesCents: number;
  remainingShareLossCents: number;
  remainingOtherLossCents: number;
}

const NO_CAPITAL_INCOME: CapitalIncome = {
  details: [],
  foreignTaxCents: 0,
  remainingShareLossCents: 0,
  remainingOtherLossCents: 0,
};

function calculateCapitalReceipts(person: Person, parameters: YearParameters): CapitalReceipts {
  const capital = person.capital ?? {};
  const broker = capital.broker ?? {};
  const shareLossCents = ceilToEuro(sumCents(capital.shareLossCents, broker.shareLossCents));
  const brokerShareGainCents = floorToEuro(broker.shareGainCents ?? 0);
  const details = dropZeroDetails([
    createDetail("bankIncome", floorToEuro(capital.incomeCents ?? 0)),
    createDetail("brokerInterest", floorToEuro(broker.interestCents ?? 0)),
    createDetail("brokerDividends", floorToEuro(broker.dividendCents ?? 0)),
    createDetail("brokerShareGains", brokerShareGainCents),
    createDetail("brokerOtherGains", floorToEuro(broker.otherGainCents ?? 0)),
    ...itemizeFunds(Object.values(capital.funds ?? {}), parameters),
    createDetail("shareLosses", -shareLossCents),
    createDetail("capitalLosses", -ceilToEuro(sumCents(capital.otherLossCents, broker.otherLossCents))),
  ]);
  const shareCents = floorToEuro(capital.shareGainCents ?? 0) + brokerShareGainCents - shareLossCents;
  const treatyMaximumCents = floorDivide((broker.dividendCents ?? 0) * law.TREATY_DIVIDEND_TAX_PERCENT, 100);
  return {
    details,
    shareCents,
    otherCents: sumDetails(details) - shareCents,
    carriedShareCents: ceilToEuro(person.carriedLosses?.shareCents ?? 0),
    carriedOtherCents: ceilToEuro(person.carriedLosses?.capitalCents ?? 0),
    foreignTaxCents: sumCents(
      capital.creditedForeignTaxCents,
      capital.creditableForeignTaxCents,
      Math.min(broker.dividendTaxCents ?? 0, treatyMaximumCents),
    ),
  };
}

/** § 20 (6) EStG: share losses offset share gains only, and this year's losses go before carried ones. */
function offsetLosses(receipts: CapitalReceipts[]): LossOffset {
  const shareCents = sumBy(receipts, (own) => own.shareCents);
  const carriedShareCents = sumBy(receipts, (own) => own.carriedShareCents);
  const carriedOtherCents = sumBy(receipts, (own) => own.carriedOtherCents);
  const netCents = Math.max(0, shareCents) + sumBy(receipts, (own) => own.otherCents);
  const incomeCents = Math.max(0, netCents);
  const usedShareCents = Math.min(carriedShareCents, Math.max(0, shareCents), incomeCents);
  const usedOtherCents = Math.min(carriedOtherCents, incomeCents - usedShareCents);
  return {
    afterCurrentLossesCents: incomeCents,
    afterCarriedLossesCents: incomeCents - usedShareCents - usedOtherCents,
    remainingShareLossCents: carriedShareCents - usedShareCents + Math.max(0, -shareCents),
    remainingOtherLossCents: carriedOtherCents - usedOtherCents + Math.max(0, -netCents),
  };
}

/** § 20 (9) EStG: what one spouse cannot use passes to the other. */
function allocateSaverAllowance(incomesCents: number[]): number[] {
  const unusedCents = sumBy(incomesCents, (cents) => Math.max(0, law.SAVER_ALLOWANCE_CENTS - cents));
  return incomesCents.map((cents) => Math.min(cents, law.SAVER_ALLOWANCE_CENTS + unusedCents));
}

/** Losses are offset for all persons together. The result is allocated by each person's separate result. */
export function calculateCapitalIncomes(persons: Person[], parameters: YearParameters): CapitalIncome[] {
  if (!persons.some((person) => person.capital || person.carriedLosses)) return persons.map(() => NO_CAPITAL_INCOME);
  const receipts = persons.map((person) => calculateCapitalReceipts(person, parameters));
  const separateOffsets = receipts.map((own) => offsetLosses([own]));
  const jointOffset = offsetLosses(receipts);

  function allocateJointAmount(name: keyof LossOffset, fallbackWeights?: number[]): number[] {
    const weights = separateOffsets.map((offset) => offset[name]);
    return allocateEuros(jointOffset[name], weights.some(Boolean) ? weights : (fallbackWeights ?? weights));
  }

  // The joint offset can leave a loss where no separate offset does. It is then allocated by the losses incurred.
  const shareWeights = receipts.map((own) => own.carriedShareCents + Math.max(0, -own.shareCents));
  const otherWeights = receipts.map((own) => own.carriedOtherCents + Math.max(0, -own.otherCents));
  const currentCents = allocateJointAmount("afterCurrentLossesCents");
  const netCents = allocateJointAmount("afterCarriedLossesCents");
  const shareLossesCents = allocateJointAmount("remainingShareLossCents", shareWeights);
  const otherLossesCents = allocateJointAmount("remainingOtherLossCents", otherWeights);
  const allowancesCents = allocateSaverAllowance(netCents);
  return receipts.map((own, index) => {
    let details = adjustDetails(own.details, separateOffsets[index].afterCurrentLossesCents, "restrictedLoss");
    details = adjustDetails(details, currentCents[index], "spouseLossOffset");
    details = adjustDetails(details, netCents[index], "carriedLoss");
    return {
      details: adjustDetails(details, netCents[index] - allowancesCents[index], "saverAllowance"),
      foreignTaxCents: own.foreignTaxCents,
      remainingShareLossCents: shareLossesCents[index],
      remainingOtherLossCents: otherLossesCents[index],
    };
  });
}
