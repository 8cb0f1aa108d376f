import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { List, ListRow, Section } from "@/components/ui";
import { listBusinessEntries } from "@/lib/business/businesses";
import { describeProfit, describeVatResult, getBusinessName, hasVatToPay } from "@/lib/business/descriptions";
import { getBusinessPath, getVatPath } from "@/lib/business/routes";
import { findOpenVatQuestion } from "@/lib/business/steps";
import { useText } from "@/lib/hooks/useText";
import { getPersonName } from "@/lib/returns/descriptions";
import { isLocked } from "@/lib/returns/status";
import { isMarried } from "@/lib/returns/view";
import { PERSON_ROLES, type PersonRole } from "@/lib/tax/types";

/** Links to a person's VAT. It requires that the person has a VAT summary. */
export function VatRow({ view, role }: ReturnScreenProps & { role: PersonRole }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const summary = view.visibleAnswers[role]?.vatSummary ?? {};
  const isDue = isLocked(view.serverCopy) && hasVatToPay(summary);
  const result = isDue ? t("business.vat.result.due", { ...summary.vatReturn }) : describeVatResult(summary, t);
  return (
    <ListRow
      icon="pricetag-outline"
      title={t(isMarried(view) ? "business.vat.namedFor" : "business.vat.name", { name: getPersonName(role, view, t) })}
      description={findOpenVatQuestion(view, role) ? t("interview.incomplete") : result}
      descriptionColor={isDue ? "accentText" : undefined}
      onPress={() => router.push(getVatPath(view.id, role))}
    />
  );
}

/** Links to the statement of each business that keeps records, and to each VAT return. */
export function BusinessRows({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const router = useRouter();
  const entries = listBusinessEntries(view.visibleAnswers).filter(({ business }) => business.recordKeeping);
  if (entries.length === 0) return null;
  return (
    <Section title={t("business.overviewTitle")}>
      <List>
        {entries.map(({ id, business }) => (
          <ListRow
            key={id}
            icon="bar-chart-outline"
            title={getBusinessName(business, t)}
            description={describeProfit(business, t)}
            onPress={() => router.push(getBusinessPath(view.id, id, "statement"))}
          />
        ))}
        {PERSON_ROLES.filter((role) => view.visibleAnswers[role]?.vatSummary?.vatReturn).map((role) => (
          <VatRow key={role} view={view} role={role} />
        ))}
      </List>
    </Section>
  );
}
