import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Avatar, Column, CountBadge, Row, RowFrame, Text } from "@/components/ui";
import type { Thread } from "@/lib/api/types";
import { useOutboxState, useUser } from "@/lib/hooks/useMessages";
import { useText } from "@/lib/hooks/useText";
import { describeLastMessage, formatRecentTime, getThreadHeading } from "@/lib/messages/descriptions";
import { getThreadPath } from "@/lib/messages/routes";
import { getDraft, isDraftEmpty, type OutboxState } from "@/lib/store/outboxStore";

const LOCAL_STATE_COLORS = { failed: "error", waiting: "accentText", draft: "accentText" } as const;

/** What the user has written in the thread and the server does not have. */
function selectLocalState(state: OutboxState, threadId: string): keyof typeof LOCAL_STATE_COLORS | null {
  const messages = state.messages.filter((message) => message.threadId === threadId);
  if (messages.length > 0) return messages.some(({ errorCode }) => errorCode) ? "failed" : "waiting";
  return isDraftEmpty(getDraft(state, threadId)) ? null : "draft";
}

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { role } = useUser();
  const localState = useOutboxState((state) => selectLocalState(state, thread.id));
  const { unreadCount, lastMessage, stateChangedAt } = thread;
  const { title, subtitle } = getThreadHeading(thread, role, t);
  const preview = describeLastMessage(thread, role, t);
  // The inbox shows the time that it is sorted by.
  const shownAt = (role === "agent" && stateChangedAt) || thread.updatedAt;
  const time = lastMessage && formatRecentTime(shownAt, language, t);
  const unreadText = unreadCount > 0 && t("messages.unreadCount", { count: unreadCount });
  const localText = localState && t(`messages.localStates.${localState}`);
  const timeText = (
    <Text variant={unreadText ? "captionStrong" : "caption"} color={unreadText ? "accentText" : "textSecondary"}>
      {time}
    </Text>
  );
  // An email address has no space to wrap at, so it gets the whole line.
  const isTimeBelowTitle = role === "agent" && !!subtitle;

  return (
    <RowFrame
      label={[title, subtitle, unreadText, preview, localText, time].filter(Boolean).join(", ")}
      onPress={() => router.push(getThreadPath(thread.id, role))}
    >
      <Row isFlexible align="flex-start">
        <Avatar name={thread.partnerName} icon={thread.kind === "support" ? "help-buoy-outline" : "person-outline"} />
        <Column isFlexible>
          <Row gap="sm" align="baseline">
            <Column isFlexible>
              <Text variant="strong">{title}</Text>
            </Column>
            {!isTimeBelowTitle && timeText}
          </Row>
          {!!subtitle && (
            <Row gap="sm" align="baseline">
              <Column isFlexible>
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              </Column>
              {isTimeBelowTitle && timeText}
            </Row>
          )}
          <Row gap="sm" align="flex-start">
            <Column isFlexible>
              <Text color={unreadText ? "text" : "textSecondary"} numberOfLines={lastMessage ? 2 : undefined}>
                {preview}
              </Text>
            </Column>
            {unreadCount > 0 && <CountBadge count={unreadCount} />}
          </Row>
          {localState && (
            <Text variant="captionStrong" color={LOCAL_STATE_COLORS[localState]}>
              {localText}
            </Text>
          )}
        </Column>
      </Row>
    </RowFrame>
  );
}
