import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "@/components/ui";
import { insertDateSeparator } from "@/lib/input/dates";

export function DateField(props: TextFieldProps & { onChangeText: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      inputMode="numeric"
      enterKeyHint="done"
      placeholder={t("interview.datePlaceholder")}
      onChangeText={(text) => props.onChangeText(insertDateSeparator(text))}
    />
  );
}
