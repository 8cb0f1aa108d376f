import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { List, Section } from "@/components/ui";
import type { Estimate } from "@/lib/api/types";
import { calculateAverageRateBasisPoints, listBreakdownParts } from "@/lib/estimate/breakdown";
import { useText } from "@/lib/hooks/useText";

import { EstimateLineRow, EstimateTotalRow } from "./EstimateLineRow";

export function EstimateBreakdown({ view, estimate }: ReturnScreenProps & { estimate: Estimate }): ReactElement[] {
  const { t } = useText();
  const rateBasisPoints = calculateAverageRateBasisPoints(estimate);
  return listBreakdownParts(estimate).map(({ id, lines, total }) => (
    <Section key={id} title={t(`estimate.parts.${id}`)}>
      <List>
        {lines.map((line) => (
          <EstimateLineRow key={line.key} line={line} view={view} rateBasisPoints={rateBasisPoints} />
        ))}
        <EstimateTotalRow line={total} view={view} />
      </List>
    </Section>
  ));
}
