import { setAnswer } from "@/lib/interview/paths";

import { selectPremiumPlan } from "../../dev/testing/staff";
import { createSampleAnswers } from "../../dev/testing/testServer";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

const createCompulsoryAnswers = (refundCents: number) =>
  setAnswer(createSampleAnswers(refundCents), "household.filingDutyTriggers", ["capitalLetterS"]);

describeVariants((captureScreen) => {
  test.beforeEach(({ page }) => page.clock.setSystemTime("2027-01-10T12:00:00Z"));

  test("deadlines without a return", async ({ app, page, server }) => {
    await app.signIn((await server.createFiler()).session.user.email);
    await page.evaluate(() =>
      ["isCalendarDenied", "areRemindersDenied"].forEach((key) => localStorage.setItem(key, "1")),
    );
    await page.getByRole("tab", { name: app.t("deadlines.tab") }).click();
    await app.expectText("calendar.add");
    await captureScreen(app, "deadlines-unknown");
    await app.pressButton("calendar.add");
    await app.scrollTo(app.t("calendar.add"));
    await captureScreen(app, "deadlines-calendar-denied");
    await page.getByRole("switch").click();
    await app.scrollTo(app.t("deadlines.footnote"));
    await captureScreen(app, "deadlines-reminders-denied");
  });

  test("deadlines of four years", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    await filer.createReturn(createSampleAnswers(), 2023);
    await filer.createReturn(createCompulsoryAnswers(-2_400_00), 2024);
    await selectPremiumPlan(filer, await filer.createReturn(createCompulsoryAnswers(-900_00), 2025));
    await filer.submitReturn(await filer.createPlannedReturn(600_00));
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await captureScreen(app, "deadlines-home");
    await app.pressButton("deadlines.overdueTitle", { year: 2024 });
    await captureScreen(app, "deadlines-overdue");
    await app.scrollTo(app.t("lateCosts.title"));
    await captureScreen(app, "deadlines-costs");
    for (const [year, name] of Object.entries({ 2023: "voluntary", 2025: "advised", 2026: "filed" })) {
      await page.getByRole("radio", { name: year }).click();
      if (name === "advised") await app.pressButton("calendar.add");
      await page.getByRole("radiogroup").evaluate((element) => element.scrollIntoView());
      await captureScreen(app, `deadlines-${name}`);
    }
  });

  test("links", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const query = `account=${filer.session.user.id}&path=/deadlines`;
    await page.goto(`${server.url}/open?${query}&language=${app.language}`);
    await captureScreen(app, "link-page");
    await page.goto(`/open?${query}`);
    await app.expectText("links.signInFirst");
    await captureScreen(app, "link-sign-in");
    await app.signIn((await server.createFiler()).session.user.email);
    await page.goto(`/open?${query}`);
    await app.expectText("links.otherAccountTitle");
    await captureScreen(app, "link-other-account");
    await page.goto(`/returns/${filer.session.user.id}/notice`);
    await app.expectText("links.returnGoneTitle");
    await captureScreen(app, "link-return-gone");
    await page.goto("/open");
    await app.expectText("links.unknownTitle");
    await captureScreen(app, "link-unknown");
  });
});
