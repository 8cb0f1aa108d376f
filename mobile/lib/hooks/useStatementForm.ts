import { useFormik, type FormikProps } from "formik";

import type { RecognizedStatement } from "@/lib/api/types";
import { createStatementEdits, previewEdits, type StatementValues } from "@/lib/documents/statementEdits";
import { isUnclear, type StatementFields, type StatementLine } from "@/lib/documents/statementFields";
import { formatAmount } from "@/lib/i18n/format";
import { describeInputError, parseFieldInput, type ParsedInput } from "@/lib/input/fields";
import { dropValidFields } from "@/lib/input/requiredText";
import { getLimit } from "@/lib/interview/completeness";
import type { Edit } from "@/lib/interview/edits";
import { getAnswer, getFieldName } from "@/lib/interview/paths";
import type { ReturnView } from "@/lib/returns/view";

import { useText } from "./useText";

/** The text of each input: employerName, taxClass, and one per line under getLineInputName. */
type Texts = Record<string, string>;

interface StatementForm {
  formik: FormikProps<Texts>;
  /** The return as it would be with the valid inputs saved. */
  editedView: ReturnView;
  finishEditing: (line: StatementLine) => void;
}

export function getLineInputName(line: StatementLine): string {
  return `line${line.number}`;
}

/** Nothing is saved before the form is submitted. An input that is left empty stays an open question. */
export function useStatementForm(
  view: ReturnView,
  statement: RecognizedStatement,
  fields: StatementFields,
  onConfirm: (edits: Edit[]) => void,
): StatementForm {
  const { t, language } = useText();
  const mapLines = <Value>(getValue: (line: StatementLine) => Value): Record<string, Value> =>
    Object.fromEntries(fields.lines.map((line) => [getLineInputName(line), getValue(line)]));
  const parseName = (texts: Texts): ParsedInput =>
    parseFieldInput(texts.employerName, fields.employerName.field, view.year);

  function parseLine(texts: Texts, line: StatementLine): ParsedInput {
    // A line without a field of its own has the rules of the first line that has one.
    const [target] = [line, ...fields.lines].flatMap((other) => other.target ?? []);
    return parseFieldInput(texts[getLineInputName(line)], target.field, view.year);
  }

  function createEdits(texts: Texts): Edit[] {
    const values: StatementValues = {
      employerName: (parseName(texts).value ?? null) as string | null,
      taxClass: texts.taxClass || null,
      amountsByLine: Object.fromEntries(
        fields.lines.map((line) => [line.number, (parseLine(texts, line).value ?? null) as number | null]),
      ),
    };
    return createStatementEdits(fields, values, view);
  }

  function findLineError(texts: Texts, line: StatementLine, { answers }: ReturnView): string | undefined {
    const { value, error } = parseLine(texts, line);
    if (error) return describeInputError(error, t);
    // No question would ask for this line later.
    if (!line.target) return value === null ? t("validation.amountRequired") : undefined;
    const { field, step } = line.target;
    const limit = getLimit(field, step.itemId, answers) as number | undefined;
    if (value === null || limit === undefined || (value as number) <= limit) return undefined;
    return t(`validation.limits.${getFieldName(field.limitPath ?? "")}`, { limit });
  }

  function validateTexts(texts: Texts): Texts {
    const editedView = previewEdits(view, createEdits(texts));
    const nameError = parseName(texts).error;
    const errors = {
      employerName: nameError && describeInputError(nameError, t),
      ...mapLines((line) => findLineError(texts, line, editedView)),
    };
    return dropValidFields(errors);
  }

  const formik = useFormik<Texts>({
    initialValues: {
      employerName: statement.employerName ?? String(getAnswer(view.answers, fields.employerName.path) ?? ""),
      taxClass: statement.taxClass ?? String(getAnswer(view.answers, fields.taxClass.path) ?? ""),
      ...mapLines((line) => (isUnclear(line) ? "" : formatAmount(line.amountCents ?? 0, language))),
    },
    validate: validateTexts,
    onSubmit: (texts) => onConfirm(createEdits(texts)),
  });

  /** Replaces valid text with the amount as it was understood. */
  function finishEditing(line: StatementLine): void {
    const name = getLineInputName(line);
    const { value } = parseLine(formik.values, line);
    if (typeof value === "number") void formik.setFieldValue(name, formatAmount(value, language));
    if (value !== null) void formik.setFieldTouched(name, true, false);
  }

  return { formik, finishEditing, editedView: previewEdits(view, createEdits(formik.values)) };
}
