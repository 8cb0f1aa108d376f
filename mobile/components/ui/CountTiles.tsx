import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/lib/theme/tokens";

import { ChoiceSurface } from "./Choice";
import { Row } from "./Layout";
import { Text } from "./Text";

interface CountTilesProps<Value> {
  label: string;
  /** count is undefined while it loads. */
  options: { value: Value; label: string; count: number | undefined }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among lists, two to a row, each with its length. */
export function CountTiles<Value extends string>(props: CountTilesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, count }) => (
        <ChoiceSurface
          key={value}
          role="radio"
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
          style={styles.tile}
        >
          <Row gap="sm">
            <Text variant="captionStrong" isFlexible>
              {label}
            </Text>
            <Text variant="figure" color={count ? "text" : "textSecondary"} isTabular>
              {count ?? "–"}
            </Text>
          </Row>
        </ChoiceSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: { flexGrow: 1, flexBasis: "40%" },
});
