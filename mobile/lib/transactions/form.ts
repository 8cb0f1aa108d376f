// Converts between a transaction and the inputs of its form.
import type { TFunction } from "i18next";

import type { Category, Sorting, Transaction, TransactionFields, VatTreatment } from "@/lib/api/types";
import { TRANSACTION_LIMITS } from "@/lib/generated/bookkeeping";
import { MAX_AMOUNT_CENTS } from "@/lib/generated/limits";
import { formatAmount, type Language } from "@/lib/i18n/format";
import { parseIntegerInput, parseMoneyInput } from "@/lib/input/amounts";
import { formatDateInput, parseDateInput } from "@/lib/input/dates";
import { dropValidFields } from "@/lib/input/requiredText";
import { getYear } from "@/lib/tax/dates";

import { FULL_SHARE_PERCENT } from "./sorting";
import { getAdjacentYear } from "./timing";

export interface SortingInputs {
  category: Category;
  vatTreatment: VatTreatment;
  share: string;
}

export interface TransactionInputs {
  businessId: string;
  isCredit: boolean;
  amount: string;
  date: string;
  counterparty: string;
  purpose: string;
  sorting: SortingInputs | null;
  isForAdjacentYear: boolean;
  receiptId: string | null;
  giftRecipient: string;
  giftRecipientCount: string;
}

export type TransactionErrors = Partial<Record<"amount" | "date" | "sorting" | "giftRecipientCount", string>>;

export function createSortingInputs({ category, vatTreatment, businessSharePercent }: Sorting): SortingInputs {
  return { category, vatTreatment, share: String(businessSharePercent ?? FULL_SHARE_PERCENT) };
}

function parseCount(text: string, maximum: number): number | null {
  const count = parseIntegerInput(text);
  return count !== null && count >= 1 && count <= maximum ? count : null;
}

/** Returns null if the share is not a percentage. */
export function parseSortingInputs({ category, vatTreatment, share }: SortingInputs): Sorting | null {
  const businessSharePercent = parseCount(share, FULL_SHARE_PERCENT);
  return businessSharePercent === null ? null : { category, vatTreatment, businessSharePercent };
}

export function getShareError(inputs: SortingInputs, t: TFunction): string | undefined {
  return parseSortingInputs(inputs) ? undefined : t("validation.range", { minimum: 1, maximum: FULL_SHARE_PERCENT });
}

export function createTransactionInputs(
  transaction: Transaction | undefined,
  businessId: string,
  language: Language,
): TransactionInputs {
  return {
    businessId: transaction?.businessId ?? businessId,
    isCredit: (transaction?.grossCents ?? 0) > 0,
    amount: transaction ? formatAmount(Math.abs(transaction.grossCents), language) : "",
    date: transaction ? formatDateInput(transaction.bookingDate) : "",
    counterparty: transaction?.counterparty ?? "",
    purpose: transaction?.purpose ?? "",
    sorting: transaction?.sorting ? createSortingInputs(transaction.sorting) : null,
    isForAdjacentYear: transaction?.isForAdjacentYear ?? false,
    receiptId: transaction?.receiptId ?? null,
    giftRecipient: transaction?.giftRecipient ?? "",
    giftRecipientCount: String(transaction?.giftRecipientCount ?? 1),
  };
}

function getAmountError(text: string, t: TFunction): string | undefined {
  const cents = parseMoneyInput(text);
  if (text.trim() === "") return t("validation.required");
  if (cents === null) return t(/^\s*[-−–+]/.test(text) ? "transactions.form.signError" : "validation.amount");
  const maximumCents = MAX_AMOUNT_CENTS;
  return cents > maximumCents ? t("validation.amountTooLarge", { maximumCents }) : undefined;
}

function getDateError(text: string, year: number, t: TFunction): string | undefined {
  const date = parseDateInput(text);
  if (date === null) return t("transactions.form.dateError", { year });
  const canBelong = getYear(date) === year || getAdjacentYear(date) === year;
  return canBelong ? undefined : t("validation.dateOutsideYear", { year });
}

export function validateTransactionInputs(inputs: TransactionInputs, year: number, t: TFunction): TransactionErrors {
  const maximum = TRANSACTION_LIMITS.giftRecipientCount;
  const isCountInvalid = inputs.sorting?.category === "gifts" && !parseCount(inputs.giftRecipientCount, maximum);
  const errors = {
    amount: getAmountError(inputs.amount, t),
    date: getDateError(inputs.date, year, t),
    sorting: inputs.sorting ? getShareError(inputs.sorting, t) : undefined,
    giftRecipientCount: isCountInvalid ? t("validation.range", { minimum: 1, maximum }) : undefined,
  };
  return dropValidFields(errors);
}

/** inputs must be valid. */
export function parseTransactionInputs(inputs: TransactionInputs): TransactionFields {
  const { businessId, counterparty, purpose, isForAdjacentYear, receiptId, giftRecipient } = inputs;
  return {
    businessId,
    counterparty,
    purpose,
    isForAdjacentYear,
    receiptId,
    giftRecipient,
    bookingDate: parseDateInput(inputs.date)!,
    grossCents: parseMoneyInput(inputs.amount)! * (inputs.isCredit ? 1 : -1),
    sorting: inputs.sorting && parseSortingInputs(inputs.sorting),
    giftRecipientCount: parseCount(inputs.giftRecipientCount, TRANSACTION_LIMITS.giftRecipientCount) ?? 1,
  };
}
