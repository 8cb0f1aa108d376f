// The year of a move to or from Germany, § 2 (7) EStG.
import { getMonth } from "./dates";
import type { Household } from "./types";

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** The month of the move counts. */
export function listResidentMonths({ borderMove, borderMoveDate }: Household): number[] {
  if (!borderMove || !borderMoveDate) return MONTHS;
  const moveMonth = getMonth(borderMoveDate);
  return borderMove === "arrived" ? MONTHS.slice(moveMonth - 1) : MONTHS.slice(0, moveMonth);
}
