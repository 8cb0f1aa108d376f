import { useLocalSearchParams, useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { createDiscardEdits, createRemovalEdits } from "@/lib/interview/edits";
import {
  findItemStep,
  findNextStep,
  findPreviousStep,
  findResumeStep,
  isRedundantList,
  isStepOpen,
} from "@/lib/interview/navigation";
import { createStepKey } from "@/lib/interview/steps";
import type { Step } from "@/lib/interview/types";
import { getReturnPath } from "@/lib/returns/routes";
import { createReturnView, type ReturnView } from "@/lib/returns/view";
import { updateCachedReturn } from "@/lib/store/accountStore";

import { useAccount } from "./useAccount";
import { useStepBack } from "./useStepBack";

export interface StepNavigation {
  step: Step;
  openStep: (key: string) => void;
  goForward: () => void;
  goBack: () => void;
  removeItem: (itemId: string) => void;
}

/** The interview is one route. Its steps change in place, with a history of their own for the back button. */
export function useStepNavigation(view: ReturnView): StepNavigation {
  const router = useRouter();
  const { store, sync } = useAccount();
  const parameters = useLocalSearchParams<{ step?: string; until?: string }>();
  const isCorrection = parameters.until !== undefined;
  const fallbackStep = findResumeStep(view.steps, view.lastStepKey, view.answers) ?? view.steps[0];
  const [visitedKeys, setVisitedKeys] = useState([parameters.step ?? fallbackStep.key]);
  const [wasOpenByKey] = useState(
    () => new Map(view.steps.map((other) => [other.key, isStepOpen(other, view.answers)])),
  );
  // A later answer, also one from another device, can hide a visited step.
  const history = visitedKeys.flatMap((key) => view.steps.find((other) => other.key === key) ?? []);
  const step = history.at(-1) ?? fallbackStep;

  useEffect(() => {
    if (!isCorrection) updateCachedReturn(store, view.id, () => ({ lastStepKey: step.key }));
  }, [isCorrection, step.key, store, view.id]);

  /** Returning to a step, as to a list after one of its items, drops the history since then. */
  function openStep(key: string): void {
    const index = visitedKeys.indexOf(key);
    setVisitedKeys(index < 0 ? [...visitedKeys, key] : visitedKeys.slice(0, index + 1));
  }

  // The answer that was just saved can reveal or hide steps, and view does not include it yet.
  const readLatestView = (): ReturnView => createReturnView(store.getState().returnsById[view.id]);

  /** A correction goes on up to its last step, and after that only to the steps that its answers have added or reopened. */
  function findCorrectionStep({ steps, answers }: ReturnView): Step | undefined {
    const nextStep = findNextStep(steps, step, answers);
    const lastIndex = steps.findIndex(({ key }) => key === parameters.until);
    if (nextStep && (steps.indexOf(nextStep) <= lastIndex || isStepOpen(nextStep, answers))) return nextStep;
    const isNewlyRequired = (other: Step): boolean =>
      !wasOpenByKey.has(other.key) || (!wasOpenByKey.get(other.key) && isStepOpen(other, answers));
    return findNextStep(
      steps.filter((other) => other.key === step.key || isNewlyRequired(other)),
      step,
      answers,
    );
  }

  /** Whoever has just entered their only employer is not asked again for further ones. Later visits show the list. */
  function findInterviewStep({ steps, answers }: ReturnView): Step | undefined {
    const nextStep = findNextStep(steps, step, answers);
    const firstItemKey = step.parent && createStepKey(step.parent.pages[0], step.itemId);
    const isItemNew = !!firstItemKey && visitedKeys.includes(firstItemKey) && wasOpenByKey.get(firstItemKey) !== false;
    return nextStep && isItemNew && isRedundantList(nextStep, answers)
      ? findNextStep(steps, nextStep, answers)
      : nextStep;
  }

  function goForward(): void {
    const latestView = readLatestView();
    const nextStep = isCorrection ? findCorrectionStep(latestView) : findInterviewStep(latestView);
    if (nextStep) {
      openStep(nextStep.key);
      return;
    }
    Keyboard.dismiss();
    if (isCorrection) router.back();
    else router.dismissTo(getReturnPath(view.id, "review"));
  }

  /** Removing the last required item also removes its list. */
  function removeItem(itemId: string): void {
    const itemStep = findItemStep(view.steps, step, view.answers);
    sync.saveEdits(view.id, createRemovalEdits(itemStep, itemId, view.answers, view.year));
    const listStep = readLatestView().steps.find(({ entry }) => entry === (step.parent ?? step.entry));
    if (listStep) openStep(listStep.key);
    else goForward();
  }

  function goBack(): void {
    const previousStep = history.at(-2) ?? (isCorrection ? undefined : findPreviousStep(view.steps, step.key));
    if (!previousStep) {
      router.back();
      return;
    }
    if (previousStep.entry === step.parent) sync.saveEdits(view.id, createDiscardEdits(step, view.answers));
    setVisitedKeys((history.length > 1 ? history.slice(0, -1) : [previousStep]).map(({ key }) => key));
  }

  useStepBack(goBack);

  return { step, openStep, goForward, goBack, removeItem };
}
