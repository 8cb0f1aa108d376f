import { expect, test } from "../support/fixtures";
import {
  answerExpensesSection,
  answerIdentitySection,
  answerPersonalSection,
  finishEmploymentSection,
  answerWageAndTax,
} from "../support/interview";

test("the whole interview works offline across a restart and syncs afterwards", async ({ app, server, page }) => {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn();
  await app.signIn(filer.session.user.email);
  await app.expectText("home.continueReturn");
  await server.setSwitches({ isOffline: true });

  await app.pressButton("home.continueReturn");
  await answerPersonalSection(app);
  await answerWageAndTax(app);
  await app.expectQuestion("pensionContributions");
  await page.goto("/");
  await app.expectText("connection.offline");
  await app.pressButton("home.continueReturn");
  await finishEmploymentSection(app);
  await app.confirmList("employments");
  await answerExpensesSection(app);
  await answerIdentitySection(app);
  await expect(app.getButton("review.confirm")).toBeDisabled();
  await server.setSwitches({});

  await expect
    .poll(() => filer.getReturn(id), { timeout: 60_000 })
    .toMatchObject({ status: "ready", estimate: { resultCents: 599_00 } });
});
