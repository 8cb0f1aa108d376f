import type { ReactElement, ReactNode } from "react";
import { Platform, Pressable, StyleSheet, View, type PressableProps } from "react-native";

import { usePalette } from "@/lib/theme/theme";

type TouchableProps = Omit<PressableProps, "children"> & { children: ReactNode };

/**
 * The pressed state of every control: a ripple on Android and a tint elsewhere. Without a handler it is disabled.
 * Paper's TouchableRipple would bring an icon font of 1.3 MB into the bundle.
 */
export function Touchable({ children, disabled, ...props }: TouchableProps): ReactElement {
  const color = usePalette().pressed;
  const isDisabled = disabled || !(props.onPress || props.onLongPress);
  return (
    <Pressable role="button" android_ripple={{ color }} disabled={isDisabled} {...props}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && Platform.OS !== "android" && <View style={[styles.tint, { backgroundColor: color }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ tint: { position: "absolute", inset: 0, pointerEvents: "none" } });
