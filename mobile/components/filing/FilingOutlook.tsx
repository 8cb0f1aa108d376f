import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { List, ListRow, Section } from "@/components/ui";

/** What a filer should know while the tax notice is outstanding. */
export function FilingOutlook({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, estimate, filings } = view.serverCopy;
  if (status !== "submitted") return null;
  const resultCents = estimate?.resultCents ?? 0;
  const isRefundTransferred = resultCents > 0 && !!view.visibleAnswers.bankAccount?.iban;
  // § 18 (4) UStG: its balance is due a month after the tax office has received it.
  const hasVatReturn = filings.some(({ form }) => form.endsWith("VatReturn"));
  const getTexts = (topic: string): { title: string; description: string } => ({
    title: t(`status.outlook.${topic}.title`),
    description: t(`status.outlook.${topic}.text`),
  });
  return (
    <Section title={t("status.outlook.title")}>
      <List>
        {isRefundTransferred && <ListRow icon="wallet-outline" {...getTexts("refund")} />}
        {resultCents < 0 && <ListRow icon="wallet-outline" {...getTexts("payment")} />}
        {hasVatReturn && <ListRow icon="alarm-outline" {...getTexts("vat")} />}
        <ListRow icon="folder-outline" {...getTexts("receipts")} />
      </List>
    </Section>
  );
}
