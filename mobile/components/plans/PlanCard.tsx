import type { ReactElement } from "react";

import { FeeLines } from "@/components/billing/FeeLines";
import { CheckList, ChoiceSurface, Column, Divider, FigureRow, Text } from "@/components/ui";
import type { Plan } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";

interface PlanCardProps {
  plan: Plan;
  resultCents: number;
  isSelected: boolean;
  onPress: () => void;
}

function getOutcomeKey(resultCents: number, feeCents: number): string {
  if (resultCents >= feeCents) return "plans.youKeep";
  if (resultCents === 0) return "plans.onlyFee";
  return resultCents > 0 ? "plans.feeExceedsRefund" : "plans.totalCost";
}

export function PlanCard({ plan, resultCents, isSelected, onPress }: PlanCardProps): ReactElement {
  const { t, language } = useText();
  return (
    <ChoiceSurface role="radio" isSelected={isSelected} onPress={onPress}>
      <Column gap="md" padding="xs">
        <FigureRow figure={<Text variant="figure">{formatMoney(plan.feeCents, language)}</Text>}>
          <Text variant="header">{t(`plans.${plan.id}.name`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`plans.${plan.id}.description`, { ...plan })}
          </Text>
        </FigureRow>
        <CheckList items={Object.values(t(`plans.${plan.id}.features`, { returnObjects: true }))} />
        {plan.feeModel !== "fixed" && isSelected && (
          <>
            <Divider />
            <FeeLines lines={plan.feeLines} />
          </>
        )}
        <Divider />
        <FigureRow
          align="center"
          figure={
            <Text variant="strong" isTabular>
              {formatMoney(Math.abs(resultCents - plan.feeCents), language)}
            </Text>
          }
        >
          <Text>{t(getOutcomeKey(resultCents, plan.feeCents))}</Text>
        </FigureRow>
      </Column>
    </ChoiceSurface>
  );
}
