import type { ReactElement } from "react";

import { Badge, ChoiceSurface, Column, Row, Text } from "@/components/ui";
import { ASSESSMENT_TYPES, compareAssessments, type AssessmentType } from "@/lib/advice/assessmentComparison";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getPersonName, getResultKind } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";
import { PERSON_ROLES } from "@/lib/tax/types";

interface AssessmentOptionsProps {
  view: ReturnView;
  selectedType: AssessmentType | null | undefined;
  onSelect: (type: AssessmentType) => void;
}

/** Joint and individual assessment side by side. The view must have an estimate. */
export function AssessmentOptions({ view, selectedType, onSelect }: AssessmentOptionsProps): ReactElement {
  const { t, language } = useText();
  const { estimates, recommendedType, advantageCents } = compareAssessments(view);

  function renderOption(type: AssessmentType): ReactElement {
    const { resultCents } = estimates[type];
    return (
      <ChoiceSurface
        key={type}
        role="radio"
        style={{ flex: 1, justifyContent: "flex-start" }}
        isSelected={type === selectedType}
        onPress={() => onSelect(type)}
      >
        <Column gap="sm" align="flex-start">
          <Text variant="strong">{t(`pages.assessmentType.options.${type}.label`)}</Text>
          <Column>
            <Text variant="header" color={resultCents < 0 ? "error" : "success"} isTabular>
              {formatMoney(Math.abs(resultCents), language)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`assessment.${getResultKind(estimates[type])}`)}
            </Text>
          </Column>
          {type === recommendedType && <Badge label={t("assessment.recommended")} tone="success" />}
        </Column>
      </ChoiceSurface>
    );
  }

  const parts = PERSON_ROLES.map((role) => {
    const resultCents = estimates.individual.individualResultsCents?.[role] ?? 0;
    const values = { name: getPersonName(role, view, t), amountCents: Math.abs(resultCents) };
    return t(resultCents < 0 ? "assessment.partPayment" : "assessment.partRefund", values);
  });
  return (
    <Column gap="sm">
      <Row align="stretch" gap="sm">
        {ASSESSMENT_TYPES.map(renderOption)}
      </Row>
      <Text>
        {t(advantageCents === 0 ? "assessment.equal" : `assessment.advantage.${recommendedType}`, { advantageCents })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t("assessment.parts", { parts: parts.join(" · ") })}
      </Text>
    </Column>
  );
}
