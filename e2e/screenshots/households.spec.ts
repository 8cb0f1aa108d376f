// Every question page, and the screens of couples, losses and carried-over answers.
import type { Answers } from "@/lib/api/types";

import { FAMILY, INVESTOR, STUDENT } from "../../dev/testing/households";
import { createSampleAnswers } from "../../dev/testing/testServer";
import { changeAnswers, createView } from "../../dev/testing/views";
import { createExhaustiveAnswers } from "../support/exhaustiveAnswers";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

/** Together, these returns show every page. */
const QUESTION_RETURNS: [number, Answers][] = [
  [
    2026,
    {
      household: { maritalStatus: "married" },
      taxpayer: { religion: "catholic", commutes: { a: {} }, workExpenses: { a: {} } },
    },
  ],
  [
    2024,
    {
      household: { maritalStatus: "widowed", maritalStatusDate: "2023-04-03", waivesLossCarryBack: true },
      taxpayer: {
        employments: { a: { source: "payslip" } },
        education: { stage: "withinEmployment" },
        rentals: { a: { depreciationMethod: "known", shortTermLet: { ownUseDayCount: 0 } } },
        foreign: { job: { stayDayCount: 90, arrangement: "branch" } },
      },
      taxOffice: { hasTaxNumber: false },
      bankAccount: { hasAccount: false },
    },
  ],
  [
    2025,
    {
      incomeTypes: [],
      household: { maritalStatus: "divorced", maritalStatusDate: "2021-06-01" },
      taxpayer: { education: { stage: "further" } },
    },
  ],
  [2025, { incomeTypes: [], household: { maritalStatus: "married", assessmentType: "joint" } }],
  [
    2023,
    {
      incomeTypes: [],
      household: {
        maritalStatus: "separated",
        maritalStatusDate: "2021-06-01",
        federalState: "RP",
        borderMove: "left",
        isSingleParent: false,
      },
      taxpayer: { religion: "otherTaxing", churchMonthCount: 5 },
      children: {
        a: { firstName: "Mia", birthDate: "2017-03-10" },
        b: {
          firstName: "Leon",
          birthDate: "2002-05-04",
          otherParent: "absent",
          adultStatus: "trainingAway",
          trainingStage: "furtherWithJob",
        },
      },
      deductions: { supportedPersons: { a: { residence: "group3", monthCount: 6, firstMonth: 7 } } },
      bankAccount: { iban: "CH9300762011623852957" },
    },
  ],
];

describeVariants((captureScreen) => {
  test("questions", async ({ app, page, server }) => {
    test.slow();
    const filer = await server.createFiler();
    const idsByYear = new Map<number, string>();
    for (const year of new Set(QUESTION_RETURNS.map(([year]) => year))) {
      idsByYear.set(year, (await filer.createReturn({ incomeTypes: [] }, year)).id);
    }
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    const capturedIds = new Set<string>();
    for (const [year, fixedAnswers] of QUESTION_RETURNS) {
      const [id, answers] = [idsByYear.get(year)!, createExhaustiveAnswers(fixedAnswers, year)];
      await filer.saveAnswers(id, answers);
      await page.reload();
      for (const { entry, key } of createView(answers, year).steps) {
        if (capturedIds.has(entry.id)) continue;
        capturedIds.add(entry.id);
        await app.replaceRoute(`/returns/${id}/interview?step=${key}`);
        await app.expectText("interview.why");
        await captureScreen(app, `question-${String(capturedIds.size).padStart(3, "0")}-${entry.id}`);
      }
    }
  });

  test("family", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(FAMILY);
    await app.signIn(filer.session.user.email);
    await app.pressButton("statuses.ready");
    await captureScreen(app, "family-overview");
    await app.pressButton("overview.estimate");
    await captureScreen(app, "family-estimate");
    await app.pressButton("estimate.lines.childAllowances.label");
    await app.getText(app.t("estimate.lines.childAllowances.explanation")).scrollIntoViewIfNeeded();
    await captureScreen(app, "family-estimate-children");
    await app.pressButton("estimate.showAnswers");
    await captureScreen(app, "family-estimate-answers");
    await page.reload();
    await app.pressButton("estimate.lines.workExpenses.label");
    await app.getText(app.t("estimate.lines.workExpenses.explanation")).scrollIntoViewIfNeeded();
    await captureScreen(app, "family-estimate-spouses");
    await app.scrollTo(app.t("estimate.parts.tax"));
    await captureScreen(app, "family-estimate-tax");
    await app.scrollTo(app.t("estimate.parts.result"));
    await captureScreen(app, "family-estimate-result");
    await app.scrollTo(app.t("suggestions.title"));
    await captureScreen(app, "family-estimate-suggestions");
    await page.goto(`/returns/${id}/interview?step=spouse-grossWage.item1`);
    await captureScreen(app, "family-spouse-question");
    await page.goto(`/returns/${id}/interview?step=assessmentType`);
    await app.selectOption("radio", "pages.assessmentType.options.individual.label");
    await captureScreen(app, "family-assessment");
    await app.pressButton("common.continue");
    await app.answerInputs("taxpayerShares");
    await page.goto(`/returns/${id}/review`);
    await app.pressButton("review.confirm");
    await app.pressButton("plans.continueWith", { name: "Standard" });
    await captureScreen(app, "family-submit");
    await app.submitReturn("Max");
    await app.expectText("status.headlines.submitted");
    await captureScreen(app, "family-status-individual");
    await page.goto(`/returns/${id}/estimate`);
    await app.scrollTo(app.t("assessment.individualResults"));
    await captureScreen(app, "family-estimate-filed");
  });

  test("investor", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const { id } = await filer.createReturn(INVESTOR);
    await app.signIn(filer.session.user.email);
    await app.pressButton("statuses.ready");
    await captureScreen(app, "investor-overview");
    await app.pressButton("overview.estimate");
    await captureScreen(app, "investor-estimate");
    await app.pressButton("estimate.lines.capitalTax.label");
    await app.getText(app.t("estimate.lines.capitalTax.explanation")).scrollIntoViewIfNeeded();
    await captureScreen(app, "investor-estimate-capital");
    await app.scrollTo(app.t("estimate.parts.result"));
    await captureScreen(app, "investor-estimate-result");
    await filer.saveAnswers(id, changeAnswers(INVESTOR, { "taxpayer.employments.item1.source": "payslip" }));
    await page.reload();
    await app.expectText("estimate.provisionalTitle");
    await captureScreen(app, "investor-estimate-provisional");
  });

  test("loss and carry-over", async ({ app, page, server }) => {
    const filer = await server.createFiler();
    const lowWage = { "household.circumstances": [], "taxpayer.employments.item1.printedGrossWageCents": 3_230_00 };
    await filer.createReturn(changeAnswers(STUDENT, lowWage), 2023);
    const lossReturn = await filer.createReturn(STUDENT, 2024);
    const laterReturn = await filer.createReturn(createSampleAnswers(), 2025);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await captureScreen(app, "loss-home");
    await page.goto(`/returns/${lossReturn.id}/estimate`);
    await captureScreen(app, "loss-estimate");
    await page.goto(`/returns/${lossReturn.id}/plan`);
    await app.expectText("plans.title");
    await captureScreen(app, "loss-plan");
    await page.goto(`/returns/${laterReturn.id}/review`);
    await captureScreen(app, "loss-review-mismatch");
    await page.goto("/eligibility");
    await app.selectOption("checkbox", "situations.employment");
    await app.pressButton("eligibility.start", { year: 2026 });
    await app.expectText("carryOver.text");
    await captureScreen(app, "carry-over");
  });
});
