import { deleteAnswer, setAnswer } from "@/lib/interview/paths";

import { createSampleAnswers } from "../../dev/testing/testServer";
import { test } from "../support/fixtures";
import { answerWageAndTax } from "../support/interview";
import { describeVariants } from "../support/screenshots";

describeVariants((captureScreen) => {
  test("first use", async ({ app }) => {
    await app.signUp();
    await app.selectOption("checkbox", "situations.employment");
    await captureScreen(app, "eligibility");
    await app.selectOption("checkbox", "situations.corporation");
    await captureScreen(app, "eligibility-blocked");
    await app.pressButton("common.back");
    await captureScreen(app, "home-empty");
    await app.pressButton("home.startReturn");
    await app.selectOption("checkbox", "situations.employment");
    await app.pressButton("eligibility.start", { year: 2026 });
    await app.answerChoice("maritalStatus", "single");
    await app.expectQuestion("federalState");
    await captureScreen(app, "interview-state");
    await app.answerChoice("federalState", "HH");
    await app.answerChoice("religion", "none");
    await app.getButton("interview.none").scrollIntoViewIfNeeded();
    await captureScreen(app, "interview-none");
    await app.answerMultiChoice("circumstances");
    await app.answerInputs("employerName", { employerName: "Nordlicht GmbH" });
    await app.answerInputs("grossWage", { printedGrossWageCents: "52.0oo" });
    await captureScreen(app, "interview-error");
    await app.pressButton("estimateGaps.printedGrossWageCents.long");
    await captureScreen(app, "estimate-missing");
    await app.pressButton("common.back");
    await app.pressButton("common.back");
    await answerWageAndTax(app, "6000");
    await app.pressButton("interview.why");
    await captureScreen(app, "interview-help");
    await app.pressButton("common.understood");
    await app.pressButton("interview.removeItem", { name: "Nordlicht GmbH" });
    await captureScreen(app, "interview-remove");
    await app.pressButton("common.cancel");
    await app.pressButton("interview.overview");
    await captureScreen(app, "overview-started");
    await app.pressButton("overview.estimate");
    await captureScreen(app, "estimate-payment");
    await app.pressButton("common.back");
    await app.pressButton("review.open");
    await captureScreen(app, "review-missing");
  });

  test("blocked return", async ({ app, server }) => {
    const filer = await server.createFiler();
    await filer.createReturn(
      setAnswer(createSampleAnswers(), "taxpayer.employments.item1.furtherLines", ["pensionPayments"]),
    );
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await captureScreen(app, "home-blocked");
    await app.pressButton("home.continueReturn");
    await captureScreen(app, "interview-blocked");
  });

  test("seeded filer", async ({ app, page }) => {
    await app.signIn("filer@example.org", "erstatto-filer");
    await app.expectText("home.returns");
    await captureScreen(app, "home");
    await app.pressButton("statuses.draft");
    await captureScreen(app, "overview");
    await app.pressButton("overview.estimate");
    await app.pressButton("estimate.lines.workExpenses.label");
    await captureScreen(app, "estimate");
    await page.goto(page.url().replace("estimate", "interview?step=grossWage.item1"));
    await app.expectQuestion("grossWage");
    await captureScreen(app, "interview");
    await page.goto("/");
    await app.pressButton("statuses.submitted");
    await captureScreen(app, "status");
    await page.goto("/eligibility");
    await page.getByRole("radio", { name: "2026" }).click();
    await captureScreen(app, "eligibility-existing");
    await page.goto("/settings");
    await captureScreen(app, "settings");
  });

  test("payment and filing", async ({ app, server }) => {
    const filer = await server.createFiler();
    await filer.createReturn(createSampleAnswers(400_00));
    await app.signIn(filer.session.user.email);
    await app.pressButton("home.continueReturn");
    await captureScreen(app, "review");
    await app.pressButton("review.confirm");
    await captureScreen(app, "plan");
    await app.pressButton("plans.continueWith", { name: "Standard" });
    await app.pressButton("payment.order");
    await captureScreen(app, "payment-errors");
    await app.fillCard();
    await captureScreen(app, "payment-card");
    await server.setSwitches({ paymentOutcome: "failed" });
    await app.pressButton("payment.order");
    await app.expectText("payment.failedTitle");
    await captureScreen(app, "payment-failed");
    await app.selectOption("radio", "payment.methods.sepa");
    await app.selectOption("checkbox", "payment.mandate");
    await captureScreen(app, "payment-debit");
    await server.setSwitches({ paymentOutcome: "pending" });
    await app.pressButton("payment.order");
    await captureScreen(app, "payment-pending");
    await server.setSwitches({ filingOutcome: "rejected" });
    await app.expectText("payment.paidTitle");
    await captureScreen(app, "payment-paid");
    await app.getInput("pages.taxId.fields.taxId").fill("8609574271");
    await app.scrollTo(app.t("validation.taxIdLength"), "center");
    await captureScreen(app, "submit-invalid");
    await app.getInput("pages.taxId.fields.taxId").fill("86095742719");
    await app.selectOption("checkbox", "submit.consent");
    await captureScreen(app, "submit");
    await app.pressButton("submit.send");
    await app.expectText("status.rejectionTitle");
    await captureScreen(app, "status-rejected");
    await app.pressButton("status.edit");
    await app.pressButton("review.confirm");
    await server.setSwitches({ filingOutcome: "timeout" });
    await app.submitReturn();
    await app.expectText("status.unknownText");
    await captureScreen(app, "status-unknown");
    await server.setSwitches({});
    await app.expectText("status.receipt");
    await captureScreen(app, "status-submitted");
  });

  test("needless filing", async ({ app, server }) => {
    const filer = await server.createFiler();
    await filer.createReturn(deleteAnswer(createSampleAnswers(0), "taxpayer.lastName"));
    await app.signIn(filer.session.user.email);
    await app.pressButton("home.continueReturn");
    await app.expectText("plans.needNotFileTitle");
    await captureScreen(app, "interview-needless");
  });

  test("offline, loading and late", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createPlannedReturn(-250_00);
    const lateReturn = await filer.createReturn(
      setAnswer(createSampleAnswers(), "household.filingDutyTriggers", ["capitalLetterS"]),
      2025,
    );
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${lateReturn.id}/plan`);
    await app.expectText("plans.premium.name");
    await captureScreen(app, "plan-past-deadline");
    await page.goto(`/returns/${lateReturn.id}/interview?step=homeOffice`);
    await app.getButton("common.understood").scrollIntoViewIfNeeded();
    await captureScreen(app, "interview-past-deadline");
    await app.pressButton("interview.overview");
    await app.scrollTo(app.t("suggestions.title"));
    await captureScreen(app, "overview-suggestions");
    await server.setSwitches({ responseDelayMs: 2_500 });
    await page.goto(`/returns/${id}/plan`);
    await captureScreen(app, "plan-loading");
    await app.expectText("plans.title");
    await captureScreen(app, "plan-payment-due");
    await server.setSwitches({ forcedStatusCode: 500 });
    await page.reload();
    await captureScreen(app, "plan-error");
    await server.setSwitches({ isOffline: true });
    await page.goto("/");
    await captureScreen(app, "home-offline");
    await app.pressButton("home.continueReturn");
    await captureScreen(app, "payment-offline");
  });
});
