import type { DeviceServices } from "@/lib/device/types";

import { createFakeDeviceServices } from "../../../dev/preview/fakeDeviceServices";

/** items is the device's keychain and storage. Reuse the device to restart the app on it. */
export function createDevice(overrides: Partial<DeviceServices> = {}) {
  const items = new Map<string, string>();
  const webStorage = {
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => void items.set(key, value),
    removeItem: (key: string) => void items.delete(key),
  };
  return { items, webStorage, services: createFakeDeviceServices(webStorage, overrides) };
}

export type Device = ReturnType<typeof createDevice>;
