import type { Answers, TaxReturn } from "@/lib/api/types";
import { setAnswer } from "@/lib/interview/paths";
import { createReturnView, type ReturnView } from "@/lib/returns/view";

export function changeAnswers(answers: Answers, changes: Record<string, unknown>): Answers {
  return Object.entries(changes).reduce((result, [path, value]) => setAnswer(result, path, value), answers);
}

export function createView(answers: Answers, year = 2026): ReturnView {
  const serverCopy = { id: String(year), year, status: "draft", answers } as TaxReturn;
  return createReturnView({
    serverCopy,
    pendingEdits: [],
    rejectedEdits: [],
    invalidTexts: {},
    lastStepKey: null,
    timeline: [],
  });
}
