import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen } from "@/components/ui";
import { useReturnView } from "@/lib/hooks/useAccount";
import { useDocumentState } from "@/lib/hooks/useDocuments";
import type { ReturnView } from "@/lib/returns/view";
import type { CachedDocument } from "@/lib/store/documentStore";

export interface DocumentScreenProps {
  view: ReturnView;
  document: CachedDocument;
}

/** Renders a screen for the document that the route's documentId names. */
export function DocumentRoute({
  screen: DocumentScreen,
}: {
  screen: ComponentType<DocumentScreenProps>;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, documentId } = useLocalSearchParams<{ id: string; documentId: string }>();
  const view = useReturnView(id);
  const document = useDocumentState((state): CachedDocument | undefined => state.documentsById[documentId]);

  if (!view) return <Redirect href="/" />;
  if (document?.returnId === id) return <DocumentScreen key={documentId} view={view} document={document} />;
  return (
    <Screen title={t("documents.details.title")} onBack={router.back}>
      <EmptyState illustration="alert" title={t("documents.missing.title")} text={t("documents.missing.text")}>
        <Button variant="secondary" label={t("common.back")} onPress={router.back} />
      </EmptyState>
    </Screen>
  );
}
