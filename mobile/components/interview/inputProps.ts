import type { TextFieldProps } from "@/components/ui";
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
  postalCode: { inputMode: "numeric", autoComplete: "postal-code" },
  iban: IBAN_INPUT_PROPS,
  text: { autoCapitalize: "words" },
};

const AUTOFILL_HINTS: Partial<Record<string, InputProps["autoComplete"]>> = {
  firstName: "given-name",
  lastName: "family-name",
  birthDate: "birthdate-full",
  street: "address-line1",
  city: "postal-address-locality",
};

/** The keyboard and the autofill hint of a field. */
export function getInputProps(field: Field): InputProps {
  return { autoComplete: AUTOFILL_HINTS[getFieldName(field.path)], ...PROPS_BY_KIND[field.kind] };
}
