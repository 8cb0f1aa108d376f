import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

/** For the header. fractions holds one value from 0 to 1 per segment. */
export function ProgressBar({ fractions, label }: { fractions: number[]; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round((100 * fractions.reduce((sum, fraction) => sum + fraction, 0)) / fractions.length);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      {fractions.map((fraction, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { width: `${100 * fraction}%` }]} />
        </View>
      ))}
    </View>
  );
}

/** For the header. Shows the share that highlightValue has beside baseValue. */
export function ShareBar({ baseValue, highlightValue }: { baseValue: number; highlightValue: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.shareBar}>
      <View style={[styles.base, { flex: baseValue }]} />
      <View style={[styles.fill, { flex: highlightValue }]} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { flexDirection: "row", gap: 3, height: SIZES.marker },
  segment: { flex: 1, backgroundColor: palette.headerRaised },
  fill: { height: "100%", backgroundColor: palette.accent },
  shareBar: { flexDirection: "row", gap: 2, height: SPACING.md },
  base: { backgroundColor: palette.headerBar },
}));
