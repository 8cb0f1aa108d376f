import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SPACING } from "@/lib/theme/tokens";

import { Segment, type SingleChoiceProps } from "./Choice";

/** A single choice on one line, which scrolls sideways to the edges of the screen. */
export function FilterBar<Value extends string>(props: SingleChoiceProps<Value>): ReactElement {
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
        <Segment
          key={value}
          label={label}
          textVariant="captionStrong"
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
}));
