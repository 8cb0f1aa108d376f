import { findQuestion } from "@/lib/advisor/notes";
import { previewEffect } from "@/lib/advisor/proposals";

import { FAMILY } from "../../../dev/testing/households";
import { createView } from "../../../dev/testing/views";

it("previews an unknown effect for a proposal that only opens questions", () => {
  const view = createView(FAMILY);
  const topics = [...FAMILY.household!.topics!, "medical"];
  expect(previewEffect(findQuestion(view.steps, "household.topics")!, topics, view)).toBeNull();
});
