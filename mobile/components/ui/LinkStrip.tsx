import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A row beneath the header that scrolls sideways. */
export function LinkStrip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

export function StripItem({ onPress, children }: { onPress?: () => void; children: ReactNode }): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={styles.item}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.item}>
      {children}
      <Icon name="chevron-forward" size="small" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  strip: { backgroundColor: palette.surface, borderBottomWidth: 1, borderBottomColor: palette.divider },
  content: { paddingHorizontal: SPACING.sm },
  item: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
}));
