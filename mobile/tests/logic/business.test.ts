import { createCarryOverEdits, listCarryOverGroups } from "@/lib/advice/carryOver";
import type { Answers, Asset, Transaction } from "@/lib/api/types";
import { createAssetInputs, createPurchaseTexts, parseAssetInputs } from "@/lib/business/assetForm";
import { findMissingAssets, listUnregisteredPurchases } from "@/lib/business/assets";
import { listBusinessEntries } from "@/lib/business/businesses";
import { createBusinessKindEdits } from "@/lib/business/kind";
import { canHaveReceipt } from "@/lib/documents/links";
import { CATEGORIES } from "@/lib/generated/bookkeeping";
import { createI18n } from "@/lib/i18n";
import { applyEdits, type Edit } from "@/lib/interview/edits";
import { listSummaryGroups } from "@/lib/returns/summary";
import { createReturnView, type ReturnView } from "@/lib/returns/view";

import { FREELANCER, FREELANCER_RESULT_CENTS, TRADER } from "../../../dev/testing/households";
import { changeAnswers, createView } from "../../../dev/testing/views";
import specification from "../../../server/openapi.json";

const i18n = createI18n("en");
const BUSINESS = "taxpayer.businesses.item1";
const CAMERA = FREELANCER.taxpayer!.businesses!.item1.assets!.camera;
const SYNCED = changeAnswers(FREELANCER, {
  [`${BUSINESS}.statement`]: {
    revenueCents: 12_400_00,
    expenseCents: 2_288_50,
    profitCents: 10_111_50,
    homeOfficeDayCount: 160,
  },
  "taxpayer.vatSummary": { reason: "withinLimits", turnoverCents: 12_400_00 },
});

function createEditedView(answers: Answers, path: string, value: string | number) {
  return createReturnView({ ...createView(answers), pendingEdits: [{ type: "set", path, value }] });
}

function carryOver(sourceAnswers: Answers, sourceYear: number, year: number) {
  const [source, view] = [createView(sourceAnswers, sourceYear), createView({ incomeTypes: ["selfEmployed"] }, year)];
  const edits = createCarryOverEdits(listCarryOverGroups(view, source, [source, view]), view.answers);
  return applyEdits(view.answers, edits).answers.taxpayer;
}

function addAsset(answers: Answers, changes: Partial<Asset>): Answers {
  return changeAnswers(answers, { [`${BUSINESS}.assets.camera`]: { ...CAMERA, ...changes } });
}

describe("the estimate on the device", () => {
  it("uses the synced statement and shares the home office days with the job", () => {
    expect(createView(SYNCED).estimate?.resultCents).toBe(FREELANCER_RESULT_CENTS);
  });

  it("keeps the synced totals and marks them as stale while an amount is pending", () => {
    const view = createEditedView(SYNCED, `${BUSINESS}.revenueCents`, 1_00);
    expect([view.estimate?.resultCents, view.hasStaleStatements]).toEqual([FREELANCER_RESULT_CENTS, true]);
  });

  it("is not stale while only the name is pending", () => {
    expect(createEditedView(SYNCED, `${BUSINESS}.label`, "Video").hasStaleStatements).toBe(false);
  });

  it("is withheld until typed totals have been synced once", () => {
    expect(createView(FREELANCER).estimate).toBeNull();
  });

  it("needs no statement for two plain totals", () => {
    const business = { kind: "selfEmployed", revenueCents: 5_000_00, expenseCents: 1_000_00 };
    const { estimate } = createView(changeAnswers(FREELANCER, { [BUSINESS]: business }));
    expect(estimate?.taxableIncomeCents).toBe(38_347_00 + 4_000_00);
  });
});

it("does not recreate a removed business for an edit of its assets", () => {
  const edit: Edit = { type: "set", path: `${BUSINESS}.assets.camera`, value: CAMERA };
  expect(applyEdits({}, [edit])).toEqual({ answers: {}, orphanedEdits: [edit] });
});

it("lists revenue, expenses and the VAT result in the summary", () => {
  const vatReturn = { annualVatCents: 19_00, balanceCents: -6_00 };
  const view = createView(changeAnswers(SYNCED, { "taxpayer.vatSummary.vatReturn": vatReturn }));
  const rows = listSummaryGroups(view, "en", i18n.t).flatMap((group) => group.rows);
  expect(rows.map(({ label, value }) => `${label}: ${value}`)).toEqual(
    expect.arrayContaining(["Revenue: €12,400.00", "Expenses: €2,288.50", "VAT after advance payments: €6.00 refund"]),
  );
});

describe("the VAT in the summary", () => {
  const view = createView(TRADER);

  function listVatRows(summarizedView: ReturnView): string[] {
    const group = listSummaryGroups(summarizedView, "en", i18n.t).find(({ title }) => title === "VAT");
    return group!.rows.map(({ label, value }) => `${label}: ${value}`);
  }

  it("follows the businesses", () => {
    const titles = listSummaryGroups(view, "en", i18n.t).map(({ title }) => title);
    expect(titles[titles.indexOf("VAT") - 1]).toBe("Self-employed · Fahrradwerkstatt");
  });

  it("has one row for a page whose amounts are all zero", () => {
    expect(listVatRows(view)).toContain("Unpaid bills from suppliers: None");
  });

  it("keeps a row for each zero amount in the advisor's view", () => {
    expect(listVatRows({ ...view, isAdvisorView: true })).toContain("VAT in bills open on 1 January: €0.00");
  });
});

it.each([
  ["previousTurnover", false],
  ["businessExpenses.item1", true],
])("offers a receipt at %s: %s", (stepKey, expected) => {
  const step = createView(FREELANCER).steps.find(({ key }) => key === stepKey);
  expect(canHaveReceipt(step!)).toBe(expected);
});

describe("the kind of the first business", () => {
  function answerVatStatus(answers: Answers, stepKey = "vatStatus") {
    const view = createView(answers);
    const step = view.steps.find(({ key }) => key === stepKey)!;
    return applyEdits(answers, createBusinessKindEdits(step, view)).answers;
  }

  it.each(["selfEmployed", "trade"] as const)("is %s if that is the only business income", (kind) => {
    expect(answerVatStatus({ incomeTypes: ["employment", kind] }).taxpayer?.businesses).toEqual({ item1: { kind } });
  });

  it("stays open with both income types", () => {
    expect(answerVatStatus({ incomeTypes: ["selfEmployed", "trade"] }).taxpayer).toBeUndefined();
  });

  it("keeps an answer that differs from the income type", () => {
    const answers = changeAnswers(FREELANCER, { [`${BUSINESS}.kind`]: "trade" });
    expect(answerVatStatus(answers)).toEqual(answers);
  });

  it("follows the spouse's income types for the spouse", () => {
    const answers: Answers = {
      incomeTypes: ["selfEmployed"],
      household: { maritalStatus: "married", spouseIncomeTypes: ["trade"] },
    };
    expect(answerVatStatus(answers, "spouse-vatStatus").spouse?.businesses).toEqual({ item1: { kind: "trade" } });
  });
});

describe("a payment for equipment", () => {
  const purchase = { bookingDate: "2026-07-20", grossCents: -2_499_00, includedVatCents: -399_00 } as Transaction;

  it("gives the VAT to the asset of an owner who charges none", () => {
    expect(createPurchaseTexts(purchase, false, "de")).toMatchObject({
      netCostCents: "2.100,00",
      unclaimedVatCents: "399,00",
    });
  });

  it("is registered once an asset has its net price", () => {
    expect(listUnregisteredPurchases([purchase], { assets: { camera: CAMERA } })).toEqual([]);
  });

  it("stays unregistered if the asset with its price belongs to another payment", () => {
    const cameraPayment = { ...purchase, bookingDate: CAMERA.purchaseDate };
    expect(listUnregisteredPurchases([purchase, cameraPayment], { assets: { camera: CAMERA } })).toEqual([purchase]);
  });
});

describe("carrying over", () => {
  const earlier = addAsset(SYNCED, { purchaseDate: "2024-07-15" });

  it("copies the assets and the turnover to the next year, without amounts", () => {
    const person = carryOver(earlier, 2025, 2026);
    expect(person?.businesses?.item1.assets).toEqual({ camera: { ...CAMERA, purchaseDate: "2024-07-15" } });
    expect(person?.vat).toEqual({ isFirstYear: false, previousTurnoverCents: 12_400_00 });
    expect(person?.businesses?.item1.revenueCents).toBeUndefined();
  });

  it("leaves out an asset that was sold", () => {
    const sold = addAsset(SYNCED, { purchaseDate: "2024-07-15", disposalDate: "2025-03-01" });
    expect(carryOver(sold, 2025, 2026)?.businesses?.item1.assets).toBeUndefined();
  });

  it("leaves out an asset that an earlier year has not bought yet", () => {
    expect(carryOver(SYNCED, 2026, 2025)?.businesses?.item1.assets).toBeUndefined();
  });

  it.each([
    ["lacks it", undefined, ["camera"]],
    ["has it under another id", { typed: { ...CAMERA, purchaseDate: "2024-07-15" } }, undefined],
  ])("offers last year's asset only as needed when the register %s", (_, assets, expectedIds) => {
    const view = createView(changeAnswers(SYNCED, { [`${BUSINESS}.assets`]: assets }));
    const missing = findMissingAssets(listBusinessEntries(view.answers)[0], view, [createView(earlier, 2025), view]);
    expect(missing?.assets.map(([assetId]) => assetId)).toEqual(expectedIds);
  });
});

describe("the asset form", () => {
  const inputs = createAssetInputs(CAMERA, "de");

  it("reads back what it shows", () => {
    expect(parseAssetInputs(inputs, 2026, i18n.t)).toEqual({ asset: CAMERA, errors: {} });
  });

  it.each([
    [{ netCostCents: "viel" }, "netCostCents"],
    [{ usefulLifeYearCount: "" }, "usefulLifeYearCount"],
    [{ purchaseDate: "1.1.2027" }, "purchaseDate"],
    [{ businessSharePercent: "5" }, "businessSharePercent"],
    [{ isDisposed: true, disposalDate: "1.7.2026" }, "disposalDate"],
  ])("refuses %j", (changes, name) => {
    expect(Object.keys(parseAssetInputs({ ...inputs, ...changes }, 2026, i18n.t).errors)).toEqual([name]);
  });
});

it("has a text for every category, line, notice and VAT reason", () => {
  const { StatementLine, IncomeSurplusStatement, VatSummary } = specification.components.schemas;
  const keyChoices = [
    ...Object.keys(CATEGORIES).map((key) => [`business.categories.${key}.description`]),
    ...StatementLine.properties.key.enum.map((key) => [`business.lines.${key}`, `business.categories.${key}.label`]),
    ...IncomeSurplusStatement.properties.notices.items.enum.map((key) => [`business.notices.${key}.text`]),
    ...VatSummary.properties.reason.anyOf[0].enum!.map((key) => [`business.vat.reasons.${key}`]),
  ];
  expect(keyChoices.filter((keys) => !i18n.exists(keys))).toEqual([]);
});
