import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, Hint, TextField } from "@/components/ui";
import { getShareError, type SortingInputs } from "@/lib/transactions/form";
import { getVatTextKey, hasBusinessShare, listVatOptions } from "@/lib/transactions/sorting";

import { ChipField } from "./ChipField";

interface SortingFieldsProps {
  inputs: SortingInputs;
  chargesVat: boolean;
  onChange: (inputs: SortingInputs) => void;
}

/** The VAT and the business share, as far as the category has them. */
export function SortingFields({ inputs, chargesVat, onChange }: SortingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { category, vatTreatment, share } = inputs;
  const options = listVatOptions(inputs, chargesVat).map((value) => ({
    value,
    label: t(`transactions.vatOptions.${getVatTextKey({ category, vatTreatment: value }, chargesVat)}`),
  }));
  return (
    <>
      {options.length > 1 && (
        <ChipField
          label={t("transactions.form.vat")}
          hint={t(`business.vatTreatments.${getVatTextKey(inputs, chargesVat)}`)}
          options={options}
          value={vatTreatment}
          onChange={(value) => onChange({ ...inputs, vatTreatment: value })}
        />
      )}
      {hasBusinessShare(category) && (
        <Column gap="xs">
          <TextField
            label={t("transactions.form.share")}
            inputMode="numeric"
            suffix="%"
            selectTextOnFocus
            value={share}
            error={getShareError(inputs, t)}
            onChangeText={(text) => onChange({ ...inputs, share: text })}
          />
          <Hint text={t("transactions.form.shareHint")} />
        </Column>
      )}
    </>
  );
}
