import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface FilterBarProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice on one line, which scrolls sideways to the edges of the screen. */
export function FilterBar<Value extends string>(props: FilterBarProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {props.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === props.value}
          onPress={() => props.onChange(value)}
          style={[styles.chip, value === props.value && styles.selected]}
        >
          <Text variant="captionStrong" color={value === props.value ? "onSelected" : "text"}>
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.selected, borderColor: palette.selected },
}));
