import "dayjs/locale/de";
import "dayjs/locale/en-gb";

import dayjs from "dayjs";

export type Language = "de" | "en";

function createNumberFormats(locale: string): Record<"amount" | "money" | "wholeMoney" | "percent", Intl.NumberFormat> {
  const currency = { style: "currency", currency: "EUR" } as const;
  return {
    amount: new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
    money: new Intl.NumberFormat(locale, currency),
    wholeMoney: new Intl.NumberFormat(locale, { ...currency, minimumFractionDigits: 0, maximumFractionDigits: 0 }),
    percent: new Intl.NumberFormat(locale, { style: "percent", maximumFractionDigits: 2 }),
  };
}

const NUMBER_FORMATS = { de: createNumberFormats("de-DE"), en: createNumberFormats("en-GB") };

const DAYJS_LOCALES = { de: "de", en: "en-gb" };

// A no-break space keeps the day with its month.
const DATE_PATTERNS = {
  date: { de: "D.\u00a0MMMM YYYY", en: "D\u00a0MMMM YYYY" },
  dateTime: { de: "D.\u00a0MMMM YYYY, HH:mm", en: "D\u00a0MMMM YYYY, HH:mm" },
  shortDate: { de: "D.\u00a0MMM YYYY", en: "D\u00a0MMM YYYY" },
  dayMonth: { de: "D.\u00a0MMM", en: "D\u00a0MMM" },
  time: { de: "HH:mm", en: "HH:mm" },
  day: { de: "D", en: "D" },
  month: { de: "MMM", en: "MMM" },
  year: { de: "YYYY", en: "YYYY" },
  monthYear: { de: "MMMM YYYY", en: "MMMM YYYY" },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

function formatSigned(cents: number, format: Intl.NumberFormat): string {
  return (cents < 0 ? "−" : "") + format.format(Math.abs(cents) / 100);
}

/** Without the currency sign. */
export function formatAmount(cents: number, language: Language): string {
  return formatSigned(cents, NUMBER_FORMATS[language].amount);
}

export function formatMoney(cents: number, language: Language): string {
  return formatSigned(cents, NUMBER_FORMATS[language].money);
}

/** A positive amount has a plus sign, so that colour is not the only signal. */
export function formatSignedMoney(cents: number, language: Language): string {
  return (cents > 0 ? "+" : "") + formatMoney(cents, language);
}

/** Omits the cents if they are zero. */
export function formatShortMoney(cents: number, language: Language): string {
  return formatSigned(cents, NUMBER_FORMATS[language][cents % 100 === 0 ? "wholeMoney" : "money"]);
}

export function formatBasisPoints(basisPoints: number, language: Language): string {
  return NUMBER_FORMATS[language].percent.format(basisPoints / 10_000);
}

export function formatDate(isoText: string, language: Language, style: DateStyle = "date"): string {
  return dayjs(isoText).locale(DAYJS_LOCALES[language]).format(DATE_PATTERNS[style][language]);
}

/** month is from 1 to 12. */
export function formatMonth(month: number, language: Language, length: "short" | "long"): string {
  return dayjs(new Date(2000, month - 1))
    .locale(DAYJS_LOCALES[language])
    .format(length === "short" ? "MMM" : "MMMM");
}
