// The statements, the asset register, VAT, and the business questions that only an owner who charges VAT sees.
import { getCasePath } from "@/lib/advisor/routes";

import { FREELANCER, TRADER } from "../../dev/testing/households";
import { getStaffLogin, payFee, waitForNextAction } from "../../dev/testing/staff";
import { changeAnswers } from "../../dev/testing/views";
import { addTraderTransactions } from "../../dev/testing/workshopYear";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

const BUSINESS = "taxpayer.businesses.item1";
const FREELANCER_STEP_KEYS = [
  "vatStatus",
  "previousTurnover",
  "businessName.item1",
  "accounting.item1",
  "recordKeeping.item1",
  "businessTopics.item1",
  "businessExpenses.item1",
  "businesses",
];

describeVariants((captureScreen) => {
  test("freelancer", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(FREELANCER);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    for (const step of FREELANCER_STEP_KEYS) {
      await page.goto(`/returns/${id}/interview?step=${step}`);
      await app.expectText("interview.why");
      await captureScreen(app, `business-question-${step.split(".")[0]}`);
    }
    await page.goto(`/returns/${id}/interview?step=businessStatement.item1`);
    await app.expectText("business.statement.open");
    await captureScreen(app, "business-result-page");
    await app.pressButton("business.statement.open");
    await captureScreen(app, "business-statement-totals");
    await app.scrollTo(app.t("business.statement.footnote"), "center");
    await captureScreen(app, "business-statement-totals-end");
    await app.pressButton("business.vat.hero.none");
    await captureScreen(app, "business-vat-small");

    await page.goto(`/returns/${id}/businesses/taxpayer-item1/assets`);
    await app.expectText("business.assets.intro");
    await captureScreen(app, "business-assets");
    await app.getText("Kamera").click();
    await captureScreen(app, "business-asset");
    await app.getInput("business.asset.fields.netCostCents").fill("2.800");
    await server.setSwitches({ isOffline: true });
    await app.pressButton("business.asset.save");
    await page.goto(`/returns/${id}/businesses/taxpayer-item1/statement`);
    await app.expectText("business.stale.title");
    await captureScreen(app, "business-statement-offline");
    await page.goto(`/returns/${id}/estimate`);
    await app.expectText("business.stale.title");
    await captureScreen(app, "business-estimate-offline");
    await page.goto(`/returns/${id}/overview`);
    await app.scrollTo(app.t("business.overviewTitle"), "center");
    await captureScreen(app, "business-overview-offline");
  });

  test("trade with VAT", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(TRADER);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${id}/interview?step=businessStatement.item1`);
    await app.expectText("business.statement.emptyTitle");
    await captureScreen(app, "business-result-page-empty");
    await page.goto(`/returns/${id}/businesses/taxpayer-item1/assets`);
    await app.expectText("business.assets.emptyTitle");
    await captureScreen(app, "business-assets-empty");
    await app.pressButton("business.assets.add");
    await app.pressButton("business.asset.save");
    await captureScreen(app, "business-asset-errors");

    await addTraderTransactions(filer, id);
    await page.goto(`/returns/${id}/businesses/taxpayer-item1/statement`);
    await app.expectText("business.chart.title");
    await captureScreen(app, "business-statement");
    await app.pressButton("business.chart.showTable");
    await app.scrollTo(app.t("business.chart.note"), "center");
    await captureScreen(app, "business-statement-months");
    await app.scrollTo(app.t("business.chart.title"));
    await captureScreen(app, "business-statement-chart");
    await app.scrollTo(app.t("business.categories.gifts.label"), "center");
    await captureScreen(app, "business-statement-lines");
    await app.pressButton("business.noticeActions.assets");
    await app.expectText("business.assets.purchasesHint");
    await captureScreen(app, "business-assets-purchases");
    await app.pressButton("business.assets.bought", { costCents: 2_856_00, purchaseDate: "2026-03-15" });
    await app.scrollTo(app.t("business.asset.fields.netCostCents"), "center");
    await captureScreen(app, "business-asset-prefilled");
    await page.goto(`/returns/${id}/interview?step=vatAdvancePayments`);
    await app.expectText("hints.vatPaidText");
    await captureScreen(app, "business-question-vatAdvancePayments");
    await page.goto(`/returns/${id}/estimate`);
    await captureScreen(app, "business-estimate");
    await page.goto(`/returns/${id}/vat/taxpayer`);
    await captureScreen(app, "business-vat");
    await page.goto(`/returns/${id}/interview?step=vatReturn`);
    await captureScreen(app, "business-vat-page");
    await page.goto(`/returns/${id}/review`);
    await app.scrollTo(app.t("business.vat.amountPages.unpaidPurchases"), "center");
    await captureScreen(app, "business-review");

    const typedChanges = { [`${BUSINESS}.recordKeeping`]: "totals", "taxpayer.vat.method": "accrual" };
    await filer.saveAnswers(id, changeAnswers(TRADER, typedChanges));
    for (const step of ["taxableSales.item1", "vatAmounts.item1", "vatMethod", "unpaidSales", "unpaidPurchases"]) {
      await page.goto(`/returns/${id}/interview?step=${step}`);
      await app.expectText("interview.why");
      await captureScreen(app, `business-question-${step.split(".")[0]}`);
    }
  });

  test("small business above the limit, with last year's asset", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    await filer.createReturn(
      changeAnswers(FREELANCER, { [`${BUSINESS}.assets.camera.purchaseDate`]: "2025-02-01" }),
      2025,
    );
    const changes = { "taxpayer.vat.previousTurnoverCents": 31_000_00, [`${BUSINESS}.assets`]: undefined };
    const { id } = await filer.createReturn(changeAnswers(FREELANCER, changes));
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${id}/interview?step=smallBusinessLimit`);
    await app.expectText("block.title");
    await captureScreen(app, "business-limit-blocked");
    await page.goto(`/returns/${id}/interview?step=businessStatement.item1`);
    await app.expectText("business.assets.carryOver");
    await captureScreen(app, "business-assets-carry-over");
  });

  test("the advisor's view", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(FREELANCER);
    await filer.http.put(`/returns/${id}/plan`, {
      planId: "bizPremium",
      hasPowerOfAttorney: true,
      expectedFeeCents: 219_00,
    });
    const { email, password } = getStaffLogin("advisor");
    await app.signIn(email, password);
    await page.goto(getCasePath(id));
    await app.selectOption("radio", "case.panels.calculation");
    await app.scrollTo(app.t("business.categories.sales.label"), "center");
    await captureScreen(app, "business-advisor");
    await app.scrollTo(app.t("business.statement.share"), "center");
    await captureScreen(app, "business-advisor-end");
  });

  test("after filing", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const taxReturn = await filer.createReturn(FREELANCER);
    await filer.http.put(`/returns/${taxReturn.id}/plan`, { planId: "bizStandard" });
    await payFee(filer, taxReturn.id);
    await filer.submitReturn(taxReturn);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${taxReturn.id}/businesses/taxpayer-item1/statement`);
    await app.expectText("business.statement.filed");
    await captureScreen(app, "business-statement-filed");
    await app.pressButton("business.assets.name");
    await captureScreen(app, "business-assets-filed");
  });

  test("VAT due after filing", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(TRADER);
    await addTraderTransactions(filer, id);
    await filer.http.put(`/returns/${id}/plan`, { planId: "bizStandard" });
    await payFee(filer, id);
    await filer.submitReturn(await filer.getReturn(id));
    await waitForNextAction(filer, id, ["awaitNotice"]);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${id}/status`);
    await app.scrollTo(app.t("business.overviewTitle"), "center");
    await captureScreen(app, "business-vat-due");
    await app.pressButton("business.vat.result.due", { balanceCents: 2_491_20 });
    await app.expectText("business.vat.paymentTitle");
    await captureScreen(app, "business-vat-filed");
  });
});
