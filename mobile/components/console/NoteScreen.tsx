import { useLocalSearchParams } from "expo-router";
import { useFormik } from "formik";
import { useState, type ReactElement } from "react";

import { bindField, PROSE_INPUT_PROPS } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { Callout, List, SegmentedControl, TextField, ValueRow } from "@/components/ui";
import { getClientName } from "@/lib/advisor/descriptions";
import { findQuestion, isProposable } from "@/lib/advisor/notes";
import { createProposalInput, isCurrentAnswer, parseProposalInput, type ProposalInput } from "@/lib/advisor/proposals";
import { createNote } from "@/lib/api/advisorConsole";
import type { AdvisorNote } from "@/lib/api/types";
import { showToast } from "@/lib/feedback/showToast";
import { MAX_NOTE_LENGTH } from "@/lib/generated/limits";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useAdvisorCase, useCaseAction } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import { describeInputError } from "@/lib/input/fields";
import { dropValidFields, validateRequiredText } from "@/lib/input/requiredText";
import { isLocked } from "@/lib/returns/status";
import { listSummaryGroups } from "@/lib/returns/summary";

import { ProposalField } from "./ProposalField";

type NoteParams = { kind: AdvisorNote["kind"]; answerPath?: string; template?: "noticeRequest" };

interface NoteValues {
  text: string;
  input: ProposalInput;
}

export function NoteScreen(): ReactElement {
  const { t, language } = useText();
  const { services } = useEnvironment();
  const opened = useAdvisorCase();
  const { view } = opened;
  const { answerPath, kind: initialKind, template } = useLocalSearchParams<NoteParams>();
  const question = findQuestion(view.steps, answerPath);
  const canPropose = !!question && isProposable(question.field) && !isLocked(view.serverCopy);
  const kinds: AdvisorNote["kind"][] = ["comment", "documentRequest", ...(canPropose ? ["proposal" as const] : [])];
  const [selectedKind, setSelectedKind] = useState(initialKind);
  const kind = kinds.includes(selectedKind) ? selectedKind : "comment";
  // It stays the same for a retry, so that a note whose response was lost is not added twice.
  const [id] = useState(services.createId);
  const [initialValues] = useState<NoteValues>({
    text: template === "noticeRequest" ? t("case.note.noticeRequest") : "",
    input: createProposalInput(question, view, language),
  });

  function validateProposal(input: ProposalInput): string | undefined {
    if (kind !== "proposal" || !question) return undefined;
    const { value, error } = parseProposalInput(input, question.field, view.year);
    if (error) return describeInputError(error, t);
    if (value === null) return t("form.required");
    return isCurrentAnswer(value, question, view) ? t("case.note.unchanged") : undefined;
  }

  const exit = useFormExit();
  const sending = useCaseAction(
    opened,
    (client, { text, input }: NoteValues) => {
      const value = kind === "proposal" && question ? parseProposalInput(input, question.field, view.year).value : null;
      return createNote(client, view.id, { id, kind, text, answerPath: answerPath ?? null, value });
    },
    () => {
      showToast(t("case.note.sent"));
      exit.finish();
    },
  );
  const formik = useFormik<NoteValues>({
    initialValues,
    validate: ({ text, input }) =>
      dropValidFields({ text: validateRequiredText(text, MAX_NOTE_LENGTH, t), input: validateProposal(input) }),
    onSubmit: (values) => sending.run(values),
  });

  const group = listSummaryGroups(view, language, t).find(({ rows }) => rows.some(({ path }) => path === answerPath));
  const row = group?.rows.find(({ path }) => path === answerPath);
  return (
    <FormScreen
      title={t(`notes.kinds.${kind}`)}
      submitLabel={t(`case.note.${kind}.send`)}
      action={sending}
      form={formik}
      exit={exit}
    >
      {row && (
        <List>
          <ValueRow label={`${group?.title} · ${row.label}`} value={row.value} />
        </List>
      )}
      <SegmentedControl
        label={t("case.note.kind")}
        options={kinds.map((value) => ({ value, label: t(`case.note.${value}.tab`) }))}
        value={kind}
        onChange={setSelectedKind}
      />
      {kind === "proposal" && question && (
        <ProposalField
          question={question}
          view={view}
          input={formik.values.input}
          error={formik.submitCount > 0 ? validateProposal(formik.values.input) : undefined}
          onChange={(input) => formik.setFieldValue("input", input)}
        />
      )}
      <TextField
        {...PROSE_INPUT_PROPS}
        {...bindField(formik, "text")}
        label={t(`case.note.${kind}.label`)}
        autoFocus={!answerPath && !template}
      />
      <Callout
        tone="info"
        icon="information-circle-outline"
        text={t(`case.note.${kind}.hint`, { name: getClientName(view, t) })}
      />
      {kind !== "comment" && view.serverCopy.advisorReview?.isApproved && !isLocked(view.serverCopy) && (
        <Callout tone="accent" icon="alert-circle-outline" text={t("case.note.withdrawsApproval")} />
      )}
    </FormScreen>
  );
}
