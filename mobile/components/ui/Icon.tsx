import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/lib/theme/theme";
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

/** A square that centres an icon or initials. */
export function Tile({ color, children }: { color: ColorName; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: usePalette()[color] }]}>
      {children}
    </View>
  );
}

export function IconTile({ name }: { name: IconName }): ReactElement {
  return (
    <Tile color="background">
      <Icon name={name} color="selected" />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZES.iconTile, height: SIZES.iconTile, alignItems: "center", justifyContent: "center" },
});
