import { INCOME_TYPE_ICONS, UNSUPPORTED_INCOME_ICONS } from "@/components/interview/optionIcons";
import type { Schemas } from "@/lib/api/types";
import { toggleOption } from "@/lib/interview/options";

const NO_INCOME = "noIncome";
const BLOCKING_ICONS = { ...UNSUPPORTED_INCOME_ICONS, complexForeign: "globe-outline" } as const;

/** NO_INCOME comes last, so that it is not ticked in place of an unsupported income. */
export const LESS_COMMON_ICONS = { ...BLOCKING_ICONS, [NO_INCOME]: "remove-circle-outline" } as const;

/** NO_INCOME and the other situations exclude each other. */
export function toggleSituation(situations: string[], situation: string): string[] {
  const compatibleSituations = situations.filter((other) => (other === NO_INCOME) === (situation === NO_INCOME));
  return toggleOption(compatibleSituations, situation);
}

export function listBlockingSituations(situations: string[]): string[] {
  return situations.filter((situation) => situation in BLOCKING_ICONS);
}

export function createReturnRequest(year: number, situations: string[]): Schemas["CreateReturnRequest"] {
  const incomeTypes = situations.filter((situation) => situation in INCOME_TYPE_ICONS);
  return { year, incomeTypes } as Schemas["CreateReturnRequest"];
}
