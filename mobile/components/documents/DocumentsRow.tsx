import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { ListRow } from "@/components/ui";
import { getDocumentsPath } from "@/lib/documents/routes";
import { useDocumentRefresh, useDocuments } from "@/lib/hooks/useDocuments";

const UPLOAD_STATES = ["stored", "local", "failed"] as const;

/** The Overview's entry to the return's documents. */
export function DocumentsRow({ view }: ReturnScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const documents = useDocuments(view.id);
  useDocumentRefresh(view.id);

  const countTexts = UPLOAD_STATES.flatMap((state) => {
    const count = documents.filter(({ uploadState }) => uploadState === state).length;
    return count > 0 ? [t(`documents.counts.${state}`, { count })] : [];
  });
  return (
    <ListRow
      icon="folder-outline"
      title={t("documents.title")}
      description={countTexts.join(", ") || t("documents.counts.none")}
      descriptionColor={documents.some(({ uploadState }) => uploadState === "failed") ? "error" : undefined}
      onPress={() => router.push(getDocumentsPath(view.id))}
    />
  );
}
