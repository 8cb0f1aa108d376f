import { createEncryptedStorage } from "@/lib/store/encryptedStorage";

import { createDevice } from "../support/device";

const SECRET = "Şahin 86095742719";

afterEach(() => jest.useRealTimers());

function createStorage(device = createDevice()) {
  const onWriteResult = jest.fn();
  return { ...device, onWriteResult, storage: createEncryptedStorage(device.services, onWriteResult) };
}

it("reads back what it wrote", async () => {
  const { storage } = createStorage();
  await storage.setItem("account", SECRET);
  expect(await storage.getItem("account")).toBe(SECRET);
});

it("stores no plaintext", async () => {
  const { storage, items } = createStorage();
  await storage.setItem("account", SECRET);
  expect(atob(items.get("storage:account")!)).not.toContain("86095742719");
});

it("reads nothing once the key is removed from the keychain", async () => {
  const { storage, items } = createStorage();
  await storage.setItem("account", SECRET);
  items.delete("keychain:account.key");
  expect(await storage.getItem("account")).toBeNull();
});

it("keeps the last of several overlapping writes", async () => {
  const { storage } = createStorage();
  await Promise.all(["first".repeat(10_000), "second"].map((value) => storage.setItem("account", value)));
  expect(await storage.getItem("account")).toBe("second");
});

it("reports a failed write", async () => {
  const { storage, services, onWriteResult } = createStorage();
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("disk full"));
  await storage.setItem("account", SECRET);
  await storage.close();
  expect(onWriteResult).toHaveBeenCalledWith("account", false);
});

it("retries a failed write", async () => {
  jest.useFakeTimers();
  const { storage, services } = createStorage();
  jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("disk full"));
  await storage.setItem("account", SECRET);
  jest.runOnlyPendingTimers();
  expect(await storage.getItem("account")).toBe(SECRET);
});

it("skips a write that a later one has replaced in the queue", async () => {
  const { storage, services } = createStorage();
  const setItem = jest.spyOn(services.storage, "setItem");
  await Promise.all(["first", "second", "third"].map((value) => storage.setItem("account", value)));
  expect(setItem).toHaveBeenCalledTimes(1);
});

it("ignores writes after it is closed", async () => {
  const { storage, items } = createStorage();
  await storage.close();
  await storage.setItem("account", SECRET);
  expect(items.size).toBe(0);
});
