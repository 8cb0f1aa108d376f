import type { ReactElement } from "react";

import { Column, FigureRow, Text } from "@/components/ui";
import type { FeeLine } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";

export function FeeRow({ label, amountCents }: { label: string; amountCents: number }): ReactElement {
  return (
    <FigureRow
      figure={
        <Text variant="caption" isTabular>
          {formatMoney(amountCents, useText().language)}
        </Text>
      }
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </FigureRow>
  );
}

/** The arithmetic of a fee. */
export function FeeLines({ lines, isAssessed }: { lines: FeeLine[]; isAssessed?: boolean }): ReactElement {
  const { t } = useText();
  // Without a refund, the share is zero and the minimum is the whole fee.
  const hasZeroShare = lines.some(({ kind, amountCents }) => kind === "share" && amountCents === 0);
  const shownLines = hasZeroShare ? lines.filter(({ kind }) => kind !== "share") : lines;
  const context = hasZeroShare ? "only" : isAssessed ? "assessed" : undefined;
  return (
    <Column gap="sm">
      {shownLines.map((line) => (
        <FeeRow
          key={line.kind}
          label={t(`fee.lines.${line.kind}`, { ...line, context })}
          amountCents={line.amountCents}
        />
      ))}
    </Column>
  );
}
