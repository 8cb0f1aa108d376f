import { useIsFocused, useLocalSearchParams, useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { BackHandler, Keyboard } from "react-native";

import { findNextStep, findPreviousStep, findResumeStep, isStepOpen } from "@/lib/interview/navigation";
import { getAnswer } from "@/lib/interview/paths";
import type { Step } from "@/lib/interview/types";
import { getReturnPath } from "@/lib/returns/routes";
import { createReturnView, type ReturnView } from "@/lib/returns/view";
import { updateCachedReturn } from "@/lib/store/accountStore";

import { useAccount } from "./useAccount";

export interface StepNavigation {
  step: Step;
  openStep: (key: string) => void;
  goForward: () => void;
  goBack: () => void;
}

/** The interview is one route. Its steps change in place, with a history of their own for the back button. */
export function useStepNavigation(view: ReturnView): StepNavigation {
  const router = useRouter();
  const { store, sync } = useAccount();
  const parameters = useLocalSearchParams<{ step?: string; mode?: string }>();
  const isCorrection = parameters.mode === "correction";
  const fallbackStep = findResumeStep(view.steps, view.lastStepKey, view.answers) ?? view.steps[0];
  const [visitedKeys, setVisitedKeys] = useState([parameters.step ?? fallbackStep.key]);
  // An answer from another device can hide the current step.
  const step = view.steps.find(({ key }) => key === visitedKeys.at(-1)) ?? fallbackStep;

  useEffect(() => {
    if (!isCorrection) updateCachedReturn(store, view.id, () => ({ lastStepKey: step.key }));
  }, [isCorrection, step.key, store, view.id]);

  function openStep(key: string): void {
    setVisitedKeys([...visitedKeys, key]);
  }

  function goForward(): void {
    // The answer that was just saved can reveal further steps, and view does not include it yet.
    const { steps, answers } = createReturnView(store.getState().returnsById[view.id]);
    const nextStep = findNextStep(steps, step.key, answers);
    if (nextStep && (!isCorrection || isStepOpen(nextStep, answers))) return openStep(nextStep.key);
    Keyboard.dismiss();
    if (isCorrection) router.back();
    else router.dismissTo(getReturnPath(view.id, "review"));
  }

  /** Backing out of an item that was just added takes it away again. */
  function discardEmptyItem(previousKey: string): void {
    const itemPath = `${step.parent?.path}.${step.itemId}`;
    const isEmpty = JSON.stringify(getAnswer(view.answers, itemPath)) === "{}";
    if (previousKey === step.parent?.id && isEmpty) sync.saveEdits(view.id, [{ type: "removeItem", path: itemPath }]);
  }

  function goBack(): void {
    const earlierKeys = visitedKeys
      .slice(0, -1)
      .filter((key) => key !== step.key && view.steps.some((other) => other.key === key));
    const previousKey = earlierKeys.at(-1) ?? (isCorrection ? undefined : findPreviousStep(view.steps, step.key)?.key);
    if (!previousKey) return router.back();
    discardEmptyItem(previousKey);
    setVisitedKeys(earlierKeys.length > 0 ? earlierKeys : [previousKey]);
  }

  const isFocused = useIsFocused();
  const handleHardwareBack = useEffectEvent(goBack);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleHardwareBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  return { step, openStep, goForward, goBack };
}
