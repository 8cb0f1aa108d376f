import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useTheme } from "react-native-paper";

import { createStyles, usePalette } from "@/lib/theme/theme";
import { INPUT_TEXT_STYLES, MAX_FONT_SCALE } from "@/lib/theme/tokens";

/** A text input in the theme's font and colours, without a label or a frame. It fills the width of its row. */
export function BareInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      keyboardAppearance={useTheme().dark ? "dark" : "light"}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.selected}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[useStyles().input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((palette) => ({
  input: {
    ...INPUT_TEXT_STYLES.regular,
    flex: 1,
    minWidth: 0,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
