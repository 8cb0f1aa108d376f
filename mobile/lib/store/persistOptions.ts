import { createJSONStorage, type PersistOptions } from "zustand/middleware";

import type { KeyValueStorage } from "@/lib/device/types";

/**
 * The options of a store that is hydrated on request. Data of a newer version, which a downgraded app finds, fails the
 * hydration and is never overwritten.
 */
export function createPersistOptions<State>(
  storage: KeyValueStorage,
  name: string,
  version: number,
): PersistOptions<State, unknown> {
  const jsonStorage = createJSONStorage(() => storage)!;
  let hasNewerData = false;
  return {
    name,
    version,
    skipHydration: true,
    storage: {
      async getItem() {
        const item = await jsonStorage.getItem(name);
        hasNewerData = (item?.version ?? 0) > version;
        if (hasNewerData) throw new Error(`name=${name} has version=${item?.version}, which is above ${version}`);
        return item;
      },
      setItem: (_name, item) => (hasNewerData ? undefined : jsonStorage.setItem(name, item)),
      removeItem: jsonStorage.removeItem,
    },
  };
}
