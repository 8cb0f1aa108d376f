import type { Answers, TaxReturn } from "@/lib/api/types";
import { isStatementInput, listUnsyncedStatementPaths } from "@/lib/business/businesses";
import { applyEdits, type Edit } from "@/lib/interview/edits";
import { evaluateAnswers, type Evaluation } from "@/lib/interview/evaluation";
import type { CachedReturn } from "@/lib/store/accountStore";

import { isLocked } from "./status";

// The questions that reveal further income or an unsupported case. No figure is shown while one is put off.
const SCOPE_PATHS = [
  "household.maritalStatus",
  "taxpayer.religion",
  "spouse.religion",
  "household.circumstances",
  "household.spouseIncomeTypes",
  "household.spouseCircumstances",
  "household.isSingleParent",
];

/** A return as the user sees it: the server's copy with the pending edits applied, evaluated on the device. */
export interface ReturnView extends CachedReturn, Evaluation {
  id: string;
  year: number;
  status: TaxReturn["status"];
  answers: Answers;
  /** A pending edit can change a business's statement, which only the server derives. */
  hasStaleStatements: boolean;
  /** The reader is not the filer, so the taxpayer is named and no answer can be edited. */
  isAdvisorView?: boolean;
}

type DerivedState = Omit<ReturnView, keyof CachedReturn>;

// Every mounted screen reads the same returns, and most changes to the store leave their answers alone.
const LAST_DERIVATIONS = new WeakMap<TaxReturn, { pendingEdits: Edit[]; state: DerivedState }>();

function deriveState({ serverCopy, pendingEdits }: CachedReturn): DerivedState {
  const { id, year } = serverCopy;
  const isFiled = isLocked(serverCopy);
  const { answers } = applyEdits(serverCopy.answers, isFiled ? [] : pendingEdits);
  const evaluation = evaluateAnswers(answers, year, new Date().toISOString());
  const isIncomplete = evaluation.missingFields.length > 0 || evaluation.blockReasons.length > 0;
  const estimateGaps = [
    ...evaluation.estimateGaps,
    ...listUnsyncedStatementPaths(evaluation.visibleAnswers),
    ...SCOPE_PATHS.filter((path) => evaluation.missingFields.includes(path)),
  ];
  const liveEstimate = estimateGaps.length === 0 ? evaluation.estimate : null;
  return {
    ...evaluation,
    id,
    year,
    answers,
    estimateGaps,
    hasStaleStatements: !isFiled && pendingEdits.some(({ path }) => isStatementInput(path, evaluation.visibleAnswers)),
    status: !isFiled && pendingEdits.length > 0 && isIncomplete ? "draft" : serverCopy.status,
    // Filing freezes the estimate, whatever a later engine would compute.
    estimate: isFiled ? serverCopy.estimate : liveEstimate,
  };
}

/** Evaluates the answers only if serverCopy or pendingEdits is another object than in the last call. */
export function createReturnView(cached: CachedReturn): ReturnView {
  const { serverCopy, pendingEdits } = cached;
  const last = LAST_DERIVATIONS.get(serverCopy);
  const state = last?.pendingEdits === pendingEdits ? last.state : deriveState(cached);
  LAST_DERIVATIONS.set(serverCopy, { pendingEdits, state });
  return { ...cached, ...state };
}

export function isMarried(view: ReturnView): boolean {
  return view.answers.household?.maritalStatus === "married";
}
