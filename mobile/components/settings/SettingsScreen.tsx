import Constants from "expo-constants";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import {
  Button,
  Column,
  ConfirmationSheet,
  ErrorCallout,
  Footnote,
  List,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
} from "@/components/ui";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useOutboxState, useUser } from "@/lib/hooks/useMessages";
import { useSignOut } from "@/lib/hooks/useSignOut";

const LANGUAGES = ["system", "de", "en"] as const;
const THEMES = ["system", "light", "dark"] as const;

interface SettingsScreenProps {
  /** What signing out would lose, besides unsent messages. */
  signOutWarnings?: { title: string; text: string }[];
  /** A filer's section for exporting the data and deleting the account. */
  dataSection?: ReactNode;
}

export function SettingsScreen({ signOutWarnings = [], dataSection }: SettingsScreenProps): ReactElement {
  const { t } = useTranslation();
  const { preferencesStore } = useEnvironment();
  const preferences = useStore(preferencesStore);
  const { email, name } = useUser();
  const count = useOutboxState((state) => state.messages.length);
  const outboxWarning = { title: t("messages.signOut.title"), text: t("messages.signOut.text", { count }) };
  const warnings = count > 0 ? [...signOutWarnings, outboxWarning] : signOutWarnings;
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={t("settings.title")}>
      <Section title={t("settings.account")}>
        <List>
          <ListRow icon="person-outline" title={name ?? email} description={name ? email : t("settings.signedIn")} />
        </List>
      </Section>
      <Section title={t("settings.language")}>
        <SegmentedControl
          label={t("settings.language")}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.options.${value}`) }))}
          value={preferences.language}
          onChange={(language) => preferencesStore.setState({ language })}
        />
      </Section>
      <Section title={t("settings.theme")}>
        <SegmentedControl
          label={t("settings.theme")}
          options={THEMES.map((value) => ({ value, label: t(`settings.options.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => preferencesStore.setState({ theme })}
        />
      </Section>
      {dataSection}
      <ErrorCallout message={signOut.errorMessage} />
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t("settings.signOut")}
        isLoading={signOut.isRunning}
        onPress={warnings.length > 0 ? () => setIsConfirming(true) : signOut.run}
      />
      <Column isFlexible justify="flex-end" gap="xs">
        <Footnote text={t("common.notGovernment")} />
        <Footnote text={t("settings.version", { version: Constants.expoConfig?.version })} />
      </Column>
      <ConfirmationSheet
        isVisible={isConfirming && warnings.length > 0}
        title={warnings.at(0)?.title ?? ""}
        text={warnings.map(({ text }) => text).join(" ")}
        confirmLabel={t("settings.signOutAnyway")}
        onConfirm={signOut.run}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
