import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { usePalette } from "@/lib/theme/theme";
import { SIZES, SPACING, TEXT_STYLES } from "@/lib/theme/tokens";

/** Beneath the header. At the bottom, a toast would be behind the keyboard or on top of the primary button. */
export function ToastArea(): ReactElement {
  const palette = usePalette();
  return (
    <Toaster
      position="top-center"
      offset={useSafeAreaInsets().top + SIZES.control + SPACING.sm}
      // The overlay is modal to VoiceOver, which could not reach the screen until the toast has closed.
      fullWindowOverlay={false}
      // Inverse colours, or the toast would look like one of the cards that it covers.
      theme={useTheme().dark ? "light" : "dark"}
      toastOptions={{
        // The border separates the dark toast from a hero.
        style: { borderRadius: 0, backgroundColor: palette.text, borderWidth: 1, borderColor: palette.inputBorder },
        titleStyle: { ...TEXT_STYLES.strong, fontWeight: "normal", color: palette.surface },
        descriptionStyle: { ...TEXT_STYLES.caption, color: palette.divider },
      }}
    />
  );
}
