import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ChoiceChip, Column, Grid } from "@/components/ui";
import { useAnswer } from "@/lib/hooks/useAnswer";
import { listOfferedOptions } from "@/lib/interview/options";
import type { Field } from "@/lib/interview/types";
import { getOptionLabel } from "@/lib/returns/descriptions";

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

  function renderCard(option: string | boolean): ReactElement {
    return (
      <OptionCard
        key={String(option)}
        role="radio"
        step={step}
        option={String(option)}
        isSelected={option === answer}
        onPress={() => selectOption(option)}
      />
    );
  }

  function renderChip(option: string | boolean): ReactElement {
    return (
      <ChoiceChip
        key={String(option)}
        label={getOptionLabel(step, String(option), t)}
        isSelected={option === answer}
        onPress={() => selectOption(option)}
      />
    );
  }

  const options =
    field.kind === "boolean" ? [true, false] : listOfferedOptions(field, step.itemId, view.answers, view.year);
  const hint = <QuestionHint step={step} answers={view.answers} year={view.year} />;
  // This hint says which option to choose, and a tap advances the page.
  const isHintFirst = step.entry.id === "healthInsuranceType";
  return (
    <QuestionLayout
      {...props}
      footer={wasAnswered && <Button label={t("common.continue")} onPress={navigation.goForward} />}
    >
      {isHintFirst && hint}
      {step.entry.id === "federalState" ? (
        <Grid>{options.map(renderChip)}</Grid>
      ) : (
        <Column gap="sm">{options.map(renderCard)}</Column>
      )}
      {!isHintFirst && hint}
    </QuestionLayout>
  );
}
