import { Fragment, useState, type ReactElement } from "react";

import { Column, Divider, FigureRow, Icon, Inset, Row, RowFrame, Text } from "@/components/ui";
import type { EstimateDetail, EstimateLine } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatAmount } from "@/lib/i18n/format";
import { getPersonName } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";
import type { PersonRole } from "@/lib/tax/types";

import { LineAnswers } from "./LineAnswers";

function DetailRow({ detail }: { detail: EstimateDetail }): ReactElement {
  const { t, language } = useText();
  const { key, values } = detail;
  const label = values.label || t([`estimate.unnamed.${key}`, "estimate.unnamed.item"]);
  return (
    <FigureRow
      figure={
        <Text variant="caption" isTabular>
          {formatAmount(detail.amountCents, language)}
        </Text>
      }
    >
      <Text variant="caption">
        {t(`estimate.details.${key}`, { ...values, label, count: Number(values.dayCount ?? 0) })}
      </Text>
    </FigureRow>
  );
}

/** For spouses, a heading marks where the details of one of them, or the shared ones, begin. */
function Details({ details, view }: { details: EstimateDetail[]; view: ReturnView }): ReactElement[] {
  const { t } = useText();
  return details.map((detail, index) => {
    const role = detail.values.person as PersonRole | undefined;
    return (
      <Fragment key={index}>
        {role !== details[index - 1]?.values.person && (
          <Text variant="label" color="textSecondary">
            {role ? getPersonName(role, view, t) : t("estimate.shared")}
          </Text>
        )}
        <DetailRow detail={detail} />
      </Fragment>
    );
  });
}

function TotalRow({ line, view }: { line: EstimateLine; view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const isPayment = line.key === "result" && line.amountCents < 0;
  const resultColor = isPayment ? "error" : "success";
  const color = line.key === "result" ? resultColor : "text";
  const context = view.isAdvisorView ? "advisor" : undefined;
  return (
    <>
      <Divider />
      <RowFrame isCompact>
        <FigureRow
          isFlexible
          align="center"
          figure={
            <Text variant="button" color={color} isTabular>
              {formatAmount(Math.abs(line.amountCents), language)}
            </Text>
          }
        >
          <Text variant="button" color={color}>
            {t(`estimate.lines.${isPayment ? "payment" : line.key}.label`, { context })}
          </Text>
        </FigureRow>
        <Column padding="sm" />
      </RowFrame>
    </>
  );
}

export function EstimateLineRow({ line, view }: { line: EstimateLine; view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!line.statute) return <TotalRow line={line} view={view} />;

  return (
    <>
      <RowFrame isCompact isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <FigureRow isFlexible align="center" figure={<Text isTabular>{formatAmount(line.amountCents, language)}</Text>}>
          <Text>{t(`estimate.lines.${line.key}.label`)}</Text>
        </FigureRow>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size="small" color="textSecondary" />
      </RowFrame>
      {isExpanded && (
        <Inset>
          <Details details={line.details} view={view} />
          <Divider />
          <Text variant="caption" color="textSecondary">
            {t(`estimate.lines.${line.key}.explanation`)}
          </Text>
          <Row justify="space-between" isWrapping>
            <Text variant="captionStrong" color="textSecondary">
              {line.statute}
            </Text>
            <LineAnswers lineKey={line.key} view={view} />
          </Row>
        </Inset>
      )}
    </>
  );
}
