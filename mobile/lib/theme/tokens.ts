import { Platform, type TextStyle, type ViewStyle } from "react-native";

const SHARED_COLORS = {
  accent: "#D9AE4B",
  onAccent: "#10293F",
  inputBorder: "#7C8898",
  onHeader: "#FFFFFF",
  onHeaderSecondary: "#B9C6D4",
  onHeaderSuccess: "#7FE0AB",
  onHeaderError: "#FFB4AB",
  headerRaised: "#2A4155",
  headerBar: "#5F7D9C",
  scrim: "rgba(4, 10, 18, 0.6)",
};

export const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  background: "#F4F5F7",
  surface: "#FFFFFF",
  header: "#10293F",
  text: "#14202E",
  textSecondary: "#566273",
  divider: "#E0E4EA",
  accentText: "#7F5F0C",
  accentContainer: "#FBF4E2",
  selected: "#10293F",
  onSelected: "#FFFFFF",
  success: "#146C43",
  successContainer: "#E3F4EA",
  error: "#B42318",
  errorContainer: "#FDECEA",
  info: "#1D5A96",
  infoContainer: "#E6F0FA",
  ownMessage: "#10293F",
  pressed: "rgba(16, 41, 63, 0.12)",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: "#0B1118",
  surface: "#141D28",
  header: "#12273B",
  text: "#E9EDF2",
  textSecondary: "#9DAABA",
  divider: "#263242",
  accentText: "#E4BF68",
  accentContainer: "#2A2413",
  selected: "#D9AE4B",
  onSelected: "#10293F",
  success: "#62D296",
  successContainer: "#11291D",
  error: "#FF8F85",
  errorContainer: "#351715",
  info: "#86BBF0",
  infoContainer: "#13263A",
  ownMessage: "#2A4155",
  pressed: "rgba(255, 255, 255, 0.14)",
};

export const TONES = {
  accent: { color: "accentText", container: "accentContainer" },
  info: { color: "info", container: "infoContainer" },
  success: { color: "success", container: "successContainer" },
  error: { color: "error", container: "errorContainer" },
} as const satisfies Record<string, { color: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof SPACING;

export const SIZES = {
  touchTarget: 44,
  control: 52,
  row: 56,
  largeInput: 72,
  iconTile: 40,
  marker: 4,
};

/** Centres the content on a tablet. */
export const CONTENT_COLUMN_STYLE: ViewStyle = { width: "100%", maxWidth: 600, alignSelf: "center" };

export const ICON_SIZES = { small: 16, medium: 20, large: 24 };

// iOS goes up to 357%, at which a header, a footer and the keyboard leave no room for the content.
export const MAX_FONT_SCALE = 2;

export const FONTS = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
  monospace: Platform.select({ ios: "Menlo", default: "monospace" }),
};

export const TEXT_STYLES = {
  hero: { fontFamily: FONTS.extraBold, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  display: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  question: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  figure: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  header: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: "uppercase" },
  // Inter draws 4x9 as 4×9, and React Native cannot turn that off.
  code: { fontFamily: FONTS.monospace, fontWeight: "bold", fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16, letterSpacing: -0.2 },
  tag: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const INPUT_TEXT_STYLES = {
  regular: { fontFamily: FONTS.regular, fontSize: 16 },
  large: { fontFamily: FONTS.bold, fontSize: 30 },
} as const satisfies Record<string, TextStyle>;
