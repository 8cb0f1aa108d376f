import type { ReactElement } from "react";

import { Callout, Column, FigureRow, List, Section, Text } from "@/components/ui";
import type { NoticeDifference } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatSignedMoney } from "@/lib/i18n/format";
import { getLineLabel, getLineText } from "@/lib/notice/descriptions";
import { hasFigures } from "@/lib/notice/notices";

import type { NoticeProps } from "./NoticeRoute";

function EffectRow({ label, cents, isTotal }: { label: string; cents?: number; isTotal?: boolean }): ReactElement {
  const { language } = useText();
  const variant = isTotal ? "button" : "strong";
  return (
    <FigureRow
      figure={
        cents !== undefined && (
          <Text variant={variant} color={cents === 0 ? "text" : cents < 0 ? "error" : "success"} isTabular>
            {formatSignedMoney(cents, language)}
          </Text>
        )
      }
    >
      <Text variant={variant}>{label}</Text>
    </FigureRow>
  );
}

function DifferenceRow({ view, notice, difference }: NoticeProps & { difference: NoticeDifference }): ReactElement {
  const { t } = useText();
  const { key, expectedCents, noticeCents, taxEffectCents, lossEffectCents, isObjectionable } = difference;
  const filedCents = notice.comparison.lines.find((line) => line.key === key)?.filedCents;
  const amountsKey = filedCents === expectedCents ? "notice.check.amounts" : "notice.check.derivedAmounts";
  const isOnlyLoss = taxEffectCents === 0 && lossEffectCents !== 0;
  return (
    <Column gap="xs" padding="lg">
      <EffectRow label={getLineLabel(key, notice, view, t)} cents={isOnlyLoss ? undefined : taxEffectCents} />
      <Text variant="caption" isTabular>
        {t(amountsKey, { noticeCents, expectedCents })}
      </Text>
      {lossEffectCents !== 0 && (
        <Text variant="captionStrong" color={lossEffectCents < 0 ? "error" : "success"}>
          {t(lossEffectCents < 0 ? "notice.check.lossLower" : "notice.check.lossHigher", {
            amountCents: Math.abs(lossEffectCents),
          })}
        </Text>
      )}
      {isObjectionable && !view.isAdvisorView && (
        <Text variant="caption" color="textSecondary">
          {getLineText(key, "cause", t)}
        </Text>
      )}
    </Column>
  );
}

function InconsistencyNotice({ view, notice }: NoticeProps): ReactElement | null {
  const { t } = useText();
  const [key] = notice.comparison.inconsistentKeys;
  if (!key) return null;
  const label = key === "result" ? t("notice.kind") : getLineLabel(key, notice, view, t);
  return (
    <Callout
      tone="accent"
      icon="alert-circle-outline"
      title={t("notice.check.inconsistentTitle")}
      text={t("notice.check.inconsistentText", { label })}
    />
  );
}

/** The lines at which the notice departs from the return. With the remainder, they add up to the total. */
export function Differences({ view, notice }: NoticeProps): ReactElement | null {
  const { t } = useText();
  const { differences, unexplainedCents, filedRefundCents } = notice.comparison;
  if (!hasFigures(notice)) return null;
  if (differences.length === 0 && unexplainedCents === 0)
    return <Callout tone="success" icon="checkmark-circle-outline" text={t("notice.check.figuresMatch")} />;
  // Below a changed loss, a total of zero would read as if nothing differed.
  const hasTaxEffect = unexplainedCents !== 0 || differences.some(({ taxEffectCents }) => taxEffectCents !== 0);
  return (
    <Section title={t("notice.check.differences")}>
      <InconsistencyNotice view={view} notice={notice} />
      <List>
        {differences.map((difference) => (
          <DifferenceRow key={difference.key} {...{ view, notice, difference }} />
        ))}
        {unexplainedCents !== 0 && (
          <Column gap="xs" padding="lg">
            <EffectRow label={t("notice.check.unexplained")} cents={unexplainedCents} />
            {!view.isAdvisorView && (
              <Text variant="caption" color="textSecondary">
                {t("notice.check.unexplainedText")}
              </Text>
            )}
          </Column>
        )}
        {hasTaxEffect && (
          <Column padding="lg">
            <EffectRow isTotal label={t("notice.check.total")} cents={notice.refundCents - filedRefundCents} />
          </Column>
        )}
      </List>
    </Section>
  );
}
