import { readFile } from "node:fs/promises";

import { fileReturn, OBJECTION_DUE_DATE } from "../../dev/testing/notices";
import { enterNotice } from "../support/advisors";
import { expect, test } from "../support/fixtures";

test("a filer finds the line that differs and gets the objection as a PDF", async ({ app, page, server }) => {
  const filer = await server.createFiler();
  await fileReturn(filer);
  await page.clock.setFixedTime("2027-01-10T12:00:00Z");
  await app.signIn(filer.session.user.email);
  await app.pressButton("home.showStatus");
  await enterNotice(app, "288", "10.1.2027");
  await app.expectText("notice.deadline.open", { dueDate: OBJECTION_DUE_DATE });

  await app.pressButton("notice.steps.enterFigures");
  await app.getInput("notice.lines.workExpenses.label").fill("2.165");
  await app.getInput("notice.lines.taxableIncome.label").fill("39.347");
  await app.pressButton("notice.figures.save");
  await app.expectText("notice.check.amounts", { noticeCents: 2_165_00, expectedCents: 3_165_00 });

  await app.pressButton("notice.steps.object");
  await app.getInput("letters.objection.textLabel").fill("Der Laptop wird nur beruflich genutzt.");
  await app.pressButton("letters.preview");
  await expect(app.getText("1. Work expenses: €2,165.00 instead of €3,165.00")).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent("download"), app.pressButton("letters.share")]);
  expect(download.suggestedFilename()).toBe("Einspruch-2026.pdf");
  expect((await readFile(await download.path())).subarray(0, 5).toString()).toBe("%PDF-");
});
