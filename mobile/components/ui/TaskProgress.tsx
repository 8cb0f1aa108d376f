import type { ReactElement } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { createStyles, usePalette } from "@/lib/theme/theme";
import { SIZES, type ColorName } from "@/lib/theme/tokens";

/** For a surface, whereas ProgressBar is for the header. fraction is from 0 to 1. */
export function TaskProgress({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

export function Spinner({ label, color = "accentText" }: { label: string; color?: ColorName }): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette()[color]} />;
}

const useStyles = createStyles((palette) => ({
  track: { height: SIZES.marker, backgroundColor: palette.divider },
  fill: { height: "100%", backgroundColor: palette.accent },
}));
