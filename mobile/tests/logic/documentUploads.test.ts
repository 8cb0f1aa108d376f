import { ApiError } from "@/lib/api/errors";

import { getSampleFile } from "../../../dev/testing/documents";
import {
  addInvoice,
  app,
  attemptUpload,
  INVOICE,
  listCached,
  listStored,
  loseNextUploadResponse,
  pickFiles,
  restartApp,
  setOnline,
  setUpDocumentQueue,
  waitUntilSent,
} from "../support/documentQueue";
import { createPickedFile } from "../support/documents";
import { setUpServer } from "../support/server";
import { waitUntil } from "../support/waitUntil";

const server = setUpServer();
setUpDocumentQueue(server);

it("sends the picked bytes", async () => {
  const id = await addInvoice();
  await waitUntilSent();
  expect((await app.filer.http.get(`/documents/${id}`, { responseType: "arraybuffer" })).data).toEqual(INVOICE.buffer);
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

it("marks each invalid file with its cause and sends the rest", async () => {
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
  await app.device.services
    .openDirectory(`account-${app.filer.session.user.id}`)
    .writeFile(`${id}.content`, new Uint8Array(40));

  setOnline(true);
  await waitUntilSent();

  expect(listCached()).toMatchObject([{ uploadState: "failed", errorCode: "fileUnreadable" }]);
});
