import { createSampleAnswers } from "../../dev/testing/testServer";
import { RECEIPT_PATTERN } from "../support/AppDriver";
import { expect, test } from "../support/fixtures";
import { answerInterview, startReturn } from "../support/interview";

test("an employee signs up, pays by card and gets a filing receipt", async ({ app }) => {
  await app.signUp();
  await startReturn(app);
  await answerInterview(app, "7.091,00");
  await expect(app.getButton("estimate.chipLabels.refund", { amountCents: 400_00 })).toBeVisible();

  await app.pressButton("review.confirm");
  await app.pressButton("plans.continueWith", { name: "Standard" });
  await app.fillCard();
  await app.pressButton("payment.order");
  await app.expectText("payment.paidTitle");
  await app.submitReturn();

  await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("a refund of €599 is filed without paying first", async ({ app }) => {
    await app.signUp();
    await startReturn(app);
    await answerInterview(app);

    await app.pressButton("review.confirm");
    await app.pressButton("plans.continueWith", { name: "Standard" });
    await app.submitReturn();

    await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();
    await app.expectText("status.feeLater", { balanceCents: 39_99 });
  });
});

test("a rejected return is corrected and filed again", async ({ app, server }) => {
  const filer = await server.createFiler();
  await filer.createPlannedReturn(600_00);
  await server.setSwitches({ filingOutcome: "rejected" });
  await app.signIn(filer.session.user.email);
  await app.pressButton("home.continueReturn");
  await app.submitReturn();
  await app.pressButton("status.edit");
  await server.setSwitches({});

  await app.pressButton("pages.name.fields.birthDate");
  await app.answerInputs("name", { birthDate: "02.01.1990" });
  await app.pressButton("review.confirm");
  await app.submitReturn();

  await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();
});

test("a failed card payment is followed by a direct debit that settles later", async ({ app, server }) => {
  const filer = await server.createFiler();
  await filer.createPlannedReturn(400_00);
  await server.setSwitches({ paymentOutcome: "failed" });
  await app.signIn(filer.session.user.email);
  await app.pressButton("home.continueReturn");
  await app.fillCard();
  await app.pressButton("payment.order");
  await app.expectText("payment.failedTitle");

  await server.setSwitches({ paymentOutcome: "pending" });
  await app.selectOption("radio", "payment.methods.sepa");
  await app.selectOption("checkbox", "payment.mandate");
  await app.pressButton("payment.order");
  await app.expectText("payment.pending.sepa.title");
  await server.setSwitches({});

  await app.expectText("payment.paidTitle");
});

test("a filing whose response was lost gets its receipt from Check again", async ({ app, server }) => {
  const filer = await server.createFiler();
  await filer.createPlannedReturn(600_00);
  await server.setSwitches({ filingOutcome: "timeout" });
  await app.signIn(filer.session.user.email);
  await app.pressButton("home.continueReturn");
  await app.submitReturn();
  await app.expectText("status.unknownText");

  await app.pressButton("status.checkAgain");
  await server.setSwitches({});

  await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();
});

test("going back from the receipt leads to Home", async ({ app, server }) => {
  const filer = await server.createFiler();
  await filer.createPlannedReturn(600_00);
  await app.signIn(filer.session.user.email);
  await app.pressButton("home.continueReturn");
  await app.submitReturn();
  await app.expectText("status.headlines.submitted");

  await app.pressButton("common.back");

  await expect(app.getButton("home.showStatus")).toBeVisible();
});

test("a wrong tax number stops Review, and the filer finds the office by postcode instead", async ({ app, server }) => {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn({ ...createSampleAnswers(), taxOffice: { taxNumber: "4181508155" } });
  await app.signIn(filer.session.user.email);
  await app.pressButton("home.continueReturn");
  await app.pressButton("review.solveProblem");
  await app.pressButton("pages.taxNumber.alternative");
  await app.selectOption("radio", "offices.name", { name: "Hamburg-Mitte" });

  await app.pressButton("review.confirm");
  await app.pressButton("plans.continueWith", { name: "Standard" });
  await app.submitReturn();

  await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();
  expect((await filer.getReturn(id)).answers.taxOffice?.officeNumber).toBe("2248");
});
