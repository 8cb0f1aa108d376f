import { getAdvisorThreadPath, getSupportThreadPath } from "@/lib/messages/routes";

import { getSampleFile } from "../../dev/testing/documents";
import { postFile, postMessage } from "../../dev/testing/messages";
import { createPremiumReturn, signInStaff, TestAdvisor, WAGE_TAX_PATH } from "../../dev/testing/staff";
import { createEmail, createSampleAnswers, type TestFiler, type TestServer } from "../../dev/testing/testServer";
import type { AppDriver } from "../support/AppDriver";
import { chooseFiles } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { getInboxRow, getTab, openSupportThread, sendText } from "../support/messages";
import { describeVariants } from "../support/screenshots";

const TEXTS = {
  en: {
    question: "Hello, my bank shows two charges of €39.99. Was I charged twice?",
    reply: "Thanks for asking. One of the two is only a reservation, and your bank releases it within three days.",
    thanks: "That helps, thank you!",
    comment: "The wage tax looks high for this salary. Is it from line 4 of your statement?",
    request: "Please send the invoice for your laptop.",
    answer: "Yes, line 4. I will look for the invoice tonight.",
    reason: "This return needs an advisor for international tax law.",
    otherQuestion: "Where do I find my tax ID? I have searched all my letters and it is not on my payslip either.",
  },
  de: {
    question: "Hallo, meine Bank zeigt zweimal 39,99 €. Wurde doppelt abgebucht?",
    reply: "Danke für die Nachfrage. Einer der beiden Beträge ist nur vorgemerkt und wird in drei Tagen freigegeben.",
    thanks: "Das hilft mir, danke!",
    comment: "Die Lohnsteuer wirkt hoch für dieses Gehalt. Stammt sie aus Zeile 4 deiner Bescheinigung?",
    request: "Bitte schick mir die Rechnung für deinen Laptop.",
    answer: "Ja, Zeile 4. Die Rechnung suche ich heute Abend heraus.",
    reason: "Diese Erklärung braucht eine Beratung für internationales Steuerrecht.",
    otherQuestion:
      "Wo finde ich meine Steuer-ID? Ich habe alle Briefe durchsucht, und auf der Abrechnung steht sie nicht.",
  },
};

async function createSupportThread(server: TestServer, { language }: AppDriver): Promise<TestFiler> {
  const filer = await server.createFiler();
  const threadId = filer.session.user.id;
  await filer.createReturn(undefined, 2024);
  await filer.createReturn(createSampleAnswers(), 2025);
  const { id } = await filer.createPlannedReturn(400_00);
  await postMessage(filer, threadId, TEXTS[language].question, id);
  await postFile(filer, threadId, getSampleFile("invoice.pdf", "Kontoauszug Januar.pdf"));
  await postMessage(await signInStaff(server, "agent"), threadId, TEXTS[language].reply);
  return filer;
}

describeVariants((captureScreen) => {
  test("messages before the first one", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn();
    await page.route(`${server.url}/threads`, (route) => route.fulfill({ status: 500 }));
    await app.signIn(filer.session.user.email);
    await getTab(app, "messages.title").click();
    await app.expectText("errors.title");
    await captureScreen(app, "messages-error");
    await page.route(`${server.url}/threads`, () => undefined);
    await page.reload();
    await captureScreen(app, "messages-loading");
    await page.unrouteAll();
    await page.reload();
    await app.expectText("messages.invitations.support");
    await captureScreen(app, "messages-first");

    await page.goto(getSupportThreadPath(id));
    await app.expectText("messages.empty.support.title");
    await captureScreen(app, "thread-empty");
    await app.pressButton("messages.attachment.add");
    await captureScreen(app, "thread-sources");
    await chooseFiles(app, "documents.sources.files.title", getSampleFile("receipt.jpg", "Kassenbon.jpg"));
    await app.getInput("messages.input").fill(TEXTS[app.language].question);
    await captureScreen(app, "thread-draft");
    await app.pressButton("messages.attachment.remove");
    await app.pressButton("messages.removeSubject");
    await app.getInput("messages.input").fill(`${TEXTS[app.language].question} `.repeat(80));
    await captureScreen(app, "thread-too-long");
  });

  test("messages with support", async ({ app, server }) => {
    const filer = await createSupportThread(server, app);
    await app.signIn(filer.session.user.email);
    await getTab(app, "messages.title").click();
    await expect(app.getText(TEXTS[app.language].reply)).toBeVisible();
    await captureScreen(app, "messages-unread");
    await openSupportThread(app);
    await app.getButton("Kontoauszug Januar").click();
    const pageLabel = app.t("documents.viewer.page", { pageNumber: 1, pageCount: 3 });
    await app.page.getByRole("img", { name: pageLabel }).first().waitFor();
    await captureScreen(app, "thread-attachment");
    await app.pressButton("common.back");
    await sendText(app, TEXTS[app.language].thanks);
    await app.expectText("messages.delivery.sent");
    await captureScreen(app, "thread-support");

    await app.pressButton("messages.attachment.add");
    await chooseFiles(app, "documents.sources.files.title", getSampleFile("password.pdf", "Kreditkarte.pdf"));
    await expect(app.getButton("messages.attachment.remove")).toBeVisible();
    await sendText(app, "");
    await app.expectText("errors.filePasswordProtected");
    await server.setSwitches({ isOffline: true });
    await sendText(app, TEXTS[app.language].otherQuestion);
    await app.expectText("messages.delivery.offline");
    await captureScreen(app, "thread-unsent");
    await app.getButton("Kreditkarte").click();
    await captureScreen(app, "thread-failed");
    await app.pressButton("common.close");
    await app.pressButton("common.back");
    await captureScreen(app, "messages-offline");
    await getTab(app, "settings.title").click();
    await app.pressButton("settings.signOut");
    await captureScreen(app, "messages-sign-out");
  });

  test("messages with an advisor", async ({ app, server, page }) => {
    const texts = TEXTS[app.language];
    const filer = await createSupportThread(server, app);
    const taxReturn = await createPremiumReturn(filer, 900_00, "Mustermann", 2023);
    const advisor = await TestAdvisor.signIn(server);
    await app.signIn(filer.session.user.email);
    await page.goto(getAdvisorThreadPath(taxReturn.id, "filer"));
    await app.expectText("messages.empty.advisor.title");
    await captureScreen(app, "thread-advisor-empty");
    await advisor.createNote(taxReturn, { kind: "comment", text: texts.comment, answerPath: WAGE_TAX_PATH });
    await advisor.createNote(taxReturn, { kind: "documentRequest", text: texts.request });
    await app.expectText("messages.kinds.documentRequest");
    await sendText(app, texts.answer);
    await captureScreen(app, "thread-advisor");
    await app.pressButton("common.back");
    await getTab(app, "messages.title").click();
    await advisor.createNote(taxReturn, {
      kind: "proposal",
      text: texts.comment,
      answerPath: WAGE_TAX_PATH,
      value: 7_100_00,
    });
    await app.expectText("messages.kinds.proposal");
    await captureScreen(app, "messages");
    await advisor.declineReturn(taxReturn, texts.reason);
    await app.pressButton("messages.kinds.decline");
    await app.expectText("messages.readOnly");
    await captureScreen(app, "thread-advisor-left");
  });

  test("messages of an advisor", async ({ app, server }) => {
    const texts = TEXTS[app.language];
    const filer = await server.createFiler();
    const taxReturn = await createPremiumReturn(filer, 900_00);
    const advisor = await TestAdvisor.signIn(server);
    await advisor.createNote(taxReturn, { kind: "comment", text: texts.comment, answerPath: WAGE_TAX_PATH });
    await postMessage(filer, taxReturn.id, texts.answer);
    await advisor.approveReturn(taxReturn);
    await app.signInStaff("advisor");
    await getTab(app, "messages.title").click();
    await app.expectText("messages.kinds.approval");
    await captureScreen(app, "advisor-messages");
    await app.pressButton("messages.kinds.approval");
    await app.expectText("messages.openCase");
    await captureScreen(app, "advisor-thread");
    await advisor.declineReturn(taxReturn, texts.reason);
    await app.expectText("messages.gone.title");
    await captureScreen(app, "advisor-thread-gone");
  });

  test("support inbox", async ({ app, server }) => {
    const filer = await createSupportThread(server, app);
    await postMessage(filer, filer.session.user.id, TEXTS[app.language].thanks);
    const otherFiler = await server.createFiler(createEmail("maximiliane.mustermann-musterfrau"));
    await postMessage(otherFiler, otherFiler.session.user.id, TEXTS[app.language].otherQuestion);
    await app.signInStaff("agent");
    await expect(getInboxRow(app, filer)).toBeVisible();
    await captureScreen(app, "inbox");
    await getInboxRow(app, otherFiler).click();
    await app.expectText("inbox.noReturns");
    await captureScreen(app, "inbox-thread-without-return");
    await app.pressButton("common.back");
    await getInboxRow(app, filer).click();
    await app.expectText("supportCase.nextActions.answerQuestions.title");
    await captureScreen(app, "inbox-thread");
    await app.pressButton("inbox.changeState", { state: app.t("inbox.states.open.label") });
    await captureScreen(app, "inbox-state");
    await app.pressButton("common.close");
    await app.pressButton("common.back");
    await app.selectOption("radio", "inbox.states.resolved.label");
    await app.expectText("inbox.states.resolved.emptyTitle");
    await captureScreen(app, "inbox-empty");
    await getTab(app, "settings.title").click();
    await captureScreen(app, "staff-settings");
  });
});
