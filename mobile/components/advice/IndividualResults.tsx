import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { List, ListRow, Section, Text } from "@/components/ui";
import type { Estimate } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getPersonName } from "@/lib/returns/descriptions";
import { PERSON_ROLES } from "@/lib/tax/types";

/** Each spouse's part of an estimate with individual assessment. */
export function IndividualResults({ view, estimate }: ReturnScreenProps & { estimate: Estimate }): ReactElement {
  const { t, language } = useText();
  return (
    <Section title={t("assessment.individualResults")}>
      <List>
        {PERSON_ROLES.map((role) => {
          const resultCents = estimate.individualResultsCents?.[role] ?? 0;
          return (
            <ListRow
              key={role}
              title={getPersonName(role, view, t)}
              description={t(resultCents < 0 ? "assessment.payment" : "assessment.refund")}
              trailing={
                <Text variant="strong" color={resultCents < 0 ? "error" : "success"} isTabular>
                  {formatMoney(Math.abs(resultCents), language)}
                </Text>
              }
            />
          );
        })}
      </List>
    </Section>
  );
}
