import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Button, Callout, EmptyState, HeroHeading, Screen } from "@/components/ui";
import type { VatSummary } from "@/lib/api/types";
import { describeVatResult, getVatResult, hasVatToPay } from "@/lib/business/descriptions";
import { findOpenVatQuestion, listVatQuestions } from "@/lib/business/steps";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getCorrectionPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";

import { StaleStatementsNotice } from "./StaleStatementsNotice";
import { VatView } from "./VatView";

function VatHero({ summary }: { summary: VatSummary }): ReactElement {
  const { t, language } = useText();
  if (!summary.vatReturn) return <HeroHeading label={t("business.vat.name")} title={describeVatResult(summary, t)} />;
  const { kind, amountCents } = getVatResult(summary.vatReturn.balanceCents ?? 0);
  return (
    <HeroHeading
      isFigure
      isNegative={kind === "payment" && amountCents > 0}
      label={t(`business.vat.hero.${kind}`)}
      title={formatMoney(amountCents, language)}
    />
  );
}

export function VatScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const role = useLocalSearchParams<{ role: string }>().role === "spouse" ? "spouse" : "taxpayer";
  const { vat, vatSummary: summary } = view.visibleAnswers[role] ?? {};
  const questions = listVatQuestions(view, role);
  const openQuestion = findOpenVatQuestion(view, role);
  const header = { title: t("business.vat.title", { year: view.year }), onBack: router.back };
  const footer = questions.length > 0 && !isLocked(view.serverCopy) && (
    <Button
      variant={openQuestion ? "primary" : "secondary"}
      label={t(openQuestion ? "business.statement.answerOpen" : "business.vat.checkAnswers")}
      onPress={() => router.push(getCorrectionPath(view.id, (openQuestion ?? questions[0]).key, questions.at(-1)?.key))}
    />
  );
  if (!vat || !summary) {
    return (
      <Screen {...header} footer={footer}>
        <EmptyState illustration="euro" title={t("business.statement.emptyTitle")} text={t("business.vat.emptyText")} />
      </Screen>
    );
  }

  return (
    <Screen {...header} hero={<VatHero summary={summary} />} footer={footer}>
      <StaleStatementsNotice view={view} />
      {openQuestion && <Callout tone="accent" icon="time-outline" text={t("business.vat.incomplete")} />}
      {hasVatToPay(summary) && (
        <Callout
          tone="accent"
          icon="calendar-outline"
          title={t("business.vat.paymentTitle")}
          text={t("business.vat.paymentText", { year: view.year })}
        />
      )}
      <VatView vat={vat} summary={summary} year={view.year} />
    </Screen>
  );
}
