import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { Button, Column, TextField } from "@/components/ui";
import { describeFilingProblem, findFilingProblem } from "@/lib/filing/problems";
import { useCheckedAdvance } from "@/lib/hooks/useCheckedAdvance";
import { useQuestionForm } from "@/lib/hooks/useQuestionForm";
import { useText } from "@/lib/hooks/useText";
import { insertDateSeparator } from "@/lib/input/dates";
import { formatFieldInput } from "@/lib/input/fields";
import { isFromPayslip } from "@/lib/interview/hints";
import { getAnswer, getFieldName, resolvePath } from "@/lib/interview/paths";
import type { Field } from "@/lib/interview/types";
import { getFieldLabel } from "@/lib/returns/descriptions";

import { getAffixes, getInputProps } from "./inputProps";
import { QuestionHint } from "./QuestionHint";
import { QuestionLayout, type PageProps } from "./QuestionLayout";
import { StatementExcerpt } from "./StatementExcerpt";

// Only the server knows their check digits.
const TAX_NUMBER_PAGE_IDS = ["taxNumber", "spouseTaxNumber", "businessTaxNumber"];

export function InputPage(props: PageProps): ReactElement {
  const { t, language } = useText();
  const { view, navigation } = props;
  const { step } = navigation;
  const fields = step.visibleFields;
  const advance = useCheckedAdvance(view.id, navigation);
  const isServerChecked = TAX_NUMBER_PAGE_IDS.includes(step.entry.id);
  const { formik, draftAnswers, changeText, finishEditing, saveInputs } = useQuestionForm(
    view,
    step,
    isServerChecked ? advance.run : navigation.goForward,
  );
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [activeField, setActiveField] = useState(fields[0]);

  function findError(field: Field): string | undefined {
    const name = getFieldName(field.path);
    if (formik.errors[name]) return formik.touched[name] ? formik.errors[name] : undefined;
    const path = resolvePath(field.path, step.itemId);
    const problem = findFilingProblem(view, path);
    const isUnchanged = getAnswer(draftAnswers, path) === getAnswer(view.answers, path);
    return problem && isUnchanged ? describeFilingProblem(problem, t) : undefined;
  }

  function renderInput(field: Field, index: number): ReactElement {
    const name = getFieldName(field.path);
    const isLast = index === fields.length - 1;
    return (
      <TextField
        key={name}
        ref={(input) => {
          inputsRef.current[index] = input;
        }}
        {...getInputProps(field)}
        {...getAffixes(field, language, t)}
        label={getFieldLabel(step, field, t)}
        value={formik.values[name] ?? ""}
        error={findError(field)}
        placeholder={
          field.kind === "date" ? t("interview.datePlaceholder") : formatFieldInput(field.defaultValue, field, language)
        }
        isLarge={fields.length === 1 && (field.kind === "money" || field.kind === "integer")}
        autoFocus={index === 0 && formik.initialValues[name] === ""}
        enterKeyHint={isLast ? "done" : "next"}
        submitBehavior="submit"
        onChangeText={(text) => changeText(field, field.kind === "date" ? insertDateSeparator(text) : text)}
        onFocus={() => setActiveField(field)}
        onBlur={() => finishEditing(field)}
        onSubmitEditing={isLast ? submitPage : () => inputsRef.current[index + 1]?.focus()}
      />
    );
  }

  /** Moves the focus to the first invalid input, which may be hidden behind the keyboard. */
  async function submitPage(): Promise<void> {
    const errors = await formik.validateForm();
    inputsRef.current[fields.findIndex((field) => errors[getFieldName(field.path)])]?.focus();
    await formik.submitForm();
  }

  function skipPage(): void {
    saveInputs();
    navigation.goForward();
  }

  const hint = <QuestionHint step={step} answers={draftAnswers} year={view.year} />;
  // This hint says how to type the amounts, whereas the others respond to them.
  const isHintFirst = step.entry.id === "businessExpenses";
  return (
    <QuestionLayout
      {...props}
      onSkip={skipPage}
      footer={<Button label={t("common.continue")} isLoading={advance.isRunning} onPress={submitPage} />}
    >
      {isHintFirst && hint}
      <Column gap="md">{fields.map(renderInput)}</Column>
      {!isFromPayslip(step, view.answers) && (
        <StatementExcerpt fields={fields} activeField={activeField} year={view.year} />
      )}
      {!isHintFirst && hint}
    </QuestionLayout>
  );
}
