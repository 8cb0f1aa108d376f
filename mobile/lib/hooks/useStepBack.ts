import { useIsFocused, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/**
 * For a route whose steps change in place. While onBack is set, Android's back button calls it, and the iOS back
 * swipe is disabled, because both would otherwise leave the route with all its steps.
 */
export function useStepBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isEnabled = onBack !== undefined;
  useEffect(() => navigation.setOptions({ gestureEnabled: !isEnabled }), [navigation, isEnabled]);

  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
