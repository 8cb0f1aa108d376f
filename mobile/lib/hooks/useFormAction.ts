import type { FormikHelpers } from "formik";
import { useTranslation } from "react-i18next";

import { ApiError, type ErrorCode } from "@/lib/api/errors";

import { useAction, type Action } from "./useAction";

type FieldRefusals = Partial<Record<ErrorCode, [fieldName: string, textKey: string]>>;

const FIELD_REFUSALS: FieldRefusals = {
  wrongPassword: ["password", "errors.wrongPassword"],
  invalidCode: ["code", "errors.invalidCode"],
  emailUnchanged: ["email", "errors.emailUnchanged"],
};

/** The onSubmit of a form with credentials. A refusal of its email, password or code is shown beside that input. */
export function useFormAction<Values extends object>(
  operation: (values: Values) => Promise<unknown>,
  extraRefusals: FieldRefusals = {},
): Action<[Values, FormikHelpers<Values>]> {
  const { t } = useTranslation();
  return useAction(async (values: Values, { setFieldError }: FormikHelpers<Values>) => {
    try {
      await operation(values);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const refusals = { ...FIELD_REFUSALS, ...extraRefusals };
      const refusal = "email" in error.fieldErrors ? ["email", "validation.email"] : refusals[error.code];
      if (!refusal || !(refusal[0] in values)) throw error;
      const [fieldName, textKey] = refusal;
      setFieldError(fieldName, t(textKey));
    }
  });
}
