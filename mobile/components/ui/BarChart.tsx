import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, usePalette } from "@/lib/theme/theme";
import { SPACING, type ColorName } from "@/lib/theme/tokens";

import { Column, Row } from "./Layout";
import { Text } from "./Text";

const PLOT_HEIGHT = 132;
const MIN_BAR_HEIGHT = 2;
const SCALE_STEPS = [1, 1.6, 2, 3, 4, 5, 6, 8, 10];
const MAX_AXIS_FONT_SCALE = 1.2;

interface BarChartProps {
  /** For screen readers, which skip the drawing. Offer the values as text too. */
  label: string;
  groupLabels: string[];
  series: { label: string; color: ColorName; values: number[] }[];
  /** The smallest value at which the scale may end. */
  minScaleValue: number;
  formatValue: (value: number) => string;
}

function calculateScaleEnd(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return magnitude * (SCALE_STEPS.find((step) => step * magnitude >= maxValue) ?? 10);
}

/** Grouped vertical bars. A value of zero or less has no bar. */
export function BarChart({ label, groupLabels, series, minScaleValue, formatValue }: BarChartProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const scaleEnd = calculateScaleEnd(Math.max(minScaleValue, ...series.flatMap(({ values }) => values)));
  const getHeight = (value: number): number =>
    value > 0 ? Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * value) / scaleEnd) : 0;
  const renderAxisText = (text: string, align: "center" | "right"): ReactElement => (
    <Text variant="tag" color="textSecondary" align={align} maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE} isTabular>
      {text}
    </Text>
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Row gap="lg" isWrapping>
        {series.map(({ label: seriesLabel, color }) => (
          <Row key={color} gap="sm">
            <View style={[styles.swatch, { backgroundColor: palette[color] }]} />
            <Text variant="caption">{seriesLabel}</Text>
          </Row>
        ))}
      </Row>
      <Row gap="sm" align="flex-start">
        <View style={styles.axis}>
          {[scaleEnd, scaleEnd / 2, 0].map((value) => (
            <View key={value}>{renderAxisText(formatValue(value), "right")}</View>
          ))}
        </View>
        <Column isFlexible gap="xs">
          <View style={styles.plot}>
            <View style={styles.gridLine} />
            {groupLabels.map((_, index) => (
              <View key={index} style={styles.group}>
                {series.map(({ color, values }) => (
                  <View
                    key={color}
                    style={[styles.bar, { height: getHeight(values[index]), backgroundColor: palette[color] }]}
                  />
                ))}
              </View>
            ))}
          </View>
          <Row gap="none">
            {groupLabels.map((groupLabel, index) => (
              <Column key={index} isFlexible>
                {renderAxisText(groupLabel, "center")}
              </Column>
            ))}
          </Row>
        </Column>
      </Row>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  chart: { gap: SPACING.lg },
  swatch: { width: SPACING.md, height: SPACING.md },
  // Centres the first and the last label on their lines.
  axis: { height: PLOT_HEIGHT + SPACING.lg, marginTop: -SPACING.sm, justifyContent: "space-between" },
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    borderBottomWidth: 1,
    borderBottomColor: palette.inputBorder,
  },
  gridLine: { position: "absolute", top: "50%", left: 0, right: 0, height: 1, backgroundColor: palette.divider },
  group: { flex: 1, flexDirection: "row", alignItems: "flex-end", justifyContent: "center", gap: 1 },
  bar: { width: "34%" },
}));
