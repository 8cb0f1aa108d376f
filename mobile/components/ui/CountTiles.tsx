import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "@/lib/hooks/useHasLargeText";
import { SPACING } from "@/lib/theme/tokens";

import { ChoiceSurface, type SingleChoiceProps } from "./Choice";
import { Row } from "./Layout";
import { Text } from "./Text";

interface CountTilesProps<Value> extends SingleChoiceProps<Value> {
  /** count is undefined while it loads. */
  options: { value: Value; label: string; count: number | undefined }[];
}

/** A single choice among lists, two to a row unless the text is large, each with its length. */
export function CountTiles<Value extends string>(props: CountTilesProps<Value>): ReactElement {
  const flexBasis = useHasLargeText() ? "100%" : "40%";
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, count }) => (
        <ChoiceSurface
          key={value}
          role="radio"
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
          style={{ flexGrow: 1, flexBasis }}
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
});
