import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { usePalette } from "@/lib/theme/theme";

import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. */
export function SwitchRow({ onChange, ...props }: SwitchRowProps): ReactElement {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={props.isOn} color={usePalette().accent} />
    </View>
  );
  return <ListRow {...props} trailing={indicator} onPress={() => onChange(!props.isOn)} />;
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
