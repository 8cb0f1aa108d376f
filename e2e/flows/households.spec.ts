import {
  FAMILY,
  FAMILY_RESULT_CENTS,
  INVESTOR,
  INVESTOR_RESULT_CENTS,
  STUDENT,
  STUDENT_LOSS_CENTS,
} from "../../dev/testing/households";
import { RECEIPT_PATTERN, type AppDriver } from "../support/AppDriver";
import { expect, test } from "../support/fixtures";
import { answerHousehold } from "../support/household";

async function choosePlan(app: AppDriver): Promise<void> {
  await app.pressButton("review.confirm");
  await app.pressButton("plans.continueWith", { name: "Standard" });
}

async function payByCard(app: AppDriver): Promise<void> {
  await app.fillCard();
  await app.pressButton("payment.order");
  await app.expectText("payment.paidTitle");
}

test.beforeEach(({ app }) => app.signUp());

test("a family with two children files jointly", async ({ app }) => {
  await answerHousehold(app, FAMILY);
  await expect(app.getButton("estimate.chipLabels.refund", { amountCents: FAMILY_RESULT_CENTS })).toBeVisible();

  await choosePlan(app);
  await app.submitReturn("Max");

  await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();
});

test("an employee with shares, crypto and a rented flat prepays and files", async ({ app }) => {
  await answerHousehold(app, INVESTOR);
  await expect(app.getButton("estimate.chipLabels.payment", { amountCents: -INVESTOR_RESULT_CENTS })).toBeVisible();

  await choosePlan(app);
  await payByCard(app);
  await app.submitReturn();

  await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("a master's student without a tax number files a loss", async ({ app }) => {
    await answerHousehold(app, STUDENT);
    await expect(app.getButton("estimate.chipLabels.loss", { amountCents: STUDENT_LOSS_CENTS })).toBeVisible();

    await choosePlan(app);
    await payByCard(app);
    await app.submitReturn();

    await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();
  });
});
