import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Card, Column, Text, TextButton } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getAssessedResult } from "@/lib/returns/descriptions";
import { getReturnPath } from "@/lib/returns/routes";

function getComparisonKey(differenceCents: number): string {
  if (differenceCents === 0) return "notice.asEstimated";
  return differenceCents > 0 ? "notice.betterThanEstimate" : "notice.worseThanEstimate";
}

/** The result of the tax notice beside the estimate. */
export function AssessmentResult({ view }: ReturnScreenProps): ReactElement | null {
  const { t, language } = useText();
  const router = useRouter();
  const { assessedRefundCents, nextAction } = view.serverCopy;
  const result = getAssessedResult(view.serverCopy);
  if (!result || assessedRefundCents === null) return null;
  const differenceCents = assessedRefundCents - (view.estimate?.resultCents ?? 0);
  return (
    <Card isMarked>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {t(`notice.results.${result.kind}`)}
        </Text>
        <Text variant="question" color={result.kind === "payment" ? "error" : "text"}>
          {formatMoney(result.amountCents, language)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(getComparisonKey(differenceCents), { amountCents: Math.abs(differenceCents) })}
        </Text>
        {nextAction !== "awaitPayment" && (
          <TextButton
            isSmall
            icon="create-outline"
            label={t("notice.correct")}
            onPress={() => router.push(getReturnPath(view.id, "notice"))}
          />
        )}
      </Column>
    </Card>
  );
}
