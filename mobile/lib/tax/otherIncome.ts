// Crypto sales (§ 23 EStG), occasional services (§ 22 no. 3) and part-time work for charities (§ 3 nos. 26, 26a).
import type { EstimateDetail, Person, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { getYear } from "./dates";
import { adjustDetails, createDetail, dropZeroDetails, itemizeAmount, sumDetails } from "./explanation";
import { ceilToEuro, floorToEuro } from "./money";
import type { Details, YearParameters } from "./types";

/** Income whose losses offset only income of the same kind. */
export interface RestrictedIncome {
  details: Details;
  remainingLossCents: number;
}

const NO_RESTRICTED_INCOME: RestrictedIncome = { details: [], remainingLossCents: 0 };

/** A sale on the anniversary of the purchase is still taxable, whatever the number of days is. */
export function isWithinHoldingPeriod({ purchaseDate, saleDate }: Schemas["CryptoSale"]): boolean {
  if (!purchaseDate || !saleDate) return true;
  const yearCount = getYear(saleDate) - getYear(purchaseDate);
  return yearCount < 1 || (yearCount === 1 && saleDate.slice(5) <= purchaseDate.slice(5));
}

function itemizeCryptoSale(sale: Schemas["CryptoSale"]): EstimateDetail {
  const values = { label: sale.label ?? "" };
  if (!isWithinHoldingPeriod(sale)) return createDetail("exemptCryptoSale", 0, values);
  return createDetail("cryptoSale", (sale.proceedsCents ?? 0) - (sale.costCents ?? 0) - (sale.feeCents ?? 0), values);
}

/** Applies the Freigrenze to the year's net amount, and only then the loss of earlier years. */
function restrictIncome(details: Details, thresholdCents: number, carriedLossCents: number): RestrictedIncome {
  const netCents = sumDetails(details);
  const lossCents = ceilToEuro(carriedLossCents);
  if (netCents < 0)
    return { details: adjustDetails(details, 0, "restrictedLoss"), remainingLossCents: lossCents - netCents };
  if (netCents < thresholdCents) {
    return { details: adjustDetails(details, 0, "belowThreshold", { thresholdCents }), remainingLossCents: lossCents };
  }
  const usedCents = Math.min(netCents, lossCents);
  return {
    details: adjustDetails(details, netCents - usedCents, "carriedLoss"),
    remainingLossCents: lossCents - usedCents,
  };
}

/** § 26b EStG: in a joint return, each spouse's remaining loss offsets the other's income of the same kind. */
export function offsetSpouseLosses(own: RestrictedIncome, partner: RestrictedIncome): RestrictedIncome {
  if (own.remainingLossCents === 0 && partner.remainingLossCents === 0) return own;
  const incomeCents = Math.max(0, sumDetails(own.details) - partner.remainingLossCents);
  return {
    details: adjustDetails(own.details, incomeCents, "spouseLossOffset"),
    remainingLossCents: Math.max(0, own.remainingLossCents - sumDetails(partner.details)),
  };
}

export function calculateCryptoIncome(person: Person, parameters: YearParameters): RestrictedIncome {
  if (!person.crypto && !person.carriedLosses) return NO_RESTRICTED_INCOME;
  const crypto = person.crypto ?? {};
  const reportDetails = [
    createDetail("cryptoGains", crypto.gainCents ?? 0),
    createDetail("cryptoLosses", -(crypto.lossCents ?? 0)),
  ];
  let details = [...Object.values(crypto.sales ?? {}).map(itemizeCryptoSale), ...dropZeroDetails(reportDetails)];
  details = adjustDetails(details, floorToEuro(sumDetails(details)), "rounding");
  return restrictIncome(details, parameters.cryptoThresholdCents, person.carriedLosses?.cryptoCents ?? 0);
}

/** Staking rewards share the threshold with all other occasional services. */
export function calculateServiceIncome(person: Person): RestrictedIncome {
  if (!person.sideIncome && !person.crypto && !person.carriedLosses) return NO_RESTRICTED_INCOME;
  const side = person.sideIncome ?? {};
  const details = [
    createDetail("services", floorToEuro(side.serviceIncomeCents ?? 0)),
    createDetail("staking", floorToEuro(person.crypto?.stakingCents ?? 0)),
    createDetail("serviceExpenses", -ceilToEuro(side.serviceExpenseCents ?? 0)),
  ];
  return restrictIncome(dropZeroDetails(details), law.SERVICE_THRESHOLD_CENTS, person.carriedLosses?.serviceCents ?? 0);
}

/** Expenses count only as far as they exceed the tax-free amount. No loss is claimed. */
function itemizeCharityWork(key: string, receiptCents: number, expenseCents: number, allowanceCents: number): Details {
  const incomeCents = floorToEuro(receiptCents);
  let details = itemizeAmount(key, incomeCents);
  details = adjustDetails(details, Math.max(0, incomeCents - allowanceCents), "charityAllowance", { allowanceCents });
  const deductibleCents = Math.max(allowanceCents, ceilToEuro(expenseCents));
  return adjustDetails(details, Math.max(0, incomeCents - deductibleCents), "charityExpenses");
}

export function itemizeCharityIncome(person: Person, parameters: YearParameters): Details {
  const side = person.sideIncome;
  if (!side) return [];
  return [
    ...itemizeCharityWork(
      "instructor",
      side.instructorIncomeCents ?? 0,
      side.instructorExpenseCents ?? 0,
      parameters.instructorAllowanceCents,
    ),
    ...itemizeCharityWork(
      "volunteer",
      side.volunteerIncomeCents ?? 0,
      side.volunteerExpenseCents ?? 0,
      parameters.volunteerAllowanceCents,
    ),
  ];
}
