import { getSampleFile, uploadFile } from "../../dev/testing/documents";
import { FREELANCER, TRADER } from "../../dev/testing/households";
import { postMessage } from "../../dev/testing/messages";
import {
  addCrypto,
  createLastName,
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
  confirmDecision,
  enterDifferingNotice,
  giveConsent,
  grantPowerOfAttorney,
  openCase,
  openPowerOfAttorney,
} from "../support/advisors";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

const TEXTS = {
  en: {
    comment: "You can deduct the laptop in full, because you use it for work only.",
    request: "Please upload the invoice for the laptop.",
    proposal: "Line 4 of your wage statement shows a higher amount.",
    declineReason: "I advise your employer, so I am not allowed to represent you.",
    question: "The invoice is uploaded. Can I also deduct my move?",
  },
  de: {
    comment: "Den Laptop kannst du voll absetzen, weil du ihn nur beruflich nutzt.",
    request: "Bitte lade die Rechnung für den Laptop hoch.",
    proposal: "In Zeile 4 deiner Lohnsteuerbescheinigung steht ein höherer Betrag.",
    declineReason: "Ich berate deinen Arbeitgeber und darf dich deshalb nicht vertreten.",
    question: "Die Rechnung ist hochgeladen. Kann ich auch meinen Umzug absetzen?",
  },
};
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
      text: TEXTS[app.language].comment,
      answerPath: "taxpayer.workExpenses.laptop.amountCents",
    });
    await advisor.createNote(taxReturn, { kind: "documentRequest", text: TEXTS[app.language].request });
    await advisor.createNote(taxReturn, {
      kind: "proposal",
      text: TEXTS[app.language].proposal,
      answerPath: WAGE_TAX_PATH,
      value: 7_191_00,
    });
    await app.expectText("notes.accept");
    await captureScreen(app, "advisor-tasks");
    await app.scrollTo(TEXTS[app.language].request, "center");
    await captureScreen(app, "advisor-request");
    await app.pressButton("advisor.answers");
    await app.scrollTo(TEXTS[app.language].comment, "center");
    await captureScreen(app, "review-comment");
    await app.scrollTo(TEXTS[app.language].proposal, "center");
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
    await advisor.declineReturn(taxReturn, TEXTS[app.language].declineReason);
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
    await app.pressButton("advisor.stages.filed.title");
    await captureScreen(app, "advisor-filed");
    await app.pressButton("common.back");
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
    const lastName = createLastName();
    const answers = changeAnswers(addCrypto(createSampleAnswers(1_000_00)), { "taxpayer.lastName": lastName });
    const taxReturn = await selectPremiumPlan(filer, await filer.createReturn(answers));
    await fileThroughAdvisor(filer, advisor, taxReturn);
    await app.signIn(filer.session.user.email);
    await app.pressButton("home.showStatus");
    await enterDifferingNotice(app, "600");
    await app.scrollTo(app.t("fee.overpaid"), "center");
    await captureScreen(app, "status-overpaid");
    await advisor.createNote(taxReturn, { kind: "documentRequest", text: app.t("case.note.noticeRequest") });
    await app.expectText("advisor.actions.answerAdvisor");
    await captureScreen(app, "status-notice-requested");
    await app.pressButton("advisor.actions.answerAdvisor");
    await app.expectText("notes.upload");
    await captureScreen(app, "advisor-notice-requested");
  });

  test("the advisor's view of a business return", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const lastName = createLastName();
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
    const lastName = createLastName();
    const answers = changeAnswers(addCrypto(createSampleAnswers(1_000_00)), { "taxpayer.lastName": lastName });
    const taxReturn = await selectPremiumPlan(filer, await filer.createReturn(answers));
    await fileThroughAdvisor(filer, await TestAdvisor.signIn(server), taxReturn);
    const noticeDate = taxReturn.updatedAt.slice(0, 10);
    await filer.http.put(`/returns/${taxReturn.id}/assessment`, { assessedRefundCents: 600_00, noticeDate });
    await app.signInStaff("advisor");
    await app.expectText("queue.tasks.notice");
    await captureScreen(app, "queue-notice");
    await openCase(app, lastName);
    await app.expectText("case.stages.noticeCheck.title");
    await captureScreen(app, "case-notice-check");
    await app.pressButton("case.decisions.noticeCheck.label");
    await captureScreen(app, "case-notice-confirm");
    await app.pressButton("common.cancel");
    await app.pressButton("case.requestNotice");
    await captureScreen(app, "note-request");
  });

  test("the advisor's console", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const lastName = createLastName();
    const taxReturn = await createPremiumReturn(filer, 600_00, lastName);
    await createPremiumReturn(filer, 600_00, "Mustermann", 2023);
    await uploadFile(filer, taxReturn.id, getSampleFile("invoice.pdf", "Bürostuhl.pdf"));
    await app.signInStaff("advisor");
    await app.expectText("queue.order");
    await captureScreen(app, "queue");
    await app.getInput("queue.search").fill("Schmidt");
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
    await app.getInput("case.note.value").fill("7391");
    await app.getInput("case.note.proposal.label").fill(TEXTS[app.language].proposal);
    await captureScreen(app, "note-proposal");
    await app.pressButton("case.note.proposal.send");
    await app.expectText("case.withdraw");
    await app.getText(new RegExp(`^${app.t("case.note.sent")}$`)).waitFor({ state: "hidden" });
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

  test("the advisor's work on one return", async ({ app, server }) => {
    const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
    const lastName = createLastName();
    const taxReturn = await createPremiumReturn(filer, 600_00, lastName);
    const request = await advisor.createNote(taxReturn, { kind: "documentRequest", text: TEXTS[app.language].request });
    await uploadFile(filer, taxReturn.id, getSampleFile("invoice.pdf", "Laptop.pdf"), { requestId: request.id });
    await postMessage(filer, taxReturn.id, TEXTS[app.language].question);
    await app.signInStaff("advisor");
    await openCase(app, lastName);
    await app.expectText("case.stages.review.title");
    await captureScreen(app, "case-unread");
    await app.scrollTo(app.t("case.notes"));
    await captureScreen(app, "case-request-done");

    await advisor.approveReturn(taxReturn);
    await filer.submitReturn(taxReturn);
    await app.pressButton("common.back");
    await app.selectOption("radio", "queue.states.readyToFile.label");
    await openCase(app, lastName);
    await app.expectText("filings.previewTitle");
    await captureScreen(app, "case-ready-to-file");
    await server.setSwitches({ filingOutcome: "rejected" });
    await confirmDecision(app, "readyToFile");
    await app.expectText("case.stages.rejected.title");
    await captureScreen(app, "case-rejected");
  });
});
