import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { BusinessKindRow } from "@/components/business/BusinessKindRow";
import { Button, Column } from "@/components/ui";
import { useCheckedAdvance } from "@/lib/hooks/useCheckedAdvance";
import { useQuestionForm } from "@/lib/hooks/useQuestionForm";
import { useText } from "@/lib/hooks/useText";
import { isFromPayslip } from "@/lib/interview/hints";
import { getFieldName } from "@/lib/interview/paths";
import type { Field } from "@/lib/interview/types";

import { DraftHint } from "./QuestionHint";
import { QuestionInput } from "./QuestionInput";
import { QuestionLayout, type PageProps } from "./QuestionLayout";
import { StatementExcerpt } from "./StatementExcerpt";

// Only the server validates their check digits.
const TAX_NUMBER_PAGE_IDS = ["taxNumber", "spouseTaxNumber", "businessTaxNumber"];

export function InputPage(props: PageProps): ReactElement {
  const { t } = useText();
  const { view, navigation } = props;
  const { step } = navigation;
  const fields = step.visibleFields;
  const advance = useCheckedAdvance(view.id, navigation);
  const isServerChecked = TAX_NUMBER_PAGE_IDS.includes(step.entry.id);
  const form = useQuestionForm(view, step, isServerChecked ? advance.run : navigation.goForward);
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [activeField, setActiveField] = useState(fields[0]);

  function renderInput(field: Field, index: number): ReactElement {
    const name = getFieldName(field.path);
    const isLast = index === fields.length - 1;
    return (
      <QuestionInput
        key={name}
        ref={(input) => {
          inputsRef.current[index] = input;
        }}
        form={form}
        view={view}
        step={step}
        field={field}
        isLarge={fields.length === 1 && ["money", "integer", "distance"].includes(field.kind)}
        autoFocus={index === 0 && form.formStore.getInitialState().texts[name] === ""}
        enterKeyHint={isLast ? "done" : "next"}
        onFocus={() => setActiveField(field)}
        onSubmitEditing={isLast ? submitPage : () => inputsRef.current[index + 1]?.focus()}
      />
    );
  }

  /** Moves the focus to the first invalid input, which may be hidden behind the keyboard. */
  function submitPage(): void {
    const invalidField = form.submitInputs();
    if (invalidField) inputsRef.current[fields.indexOf(invalidField)]?.focus();
  }

  function skipPage(): void {
    form.saveInputs();
    navigation.goForward();
  }

  const hint = <DraftHint form={form} step={step} year={view.year} />;
  // These hints say how to type the amounts, whereas the others respond to them.
  const isHintFirst = ["businessExpenses", "vatAdvancePayments", "healthPremiums"].includes(step.entry.id);
  return (
    <QuestionLayout
      {...props}
      onSkip={skipPage}
      footer={<Button label={t("common.continue")} isLoading={advance.isRunning} onPress={submitPage} />}
    >
      {isHintFirst && hint}
      <Column gap="md">{fields.map(renderInput)}</Column>
      {step.entry.id === "businessName" && <BusinessKindRow {...props} />}
      {!isFromPayslip(step, view.answers) && (
        <StatementExcerpt fields={fields} activeField={activeField} year={view.year} />
      )}
      {!isHintFirst && hint}
    </QuestionLayout>
  );
}
