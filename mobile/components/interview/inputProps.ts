import type { TFunction } from "i18next";

import type { TextFieldProps } from "@/components/ui";
import type { Language } from "@/lib/i18n/format";
import { getFieldName } from "@/lib/interview/paths";
import type { Field } from "@/lib/interview/types";

type InputProps = Partial<TextFieldProps>;

export const IBAN_INPUT_PROPS: InputProps = { autoCapitalize: "characters", autoComplete: "off", spellCheck: false };

const PROPS_BY_KIND: Partial<Record<Field["kind"], InputProps>> = {
  money: { inputMode: "decimal" },
  distance: { inputMode: "decimal" },
  integer: { inputMode: "numeric" },
  date: { inputMode: "numeric" },
  taxId: { inputMode: "numeric", autoComplete: "off" },
  digits: { inputMode: "numeric" },
  iban: IBAN_INPUT_PROPS,
  text: { autoCapitalize: "words" },
};

const AUTOFILL_HINTS: Partial<Record<string, InputProps["autoComplete"]>> = {
  firstName: "given-name",
  lastName: "family-name",
  birthDate: "birthdate-full",
  street: "address-line1",
  postalCode: "postal-code",
  city: "postal-address-locality",
};

/** The keyboard and the autofill hint of a field. */
export function getInputProps(field: Field): InputProps {
  // Autofill has the details of the phone's owner, not those of a spouse, a child or a rented flat.
  const isOwnDetail = /^(taxpayer|address)\.\w+$/.test(field.path);
  const autoComplete = isOwnDetail ? AUTOFILL_HINTS[getFieldName(field.path)] : "off";
  return { autoComplete, ...PROPS_BY_KIND[field.kind] };
}

export function getCurrencyAffix(language: Language): InputProps {
  return language === "de" ? { suffix: "€" } : { prefix: "€" };
}

export function getAffixes(field: Field, language: Language, t: TFunction): InputProps {
  if (field.kind === "money") return getCurrencyAffix(language);
  return field.unit ? { suffix: t(`interview.units.${field.unit}`, { count: 2 }) } : {};
}
