import {
  createPremiumReturn,
  getStaffLogin,
  payFee,
  selectPremiumPlan,
  signInStaff,
  TestAdvisor,
} from "../../dev/testing/staff";
import { createBlockedCorrection, createRefusedRefund } from "../../dev/testing/supportCases";
import { expect, test } from "../support/fixtures";
import { getTab } from "../support/messages";
import { describeVariants } from "../support/screenshots";

const REASSIGN_REASONS = { en: "Available again", de: "Wieder verfügbar" };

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
    await getTab(app, "tabs.openCases").click();
    await app.expectText("openCases.problems.refundRefused");
    await captureScreen(app, "open-cases-refund");
    await page.getByRole("button", { name: filer.session.user.email }).click();
    await app.getInput("transfer.reference").fill("Erstatto 4711");
    await captureScreen(app, "support-transfer");
    await app.pressButton("transfer.confirm");
    await expect(app.getInput("transfer.reference")).toBeHidden();

    await page.goto(`/support-cases/${id}`);
    await app.expectText("supportCase.submissions");
    await captureScreen(app, "support-case-partly-rejected");
    await app.pressButton("supportCase.correction.header");
    await captureScreen(app, "support-correction");
  });

  test("the agent's view of a return", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const waitingReturn = await createPremiumReturn(filer, 600_00, "Mustermann", 2025);
    await advisor.declineReturn(waitingReturn, "Keine Kapazität");
    await selectPremiumPlan(filer, waitingReturn);
    const unknownReturn = await filer.createPlannedReturn(400_00);
    await payFee(filer, unknownReturn.id);
    await server.setSwitches({ filingOutcome: "timeout" });
    await filer.submitReturn(unknownReturn);
    await app.signInStaff("agent");
    await getTab(app, "tabs.openCases").click();
    await app.expectText("openCases.problems.unknownOutcome");
    await captureScreen(app, "open-cases");

    const rows = app.page.getByRole("button", { name: filer.session.user.email });
    await rows.first().click();
    await app.expectText("supportCase.submissions");
    await captureScreen(app, "support-case");
    await app.pressButton("supportCase.refund.header");
    await captureScreen(app, "support-refund");
    await app.getInput("supportCase.refund.amount").fill("10");
    await app.getInput("supportCase.reason").fill("Lange Wartezeit");
    await app.pressButton("supportCase.refund.confirm");
    await app.pressButton("supportCase.outcome.header");
    await app.selectOption("radio", "supportCase.outcome.rejected.label");
    await captureScreen(app, "support-outcome");
    await app.getInput("supportCase.outcome.fields.errorCode").fill("610001002");
    await app.getInput("supportCase.outcome.fields.errorText").fill("Die Steuernummer ist ungültig.");
    await app.getInput("supportCase.reason").fill("Auskunft der Hotline");
    await app.pressButton("supportCase.outcome.rejected.confirm");
    await app.expectText("supportCase.rejectionCode", { rejectionCode: "610001002" });
    await app.scrollTo(app.t("supportCase.nextActions.fixRejection.text"), "end");
    await captureScreen(app, "support-case-rejected");

    await app.pressButton("common.back");
    await rows.last().click();
    await app.expectText("supportCase.problems.noAdvisor.text");
    await captureScreen(app, "support-case-unassigned");
    await app.pressButton("supportCase.reassign.header");
    await app.page.getByRole("radio", { name: getStaffLogin("advisor").name }).click();
    await app.getInput("supportCase.reason").fill(REASSIGN_REASONS[app.language]);
    await captureScreen(app, "support-reassign");
    await app.pressButton("supportCase.reassign.confirm");
    await app.expectText("supportCase.nextActions.awaitApproval.text");
    await captureScreen(app, "support-case-advised");
  });

  // The test server's clock cannot be advanced by an hour, and its open cases are shared between tests.
  test("a delayed filing, and no open case", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createPlannedReturn(600_00);
    await payFee(filer, id);
    const submissions = [{ id, form: "incomeTax", state: "queued" }];
    await page.route(`${server.url}/support/open-cases`, (route) => route.fulfill({ json: [] }));
    await page.route(`${server.url}/support/returns/${id}`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), problem: "filingDelayed", submissions } });
    });
    await app.signInStaff("agent");
    await getTab(app, "tabs.openCases").click();
    await app.expectText("openCases.emptyTitle");
    await captureScreen(app, "open-cases-empty");
    await page.goto(`/support-cases/${id}`);
    await app.expectText("supportCase.problems.filingDelayed.text");
    await captureScreen(app, "support-case-delayed");
  });
});
