import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { Callout } from "@/components/ui";
import type { Answers } from "@/lib/api/types";
import type { QuestionForm } from "@/lib/hooks/useQuestionForm";
import { createHint } from "@/lib/interview/hints";
import type { Step } from "@/lib/interview/types";

interface HintProps {
  step: Step;
  year: number;
}

function describeHint(
  step: Step,
  answers: Answers,
  year: number,
  t: TFunction,
): { title: string; text: string } | null {
  const hint = createHint(step, answers, year);
  return hint && { title: t(`hints.${hint.titleKey}`, hint.values), text: t(`hints.${hint.textKey}`, hint.values) };
}

export function QuestionHint({ step, year, answers }: HintProps & { answers: Answers }): ReactElement | null {
  const { t } = useTranslation();
  const hint = describeHint(step, answers, year, t);
  return hint && <Callout tone="accent" {...hint} />;
}

/** The hint on the texts of form, before they are saved. A keystroke renders it only if its wording changes. */
export function DraftHint({ step, year, form }: HintProps & { form: QuestionForm }): ReactElement | null {
  const { t } = useTranslation();
  const hint = useStore(
    form.formStore,
    useShallow(({ texts }) => describeHint(step, form.applyTexts(texts), year, t)),
  );
  return hint && <Callout tone="accent" {...hint} />;
}
