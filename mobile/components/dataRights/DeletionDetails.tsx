import type { ReactElement } from "react";

import { Callout, List, ListRow, Section, Text, type IconName } from "@/components/ui";
import type { DeletionSummary, KeptRecords } from "@/lib/api/types";
import { describeErasedData, describeKeptRecords, type ErasedData } from "@/lib/dataRights/descriptions";
import { useText } from "@/lib/hooks/useText";
import { formatDate, formatMoney } from "@/lib/i18n/format";

const ICONS: Record<ErasedData["kind"] | KeptRecords["kind"], IconName> = {
  returns: "calculator-outline",
  documents: "folder-outline",
  transactions: "swap-horizontal-outline",
  messages: "chatbubbles-outline",
  filing: "document-lock-outline",
  invoice: "receipt-outline",
  balance: "card-outline",
};

/** What deleting this user's account erases, refunds and keeps. */
export function DeletionDetails({ summary }: { summary: DeletionSummary }): ReactElement {
  const context = useText();
  const { t, language } = context;
  const { refundCents, keptRecords } = summary;
  return (
    <>
      {refundCents > 0 && (
        <Callout
          tone="info"
          icon="cash-outline"
          title={t("deletion.refundTitle", { amount: formatMoney(refundCents, language) })}
          text={t("deletion.refundText")}
        />
      )}
      <Section title={t("deletion.erased.title")}>
        <List>
          <ListRow
            icon="person-outline"
            title={t("deletion.erased.account")}
            description={t("deletion.erased.accountHint")}
          />
          {describeErasedData(summary, context).map(({ kind, ...texts }) => (
            <ListRow key={kind} icon={ICONS[kind]} {...texts} />
          ))}
        </List>
      </Section>
      <Section title={t("deletion.kept.title")}>
        <List>
          {keptRecords.length === 0 && (
            <ListRow icon="checkmark" title={t("deletion.kept.nothing")} description={t("deletion.kept.nothingHint")} />
          )}
          {keptRecords.map((records, index) => (
            <ListRow
              key={index}
              icon={ICONS[records.kind]}
              title={describeKeptRecords(records, context)}
              description={t("deletion.kept.until", { date: formatDate(records.keptUntil, language) })}
            />
          ))}
        </List>
        {keptRecords.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t("deletion.kept.text")}
          </Text>
        )}
      </Section>
    </>
  );
}
