import { formatMoney } from "@/lib/i18n/format";

import { FREELANCER_PROFIT_CENTS, FREELANCER_RESULT_CENTS } from "../../dev/testing/households";
import { createBankFile } from "../../dev/testing/transactions";
import { RECEIPT_PATTERN, type AppDriver } from "../support/AppDriver";
import { chooseFiles } from "../support/documents";
import { expect, test } from "../support/fixtures";
import {
  answerExpensesSection,
  answerIdentitySection,
  answerPersonalSection,
  answerWageAndTax,
  finishEmploymentSection,
} from "../support/interview";

const BANK_FILE = createBankFile([
  ...["02", "05", "08", "11"].map((month) => `28.${month}.2026;Kartenterminal;Tagesumsätze;23.800,00`),
  ...["03", "06", "09"].map((month) => `04.${month}.2026;Radteile Nord GmbH;Lieferung;-7.140,00`),
  ...["07", "10"].map((month) => `10.${month}.2026;Finanzamt Hamburg;USt-Vorauszahlung;-4.500,00`),
  "19.12.2026;Supermarkt;Einkauf;-84,20",
]);
// The profit is 95,200 - 21,420 - 9,000 = 64,780. Less 9,036 it is taxed at 12,622, and the base amount is 1,407.
const TRADER_TAX_CENTS = 12_622_00 - 4 * 1_407_00;
const TRADE_TAX_CENTS = 1_407 * 470;
const VAT_BALANCE_CENTS = 15_200_00 - 3_420_00 - 9_000_00;

async function startReturn(app: AppDriver, situations: string[]): Promise<void> {
  await app.signUp();
  for (const situation of situations) await app.selectOption("checkbox", `situations.${situation}`);
  await app.pressButton("eligibility.start", { year: 2026 });
  await answerPersonalSection(app);
}

async function answerSmallBusinessPages(app: AppDriver, previousTurnover: string): Promise<void> {
  await app.answerChoice("vatStatus", "smallBusiness");
  await app.expectQuestion("firstBusinessYear");
  await app.selectOption("radio", "common.no");
  await app.answerInputs("previousTurnover", { previousTurnoverCents: previousTurnover });
}

async function describeBusiness(app: AppDriver, kind: string, label: string, recordKeeping: string): Promise<void> {
  await app.expectText(`business.kindHints.${kind}`);
  await app.answerInputs("businessName", { label });
  await app.answerChoice("accounting", "cashBasis");
  await app.answerChoice("recordKeeping", recordKeeping);
}

async function addCamera(app: AppDriver): Promise<void> {
  const texts = {
    label: "Kamera",
    usefulLifeYearCount: "7",
    purchaseDate: "15.7.2026",
    netCostCents: "2.100",
    unclaimedVatCents: "399,-",
  };
  await app.pressButton("business.assets.prompt");
  for (const [name, text] of Object.entries(texts)) await app.getInput(`business.asset.fields.${name}`).fill(text);
  await app.pressButton("business.asset.save");
  await app.pressButton("business.assets.name");
  await app.expectText("business.assets.states.remaining", { closingValueCents: 2_320_50 });
  await app.pressButton("common.back");
}

async function sortCounterparty(app: AppDriver, name: string, category: string, count: number): Promise<void> {
  await expect(app.getText(name)).toBeVisible();
  await app.selectOption("radio", `business.categories.${category}.label`);
  await app.pressButton("transactions.sort.confirm", { count });
}

async function importAndSort(app: AppDriver): Promise<void> {
  await app.pressButton("transactions.import.open");
  await chooseFiles(app, "transactions.import.choose", BANK_FILE);
  await app.pressButton("transactions.preview.confirm", { count: 10 });
  await sortCounterparty(app, "Kartenterminal", "sales", 4);
  await sortCounterparty(app, "Radteile Nord GmbH", "goods", 3);
  await sortCounterparty(app, "Finanzamt Hamburg", "vatPayment", 2);
  await expect(app.getText("Supermarkt")).toBeVisible();
  await app.pressButton("business.categories.private.label");
  await app.pressButton("common.done");
  await app.expectText("business.statement.open");
}

async function payAndFile(app: AppDriver): Promise<void> {
  await app.pressButton("review.confirm");
  await app.pressButton("plans.continueWith", { name: app.t("plans.bizStandard.name") });
  await app.fillCard();
  await app.pressButton("payment.order");
  await app.expectText("payment.paidTitle");
  await app.submitReturn();
  await expect(app.getText(RECEIPT_PATTERN)).toBeVisible();
}

test("a small-business freelancer with a job types yearly totals and files", async ({ app }) => {
  await startReturn(app, ["employment", "selfEmployed"]);
  await answerWageAndTax(app);
  await finishEmploymentSection(app);
  await answerSmallBusinessPages(app, "9.800");
  await describeBusiness(app, "selfEmployed", "Fotografie", "totals");
  await app.answerMultiChoice("businessTopics", ["homeOffice", "privateCar"]);
  await app.answerInputs("businessSales", { revenueCents: "12.400" });
  await app.answerMultiChoice("expenseCategories", ["phone", "software", "meals"]);
  await app.answerInputs("businessExpenses", {
    phoneCents: "240",
    softwareCents: "600,00 €",
    mealsCents: "100",
    expenseCents: "90",
  });
  await app.answerInputs("businessHomeOffice", { homeOfficeDayCount: "160" });
  await app.answerInputs("privateCar", { drivenKm: "500 km" });
  await addCamera(app);
  await expect(app.getText(formatMoney(FREELANCER_PROFIT_CENTS, app.language))).toBeVisible();
  await app.pressButton("common.continue");
  await app.confirmList("businesses");
  await answerExpensesSection(app);
  await answerIdentitySection(app);
  await expect(app.getButton("estimate.chipLabels.payment", { amountCents: -FREELANCER_RESULT_CENTS })).toBeVisible();

  await payAndFile(app);
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("a trade owner who charges VAT imports a bank file and files", async ({ app }) => {
    await startReturn(app, ["trade"]);
    await app.answerChoice("vatStatus", "regular");
    await describeBusiness(app, "trade", "Fahrradwerkstatt", "transactions");
    await app.answerMultiChoice("businessTopics");
    await importAndSort(app);
    await app.pressButton("common.continue");
    await app.answerInputs("tradeTaxRate", { tradeTaxRatePercent: "470 %" });
    await app.confirmList("businesses");
    await app.answerChoice("vatMethod", "cash");
    await app.answerInputs("unpaidPurchases");
    await app.expectText("hints.vatPaid", { amountCents: 9_000_00 });
    await app.answerInputs("vatAdvancePayments", { advancePaymentCents: "9.000" });
    await app.answerInputs("vatReturn");
    await app.answerChoice("healthInsuranceType", "statutoryWithoutSickPay");
    await app.answerInputs("healthPremiums", { basicHealthCents: "7.200", careCents: "1.800" });
    await app.answerMultiChoice("topics");
    await answerIdentitySection(app, { hasJob: false });

    await app.pressButton("estimate.chipLabels.payment", { amountCents: TRADER_TAX_CENTS });
    await app.expectText("business.vat.result.payment", { amountCents: VAT_BALANCE_CENTS });
    await app.expectText("business.otherTaxes.tradeTaxAmount", { amountCents: TRADE_TAX_CENTS });
    await app.expectText("business.otherTaxes.returnDueTitle");
    await app.pressButton("review.open");

    await payAndFile(app);
  });
});
