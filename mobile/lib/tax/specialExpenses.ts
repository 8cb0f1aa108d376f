// Sonderausgaben other than provision expenses, §§ 10 and 10c EStG.
import type { EstimateDetail, Person } from "@/lib/api/types";

import { adjustDetails, createDetail, dropZeroDetails, sumDetails } from "./explanation";
import { ceilToEuro, floorToEuro, sumBy } from "./money";
import type { YearParameters } from "./types";
import { sumWithheldChurchTax } from "./withholding";

/** The church tax paid and the church tax refunded in the calendar year, § 10 (1) no. 4 EStG. */
function calculateChurchTaxFlows(persons: Person[]): { paidCents: number; refundCents: number } {
  return {
    paidCents: ceilToEuro(sumWithheldChurchTax(persons) + sumBy(persons, (person) => person.churchTaxArrearsCents)),
    refundCents: floorToEuro(sumBy(persons, (person) => person.churchTaxRefundCents)),
  };
}

export function itemizeSpecialExpenses(persons: Person[], parameters: YearParameters): EstimateDetail[] {
  const { paidCents, refundCents } = calculateChurchTaxFlows(persons);
  const details = dropZeroDetails([
    createDetail("churchTaxPaid", paidCents),
    createDetail("churchTaxRefund", -Math.min(refundCents, paidCents)),
  ]);
  const allowanceCents = parameters.specialExpenseAllowanceCents * persons.length;
  const deductibleCents = Math.max(sumDetails(details), allowanceCents);
  return adjustDetails(details, deductibleCents, "specialExpenseAllowance", { allowanceCents });
}

/** Erstattungsüberhang, § 10 (4b) EStG: a refund above the church tax paid is added to income. */
export function itemizeExcessRefund(persons: Person[]): EstimateDetail[] {
  const { paidCents, refundCents } = calculateChurchTaxFlows(persons);
  return dropZeroDetails([createDetail("excessChurchTaxRefund", Math.max(0, refundCents - paidCents))]);
}
