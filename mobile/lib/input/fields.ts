// Converts between the text of an input and the answer of a catalog field.
import type { TFunction } from "i18next";

import { formatAmount, type Language } from "@/lib/i18n/format";
import { getFieldName } from "@/lib/interview/paths";
import type { AnswerValue, Field } from "@/lib/interview/types";

import { parseDistanceInput, parseIntegerInput, parseMoneyInput } from "./amounts";
import { formatDateInput, parseDateInput } from "./dates";
import { compactTaxId, formatIban, formatTaxId, isValidTaxId, parseIbanInput } from "./identifiers";

/** key is a translation key under `validation`. */
export interface InputError {
  key: string;
  values?: Record<string, number>;
}

/** value is null for an empty input. */
export type ParsedInput = { value: AnswerValue | null; error?: undefined } | { value?: undefined; error: InputError };

export function describeInputError({ key, values }: InputError, t: TFunction): string {
  return t(`validation.${key}`, values);
}

function createFailure(key: string, values?: InputError["values"]): ParsedInput {
  return { error: { key, values } };
}

export function parseMoney(text: string, maximumCents: number): ParsedInput {
  const cents = parseMoneyInput(text);
  if (cents === null) return createFailure(/^[-−–]\s*€?\s*\d/.test(text) ? "negativeAmount" : "amount");
  return cents > maximumCents ? createFailure("amountTooLarge", { maximumCents }) : { value: cents };
}

function checkRange(value: number | null, field: Field): ParsedInput {
  const [minimum, maximum] = [field.minimum ?? 0, field.maximum ?? Infinity];
  return value !== null && value >= minimum && value <= maximum
    ? { value }
    : createFailure("range", { minimum, maximum });
}

function parseDate(text: string, field: Field, year: number): ParsedInput {
  const date = parseDateInput(text);
  if (date === null) return createFailure("date");
  const latestYear = year + field.latestYearOffset;
  const isTooLate = date > `${latestYear}-12-31`;
  if (field.earliestYearOffset === null) {
    return isTooLate ? createFailure("dateAfterYear", { year: latestYear }) : { value: date };
  }
  const isTooEarly = date < `${year + field.earliestYearOffset}-01-01`;
  return isTooEarly || isTooLate ? createFailure("dateOutsideYear", { year }) : { value: date };
}

/** A tax number is printed with slashes or spaces. */
function parseDigits(text: string, field: Field): ParsedInput {
  const digits = text.replace(/[\s/.-]/g, "");
  return new RegExp(field.pattern ?? "").test(digits) ? { value: digits } : createFailure(getFieldName(field.path));
}

export function parseTaxId(text: string): ParsedInput {
  const taxId = compactTaxId(text);
  if (!/^\d{11}$/.test(taxId)) return createFailure("taxIdLength");
  return isValidTaxId(taxId) ? { value: taxId } : createFailure("taxIdChecksum");
}

export function parseFieldInput(input: string, field: Field, year: number): ParsedInput {
  const text = input.trim();
  if (text === "") return { value: null };
  switch (field.kind) {
    case "money":
      return parseMoney(text, field.maximum ?? Infinity);
    case "integer":
      return checkRange(parseIntegerInput(text), field);
    case "distance":
      return checkRange(parseDistanceInput(text), field);
    case "date":
      return parseDate(text, field, year);
    case "taxId":
      return parseTaxId(text);
    case "digits":
      return parseDigits(text, field);
    case "iban": {
      const iban = parseIbanInput(text);
      return iban ? { value: iban } : createFailure("iban");
    }
    default: {
      const maxLength = field.maxLength ?? Infinity;
      return text.length > maxLength ? createFailure("tooLong", { maxLength }) : { value: text };
    }
  }
}

export function formatFieldInput(value: unknown, field: Field, language: Language): string {
  if (value === undefined || value === null) return "";
  switch (field.kind) {
    case "money":
      return formatAmount(value as number, language);
    case "date":
      return formatDateInput(value as string);
    case "taxId":
      return formatTaxId(value as string);
    case "iban":
      return formatIban(value as string);
    default:
      return String(value);
  }
}
