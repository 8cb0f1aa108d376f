import { getSampleFile, uploadFile } from "../../dev/testing/documents";
import { FAMILY, STUDENT } from "../../dev/testing/households";
import { fileReturn, saveNotice } from "../../dev/testing/notices";
import { createPremiumReturn, fileThroughAdvisor, TestAdvisor } from "../../dev/testing/staff";
import type { TestFiler } from "../../dev/testing/testServer";
import { enterNotice } from "../support/advisors";
import type { AppDriver } from "../support/AppDriver";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

const SHARES = { childCostPercent: 50, householdServicePercent: 50, donationPercent: 50 };

async function openPath(app: AppDriver, filer: TestFiler, path: string, key: string): Promise<void> {
  await app.signIn(filer.session.user.email);
  await app.page.goto(path);
  await app.expectText(key);
}

async function scrollToExactText(app: AppDriver, key: string): Promise<void> {
  await app.scrollTo(new RegExp(`^${app.t(key)}$`));
}

describeVariants((captureScreen) => {
  test("a worse notice and the objection", async ({ app, server }) => {
    const filer = await server.createFiler();
    const { id } = await fileReturn(filer);
    await uploadFile(filer, id, getSampleFile("invoice.pdf", "Laptop.pdf"));
    await openPath(app, filer, `/returns/${id}/notice`, "notice.title");
    await captureScreen(app, "notice-empty");
    await app.page.goto(`/returns/${id}/status`);
    await enterNotice(app, "100", "11.01.2028");
    await app.expectText("errors.noticeDateInFuture");
    await scrollToExactText(app, "notice.hintTitle");
    await captureScreen(app, "notice-future");
    await app.getInput("notice.date").fill("10.01.2027");
    await app.pressButton("notice.save");
    await app.expectText("notice.advice.worse.title");
    await captureScreen(app, "notice-check");
    await app.pressButton("notice.steps.enterFigures");
    await app.pressButton("notice.figures.same");
    await app.getInput("notice.lines.workExpenses.label").fill("2165");
    await app.getInput("notice.lines.provisionExpenses.label").fill("9952");
    await scrollToExactText(app, "notice.groups.income.title");
    await captureScreen(app, "notice-figures");
    await app.pressButton("notice.figures.help", { label: app.t("notice.lines.workExpenses.label") });
    await captureScreen(app, "notice-figure-help");
    await app.page.keyboard.press("Escape");
    await app.pressButton("notice.figures.save");
    await app.expectText("notice.check.differences");
    await captureScreen(app, "notice-differences");
    await scrollToExactText(app, "notice.check.total");
    await captureScreen(app, "notice-deadline");
    await app.pressButton("notice.steps.object");
    await app.expectText("letters.objection.title");
    await captureScreen(app, "letter-objection");
    await app.page.getByRole("checkbox", { name: "Laptop" }).click();
    await scrollToExactText(app, "letters.enclosures");
    await captureScreen(app, "letter-addresses");
    await app.pressButton("letters.preview");
    await app.expectText("letters.send.notice");
    await captureScreen(app, "letter-preview");
    await scrollToExactText(app, "letters.send.title");
    await captureScreen(app, "letter-sending");
    await app.page.goto(`/returns/${id}/status`);
    await app.expectText("notice.openCheck");
    await captureScreen(app, "notice-status");
  });

  test("the other letters", async ({ app, server }) => {
    const filer = await server.createFiler();
    const { id } = await fileReturn(filer);
    await openPath(app, filer, `/returns/${id}/status`, "letters.section");
    await scrollToExactText(app, "letters.section");
    await captureScreen(app, "letter-rows");
    await app.pressButton("letters.correction.row");
    await app.selectOption("radio", "letters.correction.raises.label");
    await captureScreen(app, "letter-correction");
    await app.pressButton("common.back");
    await app.pressButton("letters.receipts.row");
    await app.pressButton("letters.preview");
    await captureScreen(app, "letter-receipts");
  });

  test("a payment after the deadline, with figures that do not add up", async ({ app, server }) => {
    const filer = await server.createFiler();
    const taxReturn = await fileReturn(filer, FAMILY);
    const figures = { spouseGrossWage: 83_000_00, totalIncome: 106_218_00 };
    await saveNotice(filer, taxReturn, { assessedRefundCents: -250_00, figures });
    await app.page.clock.setFixedTime("2027-02-20T12:00:00Z");
    await openPath(app, filer, `/returns/${taxReturn.id}/notice-check`, "notice.check.inconsistentTitle");
    await captureScreen(app, "notice-inconsistent");
    await scrollToExactText(app, "notice.check.total");
    await captureScreen(app, "notice-passed");
    await app.pressButton("notice.steps.object");
    await scrollToExactText(app, "letters.objection.riskTitle");
    await captureScreen(app, "letter-suspension");
  });

  test("a loss year", async ({ app, server }) => {
    const filer = await server.createFiler();
    const taxReturn = await fileReturn(filer, STUDENT);
    await saveNotice(filer, taxReturn, { assessedRefundCents: 140_00, figures: {} });
    await openPath(app, filer, `/returns/${taxReturn.id}/notice-check`, "notice.lossUnchecked");
    await captureScreen(app, "notice-loss");
    await app.pressButton("notice.steps.enterFigures");
    await app.getInput("notice.lines.totalIncome.label").last().fill("748");
    await captureScreen(app, "notice-loss-figures");
    await app.pressButton("notice.figures.save");
    await app.expectText("notice.check.differences");
    await captureScreen(app, "notice-loss-reduced");
  });

  test("two notices, the first one better", async ({ app, server }) => {
    const filer = await server.createFiler();
    const household = { ...FAMILY.household, assessmentType: "individual" as const };
    const { id } = await fileReturn(filer, { ...FAMILY, household, taxpayerShares: SHARES });
    await openPath(app, filer, `/returns/${id}/status`, "status.enterNotice");
    await app.pressButton("status.enterNotice");
    await captureScreen(app, "notice-individual");
    await app.page.getByRole("radio", { name: "Max" }).click();
    await app.selectOption("radio", "notice.kinds.refund");
    await app.getInput("notice.amount").fill("6000");
    await app.pressButton("notice.save");
    await app.expectText("notice.advice.better.title");
    await captureScreen(app, "notice-better");
    await app.pressButton("notice.steps.finish");
    await app.getButton("notice.enterOther", { name: "Erika" }).scrollIntoViewIfNeeded();
    await captureScreen(app, "notice-one-of-two");
  });

  test("a notice on an advisor plan", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const taxReturn = await createPremiumReturn(filer, 600_00);
    await fileThroughAdvisor(filer, advisor, taxReturn);
    await saveNotice(filer, taxReturn, { assessedRefundCents: 250_00 });
    await openPath(app, filer, `/returns/${taxReturn.id}/notice-check`, "notice.check.differences");
    await captureScreen(app, "notice-advised");
    await app.pressButton("notice.steps.askAdvisor");
    await app.expectText("messages.noteActions.notice");
    await captureScreen(app, "notice-thread");
    await app.page.evaluate(() =>
      Object.keys(localStorage).forEach((key) => key === "apiUrl" || localStorage.removeItem(key)),
    );
    await app.signInStaff("advisor");
    await app.page.goto(`/cases/${taxReturn.id}`);
    await app.expectText("case.stages.objection.title");
    await app.expectText("notice.case.task");
    await captureScreen(app, "notice-case");
  });
});
