import type { FormikProps } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { bindField, PROSE_INPUT_PROPS } from "@/components/app/formFields";
import { Column, Text, TextField } from "@/components/ui";

export function ReasonField<Values extends { reason: string }>({
  formik,
}: {
  formik: FormikProps<Values>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <TextField {...PROSE_INPUT_PROPS} {...bindField(formik, "reason")} label={t("supportCase.reason")} />
      <Text variant="caption" color="textSecondary">
        {t("supportCase.reasonHint")}
      </Text>
    </Column>
  );
}
