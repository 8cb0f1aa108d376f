import type { Answers, Estimate } from "@/lib/api/types";
import { calculateEstimate } from "@/lib/tax/estimate";

import { listBlockReasons, listEstimateGaps, listMissingFields } from "./completeness";
import { dropHiddenAnswers, normalizeAnswers } from "./normalization";
import { Expansion } from "./steps";
import type { Step } from "./types";

export interface Evaluation {
  /** The visible steps. */
  steps: Step[];
  missingFields: string[];
  estimateGaps: string[];
  blockReasons: string[];
  visibleAnswers: Answers;
  normalizedAnswers: Answers;
  estimate: Estimate | null;
}

/** There is no estimate for a blocked case, or while a declared income lacks its amount. */
export function evaluateAnswers(answers: Answers, year: number, computedAt: string): Evaluation {
  const expansion = new Expansion(answers, year);
  const { steps } = expansion;
  const visibleAnswers = dropHiddenAnswers(answers, expansion);
  const blockReasons = listBlockReasons(steps, visibleAnswers);
  const estimateGaps = listEstimateGaps(steps, visibleAnswers);
  const normalizedAnswers = normalizeAnswers(visibleAnswers, year);
  const hasEstimate = blockReasons.length === 0 && estimateGaps.length === 0;
  return {
    steps,
    missingFields: listMissingFields(steps, visibleAnswers),
    estimateGaps,
    blockReasons,
    visibleAnswers,
    normalizedAnswers,
    estimate: hasEstimate ? calculateEstimate(normalizedAnswers, year, computedAt) : null,
  };
}
