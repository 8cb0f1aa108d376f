import type { ReactElement } from "react";

import type { ColorName } from "@/lib/theme/tokens";

import { Divider } from "./Card";
import { FigureRow } from "./FigureRow";
import { RowFrame } from "./ListRow";
import { Text } from "./Text";

interface AmountRowProps {
  label: string;
  amount: string;
  caption?: string;
  /** A sum of the rows above it, which a hairline sets apart. */
  isTotal?: boolean;
  color?: ColorName;
}

/** A row of a breakdown, for a List without dividers. */
export function AmountRow({ label, amount, caption, isTotal, color }: AmountRowProps): ReactElement {
  const variant = isTotal ? "button" : "body";
  return (
    <>
      {isTotal && <Divider />}
      <RowFrame isCompact>
        <FigureRow
          isFlexible
          align="center"
          figure={
            <Text variant={variant} color={color} isTabular>
              {amount}
            </Text>
          }
        >
          <Text variant={variant} color={color}>
            {label}
          </Text>
          {!!caption && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </FigureRow>
      </RowFrame>
    </>
  );
}
