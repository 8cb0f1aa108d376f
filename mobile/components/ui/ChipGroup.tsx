import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/lib/theme/tokens";

import { ChoiceSurface } from "./Choice";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among short labels, which wrap onto as many rows as they need. */
export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, icon }) => (
        <ChoiceSurface
          key={value}
          role="radio"
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
          style={styles.chip}
        >
          <Row gap="sm" justify="center">
            {icon && <Icon name={icon} color="selected" />}
            <Text variant="strong">{label}</Text>
          </Row>
        </ChoiceSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  chip: { flexGrow: 1, maxWidth: "100%", minHeight: SIZES.touchTarget },
});
