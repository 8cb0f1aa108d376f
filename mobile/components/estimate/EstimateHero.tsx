import type { ReactElement } from "react";

import { Column, HeroHeading, Row, ShareBar, Text } from "@/components/ui";
import type { Estimate } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getHeadline } from "@/lib/returns/descriptions";

function PaidShare({ estimate }: { estimate: Estimate }): ReactElement {
  const { t } = useText();
  const { resultCents, withheldCents } = estimate;
  const dueCents = estimate.incomeTaxCents + estimate.soliCents + estimate.churchTaxCents;
  return (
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
          {t(resultCents > 0 ? "estimate.lossWithRefund" : "estimate.lossWithoutRefund", { resultCents })}
        </Text>
      ) : (
        <PaidShare estimate={estimate} />
      )}
    </>
  );
}
