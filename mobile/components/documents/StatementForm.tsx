import { useRouter } from "expo-router";
import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { DiscardGuard } from "@/components/app/DiscardGuard";
import {
  Button,
  Column,
  Heading,
  List,
  ScreenBody,
  Section,
  SegmentedControl,
  Text,
  TextField,
  ValueRow,
} from "@/components/ui";
import type { RecognizedStatement } from "@/lib/api/types";
import { mapStatementFields, type StatementLine } from "@/lib/documents/statementFields";
import { useAccount } from "@/lib/hooks/useAccount";
import { getLineInputName, useStatementForm } from "@/lib/hooks/useStatementForm";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getAnswer } from "@/lib/interview/paths";
import type { Step } from "@/lib/interview/types";
import { getFieldLabel } from "@/lib/returns/descriptions";
import { isMarried } from "@/lib/returns/view";

import type { DocumentScreenProps } from "./DocumentRoute";
import { StatementLineField } from "./StatementLineField";
import { StatementNotices } from "./StatementNotices";
import { ViewerRow } from "./ViewerRow";

const TAX_CLASS_LABELS: Record<string, string> = {
  I: "1",
  II: "2",
  III: "3",
  IV: "4",
  IVWithFactor: "4F",
  V: "5",
  VI: "6",
};

interface StatementFormProps extends DocumentScreenProps {
  /** Any step of the employment that the statement fills. */
  step: Step;
  statement: RecognizedStatement;
}

/** The user checks each recognized value here before it becomes an answer. */
export function StatementForm({ view, document, step, statement }: StatementFormProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { sync, documents } = useAccount();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const isConfirmedRef = useRef(false);
  const fields = mapStatementFields(statement, step, view.year);
  const { employerName, taxClass, lines, omittedLines, unusedLines } = fields;

  const { formik, editedView, finishEditing } = useStatementForm(view, statement, fields, (edits) => {
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    sync.saveEdits(view.id, edits);
    documents.services.triggerHaptic("success");
    documents.activityStore.setState({ isScanConfirmed: true });
    router.back();
  });

  /** Moves the focus to the first invalid input, which may be out of view. */
  async function submitForm(): Promise<void> {
    const errors = await formik.validateForm();
    inputsRef.current[lines.findIndex((line) => errors[getLineInputName(line)])]?.focus();
    await formik.submitForm();
  }

  function findReplacedCents({ target }: StatementLine): number | undefined {
    const earlierCents = target ? (getAnswer(view.answers, target.path) as number | undefined) : undefined;
    return target && earlierCents !== getAnswer(editedView.answers, target.path) ? earlierCents : undefined;
  }

  function renderLine(line: StatementLine, index: number): ReactElement {
    const name = getLineInputName(line);
    const isLast = index === lines.length - 1;
    return (
      <StatementLineField
        key={name}
        ref={(input) => {
          inputsRef.current[index] = input;
        }}
        line={line}
        replacedCents={findReplacedCents(line)}
        value={formik.values[name]}
        error={formik.touched[name] ? formik.errors[name] : undefined}
        enterKeyHint={isLast ? "done" : "next"}
        submitBehavior={isLast ? "blurAndSubmit" : "submit"}
        onChangeText={(text) => formik.setFieldValue(name, text)}
        onBlur={() => finishEditing(line)}
        onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
      />
    );
  }

  const taxClassLabel = getFieldLabel(taxClass.step, taxClass.field, t);
  const taxClasses = taxClass.field.options.filter((option) => option !== "IVWithFactor" || isMarried(view));
  return (
    <ScreenBody footer={<Button label={t("documents.check.confirm")} onPress={submitForm} />}>
      <Heading title={t("documents.check.title")} text={t("documents.check.text")} />
      <ViewerRow document={document} />
      <StatementNotices statement={statement} fields={fields} editedView={editedView} />
      <Column gap="md">
        <TextField
          label={getFieldLabel(employerName.step, employerName.field, t)}
          value={formik.values.employerName}
          error={formik.errors.employerName}
          placeholder={t("documents.check.notRead")}
          autoCapitalize="words"
          onChangeText={(text) => formik.setFieldValue("employerName", text)}
        />
        <Column gap="xs">
          <Text variant="captionStrong" color="textSecondary">
            {formik.values.taxClass ? taxClassLabel : `${taxClassLabel} · ${t("documents.check.notRead")}`}
          </Text>
          <SegmentedControl
            label={taxClassLabel}
            options={taxClasses.map((value) => ({ value, label: TAX_CLASS_LABELS[value] }))}
            value={formik.values.taxClass}
            onChange={(value) => formik.setFieldValue("taxClass", value)}
          />
          {isMarried(view) && (
            <Text variant="caption" color="textSecondary">
              {t("documents.check.factor")}
            </Text>
          )}
        </Column>
        {lines.map(renderLine)}
      </Column>
      {unusedLines.length > 0 && (
        <Section title={t("documents.check.unused")}>
          <List>
            {unusedLines.map(({ number, amountCents }) => (
              <ValueRow
                key={number}
                label={t("documents.check.line", { number })}
                value={formatMoney(amountCents ?? 0, language)}
              />
            ))}
          </List>
        </Section>
      )}
      {omittedLines.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t("documents.check.omitted", { numbers: omittedLines.map(({ number }) => number).join(", ") })}
        </Text>
      )}
      <DiscardGuard hasChanges={formik.dirty} isSavedRef={isConfirmedRef} textKey="documents.check" />
    </ScreenBody>
  );
}
