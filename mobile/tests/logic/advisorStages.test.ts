import { getAdvisorStage } from "@/lib/advisor/stages";
import type { TaxReturn } from "@/lib/api/types";

it("has its own stage for a request after filing", () => {
  const taxReturn = { status: "assessed", nextAction: "answerAdvisor", advisorId: "a1" } as TaxReturn;
  expect(getAdvisorStage(taxReturn)).toBe("tasksAfterFiling");
});

it("has its own stage for a closed return whose advisor has left", () => {
  const taxReturn = { status: "closed", nextAction: "none", advisorId: null } as TaxReturn;
  expect(getAdvisorStage(taxReturn)).toBe("advisorLeft");
});

it("has its own stage for a notice that waits for the advisor's reply", () => {
  const taxReturn = { status: "closed", advisorId: "a1", advisorReview: { queueState: "advisorTurn" } } as TaxReturn;
  expect(getAdvisorStage(taxReturn)).toBe("objection");
});
