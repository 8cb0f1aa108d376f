import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { BlockMessage, ReturnExportButton } from "@/components/returns/BlockMessage";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import {
  Badge,
  Button,
  Callout,
  Column,
  EmptyState,
  Footnote,
  HeroHeading,
  List,
  Row,
  Screen,
  Section,
  ShareBar,
  Text,
} from "@/components/ui";
import type { Estimate } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { findStepByPath } from "@/lib/interview/navigation";
import { hasAssumedContributions } from "@/lib/interview/normalization";
import { describeMissingEstimate, getResultKind } from "@/lib/returns/descriptions";
import { getReturnPath, getStepPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";

import { EstimateLineRow } from "./EstimateLineRow";

function EstimateHero({ estimate }: { estimate: Estimate }): ReactElement {
  const { t, language } = useText();
  const { resultCents, withheldCents } = estimate;
  const dueCents = withheldCents - resultCents;
  return (
    <>
      <HeroHeading
        isFigure
        isNegative={estimate.resultCents < 0}
        label={t(`estimate.hero.${getResultKind(estimate)}`)}
        title={formatMoney(Math.abs(resultCents), language)}
      />
      <Column gap="sm">
        {dueCents + withheldCents > 0 && (
          <ShareBar baseValue={Math.min(dueCents, withheldCents)} highlightValue={Math.abs(resultCents)} />
        )}
        <Row justify="space-between" isWrapping>
          <Text variant="caption" color="onHeaderSecondary">
            {t("estimate.due", { dueCents })}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {t("estimate.paid", { withheldCents })}
          </Text>
        </Row>
      </Column>
    </>
  );
}

function MissingEstimate({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  if (view.blockReasons.length > 0) {
    return (
      <>
        <BlockMessage reasons={view.blockReasons} />
        <ReturnExportButton view={view} />
      </>
    );
  }
  const step = findStepByPath(view.steps, view.estimateGaps[0]);
  return (
    <EmptyState illustration="euro" title={describeMissingEstimate(view, "long", t)} text={t("estimate.gapText")}>
      {step && (
        <Button label={t("estimate.answerNow")} onPress={() => router.replace(getStepPath(view.id, step.key))} />
      )}
    </EmptyState>
  );
}

export function EstimateScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { estimate, year } = view;
  const isFiled = isLocked(view.serverCopy);
  const header = {
    title: t("estimate.title", { year }),
    onBack: router.back,
    trailing: <Badge label={t("estimate.free")} tone="accent" />,
  };
  if (!estimate) {
    return (
      <Screen {...header}>
        <MissingEstimate view={view} />
      </Screen>
    );
  }

  const isComplete = view.missingFields.length === 0;
  const footer = isComplete ? (
    <Button label={t("review.open")} onPress={() => router.dismissTo(getReturnPath(view.id, "review"))} />
  ) : (
    <Button
      label={t("estimate.backToQuestions")}
      onPress={() => router.dismissTo(getReturnPath(view.id, "interview"))}
    />
  );
  return (
    <Screen {...header} hero={<EstimateHero estimate={estimate} />} footer={!isFiled && footer}>
      {hasAssumedContributions(view.answers, year) && (
        <Callout
          tone="info"
          icon="information-circle-outline"
          title={t("estimate.assumedTitle")}
          text={t("estimate.assumedText")}
        />
      )}
      <Section title={t("estimate.breakdown")}>
        <List isDivided={false}>
          {estimate.lines.map((line) => (
            <EstimateLineRow key={line.key} line={line} view={view} />
          ))}
        </List>
      </Section>
      <Footnote text={t("estimate.disclaimer")} />
    </Screen>
  );
}
