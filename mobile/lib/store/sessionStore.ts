import { createStore, type StoreApi } from "zustand";

import type { Session, User } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/device/types";

const KEYCHAIN_KEY = "erstatto.session";

export interface SessionState {
  session: Session | null;
  /** Set by a 401, so that Welcome can say why it is shown. */
  isExpired: boolean;
  /** Set by sign-up until Home has opened Eligibility. */
  isNewAccount: boolean;
  restoreSession: () => Promise<void>;
  startSession: (session: Session, isNewAccount: boolean) => Promise<void>;
  /** Ignores a late response that belongs to an earlier session's user. */
  updateUser: (user: User) => Promise<void>;
  endSession: (isExpired: boolean) => Promise<void>;
  clearNewAccount: () => void;
}

export function createSessionStore(keychain: KeyValueStorage): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => ({
    session: null,
    isExpired: false,
    isNewAccount: false,
    async restoreSession() {
      set({ session: JSON.parse((await keychain.getItem(KEYCHAIN_KEY)) ?? "null") });
    },
    async startSession(session, isNewAccount) {
      await keychain.setItem(KEYCHAIN_KEY, JSON.stringify(session));
      set({ session, isNewAccount, isExpired: false });
    },
    async updateUser(user) {
      const { session } = get();
      if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;
      const updatedSession = { ...session, user };
      set({ session: updatedSession });
      await keychain.setItem(KEYCHAIN_KEY, JSON.stringify(updatedSession));
    },
    async endSession(isExpired) {
      set({ session: null, isExpired });
      await keychain.removeItem(KEYCHAIN_KEY);
    },
    clearNewAccount: () => set({ isNewAccount: false }),
  }));
}
