import { createEmail, createSampleAnswers, TEST_PASSWORD } from "../../dev/testing/testServer";
import { test } from "../support/fixtures";
import { getTab } from "../support/messages";
import { describeVariants } from "../support/screenshots";

describeVariants((captureScreen) => {
  test("sign-up and sign-in", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { email } = filer.session.user;
    await page.goto("/");
    await app.expectText("welcome.free");
    await captureScreen(app, "welcome");
    await app.pressButton("welcome.signUp");
    await captureScreen(app, "account-sign-up");
    await app.pressButton("welcome.signUp");
    await captureScreen(app, "account-sign-up-errors");
    await app.getInput("welcome.email").fill(email);
    await app.getInput("welcome.newPassword", { minLength: 8 }).fill(TEST_PASSWORD);
    await app.pressButton("welcome.signUp");
    await app.expectText("errors.emailTaken");
    await captureScreen(app, "account-sign-up-taken");

    await app.pressButton("welcome.switchToSignIn");
    await captureScreen(app, "account-sign-in");
    await app.getInput("welcome.password").fill("wrong password");
    await app.pressButton("welcome.signIn");
    await app.expectText("errors.invalidCredentials");
    await captureScreen(app, "account-sign-in-refused");
    await app.signIn(email);
    await app.expectText("home.emptyTitle");
    await filer.http.delete("/me/devices");
    await app.expectText("welcome.sessionExpired");
    await captureScreen(app, "account-session-expired");
  });

  test("password reset and legal pages", async ({ app, page }) => {
    await page.goto("/sign-in");
    await app.getInput("welcome.email").fill(createEmail());
    await app.pressButton("passwordReset.open");
    await captureScreen(app, "account-reset-email");
    await app.pressButton("code.send");
    await app.getInput("code.label").fill("4820 1937");
    await app.getInput("password.new", { minLength: 8 }).fill(TEST_PASSWORD);
    await app.pressButton("password.save");
    await app.expectText("errors.invalidCode");
    await captureScreen(app, "account-reset-code");

    await page.goto("/");
    for (const name of ["privacy", "terms", "imprint"]) {
      await app.pressButton(`legal.${name}.link`);
      await captureScreen(app, `account-${name}`);
      await app.getText(/^3\.$/).evaluate((element) => element.scrollIntoView());
      await captureScreen(app, `account-${name}-clauses`);
      await app.pressButton("common.back");
    }
  });

  test("profile", async ({ app, server }) => {
    const filer = await server.createFiler();
    await app.signIn(filer.session.user.email);
    await getTab(app, "settings.title").click();
    await captureScreen(app, "account-settings-empty");
    await app.pressButton("profile.groups.taxId.label");
    await app.getInput("profile.fields.taxId").fill("8609574271");
    await app.pressButton("profile.save");
    await captureScreen(app, "account-tax-id-error");

    await filer.createReturn(createSampleAnswers(), 2025);
    await filer.createReturn(createSampleAnswers(), 2026);
    await app.page.goto("/settings");
    await app.getText("86 095 742 719").waitFor();
    await captureScreen(app, "account-settings");
    await app.getText(app.t("common.notGovernment")).scrollIntoViewIfNeeded();
    await captureScreen(app, "account-settings-end");
    await app.pressButton("profile.groups.name.label");
    await captureScreen(app, "account-name");
    await app.pressButton("common.back");
    await app.pressButton("profile.groups.iban.label");
    await app.getInput("profile.fields.iban").fill("de02120300000000202051");
    await app.selectOption("checkbox", "profile.differing.update", { year: 2026 });
    await captureScreen(app, "account-iban-differing");
  });

  test("sign-in and security", async ({ app, server }) => {
    const filer = await server.createFiler();
    await filer.addDevice("Pixel 9 Pro");
    await app.signIn(filer.session.user.email);
    await getTab(app, "settings.title").click();
    await app.pressButton("devices.header");
    await app.expectText("devices.activeNow");
    await captureScreen(app, "account-devices");
    await app.pressButton("devices.signOutOthers");
    await captureScreen(app, "account-devices-confirm");
    await app.pressButton("devices.confirm");
    await app.expectText("devices.noOthers");
    await captureScreen(app, "account-devices-single");
    await app.pressButton("common.back");

    await app.pressButton("settings.password");
    await app.getInput("password.current").fill("wrong");
    await app.getInput("password.new", { minLength: 8 }).fill(TEST_PASSWORD);
    await app.pressButton("password.save");
    await app.expectText("errors.wrongPassword");
    await app.getText(app.t("devices.othersSignedOut")).waitFor({ state: "hidden" });
    await captureScreen(app, "account-password");

    await app.page.goto("/account/email");
    await app.getInput("emailChange.new").fill(createEmail());
    await app.getInput("welcome.password").fill(TEST_PASSWORD);
    await captureScreen(app, "account-email");
    await app.pressButton("code.send");
    await app.expectText("code.title");
    await captureScreen(app, "account-email-code");
  });
});
