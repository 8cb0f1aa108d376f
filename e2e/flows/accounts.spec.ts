import { findMailedCode } from "../../dev/testing/mails";
import { createEmail, TEST_PASSWORD, type TestServer } from "../../dev/testing/testServer";
import type { AppDriver } from "../support/AppDriver";
import { expect, test } from "../support/fixtures";
import { getTab } from "../support/messages";

async function enterMailedCode(app: AppDriver, server: TestServer, email: string): Promise<void> {
  await expect.poll(() => findMailedCode(server, email)).toBeDefined();
  await app.getInput("code.label").fill(findMailedCode(server, email) ?? "");
}

test("a filer changes the email address", async ({ app, server }) => {
  const newEmail = createEmail("erika.gabler");
  await app.signUp();
  await app.pressButton("common.back");
  await getTab(app, "settings.title").click();

  await app.pressButton("settings.email");
  await app.getInput("emailChange.new").fill(newEmail);
  await app.getInput("welcome.password").fill(TEST_PASSWORD);
  await app.pressButton("code.send");
  await enterMailedCode(app, server, newEmail);
  await app.pressButton("emailChange.confirm");

  await app.expectText("settings.security");
  await expect(app.getText(newEmail)).toBeVisible();
});

test("a signed-in filer resets the password and stays in Settings", async ({ app, server }) => {
  const filer = await server.createFiler();
  await app.signIn(filer.session.user.email);
  await getTab(app, "settings.title").click();

  await app.pressButton("settings.password");
  await app.getInput("password.current").fill("forgotten");
  await app.pressButton("passwordReset.open");
  await app.pressButton("code.send");
  await enterMailedCode(app, server, filer.session.user.email);
  await app.getInput("password.new", { minLength: 8 }).fill("a new long password");
  await app.pressButton("password.save");

  await app.expectText("settings.security");
  await expect(filer.listReturns()).rejects.toMatchObject({ status: 401 });
});
