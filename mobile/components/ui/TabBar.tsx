import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  /** label says what is counted. A count of 0 shows nothing. */
  badge?: { count: number; label: string };
}

interface TabBarProps {
  tabs: Tab[];
  activeName: string;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, activeName, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {tabs.map(({ name, label, icon, activeIcon, badge }) => {
        const isActive = name === activeName;
        const color = isActive ? "text" : "textSecondary";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badge?.count ? `${label}, ${badge.label}` : label}
            aria-selected={isActive}
            // The label hardly grows with the font size, so iOS shows it enlarged on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            {isActive && <View style={styles.marker} />}
            <Icon name={isActive ? activeIcon : icon} color={color} size="large" />
            <Text variant="tab" color={color}>
              {label}
            </Text>
            {!!badge?.count && (
              <View style={styles.badge}>
                <CountBadge count={badge.count} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { flexDirection: "row", backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.divider },
  // The width follows the label, so that a long label has the same margins as a short one.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.control,
    alignItems: "center",
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  badge: { position: "absolute", top: SPACING.xs + 2, left: "50%", marginLeft: SPACING.sm + 2 },
  marker: { position: "absolute", top: 0, width: 28, height: 3, backgroundColor: palette.accent },
}));
