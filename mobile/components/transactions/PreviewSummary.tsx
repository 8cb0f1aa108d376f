import type { ReactElement } from "react";

import { AmountRow, Column, Heading, List, Section } from "@/components/ui";
import type { ImportPreview, SkippedRow } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatSignedMoney } from "@/lib/i18n/format";
import { formatDateRange } from "@/lib/transactions/descriptions";

interface PreviewSummaryProps {
  preview: ImportPreview;
  fileName: string;
  /** The skipped rows that the user imports all the same. */
  includedRows: SkippedRow[];
}

export function PreviewSummary({ preview, fileName, includedRows }: PreviewSummaryProps): ReactElement {
  const { t, language } = useText();
  const { layoutName, transactionCount, sumCents, firstBookingDate, lastBookingDate, newFeeCount } = preview;
  const count = preview.newCount + includedRows.length;
  const skippedCount = preview.skippedRows.length - includedRows.length;
  const selectableCount = preview.skippedRows.filter(({ rowIndex }) => rowIndex !== null).length - includedRows.length;
  const includedAmounts = includedRows.map(({ amountCents }) => amountCents ?? 0);
  const creditCents = includedAmounts.reduce((sum, cents) => sum + Math.max(cents, 0), preview.newCreditCents);
  const debitCents = includedAmounts.reduce((sum, cents) => sum + Math.min(cents, 0), preview.newDebitCents);
  return (
    <Column gap="lg">
      <Heading
        title={count > 0 ? t("transactions.preview.heading", { count }) : t("transactions.preview.nothingNew")}
        text={[layoutName, fileName].filter(Boolean).join(" · ")}
      />
      {count > 0 && (
        <List isDivided={false}>
          <AmountRow label={t("transactions.filters.credits")} amount={formatSignedMoney(creditCents, language)} />
          <AmountRow
            label={t("transactions.filters.debits")}
            caption={newFeeCount > 0 ? t("transactions.preview.fees", { count: newFeeCount }) : undefined}
            amount={formatSignedMoney(debitCents, language)}
          />
          <AmountRow
            isTotal
            label={t("transactions.preview.total")}
            amount={formatSignedMoney(creditCents + debitCents, language)}
          />
        </List>
      )}
      <Section title={t("transactions.preview.file")}>
        <List>
          <AmountRow
            label={t("transactions.preview.bookedCount", { count: transactionCount })}
            caption={
              firstBookingDate && lastBookingDate
                ? formatDateRange(firstBookingDate, lastBookingDate, language)
                : undefined
            }
            amount={formatSignedMoney(sumCents, language)}
          />
          {skippedCount > 0 && (
            <AmountRow
              label={t("transactions.preview.skippedLabel")}
              caption={
                selectableCount > 0
                  ? t("transactions.preview.selectableCaption", { count: selectableCount })
                  : t("transactions.preview.skippedCaption")
              }
              amount={t("transactions.preview.rowCount", { count: skippedCount })}
            />
          )}
        </List>
      </Section>
    </Column>
  );
}
