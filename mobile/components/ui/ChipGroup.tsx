import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/lib/theme/tokens";

import { ChoiceSurface, type SingleChoiceProps } from "./Choice";
import { Text } from "./Text";

/** A single choice among short labels, which wrap onto as many rows as they need. */
export function ChipGroup<Value extends string>(props: SingleChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label }) => (
        <ChoiceSurface
          key={value}
          role="radio"
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
          style={styles.chip}
        >
          <Text variant="strong" align="center">
            {label}
          </Text>
        </ChoiceSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  chip: { flexGrow: 1, maxWidth: "100%", minHeight: SIZES.touchTarget },
});
