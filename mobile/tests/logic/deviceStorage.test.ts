import { getAccountStorageName } from "@/lib/store/accountStore";
import { getDocumentStorageName } from "@/lib/store/documentStore";
import { createEncryptedStorage } from "@/lib/store/encryptedStorage";
import { enqueueDraft, getOutboxStorageName, updateDraft } from "@/lib/store/outboxStore";
import { createPreferencesStore } from "@/lib/store/preferencesStore";
import { createSessionStore } from "@/lib/store/sessionStore";
import { getThreadStorageName } from "@/lib/store/threadStore";
import { pickDocuments } from "@/lib/sync/addDocuments";

import { getSampleFile } from "../../../dev/testing/documents";
import type { TestFiler } from "../../../dev/testing/testServer";
import { createDevice } from "../support/device";
import { createPickedFile, readDeviceFiles, setNextPick } from "../support/documents";
import { Phone } from "../support/phone";
import { setUpServer } from "../support/server";

const server = setUpServer();
const NEWER_ITEM = JSON.stringify({ version: 99, state: { future: true } });
const QUEUES = [
  ["account", getAccountStorageName],
  ["documents", getDocumentStorageName],
  ["outbox", getOutboxStorageName],
] as const;

let filer: TestFiler;
let userId: string;
let returnId: string;

beforeAll(async () => {
  filer = await server.createFiler();
  userId = filer.session.user.id;
  returnId = (await filer.createReturn()).id;
});

const startPhone = () => new Phone(server.url, { hasMessages: true }).start(filer.session);
const openStorage = (phone: Phone) => createEncryptedStorage(phone.device.services, () => undefined);

/** The app is not running. Every store holds data, and the queues are not empty. */
async function createFilledPhone() {
  const phone = await startPhone();
  const { outboxStore, refreshList } = phone.messages!;
  await refreshList("own");
  phone.network = "offline";
  phone.environment.preferencesStore.setState({ language: "de" });
  await phone.saveEdits(returnId, { type: "set", path: "taxpayer.homeOfficeDayCount", value: 12 });
  setNextPick(phone.device, [createPickedFile(getSampleFile("invoice.pdf"))]);
  const draft = { returnId, name: "", type: "receipt", linkedAnswer: null } as const;
  await pickDocuments(phone.account.documents, draft, "files", true);
  updateDraft(outboxStore, userId, { body: "Hello" });
  enqueueDraft(outboxStore, userId, phone.device.services.createId());
  await phone.kill();
  return phone;
}

it("holds a version in every item", async () => {
  const phone = await createFilledPhone();
  const items = [...phone.device.items].filter(([key]) => !key.endsWith(".key"));
  const versionsByName: Record<string, unknown> = {};
  for (const [key, value] of items) {
    const [, name] = key.split(":");
    const text = (await openStorage(phone).getItem(name)) ?? value;
    versionsByName[name.split(".")[1]] = JSON.parse(text).version;
  }
  expect(versionsByName).toEqual({ account: 3, documents: 1, outbox: 1, threads: 1, preferences: 1, session: 1 });
});

describe("data of a newer version", () => {
  it.each(QUEUES)("in %s stops the start, and stays with the queued files", async (_name, getStorageName) => {
    const phone = await createFilledPhone();
    await openStorage(phone).setItem(getStorageName(userId), NEWER_ITEM);

    await expect(phone.start()).rejects.toThrow("could not be read");

    expect(await openStorage(phone).getItem(getStorageName(userId))).toBe(NEWER_ITEM);
    expect(await readDeviceFiles(phone.device, userId)).toHaveLength(1);
  });

  it("in threads stays while the app loads them again", async () => {
    const phone = await createFilledPhone();
    await openStorage(phone).setItem(getThreadStorageName(userId), NEWER_ITEM);

    await phone.start();
    phone.messages!.threadStore.setState({ unreadCount: 1 });
    await phone.kill();

    expect(await openStorage(phone).getItem(getThreadStorageName(userId))).toBe(NEWER_ITEM);
  });

  it("in preferences stays when one is changed", async () => {
    const { storage } = createDevice().services;
    await storage.setItem("erstatto.preferences", NEWER_ITEM);
    const store = createPreferencesStore(storage);
    await store.persist.rehydrate();

    await store.setState({ theme: "dark" });

    expect(await storage.getItem("erstatto.preferences")).toBe(NEWER_ITEM);
  });
});

it.each([
  [undefined, true],
  [2, false],
])("restores a session of version %j: %j", async (version, isRestored) => {
  const { keychain } = createDevice().services;
  await keychain.setItem("erstatto.session", JSON.stringify({ ...filer.session, version }));
  const store = createSessionStore(keychain);
  await store.getState().restoreSession();
  expect(store.getState().session).toEqual(isRestored ? filer.session : null);
});

it.each(QUEUES)("leaves a partly written item of %s as it is", async (_name, getStorageName) => {
  const phone = await createFilledPhone();
  const key = `storage:${getStorageName(userId)}`;
  const truncatedValue = phone.device.items.get(key)!.slice(0, 64);
  phone.device.items.set(key, truncatedValue);

  await expect(phone.start()).rejects.toThrow("could not be read");
  await phone.kill();

  expect(phone.device.items.get(key)).toBe(truncatedValue);
});

it("finds the pending edits once a locked keychain can be read again", async () => {
  const phone = await createFilledPhone();
  jest.spyOn(phone.device.services.keychain, "getItem").mockRejectedValueOnce(new Error("locked"));
  await phone.start().catch(() => undefined);

  await phone.restart();

  expect(phone.getView(returnId).pendingEdits).toHaveLength(1);
});

it("reports a failed write although another item is saved afterwards", async () => {
  const phone = await startPhone();
  const { storage } = phone.device.services;
  const { setItem } = storage;
  const accountName = getAccountStorageName(userId);
  jest
    .spyOn(storage, "setItem")
    .mockImplementation((name, value) =>
      name === accountName ? Promise.reject(new Error("disk full")) : setItem(name, value),
    );

  await phone.account.store.setState({ areRemindersEnabled: true });
  await phone.account.documents.store.setState({ pendingDraft: null });

  expect(phone.environment.connectionStore.getState().unsavedItemNames).toEqual([accountName]);
});
