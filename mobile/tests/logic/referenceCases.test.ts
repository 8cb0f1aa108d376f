import { calculateEstimate } from "@/lib/tax/estimate";

import { loadCases } from "../support/cases";

it.each(loadCases("tariff.jsonl"))("matches the ministry's program for $taxableIncomeEuro euros in $year", (row) => {
  // The wage is the taxable income plus the employee allowance and the special expense allowance.
  const grossWageCents = (row.taxableIncomeEuro + 1230 + (row.isJoint ? 72 : 36)) * 100;
  const household = { maritalStatus: row.isJoint ? "married" : "single" } as const;

  const estimate = calculateEstimate(
    { household, taxpayer: { employments: { job: { grossWageCents } } } },
    row.year,
    "",
  );

  expect(estimate).toMatchObject({ incomeTaxCents: row.incomeTaxEuro * 100, soliCents: row.soliCents });
});

it.each([...loadCases("gettsim.jsonl"), ...loadCases("published.jsonl")])("matches $id", (row) => {
  const estimate = calculateEstimate(row.answers, row.year, "");
  const names = Object.keys(row.expected) as (keyof typeof estimate)[];
  const deviationsCents = names.map((name) => Math.abs(Number(estimate[name]) - row.expected[name]));
  expect(Math.max(...deviationsCents)).toBeLessThanOrEqual(row.toleranceCents);
});
