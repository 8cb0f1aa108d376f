import type { ReactElement, ReactNode } from "react";
import { Platform, Pressable, StyleSheet, View, type PressableProps } from "react-native";

import { usePalette } from "@/lib/theme/theme";

interface TouchableProps extends Omit<PressableProps, "onPress" | "children"> {
  /** Called without the event, which a handler could mistake for its optional argument. */
  onPress?: () => void;
  children: ReactNode;
}

/**
 * The pressed state of every control: a ripple on Android and a tint elsewhere. Without a handler it is disabled.
 * Paper's TouchableRipple would bring an icon font of 1.3 MB into the bundle.
 */
export function Touchable({ onPress, disabled, children, ...props }: TouchableProps): ReactElement {
  const color = usePalette().pressed;
  const isDisabled = disabled || !(onPress || props.onLongPress);
  return (
    <Pressable role="button" android_ripple={{ color }} disabled={isDisabled} onPress={() => onPress?.()} {...props}>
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
