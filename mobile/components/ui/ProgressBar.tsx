import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, usePalette } from "@/lib/theme/theme";
import { SIZES, SPACING, type ColorName } from "@/lib/theme/tokens";

interface SegmentedBarProps {
  /** One value from 0 to 1 per segment. */
  fractions: number[];
  label: string;
  trackColor: ColorName;
}

/** Not Paper's ProgressBar, which has one segment and always reports itself as busy to screen readers. */
function SegmentedBar({ fractions, label, trackColor }: SegmentedBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[trackColor];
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
        <View key={index} style={[styles.segment, { backgroundColor }]}>
          <View style={[styles.fill, { width: `${100 * fraction}%` }]} />
        </View>
      ))}
    </View>
  );
}

/** For the header. */
export function ProgressBar(props: Omit<SegmentedBarProps, "trackColor">): ReactElement {
  return <SegmentedBar {...props} trackColor="headerRaised" />;
}

/** For a surface. fraction is from 0 to 1. */
export function TaskProgress({ fraction, label }: { fraction: number; label: string }): ReactElement {
  return <SegmentedBar fractions={[fraction]} label={label} trackColor="divider" />;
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
  segment: { flex: 1 },
  fill: { height: "100%", backgroundColor: palette.accent },
  shareBar: { flexDirection: "row", gap: 2, height: SPACING.md },
  base: { backgroundColor: palette.headerBar },
}));
