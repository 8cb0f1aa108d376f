// What becomes of a loss in the user's other returns, § 10d EStG.
import type { Estimate } from "@/lib/api/types";
import { isMarried, type ReturnView } from "@/lib/returns/view";
import { allocateEuros, sumBy } from "@/lib/tax/money";
import { PERSON_ROLES, type Losses, type PersonRole } from "@/lib/tax/types";

import { estimateWithChanges } from "./whatIf";

const CARRY_BACK_YEAR_COUNT = 2;

export const LOSS_KINDS = ["generalCents", "shareCents", "capitalCents", "cryptoCents", "serviceCents"] as const;

export interface LossUse {
  year: number;
  usedCents: number;
  savingCents: number;
}

export interface LossMismatch {
  role: PersonRole;
  kind: keyof Losses;
  sourceYear: number;
  enteredCents: number;
  expectedCents: number;
}

function getDeductedLoss(estimate: Estimate): number {
  return -(estimate.lines.find((line) => line.key === "lossDeduction")?.amountCents ?? 0);
}

/** A later return may already carry this loss, so only an earlier one keeps the loss that it has entered. */
function calculateLossUse(target: ReturnView, lossCents: number, isCarryBack: boolean): LossUse {
  const path = "taxpayer.carriedLosses.generalCents";
  const ownCents = isCarryBack ? (target.normalizedAnswers.taxpayer?.carriedLosses?.generalCents ?? 0) : 0;
  const before = estimateWithChanges(target, { [path]: ownCents });
  const after = estimateWithChanges(target, { [path]: ownCents + lossCents });
  return {
    year: target.year,
    usedCents: getDeductedLoss(after) - getDeductedLoss(before),
    savingCents: after.resultCents - before.resultCents,
  };
}

/** Returns the years that would use the view's loss, in the order of the statute: back first, then forward. */
export function listLossUses(
  view: ReturnView,
  views: ReturnView[],
  isCarryBackWaived = !!view.answers.household?.waivesLossCarryBack,
): LossUse[] {
  const candidates = views.filter((other) => other.estimate).sort((first, second) => first.year - second.year);
  const earliestYear = isCarryBackWaived ? view.year : view.year - CARRY_BACK_YEAR_COUNT;
  const targets = [
    ...candidates.filter(({ year }) => earliestYear <= year && year < view.year).reverse(),
    ...candidates.filter(({ year }) => year > view.year),
  ];
  const uses: LossUse[] = [];
  let remainingCents = view.estimate?.lossCents ?? 0;
  for (const target of targets) {
    const use = calculateLossUse(target, remainingCents, target.year < view.year);
    if (use.usedCents > 0) uses.push(use);
    remainingCents -= use.usedCents;
  }
  return uses;
}

/** How much more tax the loss saves in the user's other returns if it skips the earlier years. */
export function calculateWaiverGain(view: ReturnView, views: ReturnView[]): number {
  const sumSavings = (isCarryBackWaived: boolean): number =>
    sumBy(listLossUses(view, views, isCarryBackWaived), (use) => use.savingCents);
  return sumSavings(true) - sumSavings(false);
}

/** The latest earlier return with an estimate. Its balances include those of the years before it. */
export function findLossSource(view: ReturnView, views: ReturnView[]): ReturnView | undefined {
  return views.filter((other) => other.year < view.year && other.estimate).sort((a, b) => b.year - a.year)[0];
}

/** Returns the balances that source leaves to later years, after its loss has gone back to the user's earlier ones. */
export function calculateCarriedLosses(source: ReturnView, views: ReturnView[]): Record<PersonRole, Losses> {
  const [taxpayer, spouse] = PERSON_ROLES.map((role): Losses => source.estimate?.remainingLosses?.[role] ?? {});
  const carriedBackCents = listLossUses(source, views)
    .filter(({ year }) => year < source.year)
    .reduce((sum, { usedCents }) => sum + usedCents, 0);
  const balancesCents = [taxpayer.generalCents ?? 0, spouse.generalCents ?? 0];
  const [taxpayerCents, spouseCents] = allocateEuros(
    balancesCents[0] + balancesCents[1] - carriedBackCents,
    balancesCents,
  );
  return { taxpayer: { ...taxpayer, generalCents: taxpayerCents }, spouse: { ...spouse, generalCents: spouseCents } };
}

export function listLossMismatches(view: ReturnView, views: ReturnView[]): LossMismatch[] {
  const source = findLossSource(view, views);
  if (!source) return [];
  const expectedLosses = calculateCarriedLosses(source, views);
  const roles = PERSON_ROLES.slice(0, isMarried(view) ? 2 : 1);
  return roles
    .flatMap((role) =>
      LOSS_KINDS.map((kind) => ({
        role,
        kind,
        sourceYear: source.year,
        enteredCents: view.visibleAnswers[role]?.carriedLosses?.[kind] ?? 0,
        expectedCents: expectedLosses[role][kind] ?? 0,
      })),
    )
    .filter(({ enteredCents, expectedCents }) => enteredCents !== expectedCents);
}
