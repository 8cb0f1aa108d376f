import type { ReactElement } from "react";

import { AmountRow, List, Section } from "@/components/ui";
import type { IncomeSurplusStatement, Schemas } from "@/lib/api/types";
import { getProfit } from "@/lib/business/descriptions";
import { useText } from "@/lib/hooks/useText";
import { formatAmount, formatMoney } from "@/lib/i18n/format";

import { MonthChart } from "./MonthChart";

interface StatementProps {
  statement: IncomeSurplusStatement;
}

/** Revenue, expenses and what is left. */
export function StatementSummary({ statement }: StatementProps): ReactElement {
  const { t, language } = useText();
  const { kind, amountCents } = getProfit(statement);
  return (
    <List isDivided={false}>
      <AmountRow label={t("business.statement.revenue")} amount={formatAmount(statement.revenueCents ?? 0, language)} />
      <AmountRow
        label={t("business.statement.expenses")}
        amount={formatAmount(-(statement.expenseCents ?? 0), language)}
      />
      <AmountRow
        isTotal
        label={t(`business.statement.${kind}`)}
        amount={formatMoney(amountCents, language)}
        color={kind === "loss" ? "error" : "text"}
      />
    </List>
  );
}

/** The chart and every line of Anlage EÜR. */
export function StatementView({ statement, year }: StatementProps & { year: number }): ReactElement {
  const { t, language } = useText();

  function getCaption(line: Schemas["StatementLine"]): string {
    if (line.nonDeductibleCents) return t("business.statement.nonDeductible", { ...line });
    const count = statement.homeOfficeDayCount;
    if (line.key === "homeOffice") return t("business.statement.homeOfficeDays", { count });
    return t(`business.lineCaptions.${line.key}`, { defaultValue: "" });
  }

  function renderLines(lines: Schemas["StatementLine"][], totalCents: number): ReactElement {
    return (
      <List isDivided={false}>
        {lines.map((line) => (
          <AmountRow
            key={line.key}
            label={t([`business.lines.${line.key}`, `business.categories.${line.key}.label`])}
            caption={getCaption(line)}
            amount={formatAmount(line.amountCents, language)}
          />
        ))}
        <AmountRow isTotal label={t("business.statement.total")} amount={formatAmount(totalCents, language)} />
      </List>
    );
  }

  return (
    <>
      {!!statement.months?.length && <MonthChart months={statement.months} year={year} />}
      <Section title={t("business.statement.revenue")}>
        {renderLines(statement.revenueLines ?? [], statement.revenueCents ?? 0)}
      </Section>
      <Section title={t("business.statement.expenses")}>
        {renderLines(statement.expenseLines ?? [], statement.expenseCents ?? 0)}
      </Section>
    </>
  );
}
