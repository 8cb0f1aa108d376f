import { StyleSheet } from "react-native";
import { configureFonts, DefaultTheme, useTheme, type MD3Theme } from "react-native-paper";

import { DARK_PALETTE, FONTS, LIGHT_PALETTE, type Palette } from "./tokens";

type AppTheme = MD3Theme & { palette: Palette };

/** Paper's Babel plugin cannot resolve MD3DarkTheme or MD3LightTheme, so importing one would bundle all of Paper. */
function createTheme(palette: Palette, isDark: boolean): AppTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    palette,
    roundness: 0,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "normal", letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.selected,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      outlineVariant: palette.divider,
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, false);
export const DARK_THEME = createTheme(DARK_PALETTE, true);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(getStyles(DARK_PALETTE));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
