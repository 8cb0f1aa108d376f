import type { Answers, Estimate } from "@/lib/api/types";
import { calculateEstimate } from "@/lib/tax/estimate";

import { listBlockReasons, listEstimateGaps, listMissingFields } from "./completeness";
import { dropHiddenAnswers, normalizeAnswers } from "./normalization";
import { expandCatalog, isStepVisible } from "./steps";
import type { Step } from "./types";

export interface Evaluation {
  /** The visible steps. */
  steps: Step[];
  missingFields: string[];
  estimateGaps: string[];
  blockReasons: string[];
  normalizedAnswers: Answers;
  estimate: Estimate | null;
}

/** There is no estimate for a blocked case, or while a declared income lacks its amount. */
export function evaluateAnswers(answers: Answers, year: number, computedAt: string): Evaluation {
  const steps = expandCatalog(answers, year);
  const blockReasons = listBlockReasons(steps, answers);
  const estimateGaps = listEstimateGaps(steps, answers);
  const normalizedAnswers = normalizeAnswers(dropHiddenAnswers(answers, steps), year);
  const hasEstimate = blockReasons.length === 0 && estimateGaps.length === 0;
  return {
    steps: steps.filter(isStepVisible),
    missingFields: listMissingFields(steps, answers),
    estimateGaps,
    blockReasons,
    normalizedAnswers,
    estimate: hasEstimate ? calculateEstimate(normalizedAnswers, year, computedAt) : null,
  };
}
