import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";
import type { Answers } from "@/lib/api/types";
import { createHint } from "@/lib/interview/hints";
import type { Step } from "@/lib/interview/types";

export function QuestionHint({
  step,
  answers,
  year,
}: {
  step: Step;
  answers: Answers;
  year: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const hint = createHint(step, answers, year);
  if (!hint) return null;
  return (
    <Callout
      tone="accent"
      title={t(`hints.${hint.titleKey}`, hint.values)}
      text={t(`hints.${hint.textKey}`, hint.values)}
    />
  );
}
