import type { Answers } from "@/lib/api/types";
import { applyEdits, createChoiceEdits, createRemovalEdits } from "@/lib/interview/edits";
import { evaluateAnswers } from "@/lib/interview/evaluation";
import { findNextStep, findResumeStep, isRedundantList } from "@/lib/interview/navigation";
import { deleteAnswer, setAnswer } from "@/lib/interview/paths";
import type { Step } from "@/lib/interview/types";

import { FAMILY, FREELANCER, INVESTOR } from "../../../dev/testing/households";
import { createSampleAnswers } from "../../../dev/testing/testServer";

function listSteps(answers: Answers, year = 2026) {
  return evaluateAnswers(answers, year, "").steps;
}

/** Eligibility has answered the first page. An optional collection with items shows its page before and after them. */
function countPages(steps: Step[]): number {
  const isShownTwice = ({ entry, itemIds }: Step) =>
    entry.type === "collection" && entry.itemConditions.length === 0 && itemIds.length > 0;
  return steps.length - 1 + steps.filter(isShownTwice).length;
}

function findStep(answers: Answers, key: string, year = 2026): Step {
  return listSteps(answers, year).find((step) => step.key === key)!;
}

function findNextKey(answers: Answers, key: string, year = 2026) {
  return findNextStep(listSteps(answers, year), findStep(answers, key, year), answers)?.key;
}

it("needs at most 8 pages for the first estimate, even for a church member with benefits", () => {
  const household = { maritalStatus: "single", circumstances: ["wageReplacement"] } as Answers["household"];
  const steps = listSteps({ incomeTypes: ["employment"], household, taxpayer: { religion: "catholic" } });
  const lastIndex = steps.findLastIndex((step) => step.visibleFields.some((field) => field.isNeededForEstimate));
  expect(countPages(steps.slice(0, lastIndex + 1))).toBeLessThanOrEqual(8);
});

it("takes a single employee with a commute and home office through at most 30 pages", () => {
  const answers = setAnswer(createSampleAnswers(), "taxpayer.workExpenses", {});
  expect(countPages(listSteps(answers))).toBeLessThanOrEqual(30);
});

it("shows only the sections that the income types call for", () => {
  const steps = listSteps({ incomeTypes: ["rental"], household: { maritalStatus: "single", circumstances: [] } });
  expect([...new Set(steps.map((step) => step.sectionId))]).toEqual(["personal", "rental", "expenses", "identity"]);
});

it.each([
  ["a family", FAMILY],
  ["an investor", INVESTOR],
  ["a freelancer", FREELANCER],
])("asks %s for no expense before the first estimate", (_, answers) => {
  const steps = listSteps(answers);
  const lastIndex = steps.findLastIndex((step) => step.visibleFields.some((field) => field.isNeededForEstimate));
  expect(lastIndex).toBeLessThan(steps.findIndex((step) => step.sectionId === "expenses"));
});

it("asks only for the children's names and birth dates before the wages", () => {
  const steps = listSteps(FAMILY).filter(({ sectionId, parent }) => sectionId === "personal" && parent);
  expect(steps.map(({ key }) => key)).toEqual(["childName.item1", "childName.item2"]);
});

it("does not skip an answered page of an item that no list leads to", () => {
  expect(findNextKey(FAMILY, "childTopics.item1")).toBe("parentage.item2");
});

it("asks for address, tax number and IBAN last", () => {
  const keys = listSteps(createSampleAnswers()).map(({ key }) => key);
  expect(keys.slice(-3)).toEqual(["address", "taxNumber", "iban"]);
});

it("continues after a page that its own alternative has hidden", () => {
  const current = findStep(createSampleAnswers(), "taxNumber");
  const answers = setAnswer(createSampleAnswers(), "taxOffice.hasTaxNumber", false);
  expect(findNextStep(listSteps(answers), current, answers)?.key).toBe("officeNumber");
});

it("adds employment to the income types for a mini-job with a wage statement", () => {
  const answers: Answers = { incomeTypes: [], household: { circumstances: ["miniJob"] } };
  const step = findStep(answers, "miniJob");
  const edits = createChoiceEdits(step, step.visibleFields[0], "wageStatement", answers);
  expect(applyEdits(answers, edits).answers.incomeTypes).toEqual(["employment"]);
});

it("does not take the wedding day for the day of widowhood", () => {
  const step = findStep(FAMILY, "maritalStatus");
  const edits = createChoiceEdits(step, step.visibleFields[0], "widowed", FAMILY);
  expect(applyEdits(FAMILY, edits).answers.household?.maritalStatusDate).toBeUndefined();
});

it("asks for a property's depreciation before the costs that the estimate waits for", () => {
  expect(findNextKey(INVESTOR, "building.item1")).toBe("rentalCosts.item1");
});

it("retracts an income type when its last item is removed", () => {
  const edits = createRemovalEdits(findStep(INVESTOR, "rentals"), "item1", INVESTOR, 2026);
  expect(applyEdits(INVESTOR, edits).answers.incomeTypes).not.toContain("rental");
});

it.each([
  [2024, "separateSeverance.item1"],
  [2025, "severance.item1"],
])("asks for severance as the statement of %d prints it", (year, expectedKey) => {
  const answers = setAnswer(createSampleAnswers(), "taxpayer.employments.item1.furtherLines", ["severance"]);
  expect(findNextKey(answers, "furtherLines.item1", year)).toBe(expectedKey);
});

it("skips complete items on the way from an edited item to its list", () => {
  const sample = createSampleAnswers();
  const answers = setAnswer(sample, "taxpayer.commutes.commute2", sample.taxpayer?.commutes?.commute1);
  expect(findNextKey(answers, "transportMode.commute1")).toBe("commutes");
});

it.each([
  [[], true],
  [["furtherEmployers"], false],
  [undefined, false],
])("with circumstances %j, finds the list of employers redundant: %s", (circumstances, expected) => {
  const answers = setAnswer(createSampleAnswers(), "household.circumstances", circumstances);
  expect(isRedundantList(findStep(answers, "employments"), answers)).toBe(expected);
});

it("resumes after the last step instead of at a postponed question", () => {
  const answers = ["household.federalState", "address"].reduce(deleteAnswer, createSampleAnswers());
  expect(findResumeStep(listSteps(answers), "name", answers)?.key).toBe("address");
});

it("retracts the declaration of a further employer when that employer is removed", () => {
  const answers = setAnswer(createSampleAnswers(), "household.circumstances", ["furtherEmployers"]);
  const edited = applyEdits(
    answers,
    createRemovalEdits(findStep(answers, "employments"), "item2", answers, 2026),
  ).answers;
  expect(edited.household?.circumstances).toEqual([]);
});

it("resumes at an answer that blocks the return", () => {
  const answers = setAnswer(deleteAnswer(createSampleAnswers(), "address"), "taxpayer.employments.item1.furtherLines", [
    "pensionPayments",
  ]);
  expect(findResumeStep(listSteps(answers), "address", answers)?.key).toBe("furtherLines.item1");
});
