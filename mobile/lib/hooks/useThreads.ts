import { useIsFocused } from "expo-router";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { markThreadRead } from "@/lib/api/messages";
import type { Thread } from "@/lib/api/types";
import { listChatItems, type ChatItem } from "@/lib/messages/chatItems";
import { EMPTY_HISTORY, findThread, type ThreadList, type ThreadListName } from "@/lib/store/threadStore";

import { subscribeToAppState } from "./subscribeToAppState";
import { useReturnChanges, useThreadChanges } from "./useLiveUpdates";
import { useMessages, useOutboxState, useThreadState } from "./useMessages";
import { useRequest, type Request } from "./useRequest";

/** Whether the user can see the calling screen. */
function useIsVisible(): boolean {
  const isForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
  return useIsFocused() && isForeground;
}

/** The cached list, which is reloaded on focus and on each change while the screen is visible. */
export function useThreadList(name: ThreadListName): { list: ThreadList | undefined; refresh: Request<void> } {
  const { refreshList } = useMessages();
  const isVisible = useIsVisible();
  const refresh = useRequest(
    useCallback(async () => {
      if (isVisible) await refreshList(name);
    }, [isVisible, name, refreshList]),
  );
  useThreadChanges(undefined, refresh.reload);
  return { list: useThreadState((state) => state.listsByName[name]), refresh };
}

/** Reads the list of the tab's badge, which stays current while the thread is closed. */
export function useUnreadCount(threadId: string): number {
  return useThreadState(
    ({ listsByName }) => listsByName.own?.threads.find(({ id }) => id === threadId)?.unreadCount ?? 0,
  );
}

export interface OpenThread {
  thread: Thread | undefined;
  /** Newest first. */
  items: ChatItem[];
  isLoaded: boolean;
  hasOlderMessages: boolean;
  refresh: Request<void>;
}

/** Keeps the thread up to date and marks it as read while the screen is visible. */
export function useThread(threadId: string): OpenThread {
  const { client, user, refreshHistory, refreshBadge } = useMessages();
  const isVisible = useIsVisible();
  const thread = useThreadState((state) => findThread(state, threadId));
  const history = useThreadState((state) => state.historiesById[threadId] ?? EMPTY_HISTORY);
  const outbox = useOutboxState((state) => state.messages);

  const refresh = useRequest(
    useCallback(async () => {
      if (isVisible) await refreshHistory(threadId);
    }, [isVisible, refreshHistory, threadId]),
  );
  useThreadChanges(threadId, refresh.reload);
  // An advisor thread has the id of its return, whose advisor may have changed.
  useReturnChanges(threadId, (changedId) => changedId && refresh.reload());

  const unreadNumber = isVisible && history.thread?.unreadCount ? history.syncedNumber : null;
  useRequest(
    useCallback(async () => {
      if (unreadNumber) await markThreadRead(client, threadId, unreadNumber).then(refreshBadge);
    }, [client, refreshBadge, threadId, unreadNumber]),
  );

  const items = useMemo(() => {
    const unsentMessages = outbox.filter((message) => message.threadId === threadId);
    return listChatItems(history, unsentMessages, user);
  }, [history, outbox, threadId, user]);

  return {
    thread,
    items,
    refresh,
    isLoaded: !!history.thread || thread?.messageCount === 0,
    hasOlderMessages: (history.messages.at(-1)?.sequenceNumber ?? 1) > 1,
  };
}
