import { compareAssessments } from "@/lib/advice/assessmentComparison";
import { createCarryOverEdits, listCarryOverGroups } from "@/lib/advice/carryOver";
import { calculateWaiverGain, listLossMismatches, listLossUses } from "@/lib/advice/lossOutlook";
import { listPaymentReasons } from "@/lib/advice/paymentReasons";
import { listSuggestions } from "@/lib/advice/suggestions";
import type { Answers } from "@/lib/api/types";
import { applyEdits } from "@/lib/interview/edits";

import { FAMILY, INVESTOR, STUDENT } from "../../../dev/testing/households";
import { createSampleAnswers } from "../../../dev/testing/testServer";
import { changeAnswers, createView } from "../../../dev/testing/views";

// 4,000 + 600 + 12 km × 0.30 × 120 + 100 × 6 - 3,000.
const LOSS_2025_CENTS = 2_632_00;
const LOSS_VIEW = createView(STUDENT, 2025);
const LOW_EARNER = changeAnswers(STUDENT, {
  "household.circumstances": [],
  "taxpayer.employments.item1.printedGrossWageCents": 3_230_00,
});

function carryOver(
  source: Answers,
  sourceYear: number,
  year: number,
  answers: Answers = { incomeTypes: source.incomeTypes },
) {
  const views = [createView(answers, year), createView(source, sourceYear)];
  return applyEdits(answers, createCarryOverEdits(listCarryOverGroups(views[0], views[1], views), answers)).answers;
}

describe("assessment comparison", () => {
  it("recommends joint assessment for unequal wages", () => {
    expect(compareAssessments(createView(FAMILY)).recommendedType).toBe("joint");
  });

  it("recommends individual assessment when one spouse has only large benefits", () => {
    // On a taxable income near 55,000, the splitting rate with 80,000 in benefits is 25%, and the basic rate 22%.
    const changes = {
      "household.spouseIncomeTypes": [],
      "household.spouseCircumstances": ["wageReplacement"],
      "spouse.wageReplacementCents": 80_000_00,
    };
    expect(compareAssessments(createView(changeAnswers(FAMILY, changes))).recommendedType).toBe("individual");
  });
});

describe("suggestions", () => {
  it("values household services at a fifth of the example", () => {
    expect(listSuggestions(createView(createSampleAnswers()))).toContainEqual(
      expect.objectContaining({ id: "householdServices", gainCents: 80_00 }),
    );
  });

  it("leaves out what the return already claims", () => {
    expect(listSuggestions(createView(FAMILY)).map(({ id }) => id)).not.toContain("donations");
  });

  it("has none for a return without tax", () => {
    expect(listSuggestions(createView(LOW_EARNER)).filter(({ id }) => id !== "commute")).toEqual([]);
  });
});

describe("loss outlook", () => {
  it("shows that a year of low income uses the loss without saving tax", () => {
    expect(listLossUses(LOSS_VIEW, [createView(LOW_EARNER, 2024)])).toEqual([
      { year: 2024, usedCents: 2_000_00, savingCents: 0 },
    ]);
  });

  it("passes the rest of the loss on to a later year", () => {
    const uses = listLossUses(LOSS_VIEW, [createView(LOW_EARNER, 2024), createView(createSampleAnswers())]);
    expect(uses[1]).toMatchObject({ year: 2026, usedCents: LOSS_2025_CENTS - 2_000_00 });
  });

  it("skips earlier years once the carry-back is waived", () => {
    const view = createView(changeAnswers(STUDENT, { "household.waivesLossCarryBack": true }), 2025);
    expect(listLossUses(view, [createView(LOW_EARNER, 2024)])).toEqual([]);
  });

  it("values a waiver by the tax that the whole loss saves in the later year", () => {
    // The 2026 tariff is 6,495 on 38,347 - 632, and 5,884 on 38,347 - 2,632.
    const views = [createView(LOW_EARNER, 2024), createView(createSampleAnswers())];
    expect(calculateWaiverGain(LOSS_VIEW, views)).toBe(6_495_00 - 5_884_00);
  });

  it("flags a carried loss that differs from its source", () => {
    const changes = { "household.topics": ["carriedLosses"], "taxpayer.carriedLosses.generalCents": 2_000_00 };
    const mismatches = listLossMismatches(createView(changeAnswers(createSampleAnswers(), changes)), [LOSS_VIEW]);
    expect(mismatches).toEqual([expect.objectContaining({ enteredCents: 2_000_00, expectedCents: LOSS_2025_CENTS })]);
  });
});

describe("carry-over", () => {
  it("copies the commute without its days", () => {
    expect(carryOver(FAMILY, 2025, 2026).taxpayer?.commutes).toEqual({
      item1: { distanceKm: 32, transportMode: "car", workplaceAddress: "Markt 2, 53111 Bonn" },
    });
  });

  it("copies the employer without amounts", () => {
    expect(carryOver(FAMILY, 2025, 2026).taxpayer?.employments).toEqual({
      item1: { employerName: "Nordlicht GmbH", taxClass: "III" },
    });
  });

  it("copies the employer of the spouse", () => {
    expect(carryOver(FAMILY, 2025, 2026).spouse?.employments?.item1.employerName).toBe("Südwind AG");
  });

  it("makes the copied children visible", () => {
    expect(createView(carryOver(FAMILY, 2025, 2026)).visibleAnswers.children?.item2.firstName).toBe("Leon");
  });

  it("leaves out a child that was born after the target year", () => {
    const source = changeAnswers(FAMILY, { "children.item2.birthDate": "2026-01-05" });
    expect(Object.keys(carryOver(source, 2026, 2025).children ?? {})).toEqual(["item1"]);
  });

  it("leaves out a marriage after the target year", () => {
    const source = changeAnswers(FAMILY, { "household.maritalStatusDate": "2026-01-05" });
    expect(carryOver(source, 2026, 2025).household?.maritalStatus).toBeUndefined();
  });

  it("leaves out a property if the new return has no rental income", () => {
    expect(carryOver(INVESTOR, 2025, 2026, { incomeTypes: ["employment"] }).taxpayer?.rentals).toBeUndefined();
  });

  it("copies the loss of the previous year", () => {
    const { visibleAnswers } = createView(carryOver(STUDENT, 2025, 2026));
    expect(visibleAnswers.taxpayer?.carriedLosses?.generalCents).toBe(LOSS_2025_CENTS);
  });

  it("keeps an answer that the user has given", () => {
    expect(carryOver(FAMILY, 2025, 2026, { household: { federalState: "BY" } }).household?.federalState).toBe("BY");
  });
});

it("explains a payment due with the income that bore no withholding", () => {
  const view = createView(INVESTOR);
  expect(listPaymentReasons(view.estimate!, view.visibleAnswers)).toEqual([
    "untaxedRent",
    "untaxedCrypto",
    "untaxedCapital",
  ]);
});
