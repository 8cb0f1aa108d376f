import type { ReactElement } from "react";

import { Column, HeroHeading, Icon, Row, ShareBar, Text } from "@/components/ui";
import type { Estimate } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getHeadline } from "@/lib/returns/descriptions";
import type { ColorName } from "@/lib/theme/tokens";

function LegendEntry({ color, text }: { color: ColorName; text: string }): ReactElement {
  return (
    <Row gap="xs" isShrinking>
      <Icon name="square-sharp" size="small" color={color} />
      <Text variant="caption" color="onHeaderSecondary">
        {text}
      </Text>
    </Row>
  );
}

/** The bar is the larger of the tax and the amount paid. Its parts are the smaller one and the result. */
function ResultBar({ estimate }: { estimate: Estimate }): ReactElement | null {
  const { t } = useText();
  const { resultCents } = estimate;
  const dueCents = estimate.incomeTaxCents + estimate.soliCents + estimate.churchTaxCents;
  const paidCents = dueCents + resultCents;
  if (dueCents + paidCents === 0) return null;

  const context = paidCents > estimate.withheldCents ? "withPremium" : undefined;
  const dueText = t("estimate.bar.due", { dueCents });
  const paidText = t("estimate.bar.paid", { paidCents, context });
  const isPayment = resultCents < 0;
  return (
    <Column gap="sm">
      <Text variant="captionStrong" color="onHeader">
        {isPayment ? dueText : paidText}
      </Text>
      <ShareBar baseValue={Math.min(dueCents, paidCents)} highlightValue={Math.abs(resultCents)} />
      <Row justify="space-between" isWrapping>
        <LegendEntry color="headerBar" text={isPayment ? paidText : dueText} />
        <LegendEntry color="accent" text={t(isPayment ? "estimate.bar.payment" : "estimate.bar.refund")} />
      </Row>
    </Column>
  );
}

export function EstimateHero({ estimate }: { estimate: Estimate }): ReactElement {
  const { t, language } = useText();
  const { kind, amountCents } = getHeadline(estimate);
  const { resultCents } = estimate;
  return (
    <>
      <HeroHeading
        isFigure
        isNegative={kind === "payment"}
        label={t(`estimate.hero.${kind}`)}
        title={formatMoney(amountCents, language)}
      />
      {kind === "loss" ? (
        <Text variant="caption" color="onHeaderSecondary">
          {t("estimate.lossText")} {resultCents > 0 && t("estimate.lossRefundText", { resultCents })}
        </Text>
      ) : (
        <ResultBar estimate={estimate} />
      )}
    </>
  );
}
