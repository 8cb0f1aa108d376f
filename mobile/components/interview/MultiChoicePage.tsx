import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column } from "@/components/ui";
import { useAnswer } from "@/lib/hooks/useAnswer";
import { listOfferedOptions, toggleOption } from "@/lib/interview/options";
import type { Field } from "@/lib/interview/types";

import { OptionCard } from "./OptionCard";
import { QuestionHint } from "./QuestionHint";
import { QuestionLayout, type PageProps } from "./QuestionLayout";

export function MultiChoicePage({ field, ...props }: PageProps & { field: Field }): ReactElement {
  const { t } = useTranslation();
  const { view, navigation } = props;
  const [answer, saveAnswer] = useAnswer(view, navigation.step, field);
  const selectedOptions = (answer ?? []) as string[];

  // A suggestion that leads here names its option, which then comes first.
  const suggestedOption = useLocalSearchParams<{ option?: string }>().option;
  const options = listOfferedOptions(field, navigation.step.itemId, view.answers, view.year).sort(
    (first, second) => Number(second === suggestedOption) - Number(first === suggestedOption),
  );

  function confirmSelection(): void {
    saveAnswer(selectedOptions);
    navigation.goForward();
  }

  const label = t(selectedOptions.length > 0 ? "common.continue" : "interview.none");
  const button = <Button label={label} onPress={confirmSelection} />;
  // Before the first answer, the button follows the options, so that none is declined without having been on screen.
  const isButtonPinned = answer !== undefined;
  return (
    <QuestionLayout {...props} footer={isButtonPinned && button}>
      <QuestionHint step={navigation.step} answers={view.answers} year={view.year} />
      <Column gap="sm">
        {options.map((option) => (
          <OptionCard
            key={option}
            role="checkbox"
            step={navigation.step}
            option={option}
            isSelected={selectedOptions.includes(option)}
            onPress={() => saveAnswer(toggleOption(selectedOptions, option))}
          />
        ))}
      </Column>
      {!isButtonPinned && button}
    </QuestionLayout>
  );
}
