import { setTimeout as sleep } from "node:timers/promises";

import { ApiError } from "@/lib/api/errors";
import { createEnvironment } from "@/lib/store/environment";
import { enqueueDraft, getDraft, updateDraft } from "@/lib/store/outboxStore";
import { getHistory } from "@/lib/store/threadStore";
import { attachFile } from "@/lib/sync/attachments";
import { coalesceCalls } from "@/lib/sync/coalesceCalls";
import { openMessages } from "@/lib/sync/openMessages";

import { getSampleFile, type SampleFile } from "../../../dev/testing/documents";
import { listMessages, postMessage } from "../../../dev/testing/messages";
import { signInStaff } from "../../../dev/testing/staff";
import type { TestFiler } from "../../../dev/testing/testServer";
import { createDevice, type Device } from "../support/device";
import { createPickedFile, readDeviceFiles } from "../support/documents";
import { setUpServer } from "../support/server";
import { waitUntil } from "../support/waitUntil";

jest.mock("react-native", () => ({ AppState: { addEventListener: () => ({ remove: () => undefined }) } }));

const server = setUpServer();

let filer: TestFiler;
let threadId: string;
let device: Device;
let app: Awaited<ReturnType<typeof startApp>>;

async function startApp({ session }: TestFiler) {
  const environment = createEnvironment(device.services, server.url);
  await environment.sessionStore.getState().startSession(session, false);
  return { ...environment, ...(await openMessages(environment, session.user)) };
}

async function restartApp(user = filer) {
  await app.close();
  app = await startApp(user);
}

beforeEach(async () => {
  filer = await server.createFiler();
  threadId = filer.session.user.id;
  device = createDevice();
  app = await startApp(filer);
});
afterEach(() => app.close());

const listOutbox = () => app.outboxStore.getState().messages;
const listFiles = () => readDeviceFiles(device, `${threadId}.outbox`);
const listServerBodies = async () => (await listMessages(filer, threadId)).map(({ body }) => body);
const listCachedNumbers = () => getHistory(app.threadStore, threadId).messages.map((m) => m.sequenceNumber);
const waitUntilSent = () => waitUntil(() => listOutbox().every(({ errorCode }) => errorCode));
const createRange = (first: number, last: number) => Array.from({ length: first - last + 1 }, (_, i) => first - i);

async function writeMessage(body: string, file?: SampleFile) {
  if (file) await attachFile(app, threadId, createPickedFile(file), "Photo");
  updateDraft(app.outboxStore, threadId, { body });
  enqueueDraft(app.outboxStore, threadId, device.services.createId());
}

async function postMessages(count: number) {
  for (let index = 0; index < count; index++) await postMessage(filer, threadId, "Hello");
}

describe("outbox", () => {
  it("sends the messages of an outage in order after a restart", async () => {
    await server.setSwitches({ isOffline: true });
    await writeMessage("first", getSampleFile("invoice.pdf"));
    await writeMessage("second");
    await app.close();
    await server.setSwitches({});
    await restartApp();
    await waitUntilSent();
    expect(await listServerBodies()).toEqual(["first", "second"]);
  });

  it("stores a message once when its response is lost", async () => {
    const post = app.client.post;
    jest.spyOn(app.client, "post").mockImplementationOnce(async (path, body) => {
      await post(path, body);
      throw new ApiError("unreachable", "the response was lost");
    });
    await writeMessage("once");
    await writeMessage("later");
    await waitUntilSent();
    expect(await listServerBodies()).toEqual(["once", "later"]);
  });

  it("keeps a refused message with its reason and sends the next one", async () => {
    await writeMessage("refused", getSampleFile("password.pdf"));
    await writeMessage("next");
    await waitUntilSent();
    expect(listOutbox()).toMatchObject([{ body: "refused", errorCode: "filePasswordProtected" }]);
    expect(await listServerBodies()).toEqual(["next"]);
  });

  it("keeps a draft and its attachment across a restart", async () => {
    await attachFile(app, threadId, createPickedFile(getSampleFile("invoice.pdf")), "Photo");
    updateDraft(app.outboxStore, threadId, { body: "half a" });
    await restartApp();
    expect(getDraft(app.outboxStore.getState(), threadId)).toMatchObject({ body: "half a" });
    expect(await listFiles()).toHaveLength(1);
  });

  it("holds no plaintext on the device", async () => {
    await server.setSwitches({ isOffline: true });
    await writeMessage("Scheidung", getSampleFile("invoice.pdf"));
    await app.close();
    const storedValues = [...device.items.values()].flatMap((value) => [value, Buffer.from(value, "base64")]);
    expect([...storedValues, ...(await listFiles())].join()).not.toMatch(/Scheidung|%PDF/);
  });

  it("removes the file from the device once it is sent", async () => {
    await writeMessage("", getSampleFile("invoice.pdf"));
    await waitUntilSent();
    expect(await listFiles()).toEqual([]);
  });
});

describe("history", () => {
  it("loads a reply that arrived before the user's own message", async () => {
    await postMessages(1);
    await app.refreshHistory(threadId);
    await postMessage(await signInStaff(server, "agent"), threadId, "Reply");
    await writeMessage("own");
    await waitUntilSent();
    await app.refreshHistory(threadId);
    expect(listCachedNumbers()).toEqual([3, 2, 1]);
  });

  it("leaves no gap after more than a page has arrived", async () => {
    await postMessages(1);
    await app.refreshHistory(threadId);
    await postMessages(31);
    await app.refreshHistory(threadId);
    expect(listCachedNumbers()).toEqual(createRange(32, 3));
    await app.loadOlderMessages(threadId);
    expect(listCachedNumbers()).toEqual(createRange(32, 1));
  });

  it.each([
    ["filer", [1]],
    ["agent", []],
  ])("has for a restarted %s the messages %j", async (role, expectedNumbers) => {
    const user = role === "filer" ? filer : await signInStaff(server, "agent");
    await postMessages(1);
    await restartApp(user);
    await app.refreshHistory(threadId);
    await restartApp(user);
    expect(listCachedNumbers()).toEqual(expectedNumbers);
  });
});

it("counts a reply that arrived while the socket was down", async () => {
  await postMessages(1);
  const agent = await signInStaff(server, "agent");
  await waitUntil(() => app.threadStore.getState().listsByName.own?.threads[0].messageCount === 1);
  await server.setSwitches({ isOffline: true });
  await server.setSwitches({});
  await postMessage(agent, threadId, "Reply");
  await waitUntil(() => app.threadStore.getState().unreadCount > 0);
  expect(app.threadStore.getState().unreadCount).toBe(1);
});

it("coalesces a burst of calls into one further run", async () => {
  const operation = jest.fn(() => sleep(1));
  const runOperation = coalesceCalls<string>(operation);
  await Promise.all(["key", "key", "key", "key"].map(runOperation));
  expect(operation).toHaveBeenCalledTimes(2);
});
