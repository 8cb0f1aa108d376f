import { createStore, type StoreApi } from "zustand";

import type { Session, User } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/device/types";

const KEYCHAIN_KEY = "erstatto.session";
const STORED_VERSION = 1;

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

/** A session without a version has the format of version 1. One of a newer version counts as none. */
async function readSession(keychain: KeyValueStorage): Promise<Session | null> {
  const text = await keychain.getItem(KEYCHAIN_KEY);
  if (text === null) return null;
  const { version = 1, ...session } = JSON.parse(text);
  return version > STORED_VERSION ? null : session;
}

function writeSession(keychain: KeyValueStorage, session: Session): Promise<void> {
  return keychain.setItem(KEYCHAIN_KEY, JSON.stringify({ ...session, version: STORED_VERSION }));
}

export function createSessionStore(keychain: KeyValueStorage): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => ({
    session: null,
    isExpired: false,
    isNewAccount: false,
    async restoreSession() {
      set({ session: await readSession(keychain) });
    },
    async startSession(session, isNewAccount) {
      await writeSession(keychain, session);
      set({ session, isNewAccount, isExpired: false });
    },
    async updateUser(user) {
      const { session } = get();
      if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;
      const updatedSession = { ...session, user };
      set({ session: updatedSession });
      await writeSession(keychain, updatedSession);
    },
    async endSession(isExpired) {
      set({ session: null, isExpired });
      await keychain.removeItem(KEYCHAIN_KEY);
    },
    clearNewAccount: () => set({ isNewAccount: false }),
  }));
}
