import type { FormikProps } from "formik";
import type { ReactElement } from "react";

import { getAffixes, getInputProps } from "@/components/interview/inputProps";
import { CheckboxRow, ChoiceCard, Column, Grid, Hint, Text, TextField } from "@/components/ui";
import type { Asset, Business, VatAnswers } from "@/lib/api/types";
import { ASSET_FIELDS_BY_NAME, type AssetFieldName, type AssetInputs } from "@/lib/business/assetForm";
import { USEFUL_LIFE_YEAR_COUNTS } from "@/lib/generated/statutoryValues";
import { useText } from "@/lib/hooks/useText";
import { insertDateSeparator } from "@/lib/input/dates";
import { formatFieldInput, parseFieldInput } from "@/lib/input/fields";

const KINDS: Asset["kind"][] = ["computer", "phone", "furniture", "other"];

interface AssetFieldsProps {
  formik: FormikProps<AssetInputs>;
  vatStatus: VatAnswers["status"];
  recordKeeping: Business["recordKeeping"];
  year: number;
}

export function AssetFields({ formik, vatStatus, recordKeeping, year }: AssetFieldsProps): ReactElement {
  const { t, language } = useText();
  const { values, errors, touched, setFieldValue, setFieldTouched } = formik;

  /** Replaces valid text with the value as it was understood. */
  function finishEditing(name: AssetFieldName): void {
    const field = ASSET_FIELDS_BY_NAME[name];
    const { value, error } = parseFieldInput(values[name], field, year);
    if (!error) void setFieldValue(name, formatFieldInput(value, field, language));
    if (value !== null) void setFieldTouched(name, true, false);
  }

  function renderInput(name: AssetFieldName): ReactElement {
    const field = ASSET_FIELDS_BY_NAME[name];
    const isDate = field.kind === "date";
    return (
      <TextField
        {...getInputProps(field)}
        {...getAffixes(field, language, t)}
        label={t(`business.asset.fields.${name}`, { context: vatStatus ?? undefined })}
        value={values[name]}
        error={touched[name] ? errors[name] : undefined}
        placeholder={isDate ? t("interview.datePlaceholder") : formatFieldInput(field.defaultValue, field, language)}
        onChangeText={(text) => setFieldValue(name, isDate ? insertDateSeparator(text) : text)}
        onBlur={() => finishEditing(name)}
      />
    );
  }

  const kindHint = (
    <Hint text={t(`business.asset.kindHints.${values.kind}`, { count: USEFUL_LIFE_YEAR_COUNTS[values.kind] })} />
  );
  return (
    <Column gap="md">
      {renderInput("label")}
      <Column gap="xs">
        <Text variant="captionStrong" color="textSecondary">
          {t("business.asset.fields.kind")}
        </Text>
        <Grid>
          {KINDS.map((kind) => (
            <Column key={kind} isFlexible>
              <ChoiceCard
                role="radio"
                label={t(`business.asset.kinds.${kind}`)}
                isSelected={kind === values.kind}
                onPress={() => setFieldValue("kind", kind)}
              />
            </Column>
          ))}
        </Grid>
        {values.kind !== "other" && kindHint}
      </Column>
      {values.kind === "other" && (
        <Column gap="xs">
          {renderInput("usefulLifeYearCount")}
          {kindHint}
        </Column>
      )}
      {renderInput("purchaseDate")}
      <Column gap="xs">
        {renderInput("netCostCents")}
        <Hint text={t("business.asset.costHint", { context: recordKeeping ?? undefined })} />
      </Column>
      <Column gap="xs">
        {renderInput("unclaimedVatCents")}
        <Hint text={t("business.asset.vatHint", { context: vatStatus ?? undefined })} />
      </Column>
      {renderInput("businessSharePercent")}
      <CheckboxRow
        label={t("business.asset.isDisposed")}
        isSelected={values.isDisposed}
        onPress={() => setFieldValue("isDisposed", !values.isDisposed)}
      />
      {values.isDisposed && (
        <Column gap="xs">
          {renderInput("disposalDate")}
          <Hint text={t("business.asset.disposalHint")} />
        </Column>
      )}
    </Column>
  );
}
