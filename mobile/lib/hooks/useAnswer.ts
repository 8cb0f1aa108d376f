import { createBusinessKindEdits } from "@/lib/business/kind";
import { createChoiceEdits } from "@/lib/interview/edits";
import { getAnswer, resolvePath } from "@/lib/interview/paths";
import type { AnswerValue, Field, Step } from "@/lib/interview/types";
import type { ReturnView } from "@/lib/returns/view";

import { useAccount } from "./useAccount";

/** Returns the answer of one field, and the function that saves a new one. */
export function useAnswer(view: ReturnView, step: Step, field: Field): [unknown, (value: AnswerValue) => void] {
  const { sync } = useAccount();
  const answer = getAnswer(view.answers, resolvePath(field.path, step.itemId));

  function saveAnswer(value: AnswerValue): void {
    if (value === answer) return;
    const edits = createChoiceEdits(step, field, value, view.answers);
    sync.saveEdits(view.id, [...edits, ...createBusinessKindEdits(step, view)]);
  }

  return [answer, saveAnswer];
}
