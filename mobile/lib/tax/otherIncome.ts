// Sonstige Einkünfte: crypto sales (§ 23 EStG) and occasional services (§ 22 no. 3 EStG).
import type { EstimateDetail, Person, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { getYear } from "./dates";
import { adjustDetails, createDetail, dropZeroDetails, sumDetails } from "./explanation";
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
  const sideIncome = person.sideIncome ?? {};
  const details = [
    createDetail("services", floorToEuro(sideIncome.serviceIncomeCents ?? 0)),
    createDetail("staking", floorToEuro(person.crypto?.stakingCents ?? 0)),
    createDetail("serviceExpenses", -ceilToEuro(sideIncome.serviceExpenseCents ?? 0)),
  ];
  return restrictIncome(dropZeroDetails(details), law.SERVICE_THRESHOLD_CENTS, person.carriedLosses?.serviceCents ?? 0);
}
