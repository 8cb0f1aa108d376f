// Written by npm run generate. Do not edit.
export const MAX_AMOUNT_CENTS: number = 1000000000;

export const MAX_NOTE_LENGTH: number = 5000;

export const MAX_REASON_LENGTH: number = 500;

export const MAX_ITEM_COUNT: number = 200;

export const LETTER_LIMITS: Record<
  "textLength" | "addressLineCount" | "addressLineLength" | "taxNumberLength",
  number
> = { textLength: 10000, addressLineCount: 6, addressLineLength: 210, taxNumberLength: 20 };

export const MAX_MESSAGE_LENGTH: number = 5000;

export const CODE_LENGTH: number = 8;

export const CODE_LIFETIME_MINUTES: number = 15;

export const PROFILE_ANSWER_PATHS: string[] = [
  "taxpayer.firstName",
  "taxpayer.lastName",
  "taxpayer.birthDate",
  "taxpayer.taxId",
  "bankAccount.iban",
];

export const MIN_PASSWORD_LENGTH: number = 8;

export const MAX_PASSWORD_LENGTH: number = 200;
