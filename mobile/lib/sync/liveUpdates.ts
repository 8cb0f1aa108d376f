import { AppState } from "react-native";
import { io, type Socket } from "socket.io-client";

import type { AppEnvironment } from "@/lib/store/environment";

const RECONNECT_DELAY_MS = 5_000;

interface ServerEvents {
  returnChanged: (change: { returnId: string; updatedAt?: string }) => void;
  threadChanged: (change: { threadId: string }) => void;
}

/** Gets the id of what has changed. Without an id, events may have been missed, and anything may have changed. */
export type ChangeListener = (id?: string, updatedAt?: string) => void;

export interface LiveUpdates {
  /** Returns the function that removes the listener. */
  addListener: (event: keyof ServerEvents, listener: ChangeListener) => () => void;
  close: () => void;
}

/** Keeps a socket open for the current session. */
export function openLiveUpdates({ apiUrl, services, sessionStore, connectionStore }: AppEnvironment): LiveUpdates {
  const token = sessionStore.getState().session?.token;
  const socket: Socket<ServerEvents> = io(apiUrl, { transports: ["websocket"], auth: { token }, forceNew: true });
  const listeners = { returnChanged: new Set<ChangeListener>(), threadChanged: new Set<ChangeListener>() };
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function notifyAllListeners(): void {
    [...listeners.returnChanged, ...listeners.threadChanged].forEach((listener) => listener());
  }

  socket.on("connect", notifyAllListeners);
  socket.on("returnChanged", ({ returnId, updatedAt }) =>
    listeners.returnChanged.forEach((listener) => listener(returnId, updatedAt)),
  );
  socket.on("threadChanged", ({ threadId }) => listeners.threadChanged.forEach((listener) => listener(threadId)));
  // The client reconnects by itself unless the server has ended or refused the connection.
  socket.on("disconnect", (reason) => {
    if (reason === "io server disconnect") socket.connect();
  });
  socket.on("connect_error", ({ message }) => {
    if (socket.active) return;
    if (message !== "unauthorized") reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    else if (sessionStore.getState().session?.token === token) void sessionStore.getState().endSession(true);
  });

  // A socket that died during a change of network or in the background is noticed only at its next ping.
  const removeNetworkListener = services.addNetworkListener((isConnected) => {
    if (isConnected) notifyAllListeners();
    else connectionStore.setState({ isOnline: false });
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") notifyAllListeners();
  });

  return {
    addListener(event, listener) {
      listeners[event].add(listener);
      return () => void listeners[event].delete(listener);
    },
    close() {
      clearTimeout(reconnectTimer);
      removeNetworkListener();
      appStateSubscription.remove();
      socket.disconnect();
    },
  };
}
