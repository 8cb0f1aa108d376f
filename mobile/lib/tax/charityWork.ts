// Part-time work for charities, § 3 nos. 26 and 26a EStG.
import type { Person } from "@/lib/api/types";

import { adjustDetails, itemizeAmount } from "./explanation";
import { ceilToEuro, floorToEuro } from "./money";
import type { Details, YearParameters } from "./types";

/** Expenses count only as far as they exceed the tax-free amount. No loss is claimed. */
function itemizeCharityWork(key: string, receiptCents: number, expenseCents: number, allowanceCents: number): Details {
  const incomeCents = floorToEuro(receiptCents);
  let details = itemizeAmount(key, incomeCents);
  details = adjustDetails(details, Math.max(0, incomeCents - allowanceCents), "charityAllowance", { allowanceCents });
  const deductibleCents = Math.max(allowanceCents, ceilToEuro(expenseCents));
  return adjustDetails(details, Math.max(0, incomeCents - deductibleCents), "charityExpenses");
}

export function itemizeCharityIncome(person: Person, parameters: YearParameters): Details {
  const { sideIncome } = person;
  if (!sideIncome) return [];
  return [
    ...itemizeCharityWork(
      "instructor",
      sideIncome.instructorIncomeCents ?? 0,
      sideIncome.instructorExpenseCents ?? 0,
      parameters.instructorAllowanceCents,
    ),
    ...itemizeCharityWork(
      "volunteer",
      sideIncome.volunteerIncomeCents ?? 0,
      sideIncome.volunteerExpenseCents ?? 0,
      parameters.volunteerAllowanceCents,
    ),
  ];
}
