import type { ReactElement } from "react";

import { VatRow } from "@/components/business/BusinessRows";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, List, ListRow, Section } from "@/components/ui";
import { TRADE_TAX_ALLOWANCE_CENTS } from "@/lib/generated/statutoryValues";
import { useText } from "@/lib/hooks/useText";
import { calculateProfit, listBusinesses, listTrades } from "@/lib/tax/business";
import { PERSON_ROLES } from "@/lib/tax/types";

/** VAT and trade tax, which are settled apart from income tax and never enter its result. */
export function OtherTaxes({
  view,
  tradeTaxCents,
}: ReturnScreenProps & { tradeTaxCents: number }): ReactElement | null {
  const { t } = useText();
  const answers = view.normalizedAnswers;
  const vatRoles = PERSON_ROLES.filter((role) => answers[role]?.vatSummary && listBusinesses(answers[role]).length > 0);
  const trades = PERSON_ROLES.flatMap((role) => listTrades(answers[role] ?? {}));
  if (vatRoles.length + trades.length === 0) return null;

  const values = { amountCents: tradeTaxCents, allowanceCents: TRADE_TAX_ALLOWANCE_CENTS };
  // § 25 (1) no. 1 GewStDV
  const isReturnDue = trades.some((trade) => calculateProfit(trade) > TRADE_TAX_ALLOWANCE_CENTS);
  return (
    <Section title={t("business.otherTaxes.title")}>
      <List>
        {vatRoles.map((role) => (
          <VatRow key={role} view={view} role={role} />
        ))}
        {trades.length > 0 && (
          <ListRow
            icon="storefront-outline"
            title={t("business.otherTaxes.tradeTax")}
            description={t(
              isReturnDue ? "business.otherTaxes.tradeTaxAmount" : "business.otherTaxes.noTradeTax",
              values,
            )}
          />
        )}
      </List>
      {isReturnDue && (
        <Callout
          tone="info"
          icon="document-text-outline"
          title={t("business.otherTaxes.returnDueTitle")}
          text={t("business.otherTaxes.returnDueText", values)}
        />
      )}
    </Section>
  );
}
