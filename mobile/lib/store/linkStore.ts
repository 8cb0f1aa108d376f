import { createStore, type StoreApi } from "zustand";

import type { AppLink } from "@/lib/links/links";

export interface LinkState {
  /** Waits for its account to be signed in. It does not survive a restart. */
  pendingLink: AppLink | null;
}

export function createLinkStore(): StoreApi<LinkState> {
  return createStore<LinkState>(() => ({ pendingLink: null }));
}
