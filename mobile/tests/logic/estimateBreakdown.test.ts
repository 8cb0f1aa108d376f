import type { Answers } from "@/lib/api/types";
import { calculateAverageRateBasisPoints, getSummaryContext, listBreakdownParts } from "@/lib/estimate/breakdown";
import { sumBy } from "@/lib/tax/money";

import { FAMILY, INVESTOR, INVESTOR_RESULT_CENTS, STUDENT } from "../../../dev/testing/households";
import { createView } from "../../../dev/testing/views";

function listParts(answers: Answers) {
  return listBreakdownParts(createView(answers).estimate!);
}

it.each(Object.entries({ FAMILY, INVESTOR, STUDENT }))("adds each part of %s up to its total", (_name, answers) => {
  const parts = listParts(answers);
  expect(parts.map(({ lines }) => sumBy(lines, (line) => line.amountCents))).toEqual(
    parts.map(({ total }) => total.amountCents),
  );
});

it("ends with a positive payment when the tax exceeds the amount paid", () => {
  expect(listParts(INVESTOR)[2].total).toEqual({ key: "payment", amountCents: -INVESTOR_RESULT_CENTS });
});

it("summarizes a line without own costs as the flat allowance", () => {
  const line = listParts(INVESTOR)[0].lines.find(({ key }) => key === "specialExpenses")!;
  expect(getSummaryContext(line)).toBe("allowance");
});

it("rounds the average rate to a tenth of a percent", () => {
  // 15,034 of 81,937 is 18.348%.
  expect(calculateAverageRateBasisPoints(createView(FAMILY).estimate!)).toBe(18_30);
});

it("has an average rate of zero without taxable income", () => {
  expect(calculateAverageRateBasisPoints(createView(STUDENT).estimate!)).toBe(0);
});
