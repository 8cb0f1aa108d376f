import { uploadFile } from "../../../dev/testing/documents";
import {
  addInvoice,
  app,
  attemptUpload,
  INVOICE,
  listCached,
  listStored,
  loseNextUploadResponse,
  restartApp,
  setOnline,
  setUpDocumentQueue,
  waitUntilSent,
} from "../support/documentQueue";
import { setUpServer } from "../support/server";
import { waitUntil } from "../support/waitUntil";

const server = setUpServer();
setUpDocumentQueue(server);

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

  it("deletes a local document whose upload response was lost", async () => {
    loseNextUploadResponse();
    app.documents.deleteDocument(await attemptUpload());
    await waitUntilSent();
    expect(await listStored()).toEqual([]);
  });

  it("drops a change to a document that another device deleted", async () => {
    const id = await attemptUpload();
    await app.filer.http.delete(`/documents/${id}`);
    app.documents.changeDetails(id, { name: "late" });
    await waitUntilSent();
    expect(listCached()).toEqual([]);
  });

  it("keeps a change when a proxy answers every request with 404", async () => {
    const id = await attemptUpload();
    await server.setSwitches({ forcedStatusCode: 404 });
    const get = jest.spyOn(app.client, "get");

    app.documents.changeDetails(id, { name: "renamed" });
    await waitUntil(() => get.mock.calls.length > 0);
    await Promise.allSettled([get.mock.results[0].value]);

    expect(listCached()).toMatchObject([{ pendingChanges: { name: "renamed" } }]);
  });
});

describe("list", () => {
  it("follows what another device added and deleted", async () => {
    await app.filer.http.delete(`/documents/${await attemptUpload()}`);
    const { id } = await uploadFile(app.filer, app.returnId, INVOICE);
    await app.documents.refreshList(app.returnId);
    expect(listCached()).toMatchObject([{ id }]);
  });

  it("keeps an upload that finished after the list was requested", async () => {
    jest.spyOn(app.client, "get").mockImplementationOnce(async () => {
      await attemptUpload();
      return [];
    });
    await app.documents.refreshList(app.returnId);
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
    await app.documents.refreshList(app.returnId);
    expect(listCached()).toEqual([]);
  });

  it("shows an upload whose response was lost as stored", async () => {
    loseNextUploadResponse();
    await attemptUpload();
    await app.documents.refreshList(app.returnId);
    expect(listCached()).toMatchObject([{ uploadState: "stored" }]);
  });
});
