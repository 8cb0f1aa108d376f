import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SIZES } from "@/lib/theme/tokens";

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

const useStyles = createStyles((palette) => ({
  track: { height: SIZES.marker, backgroundColor: palette.divider },
  fill: { height: "100%", backgroundColor: palette.accent },
}));
