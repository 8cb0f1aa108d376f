// Expected values are derived from §§ 152, 233a, 238 and 239 AO and Art. 97 § 36 EGAO.
import {
  calculateInterest,
  calculateSurcharge,
  calculateUnpaidIncomeTax,
  countLateMonths,
  getInterestStartDate,
} from "@/lib/deadlines/lateCosts";

import { createSampleAnswers } from "../../../dev/testing/testServer";
import { changeAnswers, createView } from "../../../dev/testing/views";

it.each([
  ["2026-07-31", "2026-07-31", 0],
  ["2026-07-31", "2026-08-01", 1],
  ["2026-07-31", "2026-08-31", 1],
  ["2026-07-31", "2026-09-01", 2],
  ["2026-04-30", "2026-05-31", 1],
  ["2024-09-02", "2024-10-02", 1],
  ["2024-09-02", "2024-10-03", 2],
])("counts the months begun from %s to %s", (dueDate, filingDate, expectedCount) => {
  expect(countLateMonths(dueDate, filingDate)).toBe(expectedCount);
});

it.each([
  ["the minimum of €25 a month", 2_000_00, 6, 150_00],
  ["the minimum with nothing to pay", 0, 2, 50_00],
  ["0.25% a month", 20_000_00, 3, 150_00],
  ["rounding down of the total only", 12_345_00, 5, 154_00],
  ["the maximum of €25,000", 2_000_000_00, 6, 25_000_00],
])("applies %s to the surcharge", (_name, unpaidCents, monthCount, expectedCents) => {
  expect(calculateSurcharge(unpaidCents, monthCount)).toBe(expectedCents);
});

it.each([
  [2023, "2025-07-01"],
  [2024, "2026-06-01"],
  [2025, "2027-04-01"],
  [2026, "2028-04-01"],
])("starts interest for %d on %s", (year, expectedDate) => {
  expect(getInterestStartDate(year)).toBe(expectedDate);
});

it.each([
  ["nothing before the start", 10_000_00, 2025, "2027-01-10", 0],
  ["nothing for a month begun", 10_000_00, 2025, "2027-04-29", 0],
  ["0.3% for a full month", 10_000_00, 2025, "2027-04-30", 30_00],
  ["0.15% for 7 months of 2026 and 0.3% for 2 of 2027", 10_000_00, 2024, "2027-03-10", 165_00],
  ["2.7% of €1,000 on €1,049", 1_049_00, 2023, "2027-01-10", 27_00],
  ["nothing below €10", 3_000_00, 2025, "2027-04-30", 0],
])("charges as interest %s", (_name, unpaidCents, year, noticeDate, expectedCents) => {
  expect(calculateInterest(unpaidCents, year, noticeDate)).toBe(expectedCents);
});

describe("the unpaid income tax", () => {
  const calculateWithChanges = (changes: Record<string, unknown>) =>
    calculateUnpaidIncomeTax(createView(changeAnswers(createSampleAnswers(-2_000_00), changes)));

  it("ignores withheld Soli", () => {
    expect(calculateWithChanges({ "taxpayer.employments.item1.soliCents": 300_00 })).toBe(2_000_00);
  });

  it("falls by advance payments of income tax only", () => {
    const advanceTaxPayments = { incomeTaxCents: 500_00, soliCents: 100_00, churchTaxCents: 0 };
    expect(calculateWithChanges({ "household.topics": ["advanceTaxPayments"], advanceTaxPayments })).toBe(1_500_00);
  });

  it("is zero with a refund", () => {
    expect(calculateUnpaidIncomeTax(createView(createSampleAnswers(600_00)))).toBe(0);
  });

  it("is unknown without an estimate", () => {
    expect(calculateUnpaidIncomeTax(createView({ incomeTypes: ["employment"] }))).toBeUndefined();
  });
});
