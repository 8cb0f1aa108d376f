import { defaultTheme, type Theme } from "@flyerhq/react-native-chat-ui";

import { SPACING, TEXT_STYLES, type Palette } from "./tokens";

/** Replaces the chat's own padding for the home indicator, which the bar beneath it covers. */
export const CHAT_CONTENT_STYLE = { flexGrow: 1, paddingTop: SPACING.none };

export function createChatTheme(palette: Palette): Theme {
  return {
    ...defaultTheme,
    borders: { inputBorderRadius: 0, messageBorderRadius: 0 },
    colors: { ...defaultTheme.colors, background: palette.background, primary: palette.selected },
    fonts: { ...defaultTheme.fonts, dateDividerTextStyle: { ...TEXT_STYLES.label, color: palette.textSecondary } },
  };
}
