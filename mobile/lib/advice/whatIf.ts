import type { Answers, Estimate } from "@/lib/api/types";
import { setAnswer } from "@/lib/interview/paths";
import { calculateEstimate } from "@/lib/tax/estimate";

export interface EngineInput {
  normalizedAnswers: Answers;
  year: number;
}

/** Runs the engine with some answers replaced, by path. Nothing is stored. */
export function estimateWithChanges(
  { normalizedAnswers, year }: EngineInput,
  changes: Record<string, unknown>,
): Estimate {
  const answers = Object.entries(changes).reduce(
    (result, [path, value]) => setAnswer(result, path, value),
    normalizedAnswers,
  );
  return calculateEstimate(answers, year, "");
}
