import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { OnlineButton } from "@/components/returns/OnlineButton";
import { UnsortedNotice } from "@/components/transactions/UnsortedNotice";
import { Callout, Column, Footnote, HeroHeading, ListRow, Row, Screen, Section, ShareBar, Text } from "@/components/ui";
import type { IncomeSurplusStatement } from "@/lib/api/types";
import { getBusinessName, getProfit } from "@/lib/business/descriptions";
import { findBusinessQuestion, listBusinessQuestions } from "@/lib/business/steps";
import { useStatementPdf } from "@/lib/hooks/useStatementPdf";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getCorrectionPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";

import type { BusinessScreenProps } from "./BusinessRoute";
import { VatRow } from "./BusinessRows";
import { CarriedAssetsOffer } from "./CarriedAssetsOffer";
import { MissingStatement } from "./MissingStatement";
import { RecordRows } from "./RecordRows";
import { StaleStatementsNotice } from "./StaleStatementsNotice";
import { BusinessNotices } from "./StatementNotices";
import { StatementView } from "./StatementView";

function StatementHero({ name, statement }: { name: string; statement: IncomeSurplusStatement }): ReactElement {
  const { t, language } = useText();
  const { kind, amountCents } = getProfit(statement);
  const [revenueCents, expenseCents] = [statement.revenueCents ?? 0, statement.expenseCents ?? 0];
  const coveredCents = Math.max(0, Math.min(revenueCents, expenseCents));
  return (
    <>
      <HeroHeading
        isFigure
        isNegative={kind === "loss"}
        label={`${name} · ${t(`business.statement.${kind}`)}`}
        title={formatMoney(amountCents, language)}
      />
      <Column gap="sm">
        {coveredCents + amountCents > 0 && <ShareBar baseValue={coveredCents} highlightValue={amountCents} />}
        <Row justify="space-between" isWrapping>
          <Text variant="caption" color="onHeaderSecondary">
            {t("business.statement.heroExpenses", { expenseCents })}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {t("business.statement.heroRevenue", { revenueCents })}
          </Text>
        </Row>
      </Column>
    </>
  );
}

function SourceSection({ view, entry }: BusinessScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const firstKey = findBusinessQuestion(view, entry, "recordKeeping").key;
  const lastKey = listBusinessQuestions(view, entry).at(-1)?.key;
  return (
    <Section title={t("business.statement.sources")}>
      <RecordRows view={view} entry={entry}>
        {!isLocked(view.serverCopy) && (
          <ListRow
            icon="create-outline"
            title={t("business.statement.answers")}
            description={t("business.statement.answersDescription")}
            onPress={() => router.push(getCorrectionPath(view.id, firstKey, lastKey))}
          />
        )}
        {view.visibleAnswers[entry.role]?.vatSummary && <VatRow view={view} role={entry.role} />}
      </RecordRows>
    </Section>
  );
}

export function StatementScreen({ view, entry }: BusinessScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { year } = view;
  const { statement } = entry.business;
  const pdf = useStatementPdf(view.id, entry.id, year);
  const name = getBusinessName(entry.business, t);
  const header = { title: t("business.statement.title", { year }), onBack: router.back };
  if (!statement) {
    return (
      <Screen {...header} hero={<HeroHeading label={t("business.statement.name")} title={name} />}>
        <MissingStatement view={view} entry={entry} />
        <SourceSection view={view} entry={entry} />
      </Screen>
    );
  }

  const isFiled = isLocked(view.serverCopy);
  const footer = (
    <OnlineButton
      label={t("business.statement.share")}
      action={pdf}
      hasPendingEdits={view.pendingEdits.length > 0}
      onPress={pdf.run}
    />
  );
  return (
    <Screen {...header} hero={<StatementHero name={name} statement={statement} />} footer={footer}>
      <StaleStatementsNotice view={view} />
      {isFiled ? (
        <Callout tone="info" icon="lock-closed-outline" text={t("business.statement.filed")} />
      ) : (
        <>
          <UnsortedNotice view={view} entry={entry} />
          <BusinessNotices view={view} entry={entry} />
          <CarriedAssetsOffer view={view} entry={entry} />
        </>
      )}
      <StatementView statement={statement} year={year} />
      <SourceSection view={view} entry={entry} />
      <Footnote text={t("business.statement.footnote")} />
    </Screen>
  );
}
