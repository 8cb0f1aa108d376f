import type { FormikProps } from "formik";
import type { TFunction } from "i18next";

interface BoundField {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export type FormValidity = Pick<FormikProps<unknown>, "isValid" | "submitCount">;

export const PROSE_INPUT_PROPS = { multiline: true, autoCorrect: true, autoCapitalize: "sentences" } as const;

/** The return key moves on without closing the keyboard. */
export const NEXT_FIELD_PROPS = { enterKeyHint: "next", submitBehavior: "submit" } as const;

/** The props that tie a text input to a form. Its error shows from the first attempt to send. */
export function bindField<Values>(formik: FormikProps<Values>, name: keyof Values & string): BoundField {
  return {
    value: formik.values[name] as string,
    error: formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined,
    onChangeText: (text) => void formik.setFieldValue(name, text),
  };
}

/** The message for a form's footer, because the invalid input can be scrolled out of view. */
export function describeInvalidForm({ isValid, submitCount }: FormValidity, t: TFunction): string | undefined {
  return submitCount > 0 && !isValid ? t("form.invalid") : undefined;
}
