import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useTheme } from "react-native-paper";

import { ConnectionAnnouncer, ToastArea } from "@/components/ui";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { parseLink } from "@/lib/links/links";
import { usePalette } from "@/lib/theme/theme";

const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

/** Holds the splash screen until the fonts, the session and the preferences are loaded. */
function useStartup(): boolean {
  const { services, sessionStore, preferencesStore } = useEnvironment();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    // If the keychain cannot be read, the app starts signed out.
    const restorations = [sessionStore.getState().restoreSession(), preferencesStore.persist.rehydrate()];
    void Promise.allSettled(restorations).then(() => setIsRestored(true));
  }, [sessionStore, preferencesStore]);

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  return isReady;
}

export function AppShell({ children }: { children: ReactNode }): ReactElement | null {
  const theme = useTheme();
  const palette = usePalette();
  const { services, linkStore } = useEnvironment();
  useEffect(() => services.hideFromAppSwitcher(), [services]);
  useEffect(
    () => services.reminders.addTapListener((link) => linkStore.setState({ pendingLink: parseLink(link) })),
    [services, linkStore],
  );
  if (!useStartup()) return null;

  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.dark,
    colors: { ...DefaultTheme.colors, background: palette.background },
  };
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        <StatusBar style="light" />
        <ToastArea />
        <ConnectionAnnouncer />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
