import { createStore, type Mutate, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";

import type { Operator } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/device/types";
import type { Language } from "@/lib/i18n/format";

import { createPersistOptions } from "./persistOptions";

export interface Preferences {
  language: Language | "system";
  theme: "light" | "dark" | "system";
  /** As last fetched, so that the support address and the legal pages are there offline. */
  operator?: Operator;
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [["zustand/persist", unknown]]>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist(
      (): Preferences => ({ language: "system", theme: "system" }),
      createPersistOptions(storage, "erstatto.preferences", 1),
    ),
  );
}
