import { prependItemCreation } from "@/lib/interview/edits";
import { getAnswer, resolvePath } from "@/lib/interview/paths";
import type { AnswerValue, Field, Step } from "@/lib/interview/types";
import type { ReturnView } from "@/lib/returns/view";

import { useAccount } from "./useAccount";

/** Returns the answer of one field, and the function that saves a new one. */
export function useAnswer(view: ReturnView, step: Step, field: Field): [unknown, (value: AnswerValue) => void] {
  const { sync } = useAccount();
  const path = resolvePath(field.path, step.itemId);
  const answer = getAnswer(view.answers, path);

  function saveAnswer(value: AnswerValue): void {
    if (value !== answer)
      sync.saveEdits(view.id, prependItemCreation(step, view.answers, [{ type: "set", path, value }]));
  }

  return [answer, saveAnswer];
}
