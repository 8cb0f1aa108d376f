import type { FiledLine, TaxNotice, TaxReturn } from "@/lib/api/types";
import { groupLines, parseFigure } from "@/lib/notice/figureForm";
import { getNoticeStep } from "@/lib/notice/notices";

function createLine(key: FiledLine["key"], canBeNegative = false): FiledLine {
  return { key, canBeNegative, term: "", filedCents: 0 };
}

describe("a typed figure", () => {
  it.each([
    ["52.000", createLine("grossWage"), 52_000_00],
    ["52.000,-", createLine("grossWage"), 52_000_00],
    ["-1.230", createLine("workExpenses"), 1_230_00],
    ["−2,748.00", createLine("totalIncome", true), -2_748_00],
    ["2.748-", createLine("rentalIncome", true), -2_748_00],
    ["-300", createLine("taxableIncome"), 0],
    ["0", createLine("taxCredits"), 0],
    ["−", createLine("totalIncome", true), undefined],
    [" ", createLine("soli"), undefined],
  ])("reads %s", (text, line, expectedCents) => {
    expect(parseFigure(text, line)).toEqual({ cents: expectedCents });
  });

  it("is an error if it is no amount", () => {
    expect(parseFigure("12,34,5", createLine("soli")).error?.key).toBe("amount");
  });
});

it("groups the lines by the totals of a notice", () => {
  const keys = ["grossWage", "totalIncome", "riester", "taxableIncome", "tariffTax", "incomeTax", "soli"] as const;
  expect(groupLines(keys.map((key) => createLine(key))).map(({ lines }) => lines.map(({ key }) => key))).toEqual([
    ["grossWage", "totalIncome"],
    ["riester", "taxableIncome"],
    ["tariffTax", "incomeTax"],
    ["soli"],
  ]);
});

describe("the next step", () => {
  const NOTICE = { objectionDueDate: "2027-02-18", figures: { workExpenses: 1 } };

  it.each([
    ["a better result", { verdict: "better" }, "finish"],
    ["an unchecked loss", { verdict: "lossUnchecked" }, "enterFigures"],
    ["no date", { notice: { objectionDueDate: null } }, "enterDate"],
    ["no figures", { notice: { figures: {} } }, "enterFigures"],
    ["figures that do not add up", { inconsistentKeys: ["result"] }, "enterFigures"],
    ["the last day", { today: "2027-02-18" }, "object"],
    ["the day after", { today: "2027-02-19" }, "requestCorrection"],
    ["an advisor", { advisorReview: { advisorName: "Martina" } }, "askAdvisor"],
    ["an advisor plan without an advisor", { advisorReview: { advisorName: null } }, "object"],
  ])("with %s", (_, values: Record<string, unknown>, expectedStep) => {
    const { verdict = "worse", inconsistentKeys = [], advisorReview = null, today = "2027-01-20", notice } = values;
    const taxNotice = { ...NOTICE, ...(notice as object), comparison: { verdict, inconsistentKeys } } as unknown;
    expect(getNoticeStep({ advisorReview } as TaxReturn, taxNotice as TaxNotice, today as string)).toBe(expectedStep);
  });
});
