import type { Answers, RecognizedLine } from "@/lib/api/types";
import { findStatementStep } from "@/lib/documents/links";
import { createStatementEdits, listIgnoredAmounts, previewEdits } from "@/lib/documents/statementEdits";
import { isUnclear, mapStatementFields } from "@/lib/documents/statementFields";
import { deleteAnswer, getAnswer, setAnswer } from "@/lib/interview/paths";
import { createReturnView } from "@/lib/returns/view";
import type { CachedReturn } from "@/lib/store/accountStore";

import { createSampleAnswers } from "../../../dev/testing/testServer";

const ITEM_PATH = "taxpayer.employments.item1";
const LINE_NUMBERS =
  "3 4 5 6 7 8 9 10 11 12 13 14 15 16a 16b 17 18 19 20 21 22a 22b 23a 23b 24a 24b 24c 25 26 27".split(" ");
const ANSWERS_WITHOUT_EMPLOYMENT = deleteAnswer(createSampleAnswers(), "taxpayer.employments");

interface Options {
  answers?: Answers;
  year?: number;
}

/** Confirms a statement as it was recognized. Lines 3 and 4 have amounts, and those not in changedLines are empty. */
function confirmStatement(changedLines: Record<string, number | "unreadable">, options: Options = {}) {
  const { answers = ANSWERS_WITHOUT_EMPLOYMENT, year = 2026 } = options;
  const lines: Record<string, RecognizedLine> = Object.fromEntries(
    LINE_NUMBERS.map((number) => [number, { status: "empty" }]),
  );
  for (const [number, value] of Object.entries({ 3: 52_000_00, 4: 7_290_00, ...changedLines })) {
    lines[number] = typeof value === "number" ? { status: "read", amountCents: value } : { status: value };
  }
  const view = createReturnView({
    serverCopy: { year, answers, status: "draft" },
    pendingEdits: [],
  } as unknown as CachedReturn);
  const header = { employerName: "Südwind AG", taxClass: "I" as const };
  const fields = mapStatementFields({ ...header, year, lines }, findStatementStep(view.steps, ITEM_PATH)!, year);
  const amountsByLine = Object.fromEntries(
    fields.lines.map((line) => [line.number, isUnclear(line) ? null : (line.amountCents ?? 0)]),
  );
  const editedView = previewEdits(view, createStatementEdits(fields, { ...header, amountsByLine }, view));
  return { fields, editedView, employment: getAnswer(editedView.answers, ITEM_PATH) };
}

it("creates the employment and leaves none of its questions open", () => {
  const { editedView, employment } = confirmStatement({ "22a": 4_836_00, 25: 4_550_00 });
  expect(employment).toMatchObject({
    employerName: "Südwind AG",
    wageTaxCents: 7_290_00,
    soliCents: 0,
    furtherLines: [],
  });
  expect(editedView.missingFields.filter((path) => path.startsWith(ITEM_PATH))).toEqual([]);
});

it("ends a provisional estimate from a payslip", () => {
  const answers = setAnswer(createSampleAnswers(), `${ITEM_PATH}.source`, "payslip");
  expect(confirmStatement({}, { answers }).employment).not.toHaveProperty("source");
});

it("leaves an unreadable line open", () => {
  expect(confirmStatement({ 4: "unreadable" }).editedView.missingFields).toContain(`${ITEM_PATH}.wageTaxCents`);
});

it("selects the option of a further line that has an amount", () => {
  expect(confirmStatement({ 17: 588_00 }).employment).toMatchObject({
    furtherLines: ["commuteSubsidy"],
    taxFreeCommuteSubsidyCents: 588_00,
    flatTaxedCommuteSubsidyCents: 0,
  });
});

it("has the interview ask for an unreadable further line", () => {
  expect(confirmStatement({ 15: "unreadable" }).editedView.missingFields).toContain(
    `${ITEM_PATH}.wageReplacementCents`,
  );
});

it.each([
  ["8", "pensionPayments"],
  ["9", "pensionPayments"],
  ["16a", "exemptForeignWage"],
  ["16b", "exemptForeignWage"],
])("selects for an amount in line %s the option %s", (number, option) => {
  expect(confirmStatement({ [number]: 1_000_00 }).employment).toMatchObject({ furtherLines: [option] });
});

it("takes the severance lines of 2024", () => {
  expect(confirmStatement({ 10: 9_000_00, 11: 2_000_00 }, { year: 2024 }).employment).toMatchObject({
    furtherLines: ["severance"],
    severancePayCents: 9_000_00,
    severanceWageTaxCents: 2_000_00,
  });
});

it("keeps no further line of an earlier statement", () => {
  const { editedView } = confirmStatement({ 17: 588_00 });
  const { employment } = confirmStatement({}, { answers: editedView.answers });
  expect(employment).toMatchObject({ furtherLines: [] });
  expect(employment).not.toHaveProperty("taxFreeCommuteSubsidyCents");
});

it("reports church tax of a filer who is in no church", () => {
  const { fields, editedView } = confirmStatement({ 6: 656_10 });
  expect(listIgnoredAmounts(fields, editedView)).toMatchObject([
    { amountCents: 656_10, causePath: "taxpayer.religion" },
  ]);
});

it("counts church tax of a member", () => {
  const answers = setAnswer(ANSWERS_WITHOUT_EMPLOYMENT, "taxpayer.religion", "catholic");
  const { fields, editedView } = confirmStatement({ 6: 656_10 }, { answers });
  expect(listIgnoredAmounts(fields, editedView)).toEqual([]);
});

it("lists an amount for which the interview has no question", () => {
  expect(confirmStatement({ 28: 1_900_00 }).fields.unusedLines).toMatchObject([
    { number: "28", amountCents: 1_900_00 },
  ]);
});
