import { createSampleAnswers } from "../../dev/testing/testServer";
import { expect, test } from "../support/fixtures";
import { answerPersonalSection } from "../support/interview";

test("two employers give a figure only once both wages are entered", async ({ app, server }) => {
  const filer = await server.createFiler();
  await filer.createReturn();
  await app.signIn(filer.session.user.email);
  await app.pressButton("home.continueReturn");
  await answerPersonalSection(app, ["furtherEmployers"]);

  for (const employerName of ["Nordlicht GmbH", "Südwind AG"]) {
    await expect(app.getButton("estimateGaps.printedGrossWageCents.long")).toBeVisible();
    await app.answerInputs("employerName", { employerName });
    await app.answerInputs("grossWage", { printedGrossWageCents: "26000" });
    await app.answerInputs("withheldTaxes", { wageTaxCents: "4000" });
    await app.answerInputs("pensionContributions", { pensionEmployerCents: "2418", pensionEmployeeCents: "2418" });
    await app.answerInputs("healthContributions", {
      healthInsuranceCents: "2275",
      careInsuranceCents: "624",
      unemploymentInsuranceCents: "338",
    });
    await app.answerChoice("taxClass", "I");
    await app.answerMultiChoice("furtherLines");
  }

  // 52,000 - 1,230 - 10,452 - 36 = 40,282, on which the 2026 tariff is 7,299.
  await expect(app.getButton("estimate.chipLabels.refund", { amountCents: 8_000_00 - 7_299_00 })).toBeVisible();
});

test("changing work expenses from the estimate leads back to it", async ({ app, server }) => {
  const filer = await server.createFiler();
  await filer.createReturn(createSampleAnswers());
  await app.signIn(filer.session.user.email);
  await app.pressButton("statuses.ready");
  await app.pressButton("overview.estimate");
  await app.pressButton("estimate.lines.workExpenses.label");
  await app.pressButton("estimate.showAnswers");

  await app.pressButton("pages.commuteRoute.fields.dayCount");
  await app.answerInputs("commuteRoute", { dayCount: "100" });

  await app.expectText("estimate.details.commute", { distanceKm: 28, count: 100 });
});
