import type { ReactElement } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";

import { createStyles, usePalette } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. */
export function SwitchRow({ title, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <Column isFlexible>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} color={usePalette().accent} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: SIZES.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  indicator: { pointerEvents: "none" },
}));
