import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FailureState } from "@/components/app/FailureState";
import { StaleDataNotice } from "@/components/app/StaleDataNotice";
import {
  Button,
  Callout,
  ChatFrame,
  Column,
  EmptyState,
  HeaderTitle,
  ScreenBody,
  ScreenFrame,
  Spinner,
} from "@/components/ui";
import { useConnection } from "@/lib/hooks/useEnvironment";
import { useUser } from "@/lib/hooks/useMessages";
import type { OpenThread } from "@/lib/hooks/useThreads";
import { getThreadHeading } from "@/lib/messages/descriptions";

import { Composer, type ComposerProps } from "./Composer";
import { MessageList, type NoteOptions } from "./MessageList";

interface ThreadScreenProps extends ComposerProps, NoteOptions {
  openThread: OpenThread;
  /** Rendered in the header. */
  action?: ReactNode;
  /** Rendered beneath the header. */
  links?: ReactNode;
}

/** What the thread screens of the three roles share. */
export function ThreadScreen({ openThread, action, links, ...props }: ThreadScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useUser();
  const isOnline = useConnection((state) => state.isOnline);
  const { threadId, subject, onRemoveSubject, notePath, describeAnswer } = props;
  const { items, isLoaded, hasOlderMessages, refresh } = openThread;
  const isNotFound = refresh.errorCode === "notFound";
  const thread = isNotFound ? undefined : openThread.thread;
  // A filer can write to support before anything has been loaded.
  const isOwnSupportThread = threadId === user.id;

  function renderTitle(): ReactElement {
    if (!thread) return <HeaderTitle title={t(isOwnSupportThread ? "messages.partners.support" : "messages.title")} />;
    return <HeaderTitle {...getThreadHeading(thread, user.role, t)} />;
  }

  function renderEmptyState(): ReactElement {
    if (isNotFound)
      return (
        <EmptyState illustration="alert" title={t("messages.gone.title")} text={t("messages.gone.text")}>
          <Button variant="secondary" label={t("common.back")} onPress={router.back} />
        </EmptyState>
      );
    if (isLoaded) {
      const name = user.role !== "filer" ? "staff" : isOwnSupportThread ? "support" : "advisor";
      const [title, text] = [t(`messages.empty.${name}.title`), t(`messages.empty.${name}.text`)];
      return <EmptyState illustration="message" title={title} text={text} />;
    }
    if (refresh.errorCode) return <FailureState errorCode={refresh.errorCode} onRetry={refresh.retry} />;
    return (
      <Column isFlexible justify="center">
        <Spinner label={t("common.loading")} />
      </Column>
    );
  }

  function renderBottomBar(): ReactNode {
    if (isNotFound)
      return items.length > 0 && <Callout tone="error" icon="lock-closed-outline" text={t("messages.gone.text")} />;
    if (thread?.isWritable === false)
      return <Callout tone="info" icon="lock-closed-outline" text={t("messages.readOnly")} />;
    if (!thread && !isOwnSupportThread) return null;
    return <Composer threadId={threadId} subject={subject} onRemoveSubject={onRemoveSubject} />;
  }

  return (
    <ScreenFrame title={renderTitle()} onBack={router.back} trailing={thread && action}>
      {thread && links}
      {isOnline && !isNotFound && !!refresh.errorCode && items.length > 0 && (
        <StaleDataNotice text={t("messages.stale")} onRetry={refresh.retry} />
      )}
      <ChatFrame bottomBar={renderBottomBar()}>
        {items.length > 0 ? (
          <MessageList {...{ threadId, items, hasOlderMessages, notePath, describeAnswer }} />
        ) : (
          // The chat's own empty state is drawn mirrored on Android.
          <ScreenBody>{renderEmptyState()}</ScreenBody>
        )}
      </ChatFrame>
    </ScreenFrame>
  );
}
