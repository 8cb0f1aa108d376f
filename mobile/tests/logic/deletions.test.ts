import { createEnvironment } from "@/lib/store/environment";
import { enqueueDraft, updateDraft } from "@/lib/store/outboxStore";
import { pickDocuments } from "@/lib/sync/addDocuments";
import { removeReturnMessages } from "@/lib/sync/deletions";
import { openAccount } from "@/lib/sync/openAccount";
import { openMessages } from "@/lib/sync/openMessages";

import { getSampleFile } from "../../../dev/testing/documents";
import { listMessages } from "../../../dev/testing/messages";
import { createDevice } from "../support/device";
import { createPickedFile, readDeviceFiles, setNextPick } from "../support/documents";
import { setUpServer } from "../support/server";
import { waitUntil } from "../support/waitUntil";

jest.mock("react-native", () => ({ AppState: { addEventListener: () => ({ remove: () => undefined }) } }));

const server = setUpServer();
const PAST_SCHEDULE = { erasureAt: "2020-01-15T00:00:00Z", latestErasureAt: "2020-01-29T00:00:00Z" };

async function startApp() {
  const filer = await server.createFiler();
  const { id: returnId } = await filer.createReturn();
  const device = createDevice();
  const environment = createEnvironment(device.services, server.url);
  await environment.sessionStore.getState().startSession(filer.session, false);
  const userId = filer.session.user.id;
  const account = await openAccount(environment, userId);
  await waitUntil(() => account.store.getState().deadlines !== null);
  return { filer, returnId, device, environment, userId, account };
}

async function queueDocument({ device, account, returnId }: Awaited<ReturnType<typeof startApp>>) {
  await server.setSwitches({ isOffline: true });
  setNextPick(device, [createPickedFile(getSampleFile("invoice.pdf"))]);
  await pickDocuments(account.documents, { returnId, name: "", type: "receipt", linkedAnswer: null }, "files", true);
}

it("removes the queued documents of a deleted return", async () => {
  const app = await startApp();
  await queueDocument(app);

  app.account.documents.removeReturn(app.returnId);
  await app.account.close();

  expect(app.account.documents.store.getState().documentsById).toEqual({});
  expect(await readDeviceFiles(app.device, app.userId)).toEqual([]);
});

it("drops a message to the advisor of a deleted return, and sends one to support", async () => {
  const { filer, returnId, environment, userId, account } = await startApp();
  await filer.http.delete(`/returns/${returnId}`);
  const messages = await openMessages(environment, filer.session.user);
  for (const threadId of [returnId, userId]) {
    updateDraft(messages.outboxStore, threadId, { body: "Hello" });
    enqueueDraft(messages.outboxStore, threadId, environment.services.createId(), { id: returnId, year: 2026 });
  }
  await waitUntil(() => messages.outboxStore.getState().messages.every(({ errorCode }) => errorCode));

  removeReturnMessages(messages, returnId);

  await waitUntil(() => messages.outboxStore.getState().messages.length === 0);
  await Promise.all([messages.close(), account.close()]);
  expect(await listMessages(filer, userId)).toMatchObject([{ body: "Hello" }]);
});

it("removes the cached data after a 401 that follows the erasure date", async () => {
  const { device, environment, userId, account } = await startApp();
  account.store.setState({ deletionSchedule: PAST_SCHEDULE });
  await environment.sessionStore.getState().endSession(true);

  await account.close();

  expect([...device.items.keys()].filter((key) => key.includes(userId))).toEqual([]);
});

it("keeps an unsent document after such a 401, because the deletion may have been cancelled", async () => {
  const app = await startApp();
  await queueDocument(app);
  app.account.store.setState({ deletionSchedule: PAST_SCHEDULE });
  await app.environment.sessionStore.getState().endSession(true);

  await app.account.close();

  expect(await readDeviceFiles(app.device, app.userId)).toHaveLength(1);
});
