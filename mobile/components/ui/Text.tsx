import type { ReactElement, ReactNode } from "react";
import { PixelRatio, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { usePalette } from "@/lib/theme/theme";
import { MAX_FONT_SCALE, TEXT_STYLES, type ColorName, type TextVariant } from "@/lib/theme/tokens";

// Text that is large already grows less with the system font size, as it does in the system's own styles.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.15,
  display: 1.3,
  question: 1.4,
  figure: 1.5,
  header: 1.4,
  // Five labels share the width of the screen.
  tab: 1.1,
};

interface TextProps extends Omit<NativeTextProps, "style"> {
  maxFontSizeMultiplier?: number;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
  /** Figures of equal width. */
  isTabular?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  children: ReactNode;
}

export function Text({
  variant = "body",
  color = "text",
  align,
  isTabular,
  isFlexible,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <PaperText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color], textAlign: align, flexShrink: 1 },
        // Android scales lineHeight without the limit.
        PixelRatio.getFontScale() > maxFontSizeMultiplier && { lineHeight: undefined },
        isTabular && { fontVariant: ["tabular-nums"] },
        isFlexible && { flex: 1 },
      ]}
      {...props}
    />
  );
}
