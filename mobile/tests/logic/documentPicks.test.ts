import { MAX_DOCUMENT_COUNT } from "@/lib/documents/limits";
import { insertDocument } from "@/lib/store/documentStore";
import { pickDocuments } from "@/lib/sync/addDocuments";

import { getSampleFile, uploadFile } from "../../../dev/testing/documents";
import {
  addInvoice,
  app,
  attemptUpload,
  createDraft,
  INVOICE,
  listCached,
  listFiles,
  listStored,
  pickFiles,
  restartApp,
  setOnline,
  setUpDocumentQueue,
  waitUntilSent,
} from "../support/documentQueue";
import { createPickedFile } from "../support/documents";
import { setUpServer } from "../support/server";

setUpDocumentQueue(setUpServer());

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
    const stored = await uploadFile(app.filer, app.returnId, INVOICE);
    for (let index = 1; index < MAX_DOCUMENT_COUNT; index++)
      insertDocument(app.documents.store, { ...stored, id: `${index}` });

    const result = await pickFiles(createPickedFile(INVOICE), createPickedFile(INVOICE));

    expect(result).toMatchObject({ addedDocuments: [{}], refusedFiles: [{ errorCode: "tooManyDocuments" }] });
  });

  it("adds nothing when the device cannot store the file", async () => {
    jest
      .spyOn(app.device.services.openDirectory(`account-${app.filer.session.user.id}`), "writeFile")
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
    jest.spyOn(app.device.services.picker, "pickFiles").mockReturnValueOnce(new Promise(() => undefined));
    void pickDocuments(app.documents, createDraft(), "camera", false);
    const photo = createPickedFile(getSampleFile("receipt.jpg"), { name: null });
    jest.spyOn(app.device.services.picker, "takeInterruptedPick").mockResolvedValueOnce([photo]);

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
    const index = Buffer.from(
      app.device.items.get(`storage:erstatto.documents.${app.filer.session.user.id}`)!,
      "base64",
    );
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
