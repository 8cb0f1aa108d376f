import { listMessages } from "../../dev/testing/messages";
import { chooseFiles } from "../support/documents";
import { expect, test } from "../support/fixtures";
import { getInboxRow, getTab, openSupportThread, sendText } from "../support/messages";

test("a filer and an agent exchange messages, also across an outage", async ({ app, secondApp: agent, server }) => {
  const filer = await server.createFiler();
  const { id: threadId, email } = filer.session.user;
  await filer.createReturn();
  await agent.signInStaff("agent");
  await app.signIn(email);

  await test.step("the question reaches the inbox with its file", async () => {
    await openSupportThread(app);
    await app.pressButton("messages.attachment.add");
    await chooseFiles(app, "documents.sources.files.title", "invoice.pdf");
    await expect(app.getButton("messages.attachment.remove")).toBeVisible();
    await sendText(app, "Was I charged twice?");
    await getInboxRow(agent, filer).click();
    await agent.expectText("supportCase.nextActions.answerQuestions.title");
    await app.expectText("messages.delivery.read");
    await agent.page.getByRole("button", { name: /invoice/ }).click();
    await expect(agent.page.getByRole("img", { name: "Page 1 of" }).first()).toBeVisible();
    await agent.pressButton("common.back");
  });

  await test.step("the reply shows on the tab", async () => {
    await app.pressButton("common.back");
    await sendText(agent, "No, only once.");
    await expect(getTab(app, "messages.title")).toHaveAccessibleName("Messages, 1 unread message");
    await app.pressButton("messages.partners.support");
    await agent.expectText("messages.delivery.read");
  });

  await test.step("a message written offline survives a restart and arrives once", async () => {
    await server.setSwitches({ isOffline: true });
    await sendText(app, "Thank you!");
    await app.expectText("messages.delivery.offline");
    await app.page.reload();
    await expect(app.getText("No, only once.")).toBeVisible();
    await app.expectText("messages.delivery.offline");
    await server.setSwitches({});
    await expect(agent.getText("Thank you!")).toBeVisible();
    expect(await listMessages(filer, threadId)).toHaveLength(3);
  });

  await test.step("the agent resolves the thread", async () => {
    await agent.pressButton("inbox.changeState", { state: "Open" });
    await agent.selectOption("radio", "inbox.states.resolved.label");
    await expect(agent.getButton("inbox.changeState", { state: "Resolved" })).toBeVisible();
    await agent.pressButton("common.back");
    await agent.selectOption("radio", "inbox.states.resolved.label");
    await expect(getInboxRow(agent, filer)).toBeVisible();
  });
});
