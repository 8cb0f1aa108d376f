import type { Answers, Estimate } from "@/lib/api/types";
import { PERSON_ROLES, type LineKey } from "@/lib/tax/types";
import { listEmployments } from "@/lib/tax/wageStatements";

/** Returns why less was paid during the year than is due, as translation keys under `paymentDue.reasons`. */
export function listPaymentReasons(estimate: Estimate, visibleAnswers: Answers): string[] {
  const details = estimate.lines.flatMap((line) => line.details);
  const hasDetail = (...keys: string[]): boolean =>
    details.some(({ key, amountCents }) => keys.includes(key) && amountCents > 0);
  const hasLine = (...keys: LineKey[]): boolean =>
    estimate.lines.some(({ key, amountCents }) => keys.includes(key) && amountCents > 0);
  const employmentsByPerson = PERSON_ROLES.map((role) => listEmployments(visibleAnswers[role] ?? {}));
  const hasForeignAccount = PERSON_ROLES.some(
    (role) => visibleAnswers[role]?.capital?.broker ?? visibleAnswers[role]?.capital?.funds,
  );
  const hasClassThree = employmentsByPerson.flat().some(({ taxClass }) => taxClass === "III");
  const hasSplitting = details.some(({ key }) => key === "splittingTariff");
  const conditions = {
    untaxedProfit: hasLine("businessIncome"),
    untaxedRent: hasLine("rentalIncome"),
    untaxedCrypto: hasLine("cryptoIncome"),
    untaxedSideIncome: hasLine("sideIncome"),
    untaxedCapital: hasForeignAccount && hasLine("capitalTax", "capitalIncome"),
    progression: hasDetail("progression"),
    taxClassThree: hasClassThree && hasSplitting && employmentsByPerson.every(({ length }) => length > 0),
    taxClassWithoutSplitting: hasClassThree && !hasSplitting,
    severalEmployers: employmentsByPerson.some((employments) => employments.length > 1),
    excessRefund: hasLine("excessRefund"),
    churchLevy: hasDetail("churchLevy"),
  };
  const reasons = Object.entries(conditions).flatMap(([reason, isMet]) => (isMet ? [reason] : []));
  return reasons.length > 0 ? reasons : ["lowWithholding"];
}
