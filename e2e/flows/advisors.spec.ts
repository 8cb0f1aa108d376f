import type { Answers } from "@/lib/api/types";

import { addCrypto, createLastName, createPremiumReturn } from "../../dev/testing/staff";
import { createSampleAnswers, type TestServer } from "../../dev/testing/testServer";
import {
  confirmDecision,
  enterDifferingNotice,
  giveConsent,
  grantPowerOfAttorney,
  openCase,
  openPowerOfAttorney,
} from "../support/advisors";
import { RECEIPT_PATTERN, type AppDriver } from "../support/AppDriver";
import { chooseFiles } from "../support/documents";
import { expect, test } from "../support/fixtures";

/** The filer chooses Premium while the advisor watches the queue, and the advisor opens the return. */
async function startAdvisorReview(
  filerApp: AppDriver,
  advisorApp: AppDriver,
  server: TestServer,
  answers: Answers,
): Promise<void> {
  const filer = await server.createFiler();
  const lastName = createLastName();
  await filer.createReturn({ ...answers, taxpayer: { ...answers.taxpayer, lastName } });
  await advisorApp.signInStaff("advisor");
  await filerApp.signIn(filer.session.user.email);
  await openPowerOfAttorney(filerApp);
  await grantPowerOfAttorney(filerApp);
  await filerApp.expectText("advisor.stages.review.title");
  await openCase(advisorApp, lastName);
}

async function proposeWageTax(app: AppDriver, amountText: string): Promise<void> {
  await app.pressButton("pages.withheldTaxes.fields.wageTaxCents");
  await app.selectOption("radio", "case.note.proposal.tab");
  await app.getInput("case.note.value").fill(amountText);
  await app.getInput("case.note.proposal.label").fill("Line 4 of your statement shows this amount.");
  await app.pressButton("case.note.proposal.send");
}

test("without prepayment, a return goes from plan choice through the fee to closed", async ({
  app,
  secondApp: advisorApp,
  server,
}) => {
  await startAdvisorReview(app, advisorApp, server, createSampleAnswers(600_00));

  await advisorApp.pressButton("case.add.documentRequest");
  await advisorApp.getInput("case.note.documentRequest.label").fill("The invoice for your laptop, please.");
  await advisorApp.pressButton("case.note.documentRequest.send");
  await app.pressButton("notes.upload");
  await chooseFiles(app, "documents.sources.files.title", "invoice.pdf");
  await advisorApp.expectText("notes.states.documentRequest.done");

  await proposeWageTax(advisorApp, "7.691");
  await app.expectText("notes.effects.better", { amountCents: 400_00 });
  await app.pressButton("notes.accept");

  await confirmDecision(advisorApp, "review");
  await app.pressButton("advisor.actions.consent");
  await giveConsent(app);
  await confirmDecision(advisorApp, "readyToFile");
  await app.expectText("advisor.stages.filed.title");
  await app.pressButton("advisor.actions.filed");
  await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();

  await enterDifferingNotice(app, "2.000");
  await app.pressButton("status.pay", { balanceCents: 380_00 });
  await app.fillCard();
  await app.pressButton("payment.order");
  await app.pressButton("common.done");

  await app.expectText("status.headlines.closed");
});

test("with prepayment, a return goes from plan choice through a refund of the fee to closed", async ({
  app,
  secondApp: advisorApp,
  server,
}) => {
  await startAdvisorReview(app, advisorApp, server, addCrypto(createSampleAnswers(1_000_00)));

  await confirmDecision(advisorApp, "review");
  await app.pressButton("advisor.actions.payment");
  await app.fillCard();
  await app.pressButton("payment.order");
  await app.expectText("payment.paidTitle");
  await giveConsent(app);
  await confirmDecision(advisorApp, "readyToFile");
  await app.expectText("advisor.stages.filed.title");
  await app.pressButton("advisor.actions.filed");

  // 19% of 1,000.00 was paid, and the lower refund brings the fee down to the minimum of 99.00.
  await enterDifferingNotice(app, "300");
  await app.expectText("fee.notices.awaitNoticeCheck", { amountCents: 91_00 });
  await confirmDecision(advisorApp, "noticeCheck");
  await app.expectText("timeline.refunded", { amountCents: 91_00 });
  // A closed return has no step ahead of it. Its headline still names the notice, which is worse than the estimate.
  await expect(app.getText(app.t("timeline.steps.closed.text"))).toBeHidden();

  await app.pressButton("billing.title");
  await app.expectText("billing.kinds.creditNote", { amountCents: 91_00 });
});

test("a return disappears from the advisor's screen when the filer leaves the plan", async ({
  app,
  secondApp: advisorApp,
  server,
}) => {
  const filer = await server.createFiler();
  const lastName = createLastName();
  await createPremiumReturn(filer, 600_00, lastName);
  await advisorApp.signInStaff("advisor");
  await openCase(advisorApp, lastName);
  await app.signIn(filer.session.user.email);

  await app.pressButton("home.showStatus");
  await app.pressButton("advisor.leave.label");
  await app.pressButton("advisor.leave.confirm");

  await advisorApp.expectText("case.goneTitle");
});

test("an advisor who declines a return gets back to the queue", async ({ app, server }) => {
  const lastName = createLastName();
  await createPremiumReturn(await server.createFiler(), 600_00, lastName);
  await app.signInStaff("advisor");
  await openCase(app, lastName);

  await app.pressButton("case.decline.header");
  await app.getInput("case.decline.reason").fill("I advise your employer.");
  await app.pressButton("case.decline.confirm");

  await app.expectText("queue.noMatch.emptyTitle");
});
