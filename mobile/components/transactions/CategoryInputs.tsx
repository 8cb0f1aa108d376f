import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, Hint, List, ListRow, Section, Sheet, TextField } from "@/components/ui";
import type { Category } from "@/lib/api/types";
import { TRANSACTION_LIMITS } from "@/lib/generated/bookkeeping";
import { createSortingInputs } from "@/lib/transactions/form";
import { createSorting, getCategoryLabel } from "@/lib/transactions/sorting";

import { CATEGORY_ICONS } from "./categoryIcons";
import { CategoryPicker } from "./CategoryPicker";
import type { FormProps } from "./PaymentInputs";
import { RefundNotice } from "./RefundNotice";
import { SortingFields } from "./SortingFields";

function GiftInputs({ formik: { values, errors, setFieldValue } }: FormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <TextField
          label={t("transactions.form.giftRecipient")}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={TRANSACTION_LIMITS.counterpartyLength}
          value={values.giftRecipient}
          onChangeText={(text) => setFieldValue("giftRecipient", text)}
        />
        <Hint text={t("transactions.form.giftHint")} />
      </Column>
      <TextField
        label={t("transactions.form.giftRecipientCount")}
        inputMode="numeric"
        value={values.giftRecipientCount}
        error={errors.giftRecipientCount}
        onChangeText={(text) => setFieldValue("giftRecipientCount", text)}
      />
    </>
  );
}

/** The category of one transaction, and what follows from it. */
export function CategoryInputs({ formik, chargesVat }: FormProps & { chargesVat: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { sorting, isCredit } = formik.values;

  function selectCategory(category: Category | null): void {
    setIsPicking(false);
    if (category === sorting?.category) return;
    void formik.setFieldValue("sorting", category && createSortingInputs(createSorting(category, chargesVat)));
  }

  return (
    <Section title={t("transactions.form.category")}>
      <Column gap="md">
        <List>
          <ListRow
            icon={sorting ? CATEGORY_ICONS[sorting.category] : "help"}
            title={sorting ? getCategoryLabel(sorting.category, t) : t("transactions.form.chooseCategory")}
            description={t(
              sorting ? `business.categories.${sorting.category}.description` : "transactions.form.unsortedText",
            )}
            descriptionColor={sorting ? "textSecondary" : "accentText"}
            onPress={() => setIsPicking(true)}
          />
        </List>
        {sorting && (
          <>
            <RefundNotice category={sorting.category} isCredit={isCredit} />
            <SortingFields
              inputs={sorting}
              chargesVat={chargesVat}
              onChange={(inputs) => formik.setFieldValue("sorting", inputs)}
            />
            {sorting.category === "gifts" && <GiftInputs formik={formik} />}
          </>
        )}
      </Column>
      <Sheet
        isVisible={isPicking}
        title={t("transactions.form.chooseCategory")}
        text={t("transactions.form.categoryText")}
        onClose={() => setIsPicking(false)}
      >
        <CategoryPicker isCredit={isCredit} value={sorting?.category} onChange={selectCategory} />
        {sorting && (
          <Button variant="secondary" label={t("transactions.form.unsort")} onPress={() => selectCategory(null)} />
        )}
      </Sheet>
    </Section>
  );
}
