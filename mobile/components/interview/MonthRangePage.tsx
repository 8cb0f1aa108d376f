import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, ChoiceSurface, Column, Row, Section, Text } from "@/components/ui";
import { useAccount } from "@/lib/hooks/useAccount";
import { useHasLargeText } from "@/lib/hooks/useHasLargeText";
import { useText } from "@/lib/hooks/useText";
import { formatMonth } from "@/lib/i18n/format";
import { getAnswer, resolvePath } from "@/lib/interview/paths";
import { getFieldLabel } from "@/lib/returns/descriptions";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { QuestionLayout, type PageProps } from "./QuestionLayout";

const MONTH_COUNT = 12;

interface MonthGridProps {
  label: string;
  selectedMonth: number;
  onSelect: (month: number) => void;
}

function MonthGrid({ label, selectedMonth, onSelect }: MonthGridProps): ReactElement {
  const { language } = useText();
  const columnCount = useHasLargeText() ? 3 : 4;
  const rows = Array.from({ length: MONTH_COUNT / columnCount }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (__, columnIndex) => rowIndex * columnCount + columnIndex + 1),
  );
  return (
    <Section title={label}>
      <Column gap="xs">
        {rows.map((months) => (
          <Row key={months[0]} gap="xs">
            {months.map((month) => (
              <Column key={month} isFlexible>
                <ChoiceSurface
                  role="radio"
                  style={styles.cell}
                  isSelected={month === selectedMonth}
                  onPress={() => onSelect(month)}
                >
                  <Text
                    variant="strong"
                    align="center"
                    aria-label={`${label}: ${formatMonth(month, language, "long")}`}
                  >
                    {formatMonth(month, language, "short")}
                  </Text>
                </ChoiceSurface>
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Section>
  );
}

/** The first and the last month of a period. Moving one past the other moves both. */
export function MonthRangePage(props: PageProps): ReactElement {
  const { t } = useText();
  const { sync } = useAccount();
  const { view, navigation } = props;
  const { step } = navigation;
  const [firstField, lastField] = step.visibleFields;
  const [firstPath, lastPath] = step.visibleFields.map(({ path }) => resolvePath(path, step.itemId));
  const firstMonth = (getAnswer(view.answers, firstPath) ?? firstField.defaultValue) as number;
  const lastMonth = (getAnswer(view.answers, lastPath) ?? lastField.defaultValue) as number;

  function saveRange(first: number, last: number): void {
    sync.saveEdits(view.id, [
      { type: "set", path: firstPath, value: first },
      { type: "set", path: lastPath, value: last },
    ]);
  }

  function confirmRange(): void {
    saveRange(firstMonth, Math.max(firstMonth, lastMonth));
    navigation.goForward();
  }

  return (
    <QuestionLayout {...props} footer={<Button label={t("common.continue")} onPress={confirmRange} />}>
      <MonthGrid
        label={getFieldLabel(step, firstField, t)}
        selectedMonth={firstMonth}
        onSelect={(month) => saveRange(month, Math.max(month, lastMonth))}
      />
      <MonthGrid
        label={getFieldLabel(step, lastField, t)}
        selectedMonth={lastMonth}
        onSelect={(month) => saveRange(Math.min(month, firstMonth), month)}
      />
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.none, paddingVertical: SPACING.none },
});
