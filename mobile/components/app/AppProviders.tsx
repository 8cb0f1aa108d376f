import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useStore } from "zustand";

import type { DeviceServices } from "@/lib/device/types";
import { useActivationCount } from "@/lib/hooks/useActivationCount";
import { EnvironmentContext } from "@/lib/hooks/useEnvironment";
import { createI18n } from "@/lib/i18n";
import { createEnvironment } from "@/lib/store/environment";
import { DARK_THEME, LIGHT_THEME } from "@/lib/theme/theme";

interface AppProvidersProps {
  services: DeviceServices;
  apiUrl: string;
  children: ReactNode;
}

/** Creates the API client and the stores, and applies the language and theme preferences. */
export function AppProviders({ services, apiUrl, children }: AppProvidersProps): ReactElement {
  const [environment] = useState(() => createEnvironment(services, apiUrl));
  const preferences = useStore(environment.preferencesStore);

  // Android does not restart the app when its language changes in the system settings.
  useActivationCount();
  const systemLanguage = services.getLanguageCodes().find((code) => code === "de" || code === "en") ?? "en";
  const language = preferences.language === "system" ? systemLanguage : preferences.language;
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => void i18n.changeLanguage(language), [i18n, language]);

  const systemTheme = useColorScheme();
  const themeName = preferences.theme === "system" ? systemTheme : preferences.theme;

  return (
    <EnvironmentContext value={environment}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider theme={themeName === "dark" ? DARK_THEME : LIGHT_THEME}>{children}</ThemeProvider>
      </I18nextProvider>
    </EnvironmentContext>
  );
}
