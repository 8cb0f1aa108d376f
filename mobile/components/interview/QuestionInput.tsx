import type { ReactElement } from "react";
import { useStore } from "zustand";

import { TextField, type TextFieldProps } from "@/components/ui";
import { describeFilingProblem, findFilingProblem } from "@/lib/filing/problems";
import type { QuestionForm, QuestionFormState } from "@/lib/hooks/useQuestionForm";
import { useText } from "@/lib/hooks/useText";
import { insertDateSeparator } from "@/lib/input/dates";
import { formatFieldInput } from "@/lib/input/fields";
import { getAnswer, getFieldName, resolvePath } from "@/lib/interview/paths";
import type { Field, Step } from "@/lib/interview/types";
import { getFieldLabel } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";

import { getAffixes, getInputProps } from "./inputProps";

interface QuestionInputProps extends Partial<TextFieldProps> {
  form: QuestionForm;
  view: ReturnView;
  step: Step;
  field: Field;
}

/** One input of a question. Of all changes to the form, only those of its own text and error render it. */
export function QuestionInput({ form, view, step, field, ...inputProps }: QuestionInputProps): ReactElement {
  const { t, language } = useText();
  const name = getFieldName(field.path);

  /** The server's objection to the saved answer shows until the text means another value. */
  function selectError({ texts, touched }: QuestionFormState): string | undefined {
    const inputError = form.findError(texts, field);
    if (inputError) return touched[name] ? inputError : undefined;
    const path = resolvePath(field.path, step.itemId);
    const problem = findFilingProblem(view, path);
    if (!problem || getAnswer(form.applyTexts(texts), path) !== getAnswer(view.answers, path)) return undefined;
    return describeFilingProblem(problem, t);
  }

  const value = useStore(form.formStore, ({ texts }) => texts[name] ?? "");
  const error = useStore(form.formStore, selectError);
  return (
    <TextField
      {...getInputProps(field)}
      {...getAffixes(field, language, t)}
      {...inputProps}
      label={getFieldLabel(step, field, t)}
      value={value}
      error={error}
      placeholder={
        field.kind === "date" ? t("interview.datePlaceholder") : formatFieldInput(field.defaultValue, field, language)
      }
      submitBehavior="submit"
      onChangeText={(text) => form.changeText(field, field.kind === "date" ? insertDateSeparator(text) : text)}
      onBlur={() => form.finishEditing(field)}
    />
  );
}
