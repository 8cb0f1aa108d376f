import { deleteAnswer } from "@/lib/interview/paths";
import { getReturnPath, getStepPath } from "@/lib/returns/routes";

import { getSampleFile, uploadFile } from "../../dev/testing/documents";
import { createSampleAnswers, type TestFiler } from "../../dev/testing/testServer";
import { chooseFiles, openDocumentsTab, scanStatement } from "../support/documents";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

async function createReturnWithDocuments(filer: TestFiler): Promise<string> {
  await filer.createReturn(undefined, 2025);
  const { id } = await filer.createReturn(createSampleAnswers());
  await uploadFile(filer, id, getSampleFile("invoice.pdf"), { name: "Bürostuhl" });
  await uploadFile(filer, id, getSampleFile("receipt.jpg"), {
    name: "Elektro Schmidt",
    type: "receipt",
    linkedAnswer: "taxpayer.workExpenses.laptop.amountCents",
  });
  await uploadFile(filer, id, getSampleFile("statement-2026.pdf"), {
    name: "Lohnsteuerbescheinigung 2026",
    type: "wageStatement",
    linkedAnswer: "taxpayer.employments.item1",
  });
  return id;
}

describeVariants((captureScreen) => {
  test("documents before the first upload", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    await app.signIn(filer.session.user.email);
    await openDocumentsTab(app);
    await app.expectText("documents.noReturn.title");
    await captureScreen(app, "documents-no-return");

    await filer.createReturn();
    await page.route(`${server.url}/returns/*/documents`, () => undefined);
    await page.reload();
    await app.expectText("documents.takePhoto");
    await captureScreen(app, "documents-loading");
    await page.route(`${server.url}/returns/*/documents`, (route) => route.fulfill({ status: 500 }));
    await page.reload();
    await app.expectText("errors.title");
    await captureScreen(app, "documents-error");
    await page.unrouteAll();
    await app.pressButton("common.retry");
    await app.expectText("documents.empty.title");
    await captureScreen(app, "documents-empty");

    await app.pressButton("documents.chooseFile");
    await captureScreen(app, "documents-sources");
    await app.pressButton("common.close");
    await page.evaluate(() => localStorage.setItem("isCameraDenied", "true"));
    await app.pressButton("documents.takePhoto");
    await captureScreen(app, "documents-camera-denied");
  });

  test("documents in the queue", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    const id = await createReturnWithDocuments(filer);
    await app.signIn(filer.session.user.email);
    await openDocumentsTab(app);
    await app.pressButton("documents.chooseFile");
    const emptyFile = { name: "Scan.pdf", mimeType: "application/pdf", buffer: Buffer.alloc(0) };
    await chooseFiles(app, "documents.sources.files.title", getSampleFile("password.pdf", "Kursgebühr.pdf"), emptyFile);
    await app.expectText("errors.filePasswordProtected");
    await captureScreen(app, "documents-refused");
    await app.getText("Kursgebühr").click();
    await captureScreen(app, "document-failed");
    await app.pressButton("common.done");

    await server.setSwitches({ isOffline: true });
    await chooseFiles(app, "documents.takePhoto", "large-receipt.jpg");
    await app.expectText("documents.states.offline");
    await captureScreen(app, "document-local");
    await app.pressButton("common.done");
    await captureScreen(app, "documents-offline");
    await page.getByRole("tab", { name: app.t("settings.title") }).click();
    await app.pressButton("settings.signOut");
    await captureScreen(app, "documents-sign-out");
    await page.goto(getReturnPath(id, "overview"));
    await app.getButton("documents.title").scrollIntoViewIfNeeded();
    await captureScreen(app, "documents-overview");

    const session = await page.context().newCDPSession(page);
    const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 15_000 };
    await session.send("Network.emulateNetworkConditions", conditions);
    await app.pressButton("documents.title");
    await server.setSwitches({});
    await app.getText(/, [2-8]\d\s?%/).waitFor({ timeout: 60_000 });
    await captureScreen(app, "documents-uploading");
    await app.getText(app.t("documents.storedCount", { storedCount: 4, maxCount: 200 })).waitFor({ timeout: 60_000 });
  });

  test("stored documents", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    const id = await createReturnWithDocuments(filer);
    await app.signIn(filer.session.user.email);
    await openDocumentsTab(app);
    await app.expectText("documents.stored");
    await captureScreen(app, "documents");
    await app.pressButton("documents.year.change", { year: 2026 });
    await captureScreen(app, "documents-year");
    await app.pressButton("common.close");

    await app.getText("Lohnsteuerbescheinigung 2026").click();
    await captureScreen(app, "document-statement");
    await app.pressButton("common.done");
    await app.getText("Bürostuhl").click();
    await captureScreen(app, "document");
    await app.pressButton("documents.link.add");
    await captureScreen(app, "document-link");
    await app.pressButton("common.close");
    await app.pressButton("documents.delete.open");
    await captureScreen(app, "document-delete");
    await app.pressButton("common.cancel");
    await app.pressButton("documents.viewer.open");
    await page.getByRole("img").first().waitFor();
    await captureScreen(app, "document-viewer");
    await server.setSwitches({ isOffline: true });
    await app.pressButton("documents.viewer.next");
    await captureScreen(app, "document-viewer-offline");
    await server.setSwitches({});

    await page.goto(getStepPath(id, "expenseAmount.laptop"));
    await app.getButton("documents.attach.receipt").scrollIntoViewIfNeeded();
    await captureScreen(app, "question-attachment");
    await app.pressButton("documents.attach.receipt");
    await captureScreen(app, "question-attach");
  });

  test("wage statement scan", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    await filer.createReturn(deleteAnswer(createSampleAnswers(), "taxpayer.employments"));
    await app.signIn(filer.session.user.email);
    await app.pressButton("home.continueReturn");
    await app.expectText("documents.scan.offer");
    await captureScreen(app, "scan-offer");

    await server.setSwitches({ isOffline: true });
    await scanStatement(app, "statement-2025.pdf");
    await app.expectText("documents.scan.offlineText");
    await captureScreen(app, "scan-offline");
    await server.setSwitches({ responseDelayMs: 1_500 });
    await app.expectText("documents.scan.reading.title");
    await captureScreen(app, "scan-reading");
    await server.setSwitches({});
    await app.expectText("documents.scan.failures.wrongYear.title", { statementYear: 2025 });
    await captureScreen(app, "scan-wrong-year");

    async function replaceFile(sampleName: string, expectedKey: string): Promise<void> {
      await app.pressButton("documents.scan.replace");
      await chooseFiles(app, "documents.sources.files.title", sampleName);
      await app.expectText(expectedKey);
    }

    await replaceFile("invoice.pdf", "documents.scan.failures.notAStatement.title");
    await captureScreen(app, "scan-not-a-statement");
    await replaceFile("password.pdf", "documents.scan.uploadFailed");
    await captureScreen(app, "scan-upload-failed");
    await page.route("**/recognition", (route) => route.fulfill({ json: { state: "ocrUnavailable" } }), { times: 1 });
    await replaceFile("receipt.jpg", "documents.scan.failures.ocrUnavailable.title");
    await captureScreen(app, "scan-ocr-unavailable");

    await replaceFile("unusual-statement-2026.pdf", "documents.check.title");
    await captureScreen(app, "scan-check");
    await app.scrollTo(app.t("documents.check.implausible"));
    await captureScreen(app, "scan-check-end");
    await app.pressButton("documents.check.confirm");
    await app.expectQuestion("healthContributions");
    await captureScreen(app, "scan-open-question");
  });
});
