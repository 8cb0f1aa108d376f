// Dates are ISO texts, which sort like the dates they name.

export function getYear(isoDate: string): number {
  return Number(isoDate.slice(0, 4));
}

export function getMonth(isoDate: string): number {
  return Number(isoDate.slice(5, 7));
}

export function compareDates(firstIsoDate: string, secondIsoDate: string): number {
  if (firstIsoDate === secondIsoDate) return 0;
  return firstIsoDate < secondIsoDate ? -1 : 1;
}

/** The months from January of year to the month of isoDate. Negative for an earlier date. */
export function countMonthsFromYearStart(isoDate: string, year: number): number {
  return (getYear(isoDate) - year) * 12 + getMonth(isoDate) - 1;
}

/** The part of a period of monthCount months that lies in the year. startIndex is 0 for its January. */
export function countMonthsWithinYear(startIndex: number, monthCount: number): number {
  return Math.max(0, Math.min(12, startIndex + monthCount) - Math.max(0, startIndex));
}
