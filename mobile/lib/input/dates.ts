import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat";

dayjs.extend(customParseFormat);

// Slashes are left out: 01/02/1990 is January in the US and February elsewhere.
const DATE_FORMATS = ["DD.MM.YYYY", "D.M.YYYY", "D.MM.YYYY", "DD.M.YYYY", "DDMMYYYY", "YYYY-MM-DD"];

/** Returns the ISO date, or null. */
export function parseDateInput(input: string): string | null {
  const date = dayjs(input.replace(/\s/g, ""), DATE_FORMATS, true);
  return date.isValid() ? date.format("YYYY-MM-DD") : null;
}

export function formatDateInput(isoDate: string): string {
  return dayjs(isoDate).format("DD.MM.YYYY");
}

/** A number pad has no dot, so one is inserted when the third digit of the day or the month is typed. */
export function insertDateSeparator(input: string): string {
  return input.replace(/^(\d\d|\d\d\.\d\d)(\d)$/, "$1.$2");
}
