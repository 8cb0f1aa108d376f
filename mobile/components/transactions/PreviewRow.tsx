import type { ReactElement } from "react";

import { CheckRow, Column, FigureRow, RowFrame, Text } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatAmount, formatDate, formatSignedMoney } from "@/lib/i18n/format";

interface PreviewRowProps {
  row: Schemas["PreviewRow"];
  /** Both are set for a row that can be imported on request. */
  isSelected?: boolean;
  onToggle?: () => void;
}

export function PreviewRow({ row, isSelected = false, onToggle }: PreviewRowProps): ReactElement {
  const { t, language } = useText();
  const { text, bookingDate, amountCents, currency, lineNumber } = row;
  const content = (
    <Column isFlexible>
      <FigureRow
        figure={
          amountCents !== null && (
            <Text variant="strong" isTabular>
              {currency === "EUR"
                ? formatSignedMoney(amountCents, language)
                : `${formatAmount(amountCents, language)}\u00a0${currency}`}
            </Text>
          )
        }
      >
        <Text variant="strong">{text || t("transactions.unnamed")}</Text>
      </FigureRow>
      <Text variant="caption" color="textSecondary">
        {[bookingDate && formatDate(bookingDate, language), t("transactions.preview.line", { lineNumber })]
          .filter(Boolean)
          .join(" · ")}
      </Text>
    </Column>
  );
  if (!onToggle) return <RowFrame>{content}</RowFrame>;
  return (
    <CheckRow isSelected={isSelected} onPress={onToggle}>
      {content}
    </CheckRow>
  );
}
