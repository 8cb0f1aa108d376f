import { useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "@/components/app/FailureState";
import { PageViewer } from "@/components/documents/PageViewer";
import { Screen, Skeleton } from "@/components/ui";
import { downloadPage } from "@/lib/api/documents";
import { useCaseDocuments } from "@/lib/hooks/useCaseDocuments";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { createDataUri } from "@/lib/sync/documentContent";

export function CaseDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client } = useEnvironment();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const { result, errorCode, retry } = useCaseDocuments();
  const loadPageUri = useCallback(
    async (pageNumber: number) => createDataUri(await downloadPage(client, documentId, pageNumber)),
    [client, documentId],
  );
  const document = result?.find(({ id }) => id === documentId);
  if (document) return <PageViewer name={document.name} pageCount={document.pageCount} loadPageUri={loadPageUri} />;
  return (
    <Screen title={t("case.panels.documents")} onBack={router.back}>
      {result || errorCode ? <FailureState errorCode={errorCode ?? "notFound"} onRetry={retry} /> : <Skeleton />}
    </Screen>
  );
}
