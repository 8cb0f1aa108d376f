// Dates are YYYY-MM-DD, which compare as strings.
import dayjs from "dayjs";

const GERMAN_DATE_FORMAT = new Intl.DateTimeFormat("de-DE", {
  timeZone: "Europe/Berlin",
  day: "2-digit",
  month: "2-digit",
  year: "numeric",
});

export const ISO_DATE_PATTERN = "YYYY-MM-DD";

/** A deadline ends at midnight in Germany, wherever the phone is. */
export function getTaxDate(timeMs: number): string {
  return GERMAN_DATE_FORMAT.format(timeMs).split(".").reverse().join("-");
}

/** Negative once dueDate has passed. */
export function countDaysUntil(dueDate: string, today: string): number {
  return dayjs(dueDate).diff(today, "day");
}
