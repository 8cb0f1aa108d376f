import { useState, type ReactElement } from "react";

import { Column, Divider, FigureRow, Hint, Icon, Inset, Row, RowFrame, Text } from "@/components/ui";
import type { EstimateLine } from "@/lib/api/types";
import { getSummaryContext, type BreakdownFigure } from "@/lib/estimate/breakdown";
import { useText } from "@/lib/hooks/useText";
import { formatAmount } from "@/lib/i18n/format";
import type { ReturnView } from "@/lib/returns/view";
import type { ColorName, TextVariant } from "@/lib/theme/tokens";

import { LineAnswers } from "./LineAnswers";
import { LineDetails } from "./LineDetails";

const TOTAL_COLORS: Partial<Record<string, ColorName>> = { result: "success", payment: "error" };

interface FigureProps {
  line: BreakdownFigure;
  view: ReturnView;
  variant?: TextVariant;
  color?: ColorName;
}

interface EstimateLineRowProps {
  line: EstimateLine;
  view: ReturnView;
  /** The average rate, which the summary of the income tax names. */
  rateBasisPoints: number;
}

function LineFigure({ line, view, ...style }: FigureProps): ReactElement {
  const { t, language } = useText();
  const figure = (
    <Text {...style} isTabular>
      {formatAmount(line.amountCents, language)}
    </Text>
  );
  return (
    <FigureRow isFlexible align="center" figure={figure}>
      <Text {...style}>
        {t(`estimate.lines.${line.key}.label`, { context: view.isAdvisorView ? "advisor" : undefined })}
      </Text>
    </FigureRow>
  );
}

/** The padding stands in for the chevron, which keeps all figures in one column. */
function PlainRow(props: FigureProps): ReactElement {
  return (
    <RowFrame>
      <LineFigure {...props} />
      <Column padding="sm" />
    </RowFrame>
  );
}

export function EstimateTotalRow(props: FigureProps): ReactElement {
  return <PlainRow {...props} variant="button" color={TOTAL_COLORS[props.line.key]} />;
}

/** A line with a statute opens to its details. An advisor needs no summary of it. */
export function EstimateLineRow({ line, view, rateBasisPoints }: EstimateLineRowProps): ReactElement {
  const { t } = useText();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!line.statute) return <PlainRow line={line} view={view} />;

  const textKey = `estimate.lines.${line.key}`;
  const context = getSummaryContext(line);
  return (
    <>
      <RowFrame isCompact isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Column isFlexible>
          <Row>
            <LineFigure line={line} view={view} />
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size="small" color="textSecondary" />
          </Row>
          {!view.isAdvisorView && <Hint text={t(`${textKey}.summary`, { context, rateBasisPoints })} />}
        </Column>
      </RowFrame>
      {isExpanded && (
        <Inset>
          <LineDetails details={line.details} view={view} />
          <Divider />
          <Hint text={t(`${textKey}.explanation`)} />
          <Hint text={t("estimate.statute", { statute: line.statute })} />
          <LineAnswers lineKey={line.key} view={view} />
        </Inset>
      )}
    </>
  );
}
