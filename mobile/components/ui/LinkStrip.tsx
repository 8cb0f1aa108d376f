import { Children, type ReactElement, type ReactNode } from "react";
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
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && styles.divided}>{child}</View>
        ))}
      </ScrollView>
    </View>
  );
}

export function StripItem({ onPress, children }: { onPress?: () => void; children: ReactNode }): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={styles.item}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={styles.item}>
      {children}
      <Icon name="chevron-forward" size="small" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  strip: { backgroundColor: palette.surface, borderBottomWidth: 1, borderBottomColor: palette.divider },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.divider },
  item: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
}));
