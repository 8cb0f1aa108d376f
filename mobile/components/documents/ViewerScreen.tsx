import { useCallback, type ReactElement } from "react";

import { useAccount } from "@/lib/hooks/useAccount";
import { loadPageUri } from "@/lib/sync/documentContent";

import type { DocumentScreenProps } from "./DocumentRoute";
import { PageViewer } from "./PageViewer";

export function ViewerScreen({ document }: DocumentScreenProps): ReactElement {
  const { documents } = useAccount();
  const { id, mime, uploadState, name, pageCount } = document;
  const loadDocumentPageUri = useCallback(
    (pageNumber: number) => loadPageUri(documents, { id, mime, uploadState }, pageNumber),
    [documents, id, mime, uploadState],
  );
  return <PageViewer name={name} pageCount={pageCount} loadPageUri={loadDocumentPageUri} />;
}
