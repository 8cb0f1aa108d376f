import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssessmentOptions } from "@/components/advice/AssessmentOptions";
import { Button } from "@/components/ui";
import { compareAssessments, type AssessmentType } from "@/lib/advice/assessmentComparison";
import { useAnswer } from "@/lib/hooks/useAnswer";
import type { Field } from "@/lib/interview/types";

import { QuestionLayout, type PageProps } from "./QuestionLayout";

/** The recommended type is selected until the user picks one, and stored when they continue. */
export function AssessmentPage({ field, ...props }: PageProps & { field: Field }): ReactElement {
  const { t } = useTranslation();
  const { view, navigation } = props;
  const [answer, saveAnswer] = useAnswer(view, navigation.step, field);
  const selectedType = (answer as AssessmentType | undefined) ?? compareAssessments(view).recommendedType;

  function confirmSelection(): void {
    saveAnswer(selectedType);
    navigation.goForward();
  }

  return (
    <QuestionLayout {...props} footer={<Button label={t("common.continue")} onPress={confirmSelection} />}>
      <AssessmentOptions view={view} selectedType={selectedType} onSelect={saveAnswer} />
    </QuestionLayout>
  );
}
