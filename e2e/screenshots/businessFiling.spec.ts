// The business questions that only the filing needs, and the problems of filing a business.
import { FREELANCER } from "../../dev/testing/households";
import { createPartlyRejectedReturn } from "../../dev/testing/supportCases";
import { changeAnswers } from "../../dev/testing/views";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

const BUSINESS = "taxpayer.businesses.item1";

describeVariants((captureScreen) => {
  test("small business before 2025", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const answers = changeAnswers(FREELANCER, {
      [`${BUSINESS}.expenseCategories`]: ["interest"],
      [`${BUSINESS}.expenses.interestCents`]: 3_000_00,
      [`${BUSINESS}.investmentInterestCents`]: 0,
      "taxpayer.vat.sendsOwnReturn": false,
    });
    const { id } = await filer.createReturn(answers, 2023);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    for (const step of ["investmentInterest.item1", "ownVatReturn"]) {
      await page.goto(`/returns/${id}/interview?step=${step}`);
      await app.expectText("interview.why");
      await captureScreen(app, `business-question-${step.split(".")[0]}`);
    }
    await page.goto(`/returns/${id}/review`);
    await app.expectText("filingProblems.businessInterest");
    await captureScreen(app, "business-filing-problems");
  });

  test("partly rejected return", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await createPartlyRejectedReturn(server, filer);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${id}/status`);
    await app.expectText("status.headlines.rejected_partial");
    await captureScreen(app, "status-partly-rejected");
  });

  test("exempt work", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(changeAnswers(FREELANCER, { "taxpayer.vat.status": "exempt" }), 2023);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${id}/interview?step=vatExemption`);
    await app.expectText("pages.vatExemption.title");
    await captureScreen(app, "business-question-vatExemption");
  });
});
