import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MAX_EQUAL_WIDTH_FONT_SCALE = 1.15;

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Segments are equally wide until large text needs more room, and then they wrap.
  const flexBasis = useWindowDimensions().fontScale > MAX_EQUAL_WIDTH_FONT_SCALE ? "auto" : 0;
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.control}>
      {props.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === props.value}
          onPress={() => props.onChange(value)}
          style={[styles.segment, { flexBasis }, value === props.value && styles.selected]}
        >
          <Text variant="strong" color={value === props.value ? "onSelected" : "text"} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  segment: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  selected: { backgroundColor: palette.selected },
}));
