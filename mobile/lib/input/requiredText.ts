import type { TFunction } from "i18next";

/** Returns the message for an empty or overlong text. */
export function validateRequiredText(text: string, maxLength: number, t: TFunction): string | undefined {
  const { length } = text.trim();
  if (length === 0) return t("form.required");
  return length > maxLength ? t("validation.tooLong", { maxLength }) : undefined;
}

/** Formik takes any key for an error, even one whose value is undefined. */
export function dropValidFields(errors: Record<string, string | undefined>): Record<string, string> {
  return Object.fromEntries(Object.entries(errors).filter((entry): entry is [string, string] => !!entry[1]));
}
