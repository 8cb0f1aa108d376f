import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, usePalette } from "@/lib/theme/theme";
import { ICON_SIZES, SIZES, type ColorName } from "@/lib/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = "medium", color = "text" }: IconProps): ReactElement {
  return <Ionicons name={name} size={ICON_SIZES[size]} color={usePalette()[color]} aria-hidden />;
}

export function IconTile({ name }: { name: IconName }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} color="selected" />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.background,
  },
}));
