import { deleteAnswers } from "@/lib/interview/paths";
import { createReturnView } from "@/lib/returns/view";

import { FAMILY } from "../../../dev/testing/households";
import { changeAnswers, createView } from "../../../dev/testing/views";

it("reuses the evaluation when a change does not affect the answers", () => {
  const view = createView(FAMILY);
  const movedView = createReturnView({ ...view, lastStepKey: "religion" });
  expect(movedView.estimate).toBe(view.estimate);
  expect(movedView.lastStepKey).toBe("religion");
});

it("evaluates again after an edit", () => {
  const edit = { type: "set", path: "taxpayer.homeOfficeDayCount", value: 7 } as const;
  const editedView = createReturnView({ ...createView(FAMILY), pendingEdits: [edit] });
  expect(editedView.normalizedAnswers.taxpayer?.homeOfficeDayCount).toBe(7);
});

it("evaluates again for a new server copy", () => {
  const view = createView(FAMILY);
  const answers = changeAnswers(FAMILY, { "taxpayer.homeOfficeDayCount": 7 });
  const newView = createReturnView({ ...view, serverCopy: { ...view.serverCopy, answers } });
  expect(newView.normalizedAnswers.taxpayer?.homeOfficeDayCount).toBe(7);
});

describe("deleteAnswers", () => {
  const createAnswers = () => ({ children: { a: { firstName: "Mia", childcareCents: 1 }, b: { childcareCents: 2 } } });

  it("deletes answers from several items", () => {
    const paths = ["children.a.childcareCents", "children.b.childcareCents"];
    expect(deleteAnswers(createAnswers(), paths)).toEqual({ children: { a: { firstName: "Mia" }, b: {} } });
  });

  it("deletes a collection together with a path inside it", () => {
    expect(deleteAnswers(createAnswers(), ["children.a.firstName", "children"])).toEqual({});
  });

  it("does not mutate answers", () => {
    const answers = createAnswers();
    deleteAnswers(answers, ["children.a.firstName"]);
    expect(answers).toEqual(createAnswers());
  });
});
