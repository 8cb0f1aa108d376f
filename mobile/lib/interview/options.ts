import type { Answers } from "@/lib/api/types";

import { isConditionMet } from "./conditions";
import { getAnswer, resolvePath } from "./paths";
import type { Field } from "./types";

/** A selected option stays on offer, so that the user can deselect it. */
export function listOfferedOptions(field: Field, itemId: string | null, answers: Answers, year: number): string[] {
  const selectedOptions = [getAnswer(answers, resolvePath(field.path, itemId))].flat();
  return field.options.filter((option) => {
    const condition = field.optionConditions[option];
    return !condition || selectedOptions.includes(option) || isConditionMet(condition, itemId, answers, year);
  });
}

export function toggleOption<Option>(selectedOptions: Option[], option: Option): Option[] {
  return selectedOptions.includes(option)
    ? selectedOptions.filter((other) => other !== option)
    : [...selectedOptions, option];
}
