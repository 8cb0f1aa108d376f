import Constants from "expo-constants";
import { useIsFocused } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { LegalSection } from "@/components/legal/LegalLinks";
import {
  Avatar,
  Button,
  Column,
  ConfirmationSheet,
  ErrorCallout,
  Footnote,
  Row,
  Screen,
  Section,
  SegmentedControl,
  Text,
} from "@/components/ui";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useOutboxState, useUser } from "@/lib/hooks/useMessages";
import { useSignOut } from "@/lib/hooks/useSignOut";
import { useUserRefresh } from "@/lib/hooks/useUserRefresh";

import { SecuritySection } from "./SecuritySection";

const LANGUAGES = ["system", "de", "en"] as const;
const THEMES = ["system", "light", "dark"] as const;

function AccountHero(): ReactElement {
  const { t } = useTranslation();
  const { email, name } = useUser();
  return (
    <Row>
      <Avatar name={name} icon="person-outline" />
      <Column isFlexible>
        <Text variant="header" color="onHeader">
          {name ?? t("settings.account")}
        </Text>
        <Text variant="caption" color="onHeaderSecondary">
          {email}
        </Text>
      </Column>
    </Row>
  );
}

interface SettingsScreenProps {
  /** What signing out would lose, besides unsent messages. */
  signOutWarnings?: { title: string; text: string }[];
  profileSection?: ReactNode;
  /** A filer's section for exporting the data and deleting the account. */
  dataSection?: ReactNode;
}

export function SettingsScreen({
  signOutWarnings = [],
  profileSection,
  dataSection,
}: SettingsScreenProps): ReactElement {
  const { t } = useTranslation();
  const { preferencesStore } = useEnvironment();
  const preferences = useStore(preferencesStore);
  // The address or the profile may have changed on another device.
  useUserRefresh(String(useIsFocused()));
  const count = useOutboxState((state) => state.messages.length);
  const outboxWarning = { title: t("messages.signOut.title"), text: t("messages.signOut.text", { count }) };
  const warnings = count > 0 ? [...signOutWarnings, outboxWarning] : signOutWarnings;
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={t("settings.title")} hero={<AccountHero />}>
      {profileSection}
      <SecuritySection />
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
      <LegalSection />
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
