import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStyles, usePalette } from "@/lib/theme/theme";
import { SIZES, SPACING, type Tone } from "@/lib/theme/tokens";

import { Touchable } from "./Touchable";

interface BubbleProps {
  /** own is on the header's colour, so its text takes the colours onHeader and onHeaderSecondary. */
  variant: "own" | "other" | Tone;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

/** The surface of one message. With a tone, it is a card with a coloured edge. */
export function Bubble({ variant, onPress, onLongPress, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isPlain = variant === "own" || variant === "other";
  const style = [
    styles.bubble,
    variant === "own" ? styles.own : styles.other,
    !isPlain && [styles.card, { borderLeftColor: palette[variant] }],
  ];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={style}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  bubble: { maxWidth: "100%", gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md - 2 },
  own: { backgroundColor: palette.ownMessage },
  other: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.divider },
  card: { alignSelf: "stretch", borderLeftWidth: SIZES.marker, paddingVertical: SPACING.md },
}));
