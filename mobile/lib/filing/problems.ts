import type { TFunction } from "i18next";

import type { FilingProblem } from "@/lib/api/types";
import { findStepByPath } from "@/lib/interview/navigation";
import { isWithinPath } from "@/lib/interview/paths";
import type { Step } from "@/lib/interview/types";
import type { CachedReturn } from "@/lib/store/accountStore";

/** The server finds the problems, so one whose answer has a pending edit may be solved already. */
export function listFilingProblems({ serverCopy, pendingEdits }: CachedReturn): FilingProblem[] {
  return (serverCopy.filingProblems ?? []).filter(
    ({ answerPath }) => !answerPath || !pendingEdits.some(({ path }) => isWithinPath(path, answerPath)),
  );
}

export function findFilingProblem(cached: CachedReturn, path: string): FilingProblem | undefined {
  return listFilingProblems(cached).find(({ answerPath }) => answerPath === path);
}

export function describeFilingProblem({ code, limit }: FilingProblem, t: TFunction): string {
  return t(`filingProblems.${code}`, { limit });
}

/** Returns path or its nearest ancestor that has a step. A field can stem from an answer that no page asks. */
export function findNearestQuestion(steps: Step[], path: string | null): { path: string; step: Step } | undefined {
  if (!path) return undefined;
  const step = findStepByPath(steps, path);
  return step ? { path, step } : findNearestQuestion(steps, path.split(".").slice(0, -1).join("."));
}
