import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { ICON_SIZES, SPACING } from "@/lib/theme/tokens";

import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;
const MAX_BADGE_FONT_SCALE = 1.3;

/** Decorative: the surrounding control says what is counted. */
export function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <View aria-hidden style={useStyles().badge}>
      <Text variant="tag" color="onAccent" maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE} isTabular>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  badge: {
    minWidth: ICON_SIZES.medium,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    backgroundColor: palette.accent,
  },
}));
