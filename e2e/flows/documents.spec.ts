import { deleteAnswer } from "@/lib/interview/paths";

import { getSampleFile, listStoredDocuments, uploadFile } from "../../dev/testing/documents";
import { createSampleAnswers } from "../../dev/testing/testServer";
import { chooseFiles, openDocumentsTab, scanStatement } from "../support/documents";
import { expect, test } from "../support/fixtures";

test("a wage statement PDF leads to the estimate without a typed amount", async ({ app, server }) => {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn(deleteAnswer(createSampleAnswers(), "taxpayer.employments"));
  await app.signIn(filer.session.user.email);
  await app.pressButton("home.continueReturn");

  await scanStatement(app, "statement-2026.pdf");
  await app.pressButton("documents.check.confirm");

  await app.expectText("pages.employments.listTitle", { year: 2026 });
  await expect(app.getButton("estimate.chipLabels.refund", { amountCents: 599_00 })).toBeVisible();
  await expect.poll(() => filer.getReturn(id)).toMatchObject({ status: "ready", estimate: { resultCents: 599_00 } });
});

test("a receipt captured offline survives a restart and is stored after reconnecting", async ({
  app,
  server,
  page,
}) => {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn();
  await app.signIn(filer.session.user.email);
  await openDocumentsTab(app);
  await app.expectText("documents.empty.title");
  await server.setSwitches({ isOffline: true });

  await chooseFiles(app, "documents.takePhoto", "receipt.jpg");
  await app.pressButton("common.done");
  await app.expectText("documents.offlineNote");
  await page.reload();
  await app.expectText("documents.states.local");
  await server.setSwitches({});

  await expect.poll(() => listStoredDocuments(filer, id), { timeout: 60_000 }).toMatchObject([{ type: "receipt" }]);
  await app.expectText("documents.storedCount", { storedCount: 1, maxCount: 200 });
});

test("a large photo is stored with a long side of 3000 pixels", async ({ app, server, page }) => {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn();
  await app.signIn(filer.session.user.email);
  await openDocumentsTab(app);

  await chooseFiles(app, "documents.takePhoto", "large-receipt.jpg");

  await app.expectText("documents.states.stored");
  const [document] = await listStoredDocuments(filer, id);
  const { data } = await filer.http.get(`/documents/${document.id}`, { responseType: "arraybuffer" });
  const measureHeight = async (bytes: Uint8Array<ArrayBuffer>) => (await createImageBitmap(new Blob([bytes]))).height;
  expect(await page.evaluate(measureHeight, new Uint8Array(data))).toBe(3000);
});

test("a deleted document leaves the list and the server", async ({ app, server }) => {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn();
  await uploadFile(filer, id, getSampleFile("invoice.pdf"), { name: "Desk chair" });
  await app.signIn(filer.session.user.email);
  await openDocumentsTab(app);

  await app.getText("Desk chair").click();
  await app.pressButton("documents.delete.open");
  await app.pressButton("documents.delete.confirm");

  await app.expectText("documents.empty.title");
  await expect.poll(() => listStoredDocuments(filer, id)).toEqual([]);
});
