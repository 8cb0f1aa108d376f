import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { List } from "./Card";
import { Text } from "./Text";

export interface FormLine {
  number: string;
  label: string;
  isHighlighted: boolean;
}

/** A drawing of some lines of an official form. */
export function FormExcerpt({ lines }: { lines: FormLine[] }): ReactElement {
  const styles = useStyles();
  return (
    <List>
      {lines.map(({ number, label, isHighlighted }) => {
        const textProps = isHighlighted
          ? ({ variant: "captionStrong" } as const)
          : ({ variant: "caption", color: "textSecondary" } as const);
        return (
          <View
            key={number}
            accessible
            accessibilityLanguage="de"
            style={[styles.line, isHighlighted && styles.highlightedLine]}
          >
            <Text {...textProps} isTabular>{`${number}.`}</Text>
            <Text {...textProps} isFlexible>
              {label}
            </Text>
            <View style={[styles.amount, isHighlighted && styles.highlightedAmount]} />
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
  highlightedAmount: { backgroundColor: palette.accent },
}));
