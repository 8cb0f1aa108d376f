import type { ReactElement } from "react";

import { Badge, ChoiceSurface, Column, Grid, Hint, Text } from "@/components/ui";
import { ASSESSMENT_TYPES, compareAssessments, type AssessmentType } from "@/lib/advice/assessmentComparison";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getResultKind } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";

import { IndividualResults } from "./IndividualResults";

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
          <Column>
            <Text variant="strong">{t(`pages.assessmentType.options.${type}.label`)}</Text>
            <Hint text={t(`assessment.returnCount.${type}`)} />
          </Column>
          <Column>
            <Text variant="header" color={resultCents < 0 ? "error" : "success"} isTabular>
              {formatMoney(Math.abs(resultCents), language)}
            </Text>
            <Hint text={t(`assessment.${getResultKind(estimates[type])}`)} />
          </Column>
          {type === recommendedType && <Badge label={t("assessment.recommended")} tone="success" />}
        </Column>
      </ChoiceSurface>
    );
  }

  return (
    <Column gap="md">
      <Grid>{ASSESSMENT_TYPES.map(renderOption)}</Grid>
      <Text>
        {t(advantageCents === 0 ? "assessment.equal" : `assessment.advantage.${recommendedType}`, { advantageCents })}
      </Text>
      {selectedType === "individual" && <IndividualResults view={view} estimate={estimates.individual} />}
    </Column>
  );
}
