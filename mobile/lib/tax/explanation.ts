// Each rule returns details, and every total is the sum of its details.
import type { EstimateDetail } from "@/lib/api/types";

import { sumBy } from "./money";

type DetailValues = EstimateDetail["values"];

export function createDetail(key: string, amountCents: number, values: DetailValues = {}): EstimateDetail {
  return { key, amountCents, values };
}

export function sumDetails(details: EstimateDetail[]): number {
  return sumBy(details, (detail) => detail.amountCents);
}

export function dropZeroDetails(details: EstimateDetail[]): EstimateDetail[] {
  return details.filter((detail) => detail.amountCents !== 0);
}

/** Appends the detail that brings the sum to targetCents (a cap, minimum or rounding), unless it would be zero. */
export function adjustDetails(
  details: EstimateDetail[],
  targetCents: number,
  key: string,
  values?: DetailValues,
): EstimateDetail[] {
  const differenceCents = targetCents - sumDetails(details);
  return differenceCents === 0 ? details : [...details, createDetail(key, differenceCents, values)];
}
