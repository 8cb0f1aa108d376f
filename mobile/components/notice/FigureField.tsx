import type { ReactElement } from "react";

import { MoneyField } from "@/components/billing/MoneyField";
import { Column, Icon, IconButton, Row, SegmentedControl, Text, TextButton } from "@/components/ui";
import type { FiledLine } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatAmount } from "@/lib/i18n/format";
import { hasMinus, parseFigure, removeMinus } from "@/lib/notice/figureForm";

interface FigureFieldProps {
  line: FiledLine;
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onShowHelp: () => void;
}

/** One line of the notice, beside its amount in the return. A number pad has no minus, so a loss is a choice. */
export function FigureField({ line, label, value, error, onChangeText, onShowHelp }: FigureFieldProps): ReactElement {
  const { t, language } = useText();
  const { cents } = parseFigure(value, line);
  const isLoss = line.canBeNegative && hasMinus(value);
  const amountText = isLoss ? removeMinus(value) : value;
  const sameButton = (
    <Column>
      <TextButton
        isSmall
        label={t("notice.figures.same")}
        onPress={() => onChangeText(formatAmount(line.filedCents, language))}
      />
    </Column>
  );
  return (
    <Column gap="xs" padding="md">
      <Row gap="xs">
        <Column isFlexible>
          <Text variant="strong">{label}</Text>
          {line.term !== label && (
            <Text variant="caption" color="textSecondary" accessibilityLanguage="de">
              {line.term}
            </Text>
          )}
        </Column>
        <IconButton
          icon="help-circle-outline"
          color="accentText"
          label={t("notice.figures.help", { label })}
          onPress={onShowHelp}
        />
      </Row>
      {line.canBeNegative && (
        <SegmentedControl
          label={label}
          options={(["income", "loss"] as const).map((sign) => ({ value: sign, label: t(`notice.figures.${sign}`) }))}
          value={isLoss ? "loss" : "income"}
          onChange={(sign) => onChangeText((sign === "loss" ? "−" : "") + amountText)}
        />
      )}
      <MoneyField
        isLabelHidden
        label={label}
        value={amountText}
        error={error}
        trailing={
          amountText === "" ? sameButton : cents === line.filedCents && <Icon name="checkmark-circle" color="success" />
        }
        onChangeText={(text) => onChangeText((isLoss && !hasMinus(text) ? "−" : "") + text)}
      />
      <Text variant="caption" color="textSecondary" isTabular>
        {t("notice.figures.filed", { amountCents: line.filedCents })}
      </Text>
    </Column>
  );
}
