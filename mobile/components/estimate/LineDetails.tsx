import { Fragment, type ReactElement } from "react";

import { Divider, FigureRow, Text } from "@/components/ui";
import type { EstimateDetail } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatAmount } from "@/lib/i18n/format";
import { getPersonName } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";
import type { PersonRole } from "@/lib/tax/types";

/** A detail without an amount only says why something has no effect. */
function DetailRow({ detail: { key, values, amountCents } }: { detail: EstimateDetail }): ReactElement {
  const { t, language } = useText();
  const label = values.label || t([`estimate.unnamed.${key}`, "estimate.unnamed.item"]);
  // The engine subtracts the untaxed three quarters. The remaining quarter reads better, as a subtotal.
  const isSubtotal = key === "flatRateRemainder";
  const shownCents = isSubtotal ? Number(values.incomeCents) + amountCents : amountCents;
  const variant = isSubtotal ? "captionStrong" : "caption";
  const figure = shownCents !== 0 && (
    <Text variant={variant} isTabular>
      {formatAmount(shownCents, language)}
    </Text>
  );
  return (
    <>
      {isSubtotal && <Divider />}
      <FigureRow figure={figure}>
        <Text variant={variant}>
          {t(`estimate.details.${key}`, { ...values, label, count: Number(values.dayCount ?? 0) })}
        </Text>
      </FigureRow>
    </>
  );
}

/** For spouses, a heading marks where the details of one of them, or the shared ones, begin. */
export function LineDetails({ details, view }: { details: EstimateDetail[]; view: ReturnView }): ReactElement[] {
  const { t } = useText();
  return details.map((detail, index) => {
    const role = detail.values.person as PersonRole | undefined;
    const hasHeading = role !== details[index - 1]?.values.person;
    return (
      <Fragment key={index}>
        {hasHeading && index > 0 && <Divider />}
        {hasHeading && (
          <Text variant="label" color="textSecondary">
            {role ? getPersonName(role, view, t) : t("estimate.shared")}
          </Text>
        )}
        <DetailRow detail={detail} />
      </Fragment>
    );
  });
}
