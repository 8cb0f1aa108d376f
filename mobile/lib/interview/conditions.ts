import type { Answers } from "@/lib/api/types";
import { getYear } from "@/lib/tax/dates";

import { getAnswer, resolvePath } from "./paths";
import type { Condition } from "./types";

export function testValue({ operator, values, threshold }: Condition, value: unknown, year: number): boolean {
  if (operator === "includes") return values.some((option) => (value as unknown[]).includes(option));
  if (operator === "startsWith") return values.some((prefix) => (value as string).startsWith(prefix as string));
  if (operator === "isOneOf" || operator === "isNoneOf")
    return values.includes(value as string) === (operator === "isOneOf");
  const number = typeof value === "string" ? year - getYear(value) : (value as number);
  return number > threshold === (operator === "isAbove");
}

/** An unanswered path does not meet it. */
export function isConditionMet(condition: Condition, itemId: string | null, answers: Answers, year: number): boolean {
  const value = getAnswer(answers, resolvePath(condition.path, itemId));
  return value !== undefined && testValue(condition, value, year);
}
