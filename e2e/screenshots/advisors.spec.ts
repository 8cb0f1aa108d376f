import { randomUUID } from "node:crypto";

import { getSampleFile, uploadFile } from "../../dev/testing/documents";
import { FREELANCER, TRADER } from "../../dev/testing/households";
import {
  addCrypto,
  getStaffLogin,
  createPremiumReturn,
  fileThroughAdvisor,
  payFee,
  selectPremiumPlan,
  TestAdvisor,
  WAGE_TAX_PATH,
} from "../../dev/testing/staff";
import { createSampleAnswers } from "../../dev/testing/testServer";
import { changeAnswers } from "../../dev/testing/views";
import { addTraderTransactions } from "../../dev/testing/workshopYear";
import {
  enterDifferingNotice,
  giveConsent,
  grantPowerOfAttorney,
  openCase,
  openPowerOfAttorney,
} from "../support/advisors";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

const COMMENT = "Den Laptop kannst du voll absetzen, weil du ihn nur beruflich nutzt.";
const REQUEST = "Bitte lade die Rechnung für den Laptop hoch.";
const PROPOSAL = "In Zeile 4 deiner Lohnsteuerbescheinigung steht ein höherer Betrag.";
const NOTICE_REQUEST = "Bitte lade deinen Steuerbescheid hoch.";
const CAMERA_PATH = "taxpayer.businesses.item1.assets.camera";

describeVariants((captureScreen) => {
  test("the filer on an advisor plan", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const { id } = await filer.createReturn(createSampleAnswers(400_00));
    await app.signIn(filer.session.user.email);
    await openPowerOfAttorney(app);
    await app.expectText("attorney.title");
    await captureScreen(app, "power-of-attorney");
    await app.pressButton("common.back");
    await captureScreen(app, "plan-premium");
    await app.pressButton("plans.continueWith", { name: "Premium" });
    await grantPowerOfAttorney(app);
    await app.expectText("timeline.steps.review.title");
    await captureScreen(app, "advisor-review");

    const taxReturn = await filer.getReturn(id);
    await advisor.createNote(taxReturn, {
      kind: "comment",
      text: COMMENT,
      answerPath: "taxpayer.workExpenses.laptop.amountCents",
    });
    await advisor.createNote(taxReturn, { kind: "documentRequest", text: REQUEST });
    await advisor.createNote(taxReturn, {
      kind: "proposal",
      text: PROPOSAL,
      answerPath: WAGE_TAX_PATH,
      value: 7_191_00,
    });
    await app.expectText("notes.accept");
    await captureScreen(app, "advisor-tasks");
    await app.scrollTo(REQUEST, "center");
    await captureScreen(app, "advisor-request");
    await app.pressButton("advisor.answers");
    await app.scrollTo(COMMENT, "center");
    await captureScreen(app, "review-comment");
    await app.scrollTo(PROPOSAL, "center");
    await captureScreen(app, "review-proposal");
    await app.pressButton("common.back");
    await app.pressButton("notes.accept");
    await app.pressButton("notes.decline.documentRequest.label");
    await captureScreen(app, "advisor-decline-request");
    await app.pressButton("notes.decline.confirm");
    await app.expectText("advisor.stages.review.title");

    await advisor.approveReturn(await filer.getReturn(id));
    await app.expectText("advisor.stages.payment.title");
    await app.scrollTo(app.t("timeline.steps.fee.title"), "center");
    await captureScreen(app, "advisor-approved");
    await app.pressButton("advisor.actions.payment");
    await captureScreen(app, "payment-premium");
    await payFee(filer, id);
    await app.expectText("payment.paidTitle");
    await captureScreen(app, "submit-advisor");
    await giveConsent(app);
    await app.expectText("advisor.stages.readyToFile.title");
    await captureScreen(app, "advisor-ready");
    await app.pressButton("accessLog.title");
    await app.expectText("accessLog.actions.approve");
    await captureScreen(app, "access-log");
  });

  test("a declined return and one without an advisor", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const taxReturn = await createPremiumReturn(filer, 600_00);
    await advisor.declineReturn(taxReturn, "Ich berate deinen Arbeitgeber und darf dich deshalb nicht vertreten.");
    await app.signIn(filer.session.user.email);
    await app.pressButton("home.continueReturn");
    await captureScreen(app, "review-declined");
    await selectPremiumPlan(filer, taxReturn);
    await app.pressButton("common.back");
    await app.expectText("home.showStatus");
    await captureScreen(app, "home-advisor");
    await app.pressButton("home.showStatus");
    await app.expectText("timeline.steps.assignment.title");
    await captureScreen(app, "advisor-unassigned");
    await app.pressButton("advisor.leave.label");
    await captureScreen(app, "advisor-leave");
  });

  test("the notice, the fee and the invoice", async ({ app, server }) => {
    const filer = await server.createFiler();
    const taxReturn = await createPremiumReturn(filer, 600_00);
    await fileThroughAdvisor(filer, await TestAdvisor.signIn(server), taxReturn);
    await app.signIn(filer.session.user.email);
    await app.pressButton("home.showStatus");
    await captureScreen(app, "status-premium");
    await app.pressButton("status.enterNotice");
    await app.pressButton("notice.save");
    await captureScreen(app, "notice-error");
    await app.pressButton("common.back");
    await enterDifferingNotice(app, "300");
    await app.expectText("status.headlines.assessed");
    await captureScreen(app, "status-assessed");
    await app.pressButton("status.pay", { balanceCents: 99_00 });
    await payFee(filer, taxReturn.id);
    await app.expectText("payment.paidTitle");
    await captureScreen(app, "payment-closed");
    await app.pressButton("common.done");
    await captureScreen(app, "status-closed");
    await app.pressButton("billing.title");
    await app.expectText("billing.invoices");
    await captureScreen(app, "billing");
  });

  test("a business quote that rises", async ({ app, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(TRADER);
    await addTraderTransactions(filer, id);
    await app.signIn(filer.session.user.email);
    await app.pressButton("home.continueReturn");
    await app.pressButton("review.confirm");
    await app.expectText("plans.title");
    await captureScreen(app, "plan-business");
    await app.selectOption("radio", "plans.bizPremium.name");
    await app.scrollTo(app.t("fee.lines.base"), "center");
    await captureScreen(app, "plan-quote");
    await app.pressButton("plans.continueWith", { name: "Business Premium" });
    await grantPowerOfAttorney(app);
    await app.expectText("advisor.stages.review.title");

    await (await TestAdvisor.signIn(server)).approveReturn(await filer.getReturn(id));
    await payFee(filer, id);
    const { answers } = await filer.getReturn(id);
    await filer.saveAnswers(id, addCrypto(answers));
    await app.expectText("advisor.stages.quote.title");
    await captureScreen(app, "advisor-quote-raised");
    await app.pressButton("advisor.actions.quote");
    await app.expectText("plans.quoteRaisedTitle");
    await captureScreen(app, "plan-quote-raised");
  });

  test("a late compulsory return", async ({ app, server }) => {
    const filer = await server.createFiler();
    await filer.createReturn(addCrypto(createSampleAnswers(), 3_000_00), 2024);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await captureScreen(app, "home-late");
    await app.pressButton("home.continueReturn");
    await app.pressButton("review.confirm");
    await app.expectText("plans.title");
    await captureScreen(app, "plan-late");
  });

  test("an overpaid premium fee", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const lastName = randomUUID().slice(0, 8);
    const answers = changeAnswers(addCrypto(createSampleAnswers(1_000_00)), { "taxpayer.lastName": lastName });
    const taxReturn = await selectPremiumPlan(filer, await filer.createReturn(answers));
    await fileThroughAdvisor(filer, advisor, taxReturn);
    await app.signIn(filer.session.user.email);
    await app.pressButton("home.showStatus");
    await enterDifferingNotice(app, "600");
    await app.scrollTo(app.t("fee.overpaid"), "center");
    await captureScreen(app, "status-overpaid");
    await advisor.createNote(taxReturn, { kind: "documentRequest", text: NOTICE_REQUEST });
    await app.expectText("advisor.actions.answerAdvisor");
    await captureScreen(app, "status-notice-requested");
    await app.pressButton("advisor.actions.answerAdvisor");
    await app.expectText("notes.upload");
    await captureScreen(app, "advisor-notice-requested");
  });

  test("the advisor's view of a business return", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const lastName = randomUUID().slice(0, 8);
    const answers = changeAnswers(FREELANCER, { "taxpayer.lastName": lastName });
    const taxReturn = await selectPremiumPlan(filer, await filer.createReturn(answers));
    await app.signInStaff("advisor");
    await openCase(app, lastName);
    await app.expectText("case.stages.review.title");
    await captureScreen(app, "case-business");
    await app.scrollTo(app.t("business.assets.name"), "center");
    await captureScreen(app, "case-business-answers");
    await advisor.approveReturn(taxReturn);
    await filer.saveAnswers(taxReturn.id, changeAnswers(answers, { [`${CAMERA_PATH}.netCostCents`]: 2_900_00 }));
    await app.scrollTo(app.t("case.changes"), "center");
    await captureScreen(app, "case-business-changed");
  });

  test("the advisor's check of a notice", async ({ app, server }) => {
    const filer = await server.createFiler();
    const lastName = randomUUID().slice(0, 8);
    const answers = changeAnswers(addCrypto(createSampleAnswers(1_000_00)), { "taxpayer.lastName": lastName });
    const taxReturn = await selectPremiumPlan(filer, await filer.createReturn(answers));
    await fileThroughAdvisor(filer, await TestAdvisor.signIn(server), taxReturn);
    await filer.http.put(`/returns/${taxReturn.id}/assessment`, { assessedRefundCents: 600_00 });
    await app.signInStaff("advisor");
    await openCase(app, lastName);
    await app.expectText("case.stages.noticeCheck.title");
    await captureScreen(app, "case-notice-check");
  });

  test("the advisor's console", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const lastName = `Mustermann-Şahin ${randomUUID().slice(0, 3)}`;
    const taxReturn = await createPremiumReturn(filer, 600_00, lastName);
    await createPremiumReturn(filer, 600_00, "Mustermann", 2023);
    await uploadFile(filer, taxReturn.id, getSampleFile("invoice.pdf"));
    await app.signInStaff("advisor");
    await app.expectText("queue.order");
    await captureScreen(app, "queue");
    await app.getInput("queue.search").fill("nobody");
    await app.expectText("queue.noMatch.emptyTitle");
    await captureScreen(app, "queue-no-match");
    await openCase(app, lastName);
    await app.expectText("case.stages.review.title");
    await captureScreen(app, "case-answers");
    await app.selectOption("radio", "case.panels.documents");
    await app.scrollTo(app.t("case.add.documentRequest"), "center");
    await captureScreen(app, "case-documents");
    await app.selectOption("radio", "case.panels.calculation");
    await app.scrollTo(app.t("estimate.lines.taxableIncome.label"), "center");
    await captureScreen(app, "case-calculation");
    await app.selectOption("radio", "case.panels.answers");

    await app.pressButton("pages.withheldTaxes.fields.wageTaxCents");
    await app.selectOption("radio", "case.note.proposal.tab");
    await app.pressButton("case.note.proposal.send");
    await captureScreen(app, "note-errors");
    await app.getInput("case.note.value").fill("7.391");
    await app.getInput("case.note.proposal.label").fill(PROPOSAL);
    await captureScreen(app, "note-proposal");
    await app.pressButton("case.note.proposal.send");
    await app.expectText("case.withdraw");
    await app.scrollTo(app.t("case.notes"), "center");
    await captureScreen(app, "case-notes");
    await app.pressButton("case.withdraw");
    await app.pressButton("case.decisions.review.label");
    await captureScreen(app, "case-approve");
    await app.pressButton("common.cancel");

    await advisor.approveReturn(taxReturn);
    const answers = createSampleAnswers(900_00);
    await filer.saveAnswers(taxReturn.id, { ...answers, taxpayer: { ...answers.taxpayer, lastName } });
    await app.scrollTo(app.t("case.changes"), "center");
    await captureScreen(app, "case-changed");
    await app.pressButton("case.decline.header");
    await captureScreen(app, "case-decline");
    await filer.http.delete(`/returns/${taxReturn.id}/plan`);
    await app.expectText("case.goneTitle");
    await captureScreen(app, "case-gone");
    await server.setSwitches({ isOffline: true });
    await app.pressButton("common.back");
    await app.selectOption("radio", "queue.states.filed.label");
    await app.expectText("connection.required");
    await captureScreen(app, "queue-offline");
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
    await app.page.getByRole("tab", { name: app.t("tabs.openCases") }).click();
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
    await captureScreen(app, "support-case-rejected");

    await app.pressButton("common.back");
    await rows.last().click();
    await app.pressButton("advisor.nobody");
    await app.page.getByRole("radio", { name: getStaffLogin("advisor").name }).click();
    await app.getInput("supportCase.reason").fill("Wieder verfügbar");
    await captureScreen(app, "support-reassign");
    await app.pressButton("supportCase.reassign.confirm");
    await app.expectText("supportCase.queueStates.advisorTurn");
  });
});
