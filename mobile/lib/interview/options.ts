import type { Answers } from "@/lib/api/types";

import { isConditionMet } from "./conditions";
import type { Field } from "./types";

export function listOfferedOptions(field: Field, answers: Answers, year: number): string[] {
  return field.options.filter((option) => {
    const condition = field.optionConditions[option];
    return !condition || isConditionMet(condition, answers, year);
  });
}

export function toggleOption<Option>(selectedOptions: Option[], option: Option): Option[] {
  return selectedOptions.includes(option)
    ? selectedOptions.filter((other) => other !== option)
    : [...selectedOptions, option];
}
