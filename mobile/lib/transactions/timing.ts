// The ten-day rule of § 11 EStG, as far as the form has to explain it. The server applies it.
import { TEN_DAY_RULE } from "@/lib/generated/bookkeeping";
import { getYear } from "@/lib/tax/dates";

/** Returns the year on the other side of New Year for a date within the ten days, and otherwise null. */
export function getAdjacentYear(isoDate: string): number | null {
  const [year, month, day] = isoDate.split("-").map(Number);
  if (month === 12 && day >= TEN_DAY_RULE.firstDecemberDay) return year + 1;
  return month === 1 && day <= TEN_DAY_RULE.lastJanuaryDay ? year - 1 : null;
}

export function getStatementYear(isoDate: string, isForAdjacentYear: boolean): number {
  return (isForAdjacentYear ? getAdjacentYear(isoDate) : null) ?? getYear(isoDate);
}
