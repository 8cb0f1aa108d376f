import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup, Column, Hint, Text, TextField } from "@/components/ui";
import type { BusinessEntry } from "@/lib/business/businesses";
import { getBusinessName } from "@/lib/business/descriptions";
import { getShareError, type SortingInputs } from "@/lib/transactions/form";
import { hasBusinessShare, listVatTreatments } from "@/lib/transactions/sorting";

interface ChipFieldProps<Value> {
  label: string;
  hint?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipField<Value extends string>({ hint, ...props }: ChipFieldProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {props.label}
      </Text>
      <ChipGroup {...props} />
      {!!hint && <Hint text={hint} />}
    </Column>
  );
}

interface BusinessFieldProps {
  entries: BusinessEntry[];
  value: string;
  onChange: (businessId: string) => void;
}

/** For one bank account that serves several businesses. */
export function BusinessField({ entries, ...props }: BusinessFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const options = entries
    .filter(({ id, business }) => business.recordKeeping === "transactions" || id === props.value)
    .map(({ id, business }) => ({ value: id, label: getBusinessName(business, t) }));
  return options.length > 1 ? <ChipField label={t("transactions.form.business")} options={options} {...props} /> : null;
}

interface SortingFieldsProps {
  inputs: SortingInputs;
  chargesVat: boolean;
  onChange: (inputs: SortingInputs) => void;
}

/** The VAT and the business share, as far as the category has them. */
export function SortingFields({ inputs, chargesVat, onChange }: SortingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { category, vatTreatment, share } = inputs;
  // A rate that was chosen under another VAT status stays visible.
  const treatments = [...new Set([...listVatTreatments(category, chargesVat), vatTreatment])];
  return (
    <>
      {treatments.length > 1 && (
        <ChipField
          label={t("transactions.form.vat")}
          hint={t(`business.vatTreatments.${vatTreatment}`)}
          options={treatments.map((value) => ({ value, label: t(`transactions.vatSummaries.${value}`) }))}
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
