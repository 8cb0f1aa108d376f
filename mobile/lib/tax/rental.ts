// Vermietung und Verpachtung, § 21 EStG.
import type { Person, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { countMonthsFromYearStart, countMonthsWithinYear, getYear } from "./dates";
import { adjustDetails, createDetail, dropZeroDetails, itemizeAmount, sumDetails } from "./explanation";
import { ceilDivide, ceilToEuro, floorDivide, floorToEuro, multiplyAndDivide, sumCents } from "./money";
import type { Details } from "./types";

type Rental = Schemas["Rental"];

/**
 * § 6 (1) no. 1a EStG: net repairs above 15% of the building cost within three years of the purchase.
 * The three years reach into the fourth calendar year, all of which counts here.
 */
function isRepairCapitalized(rental: Rental, year: number): boolean {
  if (!rental.purchaseDate || !rental.buildingCostCents || year - getYear(rental.purchaseDate) > 3) return false;
  const limitCents = floorDivide(
    rental.buildingCostCents * law.ACQUISITION_REPAIR_PERCENT * (100 + law.STANDARD_VAT_PERCENT),
    10_000,
  );
  return (rental.repairCents ?? 0) > limitCents;
}

/** § 7 (4) EStG: straight-line from the purchase or the later completion, until the cost is used up. */
function itemizeBuildingDepreciation(rental: Rental, baseCents: number, year: number): Details {
  const { purchaseDate, completionYear } = rental;
  if (!purchaseDate || !completionYear)
    return [createDetail("knownDepreciation", -ceilToEuro(rental.depreciationCents ?? 0))];
  const [[, basisPoints]] = law.BUILDING_DEPRECIATION_RATES.filter(([firstYear]) => completionYear >= firstYear);
  const startIndex = Math.max(countMonthsFromYearStart(purchaseDate, year), (completionYear - year) * 12);
  const monthCount = countMonthsWithinYear(startIndex, floorDivide(12 * 10_000, basisPoints));
  const amountCents = ceilToEuro(ceilDivide(baseCents * basisPoints * monthCount, 12 * 10_000));
  return [createDetail("buildingDepreciation", -amountCents, { baseCents, basisPoints, monthCount })];
}

/** Anlage V takes the reduction for a low rent as a percentage with two decimals. */
function calculateReductionBasisPoints(receiptCents: number, marketCents: number): number {
  return ceilDivide((marketCents - receiptCents) * 10_000, marketCents);
}

/** The amounts are negative. § 21 (2) EStG reduces them in proportion if the rent is well below the market rent. */
function itemizeRentalExpenses(rental: Rental, receiptCents: number, year: number): Details {
  const repairCents = rental.repairCents ?? 0;
  const capitalizedCents = isRepairCapitalized(rental, year) ? repairCents : 0;
  const details = dropZeroDetails([
    createDetail("rentalInterest", -ceilToEuro(rental.interestCents ?? 0)),
    createDetail("rentalRepairs", -ceilToEuro(repairCents)),
    createDetail("capitalizedRepairs", ceilToEuro(capitalizedCents)),
    createDetail("rentalOtherCosts", -ceilToEuro(rental.expenseCents ?? 0)),
    ...itemizeBuildingDepreciation(rental, (rental.buildingCostCents ?? 0) + capitalizedCents, year),
  ]);
  const marketCents = rental.marketRentCents ?? 0;
  const requiredPercent = rental.expectsSurplus ? law.FORECAST_RENT_PERCENT : law.FULL_DEDUCTION_RENT_PERCENT;
  if (receiptCents * 100 >= marketCents * requiredPercent) return details;
  const deductibleBasisPoints = 10_000 - calculateReductionBasisPoints(receiptCents, marketCents);
  const deductibleCents = floorToEuro(multiplyAndDivide(sumDetails(details), deductibleBasisPoints, 10_000));
  return adjustDetails(details, deductibleCents, "reducedRent", {
    percent: floorDivide(receiptCents * 100, marketCents),
  });
}

function itemizeRental(rental: Rental, year: number): Details {
  const receiptCents = floorToEuro(sumCents(rental.rentCents, rental.serviceChargeCents));
  const receipts = createDetail("rent", receiptCents, { label: rental.street ?? "" });
  return [receipts, ...itemizeRentalExpenses(rental, receiptCents, year)];
}

function calculatePartnerShare(rental: Rental, rentalDetails: Details): number {
  return floorToEuro(floorDivide(sumDetails(rentalDetails) * (rental.partnerSharePercent ?? 0), 100));
}

/** A property that spouses own together is entered once, with the other spouse's share. */
export function itemizeRentals(person: Person, partner: Person | null, year: number): Details {
  const details: Details = [];
  for (const rental of Object.values(person.rentals ?? {})) {
    const ownDetails = itemizeRental(rental, year);
    const partnerCents = partner ? calculatePartnerShare(rental, ownDetails) : 0;
    details.push(...ownDetails, ...itemizeAmount("partnerRentalShare", -partnerCents));
  }
  for (const rental of Object.values(partner?.rentals ?? {})) {
    const shareCents = calculatePartnerShare(rental, itemizeRental(rental, year));
    details.push(...itemizeAmount("rentalShare", shareCents, { label: rental.street ?? "" }));
  }
  return details;
}
