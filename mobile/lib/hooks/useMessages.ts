import { createContext, use } from "react";
import { useStore } from "zustand";

import type { User } from "@/lib/api/types";
import type { OutboxState } from "@/lib/store/outboxStore";
import type { ThreadState } from "@/lib/store/threadStore";
import type { Messages } from "@/lib/sync/openMessages";

import { useSession } from "./useEnvironment";

export const MessagesContext = createContext<Messages | null>(null);

export function useMessages(): Messages {
  const messages = use(MessagesContext);
  if (!messages) throw new Error("useMessages requires MessagesProvider");
  return messages;
}

/** Unlike the session's user, this one stays while the screens leave after a sign-out. */
export function useUser(): User {
  const { user } = useMessages();
  return useSession((state) => state.session?.user) ?? user;
}

export function useThreadState<Selection>(selector: (state: ThreadState) => Selection): Selection {
  return useStore(useMessages().threadStore, selector);
}

export function useOutboxState<Selection>(selector: (state: OutboxState) => Selection): Selection {
  return useStore(useMessages().outboxStore, selector);
}
