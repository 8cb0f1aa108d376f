import type { ReactElement } from "react";

import { AmountRow, Callout, List, Section, Text } from "@/components/ui";
import type { VatAnswers, VatReturn, VatSummary } from "@/lib/api/types";
import { getVatResult, getVatStatus } from "@/lib/business/descriptions";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import { useText } from "@/lib/hooks/useText";
import { formatAmount, formatMoney } from "@/lib/i18n/format";

const TAXED_LINES = ["standardSales", "reducedSales", "euPurchases", "nonEuPurchases"] as const;
const DEDUCTED_LINES = ["inputVatCents", "reverseChargeInputVatCents"] as const;
const UNTAXED_LINES = ["exemptSalesCents", "euBusinessSalesCents", "nonEuBusinessSalesCents"] as const;

interface VatViewProps {
  vat: VatAnswers;
  summary: VatSummary;
  year: number;
}

function VatStatus({ summary, year }: VatViewProps): ReactElement {
  const { t } = useText();
  const values = { ...summary, year, previousYear: year - 1, nextYear: year + 1 };
  const nextRule = (YEAR_TABLE[year + 1] ?? YEAR_TABLE[year]).smallBusinessRule;
  const status = getVatStatus(summary);
  const isEnding = status === "smallBusiness" && (summary.turnoverCents ?? 0) > nextRule.previousLimitCents;
  const dueReason = summary.vatReturn?.annualVatCents ? "reverseCharge" : "always";
  return (
    <Callout
      tone={summary.blockReason ? "error" : "info"}
      icon="information-circle-outline"
      title={t(`business.vat.statuses.${status}`)}
      text={t(`business.vat.reasons.${summary.reason}`, values)}
    >
      {status !== "regular" && summary.vatReturn && (
        <Text variant="caption">{t(`business.vat.dueAnyway.${dueReason}`, values)}</Text>
      )}
      {isEnding && <Text variant="caption">{t("business.vat.nextYear", values)}</Text>}
    </Callout>
  );
}

function TurnoverLimits({ vat, summary, year }: VatViewProps): ReactElement {
  const { t, language } = useText();
  const renderYear = (rowYear: number, turnoverCents = 0, limitCents = 0): ReactElement => (
    <AmountRow
      label={String(rowYear)}
      caption={t("business.vat.limit", { limitCents })}
      amount={formatMoney(turnoverCents, language)}
      color={turnoverCents > limitCents ? "error" : "text"}
    />
  );
  return (
    <Section title={t("business.vat.turnover")}>
      <List>
        {typeof vat.previousTurnoverCents === "number" &&
          renderYear(year - 1, vat.previousTurnoverCents, summary.previousLimitCents)}
        {summary.reason !== "previousTurnoverAboveLimit" && renderYear(year, summary.turnoverCents, summary.limitCents)}
      </List>
    </Section>
  );
}

function VatLines({ vatReturn }: { vatReturn: VatReturn }): ReactElement {
  const { t, language } = useText();
  const result = getVatResult(vatReturn.balanceCents ?? 0);
  const untaxedLines = UNTAXED_LINES.filter((key) => vatReturn[key]);
  const renderLine = (key: string, cents: number, caption?: string): ReactElement => (
    <AmountRow
      key={key}
      isTotal={key === "annualVatCents"}
      label={t(`business.vat.lines.${key}`)}
      caption={caption}
      amount={formatAmount(cents, language)}
    />
  );

  return (
    <>
      <Section title={t("business.vat.breakdown")}>
        <List isDivided={false}>
          {TAXED_LINES.filter((key) => vatReturn[key]?.vatCents).map((key) =>
            renderLine(key, vatReturn[key]?.vatCents ?? 0, t("business.vat.base", { ...vatReturn[key] })),
          )}
          {DEDUCTED_LINES.filter((key) => vatReturn[key]).map((key) => renderLine(key, -(vatReturn[key] ?? 0)))}
          {renderLine("annualVatCents", vatReturn.annualVatCents ?? 0)}
          {renderLine("advancePaymentCents", -(vatReturn.advancePaymentCents ?? 0))}
          <AmountRow
            isTotal
            label={t(`business.vat.lines.${result.kind}`)}
            amount={formatMoney(result.amountCents, language)}
            color={result.kind === "payment" && result.amountCents > 0 ? "error" : "success"}
          />
        </List>
      </Section>
      {untaxedLines.length > 0 && (
        <Section title={t("business.vat.untaxed")}>
          <List isDivided={false}>{untaxedLines.map((key) => renderLine(key, vatReturn[key] ?? 0))}</List>
        </Section>
      )}
    </>
  );
}

/** One person's VAT status with its reason, and the return if one is due. */
export function VatView(props: VatViewProps): ReactElement {
  const { vatReturn } = props.summary;
  return (
    <>
      <VatStatus {...props} />
      {vatReturn && <VatLines vatReturn={vatReturn} />}
      {["smallBusiness", "blocked"].includes(getVatStatus(props.summary)) && <TurnoverLimits {...props} />}
    </>
  );
}
