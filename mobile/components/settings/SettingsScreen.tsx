import Constants from "expo-constants";
import { useState, type ReactElement } from "react";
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
import { useAccountState } from "@/lib/hooks/useAccount";
import { useDocumentState } from "@/lib/hooks/useDocuments";
import { useEnvironment, useSession } from "@/lib/hooks/useEnvironment";
import { useSignOut } from "@/lib/hooks/useSignOut";
import { hasUnsentChanges } from "@/lib/store/documentStore";

const LANGUAGES = ["system", "de", "en"] as const;
const THEMES = ["system", "light", "dark"] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { preferencesStore } = useEnvironment();
  const preferences = useStore(preferencesStore);
  const email = useSession((state) => state.session?.user.email ?? "");
  const hasPendingEdits = useAccountState((state) =>
    Object.values(state.returnsById).some((r) => r.pendingEdits.length > 0),
  );
  const unsentDocumentCount = useDocumentState(
    (state) => Object.values(state.documentsById).filter(hasUnsentChanges).length,
  );
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={t("settings.title")}>
      <Section title={t("settings.account")}>
        <List>
          <ListRow icon="person-outline" title={email} description={t("settings.signedIn")} />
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
      <ErrorCallout message={signOut.errorMessage} />
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t("settings.signOut")}
        isLoading={signOut.isRunning}
        onPress={hasPendingEdits || unsentDocumentCount > 0 ? () => setIsConfirming(true) : signOut.run}
      />
      <Column isFlexible justify="flex-end" gap="xs">
        <Footnote text={t("common.notGovernment")} />
        <Footnote text={t("settings.version", { version: Constants.expoConfig?.version })} />
      </Column>
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t(hasPendingEdits ? "settings.unsyncedTitle" : "documents.signOut.title")}
        text={[
          hasPendingEdits && t("settings.unsyncedText"),
          unsentDocumentCount > 0 && t("documents.signOut.text", { count: unsentDocumentCount }),
        ]
          .filter(Boolean)
          .join(" ")}
        confirmLabel={t("settings.signOutAnyway")}
        onConfirm={signOut.run}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
