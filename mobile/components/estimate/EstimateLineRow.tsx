import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { Column, Divider, Icon, Inset, Row, RowFrame, Text, TextButton } from "@/components/ui";
import type { EstimateDetail, EstimateLine } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatAmount } from "@/lib/i18n/format";
import { getCorrectionPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

/** The first and the last step that "Change answers" goes through for each line. */
const STEP_RANGES: Partial<Record<EstimateLine["key"], [string, string?]>> = {
  grossIncome: ["employments"],
  workExpenses: ["commutes", "workExpenses"],
  provisionExpenses: ["employments", "healthInsuranceType"],
  specialExpenses: ["churchTaxSettlement"],
  excessRefund: ["churchTaxSettlement"],
  churchTax: ["religion"],
  withheld: ["employments"],
};

function DetailRow({ detail }: { detail: EstimateDetail }): ReactElement {
  const { t, language } = useText();
  const label = detail.values.label || t(detail.key === "wage" ? "estimate.unnamedWage" : "estimate.unnamedExpense");
  return (
    <Row align="flex-start">
      <Text variant="caption" isFlexible>
        {t(`estimate.details.${detail.key}`, { ...detail.values, label, count: Number(detail.values.dayCount ?? 0) })}
      </Text>
      <Text variant="caption" isTabular>
        {formatAmount(detail.amountCents, language)}
      </Text>
    </Row>
  );
}

function TotalRow({ line }: { line: EstimateLine }): ReactElement {
  const { t, language } = useText();
  const isPayment = line.key === "result" && line.amountCents < 0;
  const resultColor = isPayment ? "error" : "success";
  const color = line.key === "result" ? resultColor : "text";
  return (
    <>
      <Divider />
      <RowFrame isCompact>
        <Text variant="button" color={color} isFlexible>
          {t(`estimate.lines.${isPayment ? "payment" : line.key}.label`)}
        </Text>
        <Text variant="button" color={color} isTabular>
          {formatAmount(Math.abs(line.amountCents), language)}
        </Text>
        <Column padding="sm" />
      </RowFrame>
    </>
  );
}

export function EstimateLineRow({ line, view }: { line: EstimateLine; view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!line.statute) return <TotalRow line={line} />;

  const stepRange = isLocked(view.serverCopy) ? undefined : STEP_RANGES[line.key];
  return (
    <>
      <RowFrame isCompact isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Text isFlexible>{t(`estimate.lines.${line.key}.label`)}</Text>
        <Text isTabular>{formatAmount(line.amountCents, language)}</Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size="small" color="textSecondary" />
      </RowFrame>
      {isExpanded && (
        <Inset>
          {line.details.map((detail, index) => (
            <DetailRow key={index} detail={detail} />
          ))}
          <Divider />
          <Text variant="caption" color="textSecondary">
            {t(`estimate.lines.${line.key}.explanation`)}
          </Text>
          <Row justify="space-between" isWrapping>
            <Text variant="captionStrong" color="textSecondary">
              {line.statute}
            </Text>
            {stepRange && (
              <TextButton
                isSmall
                label={t("estimate.changeAnswers")}
                onPress={() => router.push(getCorrectionPath(view.id, ...stepRange))}
              />
            )}
          </Row>
        </Inset>
      )}
    </>
  );
}
