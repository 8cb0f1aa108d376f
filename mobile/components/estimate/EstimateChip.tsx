import { useRouter } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";

import { HeaderPanel, Icon, Text, Touchable } from "@/components/ui";
import { useCountingValue } from "@/lib/hooks/useCountingValue";
import { useHasWaitingStatements } from "@/lib/hooks/useHasWaitingStatements";
import { useText } from "@/lib/hooks/useText";
import { formatShortMoney } from "@/lib/i18n/format";
import { describeMissingEstimate, getHeadline } from "@/lib/returns/descriptions";
import { getReturnPath } from "@/lib/returns/routes";
import type { ReturnView } from "@/lib/returns/view";

const CHANGE_DURATION_MS = 5_000;

/** Returns the sum of the changes of value until none has followed for a few seconds, and then zero. */
function useRecentChange(value: number): number {
  const [last, setLast] = useState({ value, change: 0 });
  if (value !== last.value) setLast({ value, change: last.change + value - last.value });
  useEffect(() => {
    if (last.change === 0) return;
    const timer = setTimeout(() => setLast({ ...last, change: 0 }), CHANGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [last]);
  return last.change;
}

function Figure({ resultEuro }: { resultEuro: number }): ReactElement {
  const { t, language } = useText();
  const shownEuro = useCountingValue(resultEuro);
  const changeEuro = useRecentChange(resultEuro);
  const isPayment = shownEuro < 0;
  const amount = formatShortMoney(Math.abs(shownEuro) * 100, language);
  // Beside a payment, the change is the change of that payment.
  const shownChangeEuro = isPayment ? -changeEuro : changeEuro;
  return (
    <>
      {!isPayment && <Icon name="trending-up" size="small" color="accent" />}
      <Text variant="captionStrong" color={isPayment ? "onHeaderError" : "onHeader"} isTabular>
        {isPayment ? t("estimate.chipPayment", { amount }) : amount}
      </Text>
      {changeEuro !== 0 && (
        <Text variant="captionStrong" color={changeEuro > 0 ? "onHeaderSuccess" : "onHeaderError"} isTabular>
          {(shownChangeEuro > 0 ? "+" : "") + formatShortMoney(shownChangeEuro * 100, language)}
        </Text>
      )}
    </>
  );
}

export function EstimateChip({ view }: { view: ReturnView }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { estimate } = view;
  const headline = estimate && getHeadline(estimate);
  const label = headline
    ? t(`estimate.chipLabels.${headline.kind}`, headline)
    : describeMissingEstimate(view, "long", t);
  const isStale = useHasWaitingStatements(view) && !!estimate;
  return (
    <Touchable
      aria-label={isStale ? `${label}, ${t("business.stale.short")}` : label}
      onPress={() => router.push(getReturnPath(view.id, "estimate"))}
    >
      <HeaderPanel isCompact>
        {estimate && headline?.kind !== "loss" ? (
          <Figure resultEuro={Math.floor(estimate.resultCents / 100)} />
        ) : (
          <Text variant="captionStrong" color="onHeader">
            {headline ? t("estimate.chipLoss", headline) : describeMissingEstimate(view, "short", t)}
          </Text>
        )}
        {isStale && <Icon name="cloud-offline-outline" size="small" color="onHeaderSecondary" />}
      </HeaderPanel>
    </Touchable>
  );
}
