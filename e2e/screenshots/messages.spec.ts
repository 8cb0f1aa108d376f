import { randomUUID } from "node:crypto";

import { getSupportThreadPath } from "@/lib/messages/routes";

import { getSampleFile } from "../../dev/testing/documents";
import { getStaffLogin, postFile, postMessage, signInStaff } from "../../dev/testing/messages";
import { createSampleAnswers, type TestFiler, type TestServer } from "../../dev/testing/testServer";
import type { AppDriver } from "../support/AppDriver";
import { chooseFiles } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { getTab, openSupportThread, sendText } from "../support/messages";
import { describeVariants } from "../support/screenshots";

const TEXTS = {
  en: {
    question: "Hello, my bank shows two charges of €39.99. Was I charged twice?",
    reply: "Thanks for asking. One of the two is only a reservation, and your bank releases it within three days.",
    thanks: "That helps, thank you!",
    otherQuestion: "Where do I find my tax ID? I have searched all my letters and it is not on my payslip either.",
  },
  de: {
    question: "Hallo, meine Bank zeigt zweimal 39,99 €. Wurde doppelt abgebucht?",
    reply: "Danke für die Nachfrage. Einer der beiden Beträge ist nur vorgemerkt und wird in drei Tagen freigegeben.",
    thanks: "Das hilft mir, danke!",
    otherQuestion: "Wo finde ich meine Steuer-ID? Ich habe alle Briefe durchsucht, und auf der Abrechnung steht sie nicht.",
  },
};

function createEmail(name: string): string {
  return `${name}@${randomUUID().slice(0, 4)}.example.org`;
}

async function createSupportThread(server: TestServer, { language }: AppDriver): Promise<TestFiler> {
  const filer = await server.createFiler(createEmail("erika.mustermann"));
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
    await page.route(`${server.url}/threads?*`, (route) => route.fulfill({ status: 500 }));
    await app.signIn(filer.session.user.email);
    await getTab(app, "messages.title").click();
    await app.expectText("errors.title");
    await captureScreen(app, "messages-error");
    await page.route(`${server.url}/threads?*`, () => undefined);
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

  test("support inbox", async ({ app, server }) => {
    const filer = await createSupportThread(server, app);
    await postMessage(filer, filer.session.user.id, TEXTS[app.language].thanks);
    const otherFiler = await server.createFiler(createEmail("maximiliane.mustermann-musterfrau"));
    await postMessage(otherFiler, otherFiler.session.user.id, TEXTS[app.language].otherQuestion);
    const { email, password } = getStaffLogin("agent");
    await app.signIn(email, password);
    await expect(app.getText(filer.session.user.email)).toBeVisible();
    await captureScreen(app, "inbox");
    await app.getText(otherFiler.session.user.email).click();
    await app.expectText("inbox.noReturns");
    await captureScreen(app, "inbox-thread-without-return");
    await app.pressButton("common.back");
    await app.getText(filer.session.user.email).click();
    await app.expectText("statuses.draft");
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
