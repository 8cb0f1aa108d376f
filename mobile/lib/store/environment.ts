import type { StoreApi } from "zustand";

import { createClient, type Client } from "@/lib/api/client";
import type { DeviceServices } from "@/lib/device/types";

import { createConnectionStore, type ConnectionState } from "./connectionStore";
import { createLinkStore, type LinkState } from "./linkStore";
import { createPreferencesStore, type PreferencesStore } from "./preferencesStore";
import { createSessionStore, type SessionState } from "./sessionStore";

/** What exists once per app start. */
export interface AppEnvironment {
  services: DeviceServices;
  apiUrl: string;
  client: Client;
  sessionStore: StoreApi<SessionState>;
  connectionStore: StoreApi<ConnectionState>;
  preferencesStore: PreferencesStore;
  linkStore: StoreApi<LinkState>;
}

export function createEnvironment(services: DeviceServices, apiUrl: string): AppEnvironment {
  const sessionStore = createSessionStore(services.keychain);
  const connectionStore = createConnectionStore();
  const client = createClient({
    baseUrl: apiUrl,
    getToken: () => sessionStore.getState().session?.token,
    onUnauthorized: () => void sessionStore.getState().endSession(true),
    onReachabilityChange: (isOnline) => connectionStore.setState({ isOnline }),
  });
  return {
    services,
    apiUrl,
    client,
    sessionStore,
    connectionStore,
    preferencesStore: createPreferencesStore(services.storage),
    linkStore: createLinkStore(),
  };
}
