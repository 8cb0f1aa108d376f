import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DataSection } from "@/components/dataRights/DataSection";
import { useAccountState } from "@/lib/hooks/useAccount";
import { useDocumentState } from "@/lib/hooks/useDocuments";
import { hasUnsentChanges } from "@/lib/store/documentStore";
import { hasPendingEdits } from "@/lib/sync/deletions";

import { ProfileSection } from "./ProfileSection";
import { SettingsScreen } from "./SettingsScreen";

export function FilerSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const hasEdits = useAccountState(hasPendingEdits);
  const count = useDocumentState((state) => Object.values(state.documentsById).filter(hasUnsentChanges).length);
  const warnings = [
    hasEdits && { title: t("settings.unsyncedTitle"), text: t("settings.unsyncedText") },
    count > 0 && { title: t("documents.signOut.title"), text: t("documents.signOut.text", { count }) },
  ];
  return (
    <SettingsScreen
      profileSection={<ProfileSection />}
      dataSection={<DataSection />}
      signOutWarnings={warnings.filter((warning) => warning !== false)}
    />
  );
}
