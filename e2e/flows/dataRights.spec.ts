import { readFile } from "node:fs/promises";

import { getSampleFile, uploadFile } from "../../dev/testing/documents";
import { createSampleAnswers } from "../../dev/testing/testServer";
import { expect, test } from "../support/fixtures";

test("a filer exports the data as a ZIP file", async ({ app, server }) => {
  const filer = await server.createFiler();
  await uploadFile(filer, (await filer.createReturn()).id, getSampleFile("invoice.pdf"));
  await app.signIn(filer.session.user.email);
  await app.page.getByRole("tab", { name: app.t("settings.title") }).click();
  await app.pressButton("dataExport.open");
  await app.pressButton("dataExport.create");

  const [download] = await Promise.all([app.page.waitForEvent("download"), app.pressButton("dataExport.share")]);

  expect((await readFile(await download.path())).includes("2026/documents/invoice.pdf")).toBe(true);
});

test("a deleted return leaves the other device too", async ({ app, secondApp, server }) => {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn(createSampleAnswers());
  for (const device of [app, secondApp]) {
    await device.signIn(filer.session.user.email);
    await device.expectText("home.returns");
  }
  await secondApp.page.goto(`/returns/${id}/interview`);
  await app.page.goto(`/returns/${id}/overview`);

  await app.pressButton("returnDeletion.open");
  await app.pressButton("returnDeletion.confirm");

  await app.expectText("home.emptyTitle");
  await secondApp.expectText("links.returnGoneTitle");
});
