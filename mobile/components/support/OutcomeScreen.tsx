import { useLocalSearchParams } from "expo-router";
import { useFormik } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { bindField, PROSE_INPUT_PROPS } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { Callout, ChoiceCard, Column, Heading, List, TextField, ValueRow } from "@/components/ui";
import { resolveFiling } from "@/lib/api/supportConsole";
import type { Schemas } from "@/lib/api/types";
import { MAX_REASON_LENGTH } from "@/lib/generated/limits";
import { useCaseAction, useSupportCase } from "@/lib/hooks/useStaffCase";
import { dropValidFields, validateRequiredText } from "@/lib/input/requiredText";

import { ReasonField } from "./ReasonField";
import { ReferenceRow } from "./ReferenceRow";

type Outcome = Schemas["ResolveFilingRequest"]["outcome"];
type TextName = "receiptNumber" | "errorCode" | "errorText";
type OutcomeValues = Record<TextName | "reason", string> & { state: Outcome["state"] };

const MAX_LENGTHS: Record<TextName, number> = { receiptNumber: 100, errorCode: 100, errorText: MAX_REASON_LENGTH };
const TEXT_NAMES_BY_STATE: Record<Outcome["state"], TextName[]> = {
  accepted: ["receiptNumber"],
  rejected: ["errorCode", "errorText"],
  queued: [],
};

function createOutcome({ state, receiptNumber, errorCode, errorText }: OutcomeValues): Outcome {
  if (state === "accepted") return { state, receiptNumber };
  return state === "rejected" ? { state, errorCode, errorText } : { state };
}

export function OutcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const opened = useSupportCase();
  const { submissionId } = useLocalSearchParams<{ submissionId: string }>();
  const exit = useFormExit();
  const resolution = useCaseAction(
    opened,
    (client, values: OutcomeValues) =>
      resolveFiling(client, opened.current.id, { submissionId, outcome: createOutcome(values), reason: values.reason }),
    exit.finish,
  );
  const formik = useFormik<OutcomeValues>({
    initialValues: { state: "accepted", receiptNumber: "", errorCode: "", errorText: "", reason: "" },
    validate: (values) =>
      dropValidFields({
        ...Object.fromEntries(
          TEXT_NAMES_BY_STATE[values.state].map((name) => [
            name,
            validateRequiredText(values[name], MAX_LENGTHS[name], t),
          ]),
        ),
        reason: validateRequiredText(values.reason, MAX_REASON_LENGTH, t),
      }),
    onSubmit: (values) => resolution.run(values),
  });
  const { state } = formik.values;
  const form = opened.current.submissions.find(({ id }) => id === submissionId)?.form;

  return (
    <FormScreen
      title={t("supportCase.outcome.header")}
      submitLabel={t(`supportCase.outcome.${state}.confirm`)}
      action={resolution}
      form={formik}
      exit={exit}
    >
      <Heading title={t("supportCase.outcome.title")} text={t("supportCase.outcome.text")} />
      <List>
        {form && <ValueRow label={t("supportCase.outcome.form")} value={t(`supportCase.forms.${form}`)} />}
        <ReferenceRow label={t("supportCase.outcome.reference")} value={submissionId} />
      </List>
      <Column gap="sm">
        {Object.keys(TEXT_NAMES_BY_STATE).map((option) => (
          <ChoiceCard
            key={option}
            role="radio"
            label={t(`supportCase.outcome.${option}.label`)}
            isSelected={option === state}
            onPress={() => formik.setFieldValue("state", option)}
          />
        ))}
      </Column>
      {TEXT_NAMES_BY_STATE[state].map((name) => (
        <TextField
          key={name}
          autoCapitalize="none"
          {...(name === "errorText" && PROSE_INPUT_PROPS)}
          {...bindField(formik, name)}
          label={t(`supportCase.outcome.fields.${name}`)}
        />
      ))}
      {state === "queued" && (
        <Callout tone="error" icon="warning-outline" text={t("supportCase.outcome.queued.warning")} />
      )}
      <ReasonField formik={formik} />
    </FormScreen>
  );
}
