import { createContext, use } from "react";
import { useStore } from "zustand";

import type { ConnectionState } from "@/lib/store/connectionStore";
import type { AppEnvironment } from "@/lib/store/environment";
import type { SessionState } from "@/lib/store/sessionStore";

export const EnvironmentContext = createContext<AppEnvironment | null>(null);

export function useEnvironment(): AppEnvironment {
  const environment = use(EnvironmentContext);
  if (!environment) throw new Error("useEnvironment requires AppProviders");
  return environment;
}

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useEnvironment().sessionStore, selector);
}

export function useConnection<Selection>(selector: (state: ConnectionState) => Selection): Selection {
  return useStore(useEnvironment().connectionStore, selector);
}
