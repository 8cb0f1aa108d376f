import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column } from "@/components/ui";
import { useAnswer } from "@/lib/hooks/useAnswer";
import { listOfferedOptions } from "@/lib/interview/options";
import type { Field } from "@/lib/interview/types";

import { OptionCard } from "./OptionCard";
import { QuestionHint } from "./QuestionHint";
import { QuestionLayout, type PageProps } from "./QuestionLayout";

// Long enough to see the selection.
const ADVANCE_DELAY_MS = 180;

export function ChoicePage({ field, ...props }: PageProps & { field: Field }): ReactElement {
  const { t } = useTranslation();
  const { view, navigation } = props;
  const { step } = navigation;
  const [answer, saveAnswer] = useAnswer(view, step, field);
  const [isAdvancing, setIsAdvancing] = useState(false);
  const [wasAnswered] = useState(answer !== undefined);

  const advancePage = useEffectEvent(navigation.goForward);
  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setTimeout(() => advancePage(), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing]);

  function selectOption(option: string | boolean): void {
    saveAnswer(option);
    setIsAdvancing(!field.blockingOptions.includes(String(option)));
  }

  return (
    <QuestionLayout
      {...props}
      footer={wasAnswered && <Button label={t("common.continue")} onPress={navigation.goForward} />}
    >
      <Column gap="sm">
        {(field.kind === "boolean"
          ? [true, false]
          : listOfferedOptions(field, step.itemId, view.answers, view.year)
        ).map((option) => (
          <OptionCard
            key={String(option)}
            role="radio"
            step={step}
            option={String(option)}
            isSelected={option === answer}
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
      <QuestionHint step={step} answers={view.answers} year={view.year} />
    </QuestionLayout>
  );
}
