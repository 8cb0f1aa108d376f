import { useFormik } from "formik";
import { useState, type ReactElement } from "react";

import { bindField } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Button, FormExcerpt, Heading, List, Section, Sheet, Text } from "@/components/ui";
import { saveNotice } from "@/lib/api/notices";
import type { FigureKey, FiledLine } from "@/lib/api/types";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { describeInputError } from "@/lib/input/fields";
import { dropValidFields } from "@/lib/input/requiredText";
import { getLineLabel, getLineText } from "@/lib/notice/descriptions";
import {
  collectFigures,
  createFigureInputs,
  groupLines,
  parseFigure,
  type FigureGroup,
  type FigureInputs,
} from "@/lib/notice/figureForm";

import { FigureField } from "./FigureField";
import { NoticeRoute, type NoticeProps } from "./NoticeRoute";

// The headings that a notice prints.
const PRINTED_TITLES: Record<FigureGroup, string> = {
  income: "Berechnung des zu versteuernden Einkommens",
  deductions: "Berechnung des zu versteuernden Einkommens",
  tax: "Berechnung der Steuer",
  settlement: "Festsetzung und Abrechnung",
};

interface FigureGroupProps extends NoticeProps {
  group: FigureGroup;
  lines: FiledLine[];
  bindInput: (key: FigureKey) => ReturnType<typeof bindField>;
}

function FigureSection({ view, notice, group, lines, bindInput }: FigureGroupProps): ReactElement {
  const { t } = useText();
  const [help, setHelp] = useState({ line: lines[0], isVisible: false });
  const closeHelp = (): void => setHelp({ ...help, isVisible: false });
  const terms = [...new Set(lines.map(({ term }) => term))];
  return (
    <Section title={t(`notice.groups.${group}.title`)}>
      <Text variant="caption" color="textSecondary">
        {t(`notice.groups.${group}.location`)}
      </Text>
      <List>
        {lines.map((line) => (
          <FigureField
            key={line.key}
            {...bindInput(line.key)}
            line={line}
            label={getLineLabel(line.key, notice, view, t)}
            onShowHelp={() => setHelp({ line, isVisible: true })}
          />
        ))}
      </List>
      <Sheet
        isVisible={help.isVisible}
        title={getLineLabel(help.line.key, notice, view, t)}
        text={getLineText(help.line.key, "hint", t)}
        onClose={closeHelp}
      >
        <FormExcerpt
          title={PRINTED_TITLES[group]}
          lines={terms.map((term) => ({ label: term, isHighlighted: term === help.line.term }))}
        />
        <Button variant="secondary" label={t("common.close")} onPress={closeHelp} />
      </Sheet>
    </Section>
  );
}

function FiguresForm({ view, notice }: NoticeProps): ReactElement {
  const { t, language } = useText();
  const exit = useFormExit();
  const { role, refundCents, comparison } = notice;
  const saving = useReturnAction((client, inputs: FigureInputs) => {
    const figures = collectFigures(inputs, comparison.lines);
    return saveNotice(client, view.id, { role, assessedRefundCents: refundCents, figures });
  }, exit.finish);

  function validateLine(inputs: FigureInputs, line: FiledLine): [string, string | undefined] {
    const { error } = parseFigure(inputs[line.key], line);
    return [line.key, error && describeInputError(error, t)];
  }

  const formik = useFormik({
    initialValues: createFigureInputs(notice, language),
    validate: (inputs) =>
      dropValidFields(Object.fromEntries(comparison.lines.map((line) => validateLine(inputs, line)))),
    onSubmit: (inputs) => saving.run(inputs),
  });
  return (
    <FormScreen
      title={t("notice.header", { year: view.year })}
      submitLabel={t("notice.figures.save")}
      action={saving}
      form={formik}
      exit={exit}
    >
      <Heading title={t("notice.figures.title")} text={t("notice.figures.text")} />
      {groupLines(comparison.lines).map(({ group, lines }) => (
        <FigureSection key={group} {...{ view, notice, group, lines }} bindInput={(key) => bindField(formik, key)} />
      ))}
    </FormScreen>
  );
}

export function NoticeFiguresScreen({ view }: ReturnScreenProps): ReactElement {
  return <NoticeRoute view={view} screen={FiguresForm} />;
}
