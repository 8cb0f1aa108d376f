import { Chat, type MessageType } from "@flyerhq/react-native-chat-ui";
import { useRouter } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";

import { Button, Column, ErrorCallout } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { useCopyText } from "@/lib/hooks/useCopyText";
import { useMessages } from "@/lib/hooks/useMessages";
import { useText } from "@/lib/hooks/useText";
import type { ChatItem } from "@/lib/messages/chatItems";
import { formatDayAndTime } from "@/lib/messages/descriptions";
import { getAttachmentPath } from "@/lib/messages/routes";
import { getNoticePath } from "@/lib/notice/routes";
import { CHAT_CONTENT_STYLE, createChatTheme } from "@/lib/theme/chatTheme";
import { usePalette } from "@/lib/theme/theme";

import { MessageBubble } from "./MessageBubble";
import { UnsentMessageSheet } from "./UnsentMessageSheet";

// The chat only distinguishes the two sides. Names are drawn by MessageBubble.
const OWN_AUTHOR = { id: "own" };
const OTHER_AUTHOR = { id: "other" };
// A new message does not move the history while the user reads further up.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function convertItem(item: ChatItem): MessageType.Custom {
  const author = item.isOwn ? OWN_AUTHOR : OTHER_AUTHOR;
  return { type: "custom", id: item.id, author, createdAt: item.timeMs, metadata: item };
}

function getItem({ metadata }: MessageType.Any): ChatItem {
  return metadata as ChatItem;
}

export interface NoteOptions {
  /** Where the card of an advisor's note leads. */
  notePath?: string;
  describeAnswer?: (path: string) => string | undefined;
}

interface MessageListProps extends NoteOptions {
  threadId: string;
  items: ChatItem[];
  hasOlderMessages: boolean;
}

export function MessageList({ threadId, items, hasOlderMessages, ...noteOptions }: MessageListProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const palette = usePalette();
  const { user, loadOlderMessages } = useMessages();
  const [unsentId, setUnsentId] = useState<string | null>(null);
  const older = useAction(() => loadOlderMessages(threadId));
  const theme = useMemo(() => createChatTheme(palette), [palette]);
  const messages = useMemo(() => items.map(convertItem), [items]);
  const { notePath, describeAnswer } = noteOptions;
  const copyText = useCopyText();

  function getPressHandler({ id, kind, attachment, outgoing, notice }: ChatItem): (() => void) | undefined {
    if (outgoing) return () => setUnsentId(id);
    if (attachment) return () => router.push(getAttachmentPath(threadId, id, user.role));
    if (notice && user.role === "filer") return () => router.push(getNoticePath(threadId, "notice-check", notice.role));
    return kind !== "text" && notePath ? () => router.push(notePath) : undefined;
  }

  function renderItem(item: ChatItem): ReactElement {
    return (
      <MessageBubble
        item={item}
        answerLabel={item.answerPath ? describeAnswer?.(item.answerPath) : undefined}
        onPress={getPressHandler(item)}
        onLongPress={() => copyText(item.body)}
      />
    );
  }

  return (
    <>
      <Chat
        user={OWN_AUTHOR}
        messages={messages}
        theme={theme}
        customDateHeaderText={(timeMs) => formatDayAndTime(new Date(timeMs).toISOString(), language, t)}
        renderBubble={({ message }) => renderItem(getItem(message))}
        // A screen reader activates the chat's own wrapper around a bubble.
        onMessagePress={(message) => getPressHandler(getItem(message))?.()}
        onMessageLongPress={(message) => copyText(getItem(message).body)}
        isLastPage={!hasOlderMessages || !!older.errorMessage}
        onEndReached={older.run}
        flatListProps={{
          contentContainerStyle: CHAT_CONTENT_STYLE,
          keyboardShouldPersistTaps: "handled",
          maintainVisibleContentPosition: SCROLL_ANCHOR,
          // The list is inverted, so its footer is at the top.
          ListFooterComponent: hasOlderMessages ? (
            <Column padding="lg" gap="sm">
              <ErrorCallout message={older.errorMessage} />
              <Button variant="secondary" label={t("messages.older")} isLoading={older.isRunning} onPress={older.run} />
            </Column>
          ) : null,
        }}
        // The chat's own input does not follow Android's keyboard, so ChatFrame renders Composer instead.
        customBottomComponent={() => null}
        onSendPress={() => undefined}
      />
      <UnsentMessageSheet messageId={unsentId} onCopy={copyText} onClose={() => setUnsentId(null)} />
    </>
  );
}
