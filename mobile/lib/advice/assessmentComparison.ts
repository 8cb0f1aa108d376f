import type { Estimate } from "@/lib/api/types";

import { estimateWithChanges, type EngineInput } from "./whatIf";

export const ASSESSMENT_TYPES = ["joint", "individual"] as const;
export type AssessmentType = (typeof ASSESSMENT_TYPES)[number];

export interface AssessmentComparison {
  estimates: Record<AssessmentType, Estimate>;
  recommendedType: AssessmentType;
  advantageCents: number;
}

/** Joint assessment is recommended on a tie, since it is one return. */
export function compareAssessments(input: EngineInput): AssessmentComparison {
  const joint = estimateWithChanges(input, { "household.assessmentType": "joint" });
  const individual = estimateWithChanges(input, { "household.assessmentType": "individual" });
  return {
    estimates: { joint, individual },
    recommendedType: individual.resultCents > joint.resultCents ? "individual" : "joint",
    advantageCents: Math.abs(joint.resultCents - individual.resultCents),
  };
}
