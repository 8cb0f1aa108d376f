import type { DataExport } from "@/lib/api/types";

import { getSampleFile, uploadFile } from "../../dev/testing/documents";
import { postMessage } from "../../dev/testing/messages";
import { payFee } from "../../dev/testing/staff";
import { createSampleAnswers, TEST_PASSWORD } from "../../dev/testing/testServer";
import type { AppDriver } from "../support/AppDriver";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

async function openSettings(app: AppDriver): Promise<void> {
  await app.page.getByRole("tab", { name: app.t("settings.title") }).click();
  await app.getButton("dataExport.open").evaluate((row) => row.scrollIntoView({ block: "center" }));
}

/** A real export of a test account is ready before its screen has been drawn. */
async function showExport(app: AppDriver, json: DataExport): Promise<void> {
  await app.page.route("**/me/export", (route) => route.fulfill({ json }));
  await app.page.goto("/export");
}

describeVariants((captureScreen) => {
  test("data export", async ({ app, server }) => {
    await app.signIn((await server.createFiler()).session.user.email);
    await openSettings(app);
    await captureScreen(app, "data-settings");
    await server.setSwitches({ isOffline: true });
    await app.pressButton("dataExport.open");
    await app.expectText("errors.unreachable");
    await captureScreen(app, "export-offline");
    await server.setSwitches({});
    await app.page.reload();
    await app.expectText("dataExport.offerTitle");
    await captureScreen(app, "export-none");
    for (const state of ["preparing", "failed"] as const) {
      await showExport(app, { state, sizeBytes: null, expiresAt: null });
      await app.expectText(`dataExport.${state}Title`);
      await captureScreen(app, `export-${state}`);
    }
    await showExport(app, { state: "ready", sizeBytes: 1_240_000_000, expiresAt: "2027-01-11T12:00:00Z" });
    await app.expectText("dataExport.readyTitle");
    await captureScreen(app, "export-ready");
    await app.page.route("**/me/export/archive", () => undefined);
    await app.pressButton("dataExport.share");
    await captureScreen(app, "export-downloading");
    await app.pressButton("common.cancel");
    await app.page.route("**/me/export/archive", (route) => route.abort());
    await app.pressButton("dataExport.share");
    await app.expectText("dataExport.problems.interrupted");
    await captureScreen(app, "export-interrupted");
  });

  test("deletion that fails", async ({ app, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(createSampleAnswers());
    await app.signIn(filer.session.user.email);
    await app.page.goto(`/returns/${id}/overview`);
    await app.pressButton("returnDeletion.open");
    await server.setSwitches({ forcedStatusCode: 500 });
    await app.page.getByRole("button", { name: app.t("returnDeletion.confirm"), exact: true }).click();
    await app.expectText("errors.serverError");
    await captureScreen(app, "return-delete-error");

    await app.page.goto("/delete-account");
    await app.expectText("errors.serverError");
    await captureScreen(app, "delete-account-error");
    await server.setSwitches({});
    await app.pressButton("common.retry");
    await app.pressButton("common.continue");
    await app.getInput("welcome.password").fill(TEST_PASSWORD);
    await server.setSwitches({ forcedStatusCode: 500 });
    await app.pressButton("deletion.confirm.submit");
    await app.expectText("errors.serverError");
    await captureScreen(app, "delete-account-confirm-error");
    await server.setSwitches({ isOffline: true });
    await app.pressButton("deletion.confirm.submit");
    await app.expectText("connection.required");
    await captureScreen(app, "delete-account-confirm-offline");
  });

  test("deletion", async ({ app, server }) => {
    const filer = await server.createFiler();
    const filedReturn = await filer.createPlannedReturn(600_00);
    await filer.submitReturn(filedReturn);
    const { id } = await filer.createReturn(createSampleAnswers(0), 2025);
    await filer.http.put(`/returns/${id}/plan`, { planId: "standard" });
    await payFee(filer, id);
    await uploadFile(filer, id, getSampleFile("invoice.pdf"));
    await postMessage(filer, filer.session.user.id, "Hello");
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");

    await app.page.goto(`/returns/${id}/overview`);
    await app.getButton("returnDeletion.open").scrollIntoViewIfNeeded();
    await captureScreen(app, "return-delete-button");
    await app.pressButton("returnDeletion.open");
    await captureScreen(app, "return-delete");

    await app.page.goto("/delete-account");
    await app.expectText("deletion.title");
    await captureScreen(app, "delete-account");
    await app.getButton("dataExport.open").scrollIntoViewIfNeeded();
    await captureScreen(app, "delete-account-kept");
    await app.pressButton("common.continue");
    await app.getInput("welcome.password").fill("wrong password");
    await app.pressButton("deletion.confirm.submit");
    await app.expectText("errors.wrongPassword");
    await captureScreen(app, "delete-account-confirm");
    await app.getInput("welcome.password").fill(TEST_PASSWORD);
    await app.pressButton("deletion.confirm.submit");
    await app.expectText("deletion.confirm.done");
    await captureScreen(app, "delete-account-done");

    await app.signIn(filer.session.user.email);
    await app.expectText("deletion.cancel");
    await captureScreen(app, "delete-pending-home");
    await openSettings(app);
    await captureScreen(app, "delete-pending-settings");
    await app.pressButton("deletion.openPending");
    await app.expectText("deletion.erased.title");
    await server.setSwitches({ forcedStatusCode: 500 });
    await app.pressButton("deletion.cancel");
    await app.expectText("errors.serverError");
    await captureScreen(app, "delete-cancel-error");
  });
});
