import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RequestFallback } from "@/components/app/RequestFallback";
import { StaleDataNotice } from "@/components/app/StaleDataNotice";
import { Callout, Column, PagedList, TextButton } from "@/components/ui";
import { useConnection } from "@/lib/hooks/useEnvironment";
import { useMessages, useOutboxState } from "@/lib/hooks/useMessages";
import { useThreadList } from "@/lib/hooks/useThreads";
import { getThreadPath } from "@/lib/messages/routes";
import type { ThreadListName } from "@/lib/store/threadStore";

import { ThreadRow } from "./ThreadRow";

interface ThreadListProps {
  name: ThreadListName;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

export function ThreadList({ name, emptyState, header, footer }: ThreadListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { user, loadMoreThreads } = useMessages();
  const { list, refresh } = useThreadList(name);
  const isOnline = useConnection((state) => state.isOnline);
  // A listed thread shows its failed message in its own row.
  const failedMessage = useOutboxState((state) =>
    state.messages.find(({ errorCode, threadId }) => errorCode && !list?.threads.some(({ id }) => id === threadId)),
  );

  const staleNotice = isOnline && !!list && !!refresh.errorCode && (
    <StaleDataNotice text={t("documents.stale")} onRetry={refresh.retry} />
  );
  const failureNotice = !!list && !!failedMessage && (
    <Callout tone="error" icon="alert-circle-outline" text={t("messages.localStates.failed")}>
      <TextButton
        isSmall
        label={t("messages.showMessage")}
        onPress={() => router.push(getThreadPath(failedMessage.threadId, user.role))}
      />
    </Callout>
  );

  function renderEmptyState(): ReactElement {
    if (list) return emptyState;
    return <RequestFallback errorCode={refresh.errorCode} onRetry={refresh.retry} />;
  }

  return (
    <PagedList
      items={list?.threads ?? []}
      renderRow={(thread) => <ThreadRow thread={thread} />}
      header={
        header || staleNotice || failureNotice ? (
          <Column gap="lg">
            {header}
            {staleNotice}
            {failureNotice}
          </Column>
        ) : undefined
      }
      footer={list?.threads.length ? footer : undefined}
      emptyState={renderEmptyState()}
      loadMore={list?.nextCursor ? () => loadMoreThreads(name) : undefined}
    />
  );
}
