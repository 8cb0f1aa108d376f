import { useRouter } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "@/components/app/FailureState";
import { StaleDataNotice } from "@/components/app/StaleDataNotice";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Column, EmptyState, SectionedList, Skeleton } from "@/components/ui";
import { MAX_DOCUMENT_COUNT } from "@/lib/documents/limits";
import { findLinkTarget, listLinkTargets } from "@/lib/documents/links";
import { getDocumentPath } from "@/lib/documents/routes";
import { showToast } from "@/lib/feedback/showToast";
import { useDocumentPicker } from "@/lib/hooks/useDocumentPicker";
import { useDocumentRefresh, useDocuments, useDocumentState, useScanConfirmation } from "@/lib/hooks/useDocuments";
import { useConnection } from "@/lib/hooks/useEnvironment";

import { DocumentRow } from "./DocumentRow";
import { PickerNotice } from "./PickerNotice";
import { SourceButtons } from "./SourceButtons";
import { SourceSheet } from "./SourceSheet";

export function DocumentList({ view }: ReturnScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const documents = useDocuments(view.id);
  const refresh = useDocumentRefresh(view.id);
  const isLoaded = useDocumentState((state) => state.loadedReturnIds.includes(view.id));
  const isOnline = useConnection((state) => state.isOnline);
  const targets = useMemo(() => listLinkTargets(view, t), [view, t]);
  const picker = useDocumentPicker({
    draft: { returnId: view.id, type: "receipt", linkedAnswer: null },
    allowsMultiple: true,
    onAdded({ addedDocuments, refusedFiles }) {
      if (addedDocuments.length === 1 && refusedFiles.length === 0) router.push(getDocumentPath(addedDocuments[0]));
    },
  });
  useScanConfirmation(() => showToast(t("documents.scan.saved")));

  const storedDocuments = documents.filter(({ uploadState }) => uploadState === "stored");
  const unsentDocuments = documents.filter(({ uploadState }) => uploadState !== "stored");
  const isWaiting = !isOnline && unsentDocuments.some(({ uploadState }) => uploadState === "local");

  function renderEmptyState(): ReactElement {
    if (isLoaded) {
      return <EmptyState illustration="euro" title={t("documents.empty.title")} text={t("documents.empty.text")} />;
    }
    if (refresh.errorCode) return <FailureState errorCode={refresh.errorCode} onRetry={refresh.retry} />;
    return (
      <Column gap="xl">
        <Column />
        <Skeleton />
      </Column>
    );
  }

  return (
    <>
      <SectionedList
        header={
          <Column gap="lg">
            <SourceButtons picker={picker} />
            <PickerNotice picker={picker} />
            {isOnline && !!refresh.errorCode && (isLoaded || documents.length > 0) && (
              <StaleDataNotice text={t("documents.stale")} onRetry={refresh.retry} />
            )}
          </Column>
        }
        sections={[
          {
            key: "unsent",
            title: t("documents.unsent"),
            note: isWaiting ? t("documents.offlineNote") : undefined,
            data: unsentDocuments,
          },
          {
            key: "stored",
            title: t("documents.stored"),
            detail: t("documents.storedCount", { storedCount: storedDocuments.length, maxCount: MAX_DOCUMENT_COUNT }),
            data: storedDocuments,
          },
        ]}
        renderRow={(document) => (
          <DocumentRow document={document} linkLabel={findLinkTarget(targets, document.linkedAnswer)?.label} />
        )}
        emptyState={renderEmptyState()}
      />
      <SourceSheet picker={picker} title={t("documents.sources.title")} sources={["library", "files"]} />
    </>
  );
}
