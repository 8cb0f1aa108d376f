import { useEffect, useEffectEvent } from "react";

import type { ChangeListener, LiveUpdates } from "@/lib/sync/liveUpdates";

import { useMessages } from "./useMessages";

type EventName = Parameters<LiveUpdates["addListener"]>[0];

function useChanges(event: EventName, id: string | undefined, onChange: ChangeListener): void {
  const { liveUpdates } = useMessages();
  const handleChange = useEffectEvent((changedId?: string, updatedAt?: string) => {
    if (!id || !changedId || changedId === id) onChange(changedId, updatedAt);
  });
  useEffect(() => liveUpdates.addListener(event, (...change) => handleChange(...change)), [liveUpdates, event]);
}

/**
 * Calls onChange when the return has changed on the server, or any return if returnId is undefined. It also calls it,
 * without an id, after the socket, the network or the app has come back. Agents get only those calls.
 */
export function useReturnChanges(returnId: string | undefined, onChange: ChangeListener): void {
  useChanges("returnChanged", returnId, onChange);
}

/** The same for a thread. */
export function useThreadChanges(threadId: string | undefined, onChange: () => void): void {
  useChanges("threadChanged", threadId, onChange);
}
