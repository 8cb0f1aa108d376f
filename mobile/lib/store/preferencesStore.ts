import { createStore, type Mutate, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { KeyValueStorage } from "@/lib/device/types";
import type { Language } from "@/lib/i18n/format";

export interface Preferences {
  language: Language | "system";
  theme: "light" | "dark" | "system";
  /** The last one that the server named. It is needed most when the server cannot be reached. */
  supportEmail?: string;
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [["zustand/persist", unknown]]>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist((): Preferences => ({ language: "system", theme: "system" }), {
      name: "erstatto.preferences",
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
