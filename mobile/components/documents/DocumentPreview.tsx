import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Footnote, PagePreview, PageThumbnail, Spinner } from "@/components/ui";
import { getViewerPath } from "@/lib/documents/routes";
import { usePageUri, useThumbnailUri } from "@/lib/hooks/useDocuments";
import type { CachedDocument } from "@/lib/store/documentStore";

/** The first page, which opens the viewer. The thumbnail replaces it while it loads and offline. */
export function DocumentPreview({ document }: { document: CachedDocument }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const thumbnailUri = useThumbnailUri(document);
  const page = usePageUri(document, 1);
  return (
    <PagePreview
      uri={page.result ?? thumbnailUri}
      label={t("documents.viewer.open")}
      onPress={() => router.push(getViewerPath(document))}
    >
      {document.uploadState === "stored" && !page.errorCode ? (
        <Spinner label={t("common.loading")} />
      ) : (
        <>
          <PageThumbnail />
          <Footnote text={page.errorCode ? t(`errors.${page.errorCode}`) : t("documents.viewer.notStored")} />
        </>
      )}
    </PagePreview>
  );
}
