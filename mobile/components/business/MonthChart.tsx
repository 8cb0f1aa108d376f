import { useState, type ReactElement } from "react";

import { BarChart, Card, Column, Divider, Row, Section, Text, TextButton } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatAmount, formatDate, formatShortMoney } from "@/lib/i18n/format";

const MIN_SCALE_CENTS = 100_00;

function TableRow({ texts, isHeading }: { texts: string[]; isHeading?: boolean }): ReactElement {
  return (
    <Row gap="sm">
      {texts.map((text, index) => (
        <Text
          key={index}
          variant={isHeading || index === 0 ? "captionStrong" : "caption"}
          align={index === 0 ? "left" : "right"}
          isTabular
          isFlexible
        >
          {text}
        </Text>
      ))}
    </Row>
  );
}

export function MonthChart({ months, year }: { months: Schemas["MonthTotals"][]; year: number }): ReactElement {
  const { t, language } = useText();
  const [hasTable, setHasTable] = useState(false);
  const monthNames = months.map((_, index) => formatDate(`${year}-${index + 1}-01`, language, "month"));
  const [revenueLabel, expenseLabel] = [t("business.statement.revenue"), t("business.statement.expenses")];
  return (
    <Section title={t("business.chart.title")}>
      <Card>
        <BarChart
          label={t("business.chart.label")}
          groupLabels={monthNames.map((name) => name[0])}
          series={[
            { label: revenueLabel, color: "accent", values: months.map((month) => month.revenueCents) },
            { label: expenseLabel, color: "headerBar", values: months.map((month) => month.expenseCents) },
          ]}
          minScaleValue={MIN_SCALE_CENTS}
          formatValue={(cents) => formatShortMoney(cents, language)}
        />
        {hasTable && (
          <Column gap="sm">
            <Divider />
            <TableRow texts={["", revenueLabel, expenseLabel]} isHeading />
            {months.map(({ revenueCents, expenseCents }, index) => (
              <TableRow
                key={index}
                texts={[monthNames[index], formatAmount(revenueCents, language), formatAmount(expenseCents, language)]}
              />
            ))}
          </Column>
        )}
        <Column>
          <Text variant="caption" color="textSecondary">
            {t("business.chart.note")}
          </Text>
          <TextButton
            isSmall
            icon={hasTable ? "chevron-up" : "chevron-down"}
            label={t(hasTable ? "business.chart.hideTable" : "business.chart.showTable")}
            onPress={() => setHasTable(!hasTable)}
          />
        </Column>
      </Card>
    </Section>
  );
}
