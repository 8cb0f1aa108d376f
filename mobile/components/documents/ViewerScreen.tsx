import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "@/components/app/FailureState";
import { Column, EmptyState, Pager, ScreenBody, ScreenFrame, Spinner, ZoomablePage } from "@/components/ui";
import { usePageUri } from "@/lib/hooks/useDocuments";
import type { CachedDocument } from "@/lib/store/documentStore";

import type { DocumentScreenProps } from "./DocumentRoute";

function Page({
  document,
  pageNumber,
  label,
}: {
  document: CachedDocument;
  pageNumber: number;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const { result: uri, errorCode, retry } = usePageUri(document, pageNumber);
  if (uri) return <ZoomablePage uri={uri} label={label} />;
  return (
    <ScreenBody>
      {errorCode ? (
        <FailureState errorCode={errorCode} onRetry={retry} />
      ) : uri === null ? (
        <EmptyState illustration="clock" title={t("documents.states.local")} text={t("documents.viewer.notStored")} />
      ) : (
        <Column isFlexible justify="center">
          <Spinner label={t("common.loading")} />
        </Column>
      )}
    </ScreenBody>
  );
}

export function ViewerScreen({ document }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [pageNumber, setPageNumber] = useState(1);
  const { name, pageCount } = document;
  const label = t("documents.viewer.page", { pageNumber, pageCount });
  return (
    <ScreenFrame title={name} onBack={router.back}>
      <Page key={pageNumber} document={document} pageNumber={pageNumber} label={label} />
      {pageCount > 1 && (
        <Pager
          label={label}
          previousLabel={t("documents.viewer.previous")}
          nextLabel={t("documents.viewer.next")}
          onPrevious={pageNumber > 1 ? () => setPageNumber(pageNumber - 1) : undefined}
          onNext={pageNumber < pageCount ? () => setPageNumber(pageNumber + 1) : undefined}
        />
      )}
    </ScreenFrame>
  );
}
