import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

const FADE_IN = FadeIn.duration(200);
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Fades a page in, and ignores touches for a moment so that a double tap cannot answer it unseen. */
export function PageTransition({ children }: { children: ReactNode }): ReactElement {
  const [isInteractive, setIsInteractive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      aria-busy={!isInteractive}
      pointerEvents={isInteractive ? "auto" : "none"}
      entering={FADE_IN}
      style={styles.page}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
