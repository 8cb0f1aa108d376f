import { createStore, type Mutate, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Operator } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/device/types";
import type { Language } from "@/lib/i18n/format";

export interface Preferences {
  language: Language | "system";
  theme: "light" | "dark" | "system";
  /** As last fetched, so that the support address and the legal pages are there offline. */
  operator?: Operator;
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
