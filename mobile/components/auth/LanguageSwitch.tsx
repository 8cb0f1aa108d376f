import type { ReactElement } from "react";

import { TextButton } from "@/components/ui";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useText } from "@/lib/hooks/useText";

/** For a signed-out user, who cannot reach Settings. The label is in the language that it selects. */
export function LanguageSwitch(): ReactElement {
  const { t, language } = useText();
  const { preferencesStore } = useEnvironment();
  const otherLanguage = language === "de" ? "en" : "de";
  return (
    <TextButton
      isSmall
      icon="globe-outline"
      color="onHeaderSecondary"
      label={t(`settings.options.${otherLanguage}`)}
      onPress={() => preferencesStore.setState({ language: otherLanguage })}
    />
  );
}
