// Sonderausgaben other than provision expenses, §§ 10, 10b and 10c EStG.
import * as law from "@/lib/generated/statutoryValues";

import { itemizeChildCosts } from "./childCosts";
import { itemizeDonations } from "./donations";
import { itemizeFirstEducation } from "./education";
import { adjustDetails, createDetail, dropZeroDetails, sumDetails } from "./explanation";
import { ceilToEuro, floorToEuro, sumBy, sumCents } from "./money";
import { calculateShare, itemizeByPerson, listPersons, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";
import { sumWithheldChurchTax } from "./withholding";

/**
 * Returns the church tax paid and refunded in the calendar year, § 10 (1) no. 4 EStG.
 * Church tax on flat-taxed capital income does not count.
 */
function calculateChurchTaxFlows(unit: TaxUnit, isCapitalInTariff: boolean): [number, number] {
  const persons = listPersons(unit);
  const paidCents = sumCents(
    sumWithheldChurchTax(persons),
    isCapitalInTariff ? sumBy(persons, (person) => person.capital?.withheldChurchTaxCents) : 0,
    calculateShare(unit, unit.advanceTaxPayments.churchTaxCents, unit.shares.advancePaymentPercent),
    sumBy(persons, (person) => person.churchTaxArrearsCents),
  );
  return [ceilToEuro(paidCents), floorToEuro(sumBy(persons, (person) => person.churchTaxRefundCents))];
}

/** Also returns the church tax refund that exceeds the church tax paid, § 10 (4b) EStG. */
export function itemizeSpecialExpenses(
  unit: TaxUnit,
  totalIncomeCents: number,
  isCapitalInTariff: boolean,
): [Details, number] {
  const [paidCents, refundCents] = calculateChurchTaxFlows(unit, isCapitalInTariff);
  const churchDetails = [
    createDetail("churchTaxPaid", paidCents),
    createDetail("churchTaxRefund", -Math.min(refundCents, paidCents)),
  ];
  const details = dropZeroDetails(churchDetails).concat(
    ...unit.childClaims.map((claim) => itemizeChildCosts(claim, unit)),
    itemizeByPerson(unit, (income) => itemizeFirstEducation(income.person, unit.parameters)),
    itemizeDonations(unit, totalIncomeCents),
  );
  const allowanceCents = law.SPECIAL_EXPENSE_ALLOWANCE_CENTS * unit.incomes.length;
  const key = details.length > 0 ? "belowSpecialExpenseAllowance" : "specialExpenseAllowance";
  const deductibleCents = Math.max(sumDetails(details), allowanceCents);
  return [adjustDetails(details, deductibleCents, key, { allowanceCents }), Math.max(0, refundCents - paidCents)];
}
