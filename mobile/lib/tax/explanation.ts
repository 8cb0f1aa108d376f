// Each rule returns details, and every total is the sum of its details.
import type { EstimateDetail } from "@/lib/api/types";

import type { Details, DetailValues, PersonRole } from "./types";

export function createDetail(key: string, amountCents: number, values: DetailValues = {}): EstimateDetail {
  // Adding zero turns the negative zero of unary minus into zero.
  return { key, amountCents: amountCents + 0, values };
}

export function sumDetails(details: Details): number {
  let sum = 0;
  for (let index = 0; index < details.length; index++) sum += details[index].amountCents;
  return sum;
}

/** Returns one detail, or none for an amount of zero. */
export function itemizeAmount(key: string, amountCents: number, values?: DetailValues): Details {
  return amountCents === 0 ? [] : [createDetail(key, amountCents, values)];
}

export function dropZeroDetails(details: Details): Details {
  return details.filter((detail) => detail.amountCents !== 0);
}

/** Appends the detail that brings the sum to targetCents (a cap, minimum or rounding), unless it would be zero. */
export function adjustDetails(details: Details, targetCents: number, key: string, values?: DetailValues): Details {
  const differenceCents = targetCents - sumDetails(details);
  return differenceCents === 0 ? details : [...details, createDetail(key, differenceCents, values)];
}

export function capDetails(details: Details, maximumCents: number, key: string): Details {
  return adjustDetails(details, Math.min(sumDetails(details), maximumCents), key, { maximumCents });
}

/** Appends a reduction of amountCents that takes the sum down to zero at most. */
export function subtractFromDetails(details: Details, amountCents: number, key: string): Details {
  return adjustDetails(details, Math.max(0, sumDetails(details) - amountCents), key);
}

/** Object.assign is faster than a spread on values of so many shapes. */
export function assignDetails(details: Details, role: PersonRole): Details {
  return details.map(({ key, amountCents, values }) =>
    createDetail(key, amountCents, Object.assign({}, values, { person: role })),
  );
}

/** Concatenates the details of the taxpayer and the spouse, each naming its person, or returns those of one. */
export function joinDetails(detailsByPerson: Details[]): Details {
  if (detailsByPerson.length === 1) return detailsByPerson[0];
  if (detailsByPerson[0].length + detailsByPerson[1].length === 0) return [];
  return assignDetails(detailsByPerson[0], "taxpayer").concat(assignDetails(detailsByPerson[1], "spouse"));
}
