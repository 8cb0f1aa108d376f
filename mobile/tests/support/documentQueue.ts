// A signed-in app of which only the documents are open.
import { ApiError } from "@/lib/api/errors";
import type { PickedFile } from "@/lib/device/types";
import { createDocumentStore, listDocuments } from "@/lib/store/documentStore";
import { createEncryptedFiles } from "@/lib/store/encryptedFiles";
import { createEncryptedStorage } from "@/lib/store/encryptedStorage";
import { createEnvironment } from "@/lib/store/environment";
import { pickDocuments, type PickResult } from "@/lib/sync/addDocuments";
import { openDocuments } from "@/lib/sync/openDocuments";

import { getSampleFile, listStoredDocuments } from "../../../dev/testing/documents";
import type { TestFiler, TestServer } from "../../../dev/testing/testServer";

import { createDevice, type Device } from "./device";
import { createPickedFile, readDeviceFiles, setNextPick } from "./documents";
import { waitUntil } from "./waitUntil";

export const INVOICE = getSampleFile("invoice.pdf");

/** Its fields are set before each test, and again by restartApp. */
export const app = {} as Awaited<ReturnType<typeof startApp>> & { returnId: string };

async function startApp(apiUrl: string, filer: TestFiler, device: Device) {
  const userId = filer.session.user.id;
  const environment = createEnvironment(device.services, apiUrl);
  await environment.sessionStore.getState().startSession(filer.session, false);
  const storage = createEncryptedStorage(device.services, () => undefined);
  const store = createDocumentStore(userId, storage);
  await store.persist.rehydrate();
  const documents = await openDocuments(environment, store, createEncryptedFiles(device.services, userId));
  return { ...environment, filer, device, documents, stop: () => Promise.all([documents.close(), storage.close()]) };
}

export async function restartApp() {
  await app.stop();
  Object.assign(app, await startApp(app.apiUrl, app.filer, app.device));
}

export function setUpDocumentQueue(server: TestServer) {
  beforeEach(async () => {
    const filer = await server.createFiler();
    const { id: returnId } = await filer.createReturn();
    Object.assign(app, await startApp(server.url, filer, createDevice()), { returnId });
  });
  afterEach(async () => {
    jest.useRealTimers();
    await app.stop();
  });
}

export const createDraft = () => ({
  returnId: app.returnId,
  name: "Photo",
  type: "receipt" as const,
  linkedAnswer: null,
});
export const listCached = () => listDocuments(app.documents.store.getState().documentsById, app.returnId);
export const listStored = () => listStoredDocuments(app.filer, app.returnId);
export const listFiles = () => readDeviceFiles(app.device, app.filer.session.user.id);
export const setOnline = (isOnline: boolean) => app.connectionStore.setState({ isOnline });

export async function waitUntilSent() {
  const isSent = () =>
    Object.values(app.documents.store.getState().documentsById).every(
      ({ uploadState, pendingChanges, isDeleted }) => !isDeleted && uploadState !== "local" && !pendingChanges,
    );
  await waitUntil(isSent);
}

export async function pickFiles(...files: PickedFile[]) {
  setNextPick(app.device, files);
  return (await pickDocuments(app.documents, createDraft(), "files", true)) as PickResult;
}

export async function addInvoice(name = "invoice.pdf") {
  return (await pickFiles(createPickedFile({ ...INVOICE, name }))).addedDocuments[0].id;
}

/** Adds an invoice and waits until its first upload has ended. */
export async function attemptUpload() {
  const id = await addInvoice();
  await waitUntil(() => app.documents.activityStore.getState() !== app.documents.activityStore.getInitialState());
  await waitUntil(() => app.documents.activityStore.getState().upload === null);
  return id;
}

export function loseNextUploadResponse() {
  const { upload } = app.client;
  jest.spyOn(app.client, "upload").mockImplementationOnce(async (...parameters) => {
    await upload(...parameters);
    throw new ApiError("unreachable", "response lost");
  });
}
