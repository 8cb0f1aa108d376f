import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { List } from "./Card";
import { Text } from "./Text";

interface FormLine {
  number?: string;
  label: string;
  isHighlighted: boolean;
  /** The amounts side by side. One unless given. */
  columnCount?: number;
}

/** A drawing of some lines of an official form. */
export function FormExcerpt({ title, lines }: { title?: string; lines: FormLine[] }): ReactElement {
  const styles = useStyles();
  return (
    <List>
      {!!title && (
        <View style={styles.line}>
          <Text variant="captionStrong" accessibilityLanguage="de">
            {title}
          </Text>
        </View>
      )}
      {lines.map(({ number, label, isHighlighted, columnCount = 1 }) => {
        const textProps = isHighlighted
          ? ({ variant: "captionStrong" } as const)
          : ({ variant: "caption", color: "textSecondary" } as const);
        return (
          <View
            key={number ?? label}
            accessible
            accessibilityLanguage="de"
            style={[styles.line, isHighlighted && styles.highlightedLine]}
          >
            {!!number && <Text {...textProps} isTabular>{`${number}.`}</Text>}
            <Text {...textProps} isFlexible>
              {label}
            </Text>
            {Array.from({ length: columnCount }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.amount,
                  columnCount > 1 && styles.narrowAmount,
                  isHighlighted && styles.highlightedAmount,
                ]}
              />
            ))}
          </View>
        );
      })}
    </List>
  );
}

const useStyles = createStyles((palette) => ({
  line: {
    minHeight: SIZES.iconTile,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderLeftWidth: SIZES.marker,
    borderLeftColor: palette.surface,
  },
  highlightedLine: { backgroundColor: palette.accentContainer, borderLeftColor: palette.accent },
  amount: { width: SIZES.iconTile, height: SPACING.sm, backgroundColor: palette.divider },
  narrowAmount: { width: SPACING.xl },
  highlightedAmount: { backgroundColor: palette.accent },
}));
