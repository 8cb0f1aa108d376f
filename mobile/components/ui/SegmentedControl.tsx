import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SPACING } from "@/lib/theme/tokens";

import { Segment, type SingleChoiceProps } from "./Choice";

const MAX_EQUAL_WIDTH_FONT_SCALE = 1.15;

export function SegmentedControl<Value extends string | number>(props: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  // Segments are equally wide until large text needs more room, and then they wrap.
  const flexBasis = useWindowDimensions().fontScale > MAX_EQUAL_WIDTH_FONT_SCALE ? "auto" : 0;
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.control}>
      {props.options.map(({ value, label }) => (
        <Segment
          key={value}
          label={label}
          textVariant="strong"
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
          style={[styles.segment, { flexBasis }]}
        />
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
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
}));
