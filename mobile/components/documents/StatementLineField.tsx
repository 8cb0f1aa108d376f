import type { ReactElement } from "react";

import { getCurrencyAffix } from "@/components/interview/inputProps";
import { Column, Icon, Row, Text, TextField, type TextFieldProps } from "@/components/ui";
import { isUnclear, type StatementLine } from "@/lib/documents/statementFields";
import { useText } from "@/lib/hooks/useText";
import { getFieldLabel } from "@/lib/returns/descriptions";

interface StatementLineFieldProps extends Omit<TextFieldProps, "label"> {
  line: StatementLine;
  /** The earlier answer, if confirming would change it. */
  replacedCents: number | undefined;
}

export function StatementLineField({ line, replacedCents, ...inputProps }: StatementLineFieldProps): ReactElement {
  const { t, language } = useText();
  const { number, target, option, status } = line;
  const isMarked = isUnclear(line) && !inputProps.value;
  const mark = isMarked ? t(`documents.check.${status}`) : undefined;
  return (
    <Column gap="xs">
      <TextField
        {...inputProps}
        {...getCurrencyAffix(language)}
        label={target ? getFieldLabel(target.step, target.field, t) : t(`documents.check.lines.${option}`, { number })}
        accessibilityHint={inputProps.error ?? mark}
        inputMode="decimal"
      />
      {isMarked && (
        <Row gap="xs" align="flex-start">
          <Icon name="warning" size="small" color="accentText" />
          <Text variant="captionStrong" color="accentText" isFlexible>
            {mark}
          </Text>
        </Row>
      )}
      {replacedCents !== undefined && (
        <Text variant="caption" color="textSecondary">
          {t("documents.check.replaces", { amountCents: replacedCents })}
        </Text>
      )}
    </Column>
  );
}
