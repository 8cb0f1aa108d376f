import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat";

dayjs.extend(customParseFormat);

// Slashes are left out: 01/02/1990 is January in the US and February elsewhere.
const DATE_FORMATS = ["DD.MM.YYYY", "D.M.YYYY", "D.MM.YYYY", "DD.M.YYYY", "DDMMYYYY", "YYYY-MM-DD"];
// Refuses a mistyped year, and 20111201, which DDMMYYYY could read as a date in the year 1201.
const MIN_YEAR = 1900;

/** Returns the ISO date, or null. */
export function parseDateInput(input: string): string | null {
  // A space separates too, so that it never joins two numbers.
  const text = input
    .trim()
    .replace(/\s*([.-])\s*/g, "$1")
    .replace(/\s+/g, ".");
  const date = dayjs(text, DATE_FORMATS, true);
  return date.isValid() && date.year() >= MIN_YEAR ? date.format("YYYY-MM-DD") : null;
}

export function formatDateInput(isoDate: string): string {
  return dayjs(isoDate).format("DD.MM.YYYY");
}

/** A number pad has no dot, so one is inserted when the third digit of the day or the month is typed. */
export function insertDateSeparator(input: string): string {
  return input.replace(/^(\d\d|\d\d\.\d\d)(\d)$/, "$1.$2");
}
