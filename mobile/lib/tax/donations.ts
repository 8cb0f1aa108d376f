// Spenden, §§ 10b and 34g EStG.
import * as law from "@/lib/generated/statutoryValues";

import { listBusinesses } from "./business";
import { capDetails, createDetail, dropZeroDetails } from "./explanation";
import { ceilPercentToEuro, ceilToEuro, floorDivide, sumBy } from "./money";
import { calculateCostShare, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";

/** Returns the amount that earns the credit of § 34g EStG, and the amount above it that § 10b (2) deducts. */
export function splitPartyDonations(unit: TaxUnit): [number, number] {
  if (!unit.deductions.partyDonationCents) return [0, 0];
  const paidCents = calculateCostShare(unit, unit.deductions.partyDonationCents, unit.shares.donationPercent);
  const tierCents = unit.parameters.partyDonationTierCents * unit.incomes.length;
  return [Math.min(paidCents, tierCents), Math.min(Math.max(0, paidCents - tierCents), tierCents)];
}

function sumBusinessRevenue(unit: TaxUnit): number {
  return sumBy(unit.incomes, ({ person }) => sumBy(listBusinesses(person), (business) => business.revenueCents));
}

/** § 10b EStG. */
export function itemizeDonations(unit: TaxUnit, totalIncomeCents: number): Details {
  if (!unit.deductions.donationCents && !unit.deductions.partyDonationCents) return [];
  const paidCents = calculateCostShare(unit, unit.deductions.donationCents, unit.shares.donationPercent);
  const maximumCents = Math.max(
    ceilPercentToEuro(Math.max(0, totalIncomeCents), law.DONATION_INCOME_PERCENT),
    ceilToEuro(floorDivide(sumBusinessRevenue(unit) * law.DONATION_REVENUE_BASIS_POINTS, 10_000)),
  );
  const details = capDetails([createDetail("donations", paidCents)], maximumCents, "donationCap");
  return dropZeroDetails([...details, createDetail("partyDonations", splitPartyDonations(unit)[1])]);
}
