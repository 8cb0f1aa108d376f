import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/lib/theme/tokens";

import { RowFrame } from "./ListRow";

interface ActionRowProps {
  onPress: () => void;
  /** A control of its own. It is not nested in the row, where a screen reader could not reach it. */
  action?: ReactNode;
  children: ReactNode;
}

export function ActionRow({ onPress, action, children }: ActionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <RowFrame onPress={onPress}>{children}</RowFrame>
      </View>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1 },
  action: { paddingRight: SPACING.lg },
});
