// Each validator returns the message for its input, or undefined if the input is valid.
import type { TFunction } from "i18next";

import { CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@/lib/generated/limits";

// Catches typing errors early. The server applies the full rules.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function validateEmail(email: string, t: TFunction): string | undefined {
  return EMAIL_PATTERN.test(email.trim()) ? undefined : t("validation.email");
}

export function validatePassword(password: string, t: TFunction): string | undefined {
  if (password === "") return t("validation.passwordRequired");
  return password.length > MAX_PASSWORD_LENGTH
    ? t("validation.tooLong", { maxLength: MAX_PASSWORD_LENGTH })
    : undefined;
}

export function validateNewPassword(password: string, t: TFunction): string | undefined {
  return password.length < MIN_PASSWORD_LENGTH
    ? t("validation.passwordLength", { minLength: MIN_PASSWORD_LENGTH })
    : validatePassword(password, t);
}

/** A pasted code can bring spaces and punctuation with it. */
export function compactCode(text: string): string {
  return text.replace(/\D/g, "");
}

export function validateCode(text: string, t: TFunction): string | undefined {
  return compactCode(text).length === CODE_LENGTH ? undefined : t("code.invalid", { digitCount: CODE_LENGTH });
}
