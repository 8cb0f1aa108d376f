import type { Answers } from "@/lib/api/types";
import { applyEdits, createRemovalEdits } from "@/lib/interview/edits";
import { evaluateAnswers } from "@/lib/interview/evaluation";
import { findNextStep, findResumeStep } from "@/lib/interview/navigation";
import { deleteAnswer, setAnswer } from "@/lib/interview/paths";
import type { Collection } from "@/lib/interview/types";

import { createSampleAnswers } from "../../../dev/testing/testServer";

function listSteps(answers: Answers, year = 2026) {
  return evaluateAnswers(answers, year, "").steps;
}

it("needs at most 8 pages for the first estimate, even for a church member with benefits", () => {
  const steps = listSteps({ household: { circumstances: ["wageReplacement"] }, taxpayer: { religion: "catholic" } });
  const pageCount = steps.findLastIndex((step) => step.visibleFields.some((field) => field.isNeededForEstimate)) + 1;
  expect(pageCount).toBeLessThanOrEqual(8);
});

it("asks for address, tax ID and IBAN last", () => {
  expect(
    listSteps({})
      .slice(-3)
      .map(({ key }) => key),
  ).toEqual(["address", "taxId", "iban"]);
});

it.each([
  [2024, "separateSeverance.item1"],
  [2025, "severance.item1"],
])("asks for severance as the statement of %d prints it", (year, expectedKey) => {
  const answers = setAnswer(createSampleAnswers(), "taxpayer.employments.item1.furtherLines", ["severance"]);
  expect(findNextStep(listSteps(answers, year), "furtherLines.item1", answers)?.key).toBe(expectedKey);
});

it("skips complete items on the way from an edited item to its list", () => {
  const sample = createSampleAnswers();
  const answers = setAnswer(sample, "taxpayer.commutes.commute2", sample.taxpayer?.commutes?.commute1);
  expect(findNextStep(listSteps(answers), "transportMode.commute1", answers)?.key).toBe("commutes");
});

it("resumes after the last step instead of at a question that was put off", () => {
  const answers = ["household.federalState", "address"].reduce(deleteAnswer, createSampleAnswers());
  expect(findResumeStep(listSteps(answers), "name", answers)?.key).toBe("address");
});

it("retracts the declaration of a further employer when that employer is removed", () => {
  const answers = setAnswer(createSampleAnswers(), "household.circumstances", ["furtherEmployers"]);
  const collection = listSteps(answers).find(({ key }) => key === "employments")?.entry as Collection;
  const edited = applyEdits(answers, createRemovalEdits(collection, "item2", answers)).answers;
  expect(edited.household?.circumstances).toEqual([]);
});

it("resumes at an answer that blocks the return", () => {
  const answers = setAnswer(deleteAnswer(createSampleAnswers(), "address"), "household.maritalStatus", "married");
  expect(findResumeStep(listSteps(answers), "address", answers)?.key).toBe("maritalStatus");
});
