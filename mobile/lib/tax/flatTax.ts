// Abgeltungsteuer, § 32d (1) and (5) EStG.
import type { Person } from "@/lib/api/types";

import type { CapitalIncome } from "./capital";
import { countTaxedChurchMonths, getChurchTaxPercent } from "./churchTax";
import { adjustDetails, sumDetails } from "./explanation";
import { ceilToEuro, floorDivide, floorToEuro } from "./money";
import type { TaxUnit } from "./taxUnit";
import type { Details } from "./types";

/** At most the German flat tax on the person's capital income. */
export function calculateCreditableForeignTax(capital: CapitalIncome): number {
  return Math.min(ceilToEuro(capital.foreignTaxCents), ceilToEuro(floorDivide(sumDetails(capital.details), 4)));
}

/** The details lead from the receipts to the tax (e - 4q) / (4 + k), with the church tax rate k. */
export function itemizeFlatTax(unit: TaxUnit, person: Person, capital: CapitalIncome): Details {
  if (capital.details.length === 0) return [];
  const incomeCents = sumDetails(capital.details);
  const remainderCents = Math.max(0, incomeCents - 4 * calculateCreditableForeignTax(capital));
  const churchTwelfths = getChurchTaxPercent(unit) * countTaxedChurchMonths(unit, person);
  let details = adjustDetails(capital.details, floorToEuro(floorDivide(incomeCents, 4)), "flatRateRemainder", {
    incomeCents,
  });
  details = adjustDetails(details, floorToEuro(floorDivide(remainderCents, 4)), "foreignTaxCredit");
  const taxCents = floorToEuro(floorDivide(remainderCents * 1200, 4 * 1200 + churchTwelfths));
  return adjustDetails(details, taxCents, "churchRateReduction");
}
