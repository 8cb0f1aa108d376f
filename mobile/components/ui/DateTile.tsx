import type { ReactElement } from "react";
import { View } from "react-native";

import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { Text } from "./Text";

/** A date as on a tear-off calendar. */
export function DateTile({ date, isSelected }: { date: string; isSelected?: boolean }): ReactElement {
  const { language } = useText();
  const styles = useStyles();
  const secondaryColor = isSelected ? "onSelected" : "textSecondary";
  return (
    <View style={[styles.tile, isSelected && styles.selected]}>
      <Text variant="figure" color={isSelected ? "onSelected" : "text"}>
        {formatDate(date, language, "day")}
      </Text>
      <Text variant="label" color={secondaryColor}>
        {formatDate(date, language, "month")}
      </Text>
      <Text variant="tag" color={secondaryColor}>
        {formatDate(date, language, "year")}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  tile: { minWidth: SIZES.row, alignItems: "center", padding: SPACING.xs, backgroundColor: palette.background },
  selected: { backgroundColor: palette.selected },
}));
