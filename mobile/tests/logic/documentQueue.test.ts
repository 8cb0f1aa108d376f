import { ApiError } from "@/lib/api/errors";
import type { PickedFile } from "@/lib/device/types";
import { MAX_DOCUMENT_COUNT } from "@/lib/documents/limits";
import { createDocumentStore, insertDocument, listDocuments } from "@/lib/store/documentStore";
import { createEncryptedFiles } from "@/lib/store/encryptedFiles";
import { createEncryptedStorage } from "@/lib/store/encryptedStorage";
import { createEnvironment } from "@/lib/store/environment";
import { pickDocuments, type PickResult } from "@/lib/sync/addDocuments";
import { openDocuments } from "@/lib/sync/openDocuments";

import { getSampleFile, listStoredDocuments, uploadFile } from "../../../dev/testing/documents";
import type { TestFiler } from "../../../dev/testing/testServer";
import { createDevice, type Device } from "../support/device";
import { createPickedFile, readDeviceFiles, setNextPick } from "../support/documents";
import { setUpServer } from "../support/server";
import { waitUntil } from "../support/waitUntil";

const server = setUpServer();
const INVOICE = getSampleFile("invoice.pdf");

let filer: TestFiler;
let returnId: string;
let device: Device;
let app: Awaited<ReturnType<typeof startApp>>;

async function startApp() {
  const userId = filer.session.user.id;
  const environment = createEnvironment(device.services, server.url);
  await environment.sessionStore.getState().startSession(filer.session, false);
  const storage = createEncryptedStorage(device.services, () => undefined);
  const store = createDocumentStore(userId, storage);
  await store.persist.rehydrate();
  const documents = await openDocuments(environment, store, createEncryptedFiles(device.services, userId));
  return { ...environment, documents, stop: () => Promise.all([documents.close(), storage.close()]) };
}

async function restartApp() {
  await app.stop();
  app = await startApp();
}

beforeEach(async () => {
  filer = await server.createFiler();
  returnId = (await filer.createReturn()).id;
  device = createDevice();
  app = await startApp();
});
afterEach(async () => {
  jest.useRealTimers();
  await app.stop();
});

const createDraft = () => ({ returnId, name: "Photo", type: "receipt" as const, linkedAnswer: null });
const listCached = () => listDocuments(app.documents.store.getState().documentsById, returnId);
const listStored = () => listStoredDocuments(filer, returnId);
const listFiles = () => readDeviceFiles(device, filer.session.user.id);
const setOnline = (isOnline: boolean) => app.connectionStore.setState({ isOnline });

async function waitUntilSent() {
  const isSent = () =>
    Object.values(app.documents.store.getState().documentsById).every(
      ({ uploadState, pendingChanges, isDeleted }) => !isDeleted && uploadState !== "local" && !pendingChanges,
    );
  await waitUntil(isSent);
}

async function pickFiles(...files: PickedFile[]) {
  setNextPick(device, files);
  return (await pickDocuments(app.documents, createDraft(), "files", true)) as PickResult;
}

async function addInvoice(name = "invoice.pdf") {
  return (await pickFiles(createPickedFile({ ...INVOICE, name }))).addedDocuments[0].id;
}

/** Adds an invoice and waits until its first upload has ended. */
async function attemptUpload() {
  const id = await addInvoice();
  await waitUntil(() => app.documents.activityStore.getState() !== app.documents.activityStore.getInitialState());
  await waitUntil(() => app.documents.activityStore.getState().upload === null);
  return id;
}

function loseNextUploadResponse() {
  const { upload } = app.client;
  jest.spyOn(app.client, "upload").mockImplementationOnce(async (...parameters) => {
    await upload(...parameters);
    throw new ApiError("unreachable", "response lost");
  });
}

describe("uploads", () => {
  it("sends the picked bytes", async () => {
    const id = await addInvoice();
    await waitUntilSent();
    expect((await filer.http.get(`/documents/${id}`, { responseType: "arraybuffer" })).data).toEqual(INVOICE.buffer);
  });

  it("sends a queued file after a restart", async () => {
    setOnline(false);
    await addInvoice("Bürostuhl.pdf");

    await restartApp();
    await waitUntilSent();

    expect(await listStored()).toMatchObject([{ name: "Bürostuhl", pageCount: 3 }]);
  });

  it.each([{ isOffline: true }, { forcedStatusCode: 503 }, { forcedStatusCode: 429 }, { forcedStatusCode: 401 }])(
    "keeps the document local with %j",
    async (switches) => {
      await server.setSwitches(switches);
      await attemptUpload();
      expect(listCached()).toMatchObject([{ uploadState: "local" }]);
    },
  );

  it("aborts an upload that makes no progress, and keeps the document local", async () => {
    await server.setSwitches({ responseDelayMs: 30_000 });
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "performance"] });
    await addInvoice();
    await waitUntil(() => app.documents.activityStore.getState().upload !== null);

    await waitUntil(() => {
      jest.advanceTimersByTime(61_000);
      return app.documents.activityStore.getState().upload === null;
    });

    expect(listCached()).toMatchObject([{ uploadState: "local" }]);
  });

  it("doubles the delay between attempts", async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "performance"] });
    const attemptTimes: number[] = [];
    jest.spyOn(app.client, "upload").mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new ApiError("serverError", "unavailable", {}, 503);
    });
    await addInvoice();

    for (const attemptCount of [1, 2, 3, 4]) {
      await waitUntil(() => attemptTimes.length === attemptCount && jest.getTimerCount() === 1);
      jest.advanceTimersToNextTimer();
    }

    expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 2_000, 6_000, 14_000]);
  });

  it("sends the next file while one keeps failing", async () => {
    const { upload } = app.client;
    jest
      .spyOn(app.client, "upload")
      .mockImplementation((path, form, options) =>
        form.get("name") === "first"
          ? Promise.reject(new ApiError("serverError", "", {}, 500))
          : upload(path, form, options),
      );
    await addInvoice("first.pdf");
    await addInvoice("second.pdf");

    await waitUntil(() => listCached().some(({ uploadState }) => uploadState === "stored"));

    expect(await listStored()).toMatchObject([{ name: "second" }]);
  });

  it("marks each bad file with its cause and sends the rest", async () => {
    await pickFiles(
      createPickedFile({ ...INVOICE, name: "truncated", buffer: INVOICE.buffer.subarray(0, 900) }),
      createPickedFile(getSampleFile("password.pdf")),
      createPickedFile({ ...INVOICE, name: "disguised.pdf", buffer: Buffer.from("<html>") }),
      createPickedFile(INVOICE),
    );
    await waitUntilSent();

    expect(Object.fromEntries(listCached().map((d) => [d.name, d.errorCode ?? d.uploadState]))).toEqual({
      truncated: "fileDamaged",
      password: "filePasswordProtected",
      disguised: "fileTypeUnsupported",
      invoice: "stored",
    });
  });

  it("sends a failed document when the user retries", async () => {
    await server.setSwitches({ forcedStatusCode: 403 });
    const id = await attemptUpload();
    expect(listCached()).toMatchObject([{ uploadState: "failed", errorCode: "uploadRefused" }]);
    await server.setSwitches({});

    app.documents.retryUpload(id);
    await waitUntilSent();

    expect(await listStored()).toMatchObject([{ id }]);
  });

  it("stores a file once when the first response is lost", async () => {
    loseNextUploadResponse();
    const id = await addInvoice();
    await waitUntilSent();
    expect(await listStored()).toMatchObject([{ id }]);
  });

  it("marks a document whose file cannot be decrypted", async () => {
    setOnline(false);
    const id = await addInvoice();
    await device.services
      .openDirectory(`account-${filer.session.user.id}`)
      .writeFile(`${id}.content`, new Uint8Array(40));

    setOnline(true);
    await waitUntilSent();

    expect(listCached()).toMatchObject([{ uploadState: "failed", errorCode: "fileUnreadable" }]);
  });
});

describe("picks", () => {
  it.each([
    [0, "fileEmpty"],
    [20_000_000, "fileTooLarge"],
  ])("refuses a file of %d bytes and adds the rest", async (sizeBytes, errorCode) => {
    const result = await pickFiles(
      createPickedFile(INVOICE, { name: "bad.pdf", sizeBytes }),
      createPickedFile(INVOICE),
    );
    expect(result).toMatchObject({ refusedFiles: [{ name: "bad", errorCode }], addedDocuments: [{ name: "invoice" }] });
  });

  it("refuses the 201st document", async () => {
    const stored = await uploadFile(filer, returnId, INVOICE);
    for (let index = 1; index < MAX_DOCUMENT_COUNT; index++)
      insertDocument(app.documents.store, { ...stored, id: `${index}` });

    const result = await pickFiles(createPickedFile(INVOICE), createPickedFile(INVOICE));

    expect(result).toMatchObject({ addedDocuments: [{}], refusedFiles: [{ errorCode: "tooManyDocuments" }] });
  });

  it("adds nothing when the device cannot store the file", async () => {
    jest
      .spyOn(device.services.openDirectory(`account-${filer.session.user.id}`), "writeFile")
      .mockRejectedValue(new Error("disk full"));
    expect(await pickFiles(createPickedFile(INVOICE))).toMatchObject({
      addedDocuments: [],
      refusedFiles: [{ errorCode: "fileNotSaved" }],
    });
  });

  it("sends a HEIC photo of any size as JPEG", async () => {
    await pickFiles(
      createPickedFile(
        { name: "IMG_1.HEIC", mimeType: "image/heic", buffer: Buffer.from("ftypheic") },
        { sizeBytes: 25e6 },
      ),
    );
    await waitUntilSent();
    expect(await listStored()).toMatchObject([{ name: "IMG_1", mime: "image/jpeg" }]);
  });

  it("sends a PDF that is named like a photo as it is", async () => {
    await pickFiles(
      createPickedFile(
        { ...INVOICE, mimeType: "image/jpeg" },
        { encodeJpeg: () => Promise.reject(new Error("not an image")) },
      ),
    );
    await waitUntilSent();
    expect(await listStored()).toMatchObject([{ mime: "application/pdf" }]);
  });

  it("adds the photo that was taken while the system ended the app", async () => {
    jest.spyOn(device.services.picker, "pickFiles").mockReturnValueOnce(new Promise(() => undefined));
    void pickDocuments(app.documents, createDraft(), "camera", false);
    const photo = createPickedFile(getSampleFile("receipt.jpg"), { name: null });
    jest.spyOn(device.services.picker, "takeInterruptedPick").mockResolvedValueOnce([photo]);

    await restartApp();

    expect(listCached()).toMatchObject([{ name: "Photo", type: "receipt" }]);
  });
});

describe("device storage", () => {
  it("holds no plaintext of a queued file or its name", async () => {
    setOnline(false);
    await addInvoice("Therapie.pdf");
    await app.stop();

    const [file] = await listFiles();
    const index = Buffer.from(device.items.get(`storage:erstatto.documents.${filer.session.user.id}`)!, "base64");
    expect([file.includes("Rechnung"), index.includes("Therapie")]).toEqual([false, false]);
  });

  it("deletes the picker's copy", async () => {
    const deleteCopy = jest.fn();
    await pickFiles(createPickedFile(INVOICE, { deleteCopy }));
    expect(deleteCopy).toHaveBeenCalled();
  });

  it("drops the file once it is stored", async () => {
    await attemptUpload();
    expect(await listFiles()).toEqual([]);
  });

  it("drops a file without a document at the next start", async () => {
    await app.documents.files.writeFile("orphan.content", INVOICE.buffer);
    await restartApp();
    expect(await listFiles()).toEqual([]);
  });
});

describe("changes", () => {
  it("sends a change that is made during the upload", async () => {
    await server.setSwitches({ responseDelayMs: 200 });
    const id = await addInvoice();
    await waitUntil(() => app.documents.activityStore.getState().upload !== null);

    app.documents.changeDetails(id, { type: "bankStatement" });
    await waitUntilSent();

    expect(await listStored()).toMatchObject([{ type: "bankStatement" }]);
  });

  it("sends a change that is made while an earlier one is in flight", async () => {
    const id = await attemptUpload();
    app.documents.changeDetails(id, { name: "first" });
    app.documents.changeDetails(id, { name: "second" });
    await waitUntilSent();
    expect(await listStored()).toMatchObject([{ name: "second" }]);
  });

  it("sends an offline deletion after a restart", async () => {
    const id = await attemptUpload();
    setOnline(false);
    app.documents.deleteDocument(id);

    await restartApp();
    await waitUntilSent();

    expect(await listStored()).toEqual([]);
  });

  it("deletes a local document that the server has stored unnoticed", async () => {
    loseNextUploadResponse();
    app.documents.deleteDocument(await attemptUpload());
    await waitUntilSent();
    expect(await listStored()).toEqual([]);
  });

  it("drops a change to a document that another device deleted", async () => {
    const id = await attemptUpload();
    await filer.http.delete(`/documents/${id}`);
    app.documents.changeDetails(id, { name: "late" });
    await waitUntilSent();
    expect(listCached()).toEqual([]);
  });
});

describe("list", () => {
  it("follows what another device added and deleted", async () => {
    await filer.http.delete(`/documents/${await attemptUpload()}`);
    const { id } = await uploadFile(filer, returnId, INVOICE);
    await app.documents.refreshList(returnId);
    expect(listCached()).toMatchObject([{ id }]);
  });

  it("keeps an upload that finished after the list was requested", async () => {
    jest.spyOn(app.client, "get").mockImplementationOnce(async () => {
      await attemptUpload();
      return [];
    });
    await app.documents.refreshList(returnId);
    expect(listCached()).toMatchObject([{ uploadState: "stored" }]);
  });

  it("does not restore a document that was deleted after the list was requested", async () => {
    const id = await attemptUpload();
    const staleList = await listStored();
    jest.spyOn(app.client, "get").mockImplementationOnce(async () => {
      app.documents.deleteDocument(id);
      await waitUntilSent();
      return staleList;
    });
    await app.documents.refreshList(returnId);
    expect(listCached()).toEqual([]);
  });

  it("shows an upload whose response was lost as stored", async () => {
    loseNextUploadResponse();
    await attemptUpload();
    await app.documents.refreshList(returnId);
    expect(listCached()).toMatchObject([{ uploadState: "stored" }]);
  });
});
