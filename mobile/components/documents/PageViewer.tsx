import { Stack, useRouter } from "expo-router";
import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "@/components/app/FailureState";
import {
  Column,
  EmptyState,
  HeaderTitle,
  Pager,
  ScreenBody,
  ScreenFrame,
  Spinner,
  ZoomablePage,
} from "@/components/ui";
import { useRequest } from "@/lib/hooks/useRequest";

/** Memoized. It resolves with null for a file that cannot be drawn before it is stored. */
type LoadPageUri = (pageNumber: number) => Promise<string | null>;

interface PageProps {
  loadPageUri: LoadPageUri;
  pageNumber: number;
  label: string;
}

function Page({ loadPageUri, pageNumber, label }: PageProps): ReactElement {
  const { t } = useTranslation();
  const page = useRequest(useCallback(() => loadPageUri(pageNumber), [loadPageUri, pageNumber]));
  if (page.result) return <ZoomablePage uri={page.result} label={label} />;
  return (
    <ScreenBody>
      {page.errorCode ? (
        <FailureState errorCode={page.errorCode} onRetry={page.retry} />
      ) : page.result === null ? (
        <EmptyState illustration="clock" title={t("documents.states.local")} text={t("documents.viewer.notStored")} />
      ) : (
        <Column isFlexible justify="center">
          <Spinner label={t("common.loading")} />
        </Column>
      )}
    </ScreenBody>
  );
}

interface PageViewerProps {
  name: string;
  pageCount: number;
  loadPageUri: LoadPageUri;
  /** Rendered in the header. */
  action?: ReactNode;
  /** Rendered above the page. */
  notice?: ReactNode;
}

/** A screen that shows a file page by page. */
export function PageViewer({ name, pageCount, loadPageUri, action, notice }: PageViewerProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [pageNumber, setPageNumber] = useState(1);
  const label = t("documents.viewer.page", { pageNumber, pageCount });
  return (
    <ScreenFrame title={<HeaderTitle title={name} />} onBack={router.back} trailing={action}>
      {/* From iOS 26, a swipe anywhere goes back by default, also one that pans a zoomed page. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {notice}
      <Page key={pageNumber} loadPageUri={loadPageUri} pageNumber={pageNumber} label={label} />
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
