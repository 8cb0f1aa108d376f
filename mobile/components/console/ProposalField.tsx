import type { ReactElement } from "react";

import { EffectBadge } from "@/components/advisor/ValueChange";
import { getAffixes, getInputProps } from "@/components/interview/inputProps";
import { ChoiceCard, Column, FieldError, TextField } from "@/components/ui";
import type { Question } from "@/lib/advisor/notes";
import {
  isChoice,
  isCurrentAnswer,
  parseProposalInput,
  previewEffect,
  type ProposalInput,
} from "@/lib/advisor/proposals";
import { useText } from "@/lib/hooks/useText";
import { insertDateSeparator } from "@/lib/input/dates";
import { listOfferedOptions, toggleOption } from "@/lib/interview/options";
import { getOptionLabel } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";

interface ProposalFieldProps {
  question: Question;
  view: ReturnView;
  input: ProposalInput;
  error: string | undefined;
  onChange: (input: ProposalInput) => void;
}

export function ProposalField({ question, view, input, error, onChange }: ProposalFieldProps): ReactElement {
  const { t, language } = useText();
  const { step, field } = question;
  const { value } = parseProposalInput(input, field, view.year);
  const isChanged = value !== null && value !== undefined && !isCurrentAnswer(value, question, view);
  const effectCents = isChanged ? previewEffect(question, value, view) : undefined;
  const isMultiple = field.kind === "multiChoice";
  const options =
    field.kind === "boolean" ? ["true", "false"] : listOfferedOptions(field, step.itemId, view.answers, view.year);

  return (
    <Column gap="sm">
      {isChoice(field) ? (
        <>
          {options.map((option) => (
            <ChoiceCard
              key={option}
              role={isMultiple ? "checkbox" : "radio"}
              label={getOptionLabel(step, option, t)}
              isSelected={input.options.includes(option)}
              onPress={() =>
                onChange({ ...input, options: isMultiple ? toggleOption(input.options, option) : [option] })
              }
            />
          ))}
          <FieldError message={error} />
        </>
      ) : (
        <TextField
          {...getInputProps(field)}
          {...getAffixes(field, language, t)}
          autoComplete="off"
          label={t("case.note.value")}
          value={input.typedValue}
          error={error}
          enterKeyHint="done"
          onChangeText={(text) =>
            onChange({ ...input, typedValue: field.kind === "date" ? insertDateSeparator(text) : text })
          }
        />
      )}
      {effectCents !== undefined && <EffectBadge effectCents={effectCents} />}
    </Column>
  );
}
