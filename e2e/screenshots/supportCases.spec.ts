import { signInStaff } from "../../dev/testing/staff";
import { createBlockedCorrection, createRefusedRefund } from "../../dev/testing/supportCases";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

describeVariants((captureScreen) => {
  test("a changed accepted form", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await createBlockedCorrection(server, filer);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${id}/submit`);
    await app.expectText("filings.changed.title");
    await captureScreen(app, "filing-changed");
  });

  test("a refused refund and a correction", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    await createRefusedRefund(server, filer, await signInStaff(server, "agent"));
    const { id } = await createBlockedCorrection(server, await server.createFiler());
    await app.signInStaff("agent");
    await page.getByRole("tab", { name: app.t("tabs.openCases") }).click();
    await app.expectText("openCases.problems.refundRefused");
    await captureScreen(app, "open-cases-refund");
    await page.getByRole("button", { name: filer.session.user.email }).click();
    await app.getInput("transfer.reference").fill("Erstatto 4711");
    await captureScreen(app, "support-transfer");
    await app.pressButton("transfer.confirm");
    await app.expectText("openCases.text");

    await page.goto(`/support-cases/${id}`);
    await app.expectText("supportCase.submissions");
    await captureScreen(app, "support-case-partly-rejected");
    await app.pressButton("supportCase.correction.header");
    await captureScreen(app, "support-correction");
  });
});
