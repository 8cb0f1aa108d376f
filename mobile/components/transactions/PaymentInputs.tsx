import type { FormikProps } from "formik";
import type { ReactElement } from "react";

import { getCurrencyAffix } from "@/components/interview/inputProps";
import { CheckboxRow, Column, Hint, SegmentedControl, TextField } from "@/components/ui";
import { TRANSACTION_LIMITS } from "@/lib/generated/bookkeeping";
import { useText } from "@/lib/hooks/useText";
import { formatAmount } from "@/lib/i18n/format";
import { parseMoneyInput } from "@/lib/input/amounts";
import { insertDateSeparator, parseDateInput } from "@/lib/input/dates";
import { getYear } from "@/lib/tax/dates";
import type { TransactionInputs } from "@/lib/transactions/form";
import { getAdjacentYear } from "@/lib/transactions/timing";

export interface FormProps {
  formik: FormikProps<TransactionInputs>;
}

function TenDayField({ formik: { values, errors, setFieldValue } }: FormProps): ReactElement | null {
  const { t } = useText();
  const date = errors.date ? null : parseDateInput(values.date);
  const adjacentYear = date && getAdjacentYear(date);
  if (!date || !adjacentYear) return null;
  return (
    <Column gap="xs">
      <CheckboxRow
        label={t("transactions.form.adjacentYear", { year: adjacentYear })}
        isSelected={values.isForAdjacentYear}
        onPress={() => setFieldValue("isForAdjacentYear", !values.isForAdjacentYear)}
      />
      <Hint text={t("transactions.form.adjacentYearHint", { year: getYear(date) })} />
    </Column>
  );
}

/** What a bank statement says about a payment. */
export function PaymentInputs({ formik }: FormProps): ReactElement {
  const { t, language } = useText();
  const { values, errors, touched, setFieldValue, setFieldTouched } = formik;

  /** Replaces valid text with the amount as it was understood. */
  function finishAmount(): void {
    const cents = parseMoneyInput(values.amount);
    if (cents !== null) void setFieldValue("amount", formatAmount(cents, language));
    if (values.amount) void setFieldTouched("amount", true, false);
  }

  return (
    <Column gap="md">
      <SegmentedControl
        label={t("transactions.form.direction")}
        options={["debits", "credits"].map((value) => ({ value, label: t(`transactions.form.${value}`) }))}
        value={values.isCredit ? "credits" : "debits"}
        onChange={(value) => setFieldValue("isCredit", value === "credits")}
      />
      <TextField
        label={t("transactions.form.amount")}
        inputMode="decimal"
        {...getCurrencyAffix(language)}
        value={values.amount}
        error={touched.amount ? errors.amount : undefined}
        onChangeText={(text) => setFieldValue("amount", text)}
        onBlur={finishAmount}
      />
      <TextField
        label={t("transactions.form.date")}
        inputMode="numeric"
        placeholder={t("interview.datePlaceholder")}
        value={values.date}
        error={touched.date ? errors.date : undefined}
        onChangeText={(text) => setFieldValue("date", insertDateSeparator(text))}
        onBlur={() => values.date && setFieldTouched("date")}
      />
      <TenDayField formik={formik} />
      <TextField
        label={t(values.isCredit ? "transactions.form.payer" : "transactions.form.payee")}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={TRANSACTION_LIMITS.counterpartyLength}
        value={values.counterparty}
        onChangeText={(text) => setFieldValue("counterparty", text)}
      />
      <TextField
        label={t("transactions.form.purpose")}
        maxLength={TRANSACTION_LIMITS.purposeLength}
        value={values.purpose}
        onChangeText={(text) => setFieldValue("purpose", text)}
      />
    </Column>
  );
}
